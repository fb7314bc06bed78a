import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { SpectrumThumbnail } from '@/src/components/SpectrumThumbnail';
import { TapArea } from '@/src/components/TapArea';
import { RESOLUTION_LABELS } from '@/src/patch/optionLabels';
import type { PresetSummary } from '@/src/presets/preset';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { usePatchStore } from '@/src/state/patchHooks';
import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';
import type { TextVariant } from '@/src/theme/typography';

const MAX_LINE_COUNT = 3;
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

interface PresetRowProps {
  preset: PresetSummary;
  height: number;
  onOpenMenu: (preset: PresetSummary) => void;
}

/** A longer name is set smaller, and the longest also takes the line of the details. */
function getNameLayout(name: string): { variant: TextVariant; lineCount: number } {
  if (name.length <= 16) return { variant: 'body', lineCount: 1 };
  if (name.length <= 19) return { variant: 'callout', lineCount: 2 };
  return { variant: 'control', lineCount: name.length <= 32 ? 2 : MAX_LINE_COUNT };
}

function formatDetails({ category, thumbnail, updatedAt }: PresetSummary): string {
  const detail = updatedAt
    ? DATE_FORMAT.format(new Date(updatedAt))
    : RESOLUTION_LABELS[thumbnail.resolution];
  return category ? `${category} · ${detail}` : detail;
}

export const PresetRow = memo(function PresetRow({ preset, height, onOpenMenu }: PresetRowProps) {
  const { id, name } = preset;
  const { tints, secondaryText, separator } = useColors();
  const isLoaded = usePatchStore((state) => state.presetId === id);
  const isFavorite = useLibraryStore((state) => state.favoriteIds.has(id));
  const loadPreset = useLibraryStore((state) => state.loadPreset);
  const toggleFavorite = useLibraryStore((state) => state.toggleFavorite);
  const nameLayout = getNameLayout(name);
  const details = formatDetails(preset);

  return (
    <View
      testID="preset-row"
      style={[styles.row, { height }, isLoaded && { backgroundColor: tints.accent.fill }]}
    >
      <TapArea
        accessibilityLabel={name}
        accessibilityHint={details}
        aria-selected={isLoaded}
        onTap={() => loadPreset(id)}
        style={styles.loadButton}
      >
        <SpectrumThumbnail thumbnail={preset.thumbnail} />
        <View style={styles.text}>
          <AppText
            variant={nameLayout.variant}
            weight={isLoaded ? 'medium' : 'regular'}
            numberOfLines={nameLayout.lineCount}
            style={styles.name}
            isScalable
          >
            {name}
          </AppText>
          {nameLayout.lineCount < MAX_LINE_COUNT && (
            <View style={styles.details}>
              {isLoaded && <Icon name="speaker.wave.2" size={13} color={tints.accent.text} />}
              <AppText
                variant="caption"
                color={isLoaded ? tints.accent.text : secondaryText}
                numberOfLines={1}
                isScalable
                style={styles.text}
              >
                {details}
              </AppText>
            </View>
          )}
        </View>
      </TapArea>
      <IconButton
        accessibilityLabel={`Favorite ${name}`}
        accessibilityRole="switch"
        aria-checked={isFavorite}
        icon={isFavorite ? 'star.fill' : 'star'}
        color={isFavorite ? tints.warning.solid : secondaryText}
        onTap={() => toggleFavorite(id)}
      />
      <IconButton
        accessibilityLabel={`Actions for ${name}`}
        icon="ellipsis"
        color={tints.accent.solid}
        onTap={() => onOpenMenu(preset)}
      />
      {!isLoaded && <View style={[styles.separator, { backgroundColor: separator }]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADII.tool },
  loadButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.gap,
  },
  text: { flex: 1 },
  name: { letterSpacing: -0.3 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  separator: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.gap,
    right: SPACING.gap,
    height: StyleSheet.hairlineWidth,
  },
});
