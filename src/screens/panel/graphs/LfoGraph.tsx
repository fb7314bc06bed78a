import { Curve } from '@/src/components/Curve';
import { Graph } from '@/src/components/Graph';
import { getSyncPeriodSeconds } from '@/src/patch/formulas';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { PairIndex } from '@/src/patch/patch';
import { useIsToggleOn, useParameterValue, useSelectedOption } from '@/src/state/patchHooks';
import { useTempoBpm } from '@/src/state/storeHooks';
import { useColors } from '@/src/theme/colors';

import { panelStyles } from '../panelStyles';
import { createLfoPoints } from './curves';

/** The graph shows the whole cycles that cover about this much time, and at least one. */
const WINDOW_SECONDS = 0.4;

export function LfoGraph({ lfoIndex }: { lfoIndex: PairIndex }) {
  const parameters = PARAMETERS.lfo[lfoIndex];
  const { solid } = useColors().tints.modulation;
  const freeRateHz = useParameterValue(parameters.rateHz);
  const syncedRateHz =
    1 / getSyncPeriodSeconds(useTempoBpm(), useSelectedOption(parameters.division));
  const rateHz = useIsToggleOn(parameters.sync) ? syncedRateHz : freeRateHz;
  const points = createLfoPoints(
    useSelectedOption(parameters.shape),
    Math.max(1, Math.round(rateHz * WINDOW_SECONDS)),
  );

  return (
    <Graph style={panelStyles.fill}>
      {(size) => <Curve points={points} size={size} color={solid} />}
    </Graph>
  );
}
