import { clampNumber, roundToDecimalPrecision } from '@/src/utils/numbers';

import type { NumberSpec, Unit } from './formatValue';

interface EntryUnit {
  /** The unit of a number that is typed without one. */
  symbol: string;
  /** The factor from each accepted lowercase suffix to the stored value. */
  scalesBySuffix: ReadonlyMap<string, number>;
  defaultScale: number;
}

function createEntryUnit(
  symbol: string,
  defaultScale: number,
  otherScales: Record<string, number> = {},
): EntryUnit {
  const scales = { '': defaultScale, [symbol.toLowerCase()]: defaultScale, ...otherScales };
  return { symbol, defaultScale, scalesBySuffix: new Map(Object.entries(scales)) };
}

export const ENTRY_UNITS: Record<Unit, EntryUnit> = {
  percent: createEntryUnit('%', 0.01),
  milliseconds: createEntryUnit('ms', 1, { s: 1000, sec: 1000 }),
  hertz: createEntryUnit('Hz', 1, { k: 1000, khz: 1000 }),
  semitones: createEntryUnit('st', 1),
  cents: createEntryUnit('ct', 1, { cents: 1 }),
  bpm: createEntryUnit('BPM', 1),
};

type ParsedEntry =
  { isValid: true; value: number; isClamped: boolean } | { isValid: false; errorMessage: string };

const ENTRY_PATTERN = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+))([a-z%]*)$/;
const GROUPED_THOUSANDS_PATTERN = /^\+?[1-9]\d{0,2}[.,]\d{3}$/;

/** The text that numeric entry starts with, in the unit of `ENTRY_UNITS`. */
export function formatEntry({ unit }: NumberSpec, value: number): string {
  return String(Number((value / ENTRY_UNITS[unit].defaultScale).toFixed(2)));
}

/** Reads a typed number with a decimal point or comma and an optional unit, and clamps it. */
export function parseEntry(spec: NumberSpec, text: string): ParsedEntry {
  const { symbol, scalesBySuffix } = ENTRY_UNITS[spec.unit];
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[−–—]/g, '-')
    .toLowerCase();
  if (normalizedText === '') return { isValid: false, errorMessage: 'Enter a number.' };

  const [, digits, suffix = ''] = ENTRY_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined) {
    return { isValid: false, errorMessage: `“${text.trim()}” is not a number.` };
  }
  const scale = scalesBySuffix.get(suffix);
  if (scale === undefined) {
    return { isValid: false, errorMessage: `This value is in ${symbol}, not “${suffix}”.` };
  }
  if (scale === 1 && spec.max >= 1000 && GROUPED_THOUSANDS_PATTERN.test(digits)) {
    const ungroupedDigits = digits.replace(/[.,]/, '');
    return {
      isValid: false,
      errorMessage: `“${digits}” can be read two ways. Type ${ungroupedDigits}, or use fewer decimals.`,
    };
  }

  const exactValue = roundToDecimalPrecision(Number(digits.replace(',', '.')) * scale);
  const typedValue = spec.isInteger ? Math.round(exactValue) : exactValue;
  const value = clampNumber(typedValue, spec.min, spec.max);
  return { isValid: true, value, isClamped: value !== typedValue };
}
