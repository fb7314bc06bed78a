import { Graph } from '@/src/components/Graph';
import { PartialBars } from '@/src/components/PartialBars';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { PairIndex } from '@/src/patch/patch';
import { useParameterValue } from '@/src/state/patchHooks';
import { useColors, type TintName } from '@/src/theme/colors';

import { getMeterPosition } from '../meters/meterScale';
import { panelStyles } from '../panelStyles';
import { useTotalFeedback } from '../useTotalFeedback';

const ECHO_COUNT = 16;

/** The level of each successive echo before filtering, on the output meter's decibel scale. */
export function EchoGraph({ delayIndex, tintName }: { delayIndex: PairIndex; tintName: TintName }) {
  const tint = useColors().tints[tintName];
  const mix = useParameterValue(PARAMETERS.delay[delayIndex].mix);
  const totalFeedback = useTotalFeedback(delayIndex);
  const levels = Array.from({ length: ECHO_COUNT }, (_, index) =>
    getMeterPosition(mix * totalFeedback ** index),
  );
  return (
    <Graph style={panelStyles.fill}>
      {(size) => <PartialBars size={size} levels={levels} tint={tint} isSegmented={false} />}
    </Graph>
  );
}
