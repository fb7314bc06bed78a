import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/src/services/ServicesContext';
import { useColors } from '@/src/theme/colors';
import { DURATIONS_MS } from '@/src/theme/metrics';

const DOT_SIZE = 8;
const HALO_SIZE = 16;
const HALO_OPACITY = 0.4;

/** A ring with no input and a dot with one. A halo flashes for each incoming message. */
export function MidiIndicator({ hasInput }: { hasInput: boolean }) {
  const colors = useColors();
  const { engine } = useServices();
  const haloOpacity = useSharedValue(0);
  const haloStyle = useAnimatedStyle(() => ({ opacity: haloOpacity.get() }));

  useEffect(() => {
    const subscription = engine.addListener('midiMessageReceived', () => {
      haloOpacity.set(HALO_OPACITY);
      // The fade moves nothing, and without it the halo would never be visible.
      haloOpacity.set(
        withTiming(0, { duration: DURATIONS_MS.slide, reduceMotion: ReduceMotion.Never }),
      );
    });
    return () => subscription.remove();
  }, [engine, haloOpacity]);

  const fillStyle = { backgroundColor: colors.tints.success.solid };
  const ringStyle = { borderWidth: 1.5, borderColor: colors.secondaryText };
  return (
    <View style={styles.container}>
      <Animated.View testID="midi-activity" style={[styles.halo, fillStyle, haloStyle]} />
      <View style={[styles.dot, hasInput ? fillStyle : ringStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  halo: { position: 'absolute', width: HALO_SIZE, height: HALO_SIZE, borderRadius: HALO_SIZE / 2 },
});
