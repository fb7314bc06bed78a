import { symlinkSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { createMidiBytes, END_OF_TRACK } from './support/midiBytes';
import { createRenderDirectory, RENDER_PATHS } from './support/renderDirectory';

let directory;

beforeEach(() => {
  directory = createRenderDirectory();
  directory.writeFile('output.wav', 'an earlier rendering');
});

afterEach(() => directory.removeDirectory());

/** Expects exit code 1, one line that contains `reason`, and no file created or changed. */
async function expectFailure(args, reason) {
  const initialFiles = directory.readFiles();

  const result = await directory.runCommand(args);

  expect(result).toEqual({
    exitCode: 1,
    outputLines: [],
    errorLines: [expect.stringContaining(reason)],
  });
  expect(directory.readFiles()).toEqual(initialFiles);
}

test.each([
  ['preset.xml input.mid', 'expected PRESET.xml INPUT.mid OUTPUT.wav'],
  ['preset.xml input.mid output.wav 90', 'expected PRESET.xml INPUT.mid OUTPUT.wav'],
  ['input.mid preset.xml output.wav', 'input.mid: Not a valid preset.'],
  ['preset.xml output.wav input.mid', 'output.wav: Not a valid MIDI file'],
  ['missing.xml input.mid output.wav', 'missing.xml: no such file or directory'],
  ['preset.xml missing.mid output.wav', 'missing.mid: no such file or directory'],
  ['preset.xml . output.wav', 'illegal operation on a directory'],
  ['preset.xml input.mid missing/output.wav', 'output.wav: no such file or directory'],
  ['preset.xml input.mid input.mid/output.wav', 'output.wav: not a directory'],
  ['preset.xml input.mid .', 'not a regular file'],
  ['preset.xml input.mid ./input.mid', 'would overwrite an input file'],
  ['preset.xml input.mid preset.xml', 'would overwrite an input file'],
])('arguments "%s" fail with "%s"', async (commandLine, reason) => {
  await expectFailure(commandLine.split(' '), reason);
});

test.each([
  ['--sample-rate 8000', '--sample-rate must be an integer from 22050 to 192000, not "8000"'],
  ['--sample-rate 44100.5', '--sample-rate must be an integer'],
  ['--sample-rate 48k', '--sample-rate must be an integer'],
  ['--block-frames 0', '--block-frames must be an integer from 1 to 4096'],
  ['--block-frames 4097', '--block-frames must be an integer from 1 to 4096'],
  ['--tempo 0', '--tempo must be a number from 20 to 300'],
  ['--tempo NaN', '--tempo must be a number'],
  ['--tempo', '--tempo must be a number'],
  ['--tail-seconds -1', '--tail-seconds must be a number from 0 to 3600, not "-1"'],
  ['--tail-seconds=', '--tail-seconds must be a number'],
  ['--tail-seconds Infinity', '--tail-seconds must be a number'],
  ['--bpm 90', 'unknown option --bpm'],
])('options "%s" fail with "%s"', async (options, reason) => {
  await expectFailure([...RENDER_PATHS, ...options.split(' ')], reason);
});

test.each([
  ['truncated', '<preset version="1"><patch>'],
  ['not UTF-8', Buffer.from('<preset><name>Flöte</name></preset>', 'latin1')],
  ['over 256 KB', `<preset version="1"/>${' '.repeat(262_144)}`],
])('a preset that is %s fails', async (_name, content) => {
  directory.writeFile('preset.xml', content);

  await expectFailure(RENDER_PATHS, 'preset.xml: Not a valid preset.');
});

test('a truncated MIDI file fails', async () => {
  truncateSync(join(directory.path, 'input.mid'), 26);

  await expectFailure(RENDER_PATHS, 'input.mid: Not a valid MIDI file: it is truncated');
});

test('a MIDI file over 16 MB fails', async () => {
  truncateSync(join(directory.path, 'input.mid'), 16 * 2 ** 20 + 1);

  await expectFailure(RENDER_PATHS, 'larger than 16 MB');
});

test('a sequence that lasts for weeks fails', async () => {
  directory.writeTrack([[0xff, 0xff, 0xff, 0x7f, 0x90, 60, 100]]);

  await expectFailure(RENDER_PATHS, 'would last 22370 minutes; the limit at 48000 Hz is 86');
});

test('an output that is a link to an input fails', async () => {
  symlinkSync('input.mid', join(directory.path, 'link.wav'));

  await expectFailure(['preset.xml', 'input.mid', 'link.wav'], 'would overwrite an input file');
});

test('a second MIDI file in the position of the output is not overwritten', async () => {
  directory.writeFile('other.mid', createMidiBytes([[END_OF_TRACK]]));

  await expectFailure(['preset.xml', 'input.mid', 'other.mid'], 'not named *.wav');
});
