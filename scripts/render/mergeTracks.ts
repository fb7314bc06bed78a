import type { MidiEvent } from 'midi-file';

import { createInvalidMidiError } from './midiFile';

interface TickEvent {
  /** Measured from the start of the file. */
  tick: number;
  event: MidiEvent;
}

function convertToAbsoluteTicks(track: MidiEvent[]): TickEvent[] {
  const tickEvents = [];
  let tick = 0;
  for (const event of track) {
    if (event.deltaTime < 0) throw createInvalidMidiError('a delta time overflows');
    tick += event.deltaTime;
    tickEvents.push({ tick, event });
    // Some writers pad the chunk after this event.
    if (event.type === 'endOfTrack') break;
  }
  return tickEvents;
}

/**
 * Where a note repeats on the tick at which it ends, a file may list the new note-on before the
 * old note-off, which would end the new note at once. Swaps each such pair.
 */
function reorderRepeatedNotes(tickEvents: TickEvent[]): void {
  const heldKeys = new Map<string, { repeatedNoteOn?: TickEvent }>();
  for (const current of tickEvents) {
    const { event, tick } = current;
    if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
    const key = `${event.channel}:${event.noteNumber}`;
    const heldKey = heldKeys.get(key);
    if (event.type === 'noteOn') {
      heldKeys.set(key, heldKey ? { repeatedNoteOn: current } : {});
    } else if (heldKey?.repeatedNoteOn?.tick === tick) {
      current.event = heldKey.repeatedNoteOn.event;
      heldKey.repeatedNoteOn.event = event;
      heldKeys.set(key, {});
    } else {
      heldKeys.delete(key);
    }
  }
}

/** Sorts the events of all tracks by tick. Simultaneous events keep their order in the file. */
export function mergeTracks(tracks: MidiEvent[][]): TickEvent[] {
  const tickEvents = tracks
    .flatMap(convertToAbsoluteTicks)
    .sort((first, second) => first.tick - second.tick);
  reorderRepeatedNotes(tickEvents);
  return tickEvents;
}
