import { editPatch, pressKey } from './support/actions';
import { expectSilence, expectWithinDecibels } from './support/assertions';
import { convertToDecibels, measurePeak } from './support/level';
import { createPartials, createPatch, createSinglePartial, VOICE_GAIN } from './support/patches';
import { getNoteFrequencyHz } from './support/pitch';
import { renderHeldNote, renderPatch, SAMPLE_RATE_HZ } from './support/renderPatch';
import { createSignal, sliceSignal, subtractSignals } from './support/signal';
import { getNormalizationGain, sumPartials } from './support/sineSum';
import { measureAmplitude, measureLargestSpur } from './support/spectrum';

const EQUAL_PARTIALS = createPartials(() => 1);
const EQUAL_PARTIALS_PATCH = createPatch({ osc1: { partialCount: 64, partials: EQUAL_PARTIALS } });
const PARTIAL_AMPLITUDE = VOICE_GAIN * getNormalizationGain(EQUAL_PARTIALS);
const MAX_SPUR_DB = -100;

function getFrequenciesBelowNyquistHz(note, sampleRateHz) {
  return createPartials((partialNumber) => partialNumber * getNoteFrequencyHz(note)).filter(
    (frequencyHz) => frequencyHz < sampleRateHz / 2,
  );
}

test('acceptance 3: partial 20 is silent at 16 partials and sounds at 32', () => {
  const partials = createSinglePartial(20).with(0, 1);

  const { left } = renderPatch(createPatch({ osc1: { partialCount: 64, partials } }), 1, [
    [0, pressKey(57)],
    [0.1, editPatch({ osc1: { partialCount: 16 } })],
    [0.5, editPatch({ osc1: { partialCount: 32 } })],
  ]);

  const expectedAmplitude = VOICE_GAIN * getNormalizationGain(partials);
  expect(measureAmplitude(sliceSignal(left, 0.25, 0.5), 20 * 220)).toBeLessThan(1e-6);
  expectWithinDecibels(measureAmplitude(sliceSignal(left, 0.75), 20 * 220), expectedAmplitude, 0.1);
});

describe.each(['osc1', 'osc2'])('%s', (oscName) => {
  test.each([16, 32, 64])('partialCount %d sounds exactly that many partials', (partialCount) => {
    const patch = createPatch(
      { osc1: { enabled: false } },
      { [oscName]: { enabled: true, partialCount, partials: EQUAL_PARTIALS } },
    );

    const signal = renderHeldNote(patch, 45);

    expect(
      createPartials((partialNumber) => measureAmplitude(signal, 110 * partialNumber) > 1e-6),
    ).toEqual(createPartials((partialNumber) => partialNumber <= partialCount));
  });
});

test('the waveform is Σ partials[n]·sin(2π·n·f₀·t)', () => {
  const partials = [0.4, 0.3, 0, 0.2, 0.1];

  const { left } = renderPatch(createPatch({ osc1: { partials } }), 0.05, [[0, pressKey(69)]]);

  const expectedSignal = createSignal(
    left.samples.length,
    SAMPLE_RATE_HZ,
    (frame) => VOICE_GAIN * sumPartials(partials, (2 * Math.PI * 440 * frame) / SAMPLE_RATE_HZ),
  );
  expect(measurePeak(sliceSignal(subtractSignals(left, expectedSignal), 0.01))).toBeLessThan(1e-4);
});

describe.each([22_050, 44_100, 48_000, 96_000, 192_000])('at %d Hz', (sampleRateHz) => {
  const notes = [36, 60, 72, 84, 96, 108, 120];

  test.each(notes)('note %d sounds every partial below Nyquist within 0.1 dB', (note) => {
    const signal = renderHeldNote(EQUAL_PARTIALS_PATCH, note, { sampleRateHz });

    for (const frequencyHz of getFrequenciesBelowNyquistHz(note, sampleRateHz)) {
      expectWithinDecibels(measureAmplitude(signal, frequencyHz), PARTIAL_AMPLITUDE, 0.1);
    }
  });

  test.each(notes)('note %d has no alias or other spur above −100 dB', (note) => {
    const signal = renderHeldNote(EQUAL_PARTIALS_PATCH, note, { sampleRateHz });

    const spur = measureLargestSpur(signal, getFrequenciesBelowNyquistHz(note, sampleRateHz));

    expect(convertToDecibels(spur / PARTIAL_AMPLITUDE)).toBeLessThanOrEqual(MAX_SPUR_DB);
  });
});

test('the highest sounding partial of every note has no spur above −100 dB', () => {
  const spursDb = Array.from({ length: 128 }, (_, note) => {
    const frequenciesHz = getFrequenciesBelowNyquistHz(note, SAMPLE_RATE_HZ);
    const partials = createSinglePartial(frequenciesHz.length);
    const signal = renderHeldNote(createPatch({ osc1: { partialCount: 64, partials } }), note);
    return convertToDecibels(measureLargestSpur(signal, frequenciesHz.slice(-1)) / VOICE_GAIN);
  });

  expect(Math.max(...spursDb)).toBeLessThanOrEqual(MAX_SPUR_DB);
});

describe('partial 50 of 440 Hz, at 22000 Hz,', () => {
  const patch = createPatch({ osc1: { partialCount: 64, partials: createSinglePartial(50) } });

  test('is muted exactly at half the sample rate', () => {
    expectSilence(renderHeldNote(patch, 69, { sampleRateHz: 44_000 }));
  });

  test('has its full level 5 Hz below half the sample rate', () => {
    const signal = renderHeldNote(patch, 69, { sampleRateHz: 44_010 });

    expectWithinDecibels(measurePeak(signal), VOICE_GAIN, 0.1);
  });
});

test.each([
  ['half the sample rate', 12],
  ['the sample rate', 24],
])('a fundamental above %s is silent', (_name, coarse) => {
  expectSilence(renderHeldNote(createPatch({ osc1: { coarse } }), 127));
});
