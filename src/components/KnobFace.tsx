import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { OPACITIES } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { KnobDial, type KnobDialProps } from './KnobDial';

export type KnobDragMode = 'idle' | 'normal' | 'fine';

interface KnobFaceProps extends KnobDialProps {
  label: string;
  valueText: string;
  dragMode: KnobDragMode;
  /** The knob has no effect in the current patch. It stays adjustable. */
  isDimmed?: boolean;
  accessibilityProps: ViewProps;
}

// The value changes on every frame of a drag, and the label does not.
const MemoizedText = memo(AppText);

/** A dial above its value and label. */
export function KnobFace({
  label,
  valueText,
  dragMode,
  isDimmed = false,
  accessibilityProps,
  ...dialProps
}: KnobFaceProps) {
  const colors = useColors();
  const hints = [
    dialProps.modulationPositions.length > 0 && 'Modulated.',
    isDimmed && 'Has no effect now.',
  ];

  return (
    <View
      {...accessibilityProps}
      accessibilityHint={hints.filter(Boolean).join(' ')}
      style={[styles.face, isDimmed && styles.dimmed]}
    >
      <KnobDial {...dialProps} />
      <AppText
        variant="value"
        isNumeric
        numberOfLines={1}
        color={dragMode === 'idle' ? colors.text : colors.tints[dialProps.tintName].text}
      >
        {valueText}
      </AppText>
      <MemoizedText variant="label" isSecondary numberOfLines={1}>
        {dragMode === 'fine' ? 'Precise' : label}
      </MemoizedText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center' },
  dimmed: { opacity: OPACITIES.disabled },
});
