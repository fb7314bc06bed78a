import { screen } from '@testing-library/react-native';

import version1Record from '@/test/fixtures/version1/settings.json';
import { emitEngineEvent } from '@/test/support/engineEvents';
import { createFakeServices } from '@/test/support/fakeServices';
import { tapButton, toggleSwitch } from '@/test/support/gestures';
import { relaunchApp, renderApp } from '@/test/support/renderApp';
import { createServicesWithSettings, renderSettings } from '@/test/support/settingsHarness';

function failNextWrite({ storage }) {
  jest.spyOn(storage.preferences, 'set').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
}

test.each([
  ['setMidiChannel', 3],
  ['setDisabledMidiSources', ['-1834462201']],
  ['setTempo', 97.5],
  ['setBuffer', 512],
  ['setIaa', false],
])('launch calls %s with the stored value before audio starts', (methodName, expectedValue) => {
  const { engine } = renderApp({ services: createServicesWithSettings(version1Record.data) });

  const [startOrder] = engine.startAudio.mock.invocationCallOrder;
  expect(engine[methodName].mock.calls).toEqual([[expectedValue]]);
  expect(engine[methodName].mock.invocationCallOrder[0]).toBeLessThan(startOrder);
});

test('Done closes Settings', () => {
  renderSettings();

  tapButton('Done');

  expect(screen.queryByRole('header', { name: 'Settings' })).toBeNull();
});

test('Settings shows the app version', () => {
  renderSettings();

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

test('choosing a channel sets the channel filter', () => {
  const { engine } = renderSettings();

  tapButton('Channel: Omni');
  tapButton('16');

  expect(engine.setMidiChannel).toHaveBeenLastCalledWith(16);
  expect(screen.getByRole('button', { name: 'Channel: 16' })).toBeOnTheScreen();
});

test('choosing a buffer size sends it to the engine', () => {
  const { engine } = renderSettings();

  tapButton('Buffer Size: 128');

  expect(engine.setBuffer).toHaveBeenLastCalledWith(128);
});

test('changing one setting does not send the others again', () => {
  const { engine } = renderSettings();

  tapButton('Increase tempo');

  expect(engine.setBuffer).toHaveBeenCalledTimes(1);
});

test('256 frames at 48 kHz show a latency of 5.3 ms', () => {
  renderSettings();

  expect(screen.getByText('5.3 ms')).toBeOnTheScreen();
});

test('the latency is that of the buffer that the system granted', () => {
  const { engine } = renderSettings();

  emitEngineEvent(engine, 'audioStatusChanged', {
    state: 'running',
    sampleRateHz: 44100,
    bufferFrames: 1024,
  });

  expect(screen.getByText('23.2 ms')).toBeOnTheScreen();
  expect(screen.getByText('The system chose 1024 frames.')).toBeOnTheScreen();
});

test('stopped audio shows no latency', () => {
  const { engine } = renderSettings();

  emitEngineEvent(engine, 'audioStatusChanged', { state: 'stopped' });

  expect(screen.getByText('Audio is off')).toBeOnTheScreen();
});

test('the inter-app audio switch reaches the engine', () => {
  const { engine } = renderSettings();

  toggleSwitch('Inter-App Audio');

  expect(engine.setIaa.mock.calls).toEqual([[true], [false]]);
});

test('a changed setting survives a relaunch', () => {
  const services = renderSettings();
  tapButton('Buffer Size: 512');

  const { engine } = relaunchApp(services);

  expect(engine.setBuffer).toHaveBeenCalledWith(512);
});

test('a failed write is reported', () => {
  failNextWrite(renderSettings());

  tapButton('Buffer Size: 512');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t keep your settings/);
});

test('a setting whose write failed is stored by the next write', () => {
  const services = renderSettings();
  failNextWrite(services);
  tapButton('Buffer Size: 512');
  tapButton('Increase tempo');

  const { engine } = relaunchApp(services);

  expect(engine.setBuffer).toHaveBeenCalledWith(512);
});

describe('with a damaged settings record', () => {
  const DAMAGED_JSON = '{"version":1,"data":{"midiCh';

  function renderWithDamagedRecord() {
    const services = createFakeServices();
    services.storage.preferences.set('settings', DAMAGED_JSON);
    return renderSettings(services);
  }

  test('the defaults apply and a notice says so', () => {
    const { engine } = renderWithDamagedRecord();

    expect(engine.setTempo).toHaveBeenCalledWith(120);
    expect(screen.getByText('Your saved settings couldn’t be read')).toBeOnTheScreen();
  });

  test('a change leaves the damaged bytes untouched', () => {
    const { storage } = renderWithDamagedRecord();

    tapButton('Increase tempo');

    expect(storage.preferences.getString('settings')).toBe(DAMAGED_JSON);
  });
});
