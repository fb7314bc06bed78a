import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/theme/metrics';

import { useMeterStore } from './meters/meterStore';
import type { PanelProps } from './panelProps';
import { panelStyles } from './panelStyles';
import { DelaySection } from './sections/DelaySection';
import { LfoSection } from './sections/LfoSection';
import { MasterSection } from './sections/MasterSection';
import { NoiseSection } from './sections/NoiseSection';
import { OscillatorSection } from './sections/OscillatorSection';
import { VoiceSection } from './sections/VoiceSection';

export function LandscapePanel({ onEditPartials }: PanelProps) {
  const meterStore = useMeterStore();
  return (
    <>
      <View style={panelStyles.row}>
        <OscillatorSection oscillatorIndex={0} arrangement="box" onEditPartials={onEditPartials} />
        <OscillatorSection oscillatorIndex={1} arrangement="box" onEditPartials={onEditPartials} />
        <View style={styles.sideColumn}>
          <NoiseSection />
          <MasterSection meterStore={meterStore} />
        </View>
      </View>
      <View style={styles.landscapeEffects}>
        <View style={panelStyles.row}>
          <LfoSection lfoIndex={0} arrangement="box" />
          <LfoSection lfoIndex={1} arrangement="box" />
        </View>
        <View style={[panelStyles.row, styles.landscapeDelays]}>
          <DelaySection delayIndex={0} arrangement="box" />
          <DelaySection delayIndex={1} arrangement="box" />
        </View>
        <View style={styles.sideColumn}>
          <VoiceSection meterStore={meterStore} arrangement="box" />
        </View>
      </View>
    </>
  );
}

export function PortraitPanel({ onEditPartials }: PanelProps) {
  const meterStore = useMeterStore();
  return (
    <>
      <View style={panelStyles.row}>
        <View style={panelStyles.column}>
          <OscillatorSection
            oscillatorIndex={0}
            arrangement="box"
            onEditPartials={onEditPartials}
          />
          <OscillatorSection
            oscillatorIndex={1}
            arrangement="box"
            onEditPartials={onEditPartials}
          />
        </View>
        <View style={[styles.sideColumn, styles.portraitSideColumn]}>
          <View style={panelStyles.column}>
            <NoiseSection />
            <MasterSection meterStore={meterStore} />
          </View>
          <View style={panelStyles.column}>
            <VoiceSection meterStore={meterStore} arrangement="box" />
          </View>
        </View>
      </View>
      <View style={styles.portraitRow}>
        <LfoSection lfoIndex={0} arrangement="row" />
        <LfoSection lfoIndex={1} arrangement="row" />
      </View>
      <View style={styles.portraitRow}>
        <DelaySection delayIndex={0} arrangement="row" />
        <DelaySection delayIndex={1} arrangement="row" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sideColumn: { width: '18.3%', minWidth: 186, gap: SPACING.gap },
  landscapeEffects: { height: '47.6%', minHeight: 238, flexDirection: 'row', gap: SPACING.gap },
  landscapeDelays: { flex: 1.3 },
  portraitSideColumn: { width: '29%' },
  portraitRow: { height: '19.5%', minHeight: 154, flexDirection: 'row', gap: SPACING.gap },
});
