export interface Device {
  width: number;
  height: number;
  insets: { top?: number; right?: number; bottom?: number; left?: number };
}

const TABLET_INSETS = { top: 24, bottom: 20 };

/** Window sizes and safe-area insets, in points. */
export const DEVICES = {
  largeTablet: { width: 1376, height: 1032, insets: TABLET_INSETS },
  tablet: { width: 1194, height: 834, insets: TABLET_INSETS },
  smallTablet: { width: 1133, height: 744, insets: TABLET_INSETS },
  homeButtonTablet: { width: 1024, height: 768, insets: { top: 20 } },
  tabletPortrait: { width: 834, height: 1194, insets: TABLET_INSETS },
  smallTabletPortrait: { width: 744, height: 1133, insets: TABLET_INSETS },
  splitView: { width: 507, height: 834, insets: TABLET_INSETS },
  phone: { width: 393, height: 852, insets: { top: 59, bottom: 34 } },
  smallPhone: { width: 375, height: 667, insets: { top: 20 } },
  phoneLandscape: { width: 852, height: 393, insets: { left: 59, right: 59, bottom: 21 } },
  smallPhoneLandscape: { width: 667, height: 375, insets: {} },
};
