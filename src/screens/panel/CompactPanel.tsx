import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '@/src/components/MeasuredView';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import type { Size } from '@/src/layout/layout';
import { getOtherIndex, type Pair, type PairIndex } from '@/src/patch/patch';
import { ModulationMatrix } from '@/src/screens/modulation/ModulationMatrix';

import { useMeterStore } from './meters/meterStore';
import type { PanelProps } from './panelProps';
import { panelStyles } from './panelStyles';
import { DelaySection } from './sections/DelaySection';
import { LfoSection } from './sections/LfoSection';
import { MasterSection } from './sections/MasterSection';
import { ExpandedNoiseSection } from './sections/NoiseSection';
import { OscillatorSection } from './sections/OscillatorSection';
import { SectionCard, type Arrangement } from './sections/Section';
import { VoiceSection } from './sections/VoiceSection';
import { ToolStrip, type ToolName } from './ToolStrip';

const MIN_BOX_SIZE = { width: 410, height: 238 };
const MIN_COLUMN_HEIGHT = 320;
/** From this width both LFOs, or both delays, are shown side by side. */
const MIN_PAIR_WIDTH = 704;

function selectArrangement({ width, height }: Size): Arrangement {
  const fitsBox = width >= MIN_BOX_SIZE.width && height >= MIN_BOX_SIZE.height;
  if (fitsBox && width > 1.25 * height) return 'box';
  return height >= MIN_COLUMN_HEIGHT ? 'column' : 'row';
}

/** One section at a time, above a tool strip. */
export function CompactPanel({ onEditPartials }: PanelProps) {
  const [toolName, setToolName] = useState<ToolName>('Osc 1');
  return (
    <>
      <MeasuredView testID="compact-page" style={panelStyles.fill}>
        {(size) => (
          <CompactPage
            key={toolName}
            toolName={toolName}
            size={size}
            onEditPartials={onEditPartials}
          />
        )}
      </MeasuredView>
      <ToolStrip selectedName={toolName} onSelect={setToolName} />
    </>
  );
}

function CompactPage({
  toolName,
  size,
  onEditPartials,
}: PanelProps & { toolName: ToolName; size: Size }) {
  const arrangement = selectArrangement(size);
  const isSideBySide = size.width >= MIN_PAIR_WIDTH;
  switch (toolName) {
    case 'Osc 1':
    case 'Osc 2':
      return (
        <OscillatorSection
          oscillatorIndex={toolName === 'Osc 1' ? 0 : 1}
          arrangement={arrangement}
          onEditPartials={onEditPartials}
        />
      );
    case 'Noise':
      return <ExpandedNoiseSection arrangement={arrangement} />;
    case 'LFOs':
      return (
        <SectionPair labels={['LFO 1', 'LFO 2']} isSideBySide={isSideBySide}>
          {(index, selector) => (
            <LfoSection lfoIndex={index} arrangement={arrangement} selector={selector} />
          )}
        </SectionPair>
      );
    case 'Delays':
      return (
        <SectionPair labels={['Delay 1', 'Delay 2']} isSideBySide={isSideBySide}>
          {(index, selector) => (
            <DelaySection delayIndex={index} arrangement={arrangement} selector={selector} />
          )}
        </SectionPair>
      );
    case 'Mod':
      return (
        <SectionCard>
          <ModulationMatrix />
        </SectionCard>
      );
    case 'Master':
      return <MasterPage arrangement={arrangement} />;
  }
}

interface SectionPairProps {
  labels: Pair<string>;
  isSideBySide: boolean;
  children: (index: PairIndex, selector?: ReactNode) => ReactNode;
}

function SectionPair({ labels, isSideBySide, children: renderSection }: SectionPairProps) {
  const [selectedIndex, setSelectedIndex] = useState<PairIndex>(0);
  if (isSideBySide) {
    return (
      <View style={panelStyles.row}>
        {renderSection(0)}
        {renderSection(1)}
      </View>
    );
  }
  const selector = (
    <SegmentedControl
      labels={labels}
      selectedIndex={selectedIndex}
      onSelect={() => setSelectedIndex(getOtherIndex)}
      style={styles.selector}
    />
  );
  return <Fragment key={selectedIndex}>{renderSection(selectedIndex, selector)}</Fragment>;
}

function MasterPage({ arrangement }: { arrangement: Arrangement }) {
  const meterStore = useMeterStore();
  return (
    <View style={arrangement === 'column' ? panelStyles.column : panelStyles.row}>
      <MasterSection meterStore={meterStore} />
      <View style={styles.voiceSection}>
        <VoiceSection meterStore={meterStore} arrangement={arrangement} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ selector: { width: 168 }, voiceSection: { flex: 1.8 } });
