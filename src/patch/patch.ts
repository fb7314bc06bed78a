// The order of each option list is part of the host state format: append, never reorder.
export const VOICE_MODES = ['poly', 'monoRetrig', 'monoLegato'] as const;
export const PARTIAL_COUNTS = [16, 32, 64] as const;
export const RESOLUTIONS = ['lofi', 'modern'] as const;
export const NOISE_MODES = ['lofi', 'white'] as const;
export const LFO_SHAPES = ['sine', 'triangle', 'saw', 'square', 'sampleHold'] as const;
export const DIVISIONS = [
  '1/32',
  '1/16T',
  '1/16',
  '1/8T',
  '1/16D',
  '1/8',
  '1/4T',
  '1/8D',
  '1/4',
  '1/2T',
  '1/4D',
  '1/2',
  '1/2D',
  '1bar',
  '2bars',
  '4bars',
] as const;
export const MOD_SOURCES = [
  'lfo1',
  'lfo2',
  'velocity',
  'modWheel',
  'aftertouch',
  'keyTrack',
  'env1',
  'env2',
] as const;
export const MOD_DESTINATIONS = [
  'osc1Level',
  'osc2Level',
  'osc1Pitch',
  'osc2Pitch',
  'noiseLevel',
  'delay1Time',
  'delay2Time',
  'delay1Mix',
  'delay2Mix',
  'lfo1Rate',
  'lfo2Rate',
  'master',
] as const;

export const PATCH_VERSION = 1;
export const MAX_PARTIAL_COUNT = 64;
export const MAX_ROUTE_COUNT = 16;
export const VOICE_COUNT = 8;

export type VoiceMode = (typeof VOICE_MODES)[number];
export type PartialCount = (typeof PARTIAL_COUNTS)[number];
export type Resolution = (typeof RESOLUTIONS)[number];
export type NoiseMode = (typeof NOISE_MODES)[number];
export type LfoShape = (typeof LFO_SHAPES)[number];
export type Division = (typeof DIVISIONS)[number];
export type ModSource = (typeof MOD_SOURCES)[number];
export type ModDestination = (typeof MOD_DESTINATIONS)[number];

/** Index of one of the two oscillators, LFOs or delays. */
export type PairIndex = 0 | 1;
export type Pair<Item> = readonly [Item, Item];

export function getOtherIndex(index: PairIndex): PairIndex {
  return index === 0 ? 1 : 0;
}

export interface Envelope {
  attackMs: number;
  decayMs: number;
  sustain: number;
  releaseMs: number;
}

export interface OscSettings {
  enabled: boolean;
  partialCount: PartialCount;
  /** Always `MAX_PARTIAL_COUNT` levels; only the first `partialCount` play. */
  partials: readonly number[];
  resolution: Resolution;
  level: number;
  /** Semitones. */
  coarse: number;
  /** Cents. */
  fine: number;
  env: Envelope;
}

export interface NoiseSettings {
  mode: NoiseMode;
  level: number;
}

export interface LfoSettings {
  shape: LfoShape;
  sync: boolean;
  rateHz: number;
  division: Division;
  retrigger: boolean;
}

export interface DelaySettings {
  enabled: boolean;
  sync: boolean;
  timeMs: number;
  division: Division;
  feedback: number;
  crossFeedback: number;
  lpHz: number;
  hpHz: number;
  mix: number;
}

export interface ModRoute {
  id: string;
  source: ModSource;
  destination: ModDestination;
  amount: number;
}

/** The structured form of a sound, as presets store it. `FlatPatch` is the form that is played. */
export interface Patch {
  version: number;
  osc: Pair<OscSettings>;
  noise: NoiseSettings;
  lfo: Pair<LfoSettings>;
  delay: Pair<DelaySettings>;
  routes: readonly ModRoute[];
  voiceMode: VoiceMode;
  glideMs: number;
  velocitySens: number;
  masterLevel: number;
}
