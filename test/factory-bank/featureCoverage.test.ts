import { areValuesEqual, flattenPatch } from '@/src/patch/flatPatch';
import {
  LFO_SHAPES,
  MOD_DESTINATIONS,
  MOD_SOURCES,
  NOISE_MODES,
  PARTIAL_COUNTS,
  RESOLUTIONS,
  VOICE_MODES,
  type ModRoute,
  type OscSettings,
  type Patch,
} from '@/src/patch/patch';
import { sendChannelPressure, sendController } from '@/test/audio/support/actions';
import { overridePatch } from '@/test/audio/support/patches';

import { BANK } from './support/bank';
import {
  measureSpectrogramDistance,
  MIN_RESPONSE_DISTANCE,
  renderSpectrogram,
} from './support/spectrogram';

/** Plays with every source away from 0; key tracking is 0 at note 60. */
function renderWithAllSources(patch: Patch) {
  return renderSpectrogram(patch, 84, [sendController('modWheel', 64), sendChannelPressure(127)]);
}

/**
 * A preset whose rendered sound changes when `removeFeature` is applied to its patch. The search
 * starts from the last program, because the Effects modulate most deeply and end it soonest.
 */
function findDependentPreset(removeFeature: (patch: Patch) => Patch) {
  return BANK.findLast(({ patch }) => {
    const reducedPatch = removeFeature(patch);
    if (areValuesEqual(flattenPatch(patch).values, flattenPatch(reducedPatch).values)) return false;
    const [original, reduced] = [patch, reducedPatch].map(renderWithAllSources);
    return measureSpectrogramDistance(original, reduced) > MIN_RESPONSE_DISTANCE;
  });
}

function removeRoutes(patch: Patch, isRemoved: (route: ModRoute) => boolean) {
  return { ...patch, routes: patch.routes.filter((route) => !isRemoved(route)) };
}

function disableOscillators(patch: Patch, isDisabled: (oscillator: OscSettings) => boolean) {
  const [osc1, osc2] = patch.osc.map((osc) => (isDisabled(osc) ? { enabled: false } : {}));
  return overridePatch(patch, { osc1, osc2 });
}

test.each(RESOLUTIONS)('the sound of a preset depends on a %s oscillator', (resolution) => {
  const preset = findDependentPreset((patch) =>
    disableOscillators(patch, (osc) => osc.resolution === resolution),
  );

  expect(preset).toBeDefined();
});

test.each(PARTIAL_COUNTS)('the sound of a preset depends on a %i-partial oscillator', (count) => {
  const preset = findDependentPreset((patch) =>
    disableOscillators(patch, (osc) => osc.partialCount === count),
  );

  expect(preset).toBeDefined();
});

test.each(NOISE_MODES)('the sound of a preset depends on %s noise', (mode) => {
  const preset = findDependentPreset((patch) =>
    patch.noise.mode === mode ? overridePatch(patch, { noise: { level: 0 } }) : patch,
  );

  expect(preset).toBeDefined();
});

test.each(LFO_SHAPES)('the sound of a preset depends on a %s LFO', (shape) => {
  const preset = findDependentPreset((patch) => {
    const sources = ['lfo1', 'lfo2'].filter((_, index) => patch.lfo[index].shape === shape);
    return removeRoutes(patch, (route) => sources.includes(route.source));
  });

  expect(preset).toBeDefined();
});

test.each(MOD_SOURCES)('the sound of a preset depends on source %s', (source) => {
  const preset = findDependentPreset((patch) =>
    removeRoutes(patch, (route) => route.source === source),
  );

  expect(preset).toBeDefined();
});

test.each(MOD_DESTINATIONS)('the sound of a preset depends on destination %s', (destination) => {
  const preset = findDependentPreset((patch) =>
    removeRoutes(patch, (route) => route.destination === destination),
  );

  expect(preset).toBeDefined();
});

test.each(VOICE_MODES)('a preset uses voice mode %s', (voiceMode) => {
  expect(BANK.map(({ patch }) => patch.voiceMode)).toContain(voiceMode);
});
