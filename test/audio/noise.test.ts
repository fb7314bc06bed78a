import { pressKey, pressKeys, releaseKey } from './support/actions';
import { expectNear, expectWithinDecibels } from './support/assertions';
import { measureLargestDifference, measureMean, measurePeak, measureRms } from './support/level';
import { createPatch, VOICE_GAIN } from './support/patches';
import { getNoteFrequencyHz } from './support/pitch';
import {
  renderHeldNote,
  renderPatch,
  renderSteadyState,
  SAMPLE_RATE_HZ,
} from './support/renderPatch';
import { scaleSignal, sliceSignal, subtractSignals } from './support/signal';
import { measureSpectrum } from './support/spectrum';
import { findConstantRuns } from './support/timing';

const LOFI_NOISE = { osc1: { enabled: false }, noise: { mode: 'lofi', level: 1 } };
const WHITE_NOISE = { osc1: { enabled: false }, noise: { mode: 'white', level: 1 } };

/** The register's output as a string of 0 and 1, one character per period of `note`. */
function decodeBits(signal, note) {
  const framesPerBit = SAMPLE_RATE_HZ / getNoteFrequencyHz(note);
  return findConstantRuns(signal)
    .map(({ value, frameCount }) =>
      (value > 0 ? '1' : '0').repeat(Math.round(frameCount / framesPerBit)),
    )
    .join('');
}

describe('lo-fi noise', () => {
  test('has two values, symmetric about zero', () => {
    const values = [...new Set(renderHeldNote(createPatch(LOFI_NOISE), 69).samples)];

    expect(values).toEqual([values[0], -values[0]]);
  });

  test.each([57, 69, 93])('advances once per period of note %d', (note) => {
    const framesPerBit = SAMPLE_RATE_HZ / getNoteFrequencyHz(note);

    const runs = findConstantRuns(renderHeldNote(createPatch(LOFI_NOISE), note));

    const runFrameCounts = runs.map((run) => run.frameCount);
    expectNear(Math.min(...runFrameCounts), framesPerBit, 1);
    for (const frameCount of new Set(runFrameCounts)) {
      expectNear(frameCount, Math.round(frameCount / framesPerBit) * framesPerBit, 1);
    }
  });

  test('repeats after 2¹⁵ − 1 bits', () => {
    const { left } = renderPatch(createPatch(LOFI_NOISE), 4.8, [[0, pressKey(117)]]);

    const bits = decodeBits(sliceSignal(left, 0.05), 117);

    expect(bits.indexOf(bits.slice(0, 64), 1)).toBe(2 ** 15 - 1);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'starts without a DC offset after %d other voices',
    (voiceCount) => {
      const patch = createPatch(LOFI_NOISE, { masterLevel: 0.25 });
      const otherNotes = Array.from({ length: voiceCount }, (_, index) => 60 + index);
      const fifteenBitsSeconds = 15 / 110;

      const voice = subtractSignals(
        renderPatch(patch, fifteenBitsSeconds, [[0, pressKeys([...otherNotes, 45])]]).left,
        renderPatch(patch, fifteenBitsSeconds, [[0, pressKeys(otherNotes)]]).left,
      );

      // 5 to 10 set bits out of 15 give a mean within ±1/3.
      expectNear(measureMean(voice) / measurePeak(voice), 0, 0.35);
    },
  );

  test('has a different seed in each voice', () => {
    const patch = createPatch(LOFI_NOISE);
    const firstVoice = renderHeldNote(patch, 69);

    const secondVoice = subtractSignals(
      renderSteadyState(patch, [pressKeys([40, 69])]),
      renderHeldNote(patch, 40),
    );

    expect(measureLargestDifference(firstVoice, secondVoice)).toBeGreaterThan(VOICE_GAIN);
  });

  test('continues its sequence on the next note', () => {
    const patch = createPatch(LOFI_NOISE, { voiceMode: 'monoRetrig' });
    const sequence = decodeBits(renderPatch(patch, 1.2, [[0, pressKey(69)]]).left, 69);

    const { left } = renderPatch(patch, 1, [
      [0, pressKey(69)],
      [0.5, releaseKey(69)],
      [0.6, pressKey(69)],
    ]);

    const secondNoteBits = decodeBits(sliceSignal(left, 0.65), 69);
    expect(sequence.indexOf(secondNoteBits)).toBeGreaterThan(0.5 * 440);
  });
});

describe('white noise', () => {
  test('is uniformly distributed', () => {
    const { samples } = scaleSignal(renderHeldNote(createPatch(WHITE_NOISE), 69), 1 / VOICE_GAIN);

    for (const threshold of [-0.9, -0.5, 0, 0.5, 0.9]) {
      const fractionBelow = samples.filter((sample) => sample < threshold).length / samples.length;
      expectNear(fractionBelow, (threshold + 1) / 2, 0.02);
    }
  });

  test('has equal power in each quarter of the spectrum', () => {
    const { left } = renderPatch(createPatch(WHITE_NOISE), 1, [[0, pressKey(36)]]);

    const { amplitudes } = measureSpectrum(left);

    const binCount = Math.floor(amplitudes.length / 4);
    const bandLevels = [0, 1, 2, 3].map((index) =>
      Math.hypot(...amplitudes.subarray(index * binCount, (index + 1) * binCount)),
    );
    expectWithinDecibels(Math.max(...bandLevels), Math.min(...bandLevels), 0.5);
  });

  test('is uncorrelated between voices, so eight have √8 times the RMS of one', () => {
    const patch = createPatch(WHITE_NOISE, { masterLevel: 0.25 });

    const chord = renderSteadyState(patch, [pressKeys([60, 61, 62, 63, 64, 65, 66, 67])]);

    expectWithinDecibels(
      measureRms(chord),
      Math.sqrt(8) * measureRms(renderHeldNote(patch, 60)),
      0.3,
    );
  });
});

test.each([
  ['lo-fi', LOFI_NOISE],
  ['white', WHITE_NOISE],
])('%s noise is the same in every new instrument', (_name, overrides) => {
  const patch = createPatch(overrides);

  expect(measureLargestDifference(renderHeldNote(patch, 69), renderHeldNote(patch, 69))).toBe(0);
});
