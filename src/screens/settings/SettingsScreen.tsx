import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/AppText';
import { DoneButton } from '@/src/components/DoneButton';
import { Notice } from '@/src/components/Notice';
import { OverlayCard } from '@/src/components/OverlayCard';
import { useLayout } from '@/src/layout/LayoutContext';
import { useStandaloneStores } from '@/src/state/standalone/standaloneHooks';
import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';
import { clampNumber } from '@/src/utils/numbers';

import { AboutSection } from './AboutSection';
import { AudioSection } from './AudioSection';
import { InterAppAudioSection } from './InterAppAudioSection';
import { MidiInputSection } from './MidiInputSection';
import { MidiLearnSection } from './MidiLearnSection';
import { TempoSection } from './TempoSection';

const SECTIONS = [
  MidiInputSection,
  TempoSection,
  AudioSection,
  InterAppAudioSection,
  MidiLearnSection,
  AboutSection,
];
const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;

/** Divides `SECTIONS`, in order, among as many columns as fit `width`. */
function distributeSections(width: number) {
  const columnCount = clampNumber(Math.floor(width / MIN_COLUMN_WIDTH), 1, MAX_COLUMN_COUNT);
  const sectionCount = Math.ceil(SECTIONS.length / columnCount);
  return Array.from({ length: columnCount }, (_, index) =>
    SECTIONS.slice(index * sectionCount, (index + 1) * sectionCount),
  );
}

export function SettingsScreen({ onClose }: { onClose: () => void }) {
  const colors = useColors();
  const { width, isShort } = useLayout();
  const { settingsStore } = useStandaloneStores();
  const wasRecordUnreadable = useStore(settingsStore, (state) => state.wasRecordUnreadable);

  return (
    <OverlayCard onClose={onClose} style={styles.card}>
      <View style={[styles.canvas, { backgroundColor: colors.background }]}>
        <View
          style={[
            styles.header,
            { backgroundColor: colors.card, borderColor: colors.separator },
            isShort && styles.shortHeader,
          ]}
        >
          <AppText variant="title" accessibilityRole="header">
            Settings
          </AppText>
          <DoneButton onTap={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          {wasRecordUnreadable && (
            <Notice
              tintName="warning"
              title="Your saved settings couldn’t be read"
              messages={['Toliman started with the defaults. Your presets aren’t affected.']}
            />
          )}
          <View style={styles.columns}>
            {distributeSections(width).map((sections, columnIndex) => (
              <View key={columnIndex} style={styles.column}>
                {sections.map((Section, index) => (
                  <Section key={index} />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 1100 },
  canvas: { flexShrink: 1, borderRadius: RADII.dialog, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.inset,
    paddingVertical: SPACING.margin,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  shortHeader: { paddingVertical: SPACING.tight },
  content: { gap: SPACING.inset, padding: SPACING.inset },
  columns: { flexDirection: 'row', gap: SPACING.inset },
  column: { flex: 1, gap: SPACING.wide },
});
