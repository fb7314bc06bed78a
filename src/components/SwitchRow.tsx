import { StyleSheet, Switch, View } from 'react-native';

import { useServices } from '@/src/services/ServicesContext';

import { ListRow, type ListRowProps } from './ListRow';
import { TapArea } from './TapArea';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row with the system switch. The whole row is its touch target. */
export function SwitchRow({ title, icon, isOn, onChange }: SwitchRowProps) {
  const { system } = useServices();

  function toggleSwitch() {
    system.playHaptic('light');
    onChange(!isOn);
  }

  return (
    <TapArea
      accessibilityRole="switch"
      accessibilityLabel={title}
      aria-checked={isOn}
      onTap={toggleSwitch}
    >
      <ListRow title={title} icon={icon}>
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      </ListRow>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
