import type { Patch, Resolution } from '@/src/patch/patch';

/** In the order of the factory bank. A user preset may also have another category, or none. */
export const PRESET_CATEGORIES = [
  'Classics',
  'Keys',
  'Organs',
  'Bells',
  'Pads',
  'Bass',
  'Leads',
  'Effects',
] as const;

export const INIT_PRESET_NAME = 'Init';

export interface PresetLabel {
  name: string;
  category?: string;
}

/** What preset XML holds. */
export interface PresetContent extends PresetLabel {
  patch: Patch;
}

export interface UserPreset extends PresetContent {
  id: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  updatedAt: string;
}

export interface PresetThumbnail {
  /** Bar heights in [0, 1], from low to high frequency. */
  levels: readonly number[];
  resolution: Resolution;
}

/** What a list needs of a preset, available without reading its patch. */
export interface PresetSummary extends PresetLabel {
  id: string;
  isFactory: boolean;
  /** Absent from factory presets. */
  updatedAt?: string;
  thumbnail: PresetThumbnail;
}

export interface FactoryPreset extends PresetSummary {
  /** The MIDI program number, 0 to 127. */
  program: number;
  xml: string;
}
