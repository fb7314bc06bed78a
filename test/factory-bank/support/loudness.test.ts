import { convertToGain } from '@/test/audio/support/level';
import { createSignal, scaleSignal } from '@/test/audio/support/signal';

import { measureMaxMomentaryLufs } from './loudness';

/** Two seconds that begin with a sine burst and end in silence. */
function createBurst({ frequencyHz = 997, levelDbfs = 0, seconds = 1, sampleRateHz = 48_000 }) {
  const amplitude = convertToGain(levelDbfs);
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / sampleRateHz;
  return createSignal(2 * sampleRateHz, sampleRateHz, (frame) =>
    frame < seconds * sampleRateHz ? amplitude * Math.sin(radiansPerFrame * frame) : 0,
  );
}

function measureStereoBurstLufs(options: Parameters<typeof createBurst>[0]) {
  const burst = createBurst(options);
  return measureMaxMomentaryLufs({ left: burst, right: burst });
}

test('a full-scale 997 Hz sine in one channel reads -3.01 LUFS', () => {
  const left = createBurst({ levelDbfs: 0 });

  expect(measureMaxMomentaryLufs({ left, right: scaleSignal(left, 0) })).toBeCloseTo(-3.01, 2);
});

test('a 997 Hz sine at -23 dBFS in both channels reads -23 LUFS', () => {
  expect(measureStereoBurstLufs({ levelDbfs: -23 })).toBeCloseTo(-23, 2);
});

test('a burst that fills a quarter of the 400 ms window reads 6.02 dB lower', () => {
  expect(measureStereoBurstLufs({ seconds: 0.1 })).toBeCloseTo(-6.02, 1);
});

test('the high shelf raises 10 kHz by 4 dB, less the offset of 0.691 dB', () => {
  expect(measureStereoBurstLufs({ frequencyHz: 10_000 })).toBeCloseTo(4 - 0.691, 1);
});

test('the high-pass lowers its 38 Hz corner by 6 dB, plus the offset of 0.691 dB', () => {
  expect(measureStereoBurstLufs({ frequencyHz: 38 })).toBeCloseTo(-6 - 0.691, 0);
});

test('a sample rate that the coefficients do not fit is rejected', () => {
  expect(() => measureStereoBurstLufs({ sampleRateHz: 44_100 })).toThrow('sampleRateHz is 44100');
});
