import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { PresetThumbnail } from '@/src/presets/preset';
import { useColors } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';

import { PartialBars } from './PartialBars';

const PLOT_SIZE = { width: 38, height: 24 };

export function SpectrumThumbnail({ thumbnail }: { thumbnail: PresetThumbnail }) {
  const { graphBackground, tints } = useColors();
  const tint = thumbnail.resolution === 'lofi' ? tints.osc1 : tints.osc2;
  return (
    <View style={[styles.frame, { backgroundColor: graphBackground }]}>
      <Svg {...PLOT_SIZE}>
        <PartialBars size={PLOT_SIZE} levels={thumbnail.levels} tint={tint} isSegmented={false} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 6, borderRadius: RADII.control, pointerEvents: 'none' },
});
