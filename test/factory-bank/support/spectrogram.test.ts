import { createPatch } from '@/test/audio/support/patches';

import { measureSpectrogramDistance, renderSpectrogram } from './spectrogram';

test('a change of gain alone has a distance of 0', () => {
  const loud = renderSpectrogram(createPatch({ masterLevel: 1 }), 60);
  const quiet = renderSpectrogram(createPatch({ masterLevel: 0.3 }), 60);

  expect(measureSpectrogramDistance(loud, quiet)).toBeCloseTo(0, 2);
});

test('sines three octaves apart have a distance near 1', () => {
  const low = renderSpectrogram(createPatch(), 60);
  const high = renderSpectrogram(createPatch(), 96);

  expect(measureSpectrogramDistance(low, high)).toBeGreaterThan(0.9);
});
