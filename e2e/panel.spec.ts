import { expect, test } from '@playwright/test';

import { measureStrongestFrequencyHz } from '@/test/audio/support/spectrum';

import { captureOutput, expectNotes } from './support/audio';
import { getKeyPoint } from './support/keys';
import { getKnob } from './support/knobs';
import { loadInitPatch, openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

async function measureOutputPitchHz(page) {
  return measureStrongestFrequencyHz(await captureOutput(page));
}

let touchscreen;
test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await loadInitPatch(page);
  touchscreen = await createTouchscreen(page);
});

test('dragging Coarse raises a touched key from 440 Hz to 880 Hz', async ({ page }) => {
  await touchscreen.press(await getKeyPoint(page, 'A4'));
  await expect.poll(() => measureOutputPitchHz(page)).toBeCloseTo(440, 0);

  const start = await getPoint(getKnob(page, 'Osc 1 Coarse'));
  await touchscreen.drag(start, { x: start.x, y: start.y - 50 });

  await expect.poll(() => measureOutputPitchHz(page)).toBeCloseTo(880, 0);
});

test('two keys and two knobs work at once', async ({ page }) => {
  await touchscreen.press(await getKeyPoint(page, 'C4'));
  await touchscreen.press(await getKeyPoint(page, 'G4'));
  const coarseStart = await getPoint(getKnob(page, 'Osc 1 Coarse'));
  const fineStart = await getPoint(getKnob(page, 'Osc 1 Fine'));

  const coarseFinger = await touchscreen.press(coarseStart);
  await coarseFinger.moveTo({ x: coarseStart.x, y: coarseStart.y - 20 });
  const fineFinger = await touchscreen.press(fineStart);
  await fineFinger.moveTo({ x: fineStart.x, y: fineStart.y - 100 }, 6);
  await coarseFinger.moveTo({ x: coarseStart.x, y: coarseStart.y - 50 }, 6);

  await expectNotes(page, [60 + 13, 67 + 13]);
});

test('a double tap resets a knob', async ({ page }) => {
  const knob = getKnob(page, 'Osc 1 Level');
  const start = await getPoint(knob);
  await touchscreen.drag(start, { x: start.x, y: start.y + 60 });
  await expect(knob).toHaveAttribute('aria-valuetext', '50%');

  await knob.dblclick();

  await expect(knob).toHaveAttribute('aria-valuetext', '80%');
});

test('a long press opens numeric entry with the value selected', async ({ page }) => {
  const knob = getKnob(page, 'LFO 1 Rate');
  await knob.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();

  await page.keyboard.type('0,5\n');

  await expect(knob).toHaveAttribute('aria-valuetext', '0.50 Hz');
});

test('the meter and the voice count follow the engine', async ({ page }) => {
  await touchscreen.press(await getKeyPoint(page, 'C4'));
  await touchscreen.press(await getKeyPoint(page, 'G4'));

  await expect(page.getByText('2 of 8')).toBeVisible();
  await expect(page.getByText(/^−1\d\.\d dB$/)).toBeVisible();
});

test('the computer keyboard plays notes', async ({ page }) => {
  await page.keyboard.down('a');

  await expectNotes(page, [60]);
});
