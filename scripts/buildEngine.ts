// Compiles the C++ engine to WebAssembly and bundles its AudioWorklet processor. Needs only Node.
//
// `npm run build:engine` passes two V8 options that cut the CPU time to a third. The compiler is
// itself WebAssembly: `--liftoff-only` skips optimizing it, and `--single-threaded-gc` avoids a
// major collection each time its memory grows.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ENGINE_PROCESSOR_PATH, ENGINE_WASM_PATH } from '@/dev/engine/engineFiles';
import { devDependencies } from '@/package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const CPP_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/synth-engine/cpp');
const BINDING_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/engine');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public');

const COMPILER_ARGUMENTS = [
  ...['-std=c++20', '-O3', '-msimd128', '-fno-exceptions', '-fno-rtti', '-I.'],
  ...['-Wall', '-Wextra', '-Werror'],
  ...['-mexec-model=reactor', '-Wl,--strip-all'],
  // With the stack first in memory, an overflow traps instead of overwriting static data.
  '-Wl,--stack-first,-z,stack-size=1048576',
  ...['unity.cpp', '-o', 'engine.wasm'],
];

interface SourceTree {
  [name: string]: SourceTree | string;
}

function isProductSource(fileName: string): boolean {
  return /\.(cpp|h)$/.test(fileName) && !/\.(test\.cpp|testing\.h)$/.test(fileName);
}

function readSourceTree(directory: string): SourceTree {
  const tree: SourceTree = {};
  for (const entry of readdirSync(directory, { withFileTypes: true })) {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) tree[entry.name] = readSourceTree(entryPath);
    else if (isProductSource(entry.name)) tree[entry.name] = readFileSync(entryPath, 'utf8');
  }
  return tree;
}

function listSourcePaths(tree: SourceTree): string[] {
  return Object.entries(tree).flatMap(([name, node]) =>
    typeof node === 'string' ? name : listSourcePaths(node).map((child) => `${name}/${child}`),
  );
}

/** One translation unit compiles several times faster than its files do separately. */
function createUnitySource(tree: SourceTree): string {
  return listSourcePaths(tree)
    .filter((sourcePath) => sourcePath.endsWith('.cpp'))
    .map((sourcePath) => `#include "${sourcePath}"\n`)
    .join('');
}

async function compileSources(tree: SourceTree): Promise<Uint8Array> {
  // Loading the compiler takes seconds, so a cached build does not import it.
  const { commands, runLLVM } = await import('@yowasp/clang');
  // A call without arguments only loads the compiler; no other call can silence the progress log.
  await runLLVM(undefined, undefined, { fetchProgress: () => {} });
  const files = await commands['clang++'](COMPILER_ARGUMENTS, {
    ...tree,
    'unity.cpp': createUnitySource(tree),
  });
  const wasmBytes = files?.['engine.wasm'];
  if (!(wasmBytes instanceof Uint8Array)) throw new Error('clang++ wrote no engine.wasm.');
  return wasmBytes;
}

/** A test or the preview server that reads `filePath` meanwhile never sees a partial file. */
function writeFileAtomically(filePath: string, content: Uint8Array | string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}

async function buildWasmModule(): Promise<void> {
  const tree = { ...readSourceTree(CPP_DIRECTORY), ...readSourceTree(BINDING_DIRECTORY) };
  const sourceHash = createHash('sha256')
    .update(JSON.stringify([devDependencies['@yowasp/clang'], COMPILER_ARGUMENTS, tree]))
    .digest('hex');
  const wasmPath = path.join(OUTPUT_DIRECTORY, ENGINE_WASM_PATH);
  const hashPath = `${wasmPath}.source-hash`;
  const hasOutput = existsSync(wasmPath) && existsSync(hashPath);
  if (hasOutput && readFileSync(hashPath, 'utf8') === sourceHash) return;

  console.log('Compiling the engine to WebAssembly...');
  writeFileAtomically(wasmPath, await compileSources(tree));
  writeFileAtomically(hashPath, sourceHash);
}

function bundleProcessor(): void {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(BINDING_DIRECTORY, 'InstrumentProcessor.ts')],
    outfile: path.join(OUTPUT_DIRECTORY, ENGINE_PROCESSOR_PATH),
    bundle: true,
    format: 'esm',
    write: false,
  });
  for (const file of outputFiles) writeFileAtomically(file.path, file.contents);
}

buildWasmModule()
  .then(bundleProcessor)
  .catch((error: unknown) => {
    console.error(`The engine build failed: ${String(error)}`);
    process.exitCode = 1;
  });
