import { pressKey } from '@/test/audio/support/actions';
import { convertToGain } from '@/test/audio/support/level';
import { renderPatch } from '@/test/audio/support/renderPatch';
import { findOnsetSeconds } from '@/test/audio/support/timing';

import { getPreset } from './support/bank';

const { program, patch } = getPreset('Glass Choir');

test('Glass Choir is program 0, which the first launch opens', () => {
  expect(program).toBe(0);
});

test('Glass Choir exceeds -30 dBFS within 10 ms of a key press', () => {
  const { left } = renderPatch(patch, 0.1, [[0, pressKey(60, 100)]]);

  expect(findOnsetSeconds(left, convertToGain(-30))).toBeLessThan(0.01);
});

test('Glass Choir shows both oscillator modes on the panel', () => {
  expect(patch.osc).toMatchObject([
    { enabled: true, resolution: 'lofi', partialCount: 16 },
    { enabled: true, resolution: 'modern', partialCount: 32 },
  ]);
});

test('Glass Choir has both delays on and synchronized', () => {
  const expectedDelay = { enabled: true, sync: true };

  expect(patch.delay).toMatchObject([expectedDelay, expectedDelay]);
});

test('Glass Choir routes both LFOs', () => {
  const sources = patch.routes.map(({ source }) => source);

  expect(sources).toEqual(expect.arrayContaining(['lfo1', 'lfo2']));
});
