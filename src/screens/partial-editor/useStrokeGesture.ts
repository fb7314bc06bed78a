import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@/src/utils/useStableCallback';

/** Reports each position of one finger, from the moment it lands. */
export function useStrokeGesture(onPoint: (x: number, y: number) => void, onEnd?: () => void) {
  const reportPoint = useStableCallback(onPoint);
  const reportEnd = useStableCallback(() => onEnd?.());
  return useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        // With two fingers the position would jump to their midpoint.
        .maxPointers(1)
        .onBegin(({ x, y }) => scheduleOnRN(reportPoint, x, y))
        .onUpdate(({ x, y }) => scheduleOnRN(reportPoint, x, y))
        .onFinalize(() => scheduleOnRN(reportEnd)),
    [reportPoint, reportEnd],
  );
}
