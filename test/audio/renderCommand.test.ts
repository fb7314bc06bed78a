import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import {
  CONTROLLERS,
  pressKey,
  sendChannelPressure,
  sendController,
  sendPitchBend,
} from './support/actions';
import { expectNear } from './support/assertions';
import { measureDelayTimeMs, WET_DELAY } from './support/echoProbe';
import { measureLargestDifference } from './support/level';
import { createTempoEvent } from './support/midiBytes';
import { createPatch, createRoute } from './support/patches';
import { measureNoteAt } from './support/pitch';
import { createRenderDirectory, RENDER_PATHS } from './support/renderDirectory';
import { renderPatch } from './support/renderPatch';
import { getDurationSeconds, sliceSignal } from './support/signal';
import { measureSoundingNotes } from './support/spectrum';
import { findEndSeconds } from './support/timing';

const PROJECT_DIRECTORY = join(__dirname, '../..');

let directory;

beforeEach(() => {
  directory = createRenderDirectory();
});

afterEach(() => directory.removeDirectory());

async function renderOutput(...options) {
  const result = await directory.runCommand([...RENDER_PATHS, '--tail-seconds', '0.1', ...options]);
  expect(result).toMatchObject({ exitCode: 0, errorLines: [] });
  return directory.readOutput();
}

describe('npm run render', () => {
  function runNpmScript(args) {
    return spawnSync(
      'npm',
      ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', 'render', '--', ...args],
      {
        cwd: directory.path,
        encoding: 'utf8',
      },
    );
  }

  test('resolves paths from where npm ran, and defaults to 48000 Hz with a tail of 2 s', () => {
    const { status, stderr } = runNpmScript(RENDER_PATHS);

    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    expect(directory.readOutput().left.samples.length).toBe(2.5 * 48_000);
  });

  test('prints the reason for an invalid preset to standard error and exits with 1', () => {
    directory.writeFile('preset.xml', 'hello');

    const { status, stderr } = runNpmScript(RENDER_PATHS);

    expect(status).toBe(1);
    expect(stderr).toMatch(/^error: .*preset\.xml: Not a valid preset\. Line 1: .*\n$/);
  });
});

test('the output is stereo 32-bit IEEE float', async () => {
  const { format } = await renderOutput();

  expect(format).toMatchObject({ audioFormat: 3, numChannels: 2, bitsPerSample: 32 });
});

test('both channels equal what the engine plays for the same messages at the same frames', async () => {
  const overrides = {
    velocitySens: 1,
    delay1: { enabled: true, timeMs: 30 },
    delay2: { enabled: true, timeMs: 70 },
    routes: [createRoute('aftertouch', 'osc1Pitch', 0.5)],
  };
  directory.writePreset(overrides);
  directory.writeTrack([
    [1, 0x90, 60, 80],
    [10, 0x9f, 67, 127],
    [10, 0xe0, 0, 96],
    [10, 0xd0, 70],
    [10, 0xb0, CONTROLLERS.allNotesOff, 0],
  ]);
  const expected = renderPatch(createPatch(overrides), 0.305, [
    [0.005, pressKey(60, 80)],
    [0.055, pressKey(67)],
    [0.105, sendPitchBend(96 * 128)],
    [0.155, sendChannelPressure(70)],
    [0.205, sendController('allNotesOff')],
  ]);

  const { left, right } = await renderOutput();

  expect(measureLargestDifference(left, expected.left)).toBe(0);
  expect(measureLargestDifference(right, expected.right)).toBe(0);
});

test('no message is lost among thousands on one tick', async () => {
  const controllerEvents = Array.from({ length: 5000 }, () => [0, 0xb0, CONTROLLERS.modWheel, 1]);
  directory.writeTrack([
    [0, 0x90, 72, 127],
    ...controllerEvents,
    [0, 0x90, 79, 127],
    [100, 0x80, 72, 0],
  ]);

  const { left } = await renderOutput();

  expect(measureSoundingNotes(sliceSignal(left, 0.1, 0.35))).toEqual([72, 79]);
});

test('--sample-rate keeps the pitch and duration', async () => {
  const { left } = await renderOutput('--sample-rate', '22050');

  expect(left.sampleRateHz).toBe(22_050);
  expectNear(measureNoteAt(left, 0.25), 69, 0.01);
  expectNear(findEndSeconds(left), 0.501, 0.001);
});

test.each(['1', '4096'])('--block-frames %s does not change the output', async (blockFrames) => {
  const expected = await renderOutput();

  const { left } = await renderOutput('--block-frames', blockFrames);

  expect(measureLargestDifference(left, expected.left)).toBe(0);
});

test.each([
  [[], 250],
  [['--tempo', '75'], 400],
])(
  'options %j give a 1/8 delay of %d ms, whatever the tempo of the file',
  async (options, expectedMs) => {
    directory.writePreset({ delay1: { ...WET_DELAY, sync: true, division: '1/8' } });
    directory.writeTrack([createTempoEvent(0, 60), [0, 0x90, 81, 127], [50, 0x80, 81, 0]]);

    const { left } = await renderOutput(...options);

    expectNear(measureDelayTimeMs(left), expectedMs, 0.1);
  },
);

test.each([0, 0.25])(
  '--tail-seconds %d ends the file that long after the last event',
  async (tailSeconds) => {
    const { left } = await renderOutput(`--tail-seconds=${tailSeconds}`);

    expect(getDurationSeconds(left)).toBe(0.5 + tailSeconds);
  },
);

test('an import warning goes to standard error, and the clamped value plays', async () => {
  directory.writeFile(
    'preset.xml',
    '<preset version="1"><patch><osc coarse="99"/></patch></preset>',
  );

  const result = await directory.runCommand(RENDER_PATHS);

  expect(result).toEqual({
    exitCode: 0,
    outputLines: [],
    errorLines: [expect.stringMatching(/^warning: Osc 1 Coarse: .*99/)],
  });
  expectNear(measureNoteAt(directory.readOutput().left, 0.25), 69 + 24, 0.01);
});

test('--help lists every option and exits with 0', async () => {
  const { exitCode, outputLines } = await directory.runCommand(['--help']);

  expect(exitCode).toBe(0);
  expect(outputLines.join(' ')).toMatch(/--sample-rate.*--block-frames.*--tempo.*--tail-seconds/);
});
