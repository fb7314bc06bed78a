import { PixelRatio } from 'react-native';

import { clampNumber } from '@/src/utils/numbers';

import { useFontScalingProps } from './useFontScalingProps';

/** The factor by which Dynamic Type enlarges scalable text, for sizes that must grow with it. */
export function useFontMultiplier(): number {
  const { allowFontScaling, maxFontSizeMultiplier } = useFontScalingProps(true);
  const fontScale = allowFontScaling ? PixelRatio.getFontScale() : 1;
  return clampNumber(fontScale, 1, maxFontSizeMultiplier);
}
