import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { SpectrumThumbnail } from '@/src/components/SpectrumThumbnail';
import { RESOLUTION_LABELS, VOICE_MODE_LABELS } from '@/src/patch/optionLabels';
import type { PresetContent } from '@/src/presets/preset';
import { createThumbnail } from '@/src/presets/thumbnail';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';
import { formatCount } from '@/src/utils/formatCount';

export function ImportPreview({ preset: { category, patch } }: { preset: PresetContent }) {
  const { success } = useColors().tints;
  const thumbnail = createThumbnail(patch);
  const details = [
    category,
    RESOLUTION_LABELS[thumbnail.resolution],
    VOICE_MODE_LABELS[patch.voiceMode],
    formatCount(patch.routes.length, 'route'),
  ];

  return (
    <View accessible style={styles.preview}>
      <SpectrumThumbnail thumbnail={thumbnail} />
      <View style={styles.text}>
        <AppText variant="sectionTitle" isScalable>
          Ready to import
        </AppText>
        <AppText variant="footnote" isSecondary isScalable>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="checkmark.circle" size={22} color={success.solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.margin,
    paddingRight: SPACING.margin,
  },
  text: { flex: 1 },
});
