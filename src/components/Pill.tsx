import { StyleSheet, View } from 'react-native';

import { useColors, type TintName } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TapArea, type TapAreaProps } from './TapArea';
import { getTouchTargetStyle } from './touchTarget';

/** Keeps the touch targets of pills in adjacent rows from overlapping. */
export const PILL_ROW_GAP = 14;

export interface PillProps extends Omit<TapAreaProps, 'accessibilityLabel' | 'children'> {
  /** Also the default `accessibilityLabel`. */
  label: string;
  accessibilityLabel?: string;
  icon?: SymbolName;
  isIconOnly?: boolean;
  /** Defined for a pill that is a switch or one of several filters. */
  isSelected?: boolean;
  tintName?: TintName;
  /** The visible height. The touch target extends past it to `MIN_TOUCH_SIZE`. */
  height?: number;
}

export function Pill({
  label,
  accessibilityLabel = label,
  icon,
  isIconOnly = false,
  isSelected,
  tintName = 'accent',
  height = 30,
  style,
  ...tapAreaProps
}: PillProps) {
  const colors = useColors();
  const tint = colors.tints[tintName];
  const color = isSelected ? tint.text : colors.text;
  const backgroundColor = isSelected ? tint.fill : colors.control;
  const stateProps =
    tapAreaProps.accessibilityRole === 'switch'
      ? { 'aria-checked': isSelected }
      : { 'aria-selected': isSelected };

  return (
    <TapArea
      accessibilityLabel={accessibilityLabel}
      {...stateProps}
      {...tapAreaProps}
      style={[getTouchTargetStyle(height), style]}
    >
      <View style={[styles.face, { height, backgroundColor }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {!isIconOnly && (
          <AppText
            variant="control"
            weight={isSelected ? 'bold' : 'medium'}
            color={color}
            numberOfLines={1}
          >
            {label}
          </AppText>
        )}
      </View>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  face: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADII.control,
  },
});
