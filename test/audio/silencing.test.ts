import {
  loadPatch,
  pressKey,
  pressKeys,
  pressPedal,
  releaseKey,
  sendController,
  setHold,
} from './support/actions';
import { expectBetween, expectNoClick } from './support/assertions';
import { createPatch } from './support/patches';
import { renderPatch } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { measureSoundingNotes } from './support/spectrum';
import { findEndSeconds } from './support/timing';

const DELAY = { enabled: true, feedback: 0.9, mix: 0.5 };
const SUSTAINING_PATCH = createPatch({
  osc1: { env: { releaseMs: 2000 } },
  delay1: { ...DELAY, timeMs: 61 },
  delay2: { ...DELAY, timeMs: 400 },
});

describe.each([
  ['CC 120', sendController('allSoundOff')],
  [
    'allSoundOff, as Panic and an audio interruption call it,',
    (instrument) => instrument.allSoundOff(),
  ],
  ['loading a preset', loadPatch(SUSTAINING_PATCH)],
])('%s', (_name, silencingAction) => {
  test('silences held, sustained and released voices and their echoes within 10 ms', () => {
    const { left, right, activeVoiceCount } = renderPatch(SUSTAINING_PATCH, 1.2, [
      [0, pressKeys([48, 55, 60])],
      [0.1, releaseKey(60), pressPedal(), setHold(true), releaseKey(55)],
      [0.5003, silencingAction],
    ]);

    expectBetween(findEndSeconds(left), 0.5003, 0.5103);
    expectBetween(findEndSeconds(right), 0.5003, 0.5103);
    expect(activeVoiceCount).toBe(0);
  });

  test.each([0.3, 0.3013, 0.3026])('does not click at %d s', (timeSeconds) => {
    const { left } = renderPatch(SUSTAINING_PATCH, 0.4, [
      [0, pressKey(48)],
      [timeSeconds, silencingAction],
    ]);

    expectNoClick(sliceSignal(left, 0.29), [sliceSignal(left, 0.27, 0.3)]);
  });

  test('does not click when repeated during its own fade-out', () => {
    const { left } = renderPatch(SUSTAINING_PATCH, 0.4, [
      [0, pressKey(48)],
      [0.3, silencingAction],
      [0.3035, silencingAction],
    ]);

    expectNoClick(sliceSignal(left, 0.29), [sliceSignal(left, 0.27, 0.3)]);
  });

  test('lets a note that follows at once sound, without old echoes', () => {
    const { right } = renderPatch(SUSTAINING_PATCH, 0.65, [
      [0, pressKey(60)],
      [0.3, silencingAction, pressKey(72)],
    ]);

    expect(measureSoundingNotes(sliceSignal(right, 0.4), 1e-6)).toEqual([72]);
  });
});
