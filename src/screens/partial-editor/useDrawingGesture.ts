import { useRef } from 'react';

import type { Size } from '@/src/layout/layout';
import {
  getPartialChanges,
  interpolateStroke,
  snapPartialLevel,
  type PartialLevel,
} from '@/src/patch/partialEdits';
import { useServices } from '@/src/services/ServicesContext';
import { useEditGesture } from '@/src/state/patchHooks';
import { useStores } from '@/src/state/StoresContext';

import { useEditedOscillator } from './EditedOscillator';
import { getLevelAt, getPartialIndexAt } from './plotGeometry';
import { useStrokeGesture } from './useStrokeGesture';

/** Sets the level of every bar that a stroke crosses, as one undo step. */
export function useDrawingGesture(canvasSize: Size) {
  const { system } = useServices();
  const { patchStore } = useStores();
  const { oscillatorIndex, partialCount, resolution, selectPartial } = useEditedOscillator();
  const editGesture = useEditGesture();
  const previousPointRef = useRef<PartialLevel | null>(null);

  function extendStroke(x: number, y: number) {
    const point = {
      index: getPartialIndexAt(x, canvasSize.width, partialCount),
      level: getLevelAt(y, canvasSize.height),
    };
    const partialLevels = interpolateStroke(previousPointRef.current ?? point, point).map(
      ({ index, level }) => ({ index, level: snapPartialLevel(level, resolution) }),
    );
    previousPointRef.current = point;
    selectPartial(point.index);

    const previousPatch = patchStore.getState().patch;
    editGesture.applyChanges(getPartialChanges(oscillatorIndex, partialLevels));
    const hasChanged = patchStore.getState().patch !== previousPatch;
    if (hasChanged && resolution === 'lofi') system.playHaptic('light');
  }

  function endStroke() {
    previousPointRef.current = null;
    editGesture.end();
  }

  return useStrokeGesture(extendStroke, endStroke);
}
