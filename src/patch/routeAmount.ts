import { clampNumber } from '@/src/utils/numbers';

/** Amounts are edited in steps of 0.1%. */
const AMOUNT_STEPS_PER_UNIT = 1000;

function snapAmount(amount: number): number {
  return Math.round(clampNumber(amount, -1, 1) * AMOUNT_STEPS_PER_UNIT) / AMOUNT_STEPS_PER_UNIT;
}

export function stepAmount(amount: number, direction: 1 | -1): number {
  return snapAmount(amount + direction / AMOUNT_STEPS_PER_UNIT);
}

/** `position` is in [-1, 1]. The square law gives the middle third of a slider to amounts under 11%. */
export function convertPositionToAmount(position: number): number {
  return snapAmount(position * Math.abs(position));
}

export function convertAmountToPosition(amount: number): number {
  return Math.sign(amount) * Math.sqrt(Math.abs(amount));
}
