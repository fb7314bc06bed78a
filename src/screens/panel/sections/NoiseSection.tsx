import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { DIAL_WIDTH } from '@/src/components/KnobDial';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { NoiseMode } from '@/src/patch/patch';
import { ParameterKnob } from '@/src/screens/controls/ParameterKnob';
import { ParameterSegments } from '@/src/screens/controls/ParameterSegments';
import { useSelectedOption } from '@/src/state/patchHooks';

import { NoiseGraph } from '../graphs/NoiseGraph';
import { panelStyles } from '../panelStyles';
import { LevelCard } from './LevelCard';
import { SectionCard, SectionHeader, type Arrangement } from './Section';

const MODE_DESCRIPTIONS: Record<NoiseMode, string> = {
  lofi: 'Digital grit at each note’s pitch, shaped by the Osc 1 envelope.',
  white: 'Hiss for breath and drums, shaped by the Osc 1 envelope.',
};

/** The small card of the whole panel. */
export function NoiseSection() {
  return (
    <LevelCard parameter={PARAMETERS.noise.level} tintName="noise">
      <ParameterSegments parameter={PARAMETERS.noise.mode} />
    </LevelCard>
  );
}

/** The compact layout's page, which has room for a graph and a description. */
export function ExpandedNoiseSection({ arrangement }: { arrangement: Arrangement }) {
  const mode = useSelectedOption(PARAMETERS.noise.mode);
  const isRow = arrangement === 'row';
  return (
    <SectionCard>
      <SectionHeader title="Noise">
        <ParameterSegments parameter={PARAMETERS.noise.mode} isContentSized />
      </SectionHeader>
      <View style={isRow ? panelStyles.row : panelStyles.column}>
        <NoiseGraph />
        <View style={[panelStyles.line, isRow && styles.rowControls]}>
          <View style={[panelStyles.knobs, isRow ? styles.narrowKnob : styles.wideKnob]}>
            <ParameterKnob
              parameter={PARAMETERS.noise.level}
              tintName="noise"
              scale={isRow ? 1 : 1.3}
            />
          </View>
          <AppText variant="footnote" isSecondary style={panelStyles.fill}>
            {MODE_DESCRIPTIONS[mode]}
          </AppText>
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rowControls: { width: 220 },
  narrowKnob: { width: DIAL_WIDTH },
  wideKnob: { width: 96 },
});
