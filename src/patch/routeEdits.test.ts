import { findFreeSlotIndex } from './routeEdits';

test.each([
  ['the first slot of an empty matrix', [], 0],
  ['the slot after the last route', [0, 4], 5],
  ['the first gap once the last slot is used', [0, 1, 15], 2],
  ['no slot of a full matrix', [...Array(16).keys()], undefined],
])('a new route takes %s', (_description, usedSlotIndices, expectedIndex) => {
  expect(findFreeSlotIndex(usedSlotIndices)).toBe(expectedIndex);
});
