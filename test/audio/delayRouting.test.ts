import { editPatch } from './support/actions';
import { expectNear, expectSilence } from './support/assertions';
import { measureBurstGain, playBurst, WET_DELAY } from './support/echoProbe';
import { measureLargestDifference, measurePeak } from './support/level';
import { createPatch, createRoute } from './support/patches';
import { renderPatch } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { findEndSeconds, findOnsetSeconds } from './support/timing';

const TOLERANCE = 0.003;

function renderBurst(overrides, durationSeconds = 0.6) {
  return renderPatch(createPatch(overrides), durationSeconds, playBurst());
}

describe.each(['delay1', 'delay2'])('%s alone', (delayName) => {
  test('outputs dry × (1 − mix) + mix × wet', () => {
    const { left } = renderBurst({ [delayName]: { ...WET_DELAY, mix: 0.3 } });

    expectNear(measureBurstGain(left, 0), 0.7, TOLERANCE);
    expectNear(measureBurstGain(left, 0.1), 0.3, TOLERANCE);
  });

  test('is centered', () => {
    const { left, right } = renderBurst({ [delayName]: WET_DELAY });

    expectNear(measureBurstGain(right, 0.1), 1, TOLERANCE);
    expect(measureLargestDifference(left, right)).toBe(0);
  });

  test('scales each repeat by its feedback', () => {
    const { left } = renderBurst({ [delayName]: { ...WET_DELAY, feedback: 0.6 } });

    expectNear(measureBurstGain(left, 0.2), 0.6, TOLERANCE);
    expectNear(measureBurstGain(left, 0.3), 0.36, TOLERANCE);
  });

  test('counts its crossFeedback as 0', () => {
    const { left } = renderBurst({
      [delayName]: { ...WET_DELAY, feedback: 0.6, crossFeedback: 0.9 },
    });

    expectNear(measureBurstGain(left, 0.2), 0.6, TOLERANCE);
  });

  test('does not replay old echoes when it is enabled again', () => {
    const patch = createPatch({ [delayName]: { ...WET_DELAY, timeMs: 300, feedback: 0.9 } });

    const { left } = renderPatch(patch, 0.8, [
      ...playBurst(),
      [0.1, editPatch({ [delayName]: { enabled: false } })],
      [0.25, editPatch({ [delayName]: { enabled: true } })],
    ]);

    expectSilence(sliceSignal(left, 0.25));
  });
});

describe('two delays', () => {
  function renderBothDelays(delay1, delay2, durationSeconds) {
    return renderBurst(
      {
        delay1: { ...WET_DELAY, timeMs: 100, ...delay1 },
        delay2: { ...WET_DELAY, timeMs: 250, ...delay2 },
      },
      durationSeconds,
    );
  }

  test('run in parallel, Delay 1 on the left and Delay 2 on the right', () => {
    const { left, right } = renderBothDelays({}, {});

    expectNear(findOnsetSeconds(left, 0.01), 0.1, 0.002);
    expectNear(findEndSeconds(left, 0.01), 0.15, 0.002);
    expectNear(findOnsetSeconds(right, 0.01), 0.25, 0.002);
    expectNear(findEndSeconds(right, 0.01), 0.3, 0.002);
  });

  test('scale the dry signal by 1 − their mean mix', () => {
    const { left, right } = renderBothDelays({ mix: 0.2 }, { mix: 0.6 });

    expectNear(measureBurstGain(left, 0), 0.6, TOLERANCE);
    expectNear(measureBurstGain(right, 0), 0.6, TOLERANCE);
  });

  test('scale each wet signal by its own mix', () => {
    const { left, right } = renderBothDelays({ mix: 0.2 }, { mix: 0.6 });

    expectNear(measureBurstGain(left, 0.1), 0.2, TOLERANCE);
    expectNear(measureBurstGain(right, 0.25), 0.6, TOLERANCE);
  });

  test('the crossFeedback of Delay 1 feeds it the output of Delay 2', () => {
    const { left, right } = renderBothDelays({ crossFeedback: 0.5 }, { mix: 0.1 });

    expectNear(measureBurstGain(left, 0.35), 0.5, TOLERANCE);
    expectNear(measureBurstGain(right, 0.35), 0, TOLERANCE);
  });

  test('the crossFeedback of Delay 2 feeds it the output of Delay 1', () => {
    const { left, right } = renderBothDelays({ mix: 0.1 }, { crossFeedback: 0.5 });

    expectNear(measureBurstGain(left, 0.35), 0, TOLERANCE);
    expectNear(measureBurstGain(right, 0.35), 0.5, TOLERANCE);
  });

  test.each([
    [0.9, 0.9, 0.475, 0.475],
    [0.9, 0.3, 0.7125, 0.2375],
    [0.5, 0.4, 0.5, 0.4],
  ])(
    'feedback %d and crossFeedback %d play as %d and %d',
    (feedback, crossFeedback, expectedFeedback, expectedCrossFeedback) => {
      const { left } = renderBothDelays({ feedback, crossFeedback }, {});

      expectNear(measureBurstGain(left, 0.2), expectedFeedback, TOLERANCE);
      expectNear(measureBurstGain(left, 0.35), expectedCrossFeedback, TOLERANCE);
    },
  );

  test('acceptance 7: feedback 0.9 with crossFeedback 0.9 decays by 0.95 per repeat', () => {
    const settings = { timeMs: 100, feedback: 0.9, crossFeedback: 0.9 };

    const { left } = renderBothDelays(settings, settings, 4.1);

    for (let repeatIndex = 1; repeatIndex < 40; repeatIndex++) {
      const startSeconds = repeatIndex * 0.1;
      const ratio =
        measureBurstGain(left, startSeconds + 0.1) / measureBurstGain(left, startSeconds);
      expectNear(ratio, 0.95, TOLERANCE);
    }
  });

  test('the feedback clamp keeps the stored feedback, which plays once crossFeedback is lowered', () => {
    const patch = createPatch({
      delay1: { ...WET_DELAY, feedback: 0.9, crossFeedback: 0.9 },
      delay2: WET_DELAY,
    });

    const { left } = renderPatch(patch, 0.5, [
      [0.1, editPatch({ delay1: { crossFeedback: 0 } })],
      ...playBurst(0.2),
    ]);

    expectNear(measureBurstGain(left, 0.4), 0.9, TOLERANCE);
  });

  test('maximum feedback decays under the fastest, deepest time modulation', () => {
    const delay = { ...WET_DELAY, timeMs: 5, feedback: 0.95, crossFeedback: 0.95 };

    const { left } = renderBurst(
      {
        delay1: delay,
        delay2: delay,
        lfo1: { rateHz: 20 },
        lfo2: { rateHz: 17, shape: 'square' },
        routes: [createRoute('lfo1', 'delay1Time', 1), createRoute('lfo2', 'delay2Time', 1)],
      },
      6,
    );

    expect(measurePeak(sliceSignal(left, 5))).toBeLessThan(0.01 * measurePeak(left));
  });
});
