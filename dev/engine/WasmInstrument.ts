import type { ParameterChange, ParameterValues } from '@/src/patch/flatPatch';
import type {
  EnginePatch,
  MeterLevels,
  MidiMessage,
  PatchMetadata,
} from '@/src/services/SynthEngine';

import { readStagedPatch, writeStagedMetadata, writeStagedValues } from './stagedPatch';
import {
  instantiateWasmModule,
  readTransferBuffer,
  writeTransferBuffer,
  type WasmExports,
} from './wasmModule';

/** The host's musical context at the first frame of a buffer. */
export interface HostTiming {
  tempoBpm?: number;
  /** The song position in quarter notes. */
  beatPosition?: number;
  isPlaying?: boolean;
}

/** What changed natively between two polls. */
export interface Notifications {
  replacedPatch?: EnginePatch;
  parameterChanges: ParameterChange[];
  activeNotes?: number[];
  midiMessages: MidiMessage[];
  tempoBpm?: number;
}

/** A MIDI 1.0 message as a Universal MIDI Packet, the form in which iOS delivers it. */
function encodeMidiWord({ status, data1, data2 }: MidiMessage): number {
  return 0x2000_0000 | (status << 16) | (data1 << 8) | data2;
}

/**
 * One `toliman::Instrument` in its own WebAssembly instance; host/Instrument.h documents the
 * methods. An AudioWorklet has no `TextEncoder`, so it cannot call those that carry metadata.
 */
export class WasmInstrument {
  private readonly wasm: WasmExports;
  private notifications: Notifications = { parameterChanges: [], midiMessages: [] };

  constructor(wasmModule: WebAssembly.Module) {
    this.wasm = instantiateWasmModule(wasmModule, {
      onPatchReplaced: () => {
        this.notifications.replacedPatch = this.getPatch();
      },
      onParameterChanged: (address, value) => {
        this.notifications.parameterChanges.push({ address, value });
      },
      onActiveNotesChanged: (notesPointer, noteCount) => {
        const notes = new Int32Array(this.wasm.memory.buffer, notesPointer, noteCount);
        this.notifications.activeNotes = Array.from(notes);
      },
      onMidiMessage: (status, data1, data2) => {
        this.notifications.midiMessages.push({ status, data1, data2 });
      },
      onTempoChanged: (tempoBpm) => {
        this.notifications.tempoBpm = tempoBpm;
      },
    });
  }

  allocateRenderResources(sampleRateHz: number): void {
    this.wasm.allocateRenderResources(sampleRateHz);
  }

  deallocateRenderResources(): void {
    this.wasm.deallocateRenderResources();
  }

  scheduleMidiBytes(frameOffset: number, bytes: ArrayLike<number>): void {
    writeTransferBuffer(this.wasm, bytes);
    this.wasm.scheduleMidiBytes(frameOffset);
  }

  scheduleMidiMessage(frameOffset: number, message: MidiMessage): void {
    this.wasm.scheduleMidiWord(frameOffset, encodeMidiWord(message));
  }

  scheduleParameter(frameOffset: number, address: number, value: number, rampFrameCount = 0): void {
    this.wasm.scheduleParameter(frameOffset, address, value, rampFrameCount);
  }

  /** Renders one host buffer into new arrays. */
  render(frameCount: number, timing: HostTiming = {}): { left: Float32Array; right: Float32Array } {
    const { tempoBpm = NaN, beatPosition = NaN, isPlaying = false } = timing;
    this.wasm.render(frameCount, tempoBpm, beatPosition, isPlaying);
    const samples = new Float32Array(readTransferBuffer(this.wasm));
    return { left: samples.subarray(0, frameCount), right: samples.subarray(frameCount) };
  }

  /** An edit from the interface. `scheduleParameter` is the host's counterpart. */
  setParameter(address: number, value: number): void {
    this.wasm.setParameter(address, value);
  }

  getParameter(address: number): number {
    return this.wasm.getParameter(address);
  }

  setTempo(tempoBpm: number): void {
    this.wasm.setTempo(tempoBpm);
  }

  getTempo(): number {
    return this.wasm.getTempo();
  }

  /** Returns the peaks since the previous call. */
  getMeterLevels(): MeterLevels {
    this.wasm.takeMeterLevels();
    const fields = new DataView(readTransferBuffer(this.wasm));
    return {
      leftPeak: fields.getFloat32(0, true),
      rightPeak: fields.getFloat32(4, true),
      activeVoiceCount: fields.getInt32(8, true),
    };
  }

  isIdle(): boolean {
    return this.wasm.isIdle() === 1;
  }

  noteOn(note: number, velocity: number): void {
    this.wasm.noteOn(note, velocity);
  }

  noteOff(note: number): void {
    this.wasm.noteOff(note);
  }

  sendMidiMessage(status: number, data1: number, data2: number): void {
    this.wasm.sendMidiMessage(status, data1, data2);
  }

  setHold(isEnabled: boolean): void {
    this.wasm.setHold(isEnabled);
  }

  allNotesOff(): void {
    this.wasm.allNotesOff();
  }

  allSoundOff(): void {
    this.wasm.allSoundOff();
  }

  receiveMidiMessage(sourceId: number, message: MidiMessage): void {
    this.wasm.receiveMidiWord(sourceId, encodeMidiWord(message));
  }

  setMidiChannel(channel: number): void {
    this.wasm.setMidiChannel(channel);
  }

  setDisabledMidiSources(sourceIds: readonly number[]): void {
    writeTransferBuffer(this.wasm, new Uint8Array(Int32Array.from(sourceIds).buffer));
    this.wasm.setDisabledMidiSources();
  }

  disconnectMidiSource(sourceId: number): void {
    this.wasm.disconnectMidiSource(sourceId);
  }

  setPatch(patch: EnginePatch): void {
    writeStagedValues(this.wasm, patch.values);
    writeStagedMetadata(this.wasm, patch);
    this.wasm.loadStagedPatch();
  }

  /** Loads a patch that has the Init patch's metadata. */
  loadValues(values: ParameterValues): void {
    this.wasm.stageInitPatch();
    writeStagedValues(this.wasm, values);
    this.wasm.loadStagedPatch();
  }

  getPatch(): EnginePatch {
    this.wasm.stageCurrentPatch();
    return readStagedPatch(this.wasm);
  }

  setPatchMetadata(metadata: PatchMetadata): void {
    writeStagedMetadata(this.wasm, metadata);
    this.wasm.loadStagedMetadata();
  }

  saveState(): Uint8Array {
    this.wasm.saveState();
    return new Uint8Array(readTransferBuffer(this.wasm));
  }

  restoreState(state: Uint8Array): boolean {
    writeTransferBuffer(this.wasm, state);
    return this.wasm.restoreState() === 1;
  }

  pollNotifications(): Notifications {
    this.notifications = { parameterChanges: [], midiMessages: [] };
    this.wasm.pollNotifications();
    return this.notifications;
  }
}
