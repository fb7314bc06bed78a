import { Curve } from '@/src/components/Curve';
import { Graph } from '@/src/components/Graph';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { useParameterValue, useSelectedOption } from '@/src/state/patchHooks';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { panelStyles } from '../panelStyles';
import { createNoisePoints } from './curves';

/** The noise at its level, over a faint trace at full level. */
export function NoiseGraph() {
  const tint = useColors().tints.noise;
  const mode = useSelectedOption(PARAMETERS.noise.mode);
  const level = useParameterValue(PARAMETERS.noise.level);
  return (
    <Graph inset={SPACING.margin} style={panelStyles.fill}>
      {(size) => (
        <>
          <Curve points={createNoisePoints(mode, 1)} size={size} color={tint.fill} />
          <Curve
            points={createNoisePoints(mode, level)}
            size={size}
            color={tint.solid}
            strokeWidth={1.5}
          />
        </>
      )}
    </Graph>
  );
}
