// Time-domain level measurements. A NaN sample makes each result NaN, which fails any comparison.
import { createSignal, subtractSignals, type Signal } from './signal';

const { abs, log10, max, PI, sin, sqrt } = Math;

export function convertToDecibels(gain: number): number {
  return 20 * log10(gain);
}

export function convertToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measurePeak({ samples }: Signal): number {
  let peak = 0;
  for (let frame = 0; frame < samples.length; frame++) peak = max(peak, abs(samples[frame]));
  return peak;
}

export function measureMean({ samples }: Signal): number {
  let sum = 0;
  for (let frame = 0; frame < samples.length; frame++) sum += samples[frame];
  return sum / samples.length;
}

export function measureRms({ samples }: Signal): number {
  let energy = 0;
  for (let frame = 0; frame < samples.length; frame++) energy += samples[frame] * samples[frame];
  return sqrt(energy / samples.length);
}

/** The largest absolute difference between consecutive samples. */
export function measureLargestStep({ samples }: Signal): number {
  let largestStep = 0;
  for (let frame = 1; frame < samples.length; frame++) {
    largestStep = max(largestStep, abs(samples[frame] - samples[frame - 1]));
  }
  return largestStep;
}

export function measureLargestDifference(first: Signal, second: Signal): number {
  return measurePeak(subtractSignals(first, second));
}

/**
 * The amplitude at every frame of a single sine of constant `frequencyHz`, from the Teager-Kaiser
 * identity x[n]² − x[n−1]·x[n+1] = A²·sin²(ω). The first and last frames repeat their neighbors.
 */
export function measureSineEnvelope(signal: Signal, frequencyHz: number): Signal {
  const { samples, sampleRateHz } = signal;
  const lastFrame = samples.length - 1;
  const scale = 1 / sin((2 * PI * frequencyHz) / sampleRateHz);
  const envelope = createSignal(
    samples.length,
    sampleRateHz,
    (frame) =>
      scale * sqrt(abs(samples[frame] * samples[frame] - samples[frame - 1] * samples[frame + 1])),
  );
  envelope.samples[0] = envelope.samples[1];
  envelope.samples[lastFrame] = envelope.samples[lastFrame - 1];
  return envelope;
}
