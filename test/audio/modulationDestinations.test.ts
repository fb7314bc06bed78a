import { flattenPatch } from '@/src/patch/flatPatch';
import { MOD_DESTINATIONS, MOD_SOURCES } from '@/src/patch/patch';

import {
  pressKey,
  sendChannelPressure,
  sendController,
  sendPitchBend,
  setTempo,
} from './support/actions';
import { expectNear, expectSilence } from './support/assertions';
import { measureBurstGain, measureDelayTimeMs, playBurst, WET_DELAY } from './support/echoProbe';
import {
  createLfoProbe,
  measureLfoOutput,
  measureLfoPeriodSeconds,
  PROBE_NOTE,
} from './support/gainProbe';
import { measureLargestDifference, measurePeak } from './support/level';
import { createPatch, createRoute, VOICE_GAIN } from './support/patches';
import { measureNote } from './support/pitch';
import { renderHeldNote, renderPatch, renderSteadyState } from './support/renderPatch';
import { getSampleAt } from './support/signal';

const OSC_2_ONLY = { osc1: { enabled: false }, osc2: { enabled: true } };

/** A route whose source is 1, because the tests play at velocity 127. */
function createOffset(destination, amount) {
  return { routes: [createRoute('velocity', destination, amount)] };
}

describe.each([
  ['osc1Level', { osc1: { level: 0.5 } }],
  ['osc2Level', { osc1: { enabled: false }, osc2: { enabled: true, level: 0.5 } }],
  ['noiseLevel', { osc1: { enabled: false }, noise: { level: 0.5 } }],
  ['master', { masterLevel: 0.5 }],
])('%s with base 0.5', (destination, overrides) => {
  test.each([
    [0.3, 0.8],
    [-0.3, 0.2],
    [1, 1],
    [-1, 0],
  ])('and amount %d plays at %d', (amount, expectedLevel) => {
    const signal = renderHeldNote(createPatch(overrides, createOffset(destination, amount)), 69);

    expectNear(measurePeak(signal) / VOICE_GAIN, expectedLevel, 0.001);
  });
});

describe.each([
  ['osc1Pitch', 'osc1', {}],
  ['osc2Pitch', 'osc2', OSC_2_ONLY],
])('%s', (destination, oscName, overrides) => {
  test.each([1, -0.5, 0.001])('moves by amount %d × 12 semitones', (amount) => {
    const signal = renderHeldNote(createPatch(overrides, createOffset(destination, amount)), 69);

    expectNear(measureNote(signal), 69 + 12 * amount, 0.001);
  });

  test.each([1, -1])('clamps the total offset to %d × 25 semitones', (sign) => {
    const tuning = { [oscName]: { coarse: 20 * sign, fine: 50 * sign } };

    const signal = renderHeldNote(
      createPatch(overrides, tuning, createOffset(destination, sign)),
      69,
    );

    expectNear(measureNote(signal), 69 + 25 * sign, 0.001);
  });

  test('adds pitch bend after the clamp', () => {
    const patch = createPatch(
      overrides,
      { [oscName]: { coarse: 24 } },
      createOffset(destination, 1),
    );

    const signal = renderSteadyState(patch, [pressKey(69), sendPitchBend(16383)]);

    expectNear(measureNote(signal), 69 + 25 + 2, 0.001);
  });
});

describe.each(['delay1', 'delay2'])('%s', (delayName) => {
  test.each([
    [200, 0.5, 250],
    [200, -1, 100],
    [50, -1, 1],
    [1950, 1, 2000],
  ])('time %d ms with amount %d plays at %d ms', (timeMs, amount, expectedMs) => {
    const patch = createPatch({
      [delayName]: { ...WET_DELAY, timeMs },
      routes: [createRoute('modWheel', `${delayName}Time`, amount)],
    });

    const { left } = renderPatch(patch, 2.4, [
      [0, sendController('modWheel', 127)],
      ...playBurst(0.3),
    ]);

    expectNear(measureDelayTimeMs(left, 0.3), expectedMs, 0.1);
  });

  test.each([
    [0.3, 0.8],
    [1, 1],
    [-1, 0],
  ])('mix 0.5 with amount %d plays at %d', (amount, expectedMix) => {
    const patch = createPatch(
      { [delayName]: { ...WET_DELAY, mix: 0.5 } },
      createOffset(`${delayName}Mix`, amount),
    );

    const { left } = renderPatch(patch, 0.2, playBurst());

    expectNear(measureBurstGain(left, 0), 1 - expectedMix, 0.005);
    expectNear(measureBurstGain(left, 0.1), expectedMix, 0.005);
  });
});

describe.each(['lfo1', 'lfo2'])('%s rate', (lfoName) => {
  function renderModulatedLfo(settings, amount) {
    const { routes } = createOffset(`${lfoName}Rate`, amount);
    const patch = createPatch(createLfoProbe(lfoName, settings, routes));
    return renderPatch(patch, 1.1, [[0, setTempo(300), pressKey(PROBE_NOTE)]]).left;
  }

  test.each([
    [{ rateHz: 5 }, 0.25, 10],
    [{ rateHz: 5 }, -0.1, 3],
    [{ rateHz: 5 }, 1, 20],
    [{ sync: true, division: '1/8' }, 0.25, 15],
    [{ sync: true, division: '1/32' }, -0.25, 35],
  ])('%j with amount %d runs at %d Hz', (settings, amount, expectedRateHz) => {
    expectNear(
      1 / measureLfoPeriodSeconds(renderModulatedLfo(settings, amount)),
      expectedRateHz,
      0.01,
    );
  });

  test('is clamped to 0.01 Hz instead of reversing', () => {
    const output = measureLfoOutput(renderModulatedLfo({ rateHz: 5, retrigger: true }, -1));

    expectNear(getSampleAt(output, 1.05) - getSampleAt(output, 0.05), 2 * Math.PI * 0.01, 0.002);
  });
});

test('all 16 routes add to one destination', () => {
  const routes = Array.from({ length: 16 }, () => createRoute('velocity', 'osc1Pitch', 1 / 16));

  expectNear(measureNote(renderHeldNote(createPatch({ routes }), 69)), 81, 0.001);
});

test('the clamp applies to the sum of the routes, not to each one', () => {
  const routes = [createRoute('velocity', 'osc1Level', 1), createRoute('env1', 'osc1Level', -0.8)];

  const signal = renderHeldNote(createPatch({ osc1: { level: 0.5 }, routes }), 69);

  expectNear(measurePeak(signal) / VOICE_GAIN, 0.7, 0.001);
});

test('a level route does not sound a disabled oscillator', () => {
  const patch = createPatch({ osc1: { enabled: false } }, createOffset('osc1Level', 1));

  expectSilence(renderHeldNote(patch, 69));
});

test('modulation does not rewrite stored values', () => {
  const patch = createPatch({
    routes: MOD_DESTINATIONS.map((destination) => createRoute('velocity', destination, -0.2)),
  });

  const { instrument } = renderPatch(patch, 0.1, [[0, pressKey(69)]]);

  expect(instrument.getPatch().values).toEqual(flattenPatch(patch).values);
});

describe('in a patch that uses every section', () => {
  function renderWithRoute(route) {
    const patch = createPatch({
      masterLevel: 0.5,
      osc1: { level: 0.5 },
      osc2: { level: 0.5, enabled: true, coarse: 7 },
      delay1: { enabled: true, timeMs: 20 },
      delay2: { enabled: true, timeMs: 30 },
      routes: [createRoute('lfo1', 'osc1Level', 0.2), createRoute('lfo2', 'osc2Level', 0.2), route],
    });
    const actions = [pressKey(84), sendController('modWheel', 90), sendChannelPressure(90)];
    return renderPatch(patch, 0.1, [[0, ...actions]]);
  }

  test.each(MOD_SOURCES)('%s has an audible effect on every destination', (source) => {
    const unmodulated = renderWithRoute(createRoute(source, 'master', 0));

    const affectedDestinations = MOD_DESTINATIONS.filter((destination) => {
      const modulated = renderWithRoute(createRoute(source, destination, 0.3));
      return ['left', 'right'].some(
        (channel) => measureLargestDifference(modulated[channel], unmodulated[channel]) > 0.001,
      );
    });

    expect(affectedDestinations).toEqual(MOD_DESTINATIONS);
  });
});
