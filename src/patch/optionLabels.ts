import type {
  Division,
  LfoShape,
  ModDestination,
  ModSource,
  NoiseMode,
  PartialCount,
  Resolution,
  VoiceMode,
} from './patch';

export const VOICE_MODE_LABELS: Record<VoiceMode, string> = {
  poly: 'Poly',
  monoRetrig: 'Mono',
  monoLegato: 'Legato',
};

export const PARTIAL_COUNT_LABELS: Record<PartialCount, string> = { 16: '16', 32: '32', 64: '64' };

export const RESOLUTION_LABELS: Record<Resolution, string> = { lofi: 'Lo-fi', modern: 'Modern' };

export const NOISE_MODE_LABELS: Record<NoiseMode, string> = { lofi: 'Lo-fi', white: 'White' };

export const LFO_SHAPE_LABELS: Record<LfoShape, string> = {
  sine: 'Sine',
  triangle: 'Triangle',
  saw: 'Saw',
  square: 'Square',
  sampleHold: 'Sample and Hold',
};

export const DIVISION_LABELS: Record<Division, string> = {
  '1/32': '1/32',
  '1/16T': '1/16 trip',
  '1/16': '1/16',
  '1/8T': '1/8 trip',
  '1/16D': '1/16 dot',
  '1/8': '1/8',
  '1/4T': '1/4 trip',
  '1/8D': '1/8 dot',
  '1/4': '1/4',
  '1/2T': '1/2 trip',
  '1/4D': '1/4 dot',
  '1/2': '1/2',
  '1/2D': '1/2 dot',
  '1bar': '1 bar',
  '2bars': '2 bars',
  '4bars': '4 bars',
};

export const MOD_SOURCE_LABELS: Record<ModSource, string> = {
  lfo1: 'LFO 1',
  lfo2: 'LFO 2',
  velocity: 'Velocity',
  modWheel: 'Mod Wheel',
  aftertouch: 'Aftertouch',
  keyTrack: 'Key Track',
  env1: 'Envelope 1',
  env2: 'Envelope 2',
};

export const MOD_DESTINATION_LABELS: Record<ModDestination, string> = {
  osc1Level: 'Osc 1 Level',
  osc2Level: 'Osc 2 Level',
  osc1Pitch: 'Osc 1 Pitch',
  osc2Pitch: 'Osc 2 Pitch',
  noiseLevel: 'Noise Level',
  delay1Time: 'Delay 1 Time',
  delay2Time: 'Delay 2 Time',
  delay1Mix: 'Delay 1 Mix',
  delay2Mix: 'Delay 2 Mix',
  lfo1Rate: 'LFO 1 Rate',
  lfo2Rate: 'LFO 2 Rate',
  master: 'Master Level',
};
