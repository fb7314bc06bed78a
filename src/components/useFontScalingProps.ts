import { useServices } from '@/src/services/ServicesContext';

const MAX_FONT_SIZE_MULTIPLIER = 1.6;

/** Dynamic Type props for text. An app extension reports a font multiplier of 0, so it never scales. */
export function useFontScalingProps(isScalable: boolean) {
  const { mode } = useServices();
  return {
    allowFontScaling: isScalable && mode === 'standalone',
    maxFontSizeMultiplier: MAX_FONT_SIZE_MULTIPLIER,
  };
}
