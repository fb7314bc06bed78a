import { pressKey, sendPitchBend } from './support/actions';
import { expectWithinDecibels } from './support/assertions';
import { convertToDecibels, measureRms } from './support/level';
import {
  createPartials,
  createPatch,
  createRoute,
  createSinglePartial,
  VOICE_GAIN,
} from './support/patches';
import { renderHeldNote, renderPatch, SAMPLE_RATE_HZ } from './support/renderPatch';
import { createSignal, scaleSignal, sliceSignal, subtractSignals } from './support/signal';
import { getNormalizationGain, sumPartials } from './support/sineSum';
import { measureLargestSpur, measureSinePhases } from './support/spectrum';

const { abs, floor, min, PI, round } = Math;

const DURATION_SECONDS = 0.45;
const START_SECONDS = 0.12;
const EQUAL_PARTIALS = createPartials(() => 1);
/** Within this distance of Nyquist, one frame of pitch movement decides whether a partial sounds. */
const NYQUIST_MARGIN_HZ = 5;

const BEND_SWEEP = Array.from({ length: 128 }, (_, index) => [
  0.1 + index * 0.0025,
  sendPitchBend(index * 128),
]);

// In each scenario, several partials cross half the sample rate.
const SCENARIOS = [
  {
    name: 'vibrato',
    overrides: { routes: [createRoute('lfo1', 'osc1Pitch', 2 / 12)] },
    events: [[0, pressKey(79)]],
  },
  {
    name: 'an upward glide',
    overrides: { voiceMode: 'monoLegato', glideMs: 400 },
    events: [
      [0, pressKey(64)],
      [0.1, pressKey(88)],
    ],
  },
  {
    name: 'a downward glide',
    overrides: { voiceMode: 'monoLegato', glideMs: 400 },
    events: [
      [0, pressKey(96)],
      [0.1, pressKey(72)],
    ],
  },
  { name: 'pitch bend', overrides: {}, events: [[0, pressKey(79)], ...BEND_SWEEP] },
];

function renderScenario({ overrides, events }, partials) {
  const patch = createPatch(overrides, { osc1: { partialCount: 64, partials } });
  return sliceSignal(renderPatch(patch, DURATION_SECONDS, events).left, START_SECONDS);
}

function wrapPhase(phaseRadians) {
  return phaseRadians - 2 * PI * round(phaseRadians / (2 * PI));
}

/** The phase of the fundamental at every frame, refined by a rendering of partial 8 alone. */
function measureFundamentalPhases(scenario) {
  const coarsePhases = measureSinePhases(renderScenario(scenario, [1]));
  const eighthPhases = measureSinePhases(renderScenario(scenario, [0, 0, 0, 0, 0, 0, 0, 1]));
  return coarsePhases.map((phase, frame) => phase + wrapPhase(eighthPhases[frame] - 8 * phase) / 8);
}

/**
 * Renders 64 equal partials, and sums those below Nyquist at amplitude 1 along the same pitch path.
 * Frames with a partial inside `NYQUIST_MARGIN_HZ` are zero in both signals.
 */
function renderWithReference(scenario) {
  const { samples } = renderScenario(scenario, EQUAL_PARTIALS);
  const phases = measureFundamentalPhases(scenario);
  const actual = createSignal(samples.length, SAMPLE_RATE_HZ, () => 0);
  const reference = createSignal(samples.length, SAMPLE_RATE_HZ, () => 0);
  for (let frame = 0; frame < samples.length - 1; frame++) {
    const frequencyHz =
      (abs(wrapPhase(phases[frame + 1] - phases[frame])) * SAMPLE_RATE_HZ) / (2 * PI);
    const partialCount = min(64, floor((SAMPLE_RATE_HZ / 2 - NYQUIST_MARGIN_HZ) / frequencyHz));
    const upperCount = min(64, floor((SAMPLE_RATE_HZ / 2 + NYQUIST_MARGIN_HZ) / frequencyHz));
    if (partialCount !== upperCount) continue;
    actual.samples[frame] = samples[frame];
    reference.samples[frame] = sumPartials(EQUAL_PARTIALS, phases[frame], partialCount);
  }
  // The measured phases are exact only away from the ends, where the analysis window vanishes.
  const partialAmplitude =
    measureRms(sliceSignal(actual, 0.1, 0.23)) / measureRms(sliceSignal(reference, 0.1, 0.23));
  return { actual, reference, partialAmplitude };
}

describe.each(SCENARIOS)('under $name', (scenario) => {
  test('the partials below Nyquist keep their level within 0.1 dB', () => {
    const { partialAmplitude } = renderWithReference(scenario);

    expectWithinDecibels(partialAmplitude, VOICE_GAIN * getNormalizationGain(EQUAL_PARTIALS), 0.1);
  });

  test('the output matches a double-precision sum, muted at Nyquist, to −100 dB', () => {
    const { actual, reference, partialAmplitude } = renderWithReference(scenario);

    const residual = subtractSignals(scaleSignal(actual, 1 / partialAmplitude), reference);

    expect(convertToDecibels(measureLargestSpur(residual, []))).toBeLessThanOrEqual(-100);
  });
});

// The reference above follows the engine's own pitch path, so it cannot detect corners in that path.
describe.each([1, 8, 40])(
  'partial %d of 440 Hz has no control-rate sideband above −100 dB',
  (partialNumber) => {
    const partials = createSinglePartial(partialNumber);
    const carrierHz = 440 * partialNumber;

    /** The Bessel sidebands of an ideal vibrato, up to the order at which they are negligible. */
    function getVibratoSidebandsHz(rateHz, depthSemitones) {
      const modulationIndex = (carrierHz * (2 ** (depthSemitones / 12) - 1)) / rateHz;
      const maxOrder = Math.ceil(modulationIndex + 6 * Math.cbrt(modulationIndex) + 6);
      return Array.from(
        { length: 2 * maxOrder + 1 },
        (_, index) => carrierHz + rateHz * (index - maxOrder),
      );
    }

    test.each([
      [2, 0.1],
      [5, 0.2],
      [6, 0.5],
      [5, 2],
      [20, 0.2],
      [20, 1],
    ])('under a %d Hz vibrato of ±%d semitones', (rateHz, depthSemitones) => {
      const patch = createPatch({
        osc1: { partialCount: 64, partials },
        lfo1: { rateHz },
        routes: [createRoute('lfo1', 'osc1Pitch', depthSemitones / 12)],
      });

      const spur = measureLargestSpur(
        renderHeldNote(patch, 69),
        getVibratoSidebandsHz(rateHz, depthSemitones),
      );

      expect(convertToDecibels(spur / VOICE_GAIN)).toBeLessThanOrEqual(-100);
    });
  },
);
