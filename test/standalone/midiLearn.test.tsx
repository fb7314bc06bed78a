import { screen } from '@testing-library/react-native';

import { PARAMETERS } from '@/src/patch/parameterTable';
import { emitEngineEvent, receiveControlChange } from '@/test/support/engineEvents';
import { longPressElement, tapButton } from '@/test/support/gestures';
import { relaunchApp, renderApp } from '@/test/support/renderApp';
import {
  createServicesWithSettings,
  KEYBOARD,
  renderSettings,
} from '@/test/support/settingsHarness';
import { advanceTime } from '@/test/support/timers';

const { masterLevel } = PARAMETERS;
const noiseLevel = PARAMETERS.noise.level;

function createServicesWithAssignments(parametersByController) {
  const controllerAssignments = Object.entries(parametersByController).map(
    ([controller, { address }]) => ({ controller: Number(controller), address }),
  );
  return createServicesWithSettings({ controllerAssignments });
}

function renderWithAssignments(parametersByController) {
  return renderApp({ services: createServicesWithAssignments(parametersByController) });
}

function getEngineValue(engine, { address }) {
  return engine.getPatch().values[address];
}

function openKnobDialog(name) {
  longPressElement(screen.getByRole('adjustable', { name }));
}

function startLearning(knobName) {
  openKnobDialog(knobName);
  tapButton('MIDI Learn');
}

describe('the knob dialog', () => {
  test('assigns the first controller that moves', () => {
    const { engine } = renderApp();
    startLearning('Master Level');

    receiveControlChange(engine, 74, 10);
    receiveControlChange(engine, 74, 0);

    expect(screen.getByText('Controlled by CC 74')).toBeOnTheScreen();
    expect(getEngineValue(engine, masterLevel)).toBe(0);
  });

  test('asks for a device until one is connected', () => {
    const { engine } = renderApp();
    startLearning('Master Level');
    expect(screen.getByText('Connect a MIDI device.')).toBeOnTheScreen();

    emitEngineEvent(engine, 'midiDevices', { devices: [KEYBOARD] });

    expect(screen.getByText('Move a knob or fader.')).toBeOnTheScreen();
  });

  test('keeps listening through notes', () => {
    const { engine } = renderApp();
    startLearning('Master Level');

    emitEngineEvent(engine, 'midiMessageReceived', { status: 0x90, data1: 74, data2: 100 });

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test.each([0, 1, 7, 64, 101, 120, 127])('refuses the reserved CC %d', (controller) => {
    const { engine } = renderApp();
    startLearning('Master Level');

    receiveControlChange(engine, controller, 127);

    expect(screen.getByText(new RegExp(`^CC ${controller} is reserved`))).toBeOnTheScreen();
  });

  test.each(['Stop listening', 'Cancel'])('assigns nothing after "%s"', (buttonName) => {
    const { engine } = renderApp();
    startLearning('Master Level');

    tapButton(buttonName);
    receiveControlChange(engine, 74, 10);
    receiveControlChange(engine, 74, 0);

    expect(engine.setParameter).not.toHaveBeenCalled();
  });

  test('clears the assignment of its knob', () => {
    const { engine } = renderWithAssignments({ 74: masterLevel });
    openKnobDialog('Master Level');

    tapButton('Clear assignment');
    receiveControlChange(engine, 74, 0);

    expect(engine.setParameter).not.toHaveBeenCalled();
  });

  test('takes a controller from its previous knob', () => {
    const { engine } = renderWithAssignments({ 74: masterLevel });
    startLearning('Noise Level');

    receiveControlChange(engine, 74, 126);
    receiveControlChange(engine, 74, 127);

    expect(engine.setParameter.mock.calls).toEqual([[noiseLevel.address, 1]]);
  });

  test('names the knob that lost its controller', () => {
    const { engine } = renderWithAssignments({ 74: masterLevel });
    startLearning('Noise Level');
    receiveControlChange(engine, 74, 126);

    tapButton('Cancel');
    expect(screen.getByText('CC 74 no longer controls Master Level')).toBeOnTheScreen();
  });

  test('stores the assignment for the next launch', () => {
    const services = renderApp();
    startLearning('Master Level');
    receiveControlChange(services.engine, 74, 10);

    const { engine } = relaunchApp(services);
    receiveControlChange(engine, 74, 0);

    expect(getEngineValue(engine, masterLevel)).toBe(0);
  });
});

describe('an assigned controller', () => {
  test.each([
    [0, 200],
    [64, 2000],
    [127, 20000],
  ])('at %d sets a logarithmic knob to %d Hz', (controllerValue, expectedHz) => {
    const { lpHz } = PARAMETERS.delay[0];
    const { engine } = renderWithAssignments({ 74: lpHz });

    receiveControlChange(engine, 74, controllerValue);

    expect(getEngineValue(engine, lpHz)).toBe(expectedHz);
  });

  test('centers a bipolar knob at 64', () => {
    const { fine } = PARAMETERS.osc[0];
    const { engine } = renderWithAssignments({ 74: fine });

    receiveControlChange(engine, 74, 127);
    receiveControlChange(engine, 74, 64);

    expect(getEngineValue(engine, fine)).toBe(0);
  });

  test('moves its knob from any channel', () => {
    const { engine } = renderWithAssignments({ 74: masterLevel });

    emitEngineEvent(engine, 'midiMessageReceived', { status: 0xbf, data1: 74, data2: 32 });

    expect(screen.getByRole('adjustable', { name: 'Master Level' })).toHaveAccessibilityValue({
      text: '25%',
    });
  });

  test('makes one undo step per sweep', () => {
    const { engine } = renderWithAssignments({ 74: masterLevel });
    [20, 10, 0].forEach((value) => receiveControlChange(engine, 74, value));
    advanceTime(1000);
    [10, 20, 30].forEach((value) => receiveControlChange(engine, 74, value));

    tapButton('Undo');

    expect(getEngineValue(engine, masterLevel)).toBe(0);
  });
});

describe('the list in Settings', () => {
  function renderList() {
    return renderSettings(createServicesWithAssignments({ 21: noiseLevel, 74: masterLevel }));
  }

  test('has an empty state', () => {
    renderSettings();

    expect(screen.getByText('No controls assigned')).toBeOnTheScreen();
  });

  test('clears one assignment and keeps the other', () => {
    renderList();

    tapButton('Clear Master Level');

    expect(screen.getByText(/^CC \d+$/)).toHaveTextContent('CC 21');
  });

  test('clears all assignments after a confirmation', () => {
    renderList();

    tapButton('Clear all…');
    tapButton('Clear all');

    expect(screen.getByText('No controls assigned')).toBeOnTheScreen();
  });

  test('keeps all assignments when the confirmation is cancelled', () => {
    renderList();

    tapButton('Clear all…');
    tapButton('Cancel');

    expect(screen.getAllByText(/^CC \d+$/)).toHaveLength(2);
  });
});
