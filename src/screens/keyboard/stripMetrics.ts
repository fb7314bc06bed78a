import type { Layout } from '@/src/layout/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

export const SIDE_CONTROLS_WIDTH = 196;

const MIN_WIDTH_FOR_SIDE_CONTROLS = 540;
const WHEELS_WIDTH = 2 * (MIN_TOUCH_SIZE + SPACING.gap);
const PREFERRED_WHITE_KEY_WIDTH = 47;
/** Each count ends the keyboard on a C, an E or a G. */
const WHITE_KEY_COUNTS = [8, 10, 12, 15, 17, 19, 22, 24, 26, 29, 36];

interface StripMetrics {
  /** Of the controls and the keys together, unless the strip is expanded. */
  height: number;
  /** The controls are beside the keys instead of above them. */
  hasSideControls: boolean;
  whiteKeyCount: number;
}

function getStripHeight({ variant, height, isShort }: Layout): number {
  if (isShort) return 96;
  if (variant === 'compact') return height < 740 ? 148 : 184;
  if (variant === 'portrait') return 184;
  if (height < 780) return 156;
  return height < 940 ? 184 : 216;
}

function getWhiteKeyCount(keysWidth: number): number {
  const getWidthError = (count: number) => Math.abs(keysWidth / count - PREFERRED_WHITE_KEY_WIDTH);
  return WHITE_KEY_COUNTS.reduce((bestCount, count) =>
    getWidthError(count) < getWidthError(bestCount) ? count : bestCount,
  );
}

export function getStripMetrics(layout: Layout, isExpanded: boolean): StripMetrics {
  const hasSideControls =
    layout.isShort && !isExpanded && layout.width >= MIN_WIDTH_FOR_SIDE_CONTROLS;
  const controlsWidth = hasSideControls ? SIDE_CONTROLS_WIDTH + SPACING.gap : 0;
  // The optional wheels of a compact layout narrow the keys and leave their range unchanged.
  const wheelsWidth = layout.variant === 'compact' ? 0 : WHEELS_WIDTH;
  const keysWidth = layout.width - 2 * SPACING.margin - controlsWidth - wheelsWidth;
  return {
    height: getStripHeight(layout),
    hasSideControls,
    whiteKeyCount: getWhiteKeyCount(keysWidth),
  };
}
