import { screen } from '@testing-library/react-native';

import { emitEngineEvent } from '@/test/support/engineEvents';
import { beginPan, performAccessibilityAction } from '@/test/support/gestures';
import { advanceAnimations, renderKeyboard } from '@/test/support/keyboardHarness';
import { reportLayout } from '@/test/support/renderApp';

const CENTERED_BEND = [0xe0, 0x00, 0x40];

const getWheel = (label) => screen.getByRole('adjustable', { name: `${label} wheel` });
const getWheelText = (label) => getWheel(label).props['aria-valuetext'];

/** Drags a wheel that has 100 points of travel upward, and leaves the finger down. */
function dragWheel(label, distance) {
  reportLayout(getWheel(label), { width: 44, height: 140 });
  advanceAnimations();
  const pointer = beginPan(getWheel(label), { x: 20, y: 90 });
  pointer.moveTo({ x: 20, y: 90 - distance });
  return pointer;
}

test('the pitch wheel bends fully at the end of its travel', () => {
  const { engine } = renderKeyboard();

  dragWheel('Pitch', 80);

  expect(engine.sendMidiMessage).toHaveBeenLastCalledWith(0xe0, 0x7f, 0x7f);
});

test('touching a wheel does not move it', () => {
  const { engine } = renderKeyboard();

  dragWheel('Pitch', 0).release();

  expect(engine.sendMidiMessage).not.toHaveBeenCalled();
});

test.each(['release', 'cancel'])('the pitch wheel springs back on %s', (ending) => {
  const { engine } = renderKeyboard();

  dragWheel('Pitch', -25)[ending]();

  expect(engine.sendMidiMessage).toHaveBeenLastCalledWith(...CENTERED_BEND);
  expect(getWheelText('Pitch')).toBe('0 semitones');
});

test('the pitch wheel springs back when the keyboard collapses under the finger', () => {
  const { engine, hideStrip } = renderKeyboard();
  dragWheel('Pitch', 25);

  hideStrip();

  expect(engine.sendMidiMessage).toHaveBeenLastCalledWith(...CENTERED_BEND);
});

test('the mod wheel sends CC 1 and continues from where it was released', () => {
  const { engine } = renderKeyboard();

  dragWheel('Mod', 25).release();
  dragWheel('Mod', 25).release();

  expect(engine.sendMidiMessage.mock.calls).toEqual([
    [0xb0, 1, 32],
    [0xb0, 1, 64],
  ]);
});

test('the mod wheel keeps its position while the keyboard is collapsed', () => {
  const { hideStrip, showStrip } = renderKeyboard();
  dragWheel('Mod', 50);

  hideStrip();
  showStrip();

  expect(getWheelText('Mod')).toBe('50%');
});

test.each([
  ['Mod', { status: 0xb3, data1: 1, data2: 127 }, '100%'],
  ['Pitch', { status: 0xe3, data1: 0, data2: 0x20 }, '-1 semitones'],
])('the %s wheel follows incoming MIDI without echoing it', (label, message, expectedText) => {
  const { engine } = renderKeyboard();

  emitEngineEvent(engine, 'midiMessageReceived', message);

  expect(getWheelText(label)).toBe(expectedText);
  expect(engine.sendMidiMessage).not.toHaveBeenCalled();
});

test('CC 121 returns the mod wheel to zero', () => {
  const { engine } = renderKeyboard();
  dragWheel('Mod', 50).release();

  emitEngineEvent(engine, 'midiMessageReceived', { status: 0xb0, data1: 121, data2: 0 });

  expect(getWheelText('Mod')).toBe('0%');
});

test('a disconnect centers the pitch wheel', () => {
  const { engine } = renderKeyboard();
  emitEngineEvent(engine, 'midiMessageReceived', { status: 0xe0, data1: 0, data2: 0 });

  emitEngineEvent(engine, 'midiDisconnected', { id: '1', name: 'Keys' });

  expect(getWheelText('Pitch')).toBe('0 semitones');
});

test('VoiceOver steps the mod wheel by a tenth', () => {
  const { engine } = renderKeyboard();

  performAccessibilityAction(getWheel('Mod'), 'increment');

  expect(engine.sendMidiMessage).toHaveBeenLastCalledWith(0xb0, 1, 13);
  expect(getWheelText('Mod')).toBe('10%');
});
