import { memo } from 'react';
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

function Bars({
  size,
  levels,
  color,
  isSegmented,
}: Omit<PartialBarsProps, 'tint'> & { color: string }) {
  const stepHeight = size.height / MAX_LOFI_STEP;
  const segmentHeight = stepHeight * SEGMENT_HEIGHT_RATIO;
  return (
    <Path
      d={createBarsPath(levels, size)}
      fill="none"
      stroke={color}
      strokeWidth={(BAR_WIDTH_RATIO * size.width) / levels.length}
      // On iOS, an undefined value keeps the previous dash pattern.
      strokeDasharray={isSegmented ? [segmentHeight, stepHeight - segmentHeight] : []}
    />
  );
}

interface BackgroundBarsProps extends Size {
  barCount: number;
  color: string;
  isSegmented: boolean;
}

const BackgroundBars = memo(function BackgroundBars({
  width,
  height,
  barCount,
  ...barProps
}: BackgroundBarsProps) {
  return <Bars size={{ width, height }} levels={Array(barCount).fill(1)} {...barProps} />;
});

/** One bar per level, as two SVG paths inside a `Graph`. */
export function PartialBars({ size, levels, tint, isSegmented }: PartialBarsProps) {
  const soundingLevels = isSegmented ? levels.map(quantizeLofiLevel) : levels;
  return (
    <>
      <BackgroundBars
        {...size}
        barCount={levels.length}
        color={tint.faint}
        isSegmented={isSegmented}
      />
      <Bars size={size} levels={soundingLevels} color={tint.solid} isSegmented={isSegmented} />
    </>
  );
}
