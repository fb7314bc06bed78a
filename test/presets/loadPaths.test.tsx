import { flattenPatch, INIT_PATCH } from '@/src/patch/flatPatch';
import { createFakeServices } from '@/test/support/fakeServices';
import { tapButton } from '@/test/support/gestures';
import { PHONE_SIZE, renderAppWithPatch } from '@/test/support/renderApp';
import { typeText } from '@/test/support/textEntry';

import { openImportSheet, tapBrowserButton, toggleBrowser } from './support/libraryScreens';
import { openRepository } from './support/storedPresets';

function createLfoPatch(lfoSettings) {
  const [firstLfo, secondLfo] = INIT_PATCH.lfo;
  return { ...INIT_PATCH, lfo: [{ ...firstLfo, ...lfoSettings }, secondLfo] };
}

describe('a 1 Hz sine LFO patch wholly replaces a 10 Hz square one', () => {
  const sinePatch = createLfoPatch({ shape: 'sine', rateHz: 1 });
  let services;

  beforeEach(() => {
    services = createFakeServices();
    renderAppWithPatch(createLfoPatch({ shape: 'square', rateHz: 10 }), {
      services,
      size: PHONE_SIZE,
    });
  });

  test('when loaded from the browser', () => {
    openRepository(services.storage).createPreset({ name: 'Sine', patch: sinePatch });

    toggleBrowser();
    tapBrowserButton('User');
    tapBrowserButton('Sine');

    expect(services.engine.getPatch().values).toEqual(flattenPatch(sinePatch).values);
  });

  test('when imported from XML that omits the default shape', () => {
    openImportSheet();
    typeText('Preset XML', '<preset version="1"><patch><lfo rateHz="1"/></patch></preset>');
    tapButton('Save');

    expect(services.engine.getPatch().values).toEqual(flattenPatch(sinePatch).values);
  });
});
