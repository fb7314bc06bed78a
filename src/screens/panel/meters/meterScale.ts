import { clampNumber } from '@/src/utils/numbers';

const FLOOR_DECIBELS = -60;

function convertToDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

/** Maps `FLOOR_DECIBELS` to 0 and full scale to 1. */
export function getMeterPosition(amplitude: number): number {
  return clampNumber(1 - convertToDecibels(amplitude) / FLOOR_DECIBELS, 0, 1);
}

export function formatPeakLevel(amplitude: number): string {
  const decibels = convertToDecibels(amplitude);
  return decibels < FLOOR_DECIBELS ? '−∞ dB' : `${decibels.toFixed(1).replace('-', '−')} dB`;
}
