import type {
  MidiDevice,
  MidiMessage,
  Subscription,
  SynthEngine,
} from '@/src/services/SynthEngine';

import type { HostTransport } from './workletProtocol';

/** Causes what the operating system causes on a device. */
export interface DeviceSimulation {
  connectMidiDevice(device: MidiDevice): void;
  disconnectMidiDevice(deviceId: string): void;
  /** Passes through the engine's channel filter and its list of disabled sources. */
  sendMidiFromDevice(deviceId: string, message: MidiMessage): void;
  setBluetoothPermission(isGranted: boolean): void;
  beginInterruption(): void;
  endInterruption(): void;
  /** Stops audio with the status `failed`. The next `startAudio` succeeds. */
  failAudio(reason: string): void;
}

export interface ParameterGesture {
  address: number;
  phase: 'began' | 'ended';
}

/** What an Audio Unit host does with an instance. */
interface HostControls {
  setTransport(transport: HostTransport): void;
  automateParameter(address: number, value: number, rampSeconds?: number): void;
  sendMidi(message: MidiMessage): void;
  saveState(): Promise<Uint8Array>;
  /** Resolves to false, keeping the current sound, when `state` is damaged. */
  restoreState(state: Uint8Array): Promise<boolean>;
  addGestureListener(listener: (gesture: ParameterGesture) => void): Subscription;
}

/** The C++ engine in an AudioWorklet. Each instance has its own `AudioContext`. */
export interface PreviewEngine extends SynthEngine {
  /** Receives the engine's output. */
  analyser: AnalyserNode;
  simulation: DeviceSimulation;
  host: HostControls;
  /** Stops the audio permanently. */
  dispose(): void;
}
