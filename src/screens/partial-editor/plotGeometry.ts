import { SPACING } from '@/src/theme/metrics';
import { clampNumber } from '@/src/utils/numbers';

/** The margin between the edge of the canvas and its bars. */
export const PLOT_INSET = SPACING.gap;

export function getColumnWidth(canvasWidth: number, partialCount: number): number {
  return (canvasWidth - 2 * PLOT_INSET) / partialCount;
}

/** The index of the bar nearest to `x`. */
export function getPartialIndexAt(x: number, canvasWidth: number, partialCount: number): number {
  const index = Math.floor((x - PLOT_INSET) / getColumnWidth(canvasWidth, partialCount));
  return clampNumber(index, 0, partialCount - 1);
}

/** Outside [0, 1] when `y` is above or below the bars. */
export function getLevelAt(y: number, canvasHeight: number): number {
  return 1 - (y - PLOT_INSET) / (canvasHeight - 2 * PLOT_INSET);
}
