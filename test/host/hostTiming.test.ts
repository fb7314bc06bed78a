import { expectNear } from '@/test/audio/support/assertions';
import {
  createLfoProbe,
  measureLfoOutput,
  measureLfoPeriodSeconds,
  PROBE_NOTE,
} from '@/test/audio/support/gainProbe';
import { getSampleAt } from '@/test/audio/support/signal';

import { createInstrument, renderBuffer, renderHostNote } from './hostRendering';

/** One cycle per beat. */
const QUARTER_NOTE_LFO = createLfoProbe('lfo1', { sync: true, division: '1/4', retrigger: false });

function measureTempoBpm(instrument, timing) {
  return 60 / measureLfoPeriodSeconds(renderHostNote(instrument, PROBE_NOTE, 3, { timing }));
}

/** Plays a note for 0.2 s of a 0.3 s buffer, and returns the LFO's output 0.1 s into it. */
function measureLfoDuringNote(instrument, timing) {
  instrument.scheduleMidiBytes(0, [0x90, PROBE_NOTE, 127]);
  instrument.scheduleMidiBytes(9600, [0x80, PROBE_NOTE, 0]);
  return getSampleAt(measureLfoOutput(renderBuffer(instrument, 0.3, { timing })), 0.1);
}

function getSineAtBeat(beatPosition) {
  return Math.sin(2 * Math.PI * beatPosition);
}

test('the plug-in follows the host tempo', () => {
  expectNear(measureTempoBpm(createInstrument(QUARTER_NOTE_LFO), { tempoBpm: 90 }), 90, 0.1);
});

test.each([undefined, 0, -60, Infinity])('host tempo %s falls back to 120 BPM', (tempoBpm) => {
  const instrument = createInstrument(QUARTER_NOTE_LFO);
  instrument.render(128, { tempoBpm: 90 });

  expectNear(measureTempoBpm(instrument, { tempoBpm }), 120, 0.1);
});

test('the standalone tempo survives a reallocation', () => {
  const instrument = createInstrument(QUARTER_NOTE_LFO);

  instrument.setTempo(150);
  instrument.allocateRenderResources(48_000);

  expectNear(measureTempoBpm(instrument, {}), 150, 0.1);
});

test('with the transport stopped, two notes share one running LFO phase', () => {
  const instrument = createInstrument(QUARTER_NOTE_LFO);
  const timing = { tempoBpm: 120, beatPosition: 8, isPlaying: false };

  expectNear(measureLfoDuringNote(instrument, timing), getSineAtBeat(0.2), 0.03);
  expectNear(measureLfoDuringNote(instrument, timing), getSineAtBeat(0.8), 0.03);
});

test('with the transport playing, the LFO phase follows the song position', () => {
  const timing = { tempoBpm: 60, beatPosition: 8.65, isPlaying: true };

  const lfoOutput = measureLfoDuringNote(createInstrument(QUARTER_NOTE_LFO), timing);

  expectNear(lfoOutput, getSineAtBeat(8.75), 0.03);
});
