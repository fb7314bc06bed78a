import { screen, within } from '@testing-library/react-native';

import { panElement, performAccessibilityAction, tapButton } from '@/test/support/gestures';
import { renderModulationMatrix } from '@/test/support/modulationHarness';
import { reportLayout } from '@/test/support/renderApp';
import { submitNumberEntry } from '@/test/support/textEntry';

const getSlider = () => screen.getByLabelText('Route 1 Amount');

/** Touches a slider whose thumb travels 100 points each way, and drags through `offsets`. */
function dragSlider(...offsets) {
  const track = within(getSlider()).getByTestId('slider-track');
  reportLayout(track, { width: 228, height: 44 });
  panElement(
    track,
    [0, 0, ...offsets].map((offset) => ({ x: 30 + offset, y: 20 })),
  );
}

test('an amount is shown with its effect in the unit of the destination', () => {
  renderModulationMatrix([{ amount: 0.015 }]);

  expect(screen.getByText('+1.5%')).toBeVisible();
  expect(screen.getByText('±18 ct')).toBeVisible();
});

test('touching the track does not move the amount', () => {
  const { getRoutes } = renderModulationMatrix([{ amount: 0.6004 }]);

  dragSlider();

  expect(getRoutes()[0].amount).toBe(0.6004);
});

test('a drag of 12 points from the center sets a subtle vibrato', () => {
  const { getRoutes } = renderModulationMatrix([{}]);

  dragSlider(12);

  expect(getRoutes()[0].amount).toBe(0.014);
});

test('a drag past the end of the track stops at −100%', () => {
  const { getRoutes } = renderModulationMatrix([{ amount: 0.25 }]);

  dragSlider(-400);

  expect(getRoutes()[0].amount).toBe(-1);
});

test('the slider snaps to zero with one haptic', () => {
  const { getRoutes, system } = renderModulationMatrix([{ amount: 0.25 }]);

  dragSlider(-20, -49, -51);

  expect(getRoutes()[0].amount).toBe(0);
  expect(system.playHaptic.mock.calls).toEqual([['light']]);
});

test('each drag is one undo step', () => {
  const { getRoutes } = renderModulationMatrix([{}]);
  dragSlider(20, 50);
  dragSlider(10, 20, 30);

  tapButton('Undo');

  expect(getRoutes()[0].amount).toBe(0.25);
});

test.each([
  ['Increase Route 1 Amount', 0.016],
  ['Decrease Route 1 Amount', 0.014],
])('"%s" steps by 0.1%%', (buttonName, expectedAmount) => {
  const { getRoutes } = renderModulationMatrix([{ amount: 0.015 }]);

  tapButton(buttonName);

  expect(getRoutes()[0].amount).toBe(expectedAmount);
});

test('an exact amount can be typed', () => {
  const { getRoutes } = renderModulationMatrix([{}]);

  tapButton('Route 1 Amount: 0%');
  submitNumberEntry('-58.3');

  expect(getRoutes()[0].amount).toBe(-0.583);
});

test('VoiceOver adjusts the amount and reads its effect', () => {
  renderModulationMatrix([{}]);

  performAccessibilityAction(getSlider(), 'increment');

  expect(getSlider()).toHaveAccessibilityValue({ text: '+1%, ±12 ct' });
});
