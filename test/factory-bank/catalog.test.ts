import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { importPreset } from '@/src/presets/importPreset';
import { PRESET_CATEGORIES } from '@/src/presets/preset';

import releasedIdentities from './releasedIdentities.json';
import { BANK } from './support/bank';

test('the bank fills MIDI programs 0 to 127', () => {
  expect(BANK.map(({ program }) => program)).toEqual([...Array(128).keys()]);
});

test.each(PRESET_CATEGORIES)('%s has 16 presets', (category) => {
  expect(BANK.filter((preset) => preset.category === category)).toHaveLength(16);
});

// Favorites and the last loaded preset are stored by id; MIDI tracks store program numbers.
test('every preset keeps its released id and program', () => {
  const identities = BANK.map(({ name, id, program }) => [name, { program, id }]);

  expect(Object.fromEntries(identities)).toEqual(releasedIdentities);
});

test('names are unique, ignoring letter case', () => {
  expect(new Set(BANK.map(({ name }) => name.toLowerCase())).size).toBe(BANK.length);
});

test('no name is numbered', () => {
  const names = BANK.map(({ name }) => name);

  expect(names.filter((name) => /\d|\b[IVX]+$/.test(name))).toEqual([]);
});

test('route ids are unique across the bank', () => {
  const routeIds = BANK.flatMap(({ patch }) => patch.routes.map(({ id }) => id));

  expect(new Set(routeIds).size).toBe(routeIds.length);
});

test('every file path is derived from the category and name of its preset', () => {
  const expectedPaths = BANK.map(({ category, name }) =>
    path.normalize(`${category}/${name.replaceAll(' ', '-')}.xml`.toLowerCase()),
  );

  expect(BANK.map(({ filePath }) => filePath)).toEqual(expectedPaths);
});

test.each(BANK)('$name imports with no warning', ({ xml }) => {
  expect(importPreset(xml, randomUUID).warnings).toEqual([]);
});
