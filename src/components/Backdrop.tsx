import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/src/theme/metrics';

import { TapArea } from './TapArea';

/** Covers its parent and dismisses on a tap. VoiceOver users dismiss with the escape gesture. */
export function Backdrop({ color, onDismiss }: { color: string; onDismiss: () => void }) {
  return (
    <Animated.View entering={FadeIn.duration(DURATIONS_MS.fade)} style={StyleSheet.absoluteFill}>
      <TapArea
        testID="backdrop"
        accessibilityLabel="Dismiss"
        accessibilityRole="none"
        accessible={false}
        isDimmable={false}
        onTap={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: color }]}
      />
    </Animated.View>
  );
}
