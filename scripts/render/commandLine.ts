import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_TEMPO_BPM, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/patch/formulas';

import { RenderError } from './RenderError';
import type { RenderSettings } from './renderSequence';

const NUMBER_OPTIONS = {
  'sample-rate': {
    description: 'Sample rate in Hz',
    defaultValue: 48_000,
    range: [22_050, 192_000],
    isInteger: true,
  },
  'block-frames': {
    description: 'Frames per engine call',
    defaultValue: 128,
    range: [1, 4096],
    isInteger: true,
  },
  tempo: {
    description: 'BPM for LFO and delay sync',
    defaultValue: DEFAULT_TEMPO_BPM,
    range: [MIN_TEMPO_BPM, MAX_TEMPO_BPM],
    isInteger: false,
  },
  'tail-seconds': {
    description: 'Time after the last event',
    defaultValue: 2,
    range: [0, 3600],
    isInteger: false,
  },
} as const;

export const HELP_TEXT = [
  'Usage: npm run render -- PRESET.xml INPUT.mid OUTPUT.wav [options]',
  '',
  'Plays a Standard MIDI File through a preset and writes a stereo 32-bit float WAV file.',
  '',
  ...Object.entries(NUMBER_OPTIONS).map(
    ([name, { description, defaultValue, range }]) =>
      `  ${`--${name} N`.padEnd(18)}${description}, ${range.join(' to ')} (default ${defaultValue})`,
  ),
  '  -h, --help        Print this text',
].join('\n');

export interface RenderCommand {
  presetPath: string;
  midiPath: string;
  outputPath: string;
  settings: RenderSettings;
}

/** `argument` is `true` for an option without a value. */
function parseNumberOption(name: keyof typeof NUMBER_OPTIONS, argument?: string | boolean): number {
  const { defaultValue, range, isInteger } = NUMBER_OPTIONS[name];
  if (argument === undefined) return defaultValue;
  const [min, max] = range;
  const text = typeof argument === 'string' ? argument.trim() : '';
  const value = text === '' ? NaN : Number(text);
  if (value >= min && value <= max && (!isInteger || Number.isInteger(value))) return value;
  const expectedType = isInteger ? 'an integer' : 'a number';
  throw new RenderError(`--${name} must be ${expectedType} from ${min} to ${max}, not "${text}"`);
}

function splitArguments(args: string[]) {
  const options: Record<string, { type: 'string' | 'boolean'; short?: string }> = {
    help: { type: 'boolean', short: 'h' },
  };
  for (const name of Object.keys(NUMBER_OPTIONS)) options[name] = { type: 'string' };
  // Strict mode would call a negative value ambiguous instead of out of range.
  const result = parseArgs({ args, options, strict: false, tokens: true });
  for (const token of result.tokens) {
    if (token.kind === 'option' && !Object.hasOwn(options, token.name)) {
      throw new RenderError(`unknown option ${token.rawName}; see --help`);
    }
  }
  return result;
}

export function parseCommandLine(args: string[], workingDirectory: string): RenderCommand | 'help' {
  const { values, positionals } = splitArguments(args);
  if (values.help) return 'help';
  const [presetPath, midiPath, outputPath, ...extraPaths] = positionals;
  if (!presetPath || !midiPath || !outputPath || extraPaths.length > 0) {
    throw new RenderError(
      `expected PRESET.xml INPUT.mid OUTPUT.wav, received ${JSON.stringify(positionals)}; see --help`,
    );
  }
  return {
    presetPath: resolve(workingDirectory, presetPath),
    midiPath: resolve(workingDirectory, midiPath),
    outputPath: resolve(workingDirectory, outputPath),
    settings: {
      sampleRateHz: parseNumberOption('sample-rate', values['sample-rate']),
      blockFrames: parseNumberOption('block-frames', values['block-frames']),
      tempoBpm: parseNumberOption('tempo', values.tempo),
      tailSeconds: parseNumberOption('tail-seconds', values['tail-seconds']),
    },
  };
}
