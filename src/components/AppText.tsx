import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/src/theme/colors';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  type FontWeightName,
  type TextVariant,
} from '@/src/theme/typography';

import { useFontScalingProps } from './useFontScalingProps';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  weight?: FontWeightName;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  /** Uses tabular numerals, so that a changing number does not shift. */
  isNumeric?: boolean;
  /** Follows Dynamic Type. Set in lists and dialogs; the panel has a fixed geometry. */
  isScalable?: boolean;
}

export function AppText({
  variant,
  weight,
  color,
  isSecondary = false,
  isCentered = false,
  isNumeric = false,
  isScalable = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const fontScalingProps = useFontScalingProps(isScalable);
  return (
    <Text
      {...fontScalingProps}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? (isSecondary ? colors.secondaryText : colors.text) },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
