import { randomUUID } from 'node:crypto';

import { INIT_PATCH } from '@/src/patch/flatPatch';

import { importPreset } from './importPreset';
import { formatImportWarning } from './xml/importWarning';

const VALID_ROUTE = '<route source="lfo1" destination="master" amount="0.5"/>';

function importXml(xml) {
  const { preset, warnings } = importPreset(xml, randomUUID);
  return { ...preset, warnings: warnings.map(formatImportWarning) };
}

function importPatchContent(content) {
  return importXml(`<preset version="1"><patch>${content}</patch></preset>`);
}

test.each([
  ['level', '1.4', 1, 'Osc 1 Level: “1.4” is outside 0 to 1. Using 1.'],
  ['level', '1e999', 1, 'Osc 1 Level: “1e999” is outside 0 to 1. Using 1.'],
  ['coarse', '-30', -24, 'Osc 1 Coarse: “-30” is outside -24 to 24. Using -24.'],
  ['coarse', '6.6', 7, 'Osc 1 Coarse: “6.6” isn’t a whole number. Using 7.'],
  ['level', 'loud', 0.8, 'Osc 1 Level: “loud” isn’t a number. Using 0.8.'],
  ['level', '', 0.8, 'Osc 1 Level: “” isn’t a number. Using 0.8.'],
  ['level', 'NaN', 0.8, 'Osc 1 Level: “NaN” isn’t a number. Using 0.8.'],
  ['level', '0x1', 0.8, 'Osc 1 Level: “0x1” isn’t a number. Using 0.8.'],
  ['level', '-6 dB', 0.8, 'Osc 1 Level: “-6 dB” isn’t a number. Using 0.8.'],
  ['enabled', 'maybe', true, 'Osc 1 Power: “maybe” isn’t true or false. Using true.'],
  ['partialCount', '48', 16, 'Osc 1 Partial Count: “48” isn’t one of the choices. Using 16.'],
  [
    'resolution',
    'hifi',
    'modern',
    'Osc 1 Resolution: “hifi” isn’t one of the choices. Using modern.',
  ],
])(
  '%s="%s" imports as %s with a warning',
  (attributeName, text, expectedValue, expectedWarning) => {
    const { patch, warnings } = importPatchContent(`<osc ${attributeName}="${text}"/>`);

    expect(patch.osc[0][attributeName]).toBe(expectedValue);
    expect(warnings).toEqual([expectedWarning]);
  },
);

test('a comma that could separate thousands gets a warning', () => {
  const { warnings } = importPatchContent('<delay timeMs="1,500"/>');

  expect(warnings).toEqual(['Delay 1 Time: “1,500” is read with a decimal comma. Using 1.5.']);
});

test('an unreadable partial level does not shift the later ones', () => {
  const { patch, warnings } = importPatchContent('<osc><partials>1 x 0.3</partials></osc>');

  expect(patch.osc[0].partials.slice(0, 3)).toEqual([1, 0, 0.3]);
  expect(warnings).toEqual(['Osc 1 Partial 2: “x” isn’t a number. Using 0.']);
});

test('partial levels beyond the 64th are dropped with a warning', () => {
  const { patch, warnings } = importPatchContent(
    `<osc><partials>${'1 '.repeat(70)}</partials></osc>`,
  );

  expect(patch.osc[0].partials).toEqual(Array(64).fill(1));
  expect(warnings).toEqual(['Osc 1 Partials: 70 levels are too many. Using the first 64.']);
});

test.each([
  ['source="lfo3" destination="master"', '“lfo3” isn’t a source'],
  ['source="lfo1" destination="cutoff"', '“cutoff” isn’t a destination'],
  ['amount="1"', 'It needs a source and a destination'],
])('a route with %s is dropped with a warning', (attributes, expectedReason) => {
  const { patch, warnings } = importPatchContent(`<route ${attributes}/>${VALID_ROUTE}`);

  expect(patch.routes).toMatchObject([{ source: 'lfo1', destination: 'master', amount: 0.5 }]);
  expect(warnings).toEqual([`Route 1: ${expectedReason}. Route left out.`]);
});

test('the 17th route is dropped with a warning', () => {
  const { patch, warnings } = importPatchContent(VALID_ROUTE.repeat(17));

  expect(patch.routes).toHaveLength(16);
  expect(warnings).toEqual(['Route 17: “lfo1 → master” is over the limit of 16. Route left out.']);
});

test.each([
  [
    'a misspelled attribute',
    '<osc><env attack="40"/></osc>',
    '<env>: “attack” isn’t one of its settings. Left out.',
  ],
  [
    'an envelope after its oscillator',
    '<osc/><env attackMs="40"/>',
    '<env>: It belongs directly inside <osc>. Left out.',
  ],
  [
    'a route inside a wrapper',
    `<routes>${VALID_ROUTE}</routes>`,
    '<route>: It belongs directly inside <patch>. Left out.',
  ],
  ['a third oscillator', '<osc/><osc/><osc/>', '<osc>: 3 are too many. Using the first 2.'],
  [
    'an attribute written as an element',
    '<lfo><rateHz>2</rateHz></lfo>',
    '<ratehz>: Write it as <lfo rateHz="…">. Left out.',
  ],
])('%s is ignored with a warning', (_, content, expectedWarning) => {
  const { patch, warnings } = importPatchContent(content);

  expect(patch).toEqual(INIT_PATCH);
  expect(warnings).toEqual([expectedWarning]);
});

test('a section outside the patch element gets a warning', () => {
  const { warnings } = importXml('<preset><osc level="0.5"/></preset>');

  expect(warnings).toEqual(['<osc>: It belongs directly inside <patch>. Left out.']);
});

test('a name over 40 characters is shortened with a warning', () => {
  const [givenName, expectedName] = ['🎹'.repeat(41), '🎹'.repeat(40)];

  const { name, warnings } = importXml(`<preset><name>${givenName}</name></preset>`);

  expect(name).toBe(expectedName);
  expect(warnings).toEqual([
    `Name: “${givenName}” is over 40 characters. Using “${expectedName}”.`,
  ]);
});

test('a version above 1 imports with a warning', () => {
  const { patch, warnings } = importXml('<preset version="2"><patch glideMs="9"/></preset>');

  expect(patch.glideMs).toBe(9);
  expect(warnings).toEqual(['Version: “2” is from a newer Toliman. Reading it as version 1.']);
});
