import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { importPreset } from '@/src/presets/importPreset';
import type { PresetContent } from '@/src/presets/preset';
import { formatImportWarning } from '@/src/presets/xml/importWarning';
import { getAttribute, parsePresetElement } from '@/src/presets/xml/xmlElement';

const PRESET_DIRECTORY = path.join(__dirname, '../assets/presets');

const identitySchema = z.object({ id: z.guid(), program: z.coerce.number().int().min(0).max(127) });

export interface FactoryPresetFile extends PresetContent {
  /** Relative to `assets/presets`. */
  filePath: string;
  id: string;
  program: number;
  xml: string;
}

function rejectMissingRouteId(): never {
  throw new Error('every <route> needs an id attribute that holds a distinct UUID');
}

function readFactoryPresetFile(filePath: string): FactoryPresetFile {
  try {
    const xml = readFileSync(path.join(PRESET_DIRECTORY, filePath), 'utf8');
    const { preset, warnings } = importPreset(xml, rejectMissingRouteId);
    if (warnings.length > 0) throw new Error(warnings.map(formatImportWarning).join(' '));
    const root = parsePresetElement(xml);
    const identity = { id: getAttribute(root, 'id'), program: getAttribute(root, 'program') };
    return { ...identitySchema.parse(identity), ...preset, filePath, xml };
  } catch (error) {
    throw new Error(`Factory preset ${filePath} is invalid: ${String(error)}`);
  }
}

/** Returns the bank in program order. Throws on an import warning or a repeated id or program. */
export function readFactoryPresetFiles(): FactoryPresetFile[] {
  const files = readdirSync(PRESET_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.xml'))
    .map(readFactoryPresetFile)
    .sort((first, second) => first.program - second.program);

  for (const file of files) {
    const firstMatch = files.find(({ id, program }) => id === file.id || program === file.program);
    if (firstMatch && firstMatch !== file) {
      throw new Error(`${file.filePath} repeats the id or program of ${firstMatch.filePath}`);
    }
  }
  return files;
}
