import { clampNumber } from '@/src/utils/numbers';

export type ParameterUnit = 'percent' | 'milliseconds' | 'hertz' | 'semitones' | 'cents';

interface ParameterBase {
  /** Index into `FlatPatch.values`, and the Audio Unit parameter address. Never changes. */
  address: number;
  /** Title of the panel section, such as "Osc 1". */
  section: string;
  /** Label within the section, such as "Attack". */
  label: string;
  min: number;
  max: number;
  defaultValue: number;
}

/** A `percent` value is a fraction: 0.8 is displayed as 80%. */
export interface NumberParameter extends ParameterBase {
  kind: 'number';
  unit: ParameterUnit;
  taper: 'linear' | 'logarithmic';
  isInteger: boolean;
}

/** The numeric value is an index into `options`. */
export interface ChoiceParameter<
  Option extends string | number = string | number,
> extends ParameterBase {
  kind: 'choice';
  options: readonly Option[];
  optionLabels: readonly string[];
}

/** The numeric value is 0 or 1. */
export interface ToggleParameter extends ParameterBase {
  kind: 'toggle';
}

export type Parameter = NumberParameter | ChoiceParameter | ToggleParameter;

export function isDiscreteParameter(parameter: Parameter): boolean {
  return parameter.kind !== 'number' || parameter.isInteger;
}

/** Clamps `value` to the parameter's range, and rounds it if the parameter is discrete. */
export function clampParameterValue(parameter: Parameter, value: number): number {
  const roundedValue = isDiscreteParameter(parameter) ? Math.round(value) : value;
  // Adding zero converts negative zero, which JSON and XML do not preserve.
  return clampNumber(roundedValue, parameter.min, parameter.max) + 0;
}

/** The unique display name, such as "Osc 1 Attack". */
export function getParameterName(parameter: Parameter): string {
  return `${parameter.section} ${parameter.label}`;
}

export function getOption<Option extends string | number>(
  parameter: ChoiceParameter<Option>,
  value: number,
): Option {
  const option = parameter.options[value];
  if (option === undefined) {
    throw new RangeError(`value ${value} is not an option index of ${getParameterName(parameter)}`);
  }
  return option;
}
