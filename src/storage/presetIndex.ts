import { z } from 'zod';

import { RESOLUTIONS } from '@/src/patch/patch';
import type { PresetSummary, UserPreset } from '@/src/presets/preset';
import { createThumbnail } from '@/src/presets/thumbnail';
import type { StorageService } from '@/src/services/Services';

import { getPresetKey, listPresetIds, readOrRestorePreset } from './presetRecords';
import { readRecord, serializeRecord, type RecordFormat } from './versionedRecord';

const INDEX_KEY = 'index';

interface IndexEntry extends PresetSummary {
  updatedAt: string;
  /** The length of the JSON that this entry summarizes. */
  recordLength: number;
}

const INDEX_FORMAT: RecordFormat<IndexEntry[]> = {
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      category: z.string().optional(),
      isFactory: z.literal(false),
      updatedAt: z.string(),
      thumbnail: z.object({ levels: z.array(z.number()), resolution: z.literal(RESOLUTIONS) }),
      recordLength: z.number(),
    }),
  ),
};

export interface PresetListing {
  presets: readonly PresetSummary[];
  unreadableIds: readonly string[];
}

interface PresetIndex {
  /** Brings the index up to date with the stored records. Throws if the keys cannot be listed. */
  reconcile(): PresetListing;
  /** Makes the next `reconcile` validate the preset's record. */
  invalidate(id: string): void;
}

function createEntry(preset: UserPreset, recordLength: number): IndexEntry {
  const { id, name, category, updatedAt, patch } = preset;
  const thumbnail = createThumbnail(patch);
  return { id, name, category, isFactory: false, updatedAt, thumbnail, recordLength };
}

/** Every write changes `updatedAt`, so this detects edits and truncation without parsing `json`. */
function isEntryCurrent(entry: IndexEntry, json: string): boolean {
  return json.length === entry.recordLength && json.includes(`"updatedAt":"${entry.updatedAt}"`);
}

/** A cache of preset summaries, which spares listing from parsing every record. */
export function createPresetIndex(storage: StorageService): PresetIndex {
  /** Undefined until the first `reconcile`, so that launch does not read the index. */
  let cachedEntries: IndexEntry[] | undefined;
  const invalidatedIds = new Set<string>();

  function readJson(id: string): string {
    try {
      return storage.presets.getString(getPresetKey(id)) ?? '';
    } catch {
      return '';
    }
  }

  /** The ids to restore if their records are gone. The backup directory is listed only once. */
  function listExpectedIds(): string[] {
    if (cachedEntries) return cachedEntries.map((entry) => entry.id);
    try {
      return listPresetIds(storage.presetBackups);
    } catch {
      return [];
    }
  }

  function writeEntries(entries: IndexEntry[]): void {
    try {
      storage.presets.set(INDEX_KEY, serializeRecord(INDEX_FORMAT, entries));
    } catch {
      // A stale index loses nothing: its entries are checked against the records.
    }
  }

  function reconcile(): PresetListing {
    const previousEntries =
      cachedEntries ?? readRecord(storage.presets, INDEX_KEY, INDEX_FORMAT).data ?? [];
    const previousEntriesById = new Map(previousEntries.map((entry) => [entry.id, entry]));
    const entries: IndexEntry[] = [];
    const unreadableIds: string[] = [];

    const ids = new Set([
      ...listPresetIds(storage.presets),
      ...listExpectedIds(),
      ...invalidatedIds,
    ]);
    for (const id of ids) {
      const json = readJson(id);
      const entry = invalidatedIds.delete(id) ? undefined : previousEntriesById.get(id);
      if (entry && isEntryCurrent(entry, json)) {
        entries.push(entry);
        continue;
      }
      const { status, data } = readOrRestorePreset(storage, id);
      if (status === 'valid') entries.push(createEntry(data, json.length));
      if (status === 'unreadable') unreadableIds.push(id);
    }

    const hasChanged =
      entries.length !== previousEntries.length ||
      entries.some((entry) => entry !== previousEntriesById.get(entry.id));
    if (hasChanged) writeEntries(entries);
    cachedEntries = entries;
    unreadableIds.forEach((id) => invalidatedIds.add(id));
    return { presets: entries, unreadableIds };
  }

  return {
    reconcile,
    invalidate(id) {
      invalidatedIds.add(id);
    },
  };
}
