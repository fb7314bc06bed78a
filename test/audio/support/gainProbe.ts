// Reads envelopes, LFOs and other gains from the amplitude of a high sine note.
import type { LfoSettings } from '@/src/patch/patch';

import { measureSineEnvelope } from './level';
import { createRoute, VOICE_GAIN, type PatchOverrides } from './patches';
import { getNoteFrequencyHz } from './pitch';
import { createSignal, scaleSignal, sliceSignal, type Signal } from './signal';
import { measurePeriodSeconds } from './timing';

/** 3520 Hz. */
export const PROBE_NOTE = 105;

const LFO_CENTER_LEVEL = 0.5;
const LFO_DEPTH = 0.4;

/** The gain applied to `PROBE_NOTE` at every frame; 1 is a voice at full level. */
export function measureProbeGain(signal: Signal): Signal {
  return scaleSignal(measureSineEnvelope(signal, getNoteFrequencyHz(PROBE_NOTE)), 1 / VOICE_GAIN);
}

/** Routes one LFO to the level of Osc 1, where `measureLfoOutput` reads it. */
export function createLfoProbe(
  lfoName: 'lfo1' | 'lfo2',
  settings: Partial<LfoSettings>,
  otherRoutes: PatchOverrides['routes'] = [],
): PatchOverrides {
  return {
    osc1: { level: LFO_CENTER_LEVEL },
    [lfoName]: settings,
    routes: [createRoute(lfoName, 'osc1Level', LFO_DEPTH), ...otherRoutes],
  };
}

export function measureLfoOutput(signal: Signal): Signal {
  const { samples, sampleRateHz } = measureProbeGain(signal);
  return createSignal(
    samples.length,
    sampleRateHz,
    (frame) => (samples[frame] - LFO_CENTER_LEVEL) / LFO_DEPTH,
  );
}

/** Skips the attack, and reads the LFO every 16 frames so that rounding noise adds no crossing. */
export function measureLfoPeriodSeconds(signal: Signal): number {
  const stride = 16;
  const { samples, sampleRateHz } = measureLfoOutput(sliceSignal(signal, 0.01));
  const decimatedOutput = createSignal(
    Math.floor(samples.length / stride),
    sampleRateHz / stride,
    (index) => samples[index * stride],
  );
  return measurePeriodSeconds(decimatedOutput, 0);
}
