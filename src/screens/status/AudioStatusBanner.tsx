import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/ActionButton';
import { AppText } from '@/src/components/AppText';
import { GlassSurface } from '@/src/components/GlassSurface';
import { Icon } from '@/src/components/Icon';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useServices } from '@/src/services/ServicesContext';
import type { AudioState } from '@/src/state/standalone/audioStore';
import { useStandaloneStores } from '@/src/state/standalone/standaloneHooks';
import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

function describeProblem({ status, isInterrupted, failureCount }: AudioState) {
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
        failureCount > 1 ? `Still no audio after ${failureCount} tries` : 'Audio couldn’t start',
      message: status.reason,
      actionLabel: 'Retry',
    } as const;
  }
  return null;
}

/** Explains why the standalone app is silent. It floats over the keys, so the panel keeps its size. */
export function AudioStatusBanner() {
  const colors = useColors();
  const { engine } = useServices();
  const problem = describeProblem(useStore(useStandaloneStores().audioStore));
  useAnnouncement(problem?.title);
  if (!problem) return null;

  const { tintName, title, message, actionLabel } = problem;
  return (
    <View style={styles.container}>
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
        <ActionButton label={actionLabel} emphasis="prominent" onTap={() => engine.startAudio()} />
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
