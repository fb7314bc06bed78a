import { StyleSheet, View } from 'react-native';

import type { Size } from '@/src/layout/layout';
import { SPACING } from '@/src/theme/metrics';

import { EditorHeader } from './EditorHeader';
import { AXIS_HEIGHT } from './PartialAxis';
import { PartialCanvas } from './PartialCanvas';
import { IntervalCaption, LevelStepper, SelectionStepper } from './PartialInspector';
import { SpectrumButtonGrid, SpectrumToolbar } from './SpectrumButtons';
import { ToolsButton } from './ToolsButton';
import { VoicingSegments } from './VoicingSegments';
import { WaveformGraph } from './WaveformGraph';

const MIN_REGULAR_WIDTH = 700;
const MIN_TALL_HEIGHT = 380;
/** A narrower card, such as one in Slide Over, drops its title and wraps its buttons. */
const MIN_PHONE_WIDTH = 345;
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

function RegularLayout({ size, onDone }: EditorLayoutProps) {
  const isPortrait = size.height > size.width;
  return (
    <View style={styles.regularCard}>
      <EditorHeader hasTitle onDone={onDone}>
        <VoicingSegments />
      </EditorHeader>
      <View style={[styles.regularBody, !isPortrait && styles.landscapeBody]}>
        <PartialCanvas />
        <View style={isPortrait ? styles.bottomBar : styles.sidebar}>
          <WaveformGraph />
          <View style={styles.inspector}>
            <SelectionStepper />
            <IntervalCaption />
            <LevelStepper isLarge />
          </View>
        </View>
      </View>
      <SpectrumToolbar />
    </View>
  );
}

function NarrowLayout({ size, onDone }: EditorLayoutProps) {
  const hasPhoneWidth = size.width >= MIN_PHONE_WIDTH;
  return (
    <View style={styles.narrowCard}>
      <EditorHeader hasTitle={hasPhoneWidth} onDone={onDone} />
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
      <SpectrumButtonGrid prefersIcons={hasPhoneWidth} />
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
  regularBody: { flex: 1, marginTop: SPACING.margin, marginBottom: SPACING.tight },
  landscapeBody: { flexDirection: 'row', gap: SPACING.margin },
  sidebar: { gap: SPACING.margin, paddingBottom: AXIS_HEIGHT },
  bottomBar: { flexDirection: 'row', gap: SPACING.margin, paddingVertical: SPACING.gap },
  inspector: { width: 230, gap: SPACING.gap },
  narrowCard: { flex: 1, gap: SPACING.gap, padding: SPACING.margin },
  shortCard: { flex: 1, gap: 6, paddingHorizontal: SPACING.margin, paddingTop: SPACING.gap },
  shortSidebar: { width: 144, gap: SPACING.tight, paddingBottom: SPACING.gap },
});
