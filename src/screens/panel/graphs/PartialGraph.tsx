import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Graph } from '@/src/components/Graph';
import { PartialBars } from '@/src/components/PartialBars';
import { TapArea } from '@/src/components/TapArea';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { PairIndex } from '@/src/patch/patch';
import { useParameterValues, useSelectedOption } from '@/src/state/patchHooks';
import { useColors, type TintName } from '@/src/theme/colors';

interface PartialGraphProps {
  oscillatorIndex: PairIndex;
  tintName: TintName;
  onTap: () => void;
  style: StyleProp<ViewStyle>;
}

export function PartialGraph({ oscillatorIndex, tintName, onTap, style }: PartialGraphProps) {
  const parameters = PARAMETERS.osc[oscillatorIndex];
  const tint = useColors().tints[tintName];
  const partialCount = useSelectedOption(parameters.partialCount);
  const isLofi = useSelectedOption(parameters.resolution) === 'lofi';
  const levels = useParameterValues(parameters.partials.slice(0, partialCount));

  return (
    <TapArea
      accessibilityLabel={`Edit ${parameters.enabled.section} partials`}
      onTap={onTap}
      style={style}
    >
      <Graph style={StyleSheet.absoluteFill}>
        {(size) => <PartialBars size={size} levels={levels} tint={tint} isSegmented={isLofi} />}
      </Graph>
    </TapArea>
  );
}
