import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useStores } from '@/src/state/StoresContext';
import { DARK_COLORS, useColors } from '@/src/theme/colors';
import { DURATIONS_MS, MIN_TOUCH_SIZE, SHADOWS, SPACING } from '@/src/theme/metrics';

const TOAST_APPEARANCES = {
  info: { icon: 'info.circle', tintName: 'accent', durationMs: 4000 },
  success: { icon: 'checkmark.circle', tintName: 'success', durationMs: 2500 },
  error: { icon: 'exclamationmark.triangle', tintName: 'destructive', durationMs: 6000 },
} as const;

/** Places the toast below the header. */
const TOP_OFFSET = 60;

export function ToastHost() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useStores().toastStore);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(dismissToast, TOAST_APPEARANCES[toast.kind].durationMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { icon, tintName } = TOAST_APPEARANCES[toast.kind];
  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <Animated.View
        key={toast.message}
        accessible
        accessibilityRole="alert"
        entering={FadeInUp.duration(DURATIONS_MS.slide)}
        style={[styles.toast, { backgroundColor: colors.toast }]}
      >
        <Icon name={icon} size={20} color={DARK_COLORS.tints[tintName].text} />
        <AppText
          variant="callout"
          weight="medium"
          color={DARK_COLORS.text}
          isScalable
          style={styles.message}
        >
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.inset,
    right: SPACING.inset,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.inset,
    paddingVertical: SPACING.margin,
    borderRadius: MIN_TOUCH_SIZE / 2,
    boxShadow: SHADOWS.overlay,
  },
  message: { flexShrink: 1 },
});
