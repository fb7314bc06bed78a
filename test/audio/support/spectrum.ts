// Frequency-domain measurements. Components must be at least 7 / duration hertz apart to resolve.
import FFT from 'fft.js';

import { getFrequencyNote } from './pitch';
import type { Signal } from './signal';

const { abs, atan2, ceil, cos, log, log2, max, PI, round, sqrt } = Math;

/** The 7-term Blackman-Harris window, whose side lobes are below −180 dB. */
const WINDOW_COEFFICIENTS = [
  0.27105140069342, -0.43329793923448, 0.21812299954311, -0.06592544638803, 0.01081174209837,
  -0.00077658482522, 0.00001388721735,
];
const MAIN_LOBE_HALF_WIDTH_BINS = WINDOW_COEFFICIENTS.length;

const windowsByFrameCount = new Map<number, Float64Array>();
const fftsBySize = new Map<number, FFT>();

function getFft(size: number): FFT {
  const fft = fftsBySize.get(size) ?? new FFT(size);
  fftsBySize.set(size, fft);
  return fft;
}

/** The window, scaled so that a sine of amplitude 1 transforms to a magnitude of 1. */
function getWindow(frameCount: number): Float64Array {
  const scale = 2 / (frameCount * WINDOW_COEFFICIENTS[0]);
  const weights =
    windowsByFrameCount.get(frameCount) ??
    new Float64Array(frameCount).map((_, frame) =>
      WINDOW_COEFFICIENTS.reduce(
        (sum, coefficient, order) =>
          sum + scale * coefficient * cos((2 * PI * order * frame) / frameCount),
        0,
      ),
    );
  windowsByFrameCount.set(frameCount, weights);
  return weights;
}

/** The peak amplitude of the component at exactly `frequencyHz`, by the Goertzel algorithm. */
export function measureAmplitude({ samples, sampleRateHz }: Signal, frequencyHz: number): number {
  const weights = getWindow(samples.length);
  const coefficient = 2 * cos((2 * PI * frequencyHz) / sampleRateHz);
  let current = 0;
  let previous = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const next = samples[frame] * weights[frame] + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return sqrt(abs(current * current + previous * previous - coefficient * current * previous));
}

export interface Spectrum {
  /** Peak amplitudes from 0 Hz to half the sample rate. */
  amplitudes: Float64Array;
  binWidthHz: number;
}

/** The interleaved complex bins of the windowed `samples`, with negative frequencies zeroed. */
function transformWindowed(samples: Signal['samples']): { fft: FFT; bins: Float64Array } {
  const fft = getFft(2 ** ceil(log2(samples.length)));
  const input = new Float64Array(fft.size);
  input.set(getWindow(samples.length).map((weight, frame) => weight * samples[frame]));
  const bins = new Float64Array(2 * fft.size);
  fft.realTransform(bins, input);
  return { fft, bins: bins.fill(0, fft.size + 2) };
}

export function measureSpectrum({ samples, sampleRateHz }: Signal): Spectrum {
  const { fft, bins } = transformWindowed(samples);
  const amplitudes = new Float64Array(fft.size / 2 + 1).map((_, bin) =>
    sqrt(bins[2 * bin] * bins[2 * bin] + bins[2 * bin + 1] * bins[2 * bin + 1]),
  );
  return { amplitudes, binWidthHz: sampleRateHz / fft.size };
}

/**
 * The phase in radians at every frame of a single sine of moving pitch, from its analytic signal.
 * Accuracy falls toward both ends, in proportion to the analysis window.
 */
export function measureSinePhases({ samples }: Signal): Float64Array {
  const { fft, bins } = transformWindowed(samples);
  const analyticSignal = new Float64Array(bins.length);
  fft.inverseTransform(analyticSignal, bins);
  return new Float64Array(samples.length).map((_, frame) =>
    atan2(analyticSignal[2 * frame], -analyticSignal[2 * frame + 1]),
  );
}

/** The frequency of the spectral peak at `bin`, by parabolic interpolation of log amplitudes. */
function interpolatePeakFrequencyHz({ amplitudes, binWidthHz }: Spectrum, bin: number): number {
  const [lower, center, upper] = [bin - 1, bin, bin + 1].map((index) => log(amplitudes[index]));
  return (bin + (lower - upper) / (2 * (lower - 2 * center + upper))) * binWidthHz;
}

export function measureStrongestFrequencyHz(signal: Signal): number {
  const spectrum = measureSpectrum(signal);
  const largestAmplitude = spectrum.amplitudes.reduce((first, second) => max(first, second));
  return interpolatePeakFrequencyHz(spectrum, spectrum.amplitudes.indexOf(largestAmplitude));
}

/** The nearest MIDI note of each spectral peak above `minAmplitude`, in ascending order. */
export function measureSoundingNotes(signal: Signal, minAmplitude = 0.001): number[] {
  const spectrum = measureSpectrum(signal);
  const { amplitudes } = spectrum;
  const notes = [];
  for (let bin = 1; bin < amplitudes.length - 1; bin++) {
    if (amplitudes[bin] > max(minAmplitude, amplitudes[bin - 1], amplitudes[bin + 1])) {
      notes.push(round(getFrequencyNote(interpolatePeakFrequencyHz(spectrum, bin))));
    }
  }
  return notes;
}

/** The largest amplitude outside the main lobes of `expectedFrequenciesHz`. */
export function measureLargestSpur(signal: Signal, expectedFrequenciesHz: number[]): number {
  const { amplitudes, binWidthHz } = measureSpectrum(signal);
  const halfWidthHz = (MAIN_LOBE_HALF_WIDTH_BINS * signal.sampleRateHz) / signal.samples.length;
  for (const frequencyHz of expectedFrequenciesHz) {
    const startBin = max(0, ceil((frequencyHz - halfWidthHz) / binWidthHz));
    const endBin = max(0, ceil((frequencyHz + halfWidthHz) / binWidthHz));
    amplitudes.fill(0, startBin, endBin);
  }
  return amplitudes.reduce((first, second) => max(first, second));
}
