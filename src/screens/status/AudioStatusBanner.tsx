import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/src/components/Notice';
import { Pill } from '@/src/components/Pill';
import { useLayout } from '@/src/layout/LayoutContext';
import { useServices } from '@/src/services/ServicesContext';
import type { AudioState } from '@/src/state/standalone/audioStore';
import { useStandaloneStores } from '@/src/state/standalone/standaloneHooks';
import { SPACING } from '@/src/theme/metrics';

function describeProblem({ status, isInterrupted, failureCount }: AudioState) {
  if (isInterrupted) {
    return {
      tintName: 'warning',
      title: 'Audio is paused',
      message: 'A call or another app interrupted it.',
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

/** Explains why the standalone app is silent. */
export function AudioStatusBanner() {
  const { engine } = useServices();
  const { isShort } = useLayout();
  const problem = describeProblem(useStore(useStandaloneStores().audioStore));
  if (!problem) return null;

  const { tintName, title, message, actionLabel } = problem;
  return (
    <View style={styles.banner}>
      <Notice tintName={tintName} title={title} messages={isShort ? [] : [message]}>
        <Pill label={actionLabel} onTap={() => engine.startAudio()} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.margin },
});
