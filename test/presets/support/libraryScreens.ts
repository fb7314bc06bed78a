import { screen, within } from '@testing-library/react-native';

import { performAccessibilityAction, tapButton, tapButtonIn } from '@/test/support/gestures';
import { resizeCompactPage } from '@/test/support/renderApp';
import { typeText } from '@/test/support/textEntry';

export function tapHeaderButton(name) {
  tapButtonIn(within(screen.getByTestId('header')), name);
}

export function tapBrowserButton(name) {
  tapButtonIn(within(screen.getByTestId('preset-browser')), name);
}

export function toggleBrowser() {
  tapHeaderButton(/^Preset: /);
}

export function openPresetMenu(presetName) {
  tapBrowserButton(`Actions for ${presetName}`);
}

export function openImportSheet() {
  tapHeaderButton('More');
  tapButton('Import…');
}

export function listRowNames() {
  return screen
    .queryAllByTestId('preset-row')
    .map((row) => within(row).getAllByRole('button')[0].props.accessibilityLabel);
}

/** Such as "Preset: Glass Choir, unsaved changes", also while a dialog covers the header. */
export function getSelectorLabel() {
  return screen.getByLabelText(/^Preset: /, { includeHiddenElements: true }).props
    .accessibilityLabel;
}

export function saveWithName(name) {
  typeText('Preset name', name);
  tapButton('Save');
}

/** Needs a compact layout. */
export function lowerOsc1Sustain() {
  resizeCompactPage();
  performAccessibilityAction(screen.getByLabelText('Osc 1 Sustain'), 'decrement');
}
