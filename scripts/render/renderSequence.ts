import { loadNodeInstrument } from '@/dev/engine/loadNodeInstrument';
import { flattenPatch } from '@/src/patch/flatPatch';
import type { Patch } from '@/src/patch/patch';

import type { MidiSequence } from './midiSequence';
import { RenderError } from './RenderError';
import { CHANNEL_COUNT, MAX_FRAME_COUNT } from './wavFile';

export interface RenderSettings {
  sampleRateHz: number;
  blockFrames: number;
  tempoBpm: number;
  tailSeconds: number;
}

function getFrameCount(durationSeconds: number, sampleRateHz: number): number {
  const frameCount = Math.round(durationSeconds * sampleRateHz);
  if (frameCount <= MAX_FRAME_COUNT) return frameCount;
  const minutes = Math.ceil(durationSeconds / 60);
  const maxMinutes = Math.floor(MAX_FRAME_COUNT / sampleRateHz / 60);
  throw new RenderError(
    `the output would last ${minutes} minutes; the limit at ${sampleRateHz} Hz is ${maxMinutes}`,
  );
}

/** Returns interleaved stereo samples. */
export function renderSequence(
  patch: Patch,
  { messages, durationSeconds }: MidiSequence,
  { sampleRateHz, blockFrames, tempoBpm, tailSeconds }: RenderSettings,
): Float32Array {
  const frameCount = getFrameCount(durationSeconds + tailSeconds, sampleRateHz);
  const samples = new Float32Array(frameCount * CHANNEL_COUNT);
  const instrument = loadNodeInstrument(sampleRateHz);
  instrument.setTempo(tempoBpm);
  instrument.loadValues(flattenPatch(patch).values);

  function renderRange(startFrame: number, endFrame: number): void {
    for (let frame = startFrame; frame < endFrame; frame += blockFrames) {
      const { left, right } = instrument.render(Math.min(blockFrames, endFrame - frame));
      for (let index = 0; index < left.length; index++) {
        samples[(frame + index) * CHANNEL_COUNT] = left[index] ?? 0;
        samples[(frame + index) * CHANNEL_COUNT + 1] = right[index] ?? 0;
      }
    }
  }

  // A message takes effect at the start of the next block, so a block ends at every message.
  let renderedFrameCount = 0;
  for (const { timeSeconds, status, data1, data2 } of messages) {
    const messageFrame = Math.round(timeSeconds * sampleRateHz);
    renderRange(renderedFrameCount, messageFrame);
    renderedFrameCount = messageFrame;
    instrument.sendMidiMessage(status, data1, data2);
    // An empty block drains the message queue, which thousands on one frame would overflow.
    instrument.render(0);
  }
  renderRange(renderedFrameCount, frameCount);
  return samples;
}
