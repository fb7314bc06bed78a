import { expect, test } from '@playwright/test';

import { SAMPLE_XML } from '@/test/presets/support/samplePreset';

import { DEVICES } from './support/devices';
import { findLayoutFaults } from './support/layoutFaults';
import { openBrowser, openImportSheet, saveUserPreset } from './support/presetLibrary';
import { emulateDevice, openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

const LONGEST_NAME = 'Warm Midnight Cathedral Strings Ensemble';

test.beforeEach(({ page }) => openPreview(page));

async function expectNoFaultsOnAnyDevice(page) {
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    await emulateDevice(page, device);
    const { left = 0, right = 0 } = device.insets;
    await expect(page.getByTestId('header')).toHaveJSProperty(
      'offsetWidth',
      device.width - left - right,
    );
    await expect
      .poll(() => findLayoutFaults(page.getByTestId('layout-root')), deviceName)
      .toEqual([]);
  }
}

test('the factory list fits every device', async ({ page }) => {
  await openBrowser(page, 'Factory');

  await expectNoFaultsOnAnyDevice(page);
});

test('a 40-character name fits the header and the list on every device', async ({ page }) => {
  await saveUserPreset(page, LONGEST_NAME);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await expectNoFaultsOnAnyDevice(page);
});

test('the import sheet with a warning fits every device', async ({ page }) => {
  await openBrowser(page, 'User');
  const sheet = await openImportSheet(page);
  await sheet.getByLabel('Preset XML').fill(SAMPLE_XML.replace('white', 'pink'));

  await expectNoFaultsOnAnyDevice(page);
});

test('a sheet taller than the window scrolls to its last warning', async ({ page }) => {
  await emulateDevice(page, DEVICES.phoneLandscape);
  await openBrowser(page, 'User');
  const sheet = await openImportSheet(page);
  await sheet.getByLabel('Preset XML').fill(SAMPLE_XML.replaceAll('"true"', '"maybe"'));
  const lastWarning = sheet.getByText(/^Delay 2 Power/);
  await expect(lastWarning).not.toBeInViewport();
  const preview = sheet.getByText('Ready to import');
  await preview.tap({ trial: true });
  const startPoint = await getPoint(preview);

  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(startPoint, { x: startPoint.x, y: 0 });

  await expect(lastWarning).toBeInViewport();
});
