import { expect } from '@playwright/test';

import { measurePeak } from '@/test/audio/support/level';
import { measureSoundingNotes } from '@/test/audio/support/spectrum';

/** The latest samples at the output of the preview's engine, as a `Signal`. */
export async function captureOutput(page) {
  const { samples, sampleRateHz } = await page.evaluate(() => {
    const { analyser } = window.previewEngine;
    const buffer = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(buffer);
    return { samples: Array.from(buffer), sampleRateHz: analyser.context.sampleRate };
  });
  return { samples: Float32Array.from(samples), sampleRateHz };
}

export async function measureOutputPeak(page) {
  return measurePeak(await captureOutput(page));
}

/** The MIDI note of each spectral peak. With the Init patch, those are the notes that sound. */
async function measureOutputNotes(page) {
  return measureSoundingNotes(await captureOutput(page));
}

export function expectNotes(page, expectedNotes) {
  return expect.poll(() => measureOutputNotes(page)).toEqual(expectedNotes);
}

export function expectSilence(page) {
  return expect.poll(() => measureOutputPeak(page)).toBe(0);
}
