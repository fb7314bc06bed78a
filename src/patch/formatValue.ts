import type { Parameter, ParameterUnit } from './parameter';

export type Unit = ParameterUnit | 'bpm';

/** A number that can be displayed and typed. Every `NumberParameter` is one. */
export interface NumberSpec {
  unit: Unit;
  min: number;
  max: number;
  isInteger: boolean;
}

/** Rounds to at most `maxDecimalCount` decimals, and writes a typographic minus sign. */
export function formatDecimal(value: number, maxDecimalCount: number): string {
  return String(Number(value.toFixed(maxDecimalCount))).replace('-', '−');
}

export function formatSignedDecimal(value: number, maxDecimalCount: number): string {
  const text = formatDecimal(value, maxDecimalCount);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

function formatDuration(durationMs: number): string {
  if (Math.abs(durationMs) >= 1000) return `${(durationMs / 1000).toFixed(2)} s`;
  return `${formatDecimal(durationMs, Math.abs(durationMs) < 100 ? 1 : 0)} ms`;
}

function formatFrequency(frequencyHz: number): string {
  if (frequencyHz >= 1000) {
    return `${formatDecimal(frequencyHz / 1000, frequencyHz < 10_000 ? 2 : 1)} kHz`;
  }
  return frequencyHz >= 10
    ? `${formatDecimal(frequencyHz, frequencyHz < 100 ? 1 : 0)} Hz`
    : `${frequencyHz.toFixed(2)} Hz`;
}

export function formatNumber(unit: Unit, value: number): string {
  switch (unit) {
    case 'percent':
      return `${formatDecimal(value * 100, 1)}%`;
    case 'milliseconds':
      return formatDuration(value);
    case 'hertz':
      return formatFrequency(value);
    case 'semitones':
      return `${formatSignedDecimal(value, 1)} st`;
    case 'cents':
      return `${formatSignedDecimal(value, 1)} ct`;
    case 'bpm':
      return `${formatDecimal(value, 1)} BPM`;
  }
}

export function formatParameterValue(parameter: Parameter, value: number): string {
  switch (parameter.kind) {
    case 'number':
      return formatNumber(parameter.unit, value);
    case 'choice':
      return parameter.optionLabels[value] ?? '';
    case 'toggle':
      return value === 1 ? 'On' : 'Off';
  }
}
