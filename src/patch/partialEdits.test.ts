import { createSpectrum, interpolateStroke, stepPartialLevel } from './partialEdits';

test('a leftward stroke gives each crossed partial its level on the line', () => {
  expect(interpolateStroke({ index: 5, level: 1 }, { index: 1, level: 0 })).toEqual([
    { index: 4, level: 0.75 },
    { index: 3, level: 0.5 },
    { index: 2, level: 0.25 },
    { index: 1, level: 0 },
  ]);
});

test('a stroke within one partial gives it the latest level', () => {
  const end = { index: 3, level: 0.25 };

  expect(interpolateStroke({ index: 3, level: 1 }, end)).toEqual([end]);
});

test('a lo-fi step starts from the level that is played, not the one that is stored', () => {
  expect(stepPartialLevel(0.5, 1, 'lofi')).toBe(9 / 15);
});

test('a random spectrum has a full fundamental', () => {
  const levels = createSpectrum('random', 64).map(({ level }) => level);

  expect(levels[0]).toBe(1);
});

test('a random spectrum has levels in [0, 1]', () => {
  const levels = createSpectrum('random', 64).map(({ level }) => level);

  expect(levels.filter((level) => level >= 0 && level <= 1)).toHaveLength(64);
});
