import {
  accessSync,
  constants,
  existsSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
  type Stats,
} from 'node:fs';
import { dirname, extname, join } from 'node:path';

import { RenderError } from './RenderError';

function isSameFile(first: Stats, second: Stats): boolean {
  return first.dev === second.dev && first.ino === second.ino;
}

/** Throws unless `outputPath` can be written without destroying anything but an earlier WAV file. */
export function validateOutputPath(outputPath: string, inputPaths: string[]): void {
  accessSync(dirname(outputPath), constants.W_OK);
  const outputStats = statSync(outputPath, { throwIfNoEntry: false });
  if (!outputStats) return;
  if (inputPaths.some((inputPath) => isSameFile(statSync(inputPath), outputStats))) {
    throw new RenderError('the output would overwrite an input file');
  }
  if (!outputStats.isFile()) throw new RenderError('the output is not a regular file');
  if (outputStats.size > 0 && extname(outputPath).toLowerCase() !== '.wav') {
    throw new RenderError('the output would overwrite a file that is not named *.wav');
  }
  accessSync(outputPath, constants.W_OK);
}

/** Replaces the file atomically, so a failed write leaves an existing file unchanged. */
export function writeOutputFile(outputPath: string, bytes: Uint8Array): void {
  const targetPath = existsSync(outputPath) ? realpathSync(outputPath) : outputPath;
  const temporaryPath = join(dirname(targetPath), `.render-${process.pid}.tmp`);
  try {
    writeFileSync(temporaryPath, bytes);
    renameSync(temporaryPath, targetPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
