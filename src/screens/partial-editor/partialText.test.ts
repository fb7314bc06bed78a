import { describePartialInterval } from './partialText';

test.each([
  [1, 'The note itself'],
  [2, '1 octave up'],
  [3, '1 octave and a 5th up'],
  [5, '2 octaves and a major 3rd up'],
  [7, 'About 2 octaves and a minor 7th up'],
  [63, 'About 6 octaves up'],
  [64, '6 octaves up'],
])('partial %i is described as "%s"', (partialNumber, expectedText) => {
  expect(describePartialInterval(partialNumber - 1)).toBe(expectedText);
});
