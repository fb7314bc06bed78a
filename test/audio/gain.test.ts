import { expectNear, expectWithinDecibels } from './support/assertions';
import { convertToDecibels, measurePeak } from './support/level';
import { createPartials, createPatch, VOICE_GAIN } from './support/patches';
import { renderHeldNote } from './support/renderPatch';
import { measureAmplitude } from './support/spectrum';

test('a voice at full level is attenuated by 12 dB', () => {
  const amplitude = measureAmplitude(renderHeldNote(createPatch(), 69), 440);

  expectNear(convertToDecibels(amplitude), -12, 0.01);
});

test.each([
  ['Osc 1 level', { osc1: { level: 0.3 } }],
  ['Osc 2 level', { osc1: { enabled: false }, osc2: { enabled: true, level: 0.3 } }],
  ['master level', { masterLevel: 0.3 }],
])('%s is a linear gain', (_name, overrides) => {
  const signal = renderHeldNote(createPatch(overrides), 69);

  expectWithinDecibels(measureAmplitude(signal, 440), 0.3 * VOICE_GAIN, 0.01);
});

test.each(['lofi', 'white'])('%s noise level is a linear gain', (mode) => {
  const patch = createPatch({ osc1: { enabled: false }, noise: { mode, level: 0.3 } });

  expectWithinDecibels(measurePeak(renderHeldNote(patch, 69)), 0.3 * VOICE_GAIN, 0.01);
});

test('a waveform whose peak is below 1 is not normalized', () => {
  const signal = renderHeldNote(createPatch({ osc1: { partials: [0.4, 0.2] } }), 69);

  expectWithinDecibels(measureAmplitude(signal, 440), 0.4 * VOICE_GAIN, 0.01);
  expectWithinDecibels(measureAmplitude(signal, 880), 0.2 * VOICE_GAIN, 0.01);
});

test.each([
  ['two equal partials', [1, 1]],
  ['a sawtooth', createPartials((partialNumber) => 1 / partialNumber)],
  ['64 equal partials', createPartials(() => 1)],
  ['the top three partials', createPartials((partialNumber) => (partialNumber > 61 ? 1 : 0))],
])('the waveform of %s is normalized to a peak of 1', (_name, partials) => {
  const signal = renderHeldNote(createPatch({ osc1: { partialCount: 64, partials } }), 24);

  expectWithinDecibels(measurePeak(signal), VOICE_GAIN, 0.05);
});

test('normalization preserves the ratio between partials', () => {
  const signal = renderHeldNote(createPatch({ osc1: { partials: [1, 0.8, 0.6] } }), 69);

  expectWithinDecibels(measureAmplitude(signal, 1320) / measureAmplitude(signal, 440), 0.6, 0.001);
});

test('partials above partialCount do not count toward the peak', () => {
  const partials = createPartials((partialNumber) =>
    Number(partialNumber === 1 || partialNumber > 16),
  );

  const signal = renderHeldNote(createPatch({ osc1: { partialCount: 16, partials } }), 69);

  expectWithinDecibels(measureAmplitude(signal, 440), VOICE_GAIN, 0.01);
});

test('partials muted at half the sample rate still count toward the peak', () => {
  const patch = createPatch({ osc1: { partialCount: 64, partials: createPartials(() => 1) } });

  const lowAmplitude = measureAmplitude(renderHeldNote(patch, 45), 110);
  const highAmplitude = measureAmplitude(renderHeldNote(patch, 117), 7040);

  expectWithinDecibels(highAmplitude, lowAmplitude, 0.01);
});
