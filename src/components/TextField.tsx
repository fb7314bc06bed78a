import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';
import { TEXT_STYLES } from '@/src/theme/typography';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { useFontScalingProps } from './useFontScalingProps';

interface TextFieldProps extends TextInputProps {
  accessibilityLabel: string;
  hint?: string;
  errorMessage?: string;
  leadingAccessory?: ReactNode;
  trailingAccessory?: ReactNode;
  /** `BottomSheetTextInput` inside a sheet. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  hint,
  errorMessage,
  leadingAccessory,
  trailingAccessory,
  InputComponent = TextInput,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const fontScalingProps = useFontScalingProps(true);
  const { destructive, accent } = colors.tints;
  const borderColor = errorMessage === undefined ? colors.control : destructive.solid;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      <View style={[styles.field, { backgroundColor: colors.control, borderColor }]}>
        {leadingAccessory}
        <InputComponent
          autoCorrect={false}
          placeholderTextColor={colors.secondaryText}
          selectionColor={accent.solid}
          {...fontScalingProps}
          {...inputProps}
          style={[styles.input, { color: colors.text }, style]}
        />
        {trailingAccessory}
      </View>
      {errorMessage !== undefined && (
        <AppText variant="footnote" accessibilityRole="alert" color={destructive.text} isScalable>
          {errorMessage}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="footnote" isSecondary isScalable>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
