import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { runRenderCommand } from '@/scripts/render/runRenderCommand';
import { exportPreset } from '@/src/presets/exportPreset';

import { createMidiBytes, END_OF_TRACK } from './midiBytes';
import { createPatch, type PatchOverrides } from './patches';

export const RENDER_PATHS = ['preset.xml', 'input.mid', 'output.wav'];

/** A temporary directory that holds a sine preset and a MIDI file with note 69 for 0.5 s. */
export function createRenderDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'toliman render '));

  function writeFile(fileName: string, content: string | Uint8Array): void {
    writeFileSync(join(path, fileName), content);
  }

  function writePreset(overrides: PatchOverrides): void {
    writeFile('preset.xml', exportPreset({ name: 'Test', patch: createPatch(overrides) }));
  }

  function writeTrack(events: number[][]): void {
    writeFile('input.mid', createMidiBytes([[...events, END_OF_TRACK]]));
  }

  writePreset({});
  writeTrack([
    [0, 0x90, 69, 127],
    [100, 0x80, 69, 0],
  ]);

  return {
    path,
    writeFile,
    writePreset,
    writeTrack,

    async runCommand(args: string[]) {
      const outputLines: string[] = [];
      const errorLines: string[] = [];
      const exitCode = await runRenderCommand(args, path, {
        log: (text) => outputLines.push(...text.split('\n')),
        error: (text) => errorLines.push(...text.split('\n')),
      });
      return { exitCode, outputLines, errorLines };
    },

    readOutput() {
      const wavFile = new WaveFile(readFileSync(join(path, 'output.wav')));
      const [left, right] = wavFile
        .getSamples()
        .map((samples) => ({ samples, sampleRateHz: wavFile.fmt.sampleRate }));
      return { left, right, format: wavFile.fmt };
    },

    /** The content of every file, by name. */
    readFiles(): Record<string, string> {
      return Object.fromEntries(
        readdirSync(path).map((fileName) => [
          fileName,
          readFileSync(join(path, fileName), 'latin1'),
        ]),
      );
    },

    removeDirectory(): void {
      rmSync(path, { recursive: true });
    },
  };
}
