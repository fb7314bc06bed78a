/** @jest-environment jsdom */
import { connectComputerKeyboard } from './connectComputerKeyboard';

let soundingNotes;
let subscription;

beforeEach(() => {
  soundingNotes = new Set();
  subscription = connectComputerKeyboard({
    noteOn: (note) => soundingNotes.add(note),
    noteOff: (note) => soundingNotes.delete(note),
  });
});

afterEach(() => subscription.remove());

function pressKey(code, modifiers = {}, target = document.body) {
  target.dispatchEvent(new KeyboardEvent('keydown', { code, ...modifiers }));
}

test('A, W and K play C, C sharp and the next C', () => {
  for (const code of ['KeyA', 'KeyW', 'KeyK']) pressKey(code);

  expect([...soundingNotes]).toEqual([60, 61, 72]);
});

test('a key held through an octave shift releases its original note', () => {
  for (const code of ['KeyA', 'KeyX', 'KeyS']) pressKey(code);

  document.body.dispatchEvent(new KeyboardEvent('keyup', { code: 'KeyA' }));

  expect([...soundingNotes]).toEqual([74]);
});

test('the octave stops at the lowest MIDI note', () => {
  for (let count = 0; count < 10; count++) pressKey('KeyZ');

  pressKey('KeyA');

  expect([...soundingNotes]).toEqual([0]);
});

test('a shortcut plays no note', () => {
  pressKey('KeyA', { ctrlKey: true });

  expect(soundingNotes.size).toBe(0);
});

test('typing in a text field plays no note', () => {
  pressKey('KeyA', {}, document.body.appendChild(document.createElement('input')));

  expect(soundingNotes.size).toBe(0);
});

test('leaving the window releases every key', () => {
  for (const code of ['KeyA', 'KeyS']) pressKey(code);

  window.dispatchEvent(new Event('blur'));

  expect(soundingNotes.size).toBe(0);
});
