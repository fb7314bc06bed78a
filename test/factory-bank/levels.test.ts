import { MAX_DELAY_TIME_MS } from '@/src/patch/formulas';
import { pressKey, releaseKey, sendController } from '@/test/audio/support/actions';
import { expectNear } from '@/test/audio/support/assertions';
import { convertToDecibels, measurePeak } from '@/test/audio/support/level';
import { renderPatch, type TimedEvent } from '@/test/audio/support/renderPatch';
import { sliceSignal, type Signal } from '@/test/audio/support/signal';

import { BANK, getReferenceNote } from './support/bank';
import { measureMaxMomentaryLufs } from './support/loudness';

/** The longest attack in the bank. */
const HOLD_SECONDS = 4;
const MAJOR_CHORD_INTERVALS = [0, 4, 7, 12];
const LIMITER_THRESHOLD_DBFS = -1;
/** A limited signal peaks at the threshold, to within rounding. */
const LIMITER_MARGIN_DB = 0.1;

function measurePeakDbfs(channels: Signal[]) {
  return convertToDecibels(Math.max(...channels.map(measurePeak)));
}

describe.each(BANK)('$name', (preset) => {
  const { category, patch } = preset;
  const referenceNote = getReferenceNote(preset);
  const rangeLimitNotes = category === 'Bass' ? [24, 72] : [36, 96];

  test(`note ${referenceNote} at velocity 100 reaches -25 ±3 LUFS`, () => {
    const rendering = renderPatch(patch, HOLD_SECONDS, [[0, pressKey(referenceNote, 100)]]);

    expectNear(measureMaxMomentaryLufs(rendering), -25, 3);
  });

  test.each(rangeLimitNotes)('note %i exceeds -36 LUFS within a second', (note) => {
    const rendering = renderPatch(patch, 1, [[0, pressKey(note, 100)]]);

    expect(measureMaxMomentaryLufs(rendering)).toBeGreaterThan(-36);
  });

  test.each([0, 127])('a four-note chord stays below the limiter at mod wheel %i', (position) => {
    const chord = MAJOR_CHORD_INTERVALS.map((interval) => pressKey(referenceNote + interval, 100));

    const { left, right } = renderPatch(patch, HOLD_SECONDS, [
      [0, sendController('modWheel', position), ...chord],
    ]);

    expect(measurePeakDbfs([left, right])).toBeLessThan(LIMITER_THRESHOLD_DBFS - LIMITER_MARGIN_DB);
  });

  test('is below -80 dBFS 30 seconds after release', () => {
    const deadlineSeconds = HOLD_SECONDS + 30;
    const maxDelaySeconds = MAX_DELAY_TIME_MS / 1000;
    const events: TimedEvent[] = [
      [0, pressKey(referenceNote, 127)],
      [HOLD_SECONDS, releaseKey(referenceNote)],
    ];

    const { left, right } = renderPatch(patch, deadlineSeconds + maxDelaySeconds, events, {
      sampleRateHz: 24_000,
      blockFrames: 4096,
    });

    const tails = [left, right].map((channel) => sliceSignal(channel, deadlineSeconds));
    expect(measurePeakDbfs(tails)).toBeLessThan(-80);
  });
});
