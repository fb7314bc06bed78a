// What `npm run build:engine` writes, relative to dev/public and so to the preview's origin.
export const ENGINE_WASM_PATH = 'engine/toliman.wasm';
export const ENGINE_PROCESSOR_PATH = 'engine/processor.js';
