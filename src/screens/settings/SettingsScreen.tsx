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

import { AboutSection } from './AboutSection';
import { AudioSection } from './AudioSection';
import { MidiInputSection } from './MidiInputSection';
import { MidiLearnSection } from './MidiLearnSection';
import { TempoSection } from './TempoSection';

const MIN_TWO_COLUMN_WIDTH = 720;

export function SettingsScreen({ onClose }: { onClose: () => void }) {
  const colors = useColors();
  const { width, isShort } = useLayout();
  const { settingsStore } = useStandaloneStores();
  const wasRecordUnreadable = useStore(settingsStore, (state) => state.wasRecordUnreadable);
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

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
          <View style={[styles.stack, hasTwoColumns && styles.columns]}>
            <View style={columnStyle}>
              <MidiInputSection />
              <MidiLearnSection />
            </View>
            <View style={columnStyle}>
              <TempoSection />
              <AudioSection />
              <AboutSection />
            </View>
          </View>
        </ScrollView>
      </View>
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 860 },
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
  stack: { gap: SPACING.wide },
  columns: { flexDirection: 'row', gap: SPACING.inset },
  column: { flex: 1 },
});
