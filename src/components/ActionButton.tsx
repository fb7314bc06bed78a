import { StyleSheet } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TapArea, type TapAreaProps } from './TapArea';

export interface ActionButtonProps extends Omit<TapAreaProps, 'accessibilityLabel' | 'children'> {
  label: string;
  icon?: SymbolName;
  emphasis?: 'plain' | 'tinted' | 'prominent' | 'destructive';
}

/** A full-height button for dialogs, sheets and empty states. */
export function ActionButton({
  label,
  icon,
  emphasis = 'plain',
  style,
  ...tapAreaProps
}: ActionButtonProps) {
  const colors = useColors();
  const { fill, text } = {
    plain: { fill: colors.control, text: colors.text },
    tinted: colors.tints.accent,
    prominent: { fill: colors.prominentButton, text: colors.textOnAccent },
    destructive: colors.tints.destructive,
  }[emphasis];

  return (
    <TapArea
      accessibilityLabel={label}
      {...tapAreaProps}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="sectionTitle" color={text} isCentered isScalable style={styles.label}>
        {label}
      </AppText>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.inset,
    borderRadius: RADII.tool,
  },
  label: { flexShrink: 1 },
});
