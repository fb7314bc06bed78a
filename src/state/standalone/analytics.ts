import type { Services } from '@/src/services/Services';
import { createAnalyticsRepository, type AnalyticsEvent } from '@/src/storage/analyticsRepository';

import type { PatchStore } from '../patchStore';
import type { SettingsStore } from './settingsStore';

/** Events wait in memory, so that neither launch nor a gesture reads or writes the queue. */
const FLUSH_DELAY_MS = 5000;

/** Records usage events in the local queue; nothing sends them. Returns the disconnect function. */
export function connectAnalytics(
  { engine, storage }: Services,
  { settingsStore, patchStore }: { settingsStore: SettingsStore; patchStore: PatchStore },
): () => void {
  const repository = createAnalyticsRepository(storage.preferences);
  const pendingEvents: AnalyticsEvent[] = [];
  let flushTimeout: ReturnType<typeof setTimeout> | undefined;

  const isOptedOut = () => settingsStore.getState().settings.analyticsOptOut;

  function flushEvents() {
    const events = pendingEvents.splice(0);
    try {
      if (isOptedOut()) {
        repository.clearEvents();
      } else {
        repository.appendEvents(events);
      }
    } catch {
      // Lost events do not affect the user, and the next flush repeats a failed clear.
    }
  }

  function scheduleFlush() {
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(flushEvents, FLUSH_DELAY_MS);
  }

  function recordEvent(name: AnalyticsEvent['name']) {
    if (!isOptedOut()) pendingEvents.push({ name, timestamp: new Date().toISOString() });
    scheduleFlush();
  }

  const subscriptions = [
    engine.addListener('midiDisconnected', () => recordEvent('midiDisconnected')),
    engine.addListener('interrupted', ({ phase }) => {
      if (phase === 'began') recordEvent('audioInterrupted');
    }),
    engine.addListener('audioStatusChanged', ({ state }) => {
      if (state === 'failed') recordEvent('audioFailed');
    }),
  ];
  const unsubscribeFromPatch = patchStore.subscribe(({ presetId }, previousState) => {
    if (presetId !== previousState.presetId) {
      recordEvent('presetChanged');
    } else if (pendingEvents.length > 0) {
      // Postpones the write until the drag has ended.
      scheduleFlush();
    }
  });
  const unsubscribeFromSettings = settingsStore.subscribe(({ settings }, previousState) => {
    if (settings.analyticsOptOut && !previousState.settings.analyticsOptOut) flushEvents();
  });
  recordEvent('appLaunched');

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    unsubscribeFromPatch();
    unsubscribeFromSettings();
    clearTimeout(flushTimeout);
  };
}
