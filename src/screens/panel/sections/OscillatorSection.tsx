import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/layout/LayoutContext';
import type { NumberParameter } from '@/src/patch/parameter';
import { PARAMETERS } from '@/src/patch/parameterTable';
import type { PairIndex } from '@/src/patch/patch';
import { ParameterKnob } from '@/src/screens/controls/ParameterKnob';
import { ParameterSegments } from '@/src/screens/controls/ParameterSegments';
import { PowerSwitch } from '@/src/screens/controls/PowerSwitch';
import { useIsToggleOn } from '@/src/state/patchHooks';
import { OSCILLATOR_TINT_NAMES, useColors } from '@/src/theme/colors';

import { EnvelopeGraph } from '../graphs/EnvelopeGraph';
import { PartialGraph } from '../graphs/PartialGraph';
import { panelStyles } from '../panelStyles';
import { OscillatorRow } from './OscillatorRow';
import { SectionCard, SectionHeader, type Arrangement } from './Section';

/** In a narrower window, such as Slide Over, only the tool strip names the section. */
const MIN_WIDTH_FOR_TITLE = 360;

interface OscillatorSectionProps {
  oscillatorIndex: PairIndex;
  arrangement: Arrangement;
  onEditPartials: (oscillatorIndex: PairIndex) => void;
}

export function OscillatorSection({
  oscillatorIndex,
  arrangement,
  onEditPartials,
}: OscillatorSectionProps) {
  const colors = useColors();
  const hasTitle = useLayout().width >= MIN_WIDTH_FOR_TITLE;
  const { enabled, partialCount, resolution, level, coarse, fine, env } =
    PARAMETERS.osc[oscillatorIndex];
  const tintName = useIsToggleOn(enabled) ? OSCILLATOR_TINT_NAMES[oscillatorIndex] : 'inactive';

  const renderKnob = (parameter: NumberParameter) => (
    <ParameterKnob key={parameter.address} parameter={parameter} tintName={tintName} />
  );
  const tuningKnobs = [level, coarse, fine].map(renderKnob);
  const envelopeKnobs = Object.values(env).map(renderKnob);
  const envelopeGraph = <EnvelopeGraph oscillatorIndex={oscillatorIndex} tintName={tintName} />;
  const partialGraph = (
    <PartialGraph
      oscillatorIndex={oscillatorIndex}
      tintName={tintName}
      onTap={() => onEditPartials(oscillatorIndex)}
      style={styles.partialGraph}
    />
  );

  return (
    <SectionCard>
      <SectionHeader
        leading={<PowerSwitch parameter={enabled} tintName={tintName} />}
        title={hasTitle ? enabled.section : undefined}
      >
        <ParameterSegments parameter={partialCount} isContentSized />
        <ParameterSegments parameter={resolution} isContentSized />
      </SectionHeader>
      {arrangement === 'box' && (
        <>
          <View style={panelStyles.row}>
            {partialGraph}
            {envelopeGraph}
          </View>
          <View style={panelStyles.knobs}>
            {tuningKnobs}
            <View style={[styles.divider, { backgroundColor: colors.separator }]} />
            {envelopeKnobs}
          </View>
        </>
      )}
      {arrangement === 'column' && (
        <>
          {partialGraph}
          <View style={panelStyles.knobs}>{tuningKnobs}</View>
          {envelopeGraph}
          <View style={panelStyles.knobs}>{envelopeKnobs}</View>
        </>
      )}
      {arrangement === 'row' && (
        <OscillatorRow
          partialsPage={
            <>
              {partialGraph}
              <View style={panelStyles.knobs}>{tuningKnobs}</View>
            </>
          }
          envelopePage={
            <>
              {envelopeGraph}
              <View style={panelStyles.knobs}>{envelopeKnobs}</View>
            </>
          }
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  partialGraph: { flex: 1.9 },
  divider: { width: 1, height: 52, marginHorizontal: 2 },
});
