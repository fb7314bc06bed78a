import {
  CONTROLLERS,
  pressKey,
  pressKeys,
  pressPedal,
  releaseKey,
  releasePedal,
  sendController,
  sendMidi,
  setHold,
} from './support/actions';
import { expectBetween, expectNear } from './support/assertions';
import { convertToDecibels, measureLargestDifference } from './support/level';
import { createPatch, VOICE_GAIN } from './support/patches';
import { measureNote } from './support/pitch';
import { renderHeldNote, renderPatch } from './support/renderPatch';
import { findEndSeconds } from './support/timing';

const CHANNEL_INDICES = Array.from({ length: 16 }, (_, index) => index);

function releaseAllNotes(instrument) {
  instrument.allNotesOff();
}

test.each([0, 21, 60, 69, 108, 127])('note %d sounds at its equal-tempered pitch', (note) => {
  expectNear(measureNote(renderHeldNote(createPatch(), note)), note, 0.001);
});

test.each(CHANNEL_INDICES)('note on and off work on channel index %d', (channelIndex) => {
  const { left } = renderPatch(createPatch(), 0.1, [
    [0, sendMidi(0x90 + channelIndex, 69, 100)],
    [0.05, sendMidi(0x80 + channelIndex, 69, 64)],
  ]);

  expectNear(findEndSeconds(left), 0.051, 0.001);
});

test('noteOn and noteOff sound the same as their MIDI messages', () => {
  const patch = createPatch({ velocitySens: 1 });
  const expected = renderPatch(patch, 0.1, [
    [0, pressKey(69, 80)],
    [0.05, releaseKey(69)],
  ]);

  const { left } = renderPatch(patch, 0.1, [
    [0, (instrument) => instrument.noteOn(69, 80)],
    [0.05, (instrument) => instrument.noteOff(69)],
  ]);

  expect(measureLargestDifference(left, expected.left)).toBe(0);
});

describe.each(['poly', 'monoRetrig', 'monoLegato'])('in %s, a note', (voiceMode) => {
  /** Plays `actions` 100 ms apart, and expects the sound to end with the last one. */
  function expectEndAtLastAction(...actions) {
    const events = actions.map((action, index) => [index * 0.1, action]);
    const { left } = renderPatch(createPatch({ voiceMode }), actions.length * 0.1, events);
    expectBetween(findEndSeconds(left) - (actions.length - 1) * 0.1, 0, 0.002);
  }

  test('ends at a note-on with velocity 0', () => {
    expectEndAtLastAction(sendMidi(0x90, 0x3c, 0x64), sendMidi(0x90, 0x3c, 0x00));
  });

  test('ends once every channel that pressed its key has released it', () => {
    expectEndAtLastAction(
      sendMidi(0x90, 60, 100),
      sendMidi(0x91, 60, 100),
      sendMidi(0x80, 60),
      sendMidi(0x81, 60),
    );
  });

  test('ignores a note-off from a channel that did not press its key', () => {
    expectEndAtLastAction(pressKey(60), sendMidi(0x85, 60), releaseKey(60));
  });

  test('pressed twice on one channel ends at one note-off', () => {
    expectEndAtLastAction(pressKey(60), pressKey(60), releaseKey(60));
  });

  test('released under the pedal ends when CC 64 falls below 64', () => {
    expectEndAtLastAction(
      pressKey(60),
      sendController('sustain', 64),
      releaseKey(60),
      sendController('sustain', 63),
    );
  });

  test('follows the pedal of another channel', () => {
    expectEndAtLastAction(
      pressKey(60),
      sendMidi(0xb9, CONTROLLERS.sustain, 127),
      releaseKey(60),
      sendMidi(0xb3, CONTROLLERS.sustain, 0),
    );
  });

  test('whose key is down again continues when the pedal is released', () => {
    expectEndAtLastAction(
      pressPedal(),
      pressKey(60),
      releaseKey(60),
      pressKey(60),
      releasePedal(),
      releaseKey(60),
    );
  });

  test('ends at CC 123 from any channel', () => {
    expectEndAtLastAction(pressKeys([60, 64]), sendMidi(0xb7, CONTROLLERS.allNotesOff));
  });

  test('outlasts CC 123 while the pedal is down', () => {
    expectEndAtLastAction(
      pressKey(60),
      pressPedal(),
      sendController('allNotesOff'),
      releasePedal(),
    );
  });

  test('that the pedal holds ends at CC 121', () => {
    expectEndAtLastAction(
      pressKey(60),
      pressPedal(),
      releaseKey(60),
      sendController('resetControllers'),
    );
  });

  test('released under Hold ends when Hold is turned off', () => {
    expectEndAtLastAction(setHold(true), pressKey(60), releaseKey(60), setHold(false));
  });

  test('whose key is down continues when Hold is turned off', () => {
    expectEndAtLastAction(setHold(true), pressKey(60), setHold(false), releaseKey(60));
  });

  test('under Hold outlasts the pedal', () => {
    expectEndAtLastAction(
      setHold(true),
      pressPedal(),
      pressKey(60),
      releaseKey(60),
      releasePedal(),
      setHold(false),
    );
  });

  test('under the pedal outlasts Hold', () => {
    expectEndAtLastAction(
      setHold(true),
      pressPedal(),
      pressKey(60),
      releaseKey(60),
      setHold(false),
      releasePedal(),
    );
  });

  test('ends at allNotesOff regardless of the pedal and Hold', () => {
    expectEndAtLastAction(
      setHold(true),
      pressPedal(),
      pressKeys([60, 64]),
      releaseKey(60),
      releaseAllNotes,
    );
  });

  test.each([
    ['allNotesOff', releaseAllNotes],
    ['CC 120', sendController('allSoundOff')],
    ['CC 123', sendController('allNotesOff')],
  ])('ends without returning to a key pressed before %s', (_name, action) => {
    expectEndAtLastAction(pressKey(60), action, pressKey(64), releaseKey(64));
  });
});

describe.each([
  ['CC 123', sendController('allNotesOff')],
  ['allNotesOff', releaseAllNotes],
])('%s', (_name, action) => {
  function renderTail(...events) {
    const patch = createPatch({ osc1: { env: { releaseMs: 2000 } } });
    return renderPatch(patch, 0.5, [[0, pressKey(60)], ...events]).left;
  }

  test('starts the same release as a note-off', () => {
    expect(
      measureLargestDifference(renderTail([0.1, action]), renderTail([0.1, releaseKey(60)])),
    ).toBe(0);
  });

  test('leaves a running release unchanged', () => {
    const signal = renderTail([0.1, releaseKey(60)], [0.2, action]);

    const difference = measureLargestDifference(signal, renderTail([0.1, releaseKey(60)]));
    expect(convertToDecibels(difference / VOICE_GAIN)).toBeLessThanOrEqual(-100);
  });
});
