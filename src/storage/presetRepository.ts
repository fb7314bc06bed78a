import { createUniqueName, getNameError, normalizeName } from '@/src/presets/naming';
import type { PresetContent, UserPreset } from '@/src/presets/preset';
import type { StorageService } from '@/src/services/Services';

import { createPresetIndex, type PresetListing } from './presetIndex';
import { commitPreset, getPresetKey, readOrRestorePreset, readPresetRecord } from './presetRecords';

/**
 * The user presets. Each call reads the storage anew, because other processes write to it too. A
 * method that writes throws on failure, and never changes an unreadable record.
 */
export interface PresetRepository {
  listPresets(): PresetListing;
  /** Returns undefined if the preset is missing or unreadable. Reads no other preset. */
  readPreset(id: string): UserPreset | undefined;
  /** A name that another preset has gets a numeric suffix, as in `updatePreset`. */
  createPreset(content: PresetContent): UserPreset;
  updatePreset(id: string, changes: Partial<PresetContent>): UserPreset;
  deletePreset(id: string): void;
  hasReadableBackup(id: string): boolean;
  /** Turns the backup of the unreadable preset `id` into a new preset. */
  recoverPreset(id: string): UserPreset;
}

/** Later than `previousTimestamp` even if the clock was set back; the index relies on a change. */
function createLaterTimestamp(previousTimestamp: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previousTimestamp) + 1)).toISOString();
}

export function createPresetRepository(
  storage: StorageService,
  createUuid: () => string,
): PresetRepository {
  const index = createPresetIndex(storage);

  function readPreset(id: string): UserPreset | undefined {
    const { status, data } = readOrRestorePreset(storage, id);
    if (status === 'unreadable') index.invalidate(id);
    return data;
  }

  function resolveName(requestedName: string, presetId: string): string {
    if (getNameError(requestedName)) {
      throw new RangeError(`preset name ${JSON.stringify(requestedName)} is blank or too long`);
    }
    const otherPresets = index.reconcile().presets.filter(({ id }) => id !== presetId);
    const otherNames = otherPresets.map(({ name }) => name);
    return createUniqueName(normalizeName(requestedName), otherNames);
  }

  function commitAndIndex(id: string, preset: UserPreset | undefined): void {
    commitPreset(storage, id, preset);
    index.reconcile();
  }

  function createPreset({ name, category, patch }: PresetContent): UserPreset {
    const id = createUuid();
    const createdAt = new Date().toISOString();
    const label = { name: resolveName(name, id), category };
    const preset = { id, createdAt, updatedAt: createdAt, ...label, patch };
    commitAndIndex(id, preset);
    return preset;
  }

  return {
    listPresets: index.reconcile,
    readPreset,
    createPreset,

    updatePreset(id, changes) {
      const storedPreset = readPreset(id);
      if (!storedPreset) throw new Error(`preset ${id} is missing or unreadable`);
      const preset = {
        ...storedPreset,
        ...changes,
        name: changes.name === undefined ? storedPreset.name : resolveName(changes.name, id),
        updatedAt: createLaterTimestamp(storedPreset.updatedAt),
      };
      commitAndIndex(id, preset);
      return preset;
    },

    deletePreset(id) {
      if (readPresetRecord(storage.presets, id).status === 'unreadable') {
        index.invalidate(id);
        throw new Error(`preset ${id} is unreadable and must not be deleted`);
      }
      commitAndIndex(id, undefined);
    },

    hasReadableBackup: (id) => readPresetRecord(storage.presetBackups, id).status === 'valid',

    recoverPreset(id) {
      const backup = readPresetRecord(storage.presetBackups, id).data;
      if (!backup) throw new Error(`preset ${id} has no readable backup`);
      const preset = createPreset(backup);
      storage.presetBackups.remove(getPresetKey(id));
      return preset;
    },
  };
}
