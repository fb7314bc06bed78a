import { quantizeLofiLevel } from '@/src/patch/formulas';
import { getPartialParameter, stepPartialLevel } from '@/src/patch/partialEdits';
import { useServices } from '@/src/services/ServicesContext';
import { useParameterValue, useParameterValues } from '@/src/state/patchHooks';
import { useStores } from '@/src/state/StoresContext';

import { useEditedOscillator } from './EditedOscillator';
import { formatPartialLevel } from './partialText';

/** The levels that the edited oscillator plays. */
export function useSoundingLevels(): readonly number[] {
  const { parameters, partialCount, resolution } = useEditedOscillator();
  const levels = useParameterValues(parameters.partials.slice(0, partialCount));
  return resolution === 'lofi' ? levels.map(quantizeLofiLevel) : levels;
}

/** The partial at zero-based `index` of the edited oscillator. */
export function usePartial(index: number) {
  const { system } = useServices();
  const { patchStore } = useStores();
  const { oscillatorIndex, resolution } = useEditedOscillator();
  const parameter = getPartialParameter(oscillatorIndex, index);
  const level = useParameterValue(parameter);

  function stepLevel(direction: 1 | -1) {
    const nextLevel = stepPartialLevel(level, direction, resolution);
    patchStore.getState().setParameter(parameter.address, nextLevel);
    system.playHaptic('light');
  }

  return { parameter, level, levelText: formatPartialLevel(level, resolution), stepLevel };
}
