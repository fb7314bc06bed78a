import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  createBuildEnvironment,
  createTemporaryDirectory,
  listFilePaths,
  PROJECT_ROOT,
  runExpoTool,
} from './projectCopy';
import { APP_ONLY_PACKAGES } from '../../plugins/audioUnit/withExtensionPods';

const OUTPUT_DIRECTORY = createTemporaryDirectory();
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

/** Returns the bundled modules' paths, relative to the project root with a leading slash. */
function readModulePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source) => source.replace(PROJECT_ROOT, ''));
}

function exportApp() {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'app');
  const options = ['--source-maps', '--max-workers', '2', '--output-dir', outputDirectory];
  runExpoTool('cli', ['export', '--platform', 'ios', ...options]);
  const bundlePath = listFilePaths(outputDirectory).find((filePath) => filePath.endsWith('.hbc'));
  return { bundlePath, modulePaths: readModulePaths(`${bundlePath}.map`) };
}

/** Runs the extension's build phase with the variables of a Debug build for the simulator. */
function exportExtension() {
  const hermesDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermesPlatform = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const sourceMapPath = path.join(OUTPUT_DIRECTORY, 'plugin.map');
  const buildDirectory = path.join(OUTPUT_DIRECTORY, 'extension');
  mkdirSync(path.join(buildDirectory, 'appex'), { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, '.xcode.env'), 'export NODE_BINARY=$(command -v node)');

  execFileSync('bash', [path.join(PROJECT_ROOT, 'targets/audio-unit/bundle-javascript.sh')], {
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: {
      ...createBuildEnvironment(),
      CONFIGURATION: 'Debug',
      CONFIGURATION_BUILD_DIR: buildDirectory,
      EXTRA_PACKAGER_ARGS: '--max-workers 2',
      HERMES_CLI_PATH: path.join(hermesDirectory, 'hermesc', hermesPlatform, 'hermesc'),
      PLATFORM_NAME: 'iphonesimulator',
      SOURCEMAP_FILE: sourceMapPath,
      SRCROOT: OUTPUT_DIRECTORY,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'appex',
    },
  });
  const bundlePath = path.join(buildDirectory, 'appex/plugin.jsbundle');
  return { bundlePath, modulePaths: readModulePaths(sourceMapPath) };
}

let bundles;

beforeAll(() => {
  bundles = { app: exportApp(), extension: exportExtension() };
});

afterAll(() => rmSync(OUTPUT_DIRECTORY, { recursive: true }));

describe.each([
  ['app', '/src/StandaloneRoot.tsx'],
  ['extension', '/src/PluginRoot.tsx'],
])('the %s bundle', (bundleName, rootPath) => {
  test('is Hermes bytecode', () => {
    const bundle = readFileSync(bundles[bundleName].bundlePath);

    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('holds its root component and the native binding', () => {
    expect(bundles[bundleName].modulePaths).toEqual(
      expect.arrayContaining([rootPath, '/modules/synth-engine/src/nativeModules.ts']),
    );
  });

  test('holds no development or test code', () => {
    const toolingPaths = bundles[bundleName].modulePaths.filter((modulePath) =>
      /^\/(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/.test(modulePath),
    );

    expect(toolingPaths).toEqual([]);
  });
});

function includesPackage({ modulePaths }, packageName) {
  return modulePaths.some((modulePath) => modulePath.includes(`/node_modules/${packageName}/`));
}

test('only the app bundle holds expo-router', () => {
  expect(includesPackage(bundles.app, 'expo-router')).toBe(true);
  expect(includesPackage(bundles.extension, 'expo-router')).toBe(false);
});

test('the extension bundle holds no package whose native code the extension omits', () => {
  expect(APP_ONLY_PACKAGES.filter((name) => includesPackage(bundles.extension, name))).toEqual([]);
});
