import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readVersion1Fixture(fileName) {
  return readFileSync(path.join(__dirname, '../../fixtures/version1', fileName), 'utf8');
}

export const SAMPLE_XML = readVersion1Fixture('preset.xml');

function padPartials(levels) {
  return Array.from({ length: 64 }, (_, index) => levels[index] ?? 0);
}

/** The content of every version 1 fixture. */
export const SAMPLE_PRESET = {
  name: 'Flöte & Reed',
  category: 'Leads',
  patch: {
    version: 1,
    voiceMode: 'monoLegato',
    glideMs: 120,
    velocitySens: 0.7,
    masterLevel: 0.6,
    osc: [
      {
        enabled: true,
        partialCount: 32,
        resolution: 'lofi',
        level: 0.75,
        coarse: -12,
        fine: -4.5,
        partials: padPartials([1, 0, 0.4, 0, 0.2, 0, 0.125]),
        env: { attackMs: 40, decayMs: 820, sustain: 0.45, releaseMs: 640 },
      },
      {
        enabled: true,
        partialCount: 64,
        resolution: 'modern',
        level: 0.35,
        coarse: 7,
        fine: 6,
        partials: padPartials([0.5, 1, 0.25]),
        env: { attackMs: 380, decayMs: 1200, sustain: 0.65, releaseMs: 2400 },
      },
    ],
    noise: { mode: 'white', level: 0.05 },
    lfo: [
      { shape: 'triangle', sync: false, rateHz: 5.2, division: '1/8T', retrigger: true },
      { shape: 'sampleHold', sync: true, rateHz: 0.25, division: '2bars', retrigger: false },
    ],
    delay: [
      {
        enabled: true,
        sync: true,
        timeMs: 310,
        division: '1/4D',
        feedback: 0.42,
        crossFeedback: 0.25,
        lpHz: 6400,
        hpHz: 180,
        mix: 0.28,
      },
      {
        enabled: true,
        sync: false,
        timeMs: 613,
        division: '1/16',
        feedback: 0.2,
        crossFeedback: 0.1,
        lpHz: 12000,
        hpHz: 90,
        mix: 0.15,
      },
    ],
    routes: [
      {
        id: '3d5b8f52-91c4-4e0a-b7d6-0c2a64e1f9a7',
        source: 'modWheel',
        destination: 'osc2Level',
        amount: 0.5,
      },
      {
        id: 'a81e47c0-6b2f-4d93-8e15-7f90c3d2b648',
        source: 'lfo1',
        destination: 'osc1Pitch',
        amount: -0.015,
      },
    ],
  },
};
