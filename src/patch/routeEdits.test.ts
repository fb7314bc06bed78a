import { convertAmountToPosition, convertPositionToAmount, findFreeSlotIndex } from './routeEdits';

test.each([
  ['the first slot of an empty matrix', [], 0],
  ['the slot after the last route', [0, 4], 5],
  ['the first gap once the last slot is used', [0, 1, 15], 2],
  ['no slot of a full matrix', [...Array(16).keys()], undefined],
])('a new route takes %s', (_description, usedSlotIndices, expectedIndex) => {
  expect(findFreeSlotIndex(usedSlotIndices)).toBe(expectedIndex);
});

test('every 0.1% step survives conversion to a slider position and back', () => {
  const amounts = Array.from({ length: 2001 }, (_, index) => (index - 1000) / 1000);

  expect(amounts.map(convertAmountToPosition).map(convertPositionToAmount)).toEqual(amounts);
});
