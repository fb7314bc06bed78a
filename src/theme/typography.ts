import type { TextStyle } from 'react-native';

/** PostScript names of the files in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeightName): TextStyle {
  // Inter's default spacing suits small text; headings need it tighter.
  const letterSpacing = fontSize >= 17 ? -0.02 * fontSize : 0;
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

export const TEXT_STYLES = {
  readout: createTextStyle(40, 48, 'regular'),
  largeTitle: createTextStyle(28, 34, 'bold'),
  title: createTextStyle(22, 28, 'bold'),
  headline: createTextStyle(17, 22, 'semibold'),
  body: createTextStyle(17, 22, 'regular'),
  sectionTitle: createTextStyle(15, 20, 'semibold'),
  callout: createTextStyle(15, 20, 'regular'),
  control: createTextStyle(13, 17, 'medium'),
  footnote: createTextStyle(13, 18, 'regular'),
  value: createTextStyle(12, 15, 'semibold'),
  caption: createTextStyle(12, 15, 'regular'),
  label: createTextStyle(11, 14, 'regular'),
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
