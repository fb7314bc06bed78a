import { DEFAULT_SETTINGS } from '@/src/storage/settingsRepository';

import { createFakeServices } from './fakeServices';
import { tapButton } from './gestures';
import { renderApp } from './renderApp';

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
