import type { MeterLevels } from '@/src/services/SynthEngine';

import type { Notifications, WasmInstrument } from './WasmInstrument';

export const PROCESSOR_NAME = 'toliman-instrument';

export interface ProcessorOptions {
  wasmModule: WebAssembly.Module;
}

export interface HostTransport {
  /** Null when the host gives no tempo. */
  tempoBpm: number | null;
  /** Stopping returns the song position to 0. */
  isPlaying: boolean;
}

export type InstrumentMethodName = keyof WasmInstrument;

/** From the main thread to the processor. */
export type ProcessorRequest =
  | { type: 'call'; methodName: InstrumentMethodName; methodArguments: unknown[] }
  | { type: 'transport'; transport: HostTransport };

/** From the processor to the main thread. */
export interface ProcessorReport {
  meterLevels: MeterLevels;
  notifications: Notifications;
}
