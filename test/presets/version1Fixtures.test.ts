// Every release must open these fixtures. Add a directory for a new version; never edit them.
import { randomUUID } from 'node:crypto';

import { unflattenPatch } from '@/src/patch/flatPatch';
import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { importPreset } from '@/src/presets/importPreset';
import { createFavoritesRepository } from '@/src/storage/favoritesRepository';
import { createFakeServices } from '@/test/support/fakeServices';

import { launchLibrary } from './support/launchLibrary';
import { readVersion1Fixture, SAMPLE_PRESET } from './support/samplePreset';
import { openRepository, readStoredPresets } from './support/storedPresets';

const PRESET_ID = 'c4f1a7e2-58b3-4a96-9d20-e6b7351f08ac';

let storage;

beforeEach(() => {
  ({ storage } = createFakeServices());
});

test('version 1 XML imports whole', () => {
  expect(importPreset(readVersion1Fixture('preset.xml'), randomUUID)).toEqual({
    preset: SAMPLE_PRESET,
    warnings: [],
  });
});

test.each(['presets', 'presetBackups'])(
  'a version 1 preset record in %s opens whole',
  (storageName) => {
    storage[storageName].set(`preset.${PRESET_ID}`, readVersion1Fixture('preset.json'));

    expect(readStoredPresets(storage)).toMatchObject([{ id: PRESET_ID, ...SAMPLE_PRESET }]);
  },
);

test('a version 1 index lists its preset', () => {
  storage.presets.set(`preset.${PRESET_ID}`, readVersion1Fixture('preset.json').trim());
  storage.presets.set('index', readVersion1Fixture('index.json'));

  expect(openRepository(storage).listPresets().presets).toMatchObject([
    { id: PRESET_ID, name: 'Flöte & Reed', category: 'Leads' },
  ]);
});

test('version 1 favorites still name their user and factory presets', () => {
  storage.preferences.set('favorites', readVersion1Fixture('favorites.json'));

  const favoriteIds = createFavoritesRepository(storage.preferences).readFavoriteIds();

  expect(favoriteIds).toEqual(new Set([PRESET_ID, FACTORY_PRESETS[0].id]));
});

test('a version 1 draft is restored whole', () => {
  storage.preferences.set('lastPreset', readVersion1Fixture('lastPreset.json'));

  const { engine } = launchLibrary({ storage });

  expect(unflattenPatch(engine.getPatch(), randomUUID)).toEqual({
    ...SAMPLE_PRESET.patch,
    masterLevel: 0.3,
  });
});
