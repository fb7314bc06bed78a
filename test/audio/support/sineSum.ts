// The double-precision reference for an additive oscillator.
import { measurePeak } from './level';
import { createSignal } from './signal';

const { PI, sin } = Math;

/** Σ levels[n − 1]·sin(n·phase) for n = 1 to `partialCount`. */
export function sumPartials(
  levels: readonly number[],
  phaseRadians: number,
  partialCount = levels.length,
): number {
  let sum = 0;
  for (let index = 0; index < partialCount; index++) {
    sum += levels[index] * sin((index + 1) * phaseRadians);
  }
  return sum;
}

/** 1 / max(1, peak of the waveform). */
export function getNormalizationGain(levels: readonly number[]): number {
  const pointCount = 8192;
  const cycle = createSignal(pointCount, pointCount, (index) =>
    sumPartials(levels, (2 * PI * index) / pointCount),
  );
  return 1 / Math.max(1, measurePeak(cycle));
}
