import { pressKey, sendController } from './support/actions';
import { expectBetween, expectNear } from './support/assertions';
import { WET_DELAY } from './support/echoProbe';
import { measureProbeGain, PROBE_NOTE } from './support/gainProbe';
import { createPatch, createRoute, VOICE_GAIN } from './support/patches';
import { renderPatch } from './support/renderPatch';
import { getSampleAt } from './support/signal';
import { findRisingCrossings } from './support/timing';

const STEP_SECONDS = 0.2;

function renderModWheelStep(overrides, destination, amount) {
  const patch = createPatch(overrides, { routes: [createRoute('modWheel', destination, amount)] });
  return renderPatch(patch, 0.4, [
    [0, pressKey(PROBE_NOTE)],
    [STEP_SECONDS, sendController('modWheel', 127)],
  ]).left;
}

/** Accepts a linear ramp of that duration, or a one-pole filter with that time constant. */
function expectSmoothingOver(smoothingSeconds, getProgressAt) {
  expectBetween(getProgressAt(STEP_SECONDS + smoothingSeconds / 2), 0.2, 0.7);
  expectBetween(getProgressAt(STEP_SECONDS + smoothingSeconds), 0.55, 1.01);
  expectNear(getProgressAt(STEP_SECONDS + 6 * smoothingSeconds), 1, 0.01);
}

test.each([
  ['osc1Level', {}, -1],
  ['osc2Level', { osc1: { enabled: false }, osc2: { enabled: true } }, -1],
  ['master', {}, -1],
  ['delay1Mix', { delay1: { enabled: true, timeMs: 2000, mix: 0 } }, 1],
  ['delay2Mix', { delay2: { enabled: true, timeMs: 2000, mix: 0 } }, 1],
])('a step in %s modulation is smoothed over 3 ms', (destination, overrides, amount) => {
  const gain = measureProbeGain(renderModWheelStep(overrides, destination, amount));

  expectSmoothingOver(0.003, (timeSeconds) => 1 - getSampleAt(gain, timeSeconds));
});

test('a step in noiseLevel modulation is smoothed over 3 ms', () => {
  const lofiNoise = renderModWheelStep({ osc1: { enabled: false } }, 'noiseLevel', 1);

  expectSmoothingOver(
    0.003,
    (timeSeconds) => Math.abs(getSampleAt(lofiNoise, timeSeconds)) / VOICE_GAIN,
  );
});

test.each(['delay1', 'delay2'])(
  'a step in %s time modulation is smoothed over 20 ms',
  (delayName) => {
    const overrides = { [delayName]: WET_DELAY };
    const stepSizeSeconds = 0.001;

    const steadyCrossings = findRisingCrossings(
      renderModWheelStep(overrides, `${delayName}Time`, 0),
      0.01,
    );
    const shiftedCrossings = findRisingCrossings(
      renderModWheelStep(overrides, `${delayName}Time`, 0.01),
      0.01,
    );

    expectSmoothingOver(0.02, (timeSeconds) => {
      const index = shiftedCrossings.findIndex((crossingSeconds) => crossingSeconds >= timeSeconds);
      return (shiftedCrossings[index] - steadyCrossings[index]) / stepSizeSeconds;
    });
  },
);
