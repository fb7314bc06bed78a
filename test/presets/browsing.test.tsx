import { screen } from '@testing-library/react-native';

import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { createFakeServices, failStorageMethod } from '@/test/support/fakeServices';
import { tapButton, tapElement } from '@/test/support/gestures';
import { PHONE_SIZE, renderApp } from '@/test/support/renderApp';
import { typeText } from '@/test/support/textEntry';

import {
  getSelectorLabel,
  listRowNames,
  openPresetMenu,
  tapBrowserButton,
  tapHeaderButton,
  toggleBrowser,
} from './support/libraryScreens';
import { openRepository, storePresets, truncateRecord } from './support/storedPresets';

const MENU_LABELS = ['Rename', 'Duplicate', 'Copy XML', 'Export file', 'Delete'];

let services;

beforeEach(() => {
  services = createFakeServices();
});

function openTab(tabLabel) {
  renderApp({ services, size: PHONE_SIZE });
  toggleBrowser();
  tapBrowserButton(tabLabel);
}

function listMenuLabels() {
  return MENU_LABELS.filter((name) => screen.queryByRole('button', { name }));
}

test('acceptance 1: after a fresh install the User tab shows "No saved presets yet."', () => {
  openTab('User');

  expect(screen.getByText('No saved presets yet.')).toBeOnTheScreen();
});

test('acceptance 1: after a fresh install the Factory tab lists the bundled presets', () => {
  openTab('Factory');

  const sortedNames = FACTORY_PRESETS.map(({ name }) => name).sort((first, second) =>
    first.localeCompare(second),
  );
  expect(listRowNames().slice(0, 8)).toEqual(sortedNames.slice(0, 8));
});

test('tapping a preset loads it and marks its row', () => {
  storePresets(services.storage, ['A', 'B']);
  openTab('User');

  tapBrowserButton('B');

  expect(services.engine.getPatch().presetName).toBe('B');
  expect(screen.getByLabelText('B')).toBeSelected();
});

test('a plain apostrophe finds a typographic one', () => {
  storePresets(services.storage, ['Rock’n Bell', 'Other']);
  openTab('User');

  typeText('Search presets', "rock'n");

  expect(listRowNames()).toEqual(['Rock’n Bell']);
});

test('a search without matches offers to show all presets', () => {
  storePresets(services.storage, ['A']);
  openTab('User');
  typeText('Search presets', 'zzz');
  expect(screen.getByText('No matching presets')).toBeOnTheScreen();

  tapBrowserButton('Show all');

  expect(listRowNames()).toEqual(['A']);
});

test('sorting by date lists the latest change first', () => {
  const [, presetB] = storePresets(services.storage, ['A', 'B']);
  openRepository(services.storage).updatePreset(presetB.id, { category: 'Bass' });
  openTab('User');

  tapBrowserButton('Sort');
  tapButton(/^Date/);

  expect(listRowNames()).toEqual(['B', 'A']);
});

test('the favorites filter explains itself while nothing is starred', () => {
  openTab('Factory');

  tapBrowserButton('Favorites');

  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
});

test('the favorites filter lists starred presets', () => {
  storePresets(services.storage, ['A', 'B']);
  openTab('User');

  tapElement(screen.getByRole('switch', { name: 'Favorite B' }));
  tapBrowserButton('Favorites');

  expect(listRowNames()).toEqual(['B']);
});

test('Next follows the filtered list after the browser closes', () => {
  const [, presetB] = storePresets(services.storage, ['A', 'B', 'C']);
  openRepository(services.storage).updatePreset(presetB.id, { category: 'Bass' });
  openTab('User');
  tapBrowserButton('Leads');
  tapBrowserButton('A');
  tapBrowserButton('Close');

  tapHeaderButton('Next preset');

  expect(getSelectorLabel()).toBe('Preset: C');
});

test('a factory preset’s menu offers only Duplicate and Copy XML', () => {
  openTab('Factory');

  openPresetMenu(listRowNames()[0]);

  expect(listMenuLabels()).toEqual(['Duplicate', 'Copy XML']);
});

test('a user preset’s menu offers every action', () => {
  storePresets(services.storage, ['A']);
  openTab('User');

  openPresetMenu('A');

  expect(listMenuLabels()).toEqual(MENU_LABELS);
});

test('reopening the browser shows a preset that another process saved', () => {
  openTab('User');
  tapBrowserButton('Close');
  storePresets(services.storage, ['From the Plug-in']);

  toggleBrowser();

  expect(listRowNames()).toEqual(['From the Plug-in']);
});

test('an unreadable preset is reported beside the readable ones', () => {
  truncateRecord(services.storage, storePresets(services.storage, ['A', 'B', 'C'])[1]);

  openTab('User');

  expect(listRowNames()).toEqual(['A', 'C']);
  expect(screen.getByText('Can’t read 1 preset')).toBeOnTheScreen();
});

test('Recover lists the backup of an unreadable preset', () => {
  truncateRecord(services.storage, storePresets(services.storage, ['A', 'B'])[1]);
  openTab('User');

  tapBrowserButton('Recover');

  expect(listRowNames()).toEqual(['A', 'B']);
});

test.each([
  ['favorites', 'Can’t read your favorites'],
  ['lastPreset', 'Can’t read your last sound'],
])('an unreadable %s record is reported', (key, expectedText) => {
  services.storage.preferences.set(key, '{');

  openTab('Factory');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a storage that cannot be listed shows an error with a retry', () => {
  storePresets(services.storage, ['A']);
  const listSpy = failStorageMethod(services.storage.presets, 'getAllKeys');
  openTab('User');
  expect(screen.getByText('Couldn’t open your presets')).toBeOnTheScreen();
  listSpy.mockRestore();

  tapBrowserButton('Retry');

  expect(listRowNames()).toEqual(['A']);
});
