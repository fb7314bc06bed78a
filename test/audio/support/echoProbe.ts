// Reads delay times and gains from the echoes of a short sine burst.
import { pressKey, releaseKey } from './actions';
import { VOICE_GAIN } from './patches';
import { getNoteFrequencyHz } from './pitch';
import type { TimedEvent } from './renderPatch';
import { sliceSignal, type Signal } from './signal';
import { measureAmplitude } from './spectrum';
import { findOnsetSeconds } from './timing';

/** 880 Hz, far from the default cutoffs of both delay filters. */
const BURST_NOTE = 81;
const BURST_SECONDS = 0.05;

/** A delay whose output is one echo after 100 ms, with no dry signal. */
export const WET_DELAY = { enabled: true, timeMs: 100, feedback: 0, mix: 1 };

export function playBurst(startSeconds = 0, note = BURST_NOTE): TimedEvent[] {
  return [
    [startSeconds, pressKey(note)],
    [startSeconds + BURST_SECONDS, releaseKey(note)],
  ];
}

/** The gain of the burst or echo that starts at `startSeconds`; 1 is a voice at full level. */
export function measureBurstGain(signal: Signal, startSeconds: number, note = BURST_NOTE): number {
  const burst = sliceSignal(signal, startSeconds, startSeconds + BURST_SECONDS);
  return measureAmplitude(burst, getNoteFrequencyHz(note)) / VOICE_GAIN;
}

/** The time from a burst at `startSeconds` to its first echo, in a signal with no dry part. */
export function measureDelayTimeMs(wetSignal: Signal, startSeconds = 0): number {
  return 1000 * findOnsetSeconds(sliceSignal(wetSignal, startSeconds), 1e-4);
}
