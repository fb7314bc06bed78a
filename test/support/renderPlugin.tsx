import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { INIT_FLAT_PATCH } from '@/src/patch/flatPatch';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { PluginRoot } from '@/src/PluginRoot';

import { createFakeEngine } from './fakeEngine';
import { createFakeServices } from './fakeServices';
import { reportLayout } from './renderApp';

export const MASTER_ADDRESS = PARAMETERS.masterLevel.address;

/** An edited sound, as a host restores it. */
export const RESTORED_PATCH = {
  ...INIT_FLAT_PATCH,
  values: INIT_FLAT_PATCH.values.with(MASTER_ADDRESS, 0.3),
  presetId: '',
  presetName: 'Verse Pad',
  hasUnsavedChanges: true,
};

const LARGEST_WINDOW_SIZE = { width: 1024, height: 700 };

export function createPluginServices({ patch, ...overrides } = {}) {
  return createFakeServices({ mode: 'plugin', engine: createFakeEngine(patch), ...overrides });
}

export function resizeViews(size = LARGEST_WINDOW_SIZE) {
  screen.getAllByTestId('layout-root').forEach((root) => reportLayout(root, size));
}

/** Mounts one view per element of `servicesList` in one runtime, and returns their queries. */
export function renderPluginViews(servicesList, size) {
  jest.useFakeTimers();
  render(
    <>
      {servicesList.map((services, index) => (
        <PluginRoot key={index} services={services} />
      ))}
    </>,
  );
  // SafeAreaProvider renders its children only after its native view reports the insets.
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  for (const provider of screen.UNSAFE_queryAllByType('RNCSafeAreaProvider')) {
    fireEvent(provider, 'insetsChange', { nativeEvent: { insets } });
  }
  resizeViews(size);
  return screen.getAllByTestId('layout-root').map((root) => within(root));
}

export function renderPlugin(services = createPluginServices(), size) {
  renderPluginViews([services], size);
  return services;
}

export function getMasterKnob(view = screen) {
  return view.getByRole('adjustable', { name: 'Master Level' });
}
