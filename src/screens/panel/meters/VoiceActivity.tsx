import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/AppText';
import { VOICE_COUNT } from '@/src/patch/patch';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import type { MeterStore } from './meterStore';

export function VoiceCount({ meterStore }: { meterStore: MeterStore }) {
  const text = `${useStore(meterStore, (state) => state.activeVoiceCount)} of ${VOICE_COUNT}`;
  return (
    <AppText variant="caption" accessibilityLabel={`${text} voices sounding`} isSecondary isNumeric>
      {text}
    </AppText>
  );
}

export function VoiceIndicators({ meterStore }: { meterStore: MeterStore }) {
  const colors = useColors();
  const activeVoiceCount = useStore(meterStore, (state) => state.activeVoiceCount);
  return (
    <View style={styles.indicators}>
      {Array.from({ length: VOICE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.indicator,
            {
              backgroundColor:
                index < activeVoiceCount ? colors.tints.accent.solid : colors.graphBackground,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicators: { flexDirection: 'row', gap: SPACING.tight },
  indicator: { flex: 1, height: 22, borderRadius: 6 },
});
