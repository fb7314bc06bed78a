import { PARAMETERS } from '@/src/patch/parameterTable';
import { loadPatch } from '@/test/audio/support/actions';
import { expectNear, expectNoClick } from '@/test/audio/support/assertions';
import { measureProbeGain, PROBE_NOTE } from '@/test/audio/support/gainProbe';
import { createPatch } from '@/test/audio/support/patches';
import { measureNote } from '@/test/audio/support/pitch';
import { SAMPLE_RATE_HZ } from '@/test/audio/support/renderPatch';
import { getSampleAt } from '@/test/audio/support/signal';

import { createInstrument, renderBuffer, renderHostNote } from './hostRendering';

const MASTER_ADDRESS = PARAMETERS.masterLevel.address;

/** Holds `PROBE_NOTE` while the host ramps the master level from 1 to 0 over one second. */
function createFadingInstrument() {
  const instrument = createInstrument();
  instrument.noteOn(PROBE_NOTE, 127);
  instrument.scheduleParameter(0, MASTER_ADDRESS, 0, SAMPLE_RATE_HZ);
  return instrument;
}

function measureGainAfter(instrument, durationSeconds) {
  const gain = measureProbeGain(renderBuffer(instrument, durationSeconds));
  return getSampleAt(gain, durationSeconds - 0.001);
}

test('a parameter change begins at its frame offset', () => {
  const [instrument, referenceInstrument] = [createInstrument(), createInstrument()];
  renderHostNote(instrument, 69);
  renderHostNote(referenceInstrument, 69);

  instrument.scheduleParameter(205, MASTER_ADDRESS, 0);

  const expected = referenceInstrument.render(512).left;
  const { left } = instrument.render(512);
  const firstChangedFrame = left.findIndex(
    (sample, frame) => Math.abs(sample - expected[frame]) > 1e-5,
  );
  expectNear(firstChangedFrame, 205, 1);
});

test('a ramp continues linearly across buffers', () => {
  const instrument = createFadingInstrument();

  for (const expectedGain of [0.75, 0.5, 0.25, 0]) {
    expectNear(measureGainAfter(instrument, 0.25), expectedGain, 0.01);
  }
});

test('a ramp renders the same samples at any buffer size', () => {
  const instrument = createFadingInstrument();

  const samples = Array.from({ length: 100 }, () => [...instrument.render(37).left]).flat();

  expect(samples).toEqual([...createFadingInstrument().render(3700).left]);
});

test('a host that sends one ramp per short buffer reaches each target', () => {
  const instrument = createInstrument();

  for (const target of [0.9, 0.8, 0.7]) {
    instrument.scheduleParameter(0, MASTER_ADDRESS, target, 8);
    instrument.render(8);

    expect(instrument.getParameter(MASTER_ADDRESS)).toBe(target);
  }
});

test('a steep ramp does not click', () => {
  const instrument = createInstrument();
  const steadySound = renderHostNote(instrument, 48);

  instrument.scheduleParameter(100, MASTER_ADDRESS, 0, 128);

  expectNoClick(renderBuffer(instrument, 0.05), [steadySound]);
});

test('a ramp of a discrete parameter jumps to its target', () => {
  const instrument = createInstrument();

  instrument.scheduleParameter(0, PARAMETERS.osc[0].coarse.address, 12, SAMPLE_RATE_HZ);

  expect(measureNote(renderHostNote(instrument, 60))).toBeCloseTo(72);
});

test.each([
  ['a knob edit', (instrument) => instrument.setParameter(MASTER_ADDRESS, 0.9)],
  ['a later host value', (instrument) => instrument.scheduleParameter(0, MASTER_ADDRESS, 0.9)],
  ['a preset load', loadPatch(createPatch({ masterLevel: 0.9 }))],
])('%s ends a ramp in progress', (_, setMasterLevel) => {
  const instrument = createFadingInstrument();
  renderBuffer(instrument, 0.25);

  setMasterLevel(instrument);
  instrument.noteOn(PROBE_NOTE, 127);

  expectNear(measureGainAfter(instrument, 0.5), 0.9, 0.01);
});
