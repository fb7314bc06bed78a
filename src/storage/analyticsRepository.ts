import { z } from 'zod';

import type { KeyValueStorage } from '@/src/services/Services';

import { createVersionedRecord } from './versionedRecord';

const MAX_EVENT_COUNT = 500;
const MAX_EVENT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** An event has no free-form field, so the queue cannot hold user text. */
const eventSchema = z.object({
  name: z.enum([
    'appLaunched',
    'presetChanged',
    'midiDisconnected',
    'audioInterrupted',
    'audioFailed',
  ]),
  timestamp: z.iso.datetime(),
});

export type AnalyticsEvent = z.infer<typeof eventSchema>;

/** The local event queue. Both methods throw if the write fails. */
interface AnalyticsRepository {
  /** Also drops events older than 7 days, and the oldest beyond `MAX_EVENT_COUNT`. */
  appendEvents(events: readonly AnalyticsEvent[]): void;
  clearEvents(): void;
}

export function createAnalyticsRepository(storage: KeyValueStorage): AnalyticsRepository {
  const record = createVersionedRecord(storage, 'analytics', {
    version: 1,
    schema: z.array(eventSchema),
  });

  return {
    appendEvents(events) {
      const expiryTimeMs = Date.now() - MAX_EVENT_AGE_MS;
      const unexpiredEvents = [...(record.read() ?? []), ...events].filter(
        ({ timestamp }) => Date.parse(timestamp) > expiryTimeMs,
      );
      record.write(unexpiredEvents.slice(-MAX_EVENT_COUNT));
    },

    clearEvents() {
      if (record.read()?.length) record.write([]);
    },
  };
}
