// Draws the app icons and splash images in assets/images. The mark is a four-pointed star made of
// two mirrored spectra, one in the color of each oscillator.
import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

interface Palette {
  left: string;
  center: string;
  right: string;
}

interface AppImage {
  palette: Palette;
  /** The gradient's center and edge colors. Without them the image is transparent. */
  backgroundColors?: [string, string];
}

const IMAGE_SIZE = 1024;
const CENTER = IMAGE_SIZE / 2;
const STAR_RADIUS = 400;
/** The distance of each edge's control point from both axes; 0 gives the thinnest rays. */
const STAR_CONTROL_OFFSET = 46;
const BAR_WIDTH = 58;
const BAR_SPACING = 76;
const BARS_PER_SIDE = 4;

const LIGHT_PALETTE: Palette = { left: '#1F9D45', center: '#F2B705', right: '#F07C00' };
const DARK_PALETTE: Palette = { left: '#30D158', center: '#FFF1C2', right: '#FF9F0A' };
const GRAY_PALETTE: Palette = { left: '#A8A8A8', center: '#FFFFFF', right: '#D4D4D4' };

const IMAGES_BY_NAME: Record<string, AppImage> = {
  'icon-light': { palette: LIGHT_PALETTE, backgroundColors: ['#FFFFFF', '#E9E9EE'] },
  'icon-dark': { palette: DARK_PALETTE, backgroundColors: ['#26262A', '#050506'] },
  'icon-tinted': { palette: GRAY_PALETTE, backgroundColors: ['#000000', '#000000'] },
  'splash-light': { palette: LIGHT_PALETTE },
  'splash-dark': { palette: DARK_PALETTE },
};

/** `position` counts bars from the center. The outermost bars extend to the star's points. */
function drawBar(position: number, color: string): string {
  const barCenter = position * BAR_SPACING;
  const left = position === -BARS_PER_SIDE ? -CENTER : barCenter - BAR_WIDTH / 2;
  const right = position === BARS_PER_SIDE ? CENTER : barCenter + BAR_WIDTH / 2;
  return `<rect x="${left}" y="${-CENTER}" width="${right - left}" height="${IMAGE_SIZE}" fill="${color}"/>`;
}

function drawStar({ left, center, right }: Palette): string {
  const [radius, offset] = [STAR_RADIUS, STAR_CONTROL_OFFSET];
  const outline = `M 0 ${-radius} Q ${offset} ${-offset} ${radius} 0 Q ${offset} ${offset} 0 ${radius}
    Q ${-offset} ${offset} ${-radius} 0 Q ${-offset} ${-offset} 0 ${-radius} Z`;
  const sideBars = Array.from(
    { length: BARS_PER_SIDE },
    (_, index) => drawBar(-index - 1, left) + drawBar(index + 1, right),
  );
  return `<mask id="star">
      <path d="${outline}" fill="white" stroke="white" stroke-width="24" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(${CENTER} ${CENTER})" mask="url(#star)">
      ${drawBar(0, center)}${sideBars.join('')}
    </g>`;
}

function drawBackground([centerColor, edgeColor]: [string, string]): string {
  return `<radialGradient id="background" r="0.75">
      <stop offset="0" stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

function drawImage({ palette, backgroundColors }: AppImage): string {
  const background = backgroundColors ? drawBackground(backgroundColors) : '';
  return `<svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${background}${drawStar(palette)}</svg>`;
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [name, image] of Object.entries(IMAGES_BY_NAME)) {
    await page.setContent(drawImage(image));
    await page
      .locator('svg')
      .screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeImages();
