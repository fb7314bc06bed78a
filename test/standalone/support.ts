import { act, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/src/storage/settingsRepository';
import { createFakeServices } from '@/test/fakeServices';
import { tapButton, tapElement } from '@/test/gestures';
import { renderApp } from '@/test/renderApp';

export const KEYBOARD = { id: '1001', name: 'Stage Keys 61' };
export const PAD_CONTROLLER = { id: '-1002', name: 'Pad Controller' };

export function createServicesWithSettings(settings) {
  const services = createFakeServices();
  const record = { version: 1, data: { ...DEFAULT_SETTINGS, ...settings } };
  services.storage.preferences.set('settings', JSON.stringify(record));
  return services;
}

export function renderSettings(services = createFakeServices()) {
  renderApp({ services });
  tapButton('Settings');
  return services;
}

/** Starts the app again with a new engine and the same storage. */
export function relaunchApp({ storage }) {
  screen.unmount();
  return renderApp({ services: createFakeServices({ storage }) });
}

export function toggleSwitch(name) {
  tapElement(screen.getByRole('switch', { name }));
}

export function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}
