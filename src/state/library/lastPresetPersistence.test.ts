import { PARAMETERS } from '@/src/patch/parameterTable';
import { launchLibrary } from '@/test/presets/support/launchLibrary';
import { storePresets, truncateRecord } from '@/test/presets/support/storedPresets';
import { createFakeEngine } from '@/test/support/fakeEngine';
import { createFakeServices, failStorageMethod } from '@/test/support/fakeServices';

jest.useFakeTimers();

let storage, presets;

beforeEach(() => {
  ({ storage } = createFakeServices());
  presets = storePresets(storage, ['A', 'B', 'C']);
});

test('the first launch loads factory program 0', () => {
  expect(launchLibrary().engine.getPatch()).toMatchObject({
    presetName: 'Glass Choir',
    hasUnsavedChanges: false,
  });
});

test('a relaunch restores the last preset', () => {
  launchLibrary({ storage }).getLibrary().loadPreset(presets[1].id);

  expect(launchLibrary({ storage }).engine.getPatch()).toMatchObject({
    presetName: 'B',
    hasUnsavedChanges: false,
  });
});

test('a relaunch restores an unedited Init patch', () => {
  launchLibrary({ storage }).getLibrary().loadInitPatch();

  expect(launchLibrary({ storage }).engine.getPatch()).toMatchObject({
    presetName: 'Init',
    hasUnsavedChanges: false,
  });
});

test('a relaunch restores unsaved edits as unsaved', () => {
  launchLibrary({ storage }).setMasterLevel(0.123);

  const app = launchLibrary({ storage });

  expect(app.getMasterLevel()).toBe(0.123);
  expect(app.engine.getPatch()).toMatchObject({
    presetName: 'Glass Choir',
    hasUnsavedChanges: true,
  });
});

test('edits without a pause are stored within 10 seconds', () => {
  const { setParameter } = launchLibrary({ storage }).getPatchState();

  for (let step = 0; step < 100; step++) {
    setParameter(PARAMETERS.masterLevel.address, step / 100);
    jest.advanceTimersByTime(100);
  }

  expect(launchLibrary({ storage }).getMasterLevel()).toBe(0.99);
});

test('undoing back to the saved patch removes the draft', () => {
  const app = launchLibrary({ storage });
  app.setMasterLevel(0.123);

  app.getPatchState().undo();
  jest.runOnlyPendingTimers();

  expect(launchLibrary({ storage }).engine.getPatch().hasUnsavedChanges).toBe(false);
});

test('the sound of a deleted preset survives a relaunch', () => {
  const app = launchLibrary({ storage });
  app.getLibrary().loadPreset(presets[1].id);
  const { values } = app.engine.getPatch();

  app.getLibrary().deletePreset(presets[1]);

  expect(launchLibrary({ storage }).engine.getPatch()).toMatchObject({
    values,
    presetName: 'B',
    hasUnsavedChanges: true,
  });
});

test('an unreadable last preset falls back to factory program 0', () => {
  launchLibrary({ storage }).getLibrary().loadPreset(presets[1].id);
  truncateRecord(storage, presets[1]);

  expect(launchLibrary({ storage }).engine.getPatch().presetName).toBe('Glass Choir');
});

test('an unreadable draft stays untouched while later edits are kept', () => {
  storage.preferences.set('lastPreset', '{');

  launchLibrary({ storage }).setMasterLevel(0.123);

  expect(launchLibrary({ storage }).getMasterLevel()).toBe(0.123);
  expect(storage.preferences.getString('lastPreset')).toBe('{');
});

test('a failed draft write is reported once', () => {
  const app = launchLibrary({ storage });
  failStorageMethod(storage.preferences, 'set');

  app.setMasterLevel(0.123);
  const firstToast = app.getToast();
  app.setMasterLevel(0.456);

  expect(firstToast.kind).toBe('error');
  expect(app.getToast()).toBe(firstToast);
});

test('launch reads only the loaded preset', () => {
  launchLibrary({ storage }).getLibrary().loadPreset(presets[1].id);
  const readSpy = jest.spyOn(storage.presets, 'getString');
  const listSpy = jest.spyOn(storage.presets, 'getAllKeys');

  launchLibrary({ storage });

  expect(readSpy.mock.calls).toEqual([[`preset.${presets[1].id}`]]);
  expect(listSpy).not.toHaveBeenCalled();
});

test('a plug-in keeps the patch that its host restored', () => {
  launchLibrary({ storage }).setMasterLevel(0.123);
  const engine = createFakeEngine({ presetName: 'Host Sound', hasUnsavedChanges: true });
  const restoredPatch = engine.getPatch();

  launchLibrary({ storage, engine, mode: 'plugin' });

  expect(engine.getPatch()).toEqual(restoredPatch);
});

test('a plug-in writes no draft', () => {
  launchLibrary({ storage, mode: 'plugin' }).setMasterLevel(0.123);

  expect(storage.preferences.getAllKeys()).toEqual([]);
});
