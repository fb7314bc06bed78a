/** A C++ `bool` result. */
type WasmBoolean = 0 | 1;

/** The functions that wasmExports.cpp exports. Pointers are byte offsets into `memory`. */
export interface WasmExports {
  memory: WebAssembly.Memory;
  _initialize(): void;

  getTransferBuffer(): number;
  getTransferByteCount(): number;
  resizeTransferBuffer(byteCount: number): void;

  stageInitPatch(): void;
  stageCurrentPatch(): void;
  getStagedValues(): number;
  getStagedUnsavedFlag(): WasmBoolean;
  setStagedUnsavedFlag(hasUnsavedChanges: boolean): void;
  readStagedString(stringIndex: number): void;
  writeStagedString(stringIndex: number): void;
  loadStagedPatch(): void;
  loadStagedMetadata(): void;

  saveState(): void;
  restoreState(): WasmBoolean;

  allocateRenderResources(sampleRateHz: number): void;
  deallocateRenderResources(): void;
  scheduleMidiBytes(frameOffset: number): void;
  scheduleMidiWord(frameOffset: number, word: number): void;
  scheduleParameter(
    frameOffset: number,
    address: number,
    value: number,
    rampFrameCount: number,
  ): void;
  render(frameCount: number, tempoBpm: number, beatPosition: number, isPlaying: boolean): void;

  setParameter(address: number, value: number): void;
  getParameter(address: number): number;
  setTempo(tempoBpm: number): void;
  getTempo(): number;
  isIdle(): WasmBoolean;
  takeMeterLevels(): void;

  noteOn(note: number, velocity: number): void;
  noteOff(note: number): void;
  sendMidiMessage(status: number, data1: number, data2: number): void;
  setHold(isHoldOn: boolean): void;
  allNotesOff(): void;
  allSoundOff(): void;

  receiveMidiWord(sourceId: number, word: number): void;
  setMidiChannel(channel: number): void;
  setDisabledMidiSources(): void;
  disconnectMidiSource(sourceId: number): void;

  pollNotifications(): void;
}

/** The functions that wasmExports.cpp imports. It calls them during `pollNotifications`. */
type NotificationImports = {
  onPatchReplaced(): void;
  onParameterChanged(address: number, value: number): void;
  onActiveNotesChanged(notesPointer: number, noteCount: number): void;
  onMidiMessage(status: number, data1: number, data2: number): void;
  onTempoChanged(tempoBpm: number): void;
};

/** libc++ links these for its abort message; the engine itself does no I/O. */
function rejectFileAccess(): never {
  throw new Error('The WebAssembly engine aborted.');
}

export function instantiateWasmModule(
  wasmModule: WebAssembly.Module,
  notifications: NotificationImports,
): WasmExports {
  const instance = new WebAssembly.Instance(wasmModule, {
    notifications,
    wasi_snapshot_preview1: {
      fd_close: rejectFileAccess,
      fd_seek: rejectFileAccess,
      fd_write: rejectFileAccess,
    },
  });
  const wasm = instance.exports as unknown as WasmExports;
  wasm._initialize();
  return wasm;
}

/** Returns a copy, which stays valid when the module's memory grows. */
export function readTransferBuffer(wasm: WasmExports): ArrayBuffer {
  const pointer = wasm.getTransferBuffer();
  return wasm.memory.buffer.slice(pointer, pointer + wasm.getTransferByteCount());
}

export function writeTransferBuffer(wasm: WasmExports, bytes: ArrayLike<number>): void {
  wasm.resizeTransferBuffer(bytes.length);
  new Uint8Array(wasm.memory.buffer).set(bytes, wasm.getTransferBuffer());
}
