import { fireEvent } from '@testing-library/react-native';

import { performAccessibilityAction, tapButtonIn } from '@/test/support/gestures';
import {
  createPluginServices,
  getMasterKnob,
  renderPluginViews,
} from '@/test/support/renderPlugin';

function renderTwoInstances() {
  const firstServices = createPluginServices();
  const secondServices = createPluginServices({ storage: firstServices.storage });
  const [firstView, secondView] = renderPluginViews([firstServices, secondServices]);
  return { firstView, secondView, secondEngine: secondServices.engine };
}

test('an edit does not reach the other instance', () => {
  const { firstView, secondView, secondEngine } = renderTwoInstances();

  performAccessibilityAction(getMasterKnob(firstView), 'decrement');

  expect(getMasterKnob(secondView)).toHaveAccessibilityValue({ text: '80%' });
  expect(secondEngine.setParameter).not.toHaveBeenCalled();
});

test('each instance has its own undo history', () => {
  const { firstView, secondView } = renderTwoInstances();

  performAccessibilityAction(getMasterKnob(firstView), 'decrement');

  expect(firstView.getByRole('button', { name: 'Undo' })).toBeEnabled();
  expect(secondView.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test.each([
  ['Mod', 'Modulation'],
  ['Save', 'Save As'],
])('"%s" opens "%s" in its own instance only', (buttonName, title) => {
  const { firstView, secondView } = renderTwoInstances();

  tapButtonIn(secondView, buttonName);

  expect(secondView.getByRole('header', { name: title })).toBeOnTheScreen();
  expect(firstView.queryByRole('header', { name: title })).toBeNull();
});

test('a preset saved in one instance is listed in the other', () => {
  const { firstView, secondView } = renderTwoInstances();
  tapButtonIn(firstView, 'Save');
  fireEvent.changeText(firstView.getByLabelText('Preset name'), 'Shared Pad');
  fireEvent(firstView.getByLabelText('Preset name'), 'submitEditing');

  tapButtonIn(secondView, 'Presets');
  tapButtonIn(secondView, 'User');

  expect(secondView.getByRole('button', { name: 'Shared Pad' })).toBeOnTheScreen();
});
