import { screen } from '@testing-library/react-native';

import { performAccessibilityAction, tapButton } from '@/test/support/gestures';
import {
  createPluginServices,
  getMasterKnob,
  renderPlugin,
  resizeViews,
} from '@/test/support/renderPlugin';

const SOUND_METHOD_NAMES = ['setPatch', 'setParameter', 'setHold', 'allNotesOff', 'allSoundOff'];

/** Fails while the preset browser renders its search field. */
function FailingSymbolView({ name }) {
  if (name === 'magnifyingglass') throw new Error(`Cannot draw the symbol "${name}"`);
  return null;
}

/** Edits the master level to 78%, then causes a render error. */
function renderFailedPlugin() {
  const { engine } = renderPlugin(createPluginServices({ SymbolView: FailingSymbolView }));
  performAccessibilityAction(getMasterKnob(), 'decrement');
  SOUND_METHOD_NAMES.forEach((name) => engine[name].mockClear());
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  tapButton('Presets');
  consoleError.mockRestore();
  return engine;
}

test('a render error shows a message', () => {
  renderFailedPlugin();

  expect(screen.getByRole('header', { name: 'The controls stopped working' })).toBeOnTheScreen();
});

test('a render error does not change the sound', () => {
  const engine = renderFailedPlugin();

  expect(SOUND_METHOD_NAMES.filter((name) => engine[name].mock.calls.length > 0)).toEqual([]);
});

test('reloading returns to the panel with the edited sound', () => {
  renderFailedPlugin();

  tapButton('Reload controls');
  resizeViews();

  expect(getMasterKnob()).toHaveAccessibilityValue({ text: '78%' });
});
