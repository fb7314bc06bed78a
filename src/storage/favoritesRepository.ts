import { z } from 'zod';

import type { KeyValueStorage } from '@/src/services/Services';

import { createVersionedRecord } from './versionedRecord';

export interface FavoritesRepository {
  readFavoriteIds(): ReadonlySet<string>;
  /** Keeps what other processes have stored. Throws if the write fails. */
  setFavorite(presetId: string, isFavorite: boolean): void;
  isUnreadable(): boolean;
}

export function createFavoritesRepository(storage: KeyValueStorage): FavoritesRepository {
  const record = createVersionedRecord(storage, 'favorites', {
    version: 1,
    schema: z.array(z.string()),
  });

  return {
    readFavoriteIds: () => new Set(record.read()),
    setFavorite(presetId, isFavorite) {
      const otherIds = (record.read() ?? []).filter((id) => id !== presetId);
      record.write(isFavorite ? [...otherIds, presetId] : otherIds);
    },
    isUnreadable: record.isUnreadable,
  };
}
