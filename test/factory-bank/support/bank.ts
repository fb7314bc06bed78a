import { readFactoryPresetFiles, type FactoryPresetFile } from '@/scripts/readFactoryPresetFiles';
import type { PresetContent } from '@/src/presets/preset';

/** In program order. */
export const BANK = readFactoryPresetFiles();

export function getPreset(name: string): FactoryPresetFile {
  const preset = BANK.find((candidate) => candidate.name === name);
  if (!preset) throw new Error(`no factory preset has the name "${name}"`);
  return preset;
}

/** The MIDI note at which a preset is calibrated and compared. */
export function getReferenceNote({ category }: PresetContent): number {
  return category === 'Bass' ? 36 : 60;
}
