import { editPatch, pressKey } from './support/actions';
import { expectNear, expectSilence, expectWithinDecibels } from './support/assertions';
import { measurePeak } from './support/level';
import { createPartials, createPatch, createSinglePartial, VOICE_GAIN } from './support/patches';
import { getNoteFrequencyHz } from './support/pitch';
import { renderHeldNote, renderPatch, SAMPLE_RATE_HZ } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { getNormalizationGain } from './support/sineSum';
import { measureAmplitude } from './support/spectrum';
import { findConstantRuns } from './support/timing';

/** 27.5 Hz: each table entry lasts almost seven frames. */
const LOW_NOTE = 21;

function renderLofiNote(partials, note) {
  return renderHeldNote(createPatch({ osc1: { resolution: 'lofi', partials } }), note);
}

/** The number of quantization steps from zero to the peak of `signal`. */
function measureStepsToPeak(signal) {
  const values = [...new Set(signal.samples)].sort((first, second) => first - second);
  const stepSize = Math.min(...values.slice(1).map((value, index) => value - values[index]));
  return measurePeak(signal) / stepSize;
}

test.each([
  [0.04, 1],
  [0.29, 4],
  [0.31, 5],
  [0.97, 15],
])('partial level %d plays as %d/15', (level, expectedStep) => {
  const amplitude = measureAmplitude(renderLofiNote([level], 69), 440);

  expectWithinDecibels(amplitude, (VOICE_GAIN * expectedStep) / 15, 0.1);
});

test('a partial level below half a step is silent', () => {
  expectSilence(renderLofiNote([0.03], 69));
});

test('the waveform changes only at the 256 table positions of a cycle', () => {
  const framesPerEntry = SAMPLE_RATE_HZ / getNoteFrequencyHz(LOW_NOTE) / 256;

  const runFrameCounts = findConstantRuns(renderLofiNote([1], LOW_NOTE)).map(
    (run) => run.frameCount,
  );

  expectNear(Math.min(...runFrameCounts), framesPerEntry, 1);
  for (const frameCount of new Set(runFrameCounts)) {
    expectNear(frameCount, Math.round(frameCount / framesPerEntry) * framesPerEntry, 1);
  }
});

test('the waveform has a depth of 8 bits', () => {
  expectNear(measureStepsToPeak(renderLofiNote([1], LOW_NOTE)), 127.5, 0.51);
});

test('a quiet waveform is quantized at full scale, so it keeps all 8 bits', () => {
  expectNear(measureStepsToPeak(renderLofiNote([1 / 15], LOW_NOTE)), 127.5, 0.51);
});

test('a waveform whose peak exceeds 1 has the same partial level as in modern mode', () => {
  const partials = [1, 1, 1, 1];

  const amplitude = measureAmplitude(renderLofiNote(partials, 69), 440);

  expectWithinDecibels(amplitude, VOICE_GAIN * getNormalizationGain(partials), 0.1);
});

test('the gain rule uses the true peak of 64 partials, which falls between table entries', () => {
  const partials = createPartials(() => 1);
  const patch = createPatch({ osc1: { resolution: 'lofi', partialCount: 64, partials } });

  const amplitude = measureAmplitude(renderHeldNote(patch, 45), 110);

  expectWithinDecibels(amplitude, VOICE_GAIN * getNormalizationGain(partials), 0.2);
});

test('a partial above half the sample rate aliases', () => {
  const partials = createSinglePartial(10);

  const signal = renderLofiNote(partials, 105);

  expectWithinDecibels(measureAmplitude(signal, SAMPLE_RATE_HZ - 10 * 3520), VOICE_GAIN, 0.2);
});

test('partials above partialCount are not sounded', () => {
  const partials = createPartials((partialNumber) => Number(partialNumber > 16));

  expectSilence(renderLofiNote(partials, 45));
});

test('each oscillator has its own resolution', () => {
  const patch = createPatch({
    osc1: { resolution: 'modern', partials: [0.29] },
    osc2: { resolution: 'lofi', partials: [0.29], enabled: true, coarse: 12 },
  });

  const signal = renderHeldNote(patch, 69);

  expectWithinDecibels(measureAmplitude(signal, 440), VOICE_GAIN * 0.29, 0.1);
  expectWithinDecibels(measureAmplitude(signal, 880), (VOICE_GAIN * 4) / 15, 0.1);
});

test('switching to lo-fi and back restores the unquantized level', () => {
  const { left } = renderPatch(createPatch({ osc1: { partials: [0.29] } }), 0.6, [
    [0, pressKey(69)],
    [0.1, editPatch({ osc1: { resolution: 'lofi' } })],
    [0.3, editPatch({ osc1: { resolution: 'modern' } })],
  ]);

  expectWithinDecibels(
    measureAmplitude(sliceSignal(left, 0.2, 0.3), 440),
    (VOICE_GAIN * 4) / 15,
    0.1,
  );
  expectWithinDecibels(measureAmplitude(sliceSignal(left, 0.5), 440), VOICE_GAIN * 0.29, 0.01);
});
