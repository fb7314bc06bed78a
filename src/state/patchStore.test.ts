import { INIT_FLAT_PATCH } from '@/src/patch/flatPatch';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { createFakeEngine } from '@/test/support/fakeEngine';

import { connectPatchStore, createPatchStore, selectHasUnsavedChanges } from './patchStore';

const MASTER_ADDRESS = PARAMETERS.masterLevel.address;
const GLIDE_ADDRESS = PARAMETERS.glideMs.address;

let engine;
let store;
const getValue = (address) => store.getState().patch.values[address];

beforeEach(() => {
  engine = createFakeEngine();
  store = createPatchStore(engine);
  connectPatchStore(store, engine);
});

describe('editing', () => {
  test('an edit sends one parameter and does not reload the patch', () => {
    store.getState().setParameter(MASTER_ADDRESS, 0.5);

    expect(engine.setParameter.mock.calls).toEqual([[MASTER_ADDRESS, 0.5]]);
    expect(engine.setPatch).not.toHaveBeenCalled();
  });

  test('a value outside the range is clamped', () => {
    store.getState().setParameter(MASTER_ADDRESS, 7);

    expect(getValue(MASTER_ADDRESS)).toBe(1);
  });

  test('a non-finite value is ignored', () => {
    store.getState().setParameter(MASTER_ADDRESS, NaN);

    expect(getValue(MASTER_ADDRESS)).toBe(0.8);
  });

  test('an edit marks the engine’s patch as unsaved', () => {
    store.getState().setParameter(MASTER_ADDRESS, 0.5);

    expect(engine.getPatch().hasUnsavedChanges).toBe(true);
  });
});

describe('history', () => {
  test('undo restores the previous value in the engine', () => {
    store.getState().setParameter(MASTER_ADDRESS, 0.5);
    store.getState().undo();

    expect(engine.getPatch().values[MASTER_ADDRESS]).toBe(0.8);
  });

  test('redo applies an undone edit again', () => {
    store.getState().setParameter(MASTER_ADDRESS, 0.5);
    store.getState().undo();
    store.getState().redo();

    expect(getValue(MASTER_ADDRESS)).toBe(0.5);
  });

  test('a new edit discards the redo steps', () => {
    store.getState().setParameter(MASTER_ADDRESS, 0.5);
    store.getState().undo();
    store.getState().setParameter(GLIDE_ADDRESS, 10);
    store.getState().redo();

    expect(getValue(MASTER_ADDRESS)).toBe(0.8);
  });

  test('100 steps can be undone', () => {
    for (let glideMs = 1; glideMs <= 100; glideMs++)
      store.getState().setParameter(GLIDE_ADDRESS, glideMs);
    for (let stepCount = 0; stepCount < 100; stepCount++) store.getState().undo();

    expect(getValue(GLIDE_ADDRESS)).toBe(0);
  });

  test('undoing back to the saved patch clears the unsaved flag', () => {
    store.getState().setParameter(MASTER_ADDRESS, 0.5);
    store.getState().undo();

    expect(selectHasUnsavedChanges(store.getState())).toBe(false);
  });

  test('loading a patch clears the history', () => {
    store.getState().setParameter(MASTER_ADDRESS, 0.5);
    store
      .getState()
      .loadPatch(INIT_FLAT_PATCH, { presetId: '', presetName: 'Init', savedValues: null });

    expect(store.getState().undoSteps).toEqual([]);
  });
});

describe('host changes', () => {
  test('automation updates the store without an echo', () => {
    engine.emit('parametersChanged', { changes: [{ address: MASTER_ADDRESS, value: 0.3 }] });

    expect(getValue(MASTER_ADDRESS)).toBe(0.3);
    expect(engine.setParameter).not.toHaveBeenCalled();
  });

  test('undo leaves an automated parameter alone', () => {
    store.getState().setParameter(GLIDE_ADDRESS, 10);
    engine.emit('parametersChanged', { changes: [{ address: MASTER_ADDRESS, value: 0.3 }] });
    store.getState().undo();

    expect(getValue(MASTER_ADDRESS)).toBe(0.3);
  });

  test('restored state keeps its unsaved flag', () => {
    engine.emit('patchReplaced', { ...engine.getPatch(), hasUnsavedChanges: true });

    expect(selectHasUnsavedChanges(store.getState())).toBe(true);
  });
});
