import type { ParameterValues } from '@/src/patch/flatPatch';
import { PARAMETER_LIST, PARAMETERS } from '@/src/patch/parameterTable';
import type { EnginePatch, PatchMetadata } from '@/src/services/SynthEngine';

import { readTransferBuffer, writeTransferBuffer, type WasmExports } from './wasmModule';

const PRESET_ID_INDEX = 0;
const PRESET_NAME_INDEX = 1;
const FIRST_ROUTE_ID_INDEX = 2;

function viewStagedValues(wasm: WasmExports): Float64Array {
  return new Float64Array(wasm.memory.buffer, wasm.getStagedValues(), PARAMETER_LIST.length);
}

function readString(wasm: WasmExports, stringIndex: number): string {
  wasm.readStagedString(stringIndex);
  return new TextDecoder().decode(readTransferBuffer(wasm));
}

function writeString(wasm: WasmExports, stringIndex: number, text: string): void {
  writeTransferBuffer(wasm, new TextEncoder().encode(text));
  wasm.writeStagedString(stringIndex);
}

export function readStagedPatch(wasm: WasmExports): EnginePatch {
  return {
    values: Array.from(viewStagedValues(wasm)),
    presetId: readString(wasm, PRESET_ID_INDEX),
    presetName: readString(wasm, PRESET_NAME_INDEX),
    hasUnsavedChanges: wasm.getStagedUnsavedFlag() === 1,
    routeIds: PARAMETERS.routes.map((_, slotIndex) =>
      readString(wasm, FIRST_ROUTE_ID_INDEX + slotIndex),
    ),
  };
}

export function writeStagedValues(wasm: WasmExports, values: ParameterValues): void {
  viewStagedValues(wasm).set(values);
}

export function writeStagedMetadata(wasm: WasmExports, metadata: PatchMetadata): void {
  writeString(wasm, PRESET_ID_INDEX, metadata.presetId);
  writeString(wasm, PRESET_NAME_INDEX, metadata.presetName);
  wasm.setStagedUnsavedFlag(metadata.hasUnsavedChanges);
  for (const slotIndex of PARAMETERS.routes.keys()) {
    writeString(wasm, FIRST_ROUTE_ID_INDEX + slotIndex, metadata.routeIds[slotIndex] ?? '');
  }
}
