import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { performAccessibilityAction, tapButton, tapElement } from '@/test/gestures';
import { reportLayout } from '@/test/renderApp';

// The test renderer has no native view handles, which the bottom sheet reports on every mount.
const logWarning = console.warn;
console.warn = (...args) => {
  if (args[0] !== "Couldn't find the scrollable node handle id!") logWarning(...args);
};

function tapButtonWithin(container, name) {
  tapElement(within(container).getByRole('button', { name }));
}

export function tapHeaderButton(name) {
  tapButtonWithin(screen.getByTestId('header'), name);
}

export function tapBrowserButton(name) {
  tapButtonWithin(screen.getByTestId('preset-browser'), name);
}

/** Taps a button whose action awaits a service, such as the clipboard. */
export async function tapAsyncButton(name) {
  tapButton(name);
  await act(async () => {});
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

export function typeText(fieldLabel, text) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

export function saveWithName(name) {
  typeText('Preset name', name);
  tapButton('Save');
}

/** Needs a compact layout. */
export function lowerOsc1Sustain() {
  reportLayout(screen.getByTestId('compact-page'), { width: 369, height: 450 });
  performAccessibilityAction(screen.getByLabelText('Osc 1 Sustain'), 'decrement');
}
