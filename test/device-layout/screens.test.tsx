import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, View } from 'react-native';

import { WINDOW_SIZES } from '@/dev/host/windowSizes';
import { DEVICES } from '@/e2e/support/devices';
import { SAMPLE_PRESET, SAMPLE_XML } from '@/test/presets/support/samplePreset';
import { openRepository } from '@/test/presets/support/storedPresets';
import { createFakeServices } from '@/test/support/fakeServices';
import { longPressElement, tapElement } from '@/test/support/gestures';
import { renderApp } from '@/test/support/renderApp';
import { renderPlugin } from '@/test/support/renderPlugin';
import { typeText } from '@/test/support/textEntry';

import { findLayoutFaults } from './layoutFaults';
import { initializeYoga, layOutScreen } from './yogaLayout';

const MAX_FONT_SCALE = 1.6;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const COMPACT_PAGE_NAMES = ['Osc 2', 'Noise', 'LFOs', 'Delays', 'Master', 'Osc 1'];
const LONGEST_NAME = 'Warm Midnight Cathedral Strings Ensemble';
const LONG_TEXT_ROUTES = [
  {
    id: '3d5b8f52-91c4-4e0a-b7d6-0c2a64e1f901',
    source: 'lfo1',
    destination: 'osc2Pitch',
    amount: -0.87,
  },
  {
    id: '3d5b8f52-91c4-4e0a-b7d6-0c2a64e1f902',
    source: 'modWheel',
    destination: 'delay2Time',
    amount: -0.444,
  },
];

const APP_WINDOWS = Object.entries(DEVICES).map(([name, device]) => ({
  ...device,
  name,
  mode: 'standalone',
  fontScale: 1,
}));
const PLUGIN_WINDOWS = WINDOW_SIZES.map((size) => ({
  ...size,
  name: `${size.width}×${size.height} plug-in window`,
  mode: 'plugin',
  fontScale: 1,
}));

/** The smallest device of each layout. */
const SMALLEST_APP_WINDOWS = APP_WINDOWS.filter(({ name }) =>
  ['homeButtonTablet', 'smallTabletPortrait', 'smallPhone', 'smallPhoneLandscape'].includes(name),
);
const SMALLEST_PLUGIN_WINDOW = PLUGIN_WINDOWS.at(-1);
const LARGE_TEXT_WINDOWS = SMALLEST_APP_WINDOWS.map((appWindow) => ({
  ...appWindow,
  name: `${appWindow.name} with the largest text`,
  fontScale: MAX_FONT_SCALE,
}));

function SymbolView({ size }) {
  return <View style={{ width: size, height: size }} />;
}

function hasControl(label) {
  return screen.queryAllByLabelText(label, { includeHiddenElements: true }).length > 0;
}

/** Taps the frontmost control with `label`. */
function tapControl(label) {
  tapElement(screen.getAllByLabelText(label, { includeHiddenElements: true }).at(-1));
}

function dismissDialog() {
  const backdrop = screen.getAllByTestId('backdrop', { includeHiddenElements: true }).at(-1);
  fireEvent(backdrop, 'accessibilityEscape');
}

function renderWindow({ width, height, insets, mode, fontScale }) {
  const size = { width, height };
  const services = createFakeServices({ mode, SymbolView });
  const patch = { ...SAMPLE_PRESET.patch, routes: LONG_TEXT_ROUTES };
  openRepository(services.storage).createPreset({ ...SAMPLE_PRESET, name: LONGEST_NAME, patch });
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  if (mode === 'plugin') {
    renderPlugin(services, size);
  } else {
    renderApp({ services, size });
    const nativeEvent = { insets: { ...NO_INSETS, ...insets } };
    fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent });
  }
  layOutScreen(size);
}

function expectScreenToFit(windowSpec, screenName) {
  const faults = findLayoutFaults(layOutScreen(windowSpec));
  expect(faults.map((fault) => `${screenName}: ${fault}`)).toEqual([]);
}

function expectFitAfterEachTap(windowSpec, labels) {
  for (const label of labels) {
    tapControl(label);
    expectScreenToFit(windowSpec, label);
  }
}

/** Opens a dialog by tapping each of `labels`, checks it and dismisses it. */
function expectDialogToFit(windowSpec, labels) {
  labels.forEach(tapControl);
  expectScreenToFit(windowSpec, labels.at(-1));
  dismissDialog();
}

beforeAll(initializeYoga);

test('a growing child of a content-sized row, which fits under CSS, is reported', () => {
  render(
    <View
      testID="card"
      style={{ flexDirection: 'row', alignItems: 'center', backgroundColor: 'white' }}
    >
      <View style={{ flexDirection: 'row' }}>
        <View style={{ width: 50, flexGrow: 1 }} />
      </View>
      <View
        accessibilityRole="button"
        accessibilityLabel="Done"
        style={{ width: 44, height: 44 }}
      />
    </View>,
  );

  expect(findLayoutFaults(layOutScreen({ width: 200, height: 44 }))).toEqual([
    '"Done" (44×44) extends past "card" (200×44)',
  ]);
});

test.each([...APP_WINDOWS, ...PLUGIN_WINDOWS, ...LARGE_TEXT_WINDOWS])(
  'every screen fits the $name',
  (windowSpec) => {
    renderWindow(windowSpec);

    expectScreenToFit(windowSpec, 'Panel');
    if (hasControl('Show envelope')) expectFitAfterEachTap(windowSpec, ['Show envelope']);
    if (hasControl('Delays')) expectFitAfterEachTap(windowSpec, COMPACT_PAGE_NAMES);
    if (hasControl('Wheels')) expectFitAfterEachTap(windowSpec, ['Wheels']);
    if (hasControl('Keyboard')) expectFitAfterEachTap(windowSpec, ['Keyboard', 'Keyboard']);
    expectFitAfterEachTap(windowSpec, ['Edit Osc 1 partials', /^Preset: /, 'User', LONGEST_NAME]);
    tapControl('Close');
    expectFitAfterEachTap(windowSpec, ['Mod']);
    if (windowSpec.mode === 'standalone') expectFitAfterEachTap(windowSpec, ['Settings']);
  },
);

// Dialogs and sheets have a maximum width, so small windows with large text are the worst case.
test.each([SMALLEST_PLUGIN_WINDOW, ...LARGE_TEXT_WINDOWS])(
  'every dialog fits the $name',
  (windowSpec) => {
    renderWindow(windowSpec);

    longPressElement(screen.getByLabelText('Osc 1 Level'));
    expectScreenToFit(windowSpec, 'Numeric entry');
    dismissDialog();

    if (hasControl(/^Tempo: /)) expectDialogToFit(windowSpec, [/^Tempo: /]);
    tapControl('Edit Osc 1 partials');
    layOutScreen(windowSpec);
    if (hasControl('Tools')) expectDialogToFit(windowSpec, ['Tools']);
    expectDialogToFit(windowSpec, [/^Preset: /, 'User', LONGEST_NAME, 'More']);
    expectDialogToFit(windowSpec, ['More', 'Save As…']);
    expectDialogToFit(windowSpec, [`Actions for ${LONGEST_NAME}`, 'Delete']);
    expectDialogToFit(windowSpec, ['Close', 'Mod', /^Route 1 Destination/]);
    if (windowSpec.mode === 'standalone') expectDialogToFit(windowSpec, ['Settings', /^Channel: /]);

    tapControl('More');
    expectFitAfterEachTap(windowSpec, ['Import…']);
    typeText('Preset XML', SAMPLE_XML.replace('white', 'pink'));
    expectScreenToFit(windowSpec, 'Import with a warning');
  },
);
