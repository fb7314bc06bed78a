import { Curve } from '@/src/components/Curve';
import { Graph } from '@/src/components/Graph';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { PairIndex } from '@/src/patch/patch';
import { useParameterValue } from '@/src/state/patchHooks';
import { useColors, type TintName } from '@/src/theme/colors';

import { panelStyles } from '../panelStyles';
import { createEnvelopePoints } from './curves';

interface EnvelopeGraphProps {
  oscillatorIndex: PairIndex;
  tintName: TintName;
}

export function EnvelopeGraph({ oscillatorIndex, tintName }: EnvelopeGraphProps) {
  const { env } = PARAMETERS.osc[oscillatorIndex];
  const tint = useColors().tints[tintName];
  const points = createEnvelopePoints({
    attackMs: useParameterValue(env.attackMs),
    decayMs: useParameterValue(env.decayMs),
    sustain: useParameterValue(env.sustain),
    releaseMs: useParameterValue(env.releaseMs),
  });
  return (
    <Graph style={panelStyles.fill}>
      {(size) => <Curve points={points} size={size} color={tint.solid} fill={tint.fill} />}
    </Graph>
  );
}
