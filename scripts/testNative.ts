// Builds and runs the C++ tests: `npm run test:native -- [CONFIGURATION...]`.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

interface Configuration {
  cmakeVariables: Record<string, string>;
  target: string;
  /** The command that runs the target's executable, when it cannot run directly. */
  emulatorCommand?: string[];
  targetArguments?: string[];
}

const ROOT_DIRECTORY = path.join(__dirname, '..');
const CPP_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/synth-engine/cpp');

function getSanitizerVariables(sanitizers: string): Record<string, string> {
  return {
    CMAKE_CXX_COMPILER: 'clang++',
    CMAKE_CXX_FLAGS: `-O1 -gline-tables-only -D_GLIBCXX_ASSERTIONS -fsanitize=${sanitizers} -fno-sanitize-recover=all`,
  };
}

const CONFIGURATIONS: Record<string, Configuration> = {
  address: { cmakeVariables: getSanitizerVariables('address,undefined'), target: 'toliman_tests' },
  thread: { cmakeVariables: getSanitizerVariables('thread'), target: 'toliman_tests' },
  // Tests the NEON path, with Debian's cross compiler, GoogleTest sources and qemu-user.
  aarch64: {
    cmakeVariables: {
      CMAKE_SYSTEM_NAME: 'Linux',
      CMAKE_SYSTEM_PROCESSOR: 'aarch64',
      CMAKE_C_COMPILER: 'aarch64-linux-gnu-gcc',
      CMAKE_CXX_COMPILER: 'aarch64-linux-gnu-g++',
      CMAKE_CXX_FLAGS: '-O2 -Wno-psabi',
      GOOGLETEST_SOURCE_DIRECTORY: '/usr/src/googletest',
    },
    target: 'toliman_tests',
    emulatorCommand: ['qemu-aarch64', '-L', '/usr/aarch64-linux-gnu'],
  },
  soak: { cmakeVariables: { CMAKE_BUILD_TYPE: 'Release' }, target: 'toliman_soak' },
  fuzz: {
    cmakeVariables: getSanitizerVariables('fuzzer-no-link,address,undefined'),
    target: 'toliman_fuzzer',
    targetArguments: ['-max_total_time=60', '-verbosity=0', '-print_final_stats=1'],
  },
};

const DEFAULT_CONFIGURATION_NAMES = ['address', 'thread', 'aarch64'];

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function runCommand([program = '', ...programArguments]: string[], cwd = ROOT_DIRECTORY): void {
  const { error, status, signal } = spawnSync(program, programArguments, { cwd, stdio: 'inherit' });
  if (error) exitWithError(`Cannot run ${program}: ${error.message}`);
  if (status !== 0) exitWithError(`${program} exited with ${signal ?? status}.`);
}

function getConfiguration(name: string): Configuration {
  const knownNames = Object.keys(CONFIGURATIONS).join(', ');
  return (
    CONFIGURATIONS[name] ?? exitWithError(`Unknown configuration "${name}". Use: ${knownNames}.`)
  );
}

function runConfiguration(name: string): void {
  const {
    cmakeVariables,
    target,
    emulatorCommand = [],
    targetArguments = [],
  } = getConfiguration(name);
  const buildDirectory = path.join(ROOT_DIRECTORY, 'build/native', name);
  const definitions = Object.entries(cmakeVariables).map(([key, value]) => `-D${key}=${value}`);

  console.log(`Native tests: ${name}`);
  runCommand(['cmake', '-G', 'Ninja', '-S', CPP_DIRECTORY, '-B', buildDirectory, ...definitions]);
  runCommand(['cmake', '--build', buildDirectory, '--target', target]);
  runCommand([...emulatorCommand, `./${target}`, ...targetArguments], buildDirectory);
}

const requestedNames = process.argv.slice(2);
const configurationNames = requestedNames.length > 0 ? requestedNames : DEFAULT_CONFIGURATION_NAMES;
process.env.GTEST_BRIEF ??= '1';
configurationNames.forEach(runConfiguration);
