import { findAdjacentPreset, listCategories, queryPresets, UNFILTERED_QUERY } from './presetQuery';

const PRESETS = [
  { id: 'a', name: 'Rock’n Bell', category: 'Bells', updatedAt: '2027-01-02T00:00:00.000Z' },
  { id: 'b', name: 'pad 10', category: 'Pads', updatedAt: '2027-01-05T00:00:00.000Z' },
  { id: 'c', name: 'Pad 2', category: 'Pads', updatedAt: '2027-01-01T00:00:00.000Z' },
  { id: 'd', name: 'Écho Flöte', category: 'Ambient', updatedAt: '2027-01-04T00:00:00.000Z' },
  { id: 'e', name: 'Søft Straße', updatedAt: '2027-01-03T00:00:00.000Z' },
];

function queryNames(changes, favoriteIds = []) {
  const query = { ...UNFILTERED_QUERY, sortOrder: 'name', ...changes };
  return queryPresets(PRESETS, query, new Set(favoriteIds)).map(({ name }) => name);
}

test.each([
  ["rock'n", 'Rock’n Bell'],
  ['FLOTE', 'Écho Flöte'],
  ['röck', 'Rock’n Bell'],
  ['soft strasse', 'Søft Straße'],
  [' flote  echo ', 'Écho Flöte'],
  ['ambient', 'Écho Flöte'],
])('searching "%s" finds %s', (searchText, expectedName) => {
  expect(queryNames({ searchText })).toEqual([expectedName]);
});

test('search text is not a pattern', () => {
  expect(queryNames({ searchText: '.*' })).toEqual([]);
});

test('name order ignores case and accents, and compares numbers by value', () => {
  expect(queryNames({})).toEqual(['Écho Flöte', 'Pad 2', 'pad 10', 'Rock’n Bell', 'Søft Straße']);
});

test('date order is newest first', () => {
  expect(queryNames({ sortOrder: 'date' })).toEqual([
    'pad 10',
    'Écho Flöte',
    'Søft Straße',
    'Rock’n Bell',
    'Pad 2',
  ]);
});

test('a category filter keeps only that category', () => {
  expect(queryNames({ filter: { kind: 'category', category: 'Pads' } })).toEqual([
    'Pad 2',
    'pad 10',
  ]);
});

test('the favorites filter keeps only favorites', () => {
  expect(queryNames({ filter: { kind: 'favorites' } }, ['c'])).toEqual(['Pad 2']);
});

test('standard categories are listed before others', () => {
  expect(listCategories(PRESETS)).toEqual(['Bells', 'Pads', 'Ambient']);
});

test.each([
  ['b', 1, 'c'],
  ['b', -1, 'a'],
  ['e', 1, 'a'],
  ['a', -1, 'e'],
  ['unlisted', 1, 'a'],
  ['unlisted', -1, 'e'],
])('stepping from %s by %d reaches %s', (presetId, step, expectedId) => {
  expect(findAdjacentPreset(PRESETS, presetId, step).id).toBe(expectedId);
});
