import { CONTROLLERS, pressKey, releaseKey } from './support/actions';
import { expectNear, expectSilence } from './support/assertions';
import { createPatch, createRoute } from './support/patches';
import { measureNoteAt } from './support/pitch';
import { renderPatch, renderSteadyState } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { measureSoundingNotes } from './support/spectrum';
import { findEndSeconds } from './support/timing';

const SOURCE_ID = 7;

function receiveMidi(status, data1, data2 = 0, sourceId = SOURCE_ID) {
  return (instrument) => instrument.receiveMidiMessage(sourceId, { status, data1, data2 });
}

function disconnectSource(instrument) {
  instrument.disconnectMidiSource(SOURCE_ID);
}

function disableSource(instrument) {
  instrument.setDisabledMidiSources([SOURCE_ID]);
}

function selectChannel2(instrument) {
  instrument.setMidiChannel(2);
}

test('a source seen for the first time plays while another is disabled', () => {
  const signal = renderSteadyState(createPatch(), [
    disableSource,
    receiveMidi(0x90, 60, 100),
    receiveMidi(0x90, 72, 100, SOURCE_ID + 1),
  ]);

  expect(measureSoundingNotes(signal)).toEqual([72]);
});

test('a disabled source stays silent after it reconnects', () => {
  expectSilence(
    renderSteadyState(createPatch(), [disableSource, disconnectSource, receiveMidi(0x90, 60, 100)]),
  );
});

test('only the selected channel plays', () => {
  const signal = renderSteadyState(createPatch(), [
    selectChannel2,
    receiveMidi(0x90, 60, 100),
    receiveMidi(0x91, 72, 100),
  ]);

  expect(measureSoundingNotes(signal)).toEqual([72]);
});

describe.each([
  ['a disconnect', disconnectSource],
  ['a channel change', selectChannel2],
  ['disabling a source', disableSource],
])('%s', (_name, action) => {
  /** Applies `action` at 0.1 s with every controller deflected, then plays note 69 from 0.2 to 0.3 s. */
  function renderSourceLoss() {
    const patch = createPatch({ routes: [createRoute('aftertouch', 'osc1Pitch', 1)] });
    return renderPatch(patch, 0.4, [
      [0, receiveMidi(0x90, 60, 100), receiveMidi(0xb0, CONTROLLERS.sustain, 127)],
      [0.05, receiveMidi(0xe0, 0, 0), receiveMidi(0xd0, 127)],
      [0.1, action],
      [0.2, pressKey(69)],
      [0.3, releaseKey(69)],
    ]).left;
  }

  test('releases a note with the pedal down', () => {
    expectNear(findEndSeconds(sliceSignal(renderSourceLoss(), 0, 0.2)), 0.101, 0.001);
  });

  test('lifts the pedal', () => {
    expectNear(findEndSeconds(renderSourceLoss()), 0.301, 0.001);
  });

  test('resets pitch bend and pressure', () => {
    expectNear(measureNoteAt(renderSourceLoss(), 0.25), 69, 0.001);
  });
});
