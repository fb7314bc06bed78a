import { PRESET_CATEGORIES, type PresetSummary } from './preset';

export type PresetSortOrder = 'name' | 'date';

export type PresetFilter =
  { kind: 'all' } | { kind: 'favorites' } | { kind: 'category'; category: string };

export interface PresetQuery {
  searchText: string;
  filter: PresetFilter;
  sortOrder: PresetSortOrder;
}

export const UNFILTERED_QUERY = { searchText: '', filter: { kind: 'all' } } as const;

/** Characters that Unicode decomposition leaves as they are, and what a plain keyboard types. */
const PLAIN_SPELLINGS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

/** Removes differences of letter case, accents and typographic punctuation. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[^ -~]/g, (character) => PLAIN_SPELLINGS[character] ?? character);
}

/** Pads numbers, so that "Pad 2" precedes "Pad 10". */
function getNameSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Date order is newest first; factory presets have no date and keep their program order. */
function sortPresets(presets: PresetSummary[], sortOrder: PresetSortOrder): PresetSummary[] {
  if (sortOrder === 'date') {
    return [...presets].sort((first, second) =>
      compareStrings(second.updatedAt ?? '', first.updatedAt ?? ''),
    );
  }
  // Precomputed keys, because `Intl.Collator` on Hermes makes a platform call per comparison.
  return presets
    .map((preset) => ({ preset, sortKey: getNameSortKey(preset.name) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ preset }) => preset);
}

function matchesFilter(
  preset: PresetSummary,
  filter: PresetFilter,
  favoriteIds: ReadonlySet<string>,
): boolean {
  switch (filter.kind) {
    case 'all':
      return true;
    case 'favorites':
      return favoriteIds.has(preset.id);
    case 'category':
      return preset.category === filter.category;
  }
}

function matchesSearch({ name, category = '' }: PresetSummary, searchTerms: string[]): boolean {
  if (searchTerms.length === 0) return true;
  const searchedText = foldText(`${name} ${category}`);
  return searchTerms.every((term) => searchedText.includes(term));
}

/** Every word of `searchText` must occur in a preset's name or category. */
export function queryPresets(
  presets: readonly PresetSummary[],
  { searchText, filter, sortOrder }: PresetQuery,
  favoriteIds: ReadonlySet<string>,
): PresetSummary[] {
  const searchTerms = foldText(searchText).match(/\S+/g) ?? [];
  const matches = presets.filter(
    (preset) => matchesFilter(preset, filter, favoriteIds) && matchesSearch(preset, searchTerms),
  );
  return sortPresets(matches, sortOrder);
}

/** The categories that `presets` use: the standard ones in bank order, then the others by name. */
export function listCategories(presets: readonly PresetSummary[]): string[] {
  const usedCategories = new Set(presets.flatMap((preset) => preset.category ?? []));
  const standardCategories = PRESET_CATEGORIES.filter((category) => usedCategories.has(category));
  standardCategories.forEach((category) => usedCategories.delete(category));
  return [...standardCategories, ...[...usedCategories].sort()];
}

/** Wraps at both ends. If `presetId` is not listed, steps to the first or the last preset. */
export function findAdjacentPreset(
  presets: readonly PresetSummary[],
  presetId: string,
  step: 1 | -1,
): PresetSummary | undefined {
  const index = presets.findIndex((preset) => preset.id === presetId);
  if (index < 0) return presets.at(step === 1 ? 0 : -1);
  return presets.at((index + step) % presets.length);
}
