import { PARAMETER_LIST, PARAMETERS } from './parameterTable';
import { convertPositionToValue, convertValueToPosition, incrementValue } from './taper';

test('the ends of every knob reach the ends of its range', () => {
  const reachedRanges = PARAMETER_LIST.map((parameter) => [
    convertPositionToValue(parameter, 0),
    convertPositionToValue(parameter, 1),
  ]);

  expect(reachedRanges).toEqual(PARAMETER_LIST.map(({ min, max }) => [min, max]));
});

test('every default survives conversion to a position and back', () => {
  const values = PARAMETER_LIST.map((parameter) =>
    convertPositionToValue(parameter, convertValueToPosition(parameter, parameter.defaultValue)),
  );

  expect(values).toEqual(PARAMETER_LIST.map(({ defaultValue }) => defaultValue));
});

test('the center of a frequency knob is the geometric mean of its range', () => {
  expect(convertPositionToValue(PARAMETERS.delay[0].lpHz, 0.5)).toBe(2000);
});

test('fine adjustment reaches tenths of a percent', () => {
  expect(convertPositionToValue(PARAMETERS.masterLevel, 0.8031, true)).toBe(0.803);
});

test('increments carry every parameter from its minimum to its maximum', () => {
  const finalValues = PARAMETER_LIST.map((parameter) => {
    let value = parameter.min;
    for (let stepCount = 0; stepCount < 60; stepCount++) {
      value = incrementValue(parameter, value, 1);
    }
    return value;
  });

  expect(finalValues).toEqual(PARAMETER_LIST.map(({ max }) => max));
});
