import { Portal } from '@gorhom/portal';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/layout/LayoutContext';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { TapArea } from './TapArea';

const MAX_WIDTH = 440;
const ROW_HEIGHT = 52;

export interface MenuItem {
  label: string;
  icon?: SymbolName;
  /** Defined for each item of a list of choices. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before an item's `onSelect`. */
  onDismiss: () => void;
}

/** A list of actions or choices in a bottom sheet, shown while mounted. */
export function MenuSheet({ title, items, onDismiss }: MenuSheetProps) {
  const colors = useColors();

  return (
    <Portal>
      <Sheet title={title} maxWidth={MAX_WIDTH} onDismiss={onDismiss}>
        <View style={[styles.group, { backgroundColor: colors.control }]}>
          {items.map((item, index) => (
            <Fragment key={item.label}>
              {index > 0 && (
                <View style={[styles.separator, { backgroundColor: colors.separator }]} />
              )}
              <MenuRow item={item} onDismiss={onDismiss} />
            </Fragment>
          ))}
        </View>
      </Sheet>
    </Portal>
  );
}

function MenuRow({ item, onDismiss }: { item: MenuItem; onDismiss: () => void }) {
  const { accent, destructive } = useColors().tints;
  const minHeight = useLayout().isShort ? MIN_TOUCH_SIZE : ROW_HEIGHT;
  const { label, icon, isSelected, isDestructive, isDisabled, onSelect } = item;

  function selectItem() {
    onDismiss();
    onSelect();
  }

  return (
    <TapArea
      accessibilityLabel={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onTap={selectItem}
      style={[styles.row, { minHeight }]}
    >
      {icon && (
        <Icon name={icon} size={20} color={isDestructive ? destructive.text : accent.solid} />
      )}
      <AppText
        variant="body"
        color={isDestructive ? destructive.text : undefined}
        isScalable
        style={styles.label}
      >
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" size={20} color={accent.solid} />}
    </TapArea>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.tool },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SPACING.inset },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.margin,
    paddingHorizontal: SPACING.inset,
  },
  label: { flex: 1 },
});
