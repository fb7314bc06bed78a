import { Path } from 'react-native-svg';

import type { Point } from '@/src/components/svgPaths';
import type { Size } from '@/src/layout/layout';

import { createCurvePath } from './curves';

interface CurveProps {
  points: readonly Point[];
  size: Size;
  color: string;
  fill?: string;
  strokeWidth?: number;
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
