import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { TapArea } from '@/src/components/TapArea';
import { RESOLUTION_LABELS } from '@/src/patch/optionLabels';
import type { PresetSummary } from '@/src/presets/preset';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { usePatchStore } from '@/src/state/patchHooks';
import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

import { SpectrumThumbnail } from './SpectrumThumbnail';

const MAX_CHARACTERS_PER_LINE = 16;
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
  // A long name is set smaller, and the longest also takes the line of the details.
  const nameLineCount = Math.min(Math.ceil(name.length / MAX_CHARACTERS_PER_LINE), MAX_LINE_COUNT);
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
            variant={nameLineCount > 1 ? 'control' : 'body'}
            weight={isLoaded ? 'semibold' : 'regular'}
            numberOfLines={nameLineCount}
            isScalable
          >
            {name}
          </AppText>
          {nameLineCount < MAX_LINE_COUNT && (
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
    gap: 10,
    paddingLeft: SPACING.gap,
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  separator: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.gap,
    right: SPACING.gap,
    height: StyleSheet.hairlineWidth,
  },
});
