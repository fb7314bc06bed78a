import type { Services } from '@/src/services/Services';

export interface Size {
  width: number;
  height: number;
}

/** `width` and `height` are the area inside the safe-area insets, before `scale` is applied. */
export interface Layout extends Size {
  /** `landscape` and `portrait` show the whole panel; `compact` shows one section at a time. */
  variant: 'landscape' | 'portrait' | 'compact';
  /** A compact layout with little height: a phone in landscape, or a low plug-in window. */
  isShort: boolean;
  scale: number;
}

const WHOLE_PANEL_MIN_SIZES = {
  landscape: { width: 1020, height: 696 },
  portrait: { width: 740, height: 1050 },
} as const;

/** The standalone limit admits a 9.7-inch iPad in portrait. */
const MIN_SCALES = { standalone: 0.95, plugin: 0.8 } as const;

const SHORT_HEIGHT_LIMIT = 600;

export function selectLayout({ width, height }: Size, mode: Services['mode']): Layout {
  const variant = width >= height ? 'landscape' : 'portrait';
  const minSize = WHOLE_PANEL_MIN_SIZES[variant];
  const scale = Math.min(1, width / minSize.width, height / minSize.height);
  if (scale < MIN_SCALES[mode]) {
    return { variant: 'compact', width, height, isShort: height < SHORT_HEIGHT_LIMIT, scale: 1 };
  }
  return { variant, width: width / scale, height: height / scale, isShort: false, scale };
}
