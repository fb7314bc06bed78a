import { Path } from 'react-native-svg';

import type { Size } from '@/src/layout/layout';
import { MAX_LOFI_STEP, quantizeLofiLevel } from '@/src/patch/formulas';
import type { Tint } from '@/src/theme/colors';

import { createPolylinePath } from './svgPaths';

const BAR_WIDTH_RATIO = 0.78;
const SEGMENT_HEIGHT_RATIO = 0.8;

interface PartialBarsProps {
  size: Size;
  levels: readonly number[];
  tint: Tint;
  /** Draws each bar as one segment per lo-fi step. */
  isSegmented: boolean;
}

/** Each bar is a vertical stroke, which a dash pattern can cut into segments. */
function createBarsPath(levels: readonly number[], { width, height }: Size): string {
  const columnWidth = width / levels.length;
  return levels
    .map((level, index) => {
      const x = (index + 0.5) * columnWidth;
      return level > 0
        ? createPolylinePath([
            [x, height],
            [x, height * (1 - level)],
          ])
        : '';
    })
    .join('');
}

/** One bar per level, as two SVG paths inside a `Graph`. */
export function PartialBars({ size, levels, tint, isSegmented }: PartialBarsProps) {
  const stepHeight = size.height / MAX_LOFI_STEP;
  const strokeProps = {
    fill: 'none',
    strokeWidth: (BAR_WIDTH_RATIO * size.width) / levels.length,
    // On iOS, an undefined value keeps the previous dash pattern.
    strokeDasharray: isSegmented
      ? [stepHeight * SEGMENT_HEIGHT_RATIO, stepHeight * (1 - SEGMENT_HEIGHT_RATIO)]
      : [],
  };
  const fullLevels = levels.map(() => 1);
  const soundingLevels = isSegmented ? levels.map(quantizeLofiLevel) : levels;
  return (
    <>
      <Path d={createBarsPath(fullLevels, size)} stroke={tint.faint} {...strokeProps} />
      <Path d={createBarsPath(soundingLevels, size)} stroke={tint.solid} {...strokeProps} />
    </>
  );
}
