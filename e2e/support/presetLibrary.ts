export function getButton(container, name) {
  return container.getByRole('button', { name, exact: true });
}

export function getBrowser(page) {
  return page.getByTestId('preset-browser');
}

export function getDialog(page, title) {
  return page.getByRole('dialog', { name: title, exact: true });
}

export function getPresetSelector(page) {
  return getButton(page, /^Preset: /);
}

export async function openBrowser(page, tabLabel) {
  await getPresetSelector(page).tap();
  await getButton(getBrowser(page), tabLabel).tap();
}

export async function selectMenuItem(page, presetName, itemLabel) {
  await getButton(page, `Actions for ${presetName}`).tap();
  await getButton(getDialog(page, presetName), itemLabel).tap();
}

export async function submitSaveAs(page, presetName) {
  const dialog = getDialog(page, 'Save As');
  await dialog.getByLabel('Preset name').fill(presetName);
  await getButton(dialog, 'Save').tap();
}

/** Saves the live patch, and leaves the browser open on the User tab. */
export async function saveUserPreset(page, presetName) {
  await getButton(page, 'More').tap();
  await getButton(page, 'Save As…').tap();
  await submitSaveAs(page, presetName);
  await openBrowser(page, 'User');
}

/** Needs the browser to be open. Returns the sheet. */
export async function openImportSheet(page) {
  await getButton(getBrowser(page), 'Import').tap();
  return getDialog(page, 'Import Preset');
}
