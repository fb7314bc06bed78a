import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_ROOT } from './projectCopy';

const BUILD_DIRECTORY = createTemporaryDirectory();

/** Preloaded into the bundler's process, where it prints the invocation and ends the build. */
const PRINT_INVOCATION_SOURCE = `
  const { NODE_ENV, BABEL_ENV } = process.env;
  console.log(JSON.stringify({ commandLine: process.argv.join(' '), NODE_ENV, BABEL_ENV }));
  process.exit(1);
`;

/** Runs the extension's build phase with the variables of `npm run ios -- --device`. */
function captureBundlerInvocation() {
  const preloadPath = path.join(BUILD_DIRECTORY, 'printInvocation.js');
  writeFileSync(preloadPath, PRINT_INVOCATION_SOURCE);
  writeFileSync(path.join(BUILD_DIRECTORY, '.xcode.env'), 'export NODE_BINARY=$(command -v node)');

  const scriptPath = path.join(PROJECT_ROOT, 'targets/audio-unit/bundle-javascript.sh');
  const { stdout } = spawnSync('bash', [scriptPath], {
    encoding: 'utf8',
    env: {
      ...process.env,
      BABEL_ENV: 'development',
      CONFIGURATION: 'Debug',
      CONFIGURATION_BUILD_DIR: BUILD_DIRECTORY,
      NODE_ARGS: `--require ${preloadPath}`,
      NODE_ENV: 'development',
      PLATFORM_NAME: 'iphoneos',
      SKIP_BUNDLING: '1',
      SRCROOT: BUILD_DIRECTORY,
    },
  });
  return JSON.parse(stdout);
}

afterAll(() => rmSync(BUILD_DIRECTORY, { recursive: true }));

test('a Debug build for a device bundles the extension for production', () => {
  expect(captureBundlerInvocation()).toEqual({
    commandLine: expect.stringContaining('plugin.tsx --platform ios --dev false'),
    NODE_ENV: 'production',
    BABEL_ENV: 'production',
  });
});
