import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  beginPan,
  panElement,
  performAccessibilityAction,
  tapButton,
} from '@/test/support/gestures';
import { getBar, getBarPoint, renderPartialEditor } from '@/test/support/partialEditorHarness';

const drawStroke = (...points) => panElement(getBar(1), points);

test.each([16, 32, 64])('%i partials have one bar each', (partialCount) => {
  renderPartialEditor({ partialCount });

  expect(screen.getAllByLabelText(/^Partial \d+$/)).toHaveLength(partialCount);
});

test('a touch sets the level of its bar and selects it', () => {
  const { getLevels } = renderPartialEditor();

  drawStroke(getBarPoint(8, 0.62));

  expect(getLevels().slice(6, 9)).toEqual([0, 0.62, 0]);
  expect(screen.getByLabelText('Partial 8 level: 62%')).toBeVisible();
});

test('a fast stroke skips no bar', () => {
  const { getLevels } = renderPartialEditor({ partialCount: 64 });

  drawStroke(getBarPoint(1, 0.5, 64), getBarPoint(64, 0.5, 64));

  expect(getLevels()).toEqual(Array(64).fill(0.5));
});

test('a stroke past the edges stays within the visible bars and their range', () => {
  const { getLevels } = renderPartialEditor();

  drawStroke(getBarPoint(16, 0.5), getBarPoint(20, 1.5));

  expect(getLevels().slice(15, 17)).toEqual([1, 0]);
});

test('separate touches are not joined', () => {
  const { getLevels } = renderPartialEditor();

  drawStroke(getBarPoint(2, 0.5));
  drawStroke(getBarPoint(4, 0.5));

  expect(getLevels().slice(1, 4)).toEqual([0.5, 0, 0.5]);
});

test('acceptance 4: a level dragged in lo-fi mode snaps to one of 16 steps', () => {
  const { getLevels } = renderPartialEditor({ resolution: 'lofi' });
  const pointer = beginPan(getBar(3), getBarPoint(3, 0));
  const levels = new Set();

  for (let percent = 0; percent <= 100; percent += 2) {
    pointer.moveTo(getBarPoint(3, percent / 100));
    levels.add(getLevels()[2]);
  }

  expect([...levels]).toEqual(Array.from({ length: 16 }, (_, step) => step / 15));
});

test('each lo-fi snap plays one haptic', () => {
  const { system } = renderPartialEditor({ resolution: 'lofi' });

  drawStroke(...[0.4, 0.41, 0.42, 0.46].map((level) => getBarPoint(3, level)));

  expect(system.playHaptic.mock.calls).toEqual([['light'], ['light']]);
});

test('a stroke is one undo step', () => {
  const { getLevels } = renderPartialEditor();
  drawStroke(getBarPoint(2, 0.5));
  const expectedLevels = getLevels();
  drawStroke(getBarPoint(1, 0.2), getBarPoint(9, 0.9), getBarPoint(4, 0.1));

  tapButton('Undo');

  expect(getLevels()).toEqual(expectedLevels);
});

test('a cancelled stroke releases every parameter that it touched', () => {
  const { engine } = renderPartialEditor();
  const pointer = beginPan(getBar(1), getBarPoint(2, 0.5));
  pointer.moveTo(getBarPoint(5, 0.5));

  pointer.cancel();

  expect(engine.endParameterGesture).toHaveBeenCalledTimes(4);
});

test('dragging along the numbers selects a partial and changes no level', () => {
  const { engine } = renderPartialEditor({ partialCount: 64 });
  const axis = within(screen.getByTestId('partial-axis', { hidden: true }));

  panElement(axis.getByText('1', { hidden: true }), [
    getBarPoint(40, 1, 64),
    getBarPoint(47, 1, 64),
  ]);

  expect(screen.getByLabelText('Partial 47 level: 0%')).toBeVisible();
  expect(engine.setParameter).not.toHaveBeenCalled();
});

test('VoiceOver adjusts a bar and reads its level', () => {
  const { getLevels } = renderPartialEditor({ resolution: 'lofi' });

  performAccessibilityAction(getBar(5), 'increment');

  expect(getLevels()[4]).toBe(1 / 15);
  expect(getBar(5)).toHaveAccessibilityValue({ text: '1 of 15' });
});

test('a VoiceOver activation selects a bar and keeps its level', () => {
  renderPartialEditor();

  fireEvent(getBar(5), 'accessibilityTap');

  expect(screen.getByLabelText('Partial 5 level: 0%')).toBeVisible();
});
