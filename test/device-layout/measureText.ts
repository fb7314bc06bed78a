import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import { FONT_FAMILIES } from '@/src/theme/typography';

// Expo's global TextDecoder supports only UTF-8, and fontkit needs other encodings as it loads.
globalThis.TextDecoder = TextDecoder;
const fontkit = jest.requireActual('fontkit');

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const FONTS_BY_FAMILY = Object.fromEntries(
  Object.values(FONT_FAMILIES).map((fontFamily) => [
    fontFamily,
    fontkit.create(readFileSync(path.join(FONT_DIRECTORY, `${fontFamily}.ttf`))),
  ]),
);

/** Absorbs the rounding of widths to Yoga's 32-bit floats. */
const WRAP_TOLERANCE = 0.01;

const emWidthCache = new Map();

function measureWidth(text, { fontFamily, fontSize, fontVariant, letterSpacing = 0 }) {
  const cacheKey = `${fontFamily} ${fontVariant} ${text}`;
  if (!emWidthCache.has(cacheKey)) {
    const font = FONTS_BY_FAMILY[fontFamily];
    const features = fontVariant?.includes('tabular-nums') ? ['tnum'] : [];
    emWidthCache.set(cacheKey, font.layout(text, features).advanceWidth / font.unitsPerEm);
  }
  return emWidthCache.get(cacheKey) * fontSize + letterSpacing * text.length;
}

/** Breaks after spaces and hyphens. A word wider than `maxWidth` stays whole. */
function wrapParagraph(paragraph, style, maxWidth) {
  const [firstWord, ...words] = paragraph.split(/(?<=[ -])/);
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = lines.at(-1) + word;
    const isFitting = measureWidth(extendedLine.trimEnd(), style) <= maxWidth + WRAP_TOLERANCE;
    if (isFitting) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines.map((line) => line.trimEnd());
}

/** Measures `text` with the bundled fonts' advance widths and kerning, wrapped at `maxWidth`. */
export function measureText({ text, style, fontMultiplier }, maxWidth) {
  const { ascent, descent, unitsPerEm } = FONTS_BY_FAMILY[style.fontFamily];
  const lineHeight = style.lineHeight ?? (style.fontSize * (ascent - descent)) / unitsPerEm;
  const scaledStyle = { ...style, fontSize: style.fontSize * fontMultiplier };
  const lines = text
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, scaledStyle, maxWidth));
  return {
    width: Math.max(...lines.map((line) => measureWidth(line, scaledStyle))),
    lineHeight: lineHeight * fontMultiplier,
    lineCount: lines.length,
  };
}
