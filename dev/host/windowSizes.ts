/** Plug-in window sizes that hosts offer, in points. */
export const WINDOW_SIZES = [
  { width: 1024, height: 700 },
  { width: 960, height: 560 },
  { width: 900, height: 500 },
  { width: 1024, height: 335 },
  { width: 560, height: 400 },
  { width: 375, height: 260 },
];
