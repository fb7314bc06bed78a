// The interface displays these formulas, so each must equal what the engine plays.
import {
  getSyncedDelayTimeMs,
  getSyncPeriodSeconds,
  getTotalFeedback,
  MOD_DESTINATION_RANGES,
  quantizeLofiLevel,
} from '@/src/patch/formulas';
import { DIVISIONS } from '@/src/patch/patch';

import { editPatch, pressKey, sendController, setTempo } from './support/actions';
import { expectNear } from './support/assertions';
import { measureBurstGain, measureDelayTimeMs, playBurst, WET_DELAY } from './support/echoProbe';
import { createLfoProbe, measureLfoPeriodSeconds, PROBE_NOTE } from './support/gainProbe';
import { measurePeak } from './support/level';
import { createPatch, createRoute, VOICE_GAIN } from './support/patches';
import { measureNote } from './support/pitch';
import { renderHeldNote, renderPatch } from './support/renderPatch';
import { sliceSignal } from './support/signal';

describe.each([true, false])(
  'getTotalFeedback with the other delay enabled: %s',
  (isOtherDelayEnabled) => {
    test.each([
      [0, 0],
      [0.3, 0.2],
      [0, 0.95],
      [0.5, 0.45],
      [0.5, 0.5],
      [0.9, 0.9],
    ])(
      'equals the decay per repeat at feedback %d and crossFeedback %d',
      (feedback, crossFeedback) => {
        const delay = { ...WET_DELAY, feedback, crossFeedback };
        const patch = createPatch({
          delay1: delay,
          delay2: { ...delay, enabled: isOtherDelayEnabled },
        });

        const { left } = renderPatch(patch, 0.3, playBurst());

        const decayPerRepeat = measureBurstGain(left, 0.2) / measureBurstGain(left, 0.1);
        expectNear(
          decayPerRepeat,
          getTotalFeedback(feedback, crossFeedback, isOtherDelayEnabled),
          0.002,
        );
      },
    );
  },
);

test.each(DIVISIONS)('getSyncedDelayTimeMs equals the echo time at division %s', (division) => {
  // At 20, 90 and 120 BPM, some division lasts exactly 2000 ms and must not be halved.
  for (const tempoBpm of [20, 90, 119.9, 120]) {
    const patch = createPatch({ delay1: { ...WET_DELAY, sync: true, division } });
    const expectedMs = getSyncedDelayTimeMs(tempoBpm, division);

    const { left } = renderPatch(patch, expectedMs / 1000 + 0.06, [
      [0, setTempo(tempoBpm)],
      ...playBurst(),
    ]);

    expectNear(measureDelayTimeMs(left), expectedMs, 0.1);
  }
});

test('getSyncPeriodSeconds equals the period of a synchronized LFO', () => {
  const patch = createPatch(createLfoProbe('lfo1', { sync: true, division: '1/8T' }));

  const { left } = renderPatch(patch, 0.5, [[0, setTempo(133), pressKey(PROBE_NOTE)]]);

  expectNear(measureLfoPeriodSeconds(left), getSyncPeriodSeconds(133, '1/8T'), 0.0002);
});

test('quantizeLofiLevel equals the lo-fi partial level at every whole percentage', () => {
  // 10%, 30%, 50%, 70% and 90% lie halfway between two steps.
  const levels = Array.from({ length: 101 }, (_, percent) => percent / 100);
  const edits = levels.map((level, index) => [
    index * 0.2,
    editPatch({ osc1: { partials: [level] } }),
  ]);

  const { left } = renderPatch(createPatch({ osc1: { resolution: 'lofi' } }), levels.length * 0.2, [
    [0, pressKey(45)],
    ...edits,
  ]);

  levels.forEach((level, index) => {
    const settledSignal = sliceSignal(left, index * 0.2 + 0.15, (index + 1) * 0.2);
    expectNear(measurePeak(settledSignal) / VOICE_GAIN, quantizeLofiLevel(level), 0.01);
  });
});

describe('MOD_DESTINATION_RANGES equals the measured range of', () => {
  test('a pitch', () => {
    const signal = renderHeldNote(
      createPatch({ routes: [createRoute('velocity', 'osc1Pitch', 1)] }),
      69,
    );

    expectNear(measureNote(signal) - 69, MOD_DESTINATION_RANGES.osc1Pitch, 0.001);
  });

  test('a delay time', () => {
    const patch = createPatch({
      delay1: WET_DELAY,
      routes: [createRoute('modWheel', 'delay1Time', 1)],
    });

    const { left } = renderPatch(patch, 0.6, [
      [0, sendController('modWheel', 127)],
      ...playBurst(0.3),
    ]);

    expectNear(
      measureDelayTimeMs(left, 0.3) - WET_DELAY.timeMs,
      MOD_DESTINATION_RANGES.delay1Time,
      0.1,
    );
  });

  test('an LFO rate', () => {
    const patch = createPatch(
      createLfoProbe('lfo1', { rateHz: 5 }, [createRoute('velocity', 'lfo1Rate', 0.5)]),
    );

    const rateHz = 1 / measureLfoPeriodSeconds(renderHeldNote(patch, PROBE_NOTE));

    expectNear((rateHz - 5) / 0.5, MOD_DESTINATION_RANGES.lfo1Rate, 0.02);
  });
});
