import type { Point } from '@/src/components/svgPaths';

/** Five samples per cycle of the 64th partial. */
const SAMPLE_COUNT = 320;

const SINE_TABLE = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) =>
  Math.sin((2 * Math.PI * sampleIndex) / SAMPLE_COUNT),
);

function sumPartials(levels: readonly number[], sampleIndex: number): number {
  return levels.reduce(
    (sum, level, index) =>
      sum + level * (SINE_TABLE[((index + 1) * sampleIndex) % SAMPLE_COUNT] ?? 0),
    0,
  );
}

/** One period in the unit square, with zero at y = 0.5. As in the engine, a peak above 1 is scaled to 1. */
export function createWaveformPoints(levels: readonly number[]): Point[] {
  const samples = Array.from({ length: SAMPLE_COUNT + 1 }, (_, sampleIndex) =>
    sumPartials(levels, sampleIndex),
  );
  // A sum of sines is odd, so its maximum is also its peak magnitude.
  const peak = Math.max(1, ...samples);
  return samples.map((sample, sampleIndex) => [
    sampleIndex / SAMPLE_COUNT,
    (1 + sample / peak) / 2,
  ]);
}
