import type { Point } from '@/src/components/svgPaths';

/** Five samples per cycle of the 64th partial. */
const SAMPLE_COUNT = 320;

const SINE_TABLE = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) =>
  Math.sin((2 * Math.PI * sampleIndex) / SAMPLE_COUNT),
);

function sumPartials(levels: readonly number[], sampleIndex: number): number {
  let sum = 0;
  for (let index = 0; index < levels.length; index++) {
    sum += (levels[index] ?? 0) * (SINE_TABLE[((index + 1) * sampleIndex) % SAMPLE_COUNT] ?? 0);
  }
  return sum;
}

/** One period in the unit square, centered on y = 0.5. A peak above 1 is scaled to 1. */
export function createWaveformPoints(levels: readonly number[]): Point[] {
  const firstHalf = Array.from({ length: SAMPLE_COUNT / 2 }, (_, sampleIndex) =>
    sumPartials(levels, sampleIndex),
  );
  // A sum of sines is odd: the second half is the first, reversed and negated.
  const samples = [...firstHalf, 0, ...firstHalf.map((sample) => -sample).reverse()];
  const peak = Math.max(1, ...samples);
  return samples.map((sample, sampleIndex) => [
    sampleIndex / SAMPLE_COUNT,
    (1 + sample / peak) / 2,
  ]);
}
