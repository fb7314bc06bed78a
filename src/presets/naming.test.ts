import { createUniqueName, getExportFileName, getNameError, normalizeName } from './naming';

test('an unused name stays as it is', () => {
  expect(createUniqueName('Pad', ['Bell'])).toBe('Pad');
});

test('a used name gets the lowest free suffix', () => {
  expect(createUniqueName('Pad', ['Pad', 'Pad 2', 'Pad 4'])).toBe('Pad 3');
});

test('uniqueness ignores letter case', () => {
  expect(createUniqueName('flöte', ['FLÖTE'])).toBe('flöte 2');
});

test('uniqueness ignores how an accent is encoded', () => {
  expect(createUniqueName('Fl\u00F6te', ['Flo\u0308te'])).toBe('Fl\u00F6te 2');
});

test.each(['a', '🎹', '👩🏽‍🎤', '🇳🇴', 'o\u0308'])(
  '40 × %s is shortened at a character boundary before the suffix',
  (character) => {
    const name = character.repeat(40);

    expect(createUniqueName(name, [name])).toBe(`${character.repeat(38)} 2`);
  },
);

test('a name of three spaces is refused as blank', () => {
  expect(getNameError('   ')).toMatch('blank');
});

test('a name may have 40 characters but not 41', () => {
  expect(getNameError('🎹'.repeat(40))).toBeUndefined();
  expect(getNameError('🎹'.repeat(41))).toMatch('40 characters');
});

test('line breaks and control characters in a name become single spaces', () => {
  expect(normalizeName(' Glass \r\n Choir\u0007II ')).toBe('Glass Choir II');
});

test.each([
  ['Pad 1/8', 'Pad 1-8.xml'],
  ['a\\b:c*d?e"f<g>h|i', 'a-b-c-d-e-f-g-h-i.xml'],
  ['.hidden', '-hidden.xml'],
  ['Flöte 鐘 🎹', 'Flöte 鐘 🎹.xml'],
])('%s exports as the file %s', (name, expectedFileName) => {
  expect(getExportFileName(name)).toBe(expectedFileName);
});

test('an export file name fits in 255 bytes', () => {
  expect(Buffer.byteLength(getExportFileName('👩🏽‍🎤'.repeat(40)))).toBeLessThanOrEqual(255);
});
