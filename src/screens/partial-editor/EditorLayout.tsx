import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import type { Size } from '@/src/layout/layout';
import { SPACING } from '@/src/theme/metrics';

import { EditorHeader, VoicingSegments } from './EditorHeader';
import { AXIS_HEIGHT } from './PartialAxis';
import { PartialCanvas } from './PartialCanvas';
import { IntervalCaption, LevelStepper, SelectionStepper } from './PartialInspector';
import { SpectrumButtonGrid, SpectrumToolbar } from './SpectrumButtons';
import { ToolsButton } from './ToolsButton';
import { WaveformGraph } from './WaveformGraph';

const MIN_REGULAR_WIDTH = 700;
const MIN_TALL_HEIGHT = 380;
const MIN_WIDTH_FOR_TITLE = 345;
const MIN_WIDTH_FOR_VOICING = 610;

interface EditorLayoutProps {
  size: Size;
  onDone: () => void;
}

/** Arranges the editor's controls in a card of `size`. */
export function EditorLayout(props: EditorLayoutProps) {
  const { width, height } = props.size;
  if (height < MIN_TALL_HEIGHT) return <ShortLayout {...props} />;
  return width < MIN_REGULAR_WIDTH ? <NarrowLayout {...props} /> : <RegularLayout {...props} />;
}

function RegularLayout({ onDone }: EditorLayoutProps) {
  return (
    <View style={styles.regularCard}>
      <EditorHeader hasTitle onDone={onDone}>
        <VoicingSegments />
      </EditorHeader>
      <View style={styles.regularBody}>
        <PartialCanvas />
        <View style={styles.regularSidebar}>
          <AppText variant="caption" isSecondary aria-hidden>
            WAVEFORM
          </AppText>
          <WaveformGraph />
          <SelectionStepper />
          <LevelStepper isLarge />
          <View style={styles.caption}>
            <IntervalCaption />
          </View>
        </View>
      </View>
      <SpectrumToolbar />
    </View>
  );
}

function NarrowLayout({ size, onDone }: EditorLayoutProps) {
  return (
    <View style={styles.narrowCard}>
      <EditorHeader hasTitle={size.width >= MIN_WIDTH_FOR_TITLE} onDone={onDone} />
      <View style={styles.row}>
        <View style={styles.column}>
          <VoicingSegments />
        </View>
        <WaveformGraph />
      </View>
      <View style={styles.fill}>
        <PartialCanvas />
        <View style={styles.row}>
          <SelectionStepper style={styles.fill} />
          <LevelStepper style={styles.fill} />
        </View>
      </View>
      <SpectrumButtonGrid prefersIcons />
    </View>
  );
}

function ShortLayout({ size, onDone }: EditorLayoutProps) {
  const isVoicingInHeader = size.width >= MIN_WIDTH_FOR_VOICING;
  return (
    <View style={styles.shortCard}>
      <EditorHeader hasTitle={size.width >= MIN_REGULAR_WIDTH} onDone={onDone}>
        {isVoicingInHeader && <VoicingSegments />}
        <ToolsButton hasVoicing={!isVoicingInHeader} />
      </EditorHeader>
      <View style={[styles.fill, styles.row]}>
        <PartialCanvas />
        <View style={styles.shortSidebar}>
          <WaveformGraph />
          <SelectionStepper />
          <LevelStepper />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.gap },
  column: { gap: SPACING.gap },
  regularCard: { flex: 1, paddingHorizontal: SPACING.inset, paddingVertical: 14 },
  regularBody: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.margin,
    marginTop: SPACING.margin,
    marginBottom: SPACING.tight,
  },
  regularSidebar: { width: 230, gap: SPACING.gap },
  caption: { height: AXIS_HEIGHT - SPACING.gap },
  narrowCard: { flex: 1, gap: SPACING.gap, padding: SPACING.margin },
  shortCard: { flex: 1, gap: 6, paddingHorizontal: SPACING.margin, paddingTop: SPACING.gap },
  shortSidebar: { width: 144, gap: SPACING.tight, paddingBottom: SPACING.gap },
});
