import { editPatch, pressKey, pressKeys, releaseKey } from './support/actions';
import { expectNear, expectSilence, expectWithinDecibels } from './support/assertions';
import { measureBurstGain, playBurst, WET_DELAY } from './support/echoProbe';
import { measureLargestDifference, measureRms } from './support/level';
import { createPatch, createRoute, VOICE_GAIN } from './support/patches';
import { measureNote, measureNoteAt } from './support/pitch';
import { renderHeldNote, renderPatch, renderSteadyState } from './support/renderPatch';
import { scaleSignal, sliceSignal, subtractSignals } from './support/signal';
import { measureAmplitude, measureSoundingNotes } from './support/spectrum';

const WHITE_NOISE_ONLY = { osc1: { enabled: false }, noise: { mode: 'white', level: 1 } };

test('each oscillator is scaled by its own envelope', () => {
  const patch = createPatch({
    osc1: { env: { sustain: 0.5 } },
    osc2: { enabled: true, coarse: 12, env: { sustain: 0.2 } },
  });

  const signal = renderHeldNote(patch, 69);

  expectWithinDecibels(measureAmplitude(signal, 440), 0.5 * VOICE_GAIN, 0.01);
  expectWithinDecibels(measureAmplitude(signal, 880), 0.2 * VOICE_GAIN, 0.01);
});

test('a patch with both oscillators disabled is silent', () => {
  expectSilence(renderHeldNote(createPatch({ osc1: { enabled: false } }), 69));
});

test('noise is scaled by envelope 1, also while Osc 1 is disabled', () => {
  const envelopes = { osc1: { env: { sustain: 0.5 } }, osc2: { env: { sustain: 0.1 } } };

  const fullNoise = renderHeldNote(createPatch(WHITE_NOISE_ONLY), 69);
  const scaledNoise = renderHeldNote(createPatch(WHITE_NOISE_ONLY, envelopes), 69);

  expectWithinDecibels(measureRms(scaledNoise), 0.5 * measureRms(fullNoise), 0.01);
});

test('envelope 2 runs while Osc 2 is disabled', () => {
  const patch = createPatch({
    osc2: { enabled: false, env: { attackMs: 1000 } },
    routes: [createRoute('env2', 'osc1Pitch', 1)],
  });

  const { left } = renderPatch(patch, 0.6, [[0, pressKey(69)]]);

  expectNear(measureNoteAt(left, 0.5), 75, 0.03);
});

test('a voice sounds until the longer release ends', () => {
  const patch = createPatch({ osc2: { enabled: true, coarse: 12, env: { releaseMs: 1000 } } });

  const { left } = renderPatch(patch, 0.4, [
    [0, pressKey(69)],
    [0.1, releaseKey(69)],
  ]);

  expect(measureSoundingNotes(sliceSignal(left, 0.2))).toEqual([81]);
});

test.each([
  [0, 1],
  [0.5, 1],
  [0.5, 64],
  [1, 1],
  [1, 64],
  [1, 127],
])('velocitySens %d at velocity %d gives gain 1 − sens·(1 − v/127)', (velocitySens, velocity) => {
  const signal = renderSteadyState(createPatch({ velocitySens }), [pressKey(69, velocity)]);

  const expectedGain = 1 - velocitySens * (1 - velocity / 127);
  expectWithinDecibels(measureAmplitude(signal, 440), expectedGain * VOICE_GAIN, 0.01);
});

test('velocity gain scales both oscillators and the noise alike', () => {
  const patch = createPatch({
    velocitySens: 1,
    osc2: { enabled: true, coarse: 7 },
    noise: { mode: 'white', level: 1 },
  });

  const loudSignal = renderSteadyState(patch, [pressKey(69, 127)]);
  const softSignal = renderSteadyState(patch, [pressKey(69, 32)]);

  expect(measureLargestDifference(softSignal, scaleSignal(loudSignal, 32 / 127))).toBeLessThan(
    1e-6,
  );
});

test('voices sum linearly', () => {
  const chord = renderSteadyState(createPatch(), [pressKeys([60, 67])]);

  const upperVoice = subtractSignals(chord, renderHeldNote(createPatch(), 60));

  expect(measureLargestDifference(upperVoice, renderHeldNote(createPatch(), 67))).toBeLessThan(
    1e-6,
  );
});

test('without delays both channels are identical', () => {
  const patch = createPatch({ osc2: { enabled: true, fine: 7 }, noise: { level: 0.3 } });

  const { left, right } = renderPatch(patch, 0.2, [[0, pressKeys([48, 72])]]);

  expect(measureRms(left)).toBeGreaterThan(0.1);
  expect(measureLargestDifference(left, right)).toBe(0);
});

test('master level applies after the delays', () => {
  const { left } = renderPatch(createPatch({ delay1: { ...WET_DELAY, timeMs: 200 } }), 0.3, [
    ...playBurst(),
    [0.1, editPatch({ masterLevel: 0.25 })],
  ]);

  expectWithinDecibels(measureBurstGain(left, 0.2), 0.25, 0.05);
});

describe.each(['osc1', 'osc2'])('%s tuning', (oscName) => {
  test.each([
    [0, 0],
    [24, 0],
    [-24, 0],
    [0, 100],
    [0, -7],
    [7, 50],
  ])('coarse %d and fine %d offset the pitch in semitones and cents', (coarse, fine) => {
    const patch = createPatch(
      { osc1: { enabled: false } },
      { [oscName]: { enabled: true, coarse, fine } },
    );

    const signal = renderHeldNote(patch, 69);

    expectNear(measureNote(signal), 69 + coarse + fine / 100, 0.001);
  });
});
