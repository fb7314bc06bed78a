import { StyleSheet } from 'react-native';

import { ParameterSegments } from '@/src/screens/controls/ParameterSegments';

import { useEditedOscillator } from './EditedOscillator';
import { CONTROL_HEIGHT } from './editorMetrics';

/** The partial count and the resolution of the edited oscillator. */
export function VoicingSegments() {
  const { partialCount, resolution } = useEditedOscillator().parameters;
  return [partialCount, resolution].map((parameter) => (
    <ParameterSegments
      key={parameter.label}
      parameter={parameter}
      height={CONTROL_HEIGHT}
      style={styles.segments}
    />
  ));
}

const styles = StyleSheet.create({ segments: { minWidth: 140 } });
