import version1Record from '@/test/fixtures/version1/settings.json';
import { createMemoryStorage } from '@/test/support/fakeServices';

import { createSettingsRepository } from './settingsRepository';

function createRepositoryWith(record) {
  const storage = createMemoryStorage();
  storage.set('settings', JSON.stringify(record));
  return createSettingsRepository(storage);
}

test('version 1 settings are read whole', () => {
  expect(createRepositoryWith(version1Record).read()).toEqual(version1Record.data);
});

test.each([
  { midiChannel: 17 },
  { midiChannel: 1.5 },
  { tempoBpm: 19 },
  { tempoBpm: 301 },
  { bufferFrames: 64 },
  { iaaEnabled: 'yes' },
  { controllerAssignments: [{ controller: 128, address: 3 }] },
])('settings with %j are unreadable', (invalidField) => {
  const data = { ...version1Record.data, ...invalidField };

  expect(createRepositoryWith({ version: 1, data }).isUnreadable()).toBe(true);
});
