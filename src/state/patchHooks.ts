import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';

import { areValuesEqual, getParameterValue, type ParameterValues } from '@/src/patch/flatPatch';
import {
  getOption,
  type ChoiceParameter,
  type Parameter,
  type ToggleParameter,
} from '@/src/patch/parameter';
import { useServices } from '@/src/services/ServicesContext';

import { createEditGesture, type EditGesture } from './editGesture';
import type { PatchState } from './patchStore';
import { useStores } from './StoresContext';

export function usePatchStore<Selection>(selector: (state: PatchState) => Selection): Selection {
  return useStore(useStores().patchStore, selector);
}

export function useParameterValue(parameter: Parameter): number {
  return usePatchStore(({ patch }) => getParameterValue(patch.values, parameter));
}

/**
 * Renders again only when an element of the selected list changes. Selectors run on every frame of
 * a drag, where Zustand's `useShallow`, which converts arrays to maps, is too slow.
 */
export function usePatchNumbers(
  selectNumbers: (values: ParameterValues) => readonly number[],
): readonly number[] {
  const numbersRef = useRef<readonly number[]>([]);
  return usePatchStore(({ patch }) => {
    const numbers = selectNumbers(patch.values);
    if (!areValuesEqual(numbers, numbersRef.current)) numbersRef.current = numbers;
    return numbersRef.current;
  });
}

export function useParameterValues(parameters: readonly Parameter[]): readonly number[] {
  return usePatchNumbers((values) =>
    parameters.map((parameter) => getParameterValue(values, parameter)),
  );
}

export function useSelectedOption<Option extends string | number>(
  parameter: ChoiceParameter<Option>,
): Option {
  return getOption(parameter, useParameterValue(parameter));
}

export function useIsToggleOn(parameter: ToggleParameter): boolean {
  return useParameterValue(parameter) === 1;
}

export function useEditGesture(): EditGesture {
  const { patchStore } = useStores();
  const { engine } = useServices();
  const editGesture = useMemo(() => createEditGesture(patchStore, engine), [patchStore, engine]);
  // A control can unmount under a finger, for example on rotation.
  useEffect(() => editGesture.end, [editGesture]);
  return editGesture;
}
