import { z } from 'zod';

import { DEFAULT_TEMPO_BPM, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/patch/formulas';
import { MAX_DATA_VALUE } from '@/src/services/midiMessage';
import type { KeyValueStorage } from '@/src/services/Services';
import type { BufferFrames } from '@/src/services/SynthEngine';

import { createVersionedRecord, type VersionedRecord } from './versionedRecord';

export const OMNI_CHANNEL = 0;
export const MIDI_CHANNEL_COUNT = 16;
export const BUFFER_FRAME_OPTIONS: readonly BufferFrames[] = [128, 256, 512];

const controllerAssignmentSchema = z.object({
  controller: z.int().min(0).max(MAX_DATA_VALUE),
  address: z.int().nonnegative(),
});

const settingsSchema = z.object({
  midiChannel: z.int().min(OMNI_CHANNEL).max(MIDI_CHANNEL_COUNT),
  /** Every source whose id is not listed is enabled, including one that is seen for the first time. */
  disabledMidiSources: z.array(z.string()),
  tempoBpm: z.number().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM),
  bufferFrames: z.literal(BUFFER_FRAME_OPTIONS),
  iaaEnabled: z.boolean(),
  analyticsOptOut: z.boolean(),
  controllerAssignments: z.array(controllerAssignmentSchema),
});

/** The MIDI controller number `controller` moves the parameter at `address`. */
export type ControllerAssignment = z.infer<typeof controllerAssignmentSchema>;

export type AppSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: AppSettings = {
  midiChannel: OMNI_CHANNEL,
  disabledMidiSources: [],
  tempoBpm: DEFAULT_TEMPO_BPM,
  bufferFrames: 256,
  iaaEnabled: true,
  analyticsOptOut: false,
  controllerAssignments: [],
};

export function createSettingsRepository(storage: KeyValueStorage): VersionedRecord<AppSettings> {
  return createVersionedRecord(storage, 'settings', { version: 1, schema: settingsSchema });
}
