import {
  pressKey,
  pressKeys,
  releaseKey,
  sendChannelPressure,
  sendController,
  sendKeyPressure,
} from './support/actions';
import { expectNear, expectWithinDecibels } from './support/assertions';
import { measureBurstGain, playBurst, WET_DELAY } from './support/echoProbe';
import { createPatch, createRoute, overridePatch, VOICE_GAIN } from './support/patches';
import { measureNote, measureNoteAt } from './support/pitch';
import { renderPatch, renderSteadyState } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { measureAmplitude, measureSoundingNotes } from './support/spectrum';

const TOLERANCE = 0.001;

/** The value of `source` once `actions` have settled, read from the pitch of `note`. */
function measureSource(source, note, actions, overrides = {}) {
  const patch = createPatch(overrides, { routes: [createRoute(source, 'osc1Pitch', -1)] });
  const { left } = renderPatch(patch, 0.3, [[0, ...actions]]);
  return (note - measureNote(sliceSignal(left, 0.05))) / 12;
}

test.each([1, 64, 127])('velocity %d is that fraction of 127', (velocity) => {
  expectNear(measureSource('velocity', 69, [pressKey(69, velocity)]), velocity / 127, TOLERANCE);
});

test.each([0, 64, 127])('modWheel at CC 1 value %d is that fraction of 127', (value) => {
  const actions = [pressKey(69), sendController('modWheel', value)];

  expectNear(measureSource('modWheel', 69, actions), value / 127, TOLERANCE);
});

test.each([
  [0, -1],
  [30, -0.5],
  [60, 0],
  [90, 0.5],
  [120, 1],
  [127, 1],
])('keyTrack of note %d is %d', (note, expectedValue) => {
  expectNear(measureSource('keyTrack', note, [pressKey(note)]), expectedValue, TOLERANCE);
});

test.each([
  [0, 0],
  [127, 0],
  [0, 127],
  [100, 40],
  [40, 100],
])(
  'aftertouch is the larger of channel pressure %d and key pressure %d',
  (channelPressure, keyPressure) => {
    const actions = [
      pressKey(69),
      sendChannelPressure(channelPressure),
      sendKeyPressure(69, keyPressure),
    ];

    const expectedValue = Math.max(channelPressure, keyPressure) / 127;
    expectNear(measureSource('aftertouch', 69, actions), expectedValue, TOLERANCE);
  },
);

test('key pressure does not carry over to the next press of that key', () => {
  const actions = [pressKey(69), sendKeyPressure(69, 127), releaseKey(69), pressKey(69)];

  expectNear(measureSource('aftertouch', 69, actions), 0, TOLERANCE);
});

test.each([
  ['env1', 0.75],
  ['env2', 0.25],
])('%s is the level of that envelope', (source, expectedValue) => {
  const envelopes = { osc1: { env: { sustain: 0.75 } }, osc2: { env: { sustain: 0.25 } } };

  expectNear(measureSource(source, 69, [pressKey(69)], envelopes), expectedValue, TOLERANCE);
});

test.each(['lfo1', 'lfo2'])('%s spans −1 to 1', (source) => {
  const patch = createPatch({
    [source]: { shape: 'square', rateHz: 2 },
    routes: [createRoute(source, 'osc1Pitch', 1)],
  });

  const { left } = renderPatch(patch, 0.5, [[0, pressKey(69)]]);

  expectNear(measureNoteAt(left, 0.125), 81, 0.01);
  expectNear(measureNoteAt(left, 0.375), 57, 0.01);
});

test.each([
  ['velocity', [pressKey(60, 127), pressKey(90, 1)], [72, 90]],
  ['keyTrack', [pressKeys([60, 90])], [60, 96]],
  ['aftertouch', [pressKeys([60, 90]), sendKeyPressure(60, 127)], [72, 90]],
])('%s modulates each voice separately', (source, actions, expectedNotes) => {
  const patch = createPatch({ routes: [createRoute(source, 'osc1Pitch', 1)] });

  expect(measureSoundingNotes(renderSteadyState(patch, actions))).toEqual(expectedNotes);
});

describe('a per-voice source on a global destination', () => {
  const patch = createPatch({ masterLevel: 0, routes: [createRoute('velocity', 'master', 1)] });

  test('follows the newest voice', () => {
    const { left } = renderPatch(patch, 0.4, [
      [0, pressKey(69, 127)],
      [0.2, pressKey(84, 32)],
    ]);

    expectWithinDecibels(measureAmplitude(sliceSignal(left, 0.1, 0.2), 440), VOICE_GAIN, 0.01);
    expectWithinDecibels(
      measureAmplitude(sliceSignal(left, 0.3), 440),
      (VOICE_GAIN * 32) / 127,
      0.01,
    );
  });

  test('follows an older voice once the newest has ended', () => {
    const { left } = renderPatch(patch, 0.4, [
      [0, pressKey(69, 127)],
      [0.1, pressKey(84, 32)],
      [0.2, releaseKey(84)],
    ]);

    expectWithinDecibels(measureAmplitude(sliceSignal(left, 0.3), 440), VOICE_GAIN, 0.01);
  });

  test('keeps its value for the echoes that outlast the last voice', () => {
    const { left } = renderPatch(overridePatch(patch, { delay1: WET_DELAY }), 0.2, playBurst());

    expectWithinDecibels(measureBurstGain(left, 0.1), 1, 0.05);
  });
});
