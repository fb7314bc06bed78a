import { editPatch, pressKey, releaseKey, setTempo } from './support/actions';
import { expectNear, expectNoClick } from './support/assertions';
import { measureDelayTimeMs, playBurst, WET_DELAY } from './support/echoProbe';
import { measurePeak } from './support/level';
import { createPatch, createRoute } from './support/patches';
import { measureNote } from './support/pitch';
import { renderPatch } from './support/renderPatch';
import { getDurationSeconds, sliceSignal } from './support/signal';
import { measureStrongestFrequencyHz } from './support/spectrum';
import { findEndSeconds } from './support/timing';

const TOLERANCE_MS = 0.1;

/** The largest deviation from `note`, in semitones, over consecutive 100 ms windows. */
function measureLargestDetuning(signal, note) {
  const windowCount = Math.floor(getDurationSeconds(signal) / 0.1);
  const deviations = Array.from({ length: windowCount }, (_, index) =>
    Math.abs(measureNote(sliceSignal(signal, index * 0.1, (index + 1) * 0.1)) - note),
  );
  return Math.max(...deviations);
}

/** A crossfade shifts the phase by at most half a cycle, of the 44 that 440 Hz has in a window. */
const MAX_CROSSFADE_DETUNING = 12 * Math.log2(44.5 / 44) + 0.01;

describe.each(['delay1', 'delay2'])('%s', (delayName) => {
  function createDelayPatch(settings, overrides = {}) {
    return createPatch({ [delayName]: { ...WET_DELAY, ...settings } }, overrides);
  }

  function setTime(timeMs) {
    return editPatch({ [delayName]: { timeMs } });
  }

  test.each([1, 12.5, 613, 2000])('echoes after timeMs %d', (timeMs) => {
    const { left } = renderPatch(createDelayPatch({ timeMs }), 2.1, playBurst());

    expectNear(measureDelayTimeMs(left), timeMs, TOLERANCE_MS);
  });

  test.each([
    ['1/8', 120, 250],
    ['1/8D', 120, 375],
    ['1/4T', 100, 400],
    ['1bar', 120, 2000],
    ['1bar', 100, 1200],
    ['4bars', 20, 1500],
  ])('synchronized at %s and %d BPM echoes after %d ms', (division, tempoBpm, expectedMs) => {
    const patch = createDelayPatch({ sync: true, division });

    const { left } = renderPatch(patch, 2.1, [[0, setTempo(tempoBpm)], ...playBurst()]);

    expectNear(measureDelayTimeMs(left), expectedMs, TOLERANCE_MS);
  });

  test('a change from 250 to 613 ms does not click', () => {
    const { left } = renderPatch(createDelayPatch({ timeMs: 250, mix: 0.5 }), 1.4, [
      [0, pressKey(69)],
      [1.0005, setTime(613)],
    ]);

    expectNoClick(sliceSignal(left, 0.9), [sliceSignal(left, 0.8, 0.9)]);
  });

  test('after a change from 250 to 613 ms, the echo of a held note ends 613 ms after it', () => {
    const { left } = renderPatch(createDelayPatch({ timeMs: 250, mix: 0.5 }), 1.8, [
      [0, pressKey(69)],
      [0.7, setTime(613)],
      [1, releaseKey(69)],
    ]);

    expectNear(findEndSeconds(left, 0.02), 1.613, 0.002);
  });

  test('a knob drag ends at its last value', () => {
    const drag = Array.from({ length: 20 }, (_, index) => [
      0.1 + index * 0.004,
      setTime(110 + 10 * index),
    ]);

    const { left } = renderPatch(createDelayPatch({}), 0.9, [
      [0, pressKey(69)],
      ...drag,
      [0.5, releaseKey(69)],
    ]);

    expectNear(findEndSeconds(left, 0.04), 0.8, 0.002);
  });

  test('a knob change does not shift the pitch of echoes', () => {
    const { left } = renderPatch(createDelayPatch({ timeMs: 250 }), 1.5, [
      [0, pressKey(69)],
      [1.02, setTime(613)],
    ]);

    expect(measureLargestDetuning(sliceSignal(left, 0.9), 69)).toBeLessThan(MAX_CROSSFADE_DETUNING);
  });

  test('a tempo change from 120 to 90 BPM keeps echoes at 440 Hz', () => {
    const { left } = renderPatch(createDelayPatch({ sync: true, division: '1/4' }), 1.5, [
      [0, pressKey(69)],
      [1.02, setTempo(90)],
    ]);

    expect(measureLargestDetuning(sliceSignal(left, 0.9), 69)).toBeLessThan(MAX_CROSSFADE_DETUNING);
  });

  test('a route that lengthens the time by 100 ms per second lowers the pitch by 10%', () => {
    const patch = createDelayPatch(
      {},
      { osc2: { env: { attackMs: 1000 } }, routes: [createRoute('env2', `${delayName}Time`, 1)] },
    );

    const { left } = renderPatch(patch, 0.9, [[0, pressKey(69)]]);

    expectNear(measureStrongestFrequencyHz(sliceSignal(left, 0.4)), 0.9 * 440, 0.1);
  });

  test('lengthening the time after the echoes have ended does not replay them', () => {
    const { left } = renderPatch(createDelayPatch({ timeMs: 20 }), 2.2, [
      ...playBurst(),
      [1.5, setTime(2000)],
    ]);

    expect(measurePeak(sliceSignal(left, 1.5))).toBeLessThan(1e-6);
  });
});
