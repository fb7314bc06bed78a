import { pressKey, pressPedal, releaseKey, releasePedal } from './support/actions';
import { expectBetween, expectNear } from './support/assertions';
import {
  createLfoProbe,
  measureLfoOutput,
  measureLfoPeriodSeconds,
  PROBE_NOTE,
} from './support/gainProbe';
import { measureMean } from './support/level';
import { createPatch } from './support/patches';
import { renderPatch } from './support/renderPatch';
import { getSampleAt, sliceSignal } from './support/signal';
import { measureAmplitude } from './support/spectrum';

const { PI } = Math;

describe.each(['lfo1', 'lfo2'])('%s', (lfoName) => {
  function renderProbe(settings, durationSeconds) {
    const patch = createPatch(createLfoProbe(lfoName, settings));
    return renderPatch(patch, durationSeconds, [[0, pressKey(PROBE_NOTE)]]).left;
  }

  test.each([
    ['sine', [1, 0, 0]],
    ['triangle', [8 / PI ** 2, 0, 8 / (3 * PI) ** 2]],
    ['saw', [2 / PI, 2 / (2 * PI), 2 / (3 * PI)]],
    ['square', [4 / PI, 0, 4 / (3 * PI)]],
  ])('%s has the Fourier series of that shape between −1 and 1', (shape, expectedHarmonics) => {
    const output = sliceSignal(measureLfoOutput(renderProbe({ shape, rateHz: 4 }, 2.25)), 0.25);

    expectNear(measureMean(output), 0, 0.01);
    expectedHarmonics.forEach((expectedAmplitude, index) => {
      expectNear(measureAmplitude(output, 4 * (index + 1)), expectedAmplitude, 0.015);
    });
  });

  test('sampleHold is constant within a cycle', () => {
    const output = measureLfoOutput(
      renderProbe({ shape: 'sampleHold', rateHz: 5, retrigger: true }, 1),
    );

    for (const cycleSeconds of [0, 0.2, 0.4, 0.6, 0.8]) {
      expectNear(
        getSampleAt(output, cycleSeconds + 0.19),
        getSampleAt(output, cycleSeconds + 0.04),
        0.001,
      );
    }
  });

  test('sampleHold draws a new value between −1 and 1 for each cycle', () => {
    const output = measureLfoOutput(
      renderProbe({ shape: 'sampleHold', rateHz: 20, retrigger: true }, 3),
    );

    const values = Array.from({ length: 60 }, (_, index) =>
      getSampleAt(output, (index + 0.8) / 20),
    );

    expectBetween(Math.min(...values), -1, -0.8);
    expectBetween(Math.max(...values), 0.8, 1);
    expect(new Set(values.map((value) => value.toFixed(3))).size).toBeGreaterThan(55);
  });

  test.each([1, 7.3, 20])('runs at rateHz %d', (rateHz) => {
    const periodSeconds = measureLfoPeriodSeconds(renderProbe({ rateHz }, 2.1));

    expectNear(periodSeconds * rateHz, 1, 0.001);
  });

  test('advances at the slowest rate, 0.01 Hz', () => {
    const output = measureLfoOutput(renderProbe({ rateHz: 0.01, retrigger: true }, 2.1));

    expectNear(getSampleAt(output, 2), Math.sin(2 * PI * 0.01 * 2), 0.001);
  });
});

describe('the phase of a 1 Hz sine LFO', () => {
  const RESTARTED_OUTPUT = 1;
  const CONTINUED_OUTPUT = -1;

  /** Plays note 60, then `actions` half a cycle later; returns the output a quarter cycle after. */
  function measureOutputAfter(actions, { voiceMode = 'poly', retrigger = true } = {}) {
    const patch = createPatch(createLfoProbe('lfo1', { rateHz: 1, retrigger }), { voiceMode });
    const { left } = renderPatch(patch, 0.8, [
      [0, pressKey(60)],
      [0.5, ...actions],
      [0.6, releaseKey(60), releasePedal()],
    ]);
    return getSampleAt(measureLfoOutput(left), 0.75);
  }

  test.each(['poly', 'monoRetrig', 'monoLegato'])(
    'restarts on a detached note in %s',
    (voiceMode) => {
      const output = measureOutputAfter([releaseKey(60), pressKey(PROBE_NOTE)], { voiceMode });

      expectNear(output, RESTARTED_OUTPUT, 0.01);
    },
  );

  test('continues when retrigger is off', () => {
    const output = measureOutputAfter([releaseKey(60), pressKey(PROBE_NOTE)], { retrigger: false });

    expectNear(output, CONTINUED_OUTPUT, 0.01);
  });

  test('is shared by a poly voice that starts while another key is down', () => {
    expectNear(measureOutputAfter([pressKey(PROBE_NOTE)]), CONTINUED_OUTPUT, 0.01);
  });

  test('restarts in poly when only the pedal holds the other note', () => {
    const output = measureOutputAfter([pressPedal(), releaseKey(60), pressKey(PROBE_NOTE)]);

    expectNear(output, RESTARTED_OUTPUT, 0.01);
  });

  test('restarts on an overlapping note in monoRetrig', () => {
    const output = measureOutputAfter([pressKey(PROBE_NOTE)], { voiceMode: 'monoRetrig' });

    expectNear(output, RESTARTED_OUTPUT, 0.01);
  });

  test('continues on an overlapping note in monoLegato', () => {
    const output = measureOutputAfter([pressKey(PROBE_NOTE)], { voiceMode: 'monoLegato' });

    expectNear(output, CONTINUED_OUTPUT, 0.01);
  });

  test('advances while no voice sounds', () => {
    const patch = createPatch(createLfoProbe('lfo1', { rateHz: 1 }));

    const { left } = renderPatch(patch, 0.8, [[0.5, pressKey(PROBE_NOTE)]]);

    expectNear(getSampleAt(measureLfoOutput(left), 0.75), CONTINUED_OUTPUT, 0.01);
  });
});
