import { expect, test } from '@playwright/test';

import { measureNoteAt } from '@/test/audio/support/pitch';

import { captureOutput, expectNotes } from './support/audio';
import { DEVICES } from './support/devices';
import { getKeyPoint } from './support/keys';
import { loadInitPatch, openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

const getSlider = (page, routeNumber) =>
  page.getByRole('slider', { name: `Route ${routeNumber} Amount` });

async function openMatrix(page, { device = DEVICES.tablet, routeCount = 1 } = {}) {
  await openPreview(page, { device });
  await loadInitPatch(page);
  await page.getByRole('button', { name: /^Mod/ }).tap();
  for (let count = 0; count < routeCount; count++) await page.getByLabel('Add route').tap();
  return createTouchscreen(page);
}

/** The largest deviation from A4 within 140 ms, which includes a peak of a 5 Hz LFO. */
async function measureVibratoDepthCents(page) {
  const signal = await captureOutput(page);
  const notes = Array.from({ length: 28 }, (_, index) =>
    measureNoteAt(signal, 0.015 + index * 0.005),
  );
  return 100 * Math.max(...notes.map((note) => Math.abs(note - 69)));
}

test('a short drag on a new route gives a held key the vibrato that it shows', async ({ page }) => {
  const touchscreen = await openMatrix(page);
  await touchscreen.press(await getKeyPoint(page, 'A4'));
  await expectNotes(page, [69]);
  const start = await getPoint(getSlider(page, 1));

  await touchscreen.drag(start, { x: start.x + 20, y: start.y }, 10);

  const displayedCents = parseFloat((await page.getByText(/^±.* ct$/).textContent()).slice(1));
  expect(displayedCents).toBeGreaterThan(5);
  expect(displayedCents).toBeLessThan(30);
  await expect.poll(() => measureVibratoDepthCents(page)).toBeCloseTo(displayedCents, 0);
});

test('a full route from the mod wheel to pitch lets the wheel raise a key an octave', async ({
  page,
}) => {
  const touchscreen = await openMatrix(page);
  await page.getByLabel('Route 1 Source').tap();
  await page.getByRole('button', { name: 'Mod Wheel' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const slider = getSlider(page, 1);
  await touchscreen.drag(await getPoint(slider, 0.1), await getPoint(slider, 0.9));
  await touchscreen.press(await getKeyPoint(page, 'A4'));
  await expectNotes(page, [69]);

  const wheel = page.getByRole('slider', { name: 'Mod wheel' });
  await touchscreen.drag(await getPoint(wheel, 0.5, 0.9), await getPoint(wheel, 0.5, 0.05));

  await expectNotes(page, [81]);
});

test('a route added below the visible rows is scrolled into view', async ({ page }) => {
  await openMatrix(page, { device: DEVICES.phone, routeCount: 7 });

  await expect(getSlider(page, 7)).toBeInViewport({ ratio: 1 });
});

test('a vertical drag on a slider scrolls the list and keeps the amount', async ({ page }) => {
  const touchscreen = await openMatrix(page, { device: DEVICES.phone, routeCount: 6 });
  await expect(getSlider(page, 1)).not.toBeInViewport();
  const start = await getPoint(getSlider(page, 3), 0.8);

  await touchscreen.drag(start, { x: start.x + 10, y: start.y + 240 }, 60);

  await expect(getSlider(page, 1)).toBeInViewport();
  await expect(getSlider(page, 3)).toHaveAttribute('aria-valuetext', '0%, no effect');
});
