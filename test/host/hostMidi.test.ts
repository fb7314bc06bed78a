import { expectBetween } from '@/test/audio/support/assertions';

import { createInstrument } from './hostRendering';

const NOTE_ON = [0x90, 69, 127];
const NOTE_OFF = [0x80, 69, 0];
const SHORTEST_RELEASE_FRAMES = 48;

/** The first `frameCount` frames of the note, started at frame 0. */
function renderNoteStart(frameCount) {
  const instrument = createInstrument();
  instrument.noteOn(69, 127);
  return instrument.render(frameCount).left;
}

/** A sine starts at 0, so the onset is measured relative to that of a note at frame 0. */
function findNoteOnFrame(samples) {
  return samples.findIndex(Boolean) - renderNoteStart(16).findIndex(Boolean);
}

test.each([1, 31, 100, 500])('a host note starts at frame offset %d', (frameOffset) => {
  const instrument = createInstrument();

  instrument.scheduleMidiBytes(frameOffset, NOTE_ON);

  expect(findNoteOnFrame(instrument.render(512).left)).toBe(frameOffset);
});

test('a note in a Universal MIDI Packet starts at its frame offset', () => {
  const instrument = createInstrument();

  instrument.scheduleMidiMessage(77, { status: 0x90, data1: 69, data2: 127 });

  expect(findNoteOnFrame(instrument.render(512).left)).toBe(77);
});

test('events play in the order of their offsets, not of their arrival', () => {
  const instrument = createInstrument();

  instrument.scheduleMidiBytes(300, NOTE_OFF);
  instrument.scheduleMidiBytes(100, NOTE_ON);

  const lastAudibleFrame = instrument.render(512).left.findLastIndex(Boolean);
  expectBetween(lastAudibleFrame, 300, 300 + 2 * SHORTEST_RELEASE_FRAMES);
});

test('a negative offset plays at the first frame', () => {
  const instrument = createInstrument();

  instrument.scheduleMidiBytes(-1000, NOTE_ON);

  expect(findNoteOnFrame(instrument.render(128).left)).toBe(0);
});

test('an offset beyond the buffer plays at its last frame', () => {
  const instrument = createInstrument();

  instrument.scheduleMidiBytes(1000, NOTE_ON);

  const samples = [...instrument.render(128).left, ...instrument.render(128).left];
  expect(findNoteOnFrame(samples)).toBe(127);
});
