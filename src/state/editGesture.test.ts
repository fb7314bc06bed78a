import { PARAMETERS } from '@/src/patch/parameterTable';
import { createFakeEngine } from '@/test/support/fakeEngine';

import { createEditGesture } from './editGesture';
import { createPatchStore } from './patchStore';

const MASTER_ADDRESS = PARAMETERS.masterLevel.address;
const GLIDE_ADDRESS = PARAMETERS.glideMs.address;

let engine;
let store;
let gesture;

function dragThrough(editGesture, address, ...values) {
  values.forEach((value) => editGesture.applyChanges([{ address, value }]));
}

beforeEach(() => {
  engine = createFakeEngine();
  store = createPatchStore(engine);
  gesture = createEditGesture(store, engine);
});

test('each gesture is one undo step', () => {
  dragThrough(gesture, MASTER_ADDRESS, 0.7, 0.6);
  gesture.end();
  dragThrough(gesture, MASTER_ADDRESS, 0.5, 0.4);
  gesture.end();
  store.getState().undo();

  expect(store.getState().patch.values[MASTER_ADDRESS]).toBe(0.6);
});

test('two simultaneous gestures are two undo steps', () => {
  const otherGesture = createEditGesture(store, engine);
  dragThrough(gesture, MASTER_ADDRESS, 0.7);
  dragThrough(otherGesture, GLIDE_ADDRESS, 10);
  dragThrough(gesture, MASTER_ADDRESS, 0.6);
  dragThrough(otherGesture, GLIDE_ADDRESS, 20);

  expect(store.getState().undoSteps).toHaveLength(2);
});

test('a gesture that returns to its start leaves no undo step', () => {
  dragThrough(gesture, MASTER_ADDRESS, 0.7, 0.8);
  gesture.end();

  expect(store.getState().undoSteps).toEqual([]);
});

test('a cancelled gesture restores the value', () => {
  dragThrough(gesture, MASTER_ADDRESS, 0.7, 0.6);
  gesture.cancel();

  expect(engine.getPatch().values[MASTER_ADDRESS]).toBe(0.8);
});

test('a cancelled gesture keeps the redo steps', () => {
  store.getState().setParameter(GLIDE_ADDRESS, 10);
  store.getState().undo();
  dragThrough(gesture, MASTER_ADDRESS, 0.79);
  gesture.cancel();
  store.getState().redo();

  expect(store.getState().patch.values[GLIDE_ADDRESS]).toBe(10);
});

test('the host receives one touch and one release', () => {
  dragThrough(gesture, MASTER_ADDRESS, 0.7, 0.6);
  gesture.end();

  expect(engine.beginParameterGesture.mock.calls).toEqual([[MASTER_ADDRESS]]);
  expect(engine.endParameterGesture.mock.calls).toEqual([[MASTER_ADDRESS]]);
});
