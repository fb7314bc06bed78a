import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/AppText';
import { useColors } from '@/src/theme/colors';

import type { MeterStore } from './meterStore';

export function OutputMeter({ meterStore }: { meterStore: MeterStore }) {
  return (
    <View style={styles.meter}>
      <MeterBar meterStore={meterStore} positionKey="leftPosition" />
      <MeterBar meterStore={meterStore} positionKey="rightPosition" />
      <PeakReadout meterStore={meterStore} />
    </View>
  );
}

interface MeterBarProps {
  meterStore: MeterStore;
  positionKey: 'leftPosition' | 'rightPosition';
}

function MeterBar({ meterStore, positionKey }: MeterBarProps) {
  const colors = useColors();
  const position = useSharedValue(0);
  useEffect(
    () => meterStore.subscribe((state) => position.set(state[positionKey])),
    [meterStore, positionKey, position],
  );
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: position.get() }] }));

  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View
        style={[styles.level, { backgroundColor: colors.tints.success.solid }, animatedStyle]}
      />
    </View>
  );
}

function PeakReadout({ meterStore }: { meterStore: MeterStore }) {
  const peakText = useStore(meterStore, (state) => state.peakText);
  return (
    <AppText
      variant="label"
      accessibilityLabel={`Output level ${peakText}`}
      isSecondary
      isNumeric
      numberOfLines={1}
    >
      {peakText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 5 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
  level: { flex: 1, transformOrigin: 'left' },
});
