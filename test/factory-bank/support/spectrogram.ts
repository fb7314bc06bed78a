// Compares sounds by how their loudness is distributed over time and frequency.
import type { Patch } from '@/src/patch/patch';
import { pressKey, releaseKey, type Action } from '@/test/audio/support/actions';
import { renderPatch, type TimedEvent } from '@/test/audio/support/renderPatch';
import { createSignal, sliceSignal, type Signal } from '@/test/audio/support/signal';
import { measureSpectrum } from '@/test/audio/support/spectrum';

/** The smallest distance that counts as a response to a controller or a route. */
export const MIN_RESPONSE_DISTANCE = 0.04;

/** Half the usual rate halves the run time and keeps every band. */
const SAMPLE_RATE_HZ = 24_000;
const WINDOW_SECONDS = 0.085;
const WINDOW_COUNT = 28;
/** Just before the center of the first window, so that it holds the attack transient. */
const NOTE_ON_SECONDS = 0.03;
const NOTE_OFF_SECONDS = 2;

/** Third octaves from 58 Hz to 12 kHz, with every C at the center of a band. */
const BAND_EDGES_HZ = Array.from({ length: 24 }, (_, index) => 58.27 * 2 ** (index / 3));

/** Stevens's power law: loudness grows with this power of intensity. */
const LOUDNESS_EXPONENT = 0.3;

/** Each band's loudness in each window, scaled to a sum of 1 so that overall gain cancels. */
export type Spectrogram = Float64Array;

function measureBandLoudness(signal: Signal): number[] {
  const { amplitudes, binWidthHz } = measureSpectrum(signal);
  const edgeBins = BAND_EDGES_HZ.map((edgeHz) => Math.ceil(edgeHz / binWidthHz));
  return edgeBins.slice(1).map((endBin, bandIndex) => {
    const bandAmplitudes = amplitudes.subarray(edgeBins[bandIndex], endBin);
    const power = bandAmplitudes.reduce((sum, amplitude) => sum + amplitude * amplitude, 0);
    return power ** LOUDNESS_EXPONENT;
  });
}

/** Plays `note` at velocity 100, after `controllerActions`, and analyzes the sum of both channels. */
export function renderSpectrogram(
  patch: Patch,
  note: number,
  controllerActions: Action[] = [],
): Spectrogram {
  const events: TimedEvent[] = [
    [0, ...controllerActions],
    [NOTE_ON_SECONDS, pressKey(note, 100)],
    [NOTE_OFF_SECONDS, releaseKey(note)],
  ];
  const { left, right } = renderPatch(patch, WINDOW_COUNT * WINDOW_SECONDS, events, {
    sampleRateHz: SAMPLE_RATE_HZ,
  });
  const mono = createSignal(
    left.samples.length,
    SAMPLE_RATE_HZ,
    (frame) => left.samples[frame] + right.samples[frame],
  );
  const cells = Array.from({ length: WINDOW_COUNT }, (_, index) =>
    sliceSignal(mono, index * WINDOW_SECONDS, (index + 1) * WINDOW_SECONDS),
  ).flatMap(measureBandLoudness);
  const totalLoudness = cells.reduce((sum, loudness) => sum + loudness);
  return Float64Array.from(cells, (loudness) => loudness / totalLoudness);
}

/** The total variation distance: 0 for equal spectrograms, 1 for two that share no cell. */
export function measureSpectrogramDistance(first: Spectrogram, second: Spectrogram): number {
  const { abs } = Math;
  return first.reduce((sum, loudness, index) => sum + abs(loudness - second[index]), 0) / 2;
}
