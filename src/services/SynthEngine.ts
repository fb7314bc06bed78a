import type { ParameterChange, ParameterValues } from '@/src/patch/flatPatch';

/** What host state holds beside the parameter values. */
export interface PatchMetadata {
  /** An empty string when the patch belongs to no preset. */
  presetId: string;
  presetName: string;
  hasUnsavedChanges: boolean;
  /** One id per route slot; an empty string where none is assigned. */
  routeIds: readonly string[];
}

export interface EnginePatch extends PatchMetadata {
  values: ParameterValues;
}

export interface MeterLevels {
  /** Linear peak amplitudes since the previous `getMeterLevels` call. */
  leftPeak: number;
  rightPeak: number;
  activeVoiceCount: number;
}

export interface MidiDevice {
  /** CoreMIDI's unique id, in decimal. */
  id: string;
  name: string;
}

export interface MidiMessage {
  status: number;
  data1: number;
  data2: number;
}

export type AudioStatus =
  | { state: 'stopped' }
  | { state: 'running'; sampleRateHz: number; bufferFrames: number }
  | { state: 'failed'; reason: string };

export type BufferFrames = 128 | 256 | 512;

/** Changes that start natively. They are coalesced, and a call from JavaScript is never echoed. */
export interface SynthEngineEvents {
  /** Host automation changed parameters. */
  parametersChanged: { changes: ParameterChange[] };
  /** The host restored state or selected a factory preset. */
  patchReplaced: EnginePatch;
  /** The notes that are down or latched by Hold, from any source, in ascending order. */
  activeNotesChanged: { notes: number[] };
  /** A message from hardware or a host passed the channel filter. */
  midiMessageReceived: MidiMessage;
  /** Plug-in only: the tempo in use changed. */
  tempoChanged: { tempoBpm: number };
  midiDevices: { devices: MidiDevice[] };
  /** The engine has already released its notes. */
  midiDisconnected: MidiDevice;
  /** The engine silences its voices at `began` and restarts itself at `ended`. */
  interrupted: { phase: 'began' | 'ended' };
  audioStatusChanged: AudioStatus;
}

export interface Subscription {
  remove(): void;
}

/** The engine calls that playing needs with the least latency. */
export interface NoteInput {
  /** `velocity` is 1 to 127. */
  noteOn(note: number, velocity: number): void;
  noteOff(note: number): void;
  /** Bypasses the channel filter. */
  sendMidiMessage(status: number, data1: number, data2: number): void;
}

/** One instance of the native engine. Methods are synchronous unless they return a promise. */
export interface SynthEngine extends NoteInput {
  /** Ends all notes, including those that the sustain pedal or Hold keeps. */
  allNotesOff(): void;
  /** Panic: mutes notes and echoes in at most 10 ms. */
  allSoundOff(): void;
  /** While enabled, released keys keep sounding, independently of the sustain pedal. */
  setHold(isEnabled: boolean): void;

  /** Loads a patch, fading out voices and echoes. */
  setPatch(patch: EnginePatch): void;
  getPatch(): EnginePatch;
  /** Edits one value; notes keep sounding. */
  setParameter(address: number, value: number): void;
  setPatchMetadata(metadata: PatchMetadata): void;
  /** Bracket a drag, so that a host records touch and release. */
  beginParameterGesture(address: number): void;
  endParameterGesture(address: number): void;

  getMeterLevels(): MeterLevels;
  /** The tempo in use: the host's in the plug-in, or 120 BPM when it gives none. */
  getTempo(): number;

  addListener<EventName extends keyof SynthEngineEvents>(
    eventName: EventName,
    listener: (event: SynthEngineEvents[EventName]) => void,
  ): Subscription;

  // The plug-in view never calls the methods below; its host owns audio and MIDI.

  setTempo(tempoBpm: number): void;
  setBuffer(bufferFrames: BufferFrames): void;
  setIaa(isEnabled: boolean): void;
  /** `channel` is 1 to 16, or 0 for omni. */
  setMidiChannel(channel: number): void;
  /** Every source whose id is not in `deviceIds` plays, including one that connects later. */
  setDisabledMidiSources(deviceIds: readonly string[]): void;
  getMidiDevices(): MidiDevice[];
  getAudioStatus(): AudioStatus;
  /** Starts audio, or retries after a failure. The result arrives as `audioStatusChanged`. */
  startAudio(): void;
  presentBluetoothPairing(): Promise<'presented' | 'permissionDenied'>;
}
