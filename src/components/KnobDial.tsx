import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors, type TintName } from '@/src/theme/colors';

import { createPolylinePath, formatPoint, type Point } from './svgPaths';

export const DIAL_WIDTH = 54;

// The origin is the center of the dial. The box omits the empty band below the ends of the arcs.
const VIEW_BOX = { left: -DIAL_WIDTH / 2, top: -DIAL_WIDTH / 2, width: DIAL_WIDTH, height: 47 };
const SWEEP_RADIANS = 1.5 * Math.PI;
const ARC_RADIUS = 20;
const MODULATION_RADIUS = 25;

export interface KnobDialProps {
  /** Positions run from 0, fully counterclockwise, to 1. */
  position: number;
  /** The value arc starts at the center. */
  isBipolar: boolean;
  /** The ends of the modulation arc; empty for none. */
  modulationPositions: readonly number[];
  tintName: TintName;
  scale?: number;
}

function getDialPoint(position: number, radius: number): Point {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

function createArcPath(positions: readonly number[], radius: number): string {
  const start = Math.min(...positions);
  // A minimal length leaves a round dot where an arc would be empty.
  const end = Math.max(...positions, start + 0.002);
  const largeArcFlag = Number((end - start) * SWEEP_RADIANS > Math.PI);
  const startPoint = formatPoint(getDialPoint(start, radius));
  const endPoint = formatPoint(getDialPoint(end, radius));
  return `M${startPoint}A${radius} ${radius} 0 ${largeArcFlag} 1 ${endPoint}`;
}

const DialTrack = memo(function DialTrack() {
  const colors = useColors();
  return (
    <>
      <Circle r={14.5} fill={colors.knobFace} stroke={colors.knobBorder} />
      <Path d={createArcPath([0, 1], ARC_RADIUS)} stroke={colors.track} strokeWidth={3.5} />
    </>
  );
});

export function KnobDial({
  position,
  isBipolar,
  modulationPositions,
  tintName,
  scale = 1,
}: KnobDialProps) {
  const colors = useColors();
  const { left, top, width, height } = VIEW_BOX;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${left} ${top} ${width} ${height}`}
      fill="none"
      strokeLinecap="round"
    >
      <DialTrack />
      <Path
        d={createArcPath([isBipolar ? 0.5 : 0, position], ARC_RADIUS)}
        stroke={colors.tints[tintName].solid}
        strokeWidth={3.5}
      />
      <Path
        d={createPolylinePath([getDialPoint(position, 5.5), getDialPoint(position, 11.5)])}
        stroke={colors.text}
        strokeWidth={2.25}
      />
      {modulationPositions.length > 0 && (
        <Path
          testID="modulation-arc"
          d={createArcPath(modulationPositions, MODULATION_RADIUS)}
          stroke={colors.tints.modulation.solid}
          strokeWidth={1.75}
        />
      )}
    </Svg>
  );
}
