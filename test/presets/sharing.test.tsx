import { screen } from '@testing-library/react-native';

import { PARAMETERS } from '@/src/patch/parameterTable';
import { createFakeServices } from '@/test/support/fakeServices';
import { tapAsyncButton, tapButton } from '@/test/support/gestures';
import { PHONE_SIZE, renderApp } from '@/test/support/renderApp';

import {
  listRowNames,
  lowerOsc1Sustain,
  openPresetMenu,
  tapBrowserButton,
  tapHeaderButton,
  toggleBrowser,
} from './support/libraryScreens';
import { readStoredPresets, storePresets } from './support/storedPresets';

function openMenuOfStoredPreset(name) {
  const services = createFakeServices();
  storePresets(services.storage, [name]);
  renderApp({ services, size: PHONE_SIZE });
  toggleBrowser();
  tapBrowserButton('User');
  openPresetMenu(name);
  return services;
}

test.each(['My Lead', 'Flöte & <鐘> 🎹'])(
  'acceptance 8: Copy XML and Import of %s create an identical patch with the suffix " 2"',
  async (name) => {
    const { storage } = openMenuOfStoredPreset(name);

    await tapAsyncButton('Copy XML');
    tapBrowserButton('Import');
    await tapAsyncButton('Paste XML');
    tapButton('Save');

    const [original, copy] = readStoredPresets(storage);
    expect(listRowNames()).toEqual([name, `${name} 2`]);
    expect(copy.patch).toEqual(original.patch);
  },
);

test('Export file replaces a slash in the file name but not in the XML', async () => {
  const { files } = openMenuOfStoredPreset('Pad 1/8');

  await tapAsyncButton('Export file');

  expect(files.shareTextFile).toHaveBeenCalledWith(
    'Pad 1-8.xml',
    expect.stringContaining('<name>Pad 1/8</name>'),
  );
});

test('a failed export shows an error', async () => {
  const { files } = openMenuOfStoredPreset('A');
  files.shareTextFile.mockRejectedValue(new Error('simulated write failure'));

  await tapAsyncButton('Export file');

  expect(screen.getByText(/^Couldn’t export the file/)).toBeOnTheScreen();
});

test('a failed copy shows an error', async () => {
  const { clipboard } = openMenuOfStoredPreset('A');
  clipboard.writeText.mockRejectedValue(new Error('simulated clipboard failure'));

  await tapAsyncButton('Copy XML');

  expect(screen.getByText(/^Couldn’t copy/)).toBeOnTheScreen();
});

test('the header’s Copy XML includes unsaved changes', async () => {
  const { clipboard, engine } = renderApp({ size: PHONE_SIZE });
  lowerOsc1Sustain();

  tapHeaderButton('More');
  await tapAsyncButton('Copy XML');

  const sustain = engine.getPatch().values[PARAMETERS.osc[0].env.sustain.address];
  expect(await clipboard.readText()).toContain(`sustain="${sustain}"`);
});
