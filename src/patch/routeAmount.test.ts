import { convertAmountToPosition, convertPositionToAmount } from './routeAmount';

test('every 0.1% step survives conversion to a slider position and back', () => {
  const amounts = Array.from({ length: 2001 }, (_, index) => (index - 1000) / 1000);

  expect(amounts.map(convertAmountToPosition).map(convertPositionToAmount)).toEqual(amounts);
});
