import { ListRow, type ListRowProps } from './ListRow';
import { TapArea } from './TapArea';

interface ButtonRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'tintName'> {
  onTap: () => void;
}

/** A list row that performs an action. */
export function ButtonRow({ title, icon, tintName = 'accent', onTap }: ButtonRowProps) {
  return (
    <TapArea accessibilityLabel={title} onTap={onTap}>
      <ListRow title={title} icon={icon} tintName={tintName} />
    </TapArea>
  );
}
