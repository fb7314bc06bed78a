import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useServices } from '@/src/services/ServicesContext';
import { useKeyboardStore } from '@/src/state/storeHooks';
import { clampNumber } from '@/src/utils/numbers';

import type { WheelSpec } from './wheelSpecs';

/**
 * Moves a wheel from `storedValue` by the distance dragged, and sends its messages on the UI
 * thread. `travel` is the distance that covers the whole range. `dragValue` is null between drags.
 */
export function useWheelGesture(
  { maxValue, restValue, createMessage }: WheelSpec,
  storedValue: DerivedValue<number>,
  travel: SharedValue<number>,
) {
  const { workletInput } = useServices();
  const trackMidiMessage = useKeyboardStore((state) => state.trackMidiMessage);
  const dragValue = useSharedValue<number | null>(null);
  const dragStart = useSharedValue({ y: 0, value: 0 });

  const { gesture, endDrag } = useMemo(() => {
    function sendValue(value: number) {
      'worklet';
      if (dragValue.get() === null || dragValue.get() === value) return;
      const message = createMessage(value);
      workletInput.sendMidiMessage(message.status, message.data1, message.data2);
      dragValue.set(value);
      scheduleOnRN(trackMidiMessage, message);
    }

    function endDrag() {
      'worklet';
      if (restValue !== undefined) sendValue(restValue);
      dragValue.set(null);
    }

    const gesture = Gesture.Pan()
      .minDistance(0)
      .onBegin(({ y }) => {
        dragStart.set({ y, value: storedValue.get() });
        dragValue.set(storedValue.get());
      })
      .onUpdate(({ y }) => {
        const start = dragStart.get();
        const value = start.value + ((start.y - y) / travel.get()) * maxValue;
        sendValue(Math.round(clampNumber(value, 0, maxValue)));
      })
      .onFinalize(endDrag);
    return { gesture, endDrag };
  }, [
    createMessage,
    dragStart,
    dragValue,
    maxValue,
    restValue,
    storedValue,
    trackMidiMessage,
    travel,
    workletInput,
  ]);

  // A view that unmounts under a finger receives no further touch event.
  useEffect(() => () => scheduleOnUI(endDrag), [endDrag]);

  return { gesture, dragValue };
}
