import { useRef, useState } from 'react';

import type { KnobDragMode } from '@/src/components/KnobFace';
import type { KnobGestureCallbacks } from '@/src/components/useKnobGesture';
import { getParameterValue } from '@/src/patch/flatPatch';
import { isDiscreteParameter, type Parameter } from '@/src/patch/parameter';
import { convertPositionToValue, convertValueToPosition, incrementValue } from '@/src/patch/taper';
import { useServices } from '@/src/services/ServicesContext';
import { useEditGesture } from '@/src/state/patchHooks';
import { useStores } from '@/src/state/StoresContext';
import { clampNumber } from '@/src/utils/numbers';

/** Turns a knob's gestures into edits of `parameter`. */
export function useKnobEditing(parameter: Parameter, openEntry: () => void) {
  const { system } = useServices();
  const { patchStore } = useStores();
  const editGesture = useEditGesture();
  const [dragMode, setDragMode] = useState<KnobDragMode>('idle');
  /** The unrounded position during a drag, so that small movements accumulate. */
  const dragPositionRef = useRef<number | null>(null);
  const { address } = parameter;

  const getValue = () => getParameterValue(patchStore.getState().patch.values, parameter);
  const setValue = (value: number) => patchStore.getState().setParameter(address, value);

  function finishDrag(shouldRevert: boolean) {
    if (shouldRevert) {
      editGesture.cancel();
    } else {
      editGesture.end();
    }
    dragPositionRef.current = null;
    setDragMode('idle');
  }

  const gestureCallbacks: KnobGestureCallbacks = {
    onDragStart() {
      dragPositionRef.current = convertValueToPosition(parameter, getValue());
      editGesture.touchParameter(address);
      setDragMode('normal');
    },
    onDrag(positionDelta, isFine) {
      if (dragPositionRef.current === null) return;
      setDragMode(isFine ? 'fine' : 'normal');
      if (positionDelta === 0) return;
      dragPositionRef.current = clampNumber(dragPositionRef.current + positionDelta, 0, 1);
      const value = convertPositionToValue(parameter, dragPositionRef.current, isFine);
      if (isDiscreteParameter(parameter) && value !== getValue()) system.playHaptic('light');
      editGesture.applyChanges([{ address, value }]);
    },
    onDragEnd: finishDrag,
    onDoubleTap() {
      finishDrag(true);
      setValue(parameter.defaultValue);
      system.playHaptic('light');
    },
    onLongPress() {
      finishDrag(true);
      openEntry();
      system.playHaptic('medium');
    },
  };

  const onStep = (direction: 1 | -1) => setValue(incrementValue(parameter, getValue(), direction));
  return { dragMode, gestureCallbacks, onStep };
}
