import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors, type TintName } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, SHADOWS } from '@/src/theme/metrics';
import { clampNumber } from '@/src/utils/numbers';
import { useStableCallback } from '@/src/utils/useStableCallback';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 4;
const DRAGGED_THUMB_SCALE = 1.15;
/** The first of these distances that a touch covers decides between a drag and a scroll. */
const HORIZONTAL_ACTIVATION_DISTANCE = 4;
const VERTICAL_FAILURE_DISTANCE = 6;

interface BipolarSliderProps extends ViewProps {
  /** From -1 to 1. */
  position: number;
  tintName: TintName;
  onDrag: (position: number) => void;
  onDragEnd: () => void;
}

/** Fills from its center. It moves by the distance dragged, so a touch never makes it jump. */
export function BipolarSlider({
  position,
  tintName,
  onDrag,
  onDragEnd,
  ...viewProps
}: BipolarSliderProps) {
  const reportDrag = useStableCallback(onDrag);
  const reportDragEnd = useStableCallback(onDragEnd);
  const storedPosition = useSharedValue(position);
  useEffect(() => storedPosition.set(position), [storedPosition, position]);

  return (
    <View {...viewProps}>
      <SliderTrack
        storedPosition={storedPosition}
        tintName={tintName}
        onDrag={reportDrag}
        onDragEnd={reportDragEnd}
      />
    </View>
  );
}

interface SliderTrackProps extends Pick<BipolarSliderProps, 'tintName' | 'onDrag' | 'onDragEnd'> {
  storedPosition: SharedValue<number>;
}

/** Its props are constant, so the thumb moves without a render. */
const SliderTrack = memo(function SliderTrack({
  storedPosition,
  tintName,
  onDrag,
  onDragEnd,
}: SliderTrackProps) {
  const colors = useColors();
  const halfTravel = useSharedValue(0);
  const drag = useSharedValue<{ x: number; position: number } | null>(null);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetX([-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE])
        .failOffsetY([-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE])
        .onStart(({ x }) => drag.set({ x, position: storedPosition.get() }))
        .onUpdate(({ x }) => {
          const previous = drag.get();
          if (!previous || x === previous.x) return;
          const nextPosition = clampNumber(
            previous.position + (x - previous.x) / halfTravel.get(),
            -1,
            1,
          );
          drag.set({ x, position: nextPosition });
          scheduleOnRN(onDrag, nextPosition);
        })
        .onEnd(() => {
          drag.set(null);
          scheduleOnRN(onDragEnd);
        }),
    [drag, halfTravel, onDrag, onDragEnd, storedPosition],
  );

  const thumbPosition = useDerivedValue(() => drag.get()?.position ?? storedPosition.get());
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: thumbPosition.get() * halfTravel.get() },
      { scale: drag.get() ? DRAGGED_THUMB_SCALE : 1 },
    ],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (thumbPosition.get() * halfTravel.get()) / 2 },
      { scaleX: Math.abs(thumbPosition.get()) / 2 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="slider-track"
        onLayout={({ nativeEvent }) => halfTravel.set((nativeEvent.layout.width - THUMB_SIZE) / 2)}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.track }]} />
        <View style={[styles.centerTick, { backgroundColor: colors.separator }]} />
        <Animated.View
          style={[styles.fill, { backgroundColor: colors.tints[tintName].solid }, fillStyle]}
        />
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.sliderThumb, borderColor: colors.knobBorder },
            thumbStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  track: { alignSelf: 'stretch', height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  centerTick: { position: 'absolute', width: 2, height: 14, borderRadius: 1 },
  fill: { position: 'absolute', left: THUMB_SIZE / 2, right: THUMB_SIZE / 2, height: TRACK_HEIGHT },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: SHADOWS.control,
  },
});
