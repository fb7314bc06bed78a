import { z } from 'zod';

import { createMemoryStorage, failStorageMethod } from '@/test/support/fakeServices';

import { createVersionedRecord } from './versionedRecord';

const UNREADABLE_RECORDS = [
  ['truncated', '{"version":1,"da'],
  ['invalid', '{"version":1,"data":"text"}'],
  ['newer', '{"version":2,"data":5}'],
];

function createRecord(storedJson) {
  const storage = createMemoryStorage();
  if (storedJson) storage.set('count', storedJson);
  return {
    storage,
    record: createVersionedRecord(storage, 'count', { version: 1, schema: z.number() }),
  };
}

test('data is stored with its format version', () => {
  const { storage, record } = createRecord();

  record.write(7);

  expect(storage.getString('count')).toBe('{"version":1,"data":7}');
});

test('a missing record is not reported as unreadable', () => {
  expect(createRecord().record.isUnreadable()).toBe(false);
});

test.each(UNREADABLE_RECORDS)('a %s record is skipped and reported', (_, json) => {
  const { record } = createRecord(json);

  expect(record.read()).toBeUndefined();
  expect(record.isUnreadable()).toBe(true);
});

test.each(UNREADABLE_RECORDS)('a write succeeds without overwriting a %s record', (_, json) => {
  const { storage, record } = createRecord(json);

  record.write(7);

  expect(record.read()).toBe(7);
  expect(storage.getString('count')).toBe(json);
});

test('a failed read returns undefined', () => {
  const { storage, record } = createRecord('{"version":1,"data":5}');
  failStorageMethod(storage, 'getString');

  expect(record.read()).toBeUndefined();
});

test('a write is refused while the storage cannot be read', () => {
  const { storage, record } = createRecord('{"version":1,"data":5}');
  const readSpy = failStorageMethod(storage, 'getString');

  expect(() => record.write(7)).toThrow('simulated getString failure');

  readSpy.mockRestore();
  expect(record.read()).toBe(5);
});
