import { screen } from '@testing-library/react-native';

import { tapButton, tapElement } from '@/test/support/gestures';
import { PHONE_SIZE, renderApp, TABLET_SIZE } from '@/test/support/renderApp';
import { createServicesWithSettings, renderSettings } from '@/test/support/settingsHarness';
import { submitNumberEntry } from '@/test/support/textEntry';
import { advanceTime } from '@/test/support/timers';

function typeTempo(text) {
  tapElement(screen.getByLabelText('120 BPM'));
  submitNumberEntry(text);
}

test.each([
  [120, 'Increase tempo', 121],
  [120, 'Decrease tempo', 119],
  [97.5, 'Increase tempo', 98],
  [97.5, 'Decrease tempo', 97],
])('from %d BPM, "%s" sets %d BPM', (tempoBpm, buttonName, expectedTempoBpm) => {
  const { engine } = renderSettings(createServicesWithSettings({ tempoBpm }));

  tapButton(buttonName);

  expect(engine.getTempo()).toBe(expectedTempoBpm);
});

test.each([
  [20, 'Decrease tempo'],
  [300, 'Increase tempo'],
])('at %d BPM, "%s" is disabled', (tempoBpm, name) => {
  renderSettings(createServicesWithSettings({ tempoBpm }));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['97,5', 97.5],
  ['140 bpm', 140],
  ['5', 20],
  ['999', 300],
])('typing "%s" sets %d BPM', (text, expectedTempoBpm) => {
  const { engine } = renderSettings();

  typeTempo(text);

  expect(engine.getTempo()).toBe(expectedTempoBpm);
});

test('typed text that is not a number is refused', () => {
  const { engine } = renderSettings();

  typeTempo('fast');

  expect(screen.getByRole('alert')).toHaveTextContent(/not a number/);
  expect(engine.getTempo()).toBe(120);
});

test('taps 750 ms apart set 80 BPM', () => {
  const { engine } = renderSettings();

  tapButton('Tap tempo');
  advanceTime(750);
  tapButton('Tap tempo');

  expect(engine.getTempo()).toBe(80);
});

test('the status beside the keyboard shows the stored tempo', () => {
  renderApp({ services: createServicesWithSettings({ tempoBpm: 97.5 }) });

  expect(screen.getByRole('button', { name: /^Tempo: 97.5 BPM/ })).toBeOnTheScreen();
});

test.each([
  ['tablet', TABLET_SIZE],
  ['phone', PHONE_SIZE],
])('on a %s, the status opens a dialog that sets the tempo', (_deviceName, size) => {
  const { engine } = renderApp({ size });

  tapButton(/^Tempo: /);
  typeTempo('90');

  expect(engine.getTempo()).toBe(90);
});
