import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/src/theme/metrics';
import { useStableCallback } from '@/src/utils/useStableCallback';

/** The vertical distance, in points, that turns a knob through its whole range. */
const FULL_RANGE_DISTANCE = 200;
/** A finger this far to the side of where it landed adjusts finely. */
const FINE_DISTANCE = 60;
const FINE_SENSITIVITY = 0.1;
/** A touch that stays within this distance is a tap or a long press. */
const STATIONARY_DISTANCE = 4;
const DOUBLE_TAP_DISTANCE = 30;
const INITIAL_TOUCH = { startX: 0, startY: 0, startTimeMs: 0, previousY: 0, isStationary: true };

export interface KnobGestureCallbacks {
  onDragStart: () => void;
  /** `positionDelta` is the movement since the previous call, as a fraction of the range. */
  onDrag: (positionDelta: number, isFine: boolean) => void;
  /** A drag has no dead zone, so a tap can move the knob slightly; `isTap` identifies that. */
  onDragEnd: (isTap: boolean) => void;
  onDoubleTap: () => void;
  onLongPress: () => void;
}

export function useKnobGesture(callbacks: KnobGestureCallbacks) {
  const onDragStart = useStableCallback(callbacks.onDragStart);
  const onDrag = useStableCallback(callbacks.onDrag);
  const onDragEnd = useStableCallback(callbacks.onDragEnd);
  const onDoubleTap = useStableCallback(callbacks.onDoubleTap);
  const onLongPress = useStableCallback(callbacks.onLongPress);
  const touch = useSharedValue(INITIAL_TOUCH);

  return useMemo(
    () => createKnobGesture(touch, { onDragStart, onDrag, onDragEnd, onDoubleTap, onLongPress }),
    [touch, onDragStart, onDrag, onDragEnd, onDoubleTap, onLongPress],
  );
}

function createKnobGesture(
  touch: SharedValue<typeof INITIAL_TOUCH>,
  { onDragStart, onDrag, onDragEnd, onDoubleTap, onLongPress }: KnobGestureCallbacks,
) {
  const pan = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      touch.set({
        startX: absoluteX,
        startY: absoluteY,
        startTimeMs: Date.now(),
        previousY: absoluteY,
        isStationary: true,
      });
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { startX, startY, previousY, isStationary } = touch.get();
      const distance = Math.hypot(absoluteX - startX, absoluteY - startY);
      touch.set({
        ...touch.get(),
        previousY: absoluteY,
        isStationary: isStationary && distance <= STATIONARY_DISTANCE,
      });

      const isFine = Math.abs(absoluteX - startX) >= FINE_DISTANCE;
      const sensitivity = (isFine ? FINE_SENSITIVITY : 1) / FULL_RANGE_DISTANCE;
      scheduleOnRN(onDrag, (previousY - absoluteY) * sensitivity, isFine);
    })
    .onFinalize(() => {
      const { isStationary, startTimeMs } = touch.get();
      scheduleOnRN(onDragEnd, isStationary && Date.now() - startTimeMs < DURATIONS_MS.doubleTap);
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDuration(DURATIONS_MS.doubleTap)
    .maxDelay(DURATIONS_MS.doubleTap)
    .maxDistance(DOUBLE_TAP_DISTANCE)
    .onStart(onDoubleTap);

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(DURATIONS_MS.longPress)
    .maxDistance(STATIONARY_DISTANCE)
    .onStart(onLongPress);

  return Gesture.Simultaneous(pan, doubleTap, longPress);
}
