import { StyleSheet } from 'react-native';

import { Curve } from '@/src/components/Curve';
import { Graph } from '@/src/components/Graph';
import { useColors } from '@/src/theme/colors';

import { useEditedOscillator } from './EditedOscillator';
import { useSoundingLevels } from './partialHooks';
import { createWaveformPoints } from './waveform';

/** One period of the edited oscillator. Fills its parent. */
export function WaveformGraph() {
  const { parameters, tintName } = useEditedOscillator();
  const tint = useColors().tints[tintName];
  const points = createWaveformPoints(useSoundingLevels());
  return (
    <Graph accessibilityLabel={`${parameters.enabled.section} waveform`} style={styles.graph}>
      {(size) => <Curve points={points} size={size} color={tint.solid} strokeWidth={1.75} />}
    </Graph>
  );
}

const styles = StyleSheet.create({ graph: { flex: 1 } });
