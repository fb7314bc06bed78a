import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useColors } from '@/src/theme/colors';
import { OPACITIES } from '@/src/theme/metrics';

import { getAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { KnobDial, type KnobDialProps } from './KnobDial';
import { useKnobGesture, type KnobGestureCallbacks } from './useKnobGesture';

export type KnobDragMode = 'idle' | 'normal' | 'fine';

interface KnobProps extends KnobDialProps {
  label: string;
  accessibilityLabel: string;
  valueText: string;
  dragMode: KnobDragMode;
  /** The knob has no effect in the current patch. It stays adjustable. */
  isDimmed?: boolean;
  gestureCallbacks: KnobGestureCallbacks;
  onStep: (direction: 1 | -1) => void;
}

export function Knob({
  label,
  accessibilityLabel,
  valueText,
  dragMode,
  isDimmed = false,
  gestureCallbacks,
  onStep,
  ...dialProps
}: KnobProps) {
  const colors = useColors();
  const gesture = useKnobGesture(gestureCallbacks);
  const accessibilityProps = getAdjustableProps({
    label: accessibilityLabel,
    valueText,
    onStep,
    customActions: {
      'Enter value': gestureCallbacks.onLongPress,
      Reset: gestureCallbacks.onDoubleTap,
    },
  });
  const hints = [dialProps.modulationPositions && 'Modulated.', isDimmed && 'Has no effect now.'];

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        accessibilityHint={hints.filter(Boolean).join(' ')}
        style={[styles.knob, isDimmed && styles.dimmed]}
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
        <AppText variant="label" isSecondary numberOfLines={1}>
          {dragMode === 'fine' ? 'Precise' : label}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The fixed basis keeps a row of knobs still while a value's text changes width.
  knob: { flexGrow: 1, flexShrink: 1, width: 54, alignItems: 'center' },
  dimmed: { opacity: OPACITIES.disabled },
});
