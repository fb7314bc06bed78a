// Momentary loudness according to ITU-R BS.1770: K-weighted power over 400 ms, without gating.
import type { Signal } from '@/test/audio/support/signal';

const { log10, max } = Math;

interface StereoSignal {
  left: Signal;
  right: Signal;
}

type Biquad = [b0: number, b1: number, b2: number, a1: number, a2: number];

/** The rate at which the standard gives the two K-weighting stages. */
const SAMPLE_RATE_HZ = 48_000;
const HIGH_SHELF: Biquad = [
  1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585,
];
const HIGH_PASS: Biquad = [1, -2, 1, -1.99004745483398, 0.99007225036621];

const WINDOW_FRAMES = 0.4 * SAMPLE_RATE_HZ;
/** Cancels the gain of the K-weighting at 997 Hz. */
const OFFSET_DECIBELS = -0.691;

function applyBiquad(input: Signal['samples'], [b0, b1, b2, a1, a2]: Biquad): Float64Array {
  const output = new Float64Array(input.length);
  let state1 = 0;
  let state2 = 0;
  for (let frame = 0; frame < input.length; frame++) {
    output[frame] = b0 * input[frame] + state1;
    state1 = b1 * input[frame] - a1 * output[frame] + state2;
    state2 = b2 * input[frame] - a2 * output[frame];
  }
  return output;
}

function applyKWeighting({ samples, sampleRateHz }: Signal): Float64Array {
  if (sampleRateHz !== SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz is ${sampleRateHz}; expected ${SAMPLE_RATE_HZ}`);
  }
  return applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS);
}

/** The loudest 400 ms window at any frame. Time before the first frame counts as silence. */
export function measureMaxMomentaryLufs(signal: StereoSignal): number {
  const left = applyKWeighting(signal.left);
  const right = applyKWeighting(signal.right);
  const getEnergy = (frame: number) => left[frame] * left[frame] + right[frame] * right[frame];

  let windowEnergy = 0;
  let maxWindowEnergy = 0;
  for (let frame = 0; frame < left.length; frame++) {
    windowEnergy += getEnergy(frame);
    if (frame >= WINDOW_FRAMES) windowEnergy -= getEnergy(frame - WINDOW_FRAMES);
    maxWindowEnergy = max(maxWindowEnergy, windowEnergy);
  }
  return OFFSET_DECIBELS + 10 * log10(maxWindowEnergy / WINDOW_FRAMES);
}
