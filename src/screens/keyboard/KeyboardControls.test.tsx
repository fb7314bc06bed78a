import { screen } from '@testing-library/react-native';

import { tapButton, toggleSwitch } from '@/test/support/gestures';
import { renderKeyboard } from '@/test/support/keyboardHarness';
import { PHONE_LANDSCAPE_SIZE, PHONE_SIZE, TABLET_SIZE } from '@/test/support/renderApp';

const getSwitch = (name) => screen.getByRole('switch', { name });

function getKeyRange() {
  const labels = screen.getAllByRole('keyboardkey').map((key) => key.props.accessibilityLabel);
  return [labels[0], labels.at(-1)];
}

function shiftToLimit(buttonName) {
  for (let tapCount = 0; tapCount < 8; tapCount++) tapButton(buttonName);
}

test.each([
  ['tablet', TABLET_SIZE, ['C3', 'C6']],
  ['phone', PHONE_SIZE, ['C3', 'C4']],
  ['phone in landscape', PHONE_LANDSCAPE_SIZE, ['C3', 'E4']],
])('a %s shows as many keys as fit', (_name, size, expectedRange) => {
  renderKeyboard(size);

  expect(getKeyRange()).toEqual(expectedRange);
});

test('Octave up moves the keys by one octave', () => {
  renderKeyboard();

  tapButton('Octave up');

  expect(getKeyRange()).toEqual(['C4', 'C7']);
});

test.each([
  ['Octave down', ['C0', 'C3']],
  ['Octave up', ['C6', 'C9']],
])('%s is disabled at its limit', (name, expectedRange) => {
  renderKeyboard();

  shiftToLimit(name);

  expect(getKeyRange()).toEqual(expectedRange);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a keyboard that widens at the top octave stays within the MIDI range', () => {
  const { showStrip } = renderKeyboard(PHONE_SIZE);
  shiftToLimit('Octave up');

  showStrip(TABLET_SIZE);

  expect(getKeyRange()).toEqual(['C6', 'C9']);
});

test('Hold switches the engine on and off', () => {
  const { engine } = renderKeyboard();

  toggleSwitch('Hold');
  expect(engine.setHold).toHaveBeenLastCalledWith(true);

  toggleSwitch('Hold');
  expect(engine.setHold).toHaveBeenLastCalledWith(false);
});

test('Hold stays on while the keyboard is collapsed', () => {
  const { engine, hideStrip, showStrip } = renderKeyboard();
  toggleSwitch('Hold');

  hideStrip();
  showStrip();

  expect(getSwitch('Hold')).toBeChecked();
  expect(engine.setHold).toHaveBeenLastCalledWith(true);
});

test('Panic silences the engine', () => {
  const { engine } = renderKeyboard();

  tapButton('Panic');

  expect(engine.allSoundOff).toHaveBeenCalledTimes(1);
});

test('on a phone the Wheels switch shows the wheels', () => {
  renderKeyboard(PHONE_SIZE);
  expect(screen.queryAllByRole('adjustable')).toHaveLength(0);

  toggleSwitch('Wheels');

  expect(screen.getAllByRole('adjustable', { name: /wheel$/ })).toHaveLength(2);
});
