import { randomUUID } from 'node:crypto';

import { VOICE_MODES } from '@/src/patch/patch';
import { exportPreset } from '@/src/presets/exportPreset';
import { importPreset } from '@/src/presets/importPreset';

import {
  editPatch,
  loadPatch,
  pressKey,
  pressPedal,
  releaseKey,
  sendChannelPressure,
  sendController,
  sendPitchBend,
} from './support/actions';
import { expectNear, expectNoClick, expectSilence } from './support/assertions';
import {
  createLfoProbe,
  measureLfoOutput,
  measureLfoPeriodSeconds,
  PROBE_NOTE,
} from './support/gainProbe';
import { measureRms } from './support/level';
import { createPatch, createRoute } from './support/patches';
import { measureNoteAt } from './support/pitch';
import { renderPatch } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { measureSoundingNotes } from './support/spectrum';

const VOICE_MODE_PAIRS = VOICE_MODES.flatMap((oldMode) =>
  VOICE_MODES.map((newMode) => [oldMode, newMode]),
);

test.each(VOICE_MODE_PAIRS)(
  'a note held from a %s preset into a %s preset does not stick',
  (oldMode, newMode) => {
    const { left, activeVoiceCount } = renderPatch(createPatch({ voiceMode: oldMode }), 0.3, [
      [0, pressKey(60)],
      [0.1, loadPatch(createPatch({ voiceMode: newMode }))],
      [0.2, releaseKey(60)],
    ]);

    expect(activeVoiceCount).toBe(0);
    expectSilence(sliceSignal(left, 0.21));
  },
);

test('old voices fade out with the old patch', () => {
  const loudPatch = createPatch({ osc1: { coarse: 24 }, noise: { mode: 'white', level: 1 } });

  const { left } = renderPatch(createPatch({ masterLevel: 0.1 }), 0.2, [
    [0, pressKey(48)],
    [0.1, loadPatch(loudPatch)],
  ]);

  expectNoClick(sliceSignal(left, 0.05), [sliceSignal(left, 0.05, 0.1)]);
});

test('a note played during the fade-out sounds with the new patch', () => {
  const { left } = renderPatch(createPatch(), 0.4, [
    [0, pressKey(60)],
    [0.1, loadPatch(createPatch({ osc1: { partials: [0, 1] } })), pressKey(69)],
  ]);

  expect(measureSoundingNotes(sliceSignal(left, 0.115, 0.215))).toEqual([81]);
});

test('a note played and released during the fade-out does not stick', () => {
  const { left } = renderPatch(createPatch(), 0.2, [
    [0, pressKey(60)],
    [0.1, loadPatch(createPatch()), pressKey(69)],
    [0.101, releaseKey(69)],
  ]);

  expectSilence(sliceSignal(left, 0.12));
});

test('an edit made during the fade-out applies to the new patch', () => {
  const { left } = renderPatch(createPatch(), 0.3, [
    [0, pressKey(60)],
    [0.1, loadPatch(createPatch({ osc1: { coarse: 12 } }))],
    [0.101, editPatch({ osc1: { fine: 50 } })],
    [0.2, pressKey(69)],
  ]);

  expectNear(measureNoteAt(left, 0.25), 81.5, 0.01);
});

describe('loading a preset keeps the position of', () => {
  function renderAfterLoad(controllerAction, routes = []) {
    const { left } = renderPatch(createPatch(), 0.4, [
      [0, pressKey(60), controllerAction],
      [0.1, loadPatch(createPatch({ routes }))],
      [0.2, pressKey(69)],
      [0.3, releaseKey(69)],
    ]);
    return sliceSignal(left, 0.2);
  }

  test('pitch bend', () => {
    expectNear(measureNoteAt(renderAfterLoad(sendPitchBend(0)), 0.05), 67, 0.01);
  });

  test.each([
    ['modWheel', sendController('modWheel', 127)],
    ['aftertouch', sendChannelPressure(127)],
  ])('%s', (source, controllerAction) => {
    const signal = renderAfterLoad(controllerAction, [createRoute(source, 'osc1Pitch', 1)]);

    expectNear(measureNoteAt(signal, 0.05), 81, 0.01);
  });

  test('the volume trim', () => {
    expectSilence(renderAfterLoad(sendController('volume', 0)));
  });

  test('the sustain pedal', () => {
    expectNear(measureNoteAt(renderAfterLoad(pressPedal()), 0.15), 69, 0.01);
  });
});

describe('a 1 Hz sine LFO replaces a 10 Hz square LFO', () => {
  const squarePatch = createPatch(createLfoProbe('lfo1', { shape: 'square', rateHz: 10 }));
  const sinePatch = createPatch(createLfoProbe('lfo1', { shape: 'sine', rateHz: 1 }));

  function loadFromXml(instrument) {
    const xml = exportPreset({ name: 'Sine', patch: sinePatch });
    loadPatch(importPreset(xml, randomUUID).preset.patch)(instrument);
  }

  function loadFromHostState(instrument) {
    instrument.restoreState(renderPatch(sinePatch, 0.01, []).instrument.saveState());
  }

  test.each([
    ['the browser', loadPatch(sinePatch)],
    ['an import', loadFromXml],
    ['host state', loadFromHostState],
  ])('when loaded from %s', (_name, loadAction) => {
    const { left } = renderPatch(squarePatch, 2.3, [
      [0, pressKey(60)],
      [0.12, loadAction],
      [0.15, pressKey(PROBE_NOTE)],
    ]);

    expectNear(measureLfoPeriodSeconds(sliceSignal(left, 0.15)), 1, 0.001);
    expectNear(measureRms(measureLfoOutput(sliceSignal(left, 0.3))), Math.SQRT1_2, 0.001);
  });
});
