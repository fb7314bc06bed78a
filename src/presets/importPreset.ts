import { unflattenPatch } from '@/src/patch/flatPatch';
import { PATCH_VERSION } from '@/src/patch/patch';

import { MAX_NAME_LENGTH, normalizeName, truncateName } from './naming';
import { INIT_PRESET_NAME, PRESET_CATEGORIES, type PresetContent } from './preset';
import { quoteValue, type ImportWarning } from './xml/importWarning';
import { InvalidPresetError } from './xml/InvalidPresetError';
import { parseDecimal } from './xml/parameterText';
import { readPatchElement } from './xml/readPatchElement';
import { reportIgnoredContent } from './xml/reportIgnoredContent';
import {
  getAttribute,
  getChildren,
  getText,
  parsePresetElement,
  type XmlElement,
} from './xml/xmlElement';

export const MAX_PRESET_BYTES = 262_144;

const NOT_PLAIN_TEXT_REASON = 'This isn’t plain UTF-8 text. Save it again as plain text, in UTF-8.';

export interface ImportedPreset {
  preset: PresetContent;
  warnings: ImportWarning[];
}

/** Throws `InvalidPresetError` if `byteCount` exceeds `MAX_PRESET_BYTES`. */
export function checkPresetSize(byteCount: number): void {
  if (byteCount > MAX_PRESET_BYTES) {
    throw new InvalidPresetError(1, 'It’s larger than 256 KB, the limit for a preset.');
  }
}

function checkVersion(root: XmlElement, warnings: ImportWarning[]): void {
  const text = getAttribute(root, 'version');
  if (text === undefined) return;
  const version = parseDecimal(text) ?? 0;
  if (version === PATCH_VERSION) return;
  const problem = version > PATCH_VERSION ? 'is from a newer Toliman' : 'isn’t a known version';
  warnings.push({
    field: 'Version',
    message: `${quoteValue(text)} ${problem}. Reading it as version ${PATCH_VERSION}.`,
  });
}

function readLabel(root: XmlElement, field: string, warnings: ImportWarning[]): string {
  const text = normalizeName(getText(getChildren(root, field)[0]));
  const label = truncateName(text);
  if (label !== text) {
    const message = `${quoteValue(text)} is over ${MAX_NAME_LENGTH} characters. Using “${label}”.`;
    warnings.push({ field, message });
  }
  return label;
}

function readCategory(root: XmlElement, warnings: ImportWarning[]): string | undefined {
  const label = readLabel(root, 'Category', warnings);
  if (label === '') return undefined;
  return PRESET_CATEGORIES.find((name) => name.toLowerCase() === label.toLowerCase()) ?? label;
}

/**
 * Reads preset XML as people save or paste it. `createUuid` supplies missing route ids.
 * Throws `InvalidPresetError`.
 */
export function importPreset(text: string, createUuid: () => string): ImportedPreset {
  // The length is a lower bound of the byte count, and refuses a huge text without encoding it.
  checkPresetSize(text.length);
  checkPresetSize(new TextEncoder().encode(text).length);
  if (text.includes('\0') || text.startsWith('{\\rtf')) {
    throw new InvalidPresetError(1, NOT_PLAIN_TEXT_REASON);
  }

  const root = parsePresetElement(text);
  const warnings: ImportWarning[] = [];
  checkVersion(root, warnings);
  const name = readLabel(root, 'Name', warnings) || INIT_PRESET_NAME;
  const category = readCategory(root, warnings);
  const flatPatch = readPatchElement(getChildren(root, 'patch')[0], warnings);
  reportIgnoredContent(root, 'preset', warnings);
  return { preset: { name, category, patch: unflattenPatch(flatPatch, createUuid) }, warnings };
}

/** Rejects with `InvalidPresetError` if `file` is not UTF-8 or, without reading it, too large. */
export async function readPresetFile(file: {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}): Promise<string> {
  checkPresetSize(file.byteCount);
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new InvalidPresetError(1, 'The file is empty.');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidPresetError(1, NOT_PLAIN_TEXT_REASON);
  }
}
