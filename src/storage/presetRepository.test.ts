import { SAMPLE_PRESET } from '@/test/presets/support/samplePreset';
import {
  listNames,
  openRepository,
  readStoredPresets,
  storePresets,
  truncateRecord,
} from '@/test/presets/support/storedPresets';
import { createFakeServices } from '@/test/support/fakeServices';

let storage, presetA, presetB, presetC;

beforeEach(() => {
  ({ storage } = createFakeServices());
  [presetA, presetB, presetC] = storePresets(storage, ['A', 'B', 'C']);
});

afterEach(() => jest.restoreAllMocks());

describe('names', () => {
  test('a second preset of the same name, in any case, gets a suffix', () => {
    expect(storePresets(storage, ['a', 'A']).map(({ name }) => name)).toEqual(['a 2', 'A 3']);
  });

  test('renaming to the name of another preset adds a suffix', () => {
    expect(openRepository(storage).updatePreset(presetA.id, { name: 'B' }).name).toBe('B 2');
  });

  test('renaming a preset to its own name in another case adds no suffix', () => {
    expect(openRepository(storage).updatePreset(presetA.id, { name: 'a' }).name).toBe('a');
  });

  test('a blank name is refused', () => {
    expect(() => storePresets(storage, ['   '])).toThrow(RangeError);
  });
});

describe('one damaged preset', () => {
  test('the other presets and a new one work', () => {
    truncateRecord(storage, presetB);

    const [presetD] = storePresets(storage, ['D']);

    expect(readStoredPresets(storage)).toEqual([presetA, presetC, presetD]);
  });

  test('it is reported', () => {
    truncateRecord(storage, presetB);
    storePresets(storage, ['D']);

    expect(openRepository(storage).listPresets().unreadableIds).toEqual([presetB.id]);
  });

  test('saving and listing leave its bytes unchanged', () => {
    const damagedJson = truncateRecord(storage, presetB);

    storePresets(storage, ['D']);
    openRepository(storage).listPresets();

    expect(storage.presets.getString(`preset.${presetB.id}`)).toBe(damagedJson);
  });

  test('it can be neither updated nor deleted', () => {
    const damagedJson = truncateRecord(storage, presetB);
    const repository = openRepository(storage);

    expect(() => repository.updatePreset(presetB.id, { name: 'X' })).toThrow('unreadable');
    expect(() => repository.deletePreset(presetB.id)).toThrow('unreadable');
    expect(storage.presets.getString(`preset.${presetB.id}`)).toBe(damagedJson);
  });

  test('damage that keeps the length is reported once the preset is read', () => {
    const key = `preset.${presetB.id}`;
    storage.presets.set(key, storage.presets.getString(key).replace('white', 'wh?te'));
    const repository = openRepository(storage);

    expect(repository.readPreset(presetB.id)).toBeUndefined();
    expect(repository.listPresets().unreadableIds).toEqual([presetB.id]);
  });

  test('its backup can be recovered once, as a new preset', () => {
    truncateRecord(storage, presetB);
    const repository = openRepository(storage);

    const recoveredPreset = repository.recoverPreset(presetB.id);

    expect(repository.readPreset(recoveredPreset.id)).toMatchObject({
      ...SAMPLE_PRESET,
      name: 'B',
    });
    expect(repository.hasReadableBackup(presetB.id)).toBe(false);
  });
});

describe('the index', () => {
  test('a damaged index loses no preset', () => {
    storage.presets.set('index', '{');

    storePresets(storage, ['D']);

    expect(listNames(openRepository(storage))).toEqual(['A', 'B', 'C', 'D']);
  });

  test('an index from before a rename and a delete is corrected', () => {
    const staleIndex = storage.presets.getString('index');
    openRepository(storage).updatePreset(presetA.id, { name: 'Z' });
    openRepository(storage).deletePreset(presetB.id);

    storage.presets.set('index', staleIndex);

    expect(listNames(openRepository(storage))).toEqual(['C', 'Z']);
  });

  test('listing parses only the index while it is current', () => {
    const parseSpy = jest.spyOn(JSON, 'parse');

    openRepository(storage).listPresets();

    expect(parseSpy.mock.calls).toEqual([[storage.presets.getString('index')]]);
  });

  test('listing shows what another process saved, renamed and deleted', () => {
    const repository = openRepository(storage);
    repository.listPresets();

    storePresets(storage, ['D']);
    openRepository(storage).updatePreset(presetA.id, { name: 'Z' });
    openRepository(storage).deletePreset(presetB.id);

    expect(listNames(repository)).toEqual(['C', 'D', 'Z']);
  });
});

describe('backups', () => {
  test('records that the storage discarded are restored', () => {
    storage.presets.getAllKeys().forEach(storage.presets.remove);

    expect(readStoredPresets(storage)).toEqual([presetA, presetB, presetC]);
    expect(storage.presets.getAllKeys()).toContain(`preset.${presetA.id}`);
  });

  test('a record that the storage rolled back is restored', () => {
    const earlierJson = storage.presets.getString(`preset.${presetB.id}`);
    const renamedPreset = openRepository(storage).updatePreset(presetB.id, { name: 'Renamed' });

    storage.presets.set(`preset.${presetB.id}`, earlierJson);

    expect(readStoredPresets(storage)).toEqual([presetA, presetC, renamedPreset]);
  });

  test('a damaged backup does not affect a valid record', () => {
    storage.presetBackups.set(`preset.${presetB.id}`, '{');

    expect(openRepository(storage).readPreset(presetB.id)).toEqual(presetB);
  });

  test('a deleted preset is not restored', () => {
    openRepository(storage).deletePreset(presetB.id);

    storage.presets.getAllKeys().forEach(storage.presets.remove);

    expect(readStoredPresets(storage)).toEqual([presetA, presetC]);
  });

  test('a damaged backup of a missing record is reported', () => {
    storage.presets.remove(`preset.${presetB.id}`);
    storage.presetBackups.set(`preset.${presetB.id}`, '{');

    expect(openRepository(storage).listPresets().unreadableIds).toEqual([presetB.id]);
  });
});
