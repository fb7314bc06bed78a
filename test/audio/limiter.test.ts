import { pressKeys, releaseKeys } from './support/actions';
import { expectNear } from './support/assertions';
import {
  convertToDecibels,
  measureLargestDifference,
  measurePeak,
  measureRms,
} from './support/level';
import { createPatch } from './support/patches';
import { renderPatch, SAMPLE_RATE_HZ } from './support/renderPatch';
import { createSignal, scaleSignal, sliceSignal } from './support/signal';

const CHORD = [48, 52, 55, 60, 64, 67, 72, 76];
const UNISON = { osc2: { enabled: true } };
const STEREO_DELAYS = {
  delay1: { enabled: true, timeMs: 30, feedback: 0.95, mix: 1 },
  delay2: { enabled: true, timeMs: 47, feedback: 0, mix: 0.1 },
};

/** Renders at full level, and derives the unlimited output from a rendering far below the limiter. */
function renderWithReference(overrides, durationSeconds, events) {
  const masterLevel = 1 / 128;
  const limited = renderPatch(createPatch(overrides), durationSeconds, events);
  const quiet = renderPatch(createPatch(overrides, { masterLevel }), durationSeconds, events);
  const unlimited = {
    left: scaleSignal(quiet.left, 1 / masterLevel),
    right: scaleSignal(quiet.right, 1 / masterLevel),
  };
  return { limited, unlimited };
}

/** Overloads the limiter until 0.2 s, then holds one note. Returns the gain as a function of time. */
function renderLimiterRecovery() {
  const { limited, unlimited } = renderWithReference(UNISON, 1.5, [
    [0, pressKeys(CHORD)],
    [0.2, releaseKeys(CHORD.slice(0, -1))],
  ]);
  return (timeSeconds) =>
    measureRms(sliceSignal(limited.left, timeSeconds, timeSeconds + 0.002)) /
    measureRms(sliceSignal(unlimited.left, timeSeconds, timeSeconds + 0.002));
}

test('a signal just under −1 dBFS passes unchanged', () => {
  const { limited, unlimited } = renderWithReference({ osc1: { level: 0.885 } }, 1, [
    [0, pressKeys([60, 65, 71, 78])],
  ]);

  expectNear(convertToDecibels(measurePeak(unlimited.left)), -1.1, 0.1);
  expect(measureLargestDifference(limited.left, unlimited.left)).toBeLessThan(1e-6);
});

test('an overload stays within ±1 from its first sample', () => {
  const { limited, unlimited } = renderWithReference({ ...UNISON, ...STEREO_DELAYS }, 1, [
    [0, pressKeys(CHORD)],
  ]);

  expect(measurePeak(unlimited.left)).toBeGreaterThan(4);
  expect(measurePeak(limited.left)).toBeLessThanOrEqual(1);
  expect(measurePeak(limited.right)).toBeLessThanOrEqual(1);
});

test('an overload is not reduced below −1 dBFS', () => {
  const { left } = renderPatch(createPatch(UNISON), 0.5, [[0, pressKeys(CHORD)]]);

  expect(convertToDecibels(measurePeak(left))).toBeGreaterThan(-1.001);
});

test('both channels receive the same gain reduction', () => {
  const { limited, unlimited } = renderWithReference({ ...UNISON, ...STEREO_DELAYS }, 0.5, [
    [0, pressKeys(CHORD)],
  ]);

  // Equal gains make the cross product zero, which avoids dividing by samples near zero.
  const crossProduct = createSignal(
    limited.left.samples.length,
    SAMPLE_RATE_HZ,
    (frame) =>
      limited.left.samples[frame] * unlimited.right.samples[frame] -
      limited.right.samples[frame] * unlimited.left.samples[frame],
  );
  expect(measurePeak(crossProduct)).toBeLessThan(1e-5);
});

test('gain reduction releases with a time constant of 100 ms', () => {
  const getGainAt = renderLimiterRecovery();

  const remainingFraction = (1 - getGainAt(0.31)) / (1 - getGainAt(0.21));

  expectNear(remainingFraction, Math.exp(-1), 0.02);
});

test('the gain returns to 1 after an overload', () => {
  const getGainAt = renderLimiterRecovery();

  expect(getGainAt(0.2)).toBeLessThan(0.5);
  expectNear(getGainAt(1.45), 1, 1e-4);
});
