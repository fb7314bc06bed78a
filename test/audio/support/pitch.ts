import { sliceSignal, type Signal } from './signal';
import { measurePeriodSeconds } from './timing';

/** `note` is a MIDI note number and may be fractional. */
export function getNoteFrequencyHz(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}

export function getFrequencyNote(frequencyHz: number): number {
  return 69 + 12 * Math.log2(frequencyHz / 440);
}

/** The mean pitch of a single sine, from its zero crossings, as a fractional MIDI note. */
export function measureNote(signal: Signal): number {
  return getFrequencyNote(1 / measurePeriodSeconds(signal, 0));
}

/** `measureNote` over the 20 ms centered on `timeSeconds`. */
export function measureNoteAt(signal: Signal, timeSeconds: number): number {
  return measureNote(sliceSignal(signal, timeSeconds - 0.01, timeSeconds + 0.01));
}
