import { pressKey, releaseKey } from './support/actions';
import { expectBetween, expectNear } from './support/assertions';
import { measureProbeGain, PROBE_NOTE } from './support/gainProbe';
import { measureMean, measurePeak } from './support/level';
import { createPatch } from './support/patches';
import { renderPatch } from './support/renderPatch';
import { getSampleAt, sliceSignal } from './support/signal';
import { findEndSeconds, findOnsetSeconds } from './support/timing';

const TOLERANCE = 0.005;

/** The level at `progress` = t/T of a decay or release. */
function getSegmentLevel(startLevel, targetLevel, progress) {
  const shape = (Math.exp(-5 * progress) - Math.exp(-5)) / (1 - Math.exp(-5));
  return targetLevel + (startLevel - targetLevel) * shape;
}

describe.each(['osc1', 'osc2'])('the envelope of %s', (oscName) => {
  function renderEnvelope(env, durationSeconds, laterEvents = []) {
    const patch = createPatch({ osc1: { enabled: false } }, { [oscName]: { enabled: true, env } });
    const events = [[0, pressKey(PROBE_NOTE)], ...laterEvents];
    return measureProbeGain(renderPatch(patch, durationSeconds, events).left);
  }

  test('rises linearly to 1 over attackMs', () => {
    const envelope = renderEnvelope({ attackMs: 400 }, 0.5);

    for (const progress of [0.1, 0.25, 0.5, 0.75, 1]) {
      expectNear(getSampleAt(envelope, 0.4 * progress), progress, TOLERANCE);
    }
  });

  test('decays exponentially to the sustain level over decayMs', () => {
    const envelope = renderEnvelope({ attackMs: 100, decayMs: 800, sustain: 0.25 }, 1);

    for (const progress of [0.05, 0.2, 0.5, 0.8, 1]) {
      const expectedLevel = getSegmentLevel(1, 0.25, progress);
      expectNear(getSampleAt(envelope, 0.1 + 0.8 * progress), expectedLevel, TOLERANCE);
    }
  });

  test('holds the sustain level from the end of the decay', () => {
    const envelope = renderEnvelope({ decayMs: 100, sustain: 0.25 }, 1);

    expectNear(getSampleAt(envelope, 0.105), 0.25, 1e-4);
    expectNear(getSampleAt(envelope, 0.99), 0.25, 1e-4);
  });

  test('releases exponentially over releaseMs', () => {
    const envelope = renderEnvelope({ sustain: 0.8, releaseMs: 800 }, 1, [
      [0.1, releaseKey(PROBE_NOTE)],
    ]);

    for (const progress of [0.05, 0.2, 0.5, 0.8, 0.99]) {
      const expectedLevel = getSegmentLevel(0.8, 0, progress);
      expectNear(getSampleAt(envelope, 0.1 + 0.8 * progress), expectedLevel, TOLERANCE);
    }
  });

  test('is exactly zero once releaseMs has elapsed', () => {
    const envelope = renderEnvelope({ releaseMs: 300 }, 0.5, [[0.1, releaseKey(PROBE_NOTE)]]);

    expectNear(findEndSeconds(envelope), 0.4, 0.001);
  });

  test('releases from the current level during the attack', () => {
    const envelope = renderEnvelope({ attackMs: 1000, releaseMs: 500 }, 0.6, [
      [0.4, releaseKey(PROBE_NOTE)],
    ]);

    expectNear(getSampleAt(envelope, 0.5), getSegmentLevel(0.4, 0, 0.2), TOLERANCE);
  });

  test('attacks linearly from the current level during the release', () => {
    const envelope = renderEnvelope({ attackMs: 400, releaseMs: 1000 }, 1, [
      [0.5, releaseKey(PROBE_NOTE)],
      [0.7, pressKey(PROBE_NOTE)],
    ]);

    const [startLevel, middleLevel, endLevel] = [0.7, 0.8, 0.9].map((timeSeconds) =>
      getSampleAt(envelope, timeSeconds),
    );
    expectNear(startLevel, getSegmentLevel(1, 0, 0.2), TOLERANCE);
    expectNear(middleLevel, (startLevel + endLevel) / 2, TOLERANCE);
    expect(endLevel).toBeGreaterThan(startLevel + 0.3);
  });

  test('takes 1 ms for an attack of 0 ms', () => {
    const envelope = renderEnvelope({ attackMs: 0 }, 0.01);

    expectBetween(findOnsetSeconds(envelope, 0.99), 0.00095, 0.0015);
  });

  test('takes 1 ms for a decay of 0 ms', () => {
    const envelope = renderEnvelope({ attackMs: 10, decayMs: 0, sustain: 0 }, 0.02);

    expectBetween(findEndSeconds(envelope) - 0.01, 0.00095, 0.0015);
  });

  test('takes 1 ms for a release of 0 ms', () => {
    const envelope = renderEnvelope({ releaseMs: 0 }, 0.02, [[0.01, releaseKey(PROBE_NOTE)]]);

    expectBetween(findEndSeconds(envelope) - 0.01, 0.00095, 0.0015);
  });

  test('reaches full level between a short attack and a short decay', () => {
    const envelope = renderEnvelope({ attackMs: 1, decayMs: 10, sustain: 0 }, 0.02);

    expectNear(measurePeak(envelope), 1, 0.07);
  });
});

test('the longest attack and release keep their durations', () => {
  const patch = createPatch({ osc1: { env: { attackMs: 10_000, releaseMs: 20_000 } } });

  const { left } = renderPatch(patch, 30.1, [
    [0, pressKey(PROBE_NOTE)],
    [10, releaseKey(PROBE_NOTE)],
  ]);

  expectNear(measureMean(measureProbeGain(sliceSignal(left, 8.99, 9.01))), 0.9, 0.001);
  expectNear(findEndSeconds(left), 30, 0.005);
});
