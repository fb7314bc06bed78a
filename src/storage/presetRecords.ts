import { z } from 'zod';

import type { UserPreset } from '@/src/presets/preset';
import type { KeyValueStorage, StorageService } from '@/src/services/Services';

import { patchSchema } from './patchSchema';
import { readRecord, serializeRecord, type ReadResult, type RecordFormat } from './versionedRecord';

const KEY_PREFIX = 'preset.';

const PRESET_FORMAT: RecordFormat<UserPreset> = {
  version: 1,
  schema: z.object({
    id: z.string(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    name: z.string().min(1),
    category: z.string().optional(),
    patch: patchSchema,
  }),
};

export function getPresetKey(id: string): string {
  return KEY_PREFIX + id;
}

export function listPresetIds(storage: KeyValueStorage): string[] {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** A record whose id differs from its key is unreadable: an update would write to another key. */
export function readPresetRecord(storage: KeyValueStorage, id: string): ReadResult<UserPreset> {
  const result = readRecord(storage, getPresetKey(id), PRESET_FORMAT);
  return result.data && result.data.id !== id ? { status: 'unreadable' } : result;
}

function setOrRemove(storage: KeyValueStorage, key: string, json: string | undefined): void {
  if (json === undefined) storage.remove(key);
  else storage.set(key, json);
}

/**
 * Reads a preset, and restores it from its backup if its record is missing or older. MMKV appends
 * each write to its file, so repairing that file can bring back an earlier value. Never throws.
 */
export function readOrRestorePreset(storage: StorageService, id: string): ReadResult<UserPreset> {
  const record = readPresetRecord(storage.presets, id);
  if (record.status === 'unreadable') return record;

  const backup = readPresetRecord(storage.presetBackups, id);
  if (record.data && record.data.updatedAt >= (backup.data?.updatedAt ?? '')) return record;
  if (backup.status === 'valid') {
    try {
      storage.presets.set(getPresetKey(id), serializeRecord(PRESET_FORMAT, backup.data));
    } catch {
      // The preset stays usable from its backup, and the next read retries.
    }
  }
  return backup;
}

/**
 * Stores `preset` with its backup, or removes both if it is undefined. The record changes last, so
 * it is unchanged if this throws.
 */
export function commitPreset(
  { presets, presetBackups }: StorageService,
  id: string,
  preset: UserPreset | undefined,
): void {
  const key = getPresetKey(id);
  const json = preset && serializeRecord(PRESET_FORMAT, preset);
  const previousBackupJson = presetBackups.getString(key);
  setOrRemove(presetBackups, key, json);
  try {
    setOrRemove(presets, key, json);
  } catch (error) {
    setOrRemove(presetBackups, key, previousBackupJson);
    throw error;
  }
}
