// Converts between a parameter's value and its position, 0 to 1, on a knob or hardware controller.
import { clampNumber, roundToDecimalPrecision } from '@/src/utils/numbers';

import { clampParameterValue, isDiscreteParameter, type Parameter } from './parameter';

/** A logarithmic range that starts at zero is shifted by this fraction of its maximum. */
const ZERO_RANGE_OFFSET_RATIO = 0.001;

/** The travel of one VoiceOver increment. */
const INCREMENT_POSITION = 0.02;

function getLogarithmicRange(parameter: Parameter) {
  if (parameter.kind !== 'number' || parameter.taper === 'linear') return null;
  const offset = parameter.min === 0 ? parameter.max * ZERO_RANGE_OFFSET_RATIO : 0;
  const start = parameter.min + offset;
  return { offset, start, ratio: (parameter.max + offset) / start };
}

export function convertValueToPosition(parameter: Parameter, value: number): number {
  const { min, max } = parameter;
  const clampedValue = clampNumber(value, min, max);
  const range = getLogarithmicRange(parameter);
  return range
    ? Math.log((clampedValue + range.offset) / range.start) / Math.log(range.ratio)
    : (clampedValue - min) / (max - min);
}

/** The distance between the values that a drag can reach near `value`. */
function getValueStep(parameter: Parameter, value: number, isFine: boolean): number {
  if (parameter.kind !== 'number') return 1;
  switch (parameter.unit) {
    case 'semitones':
      return 1;
    case 'cents':
      return isFine ? 0.1 : 1;
    case 'percent':
      return isFine ? 0.001 : 0.01;
    case 'milliseconds':
      if (value >= 1000) return 10;
      return value < (isFine ? 100 : 10) ? 0.1 : 1;
    case 'hertz':
      // Three significant digits.
      return Math.max(0.01, 10 ** (Math.floor(Math.log10(value)) - 2));
  }
}

/** The value at `position`, rounded to what the knob displays. `isFine` selects smaller steps. */
export function convertPositionToValue(
  parameter: Parameter,
  position: number,
  isFine = false,
): number {
  const { min, max } = parameter;
  const range = getLogarithmicRange(parameter);
  const exactValue = range
    ? range.start * range.ratio ** position - range.offset
    : min + (max - min) * position;
  const step = getValueStep(parameter, exactValue, isFine);
  return clampParameterValue(
    parameter,
    roundToDecimalPrecision(Math.round(exactValue / step) * step),
  );
}

/** The next value up or down, for VoiceOver. It differs from `value` except at the range's ends. */
export function incrementValue(parameter: Parameter, value: number, direction: 1 | -1): number {
  const step = direction * getValueStep(parameter, value, false);
  const adjacentValue = clampParameterValue(parameter, roundToDecimalPrecision(value + step));
  if (isDiscreteParameter(parameter)) return adjacentValue;

  const position = convertValueToPosition(parameter, value) + direction * INCREMENT_POSITION;
  const incrementedValue = convertPositionToValue(parameter, position);
  return incrementedValue === value ? adjacentValue : incrementedValue;
}
