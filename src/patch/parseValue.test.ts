import { PARAMETERS } from './parameterTable';
import { parseEntry } from './parseValue';

const { level, coarse, fine, env } = PARAMETERS.osc[0];
const { rateHz } = PARAMETERS.lfo[0];
const { lpHz } = PARAMETERS.delay[0];

test.each([
  ['0,5', 0.5, rateHz],
  ['.5', 0.5, rateHz],
  ['1,125', 1.125, rateHz],
  ['7', 0.07, level],
  [' 45 % ', 0.45, level],
  ['−4', -4, fine],
  ['+6.6', 7, coarse],
  ['１２', 12, coarse],
  ['1.2 s', 1200, env.attackMs],
  ['1.250s', 1250, env.attackMs],
  ['6.4k', 6400, lpHz],
  ['12 000 Hz', 12000, lpHz],
])('"%s" is read as %d', (text, expectedValue, parameter) => {
  expect(parseEntry(parameter, text)).toEqual({
    isValid: true,
    value: expectedValue,
    isClamped: false,
  });
});

test('a number outside the range is clamped', () => {
  expect(parseEntry(level, '250')).toEqual({ isValid: true, value: 1, isClamped: true });
});

test.each([
  ['  ', 'Enter a number.'],
  ['loud', '“loud” is not a number.'],
  ['1.2.3', '“1.2.3” is not a number.'],
  ['5 ms', 'This value is in Hz, not “ms”.'],
  ['5constructor', 'This value is in Hz, not “constructor”.'],
  ['1,500', '“1,500” can be read two ways. Type 1500, or use fewer decimals.'],
])('"%s" is refused with its cause', (text, errorMessage) => {
  expect(parseEntry(lpHz, text)).toEqual({ isValid: false, errorMessage });
});
