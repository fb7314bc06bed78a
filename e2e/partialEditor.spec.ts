import { expect, test } from '@playwright/test';

import { measureAmplitude } from '@/test/audio/support/spectrum';

import { captureOutput } from './support/audio';
import { DEVICES } from './support/devices';
import { getKeyPoint } from './support/keys';
import { loadInitPatch, openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

const A3_FREQUENCY_HZ = 220;

const getControl = (page, label) =>
  page.getByTestId('partial-editor').getByLabel(label, { exact: true });

const getBarPoint = (page, partialNumber, level) =>
  getPoint(getControl(page, `Partial ${partialNumber}`), 0.5, 1 - level);

async function openEditor(page, device) {
  await openPreview(page, { device });
  await loadInitPatch(page);
  await page.getByLabel('Edit Osc 1 partials').tap();
  return createTouchscreen(page);
}

/** Waits until a harmonic of A3 has `expectedLevel` relative to the fundamental. */
function expectHarmonicLevel(page, partialNumber, expectedLevel) {
  async function measureLevel() {
    const signal = await captureOutput(page);
    const amplitude = measureAmplitude(signal, partialNumber * A3_FREQUENCY_HZ);
    return amplitude / measureAmplitude(signal, A3_FREQUENCY_HZ);
  }
  return expect.poll(measureLevel).toBeCloseTo(expectedLevel, 2);
}

test('one fast stroke adds every crossed partial to a held key', async ({ page }) => {
  const touchscreen = await openEditor(page, DEVICES.tablet);
  await touchscreen.press(await getKeyPoint(page, 'A3'));
  await expectHarmonicLevel(page, 5, 0);

  await touchscreen.drag(await getBarPoint(page, 3, 0.5), await getBarPoint(page, 8, 0.5), 1);

  for (const partialNumber of [3, 4, 5, 6, 7, 8])
    await expectHarmonicLevel(page, partialNumber, 0.5);
  for (const partialNumber of [2, 9]) await expectHarmonicLevel(page, partialNumber, 0);
});

test('acceptance 4: a lo-fi bar dragged to 62% sounds at step 9 of 15', async ({ page }) => {
  const touchscreen = await openEditor(page, DEVICES.tablet);
  await getControl(page, 'Osc 1 Resolution: Lo-fi').tap();

  await touchscreen.drag(await getBarPoint(page, 2, 0.1), await getBarPoint(page, 2, 0.62));
  await touchscreen.press(await getKeyPoint(page, 'A3'));

  await expect(getControl(page, 'Partial 2')).toHaveAttribute('aria-valuetext', '9 of 15');
  await expectHarmonicLevel(page, 2, 9 / 15);
});

test('on a phone, partial 47 of 64 is set exactly and its neighbors stay silent', async ({
  page,
}) => {
  const touchscreen = await openEditor(page, DEVICES.phone);
  await getControl(page, 'Osc 1 Partial Count: 64').tap();
  const axisPoint = await getPoint(page.getByTestId('partial-axis'));
  const { x } = await getBarPoint(page, 47, 0);

  await touchscreen.drag(axisPoint, { x, y: axisPoint.y });
  await getControl(page, 'Partial 47 level: 0%').tap();
  await page.getByLabel('Value').fill('25');
  await page.getByLabel('Set', { exact: true }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await touchscreen.press(await getKeyPoint(page, 'A3'));

  await expectHarmonicLevel(page, 47, 0.25);
  for (const partialNumber of [46, 48]) await expectHarmonicLevel(page, partialNumber, 0);
});
