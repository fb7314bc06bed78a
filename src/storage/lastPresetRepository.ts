import { z } from 'zod';

import type { Patch } from '@/src/patch/patch';
import type { KeyValueStorage } from '@/src/services/Services';

import { patchSchema } from './patchSchema';
import { createVersionedRecord, type VersionedRecord } from './versionedRecord';

/** What the standalone app restores at launch. One record, so a draft always matches its preset. */
interface LastPreset {
  /** An empty string when the patch belongs to no preset. */
  presetId: string;
  presetName: string;
  /** The live patch, if it has unsaved changes. */
  draft?: Patch;
}

export function createLastPresetRepository(storage: KeyValueStorage): VersionedRecord<LastPreset> {
  return createVersionedRecord<LastPreset>(storage, 'lastPreset', {
    version: 1,
    schema: z.object({
      presetId: z.string(),
      presetName: z.string(),
      draft: patchSchema.optional(),
    }),
  });
}
