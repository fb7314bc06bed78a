import { expect, test } from '@playwright/test';

import { measureStrongestFrequencyHz } from '@/test/audio/support/spectrum';

import { captureOutput, expectNotes, expectSilence, measureOutputPeak } from './support/audio';
import { DEVICES } from './support/devices';
import { getKeyPoint } from './support/keys';
import { emulateDevice, loadInitPatch, openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

let touchscreen;
test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await loadInitPatch(page);
  touchscreen = await createTouchscreen(page);
});

async function pressKeys(page, ...names) {
  const fingers = [];
  for (const name of names) fingers.push(await touchscreen.press(await getKeyPoint(page, name)));
  return fingers;
}

/** Taps with one more finger, while the others stay down. */
async function tapControl(page, label) {
  const finger = await touchscreen.press(await getPoint(page.getByLabel(label, { exact: true })));
  await finger.release();
}

test('A4 sounds at 440 Hz until the finger lifts', async ({ page }) => {
  const [finger] = await pressKeys(page, 'A4');
  await expect
    .poll(async () => measureStrongestFrequencyHz(await captureOutput(page)))
    .toBeCloseTo(440, 0);

  await finger.release();

  await expectSilence(page);
});

test('each finger of a chord holds its own note', async ({ page }) => {
  const [, middleFinger] = await pressKeys(page, 'C5', 'D sharp 5', 'G5');
  await expectNotes(page, [72, 75, 79]);

  await middleFinger.release();

  await expectNotes(page, [72, 79]);
});

test('a slide leaves only the last key sounding', async ({ page }) => {
  const [finger] = await pressKeys(page, 'C4');

  await finger.moveTo(await getKeyPoint(page, 'C5'), 7);

  await expectNotes(page, [72]);
});

test('the front of a key is louder than its back', async ({ page }) => {
  // Init at full velocity: level 0.8 × sustain 0.8 × master 0.8 × −12 dB.
  const fullVelocityPeak = 0.128;
  const finger = await touchscreen.press(await getKeyPoint(page, 'C5', 0.95));
  await expect.poll(() => measureOutputPeak(page)).toBeCloseTo(fullVelocityPeak, 2);
  await finger.release();
  await expectNotes(page, []);

  await touchscreen.press(await getKeyPoint(page, 'C5', 0.02));

  await expect.poll(() => measureOutputPeak(page)).toBeCloseTo(0.6 * fullVelocityPeak, 2);
});

test('cancelled touches release their notes, and the keys play again', async ({ page }) => {
  await pressKeys(page, 'C5', 'E5', 'G5');
  await expectNotes(page, [72, 76, 79]);

  await touchscreen.cancelAll();
  await pressKeys(page, 'A4');

  await expectNotes(page, [69]);
  await expect(page.getByTestId('key-highlight-72')).toHaveCSS('opacity', '0');
});

test('a key held across an octave shift keeps its pitch and then releases', async ({ page }) => {
  const [finger] = await pressKeys(page, 'C5');
  await tapControl(page, 'Octave up');
  await pressKeys(page, 'G6');
  await expectNotes(page, [72, 91]);

  await finger.release();

  await expectNotes(page, [91]);
});

test('a key held while the window is resized still releases', async ({ page }) => {
  const [finger] = await pressKeys(page, 'C5');
  await expectNotes(page, [72]);

  await emulateDevice(page, DEVICES.phoneLandscape);
  await page.getByLabel('Wheels').waitFor();
  await finger.release();

  await expectNotes(page, []);
});

test('the pitch wheel bends a held key by two semitones and springs back', async ({ page }) => {
  await pressKeys(page, 'A4');
  const start = await getPoint(page.getByLabel('Pitch wheel'));
  const finger = await touchscreen.press(start);
  await finger.moveTo({ x: start.x, y: start.y - 65 }, 4);
  await expectNotes(page, [71]);

  await finger.release();

  await expectNotes(page, [69]);
});

test('Hold sustains released keys until Panic', async ({ page }) => {
  await tapControl(page, 'Hold');
  for (const finger of await pressKeys(page, 'C5', 'G5')) await finger.release();
  // Longer than the 250 ms release of Init and the window of the analyser.
  await page.waitForTimeout(800);
  await expectNotes(page, [72, 79]);

  await tapControl(page, 'Panic');

  await expectNotes(page, []);
  await expect(page.getByTestId('key-highlight-72')).toHaveCSS('opacity', '0');
});

test('a key lights for a note from a MIDI device', async ({ page }) => {
  await page.evaluate(() => {
    const { simulation } = window.previewEngine;
    simulation.connectMidiDevice({ id: '7', name: 'Keys' });
    simulation.sendMidiFromDevice('7', { status: 0x90, data1: 61, data2: 100 });
  });

  await expect(page.getByTestId('key-highlight-61')).toHaveCSS('opacity', '1');
});
