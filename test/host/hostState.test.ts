import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadNodeInstrument, loadUnallocatedNodeInstrument } from '@/dev/engine/loadNodeInstrument';
import { unflattenPatch } from '@/src/patch/flatPatch';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { editPatch } from '@/test/audio/support/actions';
import { expectNear, expectWithinDecibels } from '@/test/audio/support/assertions';
import {
  createLfoProbe,
  measureLfoOutput,
  measureLfoPeriodSeconds,
  PROBE_NOTE,
} from '@/test/audio/support/gainProbe';
import { measureLargestDifference, measureRms } from '@/test/audio/support/level';
import { createPartials, VOICE_GAIN } from '@/test/audio/support/patches';
import { measureNote } from '@/test/audio/support/pitch';
import { SAMPLE_RATE_HZ } from '@/test/audio/support/renderPatch';
import { sliceSignal } from '@/test/audio/support/signal';
import { measureAmplitude, measureStrongestFrequencyHz } from '@/test/audio/support/spectrum';
import version1Content from '@/test/fixtures/version1/hostState.json';

import { createInstrument, renderBuffer, renderHostNote, reopenInstrument } from './hostRendering';

const MASTER_ADDRESS = PARAMETERS.masterLevel.address;

test('acceptance 11: reopening the host project restores the edited sound', () => {
  const instrument = createInstrument();
  editPatch({ osc1: { coarse: 12, level: 0.5, partials: [1, 0.3] } })(instrument);

  const reopenedSound = renderHostNote(reopenInstrument(instrument), 69);

  expectNear(measureStrongestFrequencyHz(reopenedSound), 880, 2);
  expect(measureLargestDifference(reopenedSound, renderHostNote(instrument, 69))).toBe(0);
});

test('reopening restores the preset id and name, the unsaved flag and the route ids', () => {
  const metadata = {
    presetId: randomUUID(),
    presetName: 'Flöte & <鐘> 🎹',
    hasUnsavedChanges: true,
    routeIds: PARAMETERS.routes.map(() => randomUUID()),
  };
  const instrument = createInstrument();
  instrument.setPatchMetadata(metadata);

  expect(reopenInstrument(instrument).getPatch()).toMatchObject(metadata);
});

test('automation with no view open is saved as an unsaved change', () => {
  const instrument = createInstrument();
  instrument.scheduleParameter(0, MASTER_ADDRESS, 0.25);
  instrument.render(128);

  const { values, hasUnsavedChanges } = reopenInstrument(instrument).getPatch();

  expect(values[MASTER_ADDRESS]).toBe(0.25);
  expect(hasUnsavedChanges).toBe(true);
});

test('version 1 state opens with every field', () => {
  const instrument = loadNodeInstrument();

  instrument.restoreState(readFileSync(path.join(__dirname, '../fixtures/version1/hostState.bin')));

  const enginePatch = instrument.getPatch();
  const patch = unflattenPatch(enginePatch, randomUUID);
  expect({ ...enginePatch, patch }).toMatchObject(version1Content);
});

test('damaged state is refused and the current sound keeps playing', () => {
  const truncatedState = createInstrument({ osc1: { coarse: -12 } })
    .saveState()
    .slice(0, -1);
  const instrument = createInstrument({ osc1: { coarse: 7 } });
  renderHostNote(instrument, 60);

  expect(instrument.restoreState(truncatedState)).toBe(false);
  expect(measureNote(renderBuffer(instrument, 0.2))).toBeCloseTo(67);
});

test('state with a 1 Hz sine LFO fully replaces a running 10 Hz square LFO', () => {
  const state = createInstrument(createLfoProbe('lfo1', { shape: 'sine', rateHz: 1 })).saveState();
  const instrument = createInstrument(createLfoProbe('lfo1', { shape: 'square', rateHz: 10 }));
  renderHostNote(instrument, PROBE_NOTE);

  instrument.restoreState(state);

  const sound = renderHostNote(instrument, PROBE_NOTE, 3.5);
  expectNear(measureLfoPeriodSeconds(sound), 1, 0.01);
  expectNear(measureRms(sliceSignal(measureLfoOutput(sound), 0, 3)), Math.SQRT1_2, 0.01);
});

test('state restored before render resources exist reaches the audio, the host and the view', () => {
  const instrument = loadUnallocatedNodeInstrument();

  instrument.restoreState(createInstrument({ masterLevel: 0.3 }).saveState());
  instrument.allocateRenderResources(SAMPLE_RATE_HZ);

  expectWithinDecibels(
    measureAmplitude(renderHostNote(instrument, 69), 440),
    0.3 * VOICE_GAIN,
    0.1,
  );
  expect(instrument.getParameter(MASTER_ADDRESS)).toBe(0.3);
  expect(instrument.getPatch().values[MASTER_ADDRESS]).toBe(0.3);
});

test('restored state is reported to an open view', () => {
  const savedInstrument = createInstrument({ masterLevel: 0.3 });
  const instrument = createInstrument();

  instrument.restoreState(savedInstrument.saveState());

  expect(instrument.pollNotifications().replacedPatch).toEqual(savedInstrument.getPatch());
});

test.each([22_050, 44_100, 96_000])(
  'an offline bounce at %d Hz has the spectrum and pitch of live playing',
  (sampleRateHz) => {
    const sawtooth = createPartials((partialNumber) => 1 / partialNumber);
    const instrument = createInstrument({ osc1: { partials: sawtooth } });
    const liveSound = renderHostNote(instrument, 69);

    instrument.deallocateRenderResources();
    instrument.allocateRenderResources(sampleRateHz);

    const bouncedSound = renderHostNote(instrument, 69, 0.3, { sampleRateHz });
    for (let frequencyHz = 440; frequencyHz <= 16 * 440; frequencyHz += 440) {
      const expectedAmplitude = measureAmplitude(liveSound, frequencyHz);
      expectWithinDecibels(measureAmplitude(bouncedSound, frequencyHz), expectedAmplitude, 0.1);
    }
  },
);

test('two instances each keep their own patch through saving and reopening', () => {
  const instruments = [createInstrument(), createInstrument()];
  editPatch({ osc1: { coarse: 12 } })(instruments[0]);

  const [editedInstrument, otherInstrument] = instruments.map(reopenInstrument);

  expect(measureNote(renderHostNote(editedInstrument, 60))).toBeCloseTo(72);
  expect(measureNote(renderHostNote(otherInstrument, 60))).toBeCloseTo(60);
});
