import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';
import { createFakeServices, failStorageMethod } from '@/test/support/fakeServices';
import { tapAsyncButton, tapButton } from '@/test/support/gestures';
import { PHONE_SIZE, renderApp } from '@/test/support/renderApp';
import { typeText } from '@/test/support/textEntry';

import {
  getSelectorLabel,
  lowerOsc1Sustain,
  openImportSheet,
  saveWithName,
  toggleBrowser,
} from './support/libraryScreens';
import { SAMPLE_PRESET, SAMPLE_XML } from './support/samplePreset';
import { readStoredPresets } from './support/storedPresets';

const SAMPLE_FILE = {
  name: 'preset.xml',
  byteCount: Buffer.byteLength(SAMPLE_XML),
  readBytes: async () => new Uint8Array(Buffer.from(SAMPLE_XML)),
};

let services;

beforeEach(() => {
  services = createFakeServices();
});

describe('the import sheet', () => {
  beforeEach(() => {
    renderApp({ services, size: PHONE_SIZE });
    openImportSheet();
  });

  test('acceptance 9: pasting "hello" shows "Not a valid preset." and saves nothing', async () => {
    await services.clipboard.writeText('hello');

    await tapAsyncButton('Paste XML');
    tapButton('Save');

    expect(screen.getByText('Not a valid preset.')).toBeOnTheScreen();
    expect(screen.getByText(/^Line 1: There’s no preset/)).toBeOnTheScreen();
    expect(readStoredPresets(services.storage)).toEqual([]);
  });

  test('an empty clipboard is reported', async () => {
    await tapAsyncButton('Paste XML');

    expect(screen.getByText('There’s no text to paste.')).toBeOnTheScreen();
  });

  test('valid XML shows a preview', () => {
    typeText('Preset XML', SAMPLE_XML);

    expect(screen.getByText('Leads · Lo-fi · Legato · 2 routes')).toBeOnTheScreen();
  });

  test('each warning is listed', () => {
    typeText('Preset XML', SAMPLE_XML.replace('"0.75"', '"1.4"').replace('white', 'pink'));

    expect(screen.getByText(/^Osc 1 Level: “1.4”/)).toBeOnTheScreen();
    expect(screen.getByText(/^Noise Mode: “pink”/)).toBeOnTheScreen();
  });

  test('a chosen file is saved under the typed name and loaded', async () => {
    services.files.pickFile.mockResolvedValue(SAMPLE_FILE);

    await tapAsyncButton('Choose file');
    saveWithName('From a File');

    expect(readStoredPresets(services.storage)).toMatchObject([
      { ...SAMPLE_PRESET, name: 'From a File' },
    ]);
    expect(getSelectorLabel()).toBe('Preset: From a File');
  });

  test('cancelling the picker changes nothing', async () => {
    typeText('Preset XML', SAMPLE_XML);
    services.files.pickFile.mockResolvedValue(null);

    await tapAsyncButton('Choose file');

    expect(screen.getByText('Ready to import')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an unreadable file is reported', async () => {
    const readBytes = () => Promise.reject(new Error('simulated read failure'));
    services.files.pickFile.mockResolvedValue({ ...SAMPLE_FILE, readBytes });

    await tapAsyncButton('Choose file');

    expect(screen.getByText('Couldn’t read that file.')).toBeOnTheScreen();
  });

  test('an oversized file is rejected, and leaves no earlier file to save', async () => {
    services.files.pickFile.mockResolvedValue(SAMPLE_FILE);
    await tapAsyncButton('Choose file');
    services.files.pickFile.mockResolvedValue({ ...SAMPLE_FILE, byteCount: 262_145 });

    await tapAsyncButton('Choose file');

    expect(screen.getByText(/larger than 256 KB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a rejected file keeps typed text', async () => {
    typeText('Preset XML', '<preset>');
    services.files.pickFile.mockResolvedValue({ ...SAMPLE_FILE, byteCount: 262_145 });

    await tapAsyncButton('Choose file');

    expect(screen.getByLabelText('Preset XML').props.value).toBe('<preset>');
  });

  test.each([
    ['Cancel', '<preset>'],
    ['Replace', SAMPLE_XML],
  ])('pasting over typed text asks first, and follows %s', async (buttonName, expectedText) => {
    typeText('Preset XML', '<preset>');
    await services.clipboard.writeText(SAMPLE_XML);

    await tapAsyncButton('Paste XML');
    tapButton(buttonName);

    expect(screen.getByLabelText('Preset XML').props.value).toBe(expectedText);
  });

  test('a blank name is refused', () => {
    typeText('Preset XML', SAMPLE_XML);

    saveWithName(' ');

    expect(screen.getByText('Enter a name. It can’t be blank.')).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the text', () => {
    typeText('Preset XML', SAMPLE_XML);
    failStorageMethod(services.storage.presetBackups, 'set');

    tapButton('Save');

    expect(screen.getByText(/^Couldn’t save the preset/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Preset XML').props.value).toBe(SAMPLE_XML);
  });

  test('closing the sheet asks before it discards typed text', () => {
    typeText('Preset XML', '<preset>');

    tapButton('Cancel');

    expect(screen.getByText('Discard this import?')).toBeOnTheScreen();
  });
});

test('importing over unsaved changes saves the import and can keep the changes', () => {
  renderApp({ services, size: PHONE_SIZE });
  lowerOsc1Sustain();
  openImportSheet();
  typeText('Preset XML', SAMPLE_XML);

  tapButton('Save');
  tapButton('Cancel');

  expect(readStoredPresets(services.storage)).toMatchObject([SAMPLE_PRESET]);
  expect(getSelectorLabel()).toBe('Preset: Glass Choir, unsaved changes');
});

describe('a file from Files or AirDrop', () => {
  const FILE_URI = 'file:///Inbox/Fl%C3%B6te%20&%20100%25+%231.xml';

  beforeEach(() => services.files.openFile.mockResolvedValue(SAMPLE_FILE));

  async function expectFileInSheet() {
    await act(async () => {});
    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Flöte & Reed');
    expect(services.files.openFile.mock.calls).toEqual([[FILE_URI]]);
    expect(router.canDismiss()).toBe(false);
  }

  test('it arrives in the sheet when it launches the app', async () => {
    renderApp({ services, size: PHONE_SIZE, initialUrl: redirectSystemPath({ path: FILE_URI }) });

    await expectFileInSheet();
  });

  test('it arrives in the sheet while another screen is open', async () => {
    renderApp({ services, size: PHONE_SIZE });
    toggleBrowser();

    act(() => router.navigate(redirectSystemPath({ path: FILE_URI })));

    await expectFileInSheet();
  });

  test('it asks before it replaces typed text', async () => {
    renderApp({ services, size: PHONE_SIZE });
    openImportSheet();
    typeText('Preset XML', '<preset>');

    await act(async () => router.navigate(redirectSystemPath({ path: FILE_URI })));

    expect(screen.getByText('Replace this import?')).toBeOnTheScreen();
  });

  test('a link that is not a file is not redirected', () => {
    expect(redirectSystemPath({ path: 'toliman://settings' })).toBe('toliman://settings');
  });
});
