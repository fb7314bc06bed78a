import type { Patch } from '@/src/patch/patch';
import { overridePatch } from '@/test/audio/support/patches';

import { BANK } from './support/bank';
import {
  measureSpectrogramDistance,
  renderSpectrogram,
  type Spectrogram,
} from './support/spectrogram';

/** One note for all categories, so that a copy in another category is found too. */
const NOTE = 60;
const NEAR_DUPLICATE_DISTANCE = 0.1;

const spectrograms = BANK.map(({ patch }) => renderSpectrogram(patch, NOTE));

function findSimilarPresetNames(spectrogram: Spectrogram) {
  return BANK.filter(
    ({ program }) =>
      measureSpectrogramDistance(spectrogram, spectrograms[program]) < NEAR_DUPLICATE_DISTANCE,
  ).map(({ name }) => name);
}

/** Lowers the master level by 20%, and even partials and envelope times by 10%. */
function createAlteredCopy(patch: Patch) {
  const [osc1, osc2] = patch.osc.map(({ partials, env }) => ({
    partials: partials.map((level, index) => (index % 2 === 1 ? 0.9 * level : level)),
    env: {
      attackMs: 0.9 * env.attackMs,
      decayMs: 0.9 * env.decayMs,
      releaseMs: 0.9 * env.releaseMs,
    },
  }));
  return overridePatch(patch, { osc1, osc2, masterLevel: 0.8 * patch.masterLevel });
}

test.each(BANK)('$name has no near duplicate', ({ name, program }) => {
  expect(findSimilarPresetNames(spectrograms[program])).toEqual([name]);
});

// Programs 0 to 9 include every category.
test.each(BANK.slice(0, 10))('a slightly altered copy of $name is detected', ({ name, patch }) => {
  const spectrogram = renderSpectrogram(createAlteredCopy(patch), NOTE);

  expect(findSimilarPresetNames(spectrogram)).toContain(name);
});
