import { setImmediate } from 'node:timers/promises';

import { fireEvent, screen } from '@testing-library/react-native';

import { emitEngineEvent } from '@/test/support/engineEvents';
import { tapButton } from '@/test/support/gestures';
import {
  createKeyTouches,
  getCalledNotes,
  getKeyPoint,
  getHighlightedNotes,
  renderKeyboard,
} from '@/test/support/keyboardHarness';
import { advanceTime } from '@/test/support/timers';

let keyboard;
let engine;
let touches;

beforeEach(() => {
  keyboard = renderKeyboard();
  engine = keyboard.engine;
  touches = createKeyTouches();
});

async function shiftOctaveUp() {
  tapButton('Octave up');
  // The detector adopts a rebuilt gesture asynchronously, outside the fake timers.
  await setImmediate();
}

test('a key sounds from touch to release', () => {
  const pointer = touches.pressKey('C4');
  expect(getCalledNotes(engine.noteOn)).toEqual([60]);
  expect(engine.noteOff).not.toHaveBeenCalled();

  pointer.release();
  expect(getCalledNotes(engine.noteOff)).toEqual([60]);
});

test('a black key takes the touch from the white keys under it', () => {
  touches.pressKey('F sharp 4');

  expect(getCalledNotes(engine.noteOn)).toEqual([66]);
});

test.each(['C4', 'C sharp 4'])('velocity on %s rises to 127 toward the front edge', (label) => {
  [0.05, 0.5, 0.95].forEach((yRatio) => touches.pressKey(label, yRatio).release());

  const [back, middle, front] = engine.noteOn.mock.calls.map(([, velocity]) => velocity);
  expect(back).toBeGreaterThan(0);
  expect(middle).toBeGreaterThan(2 * back);
  expect(front).toBe(127);
});

test('each finger of a chord releases only its own note', () => {
  const pointers = ['C4', 'E4', 'G4'].map((label) => touches.pressKey(label));

  pointers[1].release();

  expect(getCalledNotes(engine.noteOff)).toEqual([64]);
  expect(getHighlightedNotes()).toEqual([60, 67]);
});

test('the gesture activates with the first finger and ends with the last', () => {
  const pointers = ['C4', 'E4'].map((label) => touches.pressKey(label));
  pointers[0].release();
  expect(touches.stateManager.activate).toHaveBeenCalledTimes(1);
  expect(touches.stateManager.end).not.toHaveBeenCalled();

  pointers[1].release();
  expect(touches.stateManager.end).toHaveBeenCalledTimes(1);
});

test('a cancellation ends the gesture', () => {
  touches.pressKey('C4');

  touches.cancelAll();

  expect(touches.stateManager.end).toHaveBeenCalledTimes(1);
});

test('a slide starts the next note before it releases the previous one', () => {
  touches.pressKey('C4').moveTo(getKeyPoint('D4'));

  expect(getCalledNotes(engine.noteOn)).toEqual([60, 62]);
  expect(engine.noteOn.mock.invocationCallOrder[1]).toBeLessThan(
    engine.noteOff.mock.invocationCallOrder[0],
  );
});

test('movement within a key does not retrigger it', () => {
  touches.pressKey('C4').moveTo(getKeyPoint('C4', 0.9));

  expect(engine.noteOn).toHaveBeenCalledTimes(1);
});

test('a finger that slips off the keys holds its note until it lifts', () => {
  const pointer = touches.pressKey('C4');
  pointer.moveTo({ x: 20, y: -30 });
  expect(getHighlightedNotes()).toEqual([60]);

  pointer.release();
  expect(getCalledNotes(engine.noteOff)).toEqual([60]);
});

test('a system gesture that cancels nine touches releases nine notes and leaves no key lit', () => {
  ['C3', 'D3', 'E3', 'F3', 'G3', 'A3', 'B3', 'C4', 'D4'].forEach((label) =>
    touches.pressKey(label),
  );
  expect(getHighlightedNotes()).toHaveLength(9);

  touches.cancelAll();

  expect(getCalledNotes(engine.noteOff)).toEqual([48, 50, 52, 53, 55, 57, 59, 60, 62]);
  expect(getHighlightedNotes()).toEqual([]);
});

test('a key under two fingers releases when the last one lifts', () => {
  const holdingPointer = touches.pressKey('C4');
  const slidingPointer = touches.pressKey('E4');
  slidingPointer.moveTo(getKeyPoint('D4'));
  slidingPointer.moveTo(getKeyPoint('C4'));
  slidingPointer.release();
  expect(getCalledNotes(engine.noteOff)).toEqual([64, 62]);

  holdingPointer.release();
  expect(getCalledNotes(engine.noteOff)).toEqual([64, 62, 60]);
});

test('after an octave shift the lowest key plays its new note', async () => {
  await shiftOctaveUp();

  touches.pressKey('C4');

  expect(getCalledNotes(engine.noteOn)).toEqual([60]);
});

test('a key held across an octave shift releases its original note', async () => {
  const nearbyPoint = getKeyPoint('C4', 0.85);
  const pointer = touches.pressKey('C4');

  await shiftOctaveUp();
  pointer.moveTo(nearbyPoint);
  pointer.release();

  expect(getCalledNotes(engine.noteOn)).toEqual([60]);
  expect(getCalledNotes(engine.noteOff)).toEqual([60]);
});

test('collapsing the keyboard releases held keys', () => {
  touches.pressKey('C4');

  keyboard.hideStrip();

  expect(getCalledNotes(engine.noteOff)).toEqual([60]);
});

test('keys light for incoming MIDI', () => {
  emitEngineEvent(engine, 'activeNotesChanged', { notes: [21, 60, 61] });

  expect(getHighlightedNotes()).toEqual([60, 61]);
});

test('notes that started while the keyboard was collapsed are lit when it returns', () => {
  keyboard.hideStrip();
  emitEngineEvent(engine, 'activeNotesChanged', { notes: [64] });
  keyboard.showStrip();

  expect(getHighlightedNotes()).toEqual([64]);
});

test('touches and incoming notes cause no render', () => {
  touches.pressKey('C4').moveTo(getKeyPoint('D4'));
  emitEngineEvent(engine, 'activeNotesChanged', { notes: [62, 72] });

  expect(getHighlightedNotes()).toEqual([62, 72]);
  expect(keyboard.onRender).not.toHaveBeenCalled();
});

test('a VoiceOver activation plays the note and releases it', () => {
  fireEvent(screen.getByRole('keyboardkey', { name: 'A sharp 4' }), 'accessibilityTap');
  expect(getCalledNotes(engine.noteOn)).toEqual([70]);

  advanceTime(1000);
  expect(getCalledNotes(engine.noteOff)).toEqual([70]);
});
