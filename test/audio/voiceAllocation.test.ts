import { pressKey, pressKeys, pressPedal, releaseKey, releaseKeys } from './support/actions';
import { expectNoClick, expectSilence, expectWithinDecibels } from './support/assertions';
import { measurePeak } from './support/level';
import { createPatch, VOICE_GAIN } from './support/patches';
import { getNoteFrequencyHz } from './support/pitch';
import { renderPatch, renderSteadyState } from './support/renderPatch';
import { sliceSignal, subtractSignals } from './support/signal';
import { measureAmplitude, measureSoundingNotes } from './support/spectrum';

const EIGHT_NOTES = [72, 74, 76, 78, 80, 82, 84, 86];
const NINTH_NOTE = 96;
/** The master level keeps eight voices below the limiter. */
const LONG_RELEASE_PATCH = createPatch({ masterLevel: 0.4, osc1: { env: { releaseMs: 5000 } } });

/** Presses `notes` 10 ms apart, so the first is the oldest. */
function pressInSequence(notes) {
  return notes.map((note, index) => [index * 0.01, pressKey(note)]);
}

/** Holds `EIGHT_NOTES`, plays `events`, and returns the notes that a ninth note then silences. */
function findStolenNotes(events) {
  const { left } = renderPatch(LONG_RELEASE_PATCH, 0.8, [
    ...pressInSequence(EIGHT_NOTES),
    ...events,
    [0.5, pressKey(NINTH_NOTE)],
  ]);
  const soundingNotes = measureSoundingNotes(sliceSignal(left, 0.55));
  return [...EIGHT_NOTES, NINTH_NOTE].filter((note) => !soundingNotes.includes(note));
}

test('poly mode sounds eight notes at once', () => {
  const signal = renderSteadyState(LONG_RELEASE_PATCH, [pressKeys(EIGHT_NOTES)]);

  expect(measureSoundingNotes(signal)).toEqual(EIGHT_NOTES);
});

test('a repeated note reuses its own voice', () => {
  const { left, activeVoiceCount } = renderPatch(LONG_RELEASE_PATCH, 0.5, [
    [0, pressKey(69)],
    [0.1, releaseKey(69)],
    [0.2, pressKey(69)],
  ]);

  expect(activeVoiceCount).toBe(1);
  expectWithinDecibels(measurePeak(sliceSignal(left, 0.25)), 0.4 * VOICE_GAIN, 0.01);
});

test('an idle voice is taken before a released one', () => {
  const { left } = renderPatch(LONG_RELEASE_PATCH, 0.5, [
    [0, pressKey(72)],
    [0.1, releaseKey(72)],
    [0.2, pressKey(76)],
  ]);

  expect(measureSoundingNotes(sliceSignal(left, 0.25))).toEqual([72, 76]);
});

test('with eight keys down the oldest voice is stolen', () => {
  expect(findStolenNotes([])).toEqual([72]);
});

test('a repeated note counts as the newest', () => {
  expect(findStolenNotes([[0.2, releaseKey(72), pressKey(72)]])).toEqual([74]);
});

test('the oldest released voice is stolen before a held one', () => {
  const stolenNotes = findStolenNotes([
    [0.2, releaseKey(78)],
    [0.3, releaseKey(82)],
  ]);

  expect(stolenNotes).toEqual([78]);
});

test('a released voice is stolen before an older one that the pedal holds', () => {
  const stolenNotes = findStolenNotes([
    [0.2, releaseKey(82)],
    [0.3, pressPedal(), releaseKey(76)],
  ]);

  expect(stolenNotes).toEqual([82]);
});

test('the oldest voice that only the pedal holds is stolen before one whose key is down', () => {
  expect(findStolenNotes([[0.2, pressPedal(), releaseKeys([78, 82])]])).toEqual([78]);
});

test('of twelve simultaneous notes the last eight sound', () => {
  const signal = renderSteadyState(LONG_RELEASE_PATCH, [
    pressKeys([60, 62, 64, 66, ...EIGHT_NOTES]),
  ]);

  expect(measureSoundingNotes(signal)).toEqual(EIGHT_NOTES);
});

test('releasing a stolen note does not release the note that took its voice', () => {
  const { left } = renderPatch(createPatch({ masterLevel: 0.4 }), 0.6, [
    ...pressInSequence([...EIGHT_NOTES, NINTH_NOTE]),
    [0.3, releaseKeys(EIGHT_NOTES)],
  ]);

  expect(measureSoundingNotes(sliceSignal(left, 0.35))).toEqual([NINTH_NOTE]);
});

test('a note released while it steals a voice does not stick', () => {
  const { left } = renderPatch(createPatch(), 0.3, [
    [0, pressKeys(EIGHT_NOTES)],
    [0.1, pressKey(NINTH_NOTE), releaseKey(NINTH_NOTE)],
    [0.2, releaseKeys(EIGHT_NOTES)],
  ]);

  expectSilence(sliceSignal(left, 0.21));
});

test('release tails do not steal a held note', () => {
  const taps = Array.from({ length: 10 }, (_, index) => [
    [0.05 + index * 0.04, pressKey(84 + index)],
    [0.07 + index * 0.04, releaseKey(84 + index)],
  ]).flat();

  const { left } = renderPatch(LONG_RELEASE_PATCH, 0.75, [[0, pressKey(36)], ...taps]);

  const amplitude = measureAmplitude(sliceSignal(left, 0.5), getNoteFrequencyHz(36));
  expectWithinDecibels(amplitude, 0.4 * VOICE_GAIN, 0.01);
});

test.each([0.2, 0.202, 0.204, 0.206])('stealing at %d s does not click', (stealSeconds) => {
  const [oldestKey, ...otherKeys] = pressInSequence([48, 49, 50, 51, 52, 53, 54, 55]);
  const events = [oldestKey, ...otherKeys, [stealSeconds, pressKey(72)]];

  // Subtracting the other seven voices keeps their steps from masking a click.
  const stolenVoice = subtractSignals(
    renderPatch(LONG_RELEASE_PATCH, 0.5, events).left,
    renderPatch(LONG_RELEASE_PATCH, 0.5, otherKeys).left,
  );

  expect(measureSoundingNotes(sliceSignal(stolenVoice, 0.25))).toEqual([72]);
  expectNoClick(stolenVoice, [sliceSignal(stolenVoice, 0.25)]);
});

test.each([0.1, 0.102, 0.104])(
  'repeating a note softly at %d s does not click',
  (repeatSeconds) => {
    const patch = createPatch({ velocitySens: 1, osc1: { env: { releaseMs: 5000 } } });

    const { left } = renderPatch(patch, 0.2, [
      [0, pressKey(48, 127)],
      [repeatSeconds, releaseKey(48), pressKey(48, 10)],
    ]);

    expectNoClick(sliceSignal(left, 0.05), [sliceSignal(left, 0.05, 0.1)]);
  },
);
