import { expectNear, expectWithinDecibels } from './assertions';
import { convertToGain, measurePeak, measureSineEnvelope } from './level';
import { getNoteFrequencyHz, measureNoteAt } from './pitch';
import { createSignal, getSampleAt, sliceSignal } from './signal';
import {
  measureAmplitude,
  measureLargestSpur,
  measureSoundingNotes,
  measureStrongestFrequencyHz,
} from './spectrum';

function createSineSum(...components) {
  return createSignal(12_000, 48_000, (frame) =>
    components.reduce(
      (sum, [frequencyHz, amplitude]) =>
        sum + amplitude * Math.sin((2 * Math.PI * frequencyHz * frame) / 48_000),
      0,
    ),
  );
}

test('measureAmplitude reads a weak component beside a strong one', () => {
  const signal = createSineSum([1000.3, 1], [1100.7, 1e-6]);

  expectWithinDecibels(measureAmplitude(signal, 1100.7), 1e-6, 0.01);
});

test('measureLargestSpur finds an unexpected component at −110 dB', () => {
  const signal = createSineSum([1000.3, 1], [1100.7, convertToGain(-110)]);

  expectWithinDecibels(measureLargestSpur(signal, [1000.3]), convertToGain(-110), 0.5);
});

test('measureStrongestFrequencyHz interpolates between bins', () => {
  const signal = createSineSum([300, 0.5], [1000.3, 1]);

  expectNear(measureStrongestFrequencyHz(signal), 1000.3, 0.01);
});

test('measureSoundingNotes separates adjacent semitones', () => {
  const signal = createSineSum([getNoteFrequencyHz(72), 0.2], [getNoteFrequencyHz(73), 0.02]);

  expect(measureSoundingNotes(signal)).toEqual([72, 73]);
});

test('measureNoteAt reads a fractional pitch', () => {
  const signal = createSineSum([getNoteFrequencyHz(60.25), 1]);

  expectNear(measureNoteAt(signal, 0.1), 60.25, 1e-4);
});

test('measureSineEnvelope reads the amplitude at a zero crossing', () => {
  const envelope = measureSineEnvelope(createSineSum([1000, 0.3]), 1000);

  expectNear(getSampleAt(envelope, 0.1), 0.3, 1e-9);
});

test('measurePeak propagates NaN', () => {
  expect(measurePeak({ samples: Float32Array.of(0, NaN, 1), sampleRateHz: 48_000 })).toBeNaN();
});

test('sliceSignal rejects a range beyond the end', () => {
  expect(() => sliceSignal(createSineSum(), 0.2, 0.3)).toThrow(RangeError);
});
