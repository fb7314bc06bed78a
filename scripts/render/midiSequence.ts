import type { MidiEvent, MidiHeader } from 'midi-file';

import {
  CHANNEL_PRESSURE_STATUS,
  CONTROL_CHANGE_STATUS,
  KEY_PRESSURE_STATUS,
  MAX_DATA_VALUE,
  NOTE_OFF_STATUS,
  NOTE_ON_STATUS,
  PITCH_BEND_CENTER,
  PITCH_BEND_STATUS,
} from '@/src/services/midiMessage';
import type { MidiMessage } from '@/src/services/SynthEngine';

import { mergeTracks } from './mergeTracks';
import { createInvalidMidiError, parseMidiFile } from './midiFile';

const DEFAULT_MICROSECONDS_PER_BEAT = 500_000;
/** The SMPTE rate code 29 means 30 drop-frame. */
const DROP_FRAME_RATE_CODE = 29;
const DROP_FRAME_RATE_HZ = 30_000 / 1001;

interface TimedMidiMessage extends MidiMessage {
  timeSeconds: number;
}

export interface MidiSequence {
  /** In playing order. */
  messages: TimedMidiMessage[];
  /** The time of the last event of any type, including End of Track. */
  durationSeconds: number;
}

function getSecondsPerTick(header: MidiHeader, microsecondsPerBeat: number): number {
  const { ticksPerBeat, framesPerSecond, ticksPerFrame } = header;
  if (framesPerSecond && ticksPerFrame) {
    const rateHz = framesPerSecond === DROP_FRAME_RATE_CODE ? DROP_FRAME_RATE_HZ : framesPerSecond;
    return 1 / (rateHz * ticksPerFrame);
  }
  if (!ticksPerBeat) throw createInvalidMidiError('its time division is 0');
  if (!microsecondsPerBeat) throw createInvalidMidiError('a tempo event has no beat duration');
  return microsecondsPerBeat / 1e6 / ticksPerBeat;
}

function createMessage(status: number, data1: number, data2: number): MidiMessage {
  if (![data1, data2].every((dataByte) => dataByte >= 0 && dataByte <= MAX_DATA_VALUE)) {
    throw createInvalidMidiError(`a 0x${status.toString(16)} message lacks a data byte`);
  }
  return { status, data1, data2 };
}

/** Returns `undefined` for an event that does not play: meta, system exclusive, program change. */
function encodeEvent(event: MidiEvent): MidiMessage | undefined {
  switch (event.type) {
    case 'noteOff':
      return createMessage(NOTE_OFF_STATUS + event.channel, event.noteNumber, event.velocity);
    case 'noteOn':
      return createMessage(NOTE_ON_STATUS + event.channel, event.noteNumber, event.velocity);
    case 'noteAftertouch':
      return createMessage(KEY_PRESSURE_STATUS + event.channel, event.noteNumber, event.amount);
    case 'controller':
      return createMessage(
        CONTROL_CHANGE_STATUS + event.channel,
        event.controllerType,
        event.value,
      );
    case 'channelAftertouch':
      return createMessage(CHANNEL_PRESSURE_STATUS + event.channel, event.amount, 0);
    case 'pitchBend': {
      const value = event.value + PITCH_BEND_CENTER;
      return createMessage(PITCH_BEND_STATUS + event.channel, value % 128, Math.floor(value / 128));
    }
    default:
      return undefined;
  }
}

/** Reads a Standard MIDI File of format 0 or 1; throws a `RenderError` if it is invalid. */
export function readMidiSequence(bytes: Buffer): MidiSequence {
  const { header, tracks } = parseMidiFile(bytes);
  const messages = [];
  let timeSeconds = 0;
  // Times are measured from the latest tempo change, so rounding does not accumulate per event.
  let tempoChange = {
    tick: 0,
    timeSeconds,
    secondsPerTick: getSecondsPerTick(header, DEFAULT_MICROSECONDS_PER_BEAT),
  };
  for (const { tick, event } of mergeTracks(tracks)) {
    timeSeconds = tempoChange.timeSeconds + (tick - tempoChange.tick) * tempoChange.secondsPerTick;
    if (event.type === 'setTempo') {
      const secondsPerTick = getSecondsPerTick(header, event.microsecondsPerBeat);
      tempoChange = { tick, timeSeconds, secondsPerTick };
    }
    const message = encodeEvent(event);
    if (message) messages.push({ timeSeconds, ...message });
  }
  return { messages, durationSeconds: timeSeconds };
}
