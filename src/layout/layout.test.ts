import { selectLayout } from './layout';

test.each([
  [1376, 988, 'landscape'],
  [1133, 700, 'landscape'],
  [744, 1089, 'portrait'],
  [507, 790, 'compact'],
  [393, 759, 'compact'],
  [734, 372, 'compact'],
])('the standalone app at %d×%d is %s and unscaled', (width, height, variant) => {
  expect(selectLayout({ width, height }, 'standalone')).toMatchObject({ variant, scale: 1 });
});

test('a 960×560 plug-in window scales the whole panel to no less than 80%', () => {
  const { variant, scale } = selectLayout({ width: 960, height: 560 }, 'plugin');

  expect(variant).toBe('landscape');
  expect(scale).toBeGreaterThanOrEqual(0.8);
  expect(scale).toBeLessThan(1);
});

test.each([
  [900, 500],
  [1024, 335],
  [560, 400],
  [375, 260],
])('a %d×%d plug-in window shows one section at a time', (width, height) => {
  expect(selectLayout({ width, height }, 'plugin').variant).toBe('compact');
});
