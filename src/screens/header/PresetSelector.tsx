import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { GlassSurface } from '@/src/components/GlassSurface';
import { IconButton } from '@/src/components/IconButton';
import { TapArea } from '@/src/components/TapArea';
import { useLayout } from '@/src/layout/LayoutContext';
import { formatNumber } from '@/src/patch/formatValue';
import type { LibraryData } from '@/src/state/library/libraryState';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { usePatchStore } from '@/src/state/patchHooks';
import { selectHasUnsavedChanges } from '@/src/state/patchStore';
import { useTempoBpm } from '@/src/state/storeHooks';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

/** A longer name is set smaller, on two lines, in place of the subtitle. */
const MAX_LARGE_NAME_LENGTHS = { landscape: 26, portrait: 18, compact: 18 } as const;
const DOT_SIZE = 6;

interface PresetSelectorProps {
  /** Shows the host's tempo in place of the preset's origin. */
  hasTempoSubtitle: boolean;
  isBrowserOpen: boolean;
  onToggleBrowser: () => void;
}

function selectOriginText({ loadedPresetOrigin }: LibraryData): string {
  if (!loadedPresetOrigin) return 'Not saved';
  const { tab, category } = loadedPresetOrigin;
  const tabLabel = tab === 'factory' ? 'Factory' : 'User';
  return category ? `${tabLabel} · ${category}` : tabLabel;
}

export function PresetSelector({
  hasTempoSubtitle,
  isBrowserOpen,
  onToggleBrowser,
}: PresetSelectorProps) {
  const { accent } = useColors().tints;
  const { variant } = useLayout();
  const presetName = usePatchStore((state) => state.presetName);
  const hasUnsavedChanges = usePatchStore(selectHasUnsavedChanges);
  const originText = useLibraryStore(selectOriginText);
  const tempoBpm = useTempoBpm();
  const loadAdjacentPreset = useLibraryStore((state) => state.loadAdjacentPreset);
  const isNameLong = presetName.length > MAX_LARGE_NAME_LENGTHS[variant];

  return (
    <View style={styles.selector}>
      <GlassSurface style={[StyleSheet.absoluteFill, styles.surface]} />
      <IconButton
        accessibilityLabel="Previous preset"
        icon="chevron.left"
        color={accent.solid}
        onTap={() => loadAdjacentPreset(-1)}
      />
      <TapArea
        accessibilityLabel={`Preset: ${presetName}${hasUnsavedChanges ? ', unsaved changes' : ''}`}
        accessibilityHint="Opens the preset browser"
        aria-expanded={isBrowserOpen}
        onTap={onToggleBrowser}
        style={styles.nameButton}
      >
        <View style={styles.nameRow}>
          <AppText
            variant={isNameLong ? 'value' : 'sectionTitle'}
            numberOfLines={isNameLong ? 2 : 1}
            isCentered
            style={styles.name}
          >
            {presetName}
          </AppText>
          {hasUnsavedChanges && <View style={[styles.dot, { backgroundColor: accent.solid }]} />}
        </View>
        {!isNameLong && (
          <AppText variant="label" isSecondary isCentered numberOfLines={1}>
            {hasTempoSubtitle ? `Host · ${formatNumber('bpm', tempoBpm)}` : originText}
          </AppText>
        )}
      </TapArea>
      <IconButton
        accessibilityLabel="Next preset"
        icon="chevron.right"
        color={accent.solid}
        onTap={() => loadAdjacentPreset(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', height: MIN_TOUCH_SIZE },
  surface: { borderRadius: MIN_TOUCH_SIZE / 2 },
  nameButton: { flex: 1, justifyContent: 'center' },
  // A long name may use the empty part of the arrows' touch targets.
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    marginHorizontal: -SPACING.gap,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
