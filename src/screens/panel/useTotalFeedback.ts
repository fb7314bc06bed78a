import { getTotalFeedback } from '@/src/patch/formulas';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { getOtherIndex, type PairIndex } from '@/src/patch/patch';
import { useIsToggleOn, useParameterValue } from '@/src/state/patchHooks';

export function useTotalFeedback(delayIndex: PairIndex): number {
  const { feedback, crossFeedback } = PARAMETERS.delay[delayIndex];
  const isOtherDelayEnabled = useIsToggleOn(PARAMETERS.delay[getOtherIndex(delayIndex)].enabled);
  return getTotalFeedback(
    useParameterValue(feedback),
    useParameterValue(crossFeedback),
    isOtherDelayEnabled,
  );
}
