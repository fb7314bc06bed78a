import { flattenPatch, INIT_FLAT_PATCH } from '@/src/patch/flatPatch';
import { PARAMETER_LIST } from '@/src/patch/parameterTable';

import { readFactoryPresetFiles } from '../readFactoryPresetFiles';
import { generateAudioUnitParameters } from './audioUnitParameters';
import { generateAudioUnitPresets } from './audioUnitPresets';

describe('parameter tree', () => {
  const groups = JSON.parse(generateAudioUnitParameters());
  const parameters = groups.flatMap((group) => group.parameters);
  const findParameter = (name) => parameters.find((parameter) => parameter.name === name);

  test('lists every parameter once, in address order', () => {
    expect(parameters.map(({ address }) => address)).toEqual([...PARAMETER_LIST.keys()]);
  });

  test('gives every node a distinct identifier', () => {
    const identifiers = [...groups, ...parameters].map(({ identifier }) => identifier);

    expect(new Set(identifiers).size).toBe(identifiers.length);
  });

  test('keeps the identifier that hosts store for a released parameter', () => {
    expect(groups[1]).toMatchObject({
      identifier: 'group3',
      parameters: [{ name: 'Master Level', identifier: 'parameter3', address: 3 }],
    });
  });

  test('labels each option of a choice', () => {
    expect(findParameter('Osc 1 Partial Count')).toMatchObject({
      min: 0,
      max: 2,
      scale: 'discrete',
      valueStrings: ['16', '32', '64'],
    });
  });

  test('uses a logarithmic scale only for a range that excludes 0', () => {
    expect(findParameter('LFO 1 Rate').scale).toBe('logarithmic');
    expect(findParameter('Osc 1 Attack').scale).toBe('cubeRoot');
  });
});

describe('factory presets', () => {
  const presets = JSON.parse(generateAudioUnitPresets());

  test('reproduce each XML file when applied over the Init patch', () => {
    const expectedValues = readFactoryPresetFiles().map(({ patch }) => flattenPatch(patch).values);

    const values = presets.map(({ nonDefaultValues }) =>
      Object.assign([...INIT_FLAT_PATCH.values], nonDefaultValues),
    );

    expect(values).toEqual(expectedValues);
  });

  test('start with program 0, which a new instance loads', () => {
    expect(presets[0].program).toBe(0);
  });
});
