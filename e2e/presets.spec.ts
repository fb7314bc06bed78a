import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { SAMPLE_XML } from '@/test/presets/support/samplePreset';

import { measureOutputPeak } from './support/audio';
import {
  getBrowser,
  getButton,
  getDialog,
  getPresetSelector,
  openBrowser,
  openImportSheet,
  saveUserPreset,
  selectMenuItem,
  submitSaveAs,
} from './support/presetLibrary';
import { openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

test.beforeEach(({ page }) => openPreview(page));

function getSustainKnob(page) {
  return page.getByRole('slider', { name: 'Osc 1 Sustain' });
}

/** Returns the knob's new value text. */
async function raiseSustain(page) {
  const knob = getSustainKnob(page);
  const originalText = await knob.getAttribute('aria-valuetext');
  const startPoint = await getPoint(knob);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(startPoint, { x: startPoint.x, y: startPoint.y - 60 });
  await expect(knob).not.toHaveAttribute('aria-valuetext', originalText);
  return knob.getAttribute('aria-valuetext');
}

async function copyXml(page, presetName) {
  await selectMenuItem(page, presetName, 'Copy XML');
  await expect(page.getByText(`Copied “${presetName}” as XML`)).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 1: a fresh install has no user presets and lists the factory bank', async ({
  page,
}) => {
  await openBrowser(page, 'User');
  await expect(page.getByText('No saved presets yet.')).toBeVisible();

  await getButton(page, 'Factory').tap();

  await expect(getButton(page, 'Glass Choir')).toBeInViewport();
  expect(await page.getByTestId('preset-row').count()).toBeGreaterThan(8);
});

test('acceptance 2: Save on an edited factory preset creates a user preset with the change', async ({
  page,
}) => {
  const sustainText = await raiseSustain(page);

  await getButton(page, 'Save').tap();
  await submitSaveAs(page, 'My Choir');
  await openBrowser(page, 'Factory');
  await page.getByTestId('preset-row').first().getByRole('button').first().tap();
  await getButton(page, 'User').tap();
  await getButton(page, 'My Choir').tap();
  await getButton(page, 'Close').tap();

  await expect(getSustainKnob(page)).toHaveAttribute('aria-valuetext', sustainText);
});

test('acceptance 8: Copy XML and Import create an identical patch with the suffix " 2"', async ({
  page,
}) => {
  const name = 'Flöte & <鐘> 🎹';
  await saveUserPreset(page, name);
  const originalXml = await copyXml(page, name);

  const sheet = await openImportSheet(page);
  await getButton(sheet, 'Paste XML').tap();
  await getButton(sheet, 'Save').tap();

  expect(await copyXml(page, `${name} 2`)).toBe(originalXml.replace('</name>', ' 2</name>'));
});

test('acceptance 9: pasting "hello" shows "Not a valid preset." and saves nothing', async ({
  page,
}) => {
  await page.evaluate(() => navigator.clipboard.writeText('hello'));
  await openBrowser(page, 'User');

  const sheet = await openImportSheet(page);
  await getButton(sheet, 'Paste XML').tap();

  await expect(sheet.getByText('Not a valid preset.')).toBeVisible();
  await expect(getButton(sheet, 'Save')).toBeDisabled();
  await getButton(sheet, 'Cancel').tap();
  await expect(page.getByText('No saved presets yet.')).toBeVisible();
});

test('acceptance 12: a deleted loaded preset leaves the list and still plays', async ({ page }) => {
  await saveUserPreset(page, 'Mine');

  await selectMenuItem(page, 'Mine', 'Delete');
  await getButton(getDialog(page, 'Delete “Mine”?'), 'Delete').tap();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press(await getPoint(page.getByLabel('C4', { exact: true }), 0.5, 0.9));

  await expect(page.getByText('No saved presets yet.')).toBeVisible();
  await expect(getPresetSelector(page)).toHaveAccessibleName('Preset: Mine, unsaved changes');
  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.01);
});

test('a reload restores unsaved changes and their dot', async ({ page }) => {
  await getButton(page, 'Voice Mode: Legato').tap();
  await page.waitForFunction(() =>
    localStorage.getItem('preferences/lastPreset')?.includes('draft'),
  );

  await page.reload();

  await expect(getButton(page, 'Voice Mode: Legato')).toHaveAttribute('aria-selected', 'true');
  await expect(getPresetSelector(page)).toHaveAccessibleName(/unsaved changes$/);
});

test('a chosen file exports with the same content', async ({ page }) => {
  await openBrowser(page, 'User');
  const sheet = await openImportSheet(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(sheet, 'Choose file').tap(),
  ]);
  await fileChooser.setFiles({
    name: 'a.xml',
    mimeType: 'text/xml',
    buffer: Buffer.from(SAMPLE_XML),
  });
  await getButton(sheet, 'Save').tap();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    selectMenuItem(page, 'Flöte & Reed', 'Export file'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toBe(SAMPLE_XML);
});

test('typing in the name dialog replaces the preselected name', async ({ page }) => {
  await getButton(page, 'Save').tap();
  await expect(page.getByLabel('Preset name')).toBeFocused();

  await page.keyboard.type('Mine\n');

  await expect(getPresetSelector(page)).toHaveAccessibleName('Preset: Mine');
});

test('swiping the list scrolls it without loading a preset', async ({ page }) => {
  await openBrowser(page, 'Factory');
  const loadedRow = getButton(getBrowser(page), 'Glass Choir');
  await expect(loadedRow).toBeInViewport();
  const startPoint = await getPoint(loadedRow);

  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(startPoint, { x: startPoint.x, y: startPoint.y - 300 });

  await expect(loadedRow).not.toBeInViewport();
  await expect(getPresetSelector(page)).toHaveAccessibleName('Preset: Glass Choir');
});

test('swiping a sheet down closes it', async ({ page }) => {
  await getButton(page, 'More').tap();
  const title = getDialog(page, 'Glass Choir').getByRole('heading');
  await title.tap({ trial: true });
  const startPoint = await getPoint(title);

  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(startPoint, { x: startPoint.x, y: startPoint.y + 240 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
