import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ENGINE_WASM_PATH } from './engineFiles';
import { WasmInstrument } from './WasmInstrument';

let wasmModule: WebAssembly.Module | undefined;

function compileWasmModule(): WebAssembly.Module {
  const wasmPath = path.join(__dirname, '../public', ENGINE_WASM_PATH);
  if (!existsSync(wasmPath)) {
    throw new Error(`${wasmPath} does not exist. Run "npm run build:engine" first.`);
  }
  return new WebAssembly.Module(readFileSync(wasmPath));
}

/** A new instrument with the Init patch and no render resources, as a host first creates it. */
export function loadUnallocatedNodeInstrument(): WasmInstrument {
  wasmModule ??= compileWasmModule();
  return new WasmInstrument(wasmModule);
}

/** A new instrument with the Init patch, ready to render. */
export function loadNodeInstrument(sampleRateHz = 48_000): WasmInstrument {
  const instrument = loadUnallocatedNodeInstrument();
  instrument.allocateRenderResources(sampleRateHz);
  return instrument;
}
