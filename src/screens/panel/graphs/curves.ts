// The curves that the panel draws, as points in a unit square with y pointing up.
import type { Point } from '@/src/components/svgPaths';
import type { Envelope, LfoShape, NoiseMode } from '@/src/patch/patch';

const CURVE_SEGMENT_COUNT = 48;
const SUSTAIN_WIDTH = 0.2;
const ENVELOPE_CURVATURE = 5;
const LOFI_NOISE_STEP_COUNT = 40;
const WHITE_NOISE_POINT_COUNT = 140;

function sampleCurve(getPoint: (progress: number) => Point): Point[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
    getPoint(index / CURVE_SEGMENT_COUNT),
  );
}

function createStepPoints(levels: readonly number[]): Point[] {
  return levels.flatMap((level, index): Point[] => [
    [index / levels.length, level],
    [(index + 1) / levels.length, level],
  ]);
}

function createFallPoints([startX, startY]: Point, [endX, endY]: Point): Point[] {
  const floor = Math.exp(-ENVELOPE_CURVATURE);
  return sampleCurve((progress) => {
    const remainder = (Math.exp(-ENVELOPE_CURVATURE * progress) - floor) / (1 - floor);
    return [startX + (endX - startX) * progress, endY + (startY - endY) * remainder];
  });
}

/** Segment widths follow the square roots of their durations, so that short ones stay visible. */
export function createEnvelopePoints({ attackMs, decayMs, sustain, releaseMs }: Envelope): Point[] {
  const getWeight = (durationMs: number) => Math.sqrt(Math.max(1, durationMs));
  const widthPerWeight =
    (1 - SUSTAIN_WIDTH) / (getWeight(attackMs) + getWeight(decayMs) + getWeight(releaseMs));
  const peakX = getWeight(attackMs) * widthPerWeight;
  const sustainX = peakX + getWeight(decayMs) * widthPerWeight;
  return [
    [0, 0],
    ...createFallPoints([peakX, 1], [sustainX, sustain]),
    ...createFallPoints([sustainX + SUSTAIN_WIDTH, sustain], [1, 0]),
  ];
}

const LFO_CYCLES: Record<LfoShape, readonly Point[]> = {
  sine: sampleCurve((phase) => [phase, (1 + Math.sin(2 * Math.PI * phase)) / 2]),
  triangle: [
    [0, 0.5],
    [0.25, 1],
    [0.75, 0],
    [1, 0.5],
  ],
  saw: [
    [0, 0],
    [1, 1],
    [1, 0],
  ],
  square: [[0, 0], ...createStepPoints([1, 0]), [1, 1]],
  sampleHold: createStepPoints([0.35, 1, 0, 0.65]),
};

export function createLfoPoints(shape: LfoShape, cycleCount: number): Point[] {
  return Array.from({ length: cycleCount }).flatMap((_, cycleIndex) =>
    LFO_CYCLES[shape].map(([phase, y]): Point => [(cycleIndex + phase) / cycleCount, y]),
  );
}

/** A fixed sequence, uniform in [-1, 1), from a linear congruential generator. */
function createNoiseSamples(sampleCount: number): number[] {
  let state = 1;
  return Array.from({ length: sampleCount }, () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  });
}

/** Depicts the noise at `level`: two-valued steps for lo-fi, and uniform values for white. */
export function createNoisePoints(mode: NoiseMode, level: number): Point[] {
  const getY = (sample: number) => (1 + sample * level) / 2;
  if (mode === 'lofi') {
    return createStepPoints(createNoiseSamples(LOFI_NOISE_STEP_COUNT).map(Math.sign).map(getY));
  }
  return createNoiseSamples(WHITE_NOISE_POINT_COUNT).map((sample, index) => [
    index / (WHITE_NOISE_POINT_COUNT - 1),
    getY(sample),
  ]);
}
