import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];

export function createTemporaryDirectory() {
  return realpathSync(mkdtempSync(path.join(tmpdir(), 'toliman-')));
}

/** Runs one of the `expo` package's executables without network access, and returns its output. */
export function runExpoTool(toolName, args, workingDirectory = PROJECT_ROOT) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${toolName}`), ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: createBuildEnvironment(),
  });
}

export function createBuildEnvironment() {
  // Jest's variables would make Babel and the libraries build for a test environment.
  const unsetVariables = { NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  return { ...process.env, ...unsetVariables, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
}

/** Returns a new directory that holds everything `expo prebuild` reads. */
export function createProjectCopy() {
  const copyRoot = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(copyRoot, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyRoot, 'node_modules'));
  return copyRoot;
}

export function runPrebuild(copyRoot) {
  runExpoTool('cli', ['prebuild', '--platform', 'ios', '--no-install', '--no-clean'], copyRoot);
}

export function listFilePaths(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
