import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { emitEngineEvent, receiveControlChange } from '@/test/support/engineEvents';
import { createFakeServices } from '@/test/support/fakeServices';
import { tapAsyncButton, tapButton, toggleSwitch } from '@/test/support/gestures';
import { renderApp } from '@/test/support/renderApp';
import { KEYBOARD, PAD_CONTROLLER, renderSettings } from '@/test/support/settingsHarness';
import { advanceTime } from '@/test/support/timers';

function createServicesWithKeyboard() {
  const services = createFakeServices();
  services.engine.getMidiDevices.mockReturnValue([KEYBOARD]);
  return services;
}

function disconnectKeyboard(engine) {
  emitEngineEvent(engine, 'midiDisconnected', KEYBOARD);
  emitEngineEvent(engine, 'midiDevices', { devices: [] });
}

test('acceptance 10: a disconnect stops all notes and shows a toast naming the device', () => {
  const { engine } = renderApp({ services: createServicesWithKeyboard() });
  emitEngineEvent(engine, 'activeNotesChanged', { notes: [60, 64, 67] });

  disconnectKeyboard(engine);

  expect(engine.allNotesOff).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('alert')).toHaveTextContent('“Stage Keys 61” disconnected');
});

test('the disconnect of a disabled source leaves notes sounding', () => {
  const { engine } = renderSettings(createServicesWithKeyboard());
  toggleSwitch(KEYBOARD.name);

  disconnectKeyboard(engine);

  expect(engine.allNotesOff).not.toHaveBeenCalled();
});

describe('the device list', () => {
  test('has an empty state', () => {
    renderSettings();

    expect(screen.getByText('No MIDI devices')).toBeOnTheScreen();
  });

  test('sends each switch change to the engine', () => {
    const { engine } = renderSettings(createServicesWithKeyboard());

    toggleSwitch(KEYBOARD.name);
    toggleSwitch(KEYBOARD.name);

    expect(engine.setDisabledMidiSources.mock.calls).toEqual([[[]], [[KEYBOARD.id]], [[]]]);
  });

  test('enables a new source while another is disabled', () => {
    const { engine } = renderSettings(createServicesWithKeyboard());
    toggleSwitch(KEYBOARD.name);

    emitEngineEvent(engine, 'midiDevices', { devices: [KEYBOARD, PAD_CONTROLLER] });

    expect(screen.getByRole('switch', { name: PAD_CONTROLLER.name })).toBeChecked();
  });

  test('keeps a source disabled after it reconnects', () => {
    const { engine } = renderSettings(createServicesWithKeyboard());
    toggleSwitch(KEYBOARD.name);

    disconnectKeyboard(engine);
    emitEngineEvent(engine, 'midiDevices', { devices: [KEYBOARD] });

    expect(screen.getByRole('switch', { name: KEYBOARD.name })).not.toBeChecked();
  });
});

describe('the status beside the keyboard', () => {
  test('reports a connected source', () => {
    renderApp({ services: createServicesWithKeyboard() });

    expect(screen.getByRole('button', { name: /MIDI connected/ })).toBeOnTheScreen();
  });

  test('reads "No MIDI" when the only source is disabled', () => {
    renderSettings(createServicesWithKeyboard());

    toggleSwitch(KEYBOARD.name);

    expect(screen.getByText('No MIDI')).toBeOnTheScreen();
  });

  test('flashes for an incoming message', () => {
    const { engine } = renderApp({ services: createServicesWithKeyboard() });
    const getOpacity = () => getAnimatedStyle(screen.getByTestId('midi-activity')).opacity;

    receiveControlChange(engine, 1, 64);

    advanceTime(50);
    expect(getOpacity()).toBeGreaterThan(0);
    advanceTime(500);
    expect(getOpacity()).toBe(0);
  });
});

describe('Bluetooth MIDI', () => {
  test('presents the system pairing dialog, with no notice', async () => {
    const { engine } = renderSettings();

    await tapAsyncButton('Bluetooth MIDI…');

    expect(engine.presentBluetoothPairing).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Bluetooth isn’t allowed')).toBeNull();
  });

  test('shows a notice that opens system settings when permission is refused', async () => {
    const { engine, system } = renderSettings();
    engine.presentBluetoothPairing.mockResolvedValue('permissionDenied');

    await tapAsyncButton('Bluetooth MIDI…');
    expect(screen.getByText('Bluetooth isn’t allowed')).toBeOnTheScreen();
    tapButton('Open Settings');

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('reports a pairing dialog that fails to open', async () => {
    const { engine } = renderSettings();
    engine.presentBluetoothPairing.mockRejectedValue(new Error('No presenting view controller'));

    await tapAsyncButton('Bluetooth MIDI…');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open Bluetooth MIDI/);
  });
});
