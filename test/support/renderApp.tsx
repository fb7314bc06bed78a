import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { flattenPatch, INIT_PATCH } from '@/src/patch/flatPatch';
import { InstrumentProviders } from '@/src/screens/frame/InstrumentProviders';

import { emitEngineEvent } from './engineEvents';
import { createFakeServices } from './fakeServices';

export const TABLET_SIZE = { width: 1194, height: 790 };
export const PHONE_SIZE = { width: 393, height: 759 };
export const PHONE_LANDSCAPE_SIZE = { width: 734, height: 372 };

/** Jest computes no layout, so a test reports the size of each view that measures itself. */
export function reportLayout(element, size) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

export function resizeApp(size) {
  reportLayout(screen.getByTestId('layout-root'), size);
}

/** The default is the page of a phone in portrait. */
export function resizeCompactPage(size = { width: 369, height: 450 }) {
  reportLayout(screen.getByTestId('compact-page'), size);
}

/** Mounts the standalone app's real routes on fake services, with fake timers. */
export function renderApp({
  services = createFakeServices(),
  size = TABLET_SIZE,
  initialUrl = '/',
} = {}) {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <InstrumentProviders services={services}>{children}</InstrumentProviders>
    ),
  });
  resizeApp(size);
  return services;
}

/** Like `renderApp`, with the Init patch and `patchFields` in place of the first-launch preset. */
export function renderAppWithPatch(patchFields = {}, options = {}) {
  const services = renderApp(options);
  const flatPatch = flattenPatch({ ...INIT_PATCH, ...patchFields });
  const patch = { ...flatPatch, presetId: '', presetName: 'Init', hasUnsavedChanges: false };
  services.engine.setPatch(patch);
  emitEngineEvent(services.engine, 'patchReplaced', patch);
  return services;
}

/** Starts the app again with a new engine and the same storage. */
export function relaunchApp({ storage }, options = {}) {
  screen.unmount();
  return renderApp({ services: createFakeServices({ storage }), ...options });
}
