import { screen } from '@testing-library/react-native';

import { INIT_FLAT_PATCH } from '@/src/patch/flatPatch';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { failStorageMethod } from '@/test/support/fakeServices';
import { tapButton, tapElement } from '@/test/support/gestures';
import { PHONE_LANDSCAPE_SIZE, relaunchApp, renderApp } from '@/test/support/renderApp';
import { typeText } from '@/test/support/textEntry';

import {
  getSelectorLabel,
  listRowNames,
  lowerOsc1Sustain,
  openPresetMenu,
  saveWithName,
  tapHeaderButton,
  toggleBrowser,
} from './support/libraryScreens';
import { readStoredPresets } from './support/storedPresets';

let engine, storage;

beforeEach(() => {
  ({ engine, storage } = renderApp({ size: PHONE_LANDSCAPE_SIZE }));
});

function getOsc1Sustain() {
  return engine.getPatch().values[PARAMETERS.osc[0].env.sustain.address];
}

function saveUserPreset(name) {
  tapHeaderButton('Save');
  saveWithName(name);
}

test('acceptance 2: Save on an edited factory preset prompts for a name and lists the copy under User', () => {
  const factorySustain = getOsc1Sustain();
  lowerOsc1Sustain();

  tapHeaderButton('Save');
  expect(screen.getByRole('header', { name: 'Save As' })).toBeOnTheScreen();
  saveWithName('My Choir');
  toggleBrowser();

  expect(screen.getByRole('button', { name: 'User' })).toBeSelected();
  expect(listRowNames()).toEqual(['My Choir']);
  expect(getOsc1Sustain()).toBeLessThan(factorySustain);
  expect(readStoredPresets(storage)[0].patch.osc[0].env.sustain).toBe(getOsc1Sustain());
});

describe('Save As', () => {
  beforeEach(() => tapHeaderButton('Save'));

  test('it stores the chosen category', () => {
    tapButton('Bells');
    saveWithName('Mine');

    expect(readStoredPresets(storage)).toMatchObject([{ name: 'Mine', category: 'Bells' }]);
  });

  test('a name of three spaces is refused with the reason', () => {
    saveWithName('   ');

    expect(screen.getByText('Enter a name. It can’t be blank.')).toBeOnTheScreen();
    expect(readStoredPresets(storage)).toEqual([]);
  });

  test('a failed write shows an error and keeps the typed name', () => {
    failStorageMethod(storage.presets, 'set');

    saveWithName('Mine');

    expect(screen.getByText(/^Couldn’t save the preset/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Mine');
  });

  test('a tap outside the dialog keeps a typed name', () => {
    typeText('Preset name', 'Mine');

    tapElement(screen.getByTestId('backdrop'));

    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Mine');
  });
});

describe('unsaved changes', () => {
  beforeEach(() => {
    saveUserPreset('Mine');
    lowerOsc1Sustain();
  });

  function requestNewPreset() {
    tapHeaderButton('More');
    tapButton('New preset');
  }

  test('Save on a user preset clears the dot without a prompt', () => {
    tapHeaderButton('Save');

    expect(getSelectorLabel()).toBe('Preset: Mine');
  });

  test('a failed Save shows an error and keeps the dot', () => {
    failStorageMethod(storage.presets, 'set');

    tapHeaderButton('Save');

    expect(screen.getByText(/^Couldn’t save the preset/)).toBeOnTheScreen();
    expect(getSelectorLabel()).toBe('Preset: Mine, unsaved changes');
  });

  test('cancelling "Discard changes?" keeps them', () => {
    tapHeaderButton('Next preset');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();

    tapButton('Cancel');

    expect(getSelectorLabel()).toBe('Preset: Mine, unsaved changes');
  });

  test('discarding them for a new preset loads Init', () => {
    requestNewPreset();

    tapButton('Discard');

    expect(getSelectorLabel()).toBe('Preset: Init');
    expect(engine.getPatch().values).toEqual(INIT_FLAT_PATCH.values);
  });

  test('a relaunch restores them with their dot', () => {
    const relaunched = relaunchApp({ storage }, { size: PHONE_LANDSCAPE_SIZE });

    expect(relaunched.engine.getPatch().values).toEqual(engine.getPatch().values);
    expect(getSelectorLabel()).toBe('Preset: Mine, unsaved changes');
  });
});

describe('the loaded user preset’s menu', () => {
  beforeEach(() => {
    saveUserPreset('Mine');
    toggleBrowser();
    openPresetMenu('Mine');
  });

  test('Rename changes the row and the header', () => {
    tapButton('Rename');
    saveWithName('Renamed');

    expect(listRowNames()).toEqual(['Renamed']);
    expect(getSelectorLabel()).toBe('Preset: Renamed');
  });

  test('Duplicate adds a copy with the suffix " 2"', () => {
    tapButton('Duplicate');

    expect(listRowNames()).toEqual(['Mine', 'Mine 2']);
  });

  test('cancelling Delete keeps the preset', () => {
    tapButton('Delete');
    tapButton('Cancel');

    expect(listRowNames()).toEqual(['Mine']);
  });

  test('acceptance 12: a confirmed Delete removes the row and keeps the sound, as unsaved', () => {
    const { values } = engine.getPatch();
    engine.setPatch.mockClear();

    tapButton('Delete');
    expect(screen.getByText('Delete “Mine”?')).toBeOnTheScreen();
    tapButton('Delete');

    expect(screen.getByText('No saved presets yet.')).toBeOnTheScreen();
    expect(engine.setPatch).not.toHaveBeenCalled();
    expect(engine.getPatch()).toMatchObject({ values, hasUnsavedChanges: true });
  });
});
