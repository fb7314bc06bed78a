import type { PresetContent } from '@/src/presets/preset';
import { pressKey, sendController } from '@/test/audio/support/actions';
import { renderPatch } from '@/test/audio/support/renderPatch';

import { BANK, getPreset, getReferenceNote } from './support/bank';
import { measureMaxMomentaryLufs } from './support/loudness';
import {
  measureSpectrogramDistance,
  MIN_RESPONSE_DISTANCE,
  renderSpectrogram,
} from './support/spectrogram';

/** Harpsichords, and organs whose keys only open a valve or close a contact. */
const FIXED_VELOCITY_PRESETS = [
  'After Hours',
  'Baroque Cornet',
  'Cathedral Plenum',
  'Celestial Rank',
  'Chapel Pipes',
  'Court Harpsichord',
  'Digital Quill',
  'Garage Combo',
  'Gospel Shout',
  'Overdriven Wheels',
  'Picture Palace',
  'Royal Trumpets',
  'Steam Calliope',
  'Stopped Flute',
  'Stutter Tabs',
  'Velvet Whistle',
].map(getPreset);
const DYNAMIC_PRESETS = BANK.filter((preset) => !FIXED_VELOCITY_PRESETS.includes(preset));

function measureLufsAtVelocity(preset: PresetContent, velocity: number) {
  const noteOn = pressKey(getReferenceNote(preset), velocity);
  return measureMaxMomentaryLufs(renderPatch(preset.patch, 0.5, [[0, noteOn]]));
}

test.each(BANK)('the mod wheel changes more than the level of $name', (preset) => {
  const [wheelDown, wheelUp] = [0, 127].map((position) =>
    renderSpectrogram(preset.patch, getReferenceNote(preset), [
      sendController('modWheel', position),
    ]),
  );

  expect(measureSpectrogramDistance(wheelDown, wheelUp)).toBeGreaterThan(MIN_RESPONSE_DISTANCE);
});

test.each(DYNAMIC_PRESETS)('$name is over 2.5 dB louder at velocity 120 than at 30', (preset) => {
  const differenceDb = measureLufsAtVelocity(preset, 120) - measureLufsAtVelocity(preset, 30);

  expect(differenceDb).toBeGreaterThan(2.5);
});

test.each(FIXED_VELOCITY_PRESETS)('$name ignores velocity, like its model', (preset) => {
  expect(measureLufsAtVelocity(preset, 120)).toBe(measureLufsAtVelocity(preset, 30));
});
