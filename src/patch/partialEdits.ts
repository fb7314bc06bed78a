import { clampNumber } from '@/src/utils/numbers';

import { getParameterValue, type ParameterChange, type ParameterValues } from './flatPatch';
import { MAX_LOFI_STEP, quantizeLofiLevel } from './formulas';
import type { NumberParameter } from './parameter';
import { PARAMETERS } from './parameterTable';
import { MAX_PARTIAL_COUNT, type PairIndex, type Resolution } from './patch';

/** `index` is zero-based: the fundamental is 0. */
export interface PartialLevel {
  index: number;
  level: number;
}

const MODERN_LEVEL_DECIMALS = 3;

/** The number of step-button presses from silence to full level. */
const LEVEL_STEP_COUNTS: Record<Resolution, number> = { lofi: MAX_LOFI_STEP, modern: 100 };

/** Each function maps a harmonic number, from 1, to its level. */
const SPECTRUM_GENERATORS = {
  silence: () => 0,
  sawtooth: (harmonic) => 1 / harmonic,
  square: (harmonic) => (harmonic % 2) / harmonic,
  // A strong fundamental keeps the pitch clear. Squaring leaves a few partials standing out.
  random: (harmonic) =>
    snapPartialLevel(harmonic === 1 ? 1 : Math.random() ** 2 * Math.sqrt(2 / harmonic), 'modern'),
} satisfies Record<string, (harmonic: number) => number>;

export type SpectrumName = keyof typeof SPECTRUM_GENERATORS;

export function createSpectrum(name: SpectrumName, partialCount: number): PartialLevel[] {
  return Array.from({ length: partialCount }, (_, index) => ({
    index,
    level: SPECTRUM_GENERATORS[name](index + 1),
  }));
}

/** Clamps `level` to [0, 1] and rounds it to the nearest level that `resolution` can draw. */
export function snapPartialLevel(level: number, resolution: Resolution): number {
  const clampedLevel = clampNumber(level, 0, 1);
  return resolution === 'lofi'
    ? quantizeLofiLevel(clampedLevel)
    : Number(clampedLevel.toFixed(MODERN_LEVEL_DECIMALS));
}

export function stepPartialLevel(level: number, direction: 1 | -1, resolution: Resolution): number {
  const stepCount = LEVEL_STEP_COUNTS[resolution];
  return clampNumber((Math.round(level * stepCount) + direction) / stepCount, 0, 1);
}

/** The levels on the straight line after `start` up to `end`, or only `end` within one partial. */
export function interpolateStroke(start: PartialLevel, end: PartialLevel): PartialLevel[] {
  const direction = Math.sign(end.index - start.index);
  const stepCount = Math.max(1, Math.abs(end.index - start.index));
  return Array.from({ length: stepCount }, (_, stepIndex) => ({
    index: start.index + direction * (stepIndex + 1),
    level: start.level + ((end.level - start.level) * (stepIndex + 1)) / stepCount,
  }));
}

export function getPartialParameter(oscillatorIndex: PairIndex, index: number): NumberParameter {
  const parameter = PARAMETERS.osc[oscillatorIndex].partials[index];
  if (!parameter) throw new RangeError(`index ${index} is not in [0, ${MAX_PARTIAL_COUNT})`);
  return parameter;
}

export function getPartialChanges(
  oscillatorIndex: PairIndex,
  partialLevels: readonly PartialLevel[],
): ParameterChange[] {
  return partialLevels.map(({ index, level }) => ({
    address: getPartialParameter(oscillatorIndex, index).address,
    value: level,
  }));
}

/** Gives the target all 64 levels and the partial count of the source. */
export function getSpectrumCopyChanges(
  values: ParameterValues,
  sourceIndex: PairIndex,
  targetIndex: PairIndex,
): ParameterChange[] {
  const source = PARAMETERS.osc[sourceIndex];
  const partialLevels = source.partials.map((parameter, index) => ({
    index,
    level: getParameterValue(values, parameter),
  }));
  const countChange = {
    address: PARAMETERS.osc[targetIndex].partialCount.address,
    value: getParameterValue(values, source.partialCount),
  };
  return [...getPartialChanges(targetIndex, partialLevels), countChange];
}
