import { Path } from 'react-native-svg';

import type { Size } from '@/src/layout/layout';

import { createPolylinePath, type Point } from './svgPaths';

interface CurveProps {
  /** In a unit square with y pointing up. */
  points: readonly Point[];
  size: Size;
  color: string;
  fill?: string;
  strokeWidth?: number;
}

function createCurvePath(points: readonly Point[], { width, height }: Size): string {
  return createPolylinePath(points.map(([x, y]) => [x * width, (1 - y) * height]));
}

export function Curve({ points, size, color, fill = 'none', strokeWidth = 2 }: CurveProps) {
  return (
    <Path
      d={createCurvePath(points, size)}
      stroke={color}
      fill={fill}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
