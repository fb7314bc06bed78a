import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/ActionButton';
import { AppText } from '@/src/components/AppText';
import { GlassSurface } from '@/src/components/GlassSurface';
import { Icon } from '@/src/components/Icon';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useLayout } from '@/src/layout/LayoutContext';
import type { AudioState } from '@/src/state/standalone/audioStore';
import { useStandaloneStores } from '@/src/state/standalone/standaloneHooks';
import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

function describeProblem({ status, isInterrupted, failedRetryCount }: AudioState) {
  if (isInterrupted) {
    return {
      tintName: 'warning',
      title: 'Audio is paused',
      message: 'A call or app interrupted it.',
      actionLabel: 'Resume',
    } as const;
  }
  if (status.state === 'failed') {
    return {
      tintName: 'destructive',
      title:
        failedRetryCount > 0
          ? `Still no audio after ${failedRetryCount + 1} tries`
          : 'Audio couldn’t start',
      message: status.reason,
      actionLabel: 'Retry',
    } as const;
  }
  return null;
}

/** Explains why the standalone app is silent. It floats over the keys, so the panel keeps its size. */
export function AudioStatusBanner() {
  const colors = useColors();
  const { isShort } = useLayout();
  const audioState = useStore(useStandaloneStores().audioStore);
  const problem = describeProblem(audioState);
  useAnnouncement(problem?.title);
  if (!problem) return null;

  const { tintName, title, message, actionLabel } = problem;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <GlassSurface isElevated style={styles.banner}>
        <Icon name="speaker.slash" size={24} color={colors.tints[tintName].solid} />
        <View accessible accessibilityRole="alert" style={styles.text}>
          <AppText variant="sectionTitle" isScalable>
            {title}
          </AppText>
          <AppText variant="footnote" isSecondary isScalable>
            {message}
          </AppText>
        </View>
        <ActionButton label={actionLabel} emphasis="prominent" onTap={audioState.retryAudio} />
      </GlassSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.wide,
    right: SPACING.wide,
    bottom: SPACING.inset,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Short layouts have the keyboard's controls at the leading edge of the keys.
  shortContainer: { alignItems: 'flex-end' },
  banner: {
    width: '100%',
    maxWidth: 460,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.margin,
    padding: 10,
    paddingLeft: SPACING.inset,
    borderRadius: RADII.dialog,
  },
  text: { flex: 1 },
});
