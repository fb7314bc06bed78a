import { loadNodeInstrument, loadUnallocatedNodeInstrument } from '@/dev/engine/loadNodeInstrument';
import type { HostTiming, WasmInstrument } from '@/dev/engine/WasmInstrument';
import { loadPatch } from '@/test/audio/support/actions';
import { createPatch, type PatchOverrides } from '@/test/audio/support/patches';
import { SAMPLE_RATE_HZ } from '@/test/audio/support/renderPatch';
import { sliceSignal, type Signal } from '@/test/audio/support/signal';

interface BufferOptions {
  /** The rate that the instrument's render resources were allocated for. */
  sampleRateHz?: number;
  timing?: HostTiming;
}

/** An allocated instrument that plays `createPatch(...overrides)`. */
export function createInstrument(...overrides: PatchOverrides[]): WasmInstrument {
  const instrument = loadNodeInstrument(SAMPLE_RATE_HZ);
  loadPatch(createPatch(...overrides))(instrument);
  return instrument;
}

/** Saves the host project and opens it again: instantiate, restore, then allocate. */
export function reopenInstrument(instrument: WasmInstrument): WasmInstrument {
  const reopenedInstrument = loadUnallocatedNodeInstrument();
  reopenedInstrument.restoreState(instrument.saveState());
  reopenedInstrument.allocateRenderResources(SAMPLE_RATE_HZ);
  return reopenedInstrument;
}

/** The left channel of one host buffer. */
export function renderBuffer(
  instrument: WasmInstrument,
  durationSeconds: number,
  { sampleRateHz = SAMPLE_RATE_HZ, timing }: BufferOptions = {},
): Signal {
  const { left } = instrument.render(Math.round(durationSeconds * sampleRateHz), timing);
  return { samples: left, sampleRateHz };
}

/** Starts `note` from the host's MIDI and renders it, without the attack. */
export function renderHostNote(
  instrument: WasmInstrument,
  note: number,
  durationSeconds = 0.3,
  options?: BufferOptions,
): Signal {
  instrument.scheduleMidiBytes(0, [0x90, note, 127]);
  return sliceSignal(renderBuffer(instrument, durationSeconds, options), 0.05);
}
