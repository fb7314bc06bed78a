import Svg from 'react-native-svg';

import { Curve } from '@/src/components/Curve';
import type { LfoShape } from '@/src/patch/patch';
import { useColors } from '@/src/theme/colors';

import { createLfoPoints } from './curves';

const CURVE_SIZE = { width: 16, height: 12 };

export function LfoShapeIcon({ shape }: { shape: LfoShape }) {
  const colors = useColors();
  return (
    <Svg width={20} height={16} viewBox="-2 -2 20 16">
      <Curve
        points={createLfoPoints(shape, 1)}
        size={CURVE_SIZE}
        color={colors.text}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
