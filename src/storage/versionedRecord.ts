import { z } from 'zod';

import type { KeyValueStorage } from '@/src/services/Services';

/** A record is stored as the JSON of `{ version, data }`. */
export interface RecordFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
}

export type ReadResult<Data> =
  | { status: 'valid'; data: Data }
  | { status: 'missing'; data?: undefined }
  /** Damaged, written by a later release, or in a storage that failed to read. */
  | { status: 'unreadable'; data?: undefined };

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

/** Never throws. */
export function readRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<Data>,
): ReadResult<Data> {
  try {
    const json = storage.getString(key);
    if (json === undefined) return { status: 'missing' };
    const { version, data } = envelopeSchema.parse(JSON.parse(json));
    if (version !== format.version) return { status: 'unreadable' };
    return { status: 'valid', data: format.schema.parse(data) };
  } catch {
    return { status: 'unreadable' };
  }
}

/** Throws if `data` is invalid and so could not be read back. */
export function serializeRecord<Data>({ version, schema }: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version, data: schema.parse(data) });
}

export interface VersionedRecord<Data> {
  /** Returns undefined if no readable data is stored. Never throws. */
  read(): Data | undefined;
  /** Throws if the storage fails. */
  write(data: Data): void;
  /** True while the only stored data is unreadable. */
  isUnreadable(): boolean;
}

/**
 * A single record, such as the settings. Unreadable data under `key` stays untouched, and the record
 * continues under `key.2`, then `key.3`, so that damage does not prevent later writes.
 */
export function createVersionedRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<Data>,
): VersionedRecord<Data> {
  /** Throws if the storage fails to read, since the data under that key may be intact. */
  function findActiveEntry(): { activeKey: string; data?: Data } {
    for (let ordinal = 1; ; ordinal++) {
      const activeKey = ordinal === 1 ? key : `${key}.${ordinal}`;
      if (storage.getString(activeKey) === undefined) return { activeKey };
      const { status, data } = readRecord(storage, activeKey, format);
      if (status === 'valid') return { activeKey, data };
    }
  }

  function read(): Data | undefined {
    try {
      return findActiveEntry().data;
    } catch {
      return undefined;
    }
  }

  return {
    read,
    write: (data) => storage.set(findActiveEntry().activeKey, serializeRecord(format, data)),
    isUnreadable: () =>
      readRecord(storage, key, format).status === 'unreadable' && read() === undefined,
  };
}
