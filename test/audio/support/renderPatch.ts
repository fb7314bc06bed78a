import { loadNodeInstrument } from '@/dev/engine/loadNodeInstrument';
import type { HostTiming, WasmInstrument } from '@/dev/engine/WasmInstrument';
import type { Patch } from '@/src/patch/patch';

import { loadPatch, pressKey, type Action } from './actions';
import { sliceSignal, type Signal } from './signal';

export const SAMPLE_RATE_HZ = 48_000;

/** Longer than the shortest attack and than any parameter smoothing. */
const SETTLING_SECONDS = 0.05;

export type TimedEvent = [timeSeconds: number, ...actions: Action[]];

export interface RenderOptions {
  sampleRateHz?: number;
  blockFrames?: number;
  /** The host's tempo and transport at the start of each block. */
  getHostTiming?: (timeSeconds: number) => HostTiming;
}

export interface Rendering {
  left: Signal;
  right: Signal;
  /** After the last frame. */
  activeVoiceCount: number;
  instrument: WasmInstrument;
}

/** Plays `events` on a new instrument. Each takes effect at the frame nearest to its time. */
export function renderPatch(
  patch: Patch,
  durationSeconds: number,
  events: TimedEvent[],
  { sampleRateHz = SAMPLE_RATE_HZ, blockFrames = 1024, getHostTiming }: RenderOptions = {},
): Rendering {
  const instrument = loadNodeInstrument(sampleRateHz);
  const left = new Float32Array(Math.round(durationSeconds * sampleRateHz));
  const right = new Float32Array(left.length);
  let frame = 0;

  function renderUntil(timeSeconds: number): void {
    const endFrame = Math.round(timeSeconds * sampleRateHz);
    while (frame < endFrame) {
      const frameCount = Math.min(blockFrames, endFrame - frame);
      const block = instrument.render(frameCount, getHostTiming?.(frame / sampleRateHz));
      left.set(block.left, frame);
      right.set(block.right, frame);
      frame += frameCount;
    }
  }

  loadPatch(patch)(instrument);
  for (const [timeSeconds, ...actions] of events.toSorted(([first], [second]) => first - second)) {
    if (timeSeconds >= durationSeconds) {
      throw new RangeError(`event at ${timeSeconds} s is not before the end, ${durationSeconds} s`);
    }
    renderUntil(timeSeconds);
    actions.forEach((action) => action(instrument));
  }
  renderUntil(durationSeconds);

  return {
    left: { samples: left, sampleRateHz },
    right: { samples: right, sampleRateHz },
    activeVoiceCount: instrument.getMeterLevels().activeVoiceCount,
    instrument,
  };
}

/** A quarter second of the left channel, once `actions` at time 0 have settled. */
export function renderSteadyState(
  patch: Patch,
  actions: Action[],
  options?: RenderOptions,
): Signal {
  const { left } = renderPatch(patch, SETTLING_SECONDS + 0.25, [[0, ...actions]], options);
  return sliceSignal(left, SETTLING_SECONDS);
}

export function renderHeldNote(patch: Patch, note: number, options?: RenderOptions): Signal {
  return renderSteadyState(patch, [pressKey(note)], options);
}
