import { expect, test } from '@playwright/test';

import { WINDOW_SIZES } from '@/dev/host/windowSizes';
import { selectLayout } from '@/src/layout/layout';

import { findLayoutFaults } from './support/layoutFaults';
import { getButton } from './support/presetLibrary';
import { openPreview } from './support/preview';

const HOST_DISPLAY = { width: 1100, height: 900, insets: {} };
const COMPACT_PAGE_NAMES = ['Osc 2', 'Noise', 'LFOs', 'Delays', 'Mod', 'Master', 'Osc 1'];

for (const size of WINDOW_SIZES) {
  const sizeName = `${size.width}×${size.height}`;

  test(`no control is clipped or overlapping in a ${sizeName} plug-in window`, async ({ page }) => {
    await openPreview(page, { device: HOST_DISPLAY, path: '/?host' });
    await page.getByLabel('Window size').first().selectOption(sizeName);
    const root = page.getByTestId('layout-root');
    const { variant, scale } = selectLayout(size, 'plugin');

    const buttonNames = [
      ...(variant === 'compact' ? COMPACT_PAGE_NAMES : ['Mod', 'Done']),
      'Keyboard',
      'Keyboard',
      'Edit Osc 1 partials',
      /^Preset: /,
    ];
    for (const buttonName of buttonNames) {
      await getButton(root, buttonName).last().tap();
      await expect.poll(() => findLayoutFaults(root, scale), String(buttonName)).toEqual([]);
    }
  });
}
