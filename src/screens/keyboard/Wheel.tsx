import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getAdjustableProps } from '@/src/components/adjustableProps';
import { AppText } from '@/src/components/AppText';
import { useServices } from '@/src/services/ServicesContext';
import { useKeyboardStore } from '@/src/state/storeHooks';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';
import { clampNumber } from '@/src/utils/numbers';

import { useWheelGesture } from './useWheelGesture';
import type { WheelSpec } from './wheelSpecs';

const THUMB_HEIGHT = 14;
const TRACK_TOP = 13;
const TRACK_BOTTOM = 27;
const SETTLE_DURATION_MS = 80;

export function Wheel({ spec }: { spec: WheelSpec }) {
  const { label, maxValue, accessibilityStep } = spec;
  const colors = useColors();
  const { engine } = useServices();
  const value = useKeyboardStore((state) => state[spec.stateKey]);
  const trackMidiMessage = useKeyboardStore((state) => state.trackMidiMessage);

  const travel = useSharedValue(0);
  const storedValue = useDerivedValue(() => value);
  const { gesture, dragValue } = useWheelGesture(spec, storedValue, travel);
  const displayedValue = useDerivedValue(
    () => dragValue.get() ?? withTiming(storedValue.get(), { duration: SETTLE_DURATION_MS }),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (-travel.get() * displayedValue.get()) / maxValue }],
  }));

  function stepValue(direction: 1 | -1) {
    const stepIndex = Math.round(value / accessibilityStep) + direction;
    const nextValue = clampNumber(Math.round(stepIndex * accessibilityStep), 0, maxValue);
    const message = spec.createMessage(nextValue);
    engine.sendMidiMessage(message.status, message.data1, message.data2);
    trackMidiMessage(message);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({
          label: `${label} wheel`,
          valueText: spec.formatValue(value),
          onStep: stepValue,
        })}
        onLayout={({ nativeEvent }) =>
          travel.set(nativeEvent.layout.height - TRACK_TOP - TRACK_BOTTOM)
        }
        style={[styles.wheel, { backgroundColor: colors.card }]}
      >
        <View style={[styles.track, { backgroundColor: colors.track }]} />
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.tints.accent.solid }, thumbStyle]}
        />
        <AppText variant="label" isSecondary>
          {label}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.tight,
    borderRadius: RADII.tool,
  },
  track: { position: 'absolute', top: TRACK_TOP, bottom: TRACK_BOTTOM, width: 2, borderRadius: 1 },
  thumb: {
    position: 'absolute',
    bottom: TRACK_BOTTOM - THUMB_HEIGHT / 2,
    width: 32,
    height: THUMB_HEIGHT,
    borderRadius: THUMB_HEIGHT / 2,
  },
});
