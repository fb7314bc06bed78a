import { createWaveformPoints } from './waveform';

function getSampleAt(levels, phase) {
  const [, y] = createWaveformPoints(levels).find(([x]) => x === phase);
  return 2 * y - 1;
}

test('the waveform is the sum of its sine partials', () => {
  const expectedSample = 0.5 * Math.sin(Math.PI / 4) + 0.25 * Math.sin(Math.PI / 2);

  expect(getSampleAt([0.5, 0.25], 1 / 8)).toBeCloseTo(expectedSample, 9);
  expect(getSampleAt([0.5, 0.25], 7 / 8)).toBeCloseTo(-expectedSample, 9);
});

test('a peak above 1 is scaled to the height of the graph', () => {
  const heights = createWaveformPoints(Array(64).fill(1)).map(([, y]) => y);

  expect(Math.max(...heights)).toBeCloseTo(1, 9);
  expect(Math.min(...heights)).toBeCloseTo(0, 9);
});

test('silence is a flat line', () => {
  const heights = createWaveformPoints(Array(16).fill(0)).map(([, y]) => y);

  expect(new Set(heights)).toEqual(new Set([0.5]));
});
