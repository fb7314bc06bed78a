import { INIT_PATCH } from '@/src/patch/flatPatch';
import { createFakeServices } from '@/test/support/fakeServices';

import {
  listNames,
  openRepository,
  readStoredPresets,
  storePresets,
} from './support/storedPresets';

/** In the order in which every operation performs them. */
const WRITE_TARGETS = ['backup', 'record', 'index'];

/** `expectedPresets` is the outcome of a successful operation on the preset named "Target". */
const OPERATIONS = {
  save: {
    run: (repository, { id }) => repository.updatePreset(id, { patch: INIT_PATCH }),
    expectedPresets: [{ name: 'Target', patch: INIT_PATCH }],
  },
  'save as': {
    run: (repository) => repository.createPreset({ name: 'Unused', patch: INIT_PATCH }),
    expectedPresets: [{ name: 'Target' }, { name: 'Unused', patch: INIT_PATCH }],
  },
  rename: {
    run: (repository, { id }) => repository.updatePreset(id, { name: 'Unused' }),
    expectedPresets: [{ name: 'Unused' }],
  },
  duplicate: {
    run: (repository, preset) => repository.createPreset(preset),
    expectedPresets: [{ name: 'Target' }, { name: 'Target 2' }],
  },
  delete: { run: (repository, { id }) => repository.deletePreset(id), expectedPresets: [] },
};

/** Runs the operation on three presets. `shouldFail` receives the index of each write. */
function runWithFailures(operation, shouldFail) {
  const { storage } = createFakeServices();
  const originalPresets = storePresets(storage, ['A', 'B', 'Target']);
  const outcome = { storage, originalPresets, writeCount: 0, hasThrown: false };

  const wrapWrite =
    (write) =>
    (...args) => {
      if (shouldFail(outcome.writeCount++)) throw new Error('simulated write failure');
      write(...args);
    };
  const wrapStorage = (wrapped) => ({
    ...wrapped,
    set: wrapWrite(wrapped.set),
    remove: wrapWrite(wrapped.remove),
  });
  const repository = openRepository({
    presets: wrapStorage(storage.presets),
    presetBackups: wrapStorage(storage.presetBackups),
  });

  try {
    operation.run(repository, originalPresets[2]);
  } catch {
    outcome.hasThrown = true;
  }
  return outcome;
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test('the cases below cover every write', () => {
    expect(runWithFailures(operation, () => false).writeCount).toBe(WRITE_TARGETS.length);
  });

  test.each(['backup', 'record'])('a failed %s write throws and changes no preset', (target) => {
    const failedIndex = WRITE_TARGETS.indexOf(target);

    const { storage, originalPresets, hasThrown } = runWithFailures(
      operation,
      (index) => index === failedIndex,
    );

    expect(hasThrown).toBe(true);
    expect(readStoredPresets(storage)).toEqual(originalPresets);
  });

  test('a failed index write completes the operation and keeps the other presets', () => {
    const failedIndex = WRITE_TARGETS.indexOf('index');

    const { storage, originalPresets, hasThrown } = runWithFailures(
      operation,
      (index) => index === failedIndex,
    );

    const expectedPresets = [...originalPresets.slice(0, 2), ...operation.expectedPresets];
    expect(hasThrown).toBe(false);
    expect(listNames(openRepository(storage))).toEqual(expectedPresets.map(({ name }) => name));
    expect(readStoredPresets(storage)).toMatchObject(expectedPresets);
  });

  test.each(WRITE_TARGETS)('termination before the %s write keeps the other presets', (target) => {
    const firstFailedIndex = WRITE_TARGETS.indexOf(target);

    const { storage, originalPresets } = runWithFailures(
      operation,
      (index) => index >= firstFailedIndex,
    );

    expect(readStoredPresets(storage).slice(0, 2)).toEqual(originalPresets.slice(0, 2));
    expect(openRepository(storage).listPresets().unreadableIds).toEqual([]);
  });
});
