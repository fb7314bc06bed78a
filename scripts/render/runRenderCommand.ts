import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { getSystemErrorMap, types } from 'node:util';

import { importPreset, readPresetFile, type ImportedPreset } from '@/src/presets/importPreset';
import { formatImportWarning } from '@/src/presets/xml/importWarning';
import { InvalidPresetError } from '@/src/presets/xml/InvalidPresetError';

import { HELP_TEXT, parseCommandLine, type RenderCommand } from './commandLine';
import { readMidiSequence, type MidiSequence } from './midiSequence';
import { validateOutputPath, writeOutputFile } from './outputFile';
import { RenderError } from './RenderError';
import { renderSequence } from './renderSequence';
import { encodeWavFile } from './wavFile';

const MAX_MIDI_MEGABYTES = 16;

type Logger = Pick<Console, 'log' | 'error'>;

/** Returns `undefined` for an error that indicates a defect in this program. */
function describeFileError(error: unknown): string | undefined {
  if (error instanceof RenderError || error instanceof InvalidPresetError) return error.message;
  if (types.isNativeError(error) && 'errno' in error) {
    return getSystemErrorMap().get(Number(error.errno))?.[1];
  }
  return undefined;
}

/** Runs `operation`, and rethrows its failure as a `RenderError` that names `path`. */
async function runFileOperation<Result>(
  path: string,
  operation: (path: string) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation(path);
  } catch (error) {
    const reason = describeFileError(error);
    throw reason ? new RenderError(`${path}: ${reason}`) : error;
  }
}

async function loadPreset(path: string): Promise<ImportedPreset> {
  const { size } = await stat(path);
  const text = await readPresetFile({ byteCount: size, readBytes: () => readFile(path) });
  return importPreset(text, randomUUID);
}

async function loadSequence(path: string): Promise<MidiSequence> {
  const { size } = await stat(path);
  if (size > MAX_MIDI_MEGABYTES * 2 ** 20) {
    throw new RenderError(`it is larger than ${MAX_MIDI_MEGABYTES} MB, the limit for a MIDI file`);
  }
  return readMidiSequence(await readFile(path));
}

async function renderFile(command: RenderCommand, logger: Logger): Promise<void> {
  const { presetPath, midiPath, outputPath, settings } = command;
  const { preset, warnings } = await runFileOperation(presetPath, loadPreset);
  const sequence = await runFileOperation(midiPath, loadSequence);
  await runFileOperation(outputPath, (path) => validateOutputPath(path, [presetPath, midiPath]));
  for (const warning of warnings) logger.error(`warning: ${formatImportWarning(warning)}`);

  const samples = renderSequence(preset.patch, sequence, settings);
  const bytes = encodeWavFile(samples, settings.sampleRateHz);
  await runFileOperation(outputPath, (path) => writeOutputFile(path, bytes));
}

/** Returns the exit code. Relative paths in `args` resolve from `workingDirectory`. */
export async function runRenderCommand(
  args: string[],
  workingDirectory: string,
  logger: Logger,
): Promise<number> {
  try {
    const command = parseCommandLine(args, workingDirectory);
    if (command === 'help') logger.log(HELP_TEXT);
    else await renderFile(command, logger);
    return 0;
  } catch (error) {
    if (!(error instanceof RenderError)) throw error;
    logger.error(`error: ${error.message}`);
    return 1;
  }
}
