// Sizes are in points.
export const MIN_TOUCH_SIZE = 44;

export const SPACING = { tight: 4, gap: 8, margin: 12, inset: 16, wide: 20 } as const;

export const RADII = { segment: 8, control: 10, tool: 12, card: 16, dialog: 20 } as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4 } as const;

export const SHADOWS = {
  control: '0 1px 3px rgba(0, 0, 0, 0.16)',
  overlay: '0 12px 40px rgba(0, 0, 0, 0.28)',
} as const;

export const DURATIONS_MS = { fade: 180, slide: 220, doubleTap: 280, longPress: 500 } as const;
