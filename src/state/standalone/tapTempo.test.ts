import { createTapTempoRecorder } from './tapTempo';

function getTempoAfterTaps(tapTimesMs) {
  return tapTimesMs.map(createTapTempoRecorder()).at(-1);
}

test('one tap gives no tempo', () => {
  expect(getTempoAfterTaps([0])).toBeUndefined();
});

test('two taps 500 ms apart give 120 BPM', () => {
  expect(getTempoAfterTaps([0, 500])).toBe(120);
});

test('uneven intervals are averaged', () => {
  expect(getTempoAfterTaps([0, 580, 1210, 1770, 2400])).toBe(100);
});

test('only the last four intervals count', () => {
  expect(getTempoAfterTaps([0, 600, 1100, 1600, 2100, 2600])).toBe(120);
});

test('tapping twice as fast doubles the tempo at once', () => {
  expect(getTempoAfterTaps([0, 1000, 2000, 2500])).toBe(120);
});

test('the first tap after a pause gives no tempo', () => {
  expect(getTempoAfterTaps([0, 500, 3501])).toBeUndefined();
});

test('the slowest tempo, 20 BPM, can be tapped', () => {
  expect(getTempoAfterTaps([0, 3000])).toBe(20);
});

test('simultaneous taps are clamped to 300 BPM', () => {
  expect(getTempoAfterTaps([0, 0, 0])).toBe(300);
});
