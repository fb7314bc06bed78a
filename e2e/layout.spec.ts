import { expect, test } from '@playwright/test';

import { DEVICES } from './support/devices';
import { findLayoutFaults } from './support/layoutFaults';
import { emulateDevice, openPreview } from './support/preview';

const COMPACT_PAGE_NAMES = ['Osc 2', 'Noise', 'LFOs', 'Delays', 'Mod', 'Master', 'Osc 1'];

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function expectNoLayoutFaults(page, screenName) {
  await expect
    .poll(() => findLayoutFaults(page.getByTestId('layout-root')), screenName)
    .toEqual([]);
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test(`no control is clipped, overlapping or off screen on the ${deviceName}`, async ({
    page,
  }) => {
    await openPreview(page, { device });
    await getButton(page, 'Edit Osc 1 partials').waitFor();
    await expectNoLayoutFaults(page, 'panel');

    const isCompact = await getButton(page, 'Delays').isVisible();
    const buttonNames = [
      ...(isCompact ? COMPACT_PAGE_NAMES : ['Mod', 'Done']),
      'Edit Osc 1 partials',
      'Osc 1 Partial Count: 64',
      /^Preset: /,
      'Settings',
    ];
    for (const buttonName of buttonNames) {
      await getButton(page, buttonName).tap();
      await expectNoLayoutFaults(page, String(buttonName));
    }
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
