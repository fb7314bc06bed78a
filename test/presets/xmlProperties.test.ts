import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { unflattenPatch } from '@/src/patch/flatPatch';
import { clampParameterValue, isDiscreteParameter } from '@/src/patch/parameter';
import { PARAMETER_LIST } from '@/src/patch/parameterTable';
import { exportPreset } from '@/src/presets/exportPreset';
import { importPreset } from '@/src/presets/importPreset';
import { getNameError, normalizeName } from '@/src/presets/naming';
import { PRESET_CATEGORIES } from '@/src/presets/preset';
import { InvalidPresetError } from '@/src/presets/xml/InvalidPresetError';
import { patchSchema } from '@/src/storage/patchSchema';

import { SAMPLE_XML } from './support/samplePreset';

const RUN_OPTIONS = { seed: 20270109, numRuns: 500 };

const MARKUP_TOKENS = `
  < > / " ' = & ; , - “ ” $& &amp; &#0; &#xD800; &#99999999; &nbsp; <!-- --> <![CDATA[ ]]> <? ?>
  <preset> </preset> <patch> </patch> <osc> </osc> <name> </name> <route/> <!DOCTYPE 1e999
`.match(/\S+/g);

const markupArbitrary = fc.constantFrom(...MARKUP_TOKENS, ' ', '\n');
const textArbitrary = fc.string({
  unit: fc.oneof(
    markupArbitrary,
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.string({ maxLength: 3 }),
  ),
});
const nameArbitrary = textArbitrary.map(normalizeName).filter((name) => !getNameError(name));

function createValueArbitrary(parameter) {
  const { min, max } = parameter;
  if (isDiscreteParameter(parameter)) return fc.integer({ min, max });
  return fc.double({ min, max, noNaN: true }).map((value) => clampParameterValue(parameter, value));
}

const patchArbitrary = fc
  .record({
    values: fc.tuple(...PARAMETER_LIST.map(createValueArbitrary)),
    routeIds: fc.uniqueArray(fc.uuid(), { minLength: 16, maxLength: 16 }),
  })
  .map((flatPatch) => unflattenPatch(flatPatch, randomUUID));

const presetArbitrary = fc.record({
  name: nameArbitrary,
  category: fc.oneof(fc.constantFrom(undefined, ...PRESET_CATEGORIES), nameArbitrary),
  patch: patchArbitrary,
});

const damagedXmlArbitrary = fc
  .tuple(fc.noBias(fc.nat(SAMPLE_XML.length)), fc.nat(12), fc.oneof(markupArbitrary, textArbitrary))
  .map(
    ([index, deletedLength, insertion]) =>
      SAMPLE_XML.slice(0, index) + insertion + SAMPLE_XML.slice(index + deletedLength),
  );

function expectValidPresetOrClearError(text) {
  let preset;
  try {
    ({ preset } = importPreset(text, randomUUID));
  } catch (error) {
    expect(error).toBeInstanceOf(InvalidPresetError);
    expect(error.message).toMatch(/^Not a valid preset\. Line [1-9]\d*: \S/);
    expect(error.line).toBeLessThanOrEqual(text.split(/[\n\r\u0085\u2028\u2029]/).length);
    return;
  }
  expect(patchSchema.parse(preset.patch)).toEqual(preset.patch);
  expect(getNameError(preset.name)).toBeUndefined();
}

test('any valid preset survives an XML round trip exactly', () => {
  const property = fc.property(presetArbitrary, (preset) => {
    expect(importPreset(exportPreset(preset), randomUUID)).toEqual({ preset, warnings: [] });
  });

  fc.assert(property, RUN_OPTIONS);
});

test('any text yields a valid preset or a clear error', () => {
  fc.assert(fc.property(textArbitrary, expectValidPresetOrClearError), RUN_OPTIONS);
});

test('any damaged preset XML yields a valid preset or a clear error', () => {
  fc.assert(fc.property(damagedXmlArbitrary, expectValidPresetOrClearError), {
    ...RUN_OPTIONS,
    numRuns: 3000,
  });
});
