import { measureMean } from './level';
import type { Signal } from './signal';

const { abs } = Math;

/** The time of the first sample whose magnitude exceeds `threshold`; throws if there is none. */
export function findOnsetSeconds({ samples, sampleRateHz }: Signal, threshold = 0): number {
  for (let frame = 0; frame < samples.length; frame++) {
    if (abs(samples[frame]) > threshold) return frame / sampleRateHz;
  }
  throw new RangeError(`no sample exceeds threshold ${threshold}`);
}

/** The time after the last sample whose magnitude exceeds `threshold`; throws if there is none. */
export function findEndSeconds({ samples, sampleRateHz }: Signal, threshold = 0): number {
  for (let frame = samples.length - 1; frame >= 0; frame--) {
    if (abs(samples[frame]) > threshold) return (frame + 1) / sampleRateHz;
  }
  throw new RangeError(`no sample exceeds threshold ${threshold}`);
}

/** The linearly interpolated times, in seconds, at which `signal` rises through `threshold`. */
export function findRisingCrossings({ samples, sampleRateHz }: Signal, threshold = 0): number[] {
  const timesSeconds = [];
  for (let frame = 1; frame < samples.length; frame++) {
    const previous = samples[frame - 1] - threshold;
    const current = samples[frame] - threshold;
    if (previous < 0 && current >= 0) {
      timesSeconds.push((frame - current / (current - previous)) / sampleRateHz);
    }
  }
  return timesSeconds;
}

/** The mean period of a signal that rises through `threshold` once per cycle. */
export function measurePeriodSeconds(signal: Signal, threshold = measureMean(signal)): number {
  const timesSeconds = findRisingCrossings(signal, threshold);
  const cycleCount = timesSeconds.length - 1;
  if (cycleCount < 1) throw new RangeError('signal holds less than one complete cycle');
  return (timesSeconds[cycleCount] - timesSeconds[0]) / cycleCount;
}

/** The runs of equal consecutive samples, without the incomplete first and last ones. */
export function findConstantRuns({ samples }: Signal): { value: number; frameCount: number }[] {
  const runs = [];
  let startFrame = 0;
  for (let frame = 1; frame < samples.length; frame++) {
    if (samples[frame] === samples[startFrame]) continue;
    runs.push({ value: samples[startFrame], frameCount: frame - startFrame });
    startFrame = frame;
  }
  return runs.slice(1);
}
