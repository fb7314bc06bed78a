import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, useSystemColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(hexColor) {
  return hexColor.match(/[0-9a-f]{2}/gi).map((digits) => parseInt(digits, 16) / 255);
}

/** The WCAG relative luminance of `hexColor` drawn over `baseColor`. */
function getLuminance(hexColor, baseColor) {
  const [red, green, blue, alpha = 1] = parseChannels(hexColor);
  const baseChannels = parseChannels(baseColor);
  const weights = [0.2126, 0.7152, 0.0722];
  return [red, green, blue]
    .map((channel, index) => channel * alpha + baseChannels[index] * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * weights[index], 0);
}

test.each(['light', 'dark'])('%s text colors have a contrast of at least 4.5', (colorScheme) => {
  useColorScheme.mockReturnValue(colorScheme);
  const colors = renderHook(useSystemColors).result.current;
  const colorPairs = [
    [colors.secondaryText, colors.card],
    [colors.secondaryText, colors.background],
    [colors.textOnAccent, colors.prominentButton],
    [DARK_COLORS.text, colors.toast],
    [colors.keyLabel, colors.whiteKey],
    ...Object.values(colors.tints).map(({ text, fill }) => [text, fill]),
  ];

  const failingPairs = colorPairs.filter((pair) => {
    const luminances = pair.map((color) => getLuminance(color, colors.card) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
  });

  expect(failingPairs).toEqual([]);
});
