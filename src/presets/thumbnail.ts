import type { OscSettings, Patch } from '@/src/patch/patch';

import type { PresetThumbnail } from './preset';

/** The partial indices `[start, end)` of each bar. Upper partials share bars, so all 64 count. */
const BAR_RANGES = [
  [0, 1],
  [1, 2],
  [2, 3],
  [3, 4],
  [4, 5],
  [5, 6],
  [6, 8],
  [8, 12],
  [12, 20],
  [20, 64],
] as const;

function getAudibleLevel(oscillator: OscSettings): number {
  return oscillator.enabled ? oscillator.level : 0;
}

/** The spectrum of both oscillators, scaled so that the highest bar is 1, to two decimals. */
export function createThumbnail({ osc }: Patch): PresetThumbnail {
  const spectra = osc.map((oscillator) =>
    oscillator.partials
      .slice(0, oscillator.partialCount)
      .map((level) => level * getAudibleLevel(oscillator)),
  );
  const barLevels = BAR_RANGES.map(([startIndex, endIndex]) =>
    Math.max(0, ...spectra.flatMap((spectrum) => spectrum.slice(startIndex, endIndex))),
  );
  const peakLevel = Math.max(...barLevels) || 1;
  const louderOscillator = getAudibleLevel(osc[1]) > getAudibleLevel(osc[0]) ? osc[1] : osc[0];
  return {
    levels: barLevels.map((level) => Math.round((100 * level) / peakLevel) / 100),
    resolution: louderOscillator.resolution,
  };
}
