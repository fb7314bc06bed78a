import { getTotalFeedback } from '@/src/patch/formulas';
import type { ModRoute, Patch } from '@/src/patch/patch';

import { BANK } from './support/bank';

const BIPOLAR_SOURCES = ['lfo1', 'lfo2', 'keyTrack'];

function isSustained({ osc }: Patch) {
  return osc.some(({ enabled, env }) => enabled && env.sustain > 0);
}

function getMaxOffset({ source, amount }: ModRoute) {
  return BIPOLAR_SOURCES.includes(source) ? Math.abs(amount) : Math.max(0, amount);
}

describe.each(BANK.filter(({ category }) => category === 'Classics'))('$name', ({ patch }) => {
  test('has two lo-fi oscillators of 16 partials', () => {
    const expectedOscillator = { enabled: true, partialCount: 16, resolution: 'lofi' };

    expect(patch.osc).toMatchObject([expectedOscillator, expectedOscillator]);
  });

  test('has no white noise', () => {
    expect(patch.noise.mode).toBe('lofi');
  });
});

const sustainedPresetDelays = BANK.filter(
  ({ category, patch }) => category !== 'Effects' && isSustained(patch),
)
  .flatMap(({ name, patch }) =>
    patch.delay.map((delay, index) => ({ name, patch, delay, delayNumber: index + 1 })),
  )
  .filter(({ delay }) => delay.enabled);

describe.each(sustainedPresetDelays)('$name, delay $delayNumber', (testCase) => {
  const { patch, delay, delayNumber } = testCase;

  test('keeps mix at or below 0.25, also under modulation', () => {
    const maxMix = patch.routes
      .filter(({ destination }) => destination === `delay${delayNumber}Mix`)
      .reduce((mix, route) => mix + getMaxOffset(route), delay.mix);

    expect(maxMix).toBeLessThanOrEqual(0.25);
  });

  test('keeps total feedback at or below 0.5', () => {
    const areBothEnabled = patch.delay.every(({ enabled }) => enabled);
    const totalFeedback = getTotalFeedback(delay.feedback, delay.crossFeedback, areBothEnabled);

    expect(totalFeedback).toBeLessThanOrEqual(0.5);
  });
});
