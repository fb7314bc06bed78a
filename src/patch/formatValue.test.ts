import { formatNumber } from './formatValue';

test.each([
  ['percent', 0.8, '80%'],
  ['percent', 0.015, '1.5%'],
  ['milliseconds', 4, '4 ms'],
  ['milliseconds', 1200, '1.20 s'],
  ['hertz', 5.2, '5.20 Hz'],
  ['hertz', 180, '180 Hz'],
  ['hertz', 6400, '6.4 kHz'],
  ['semitones', 12, '+12 st'],
  ['semitones', 0, '0 st'],
  ['cents', -4, '−4 ct'],
  ['cents', -0.01, '0 ct'],
  ['bpm', 120, '120 BPM'],
])('%s value %d is displayed as %s', (unit, value, expectedText) => {
  expect(formatNumber(unit, value)).toBe(expectedText);
});
