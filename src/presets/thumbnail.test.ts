import { INIT_PATCH } from '@/src/patch/flatPatch';

import { createThumbnail } from './thumbnail';

const FULL_SPECTRUM = Array(64).fill(1);

function createOscillatorThumbnail(firstChanges, secondChanges = {}) {
  const [first, second] = INIT_PATCH.osc;
  const osc = [
    { ...first, ...firstChanges },
    { ...second, ...secondChanges },
  ];
  return createThumbnail({ ...INIT_PATCH, osc });
}

test('a disabled oscillator adds no bars', () => {
  const { levels } = createOscillatorThumbnail({}, { enabled: false, partials: FULL_SPECTRUM });

  expect(levels).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('partials above the partial count add no bars', () => {
  const { levels } = createOscillatorThumbnail({ partialCount: 16, partials: FULL_SPECTRUM });

  expect(levels).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 0]);
});

test('a silent patch has bars of height 0', () => {
  expect(createOscillatorThumbnail({ level: 0 }).levels).toEqual(Array(10).fill(0));
});

test('the resolution is that of the louder oscillator', () => {
  const thumbnail = createOscillatorThumbnail(
    { level: 0.2 },
    { enabled: true, resolution: 'lofi' },
  );

  expect(thumbnail.resolution).toBe('lofi');
});
