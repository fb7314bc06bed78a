import { INIT_PATCH } from '@/src/patch/flatPatch';
import {
  MAX_PARTIAL_COUNT,
  type DelaySettings,
  type Envelope,
  type LfoSettings,
  type ModDestination,
  type ModRoute,
  type ModSource,
  type NoiseSettings,
  type OscSettings,
  type Patch,
} from '@/src/patch/patch';

import { convertToGain } from './level';

/** The amplitude of one voice at full level: voices are attenuated by 12 dB. */
export const VOICE_GAIN = convertToGain(-12);

/** `partials` may omit trailing zeros. */
export type OscOverrides = Partial<Omit<OscSettings, 'env'>> & { env?: Partial<Envelope> };

export interface PatchOverrides extends Partial<Omit<Patch, 'osc' | 'noise' | 'lfo' | 'delay'>> {
  osc1?: OscOverrides;
  osc2?: OscOverrides;
  noise?: Partial<NoiseSettings>;
  lfo1?: Partial<LfoSettings>;
  lfo2?: Partial<LfoSettings>;
  delay1?: Partial<DelaySettings>;
  delay2?: Partial<DelaySettings>;
}

/** `getLevel` receives partial numbers 1 to 64. */
export function createPartials(getLevel: (partialNumber: number) => number): number[] {
  return Array.from({ length: MAX_PARTIAL_COUNT }, (_, index) => getLevel(index + 1));
}

export function createSinglePartial(selectedNumber: number): number[] {
  return createPartials((partialNumber) => Number(partialNumber === selectedNumber));
}

export function createRoute(
  source: ModSource,
  destination: ModDestination,
  amount: number,
): ModRoute {
  return { id: `${source}-${destination}`, source, destination, amount };
}

function overrideOsc(osc: OscSettings, overrides: OscOverrides = {}): OscSettings {
  const levels = overrides.partials ?? osc.partials;
  const partials = createPartials((partialNumber) => levels[partialNumber - 1] ?? 0);
  return { ...osc, ...overrides, partials, env: { ...osc.env, ...overrides.env } };
}

export function overridePatch(patch: Patch, overrides: PatchOverrides): Patch {
  const { osc1, osc2, noise, lfo1, lfo2, delay1, delay2, ...topLevelFields } = overrides;
  return {
    ...patch,
    ...topLevelFields,
    osc: [overrideOsc(patch.osc[0], osc1), overrideOsc(patch.osc[1], osc2)],
    noise: { ...patch.noise, ...noise },
    lfo: [
      { ...patch.lfo[0], ...lfo1 },
      { ...patch.lfo[1], ...lfo2 },
    ],
    delay: [
      { ...patch.delay[0], ...delay1 },
      { ...patch.delay[1], ...delay2 },
    ],
  };
}

const GATED_OSC = { level: 1, env: { attackMs: 0, decayMs: 0, sustain: 1, releaseMs: 0 } };

const SINE_PATCH = overridePatch(INIT_PATCH, {
  osc1: GATED_OSC,
  osc2: GATED_OSC,
  velocitySens: 0,
  masterLevel: 1,
});

/**
 * Applies `overrides`, in order, to the Init patch with every gain at 1, no velocity sensitivity
 * and the shortest envelopes. Without overrides, a note is a sine of amplitude `VOICE_GAIN`.
 */
export function createPatch(...overrides: PatchOverrides[]): Patch {
  return overrides.reduce(overridePatch, SINE_PATCH);
}
