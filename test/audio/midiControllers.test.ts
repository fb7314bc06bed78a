import { flattenPatch } from '@/src/patch/flatPatch';

import {
  CONTROLLERS,
  pressKey,
  pressKeys,
  sendChannelPressure,
  sendController,
  sendKeyPressure,
  sendMidi,
  sendPitchBend,
} from './support/actions';
import { expectBetween, expectNear, expectNoClick, expectSilence } from './support/assertions';
import { measureLargestDifference } from './support/level';
import { createPatch, createRoute, VOICE_GAIN } from './support/patches';
import { measureNote } from './support/pitch';
import { renderPatch, renderSteadyState } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { measureAmplitude, measureSoundingNotes } from './support/spectrum';

/** At full value, the mod wheel adds 3 semitones and pressure adds 6. */
const CONTROLLER_PATCH = createPatch({
  routes: [createRoute('modWheel', 'osc1Pitch', 0.25), createRoute('aftertouch', 'osc1Pitch', 0.5)],
});

function renderAfter(...actions) {
  const { left } = renderPatch(CONTROLLER_PATCH, 0.4, [
    [0, pressKey(69)],
    [0.05, ...actions],
  ]);
  return sliceSignal(left, 0.3);
}

test.each([
  [0, -2],
  [4096, -1],
  [8192, 0],
  [8256, 1 / 64],
  [16383, 2],
])('pitch bend %d moves a note by %d semitones', (value, expectedSemitones) => {
  expectNear(measureNote(renderAfter(sendPitchBend(value))), 69 + expectedSemitones, 0.001);
});

test('pitch bend moves both oscillators of every voice', () => {
  const patch = createPatch({ masterLevel: 0.5, osc2: { enabled: true, coarse: 12 } });

  const signal = renderSteadyState(patch, [pressKeys([72, 79]), sendPitchBend(0)]);

  expect(measureSoundingNotes(signal)).toEqual([70, 77, 82, 89]);
});

test('a note starts at the pitch of an earlier bend', () => {
  const { left } = renderPatch(createPatch(), 0.11, [
    [0, sendPitchBend(0)],
    [0.1, pressKey(96)],
  ]);

  expectNear(measureNote(sliceSignal(left, 0.1015, 0.104)), 94, 0.01);
});

test.each([
  ['pitch bend', sendMidi(0xef, 0, 0), 67],
  ['the mod wheel', sendMidi(0xbf, CONTROLLERS.modWheel, 127), 72],
  ['channel pressure', sendMidi(0xdf, 127), 75],
  ['key pressure', sendMidi(0xaf, 69, 127), 75],
])('%s on channel 16 applies to a note on channel 1', (_name, action, expectedNote) => {
  expectNear(measureNote(renderAfter(action)), expectedNote, 0.001);
});

test.each([
  ['pitch bend', sendPitchBend(0)],
  ['the mod wheel', sendController('modWheel', 127)],
  ['channel pressure', sendChannelPressure(127)],
  ['key pressure', sendKeyPressure(69, 127)],
])('CC 121 resets %s', (_name, action) => {
  expectNear(measureNote(renderAfter(action, sendController('resetControllers'))), 69, 0.001);
});

describe('CC 7', () => {
  function measureTrim(value) {
    return measureAmplitude(renderAfter(sendController('volume', value)), 440) / VOICE_GAIN;
  }

  test('is unity at 127', () => {
    expectNear(measureTrim(127), 1, 0.001);
  });

  test('is silent at 0', () => {
    expectSilence(renderAfter(sendController('volume', 0)));
  });

  test('rises with its value', () => {
    expectBetween(measureTrim(64), measureTrim(32) + 0.1, measureTrim(96) - 0.1);
  });

  test('does not change the patch', () => {
    const { instrument } = renderPatch(CONTROLLER_PATCH, 0.1, [[0, sendController('volume', 20)]]);

    expect(instrument.getPatch().values).toEqual(flattenPatch(CONTROLLER_PATCH).values);
  });

  test('does not click', () => {
    const { left } = renderPatch(createPatch(), 0.2, [
      [0, pressKey(48)],
      [0.1013, sendController('volume', 0)],
    ]);

    expectNoClick(sliceSignal(left, 0.05), [sliceSignal(left, 0.05, 0.1)]);
  });
});

test('controllers without a function leave the sound unchanged', () => {
  const unassignedActions = Array.from({ length: 120 }, (_, controller) => controller)
    .filter((controller) => !Object.values(CONTROLLERS).includes(controller))
    .map((controller) => sendMidi(0xb0, controller, 1));

  expect(measureLargestDifference(renderAfter(...unassignedActions), renderAfter())).toBe(0);
});
