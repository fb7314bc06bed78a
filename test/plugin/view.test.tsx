import { screen } from '@testing-library/react-native';

import { emitEngineEvent, receiveControlChange } from '@/test/support/engineEvents';
import { longPressElement, performAccessibilityAction, tapButton } from '@/test/support/gestures';
import { reportLayout } from '@/test/support/renderApp';
import {
  createPluginServices,
  getMasterKnob,
  MASTER_ADDRESS,
  renderPlugin,
} from '@/test/support/renderPlugin';
import { createServicesWithSettings } from '@/test/support/settingsHarness';
import { advanceTime } from '@/test/support/timers';

const STANDALONE_METHOD_NAMES = [
  'setTempo',
  'setBuffer',
  'setIaa',
  'setMidiChannel',
  'setDisabledMidiSources',
  'getMidiDevices',
  'getAudioStatus',
  'startAudio',
];

test('there is no Settings button', () => {
  renderPlugin();

  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

test.each([
  ['Presets', 'Presets'],
  ['Mod', 'Modulation'],
])('the "%s" button opens its screen', (buttonName, title) => {
  renderPlugin();

  tapButton(buttonName);

  expect(screen.getByRole('header', { name: title })).toBeOnTheScreen();
});

test('a partial graph opens the editor for its oscillator', () => {
  renderPlugin();

  tapButton('Edit Osc 2 partials');
  reportLayout(screen.getByTestId('partial-editor'), { width: 1000, height: 480 });

  expect(screen.getByRole('button', { name: 'Oscillator: Osc 2' })).toBeSelected();
});

test('Done returns to the panel', () => {
  renderPlugin();
  tapButton('Mod');

  tapButton('Done');

  expect(getMasterKnob()).toBeOnTheScreen();
});

test('the view calls no engine method that belongs to the host', () => {
  const { engine } = renderPlugin();

  expect(STANDALONE_METHOD_NAMES.filter((name) => engine[name].mock.calls.length > 0)).toEqual([]);
});

test('editing writes no settings, draft or analytics', () => {
  const { storage } = renderPlugin();

  performAccessibilityAction(getMasterKnob(), 'decrement');
  advanceTime(6000);
  screen.unmount();

  expect(storage.preferences.getAllKeys()).toEqual([]);
});

test('playing leaves the screen lock to the host', () => {
  const { engine, system } = renderPlugin();

  emitEngineEvent(engine, 'activeNotesChanged', { notes: [60] });

  expect(system.setKeepAwake).not.toHaveBeenCalled();
});

test('the knob dialog has no MIDI learn', () => {
  renderPlugin();

  longPressElement(getMasterKnob());

  expect(screen.getByLabelText('Value')).toBeOnTheScreen();
  expect(screen.queryByText('MIDI Learn')).toBeNull();
});

test('controller assignments of the standalone app do not apply', () => {
  const controllerAssignments = [{ controller: 74, address: MASTER_ADDRESS }];
  const { storage } = createServicesWithSettings({ controllerAssignments });
  const { engine } = renderPlugin(createPluginServices({ storage }));

  receiveControlChange(engine, 74, 0);

  expect(engine.setParameter).not.toHaveBeenCalled();
});

test.each([
  { width: 1024, height: 700 },
  { width: 560, height: 400 },
])('at $width×$height the tempo follows the host', (size) => {
  const { engine } = renderPlugin(createPluginServices(), size);

  emitEngineEvent(engine, 'tempoChanged', { tempoBpm: 93.46 });

  expect(screen.getByLabelText('Host tempo: 93.5 BPM')).toBeOnTheScreen();
});

test('the smallest window shows the tempo under the preset name', () => {
  const { engine } = renderPlugin(createPluginServices(), { width: 375, height: 260 });

  emitEngineEvent(engine, 'tempoChanged', { tempoBpm: 90 });

  expect(screen.getByText('Host · 90 BPM')).toBeOnTheScreen();
});

test('the tempo is read-only', () => {
  renderPlugin();

  expect(screen.queryByRole('button', { name: /BPM/ })).toBeNull();
});
