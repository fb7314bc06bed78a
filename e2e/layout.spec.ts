import { expect, test } from '@playwright/test';

import { WINDOW_SIZES } from '@/dev/host/windowSizes';
import { selectLayout } from '@/src/layout/layout';

import { DEVICES } from './support/devices';
import { findLayoutFaults } from './support/layoutFaults';
import { getButton } from './support/presetLibrary';
import { emulateDevice, openPreview } from './support/preview';

const HOST_DISPLAY = { width: 1100, height: 900, insets: {} };
const COMPACT_PAGE_NAMES = ['Osc 2', 'Noise', 'LFOs', 'Delays', 'Mod', 'Master', 'Osc 1'];

/** Visits the panel's pages, both editors and the browser, then taps `otherButtonNames`. */
async function expectEveryScreenToFit(page, { variant, scale }, otherButtonNames) {
  const root = page.getByTestId('layout-root');
  const buttonNames = [
    ...(variant === 'compact' ? COMPACT_PAGE_NAMES : ['Mod', 'Done']),
    'Edit Osc 1 partials',
    /^Preset: /,
    /^Preset: /,
    'Osc 1 Partial Count: 64',
    'Edit Osc 1 partials',
    'Done',
    ...otherButtonNames,
  ];
  for (const buttonName of buttonNames) {
    await getButton(root, buttonName).last().tap();
    await expect.poll(() => findLayoutFaults(root, scale), String(buttonName)).toEqual([]);
  }
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test(`no control is clipped or overlapping on the ${deviceName}`, async ({ page }) => {
    await openPreview(page, { device });

    await expectEveryScreenToFit(page, selectLayout(device, 'standalone'), ['Settings']);
  });
}

for (const size of WINDOW_SIZES) {
  const sizeName = `${size.width}×${size.height}`;

  test(`no control is clipped or overlapping in a ${sizeName} plug-in window`, async ({ page }) => {
    await openPreview(page, { device: HOST_DISPLAY, path: '/?host' });
    await page.getByLabel('Window size').first().selectOption(sizeName);

    await expectEveryScreenToFit(page, selectLayout(size, 'plugin'), ['Keyboard', 'Keyboard']);
  });
}

test('an edit survives rotation and resizing into the compact layout', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Osc 1 Partial Count: 64').tap();

  await emulateDevice(page, DEVICES.tabletPortrait);
  await emulateDevice(page, DEVICES.splitView);

  await getButton(page, 'Delays').waitFor();
  await expect(getButton(page, 'Osc 1 Partial Count: 64')).toHaveAttribute('aria-selected', 'true');
});
