import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, type TintName } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useFontMultiplier } from './useFontMultiplier';

const MIN_TEXT_WIDTH = 60;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: SymbolName;
  /** Colors the title and icon of a row that is an action. */
  tintName?: TintName;
  value?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** A row of a `ListSection`. Wrap it in a `TapArea` to make the whole row tappable. */
export function ListRow({ title, subtitle, icon, tintName, value, children }: ListRowProps) {
  const colors = useColors();
  const tint = tintName && colors.tints[tintName];
  const minTextWidth = MIN_TEXT_WIDTH * useFontMultiplier();
  return (
    <View style={styles.row}>
      <View style={[styles.separator, { backgroundColor: colors.separator }]} />
      {icon && <Icon name={icon} size={22} color={tint?.solid ?? colors.secondaryText} />}
      <View style={[styles.text, { minWidth: minTextWidth }]}>
        <AppText variant="body" color={tint?.text} isScalable>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" isSecondary isScalable>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="body" isSecondary isScalable>
          {value}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + SPACING.tight,
    flexDirection: 'row',
    // In the narrowest windows, a wide control moves below the title.
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.margin,
    paddingHorizontal: SPACING.inset,
  },
  separator: {
    position: 'absolute',
    top: 0,
    left: SPACING.inset,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
  text: { flex: 1, paddingVertical: 10 },
});
