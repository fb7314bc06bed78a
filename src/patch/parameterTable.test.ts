import releasedParameters from '@/test/fixtures/version1/parameters.json';

import { getParameterName } from './parameter';
import { PARAMETER_LIST } from './parameterTable';

test('addresses are consecutive from zero', () => {
  expect(PARAMETER_LIST.map(({ address }) => address)).toEqual([...PARAMETER_LIST.keys()]);
});

test('every parameter has a unique name', () => {
  expect(new Set(PARAMETER_LIST.map(getParameterName)).size).toBe(PARAMETER_LIST.length);
});

test('released parameters keep their addresses, ranges and option order', () => {
  expect(PARAMETER_LIST.slice(0, releasedParameters.length)).toMatchObject(releasedParameters);
});
