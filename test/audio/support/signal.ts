// Global lookups are slow inside Jest's VM, so per-sample loops use module-level bindings.
const { round } = Math;

/** One channel of audio, or a measurement that varies over time. */
export interface Signal {
  samples: Float32Array | Float64Array;
  sampleRateHz: number;
}

/** Evaluates `getSample` at every frame, in double precision. */
export function createSignal(
  frameCount: number,
  sampleRateHz: number,
  getSample: (frame: number) => number,
): Signal {
  const samples = new Float64Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) samples[frame] = getSample(frame);
  return { samples, sampleRateHz };
}

export function getDurationSeconds({ samples, sampleRateHz }: Signal): number {
  return samples.length / sampleRateHz;
}

/** Throws if the range is empty or outside `signal`, so that no assertion passes vacuously. */
export function sliceSignal(
  signal: Signal,
  startSeconds: number,
  endSeconds = getDurationSeconds(signal),
): Signal {
  const { samples, sampleRateHz } = signal;
  const startFrame = round(startSeconds * sampleRateHz);
  const endFrame = round(endSeconds * sampleRateHz);
  if (!(startFrame >= 0 && startFrame < endFrame && endFrame <= samples.length)) {
    throw new RangeError(
      `range ${startSeconds} to ${endSeconds} s is not within 0 to ${getDurationSeconds(signal)} s`,
    );
  }
  return { samples: samples.subarray(startFrame, endFrame), sampleRateHz };
}

export function getSampleAt(signal: Signal, timeSeconds: number): number {
  return sliceSignal(signal, timeSeconds).samples[0];
}

export function scaleSignal({ samples, sampleRateHz }: Signal, gain: number): Signal {
  return createSignal(samples.length, sampleRateHz, (frame) => samples[frame] * gain);
}

export function subtractSignals(minuend: Signal, subtrahend: Signal): Signal {
  const frameCount = minuend.samples.length;
  if (frameCount !== subtrahend.samples.length) {
    throw new RangeError(`frame counts differ: ${frameCount} and ${subtrahend.samples.length}`);
  }
  return createSignal(
    frameCount,
    minuend.sampleRateHz,
    (frame) => minuend.samples[frame] - subtrahend.samples[frame],
  );
}
