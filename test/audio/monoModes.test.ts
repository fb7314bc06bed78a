import { pressKey, pressKeys, pressPedal, releaseKey, releasePedal } from './support/actions';
import { expectNear, expectNoClick, expectWithinDecibels } from './support/assertions';
import { measurePeak } from './support/level';
import { createPatch, VOICE_GAIN } from './support/patches';
import { measureNote, measureNoteAt } from './support/pitch';
import { renderPatch } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { measureSoundingNotes } from './support/spectrum';
import { findEndSeconds } from './support/timing';

/** Decays to a quarter of full level within 100 ms, so a restart shows as a peak. */
const DECAYING_ENVELOPE = { osc1: { env: { attackMs: 10, decayMs: 90, sustain: 0.25 } } };

describe.each(['monoRetrig', 'monoLegato'])('%s', (voiceMode) => {
  const patch = createPatch({ voiceMode });
  const glidePatch = createPatch({ voiceMode, glideMs: 400 });

  /** The notes that sound after `actions`, which are played 50 ms apart. */
  function findFinalNotes(...actions) {
    const events = actions.map((action, index) => [index * 0.05, action]);
    return measureSoundingNotes(sliceSignal(renderPatch(patch, 0.6, events).left, 0.35));
  }

  test('sounds only the last note', () => {
    expect(findFinalNotes(pressKey(60), pressKey(72), pressKey(64))).toEqual([64]);
  });

  test('returns to the most recent held key', () => {
    expect(
      findFinalNotes(pressKey(60), pressKey(72), pressKey(67), pressKey(64), releaseKey(64)),
    ).toEqual([67]);
  });

  test('keeps its note when an earlier key is released', () => {
    expect(findFinalNotes(pressKey(60), pressKey(64), releaseKey(60))).toEqual([64]);
  });

  test('ends when every key is released', () => {
    expect(findFinalNotes(pressKey(60), pressKey(64), releaseKey(64), releaseKey(60))).toEqual([]);
  });

  test('returns to a held key under the pedal', () => {
    expect(findFinalNotes(pressPedal(), pressKey(60), pressKey(64), releaseKey(64))).toEqual([60]);
  });

  test('does not return to a key that only the pedal holds', () => {
    expect(
      findFinalNotes(pressPedal(), pressKey(60), pressKey(64), releaseKey(60), releaseKey(64)),
    ).toEqual([64]);
  });

  test('sustains a released note until the pedal is up', () => {
    const { left } = renderPatch(patch, 0.6, [
      [0, pressKey(60)],
      [0.1, pressPedal()],
      [0.2, releaseKey(60)],
      [0.5, releasePedal()],
    ]);

    expectNear(findEndSeconds(left), 0.501, 0.001);
  });

  test('glides linearly in pitch over glideMs between overlapping notes', () => {
    const { left } = renderPatch(glidePatch, 0.6, [
      [0, pressKey(84)],
      [0.1, pressKey(96)],
    ]);

    expectNear(measureNoteAt(left, 0.2), 87, 0.05);
    expectNear(measureNoteAt(left, 0.3), 90, 0.05);
    expectNear(measureNoteAt(left, 0.4), 93, 0.05);
    expectNear(measureNoteAt(left, 0.515), 96, 0.005);
  });

  test('starts an interrupting glide from the current pitch', () => {
    const { left } = renderPatch(glidePatch, 0.6, [
      [0, pressKey(84)],
      [0.1, pressKey(96)],
      [0.3, pressKey(80)],
    ]);

    expectNear(measureNoteAt(left, 0.5), (90 + 80) / 2, 0.05);
  });

  test('changes pitch at once when glideMs is 0', () => {
    const { left } = renderPatch(patch, 0.2, [
      [0, pressKey(84)],
      [0.1, pressKey(96)],
    ]);

    expectNear(measureNote(sliceSignal(left, 0.102, 0.106)), 96, 0.01);
  });

  test('does not glide from a note in its release tail', () => {
    const tailPatch = createPatch({ voiceMode, glideMs: 400, osc1: { env: { releaseMs: 5000 } } });

    const { left } = renderPatch(tailPatch, 1.2, [
      [0, pressKey(60)],
      [0.1, releaseKey(60)],
      [1.1, pressKey(64)],
    ]);

    expectNear(measureNoteAt(left, 1.12), 64, 0.01);
  });

  test('attacks from the current level during a release tail', () => {
    const tailPatch = createPatch({ voiceMode, osc1: { env: { attackMs: 200, releaseMs: 5000 } } });

    const { left } = renderPatch(tailPatch, 1.6, [
      [0, pressKey(60)],
      [0.3, releaseKey(60)],
      [1.3, pressKey(64)],
    ]);

    const tailPeak = measurePeak(sliceSignal(left, 1.295, 1.3));
    expectWithinDecibels(measurePeak(sliceSignal(left, 1.305, 1.31)), tailPeak, 1.5);
    expectWithinDecibels(measurePeak(sliceSignal(left, 1.5)), VOICE_GAIN, 0.01);
  });

  test.each([0.2, 0.201, 0.202])('does not click on a note change at %d s', (changeSeconds) => {
    const { left } = renderPatch(createPatch({ voiceMode, velocitySens: 1 }), 0.4, [
      [0, pressKey(60, 127)],
      [changeSeconds, pressKey(64, 30)],
    ]);

    expectNoClick(sliceSignal(left, 0.1), [sliceSignal(left, 0.1, 0.2), sliceSignal(left, 0.3)]);
  });
});

test('monoRetrig restarts the envelope on an overlapping note', () => {
  const { left } = renderPatch(createPatch(DECAYING_ENVELOPE, { voiceMode: 'monoRetrig' }), 0.3, [
    [0, pressKey(96)],
    [0.2, pressKey(100)],
  ]);

  expectWithinDecibels(measurePeak(sliceSignal(left, 0.2)), VOICE_GAIN, 0.3);
});

test('monoRetrig restarts the envelope when it returns to a held key', () => {
  const { left } = renderPatch(createPatch(DECAYING_ENVELOPE, { voiceMode: 'monoRetrig' }), 0.3, [
    [0, pressKeys([96, 100])],
    [0.2, releaseKey(100)],
  ]);

  expectWithinDecibels(measurePeak(sliceSignal(left, 0.2)), VOICE_GAIN, 0.3);
});

test('acceptance 6: monoLegato glides from E back to a held C without an envelope restart', () => {
  const patch = createPatch(DECAYING_ENVELOPE, { voiceMode: 'monoLegato', glideMs: 200 });

  const { left } = renderPatch(patch, 1, [
    [0, pressKey(60)],
    [0.2, pressKey(64)],
    [0.6, releaseKey(64)],
  ]);

  expectNear(measureNoteAt(left, 0.55), 64, 0.01);
  expectNear(measureNoteAt(left, 0.7), 62, 0.1);
  expectNear(measureNoteAt(left, 0.85), 60, 0.01);
  expectWithinDecibels(measurePeak(sliceSignal(left, 0.15)), 0.25 * VOICE_GAIN, 0.01);
});

test('poly mode does not glide', () => {
  const { left } = renderPatch(createPatch({ voiceMode: 'poly', glideMs: 2000 }), 0.2, [
    [0, pressKey(60)],
    [0.1, pressKey(72), releaseKey(60)],
  ]);

  expectNear(measureNoteAt(left, 0.12), 72, 0.01);
});
