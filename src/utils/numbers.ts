export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Removes the binary error of a decimal product: 0.07 × 100 is 7, not 7.000000000000001. */
export function roundToDecimalPrecision(value: number): number {
  return Number(value.toPrecision(12));
}
