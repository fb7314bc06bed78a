import {
  clampParameterValue,
  getOption,
  getParameterName,
  type ChoiceParameter,
  type NumberParameter,
  type Parameter,
} from '@/src/patch/parameter';
import { ENTRY_UNITS } from '@/src/patch/parseValue';
import { roundToDecimalPrecision } from '@/src/utils/numbers';

import { quoteValue, type ImportWarning } from './importWarning';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const QUANTITY_PATTERN = /^(\S*\d)\s*([a-z%]+)$/i;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}\D*$/;

interface ParsedValue {
  value: number;
  /** Why `value` may differ from what the text meant. */
  problem?: string;
}

/** Accepts a decimal comma and a typographic minus sign. */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text.replace(',', '.').replace(/[−–]/g, '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : undefined;
}

/** Like `parseDecimal`, and accepts the unit that the panel shows: `75%`, `1.2 s`, `6.4 kHz`. */
function parseQuantity({ unit }: NumberParameter, text: string): number | undefined {
  const [, digits, suffix] = QUANTITY_PATTERN.exec(text) ?? [];
  if (digits === undefined || suffix === undefined) return parseDecimal(text);
  const value = parseDecimal(digits);
  const scale = ENTRY_UNITS[unit].scalesBySuffix.get(suffix.toLowerCase());
  if (value === undefined || scale === undefined) return undefined;
  return roundToDecimalPrecision(value * scale);
}

/** Returns -1 if no option matches. */
export function findOptionIndex(parameter: ChoiceParameter, text: string): number {
  const lowerCaseText = text.toLowerCase();
  return parameter.options.findIndex((option) =>
    typeof option === 'number'
      ? option === parseDecimal(text)
      : option.toLowerCase() === lowerCaseText,
  );
}

function parseNumber(parameter: NumberParameter, text: string): ParsedValue {
  const givenValue = parseQuantity(parameter, text);
  if (givenValue === undefined) return { value: parameter.defaultValue, problem: 'isn’t a number' };

  const { min, max } = parameter;
  const value = clampParameterValue(parameter, givenValue);
  if (THOUSANDS_PATTERN.test(text) && givenValue * 1000 <= max) {
    return { value, problem: 'is read with a decimal comma' };
  }
  if (givenValue < min || givenValue > max) {
    return { value, problem: `is outside ${min} to ${max}` };
  }
  if (value !== givenValue) return { value, problem: 'isn’t a whole number' };
  return { value };
}

function parseParameterValue(parameter: Parameter, text: string): ParsedValue {
  switch (parameter.kind) {
    case 'number':
      return parseNumber(parameter, text);
    case 'toggle':
      if (/^(true|1)$/i.test(text)) return { value: 1 };
      if (/^(false|0)$/i.test(text)) return { value: 0 };
      return { value: parameter.defaultValue, problem: 'isn’t true or false' };
    case 'choice': {
      const optionIndex = findOptionIndex(parameter, text);
      if (optionIndex >= 0) return { value: optionIndex };
      return { value: parameter.defaultValue, problem: 'isn’t one of the choices' };
    }
  }
}

/** Independent of locale; `parseParameterText` returns exactly `value` for the result. */
export function formatParameterText(parameter: Parameter, value: number): string {
  switch (parameter.kind) {
    case 'number':
      return String(value);
    case 'toggle':
      return String(value === 1);
    case 'choice':
      return String(getOption(parameter, value));
  }
}

/** Always returns a value within the parameter's range; appends to `warnings` if it had to adjust. */
export function parseParameterText(
  parameter: Parameter,
  text: string,
  warnings: ImportWarning[],
): number {
  const { value, problem } = parseParameterValue(parameter, text);
  if (problem) {
    const message = `${quoteValue(text)} ${problem}. Using ${formatParameterText(parameter, value)}.`;
    warnings.push({ field: getParameterName(parameter), message });
  }
  return value;
}
