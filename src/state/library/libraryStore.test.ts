import { flattenPatch, INIT_PATCH } from '@/src/patch/flatPatch';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { launchLibrary } from '@/test/presets/support/launchLibrary';
import { openRepository, storePresets } from '@/test/presets/support/storedPresets';
import { failStorageMethod } from '@/test/support/fakeServices';

jest.useFakeTimers();

let app, loadedPreset, otherPreset;

beforeEach(() => {
  app = launchLibrary();
  [loadedPreset, otherPreset] = storePresets(app.storage, ['Loaded', 'Other']);
  app.getLibrary().loadPreset(loadedPreset.id);
});

describe('saving', () => {
  test('Save overwrites the loaded user preset and clears the unsaved state', () => {
    app.setMasterLevel(0.123);

    app.getLibrary().savePreset();

    expect(openRepository(app.storage).readPreset(loadedPreset.id).patch.masterLevel).toBe(0.123);
    expect(app.engine.getPatch().hasUnsavedChanges).toBe(false);
  });

  test('saving keeps notes sounding', () => {
    app.engine.setPatch.mockClear();

    app.getLibrary().savePresetAs({ name: 'Copy' });

    expect(app.engine.setPatch).not.toHaveBeenCalled();
  });

  test('a patch with an empty slot before a route counts as saved after Save', () => {
    app.getPatchState().setParameter(PARAMETERS.routes[0].enabled.address, 0);

    app.getLibrary().savePreset();

    expect(app.engine.getPatch().hasUnsavedChanges).toBe(false);
  });

  test('renaming the loaded preset neither saves nor discards its edits', () => {
    app.setMasterLevel(0.123);

    app.getLibrary().renamePreset(loadedPreset.id, { name: 'Renamed' });

    expect(app.getMasterLevel()).toBe(0.123);
    expect(app.engine.getPatch()).toMatchObject({ presetName: 'Renamed', hasUnsavedChanges: true });
  });

  test('an import does not replace an open Save As dialog', () => {
    app.setMasterLevel(0.123);
    app.getLibrary().openDialog({ kind: 'saveAs' });

    app.getLibrary().saveImportedPreset({ name: 'Incoming', patch: INIT_PATCH });

    expect(app.getLibrary().dialog).toEqual({ kind: 'saveAs' });
  });

  test('a failed delete keeps the preset loaded and shows an error', () => {
    failStorageMethod(app.storage.presets, 'remove');

    app.getLibrary().deletePreset(loadedPreset);

    expect(app.engine.getPatch().presetId).toBe(loadedPreset.id);
    expect(app.getToast().kind).toBe('error');
  });

  test('a failed favorite write leaves the star off and shows an error', () => {
    failStorageMethod(app.storage.preferences, 'set');

    app.getLibrary().toggleFavorite(otherPreset.id);

    expect(app.getLibrary().favoriteIds.size).toBe(0);
    expect(app.getToast().kind).toBe('error');
  });
});

describe('another process', () => {
  test('Save becomes Save As if it deleted the loaded preset', () => {
    openRepository(app.storage).deletePreset(loadedPreset.id);

    app.getLibrary().savePreset();

    expect(app.getLibrary().dialog).toEqual({ kind: 'saveAs' });
  });

  test('Save becomes Save As, and keeps its version, if it overwrote the loaded preset', () => {
    openRepository(app.storage).updatePreset(loadedPreset.id, { patch: INIT_PATCH });

    app.getLibrary().savePreset();

    expect(app.getLibrary().dialog).toEqual({ kind: 'saveAs' });
    expect(app.getToast().message).toMatch('changed or deleted elsewhere');
    expect(openRepository(app.storage).readPreset(loadedPreset.id).patch).toEqual(INIT_PATCH);
  });

  test('Save still overwrites the loaded preset if it only renamed it', () => {
    openRepository(app.storage).updatePreset(loadedPreset.id, { name: 'Renamed' });

    app.getLibrary().savePreset();

    expect(app.getToast().message).toBe('Saved “Renamed”');
  });

  test('the sound stays and becomes unsaved if it overwrote the loaded preset', () => {
    const { values } = app.engine.getPatch();
    openRepository(app.storage).updatePreset(loadedPreset.id, { patch: INIT_PATCH });

    app.getLibrary().refreshLibrary();

    expect(app.engine.getPatch()).toMatchObject({ values, hasUnsavedChanges: true });
  });

  test('loading a preset that it deleted keeps the sound and shows an error', () => {
    openRepository(app.storage).deletePreset(otherPreset.id);

    app.getLibrary().loadPreset(otherPreset.id);

    expect(app.engine.getPatch().presetName).toBe('Loaded');
    expect(app.getToast().kind).toBe('error');
  });

  test('its favorites are kept when one is added here', () => {
    app.getLibrary().refreshLibrary();
    launchLibrary({ storage: app.storage, mode: 'plugin' })
      .getLibrary()
      .toggleFavorite(otherPreset.id);

    app.getLibrary().toggleFavorite(loadedPreset.id);

    expect(app.getLibrary().favoriteIds).toEqual(new Set([loadedPreset.id, otherPreset.id]));
  });
});

describe('MIDI program change', () => {
  const lastFactoryPreset = FACTORY_PRESETS.at(-1);

  function receiveProgramChange() {
    app.engine.emit('midiMessageReceived', {
      status: 0xc3,
      data1: lastFactoryPreset.program,
      data2: 0,
    });
  }

  test('it loads the factory preset of that number', () => {
    receiveProgramChange();

    expect(app.engine.getPatch().presetId).toBe(lastFactoryPreset.id);
  });

  test('it asks before discarding edits', () => {
    app.setMasterLevel(0.123);

    receiveProgramChange();

    expect(app.getMasterLevel()).toBe(0.123);
    expect(app.getLibrary().dialog.kind).toBe('discard');
  });

  test('it is ignored while the Save As dialog is open', () => {
    app.getLibrary().openDialog({ kind: 'saveAs' });

    receiveProgramChange();

    expect(app.engine.getPatch().presetName).toBe('Loaded');
  });
});

test('state that the host restores updates the category shown for the loaded preset', () => {
  const plugin = launchLibrary({ storage: app.storage, mode: 'plugin' });

  plugin.engine.emit('patchReplaced', {
    ...flattenPatch(otherPreset.patch),
    presetId: otherPreset.id,
    presetName: 'Other',
    hasUnsavedChanges: false,
  });

  expect(plugin.getLibrary().loadedPresetOrigin).toEqual({ tab: 'user', category: 'Leads' });
});

test('after a relaunch on a user preset, Next steps through the user presets', () => {
  const relaunchedApp = launchLibrary({ storage: app.storage });

  relaunchedApp.getLibrary().loadAdjacentPreset(1);

  expect(relaunchedApp.engine.getPatch().presetName).toBe('Other');
});

test('Next steps through the factory bank while the list is empty', () => {
  app.getLibrary().updateQuery({ searchText: 'no such preset', sortOrder: 'date' });

  app.getLibrary().loadAdjacentPreset(1);

  expect(app.engine.getPatch().presetId).toBe(FACTORY_PRESETS[0].id);
});
