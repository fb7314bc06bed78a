import { fireEvent, screen, within } from '@testing-library/react-native';

import { readEnginePatch } from '@/test/support/fakeEngine';
import { tapButton, tapElement } from '@/test/support/gestures';
import { getBar, renderPartialEditor } from '@/test/support/partialEditorHarness';
import { PHONE_LANDSCAPE_SIZE, PHONE_SIZE, reportLayout } from '@/test/support/renderApp';
import { submitNumberEntry } from '@/test/support/textEntry';

const HALF_LEVELS = Array(64).fill(0.5);
const PHONE = { size: PHONE_SIZE, cardSize: { width: 369, height: 510 } };
const PHONE_LANDSCAPE = { size: PHONE_LANDSCAPE_SIZE, cardSize: { width: 710, height: 215 } };
const SMALLEST_WINDOW = {
  size: { width: 375, height: 260 },
  cardSize: { width: 351, height: 204 },
};

/** The panel under the editor has controls with the same labels. */
function tapEditorControl(label) {
  tapElement(within(screen.getByTestId('partial-editor')).getByLabelText(label));
}

test.each([
  ['Clear', [0, 0, 0, 0, 0]],
  ['Sawtooth', [1, 1 / 2, 1 / 3, 1 / 4, 1 / 5]],
  ['Square', [1, 0, 1 / 3, 0, 1 / 5]],
])('%s sets the levels', (label, expectedLevels) => {
  const { getLevels } = renderPartialEditor({ partials: HALF_LEVELS });

  tapEditorControl(label);

  expect(getLevels().slice(0, 5)).toEqual(expectedLevels);
});

test('levels above the partial count are kept', () => {
  const { getLevels } = renderPartialEditor({ partials: HALF_LEVELS });

  ['Clear', 'Sawtooth', 'Square', 'Randomize'].forEach(tapEditorControl);

  expect(getLevels().slice(16)).toEqual(HALF_LEVELS.slice(16));
});

test('each Randomize is a new spectrum', () => {
  const { getLevels } = renderPartialEditor();
  tapEditorControl('Randomize');
  const firstLevels = getLevels();

  tapEditorControl('Randomize');
  expect(getLevels()).not.toEqual(firstLevels);
});

test('each Randomize is one undo step', () => {
  const { getLevels } = renderPartialEditor();
  tapEditorControl('Randomize');
  const firstLevels = getLevels();
  tapEditorControl('Randomize');

  tapButton('Undo');
  expect(getLevels()).toEqual(firstLevels);
});

test('Copy gives the other oscillator the levels and the partial count, and nothing else', () => {
  const spectrum = { partials: HALF_LEVELS, partialCount: 32 };
  const { engine } = renderPartialEditor({ ...spectrum, resolution: 'lofi', coarse: 12 });
  const previousOscillator = readEnginePatch(engine).osc[1];

  tapEditorControl('Copy to Osc 2');

  expect(readEnginePatch(engine).osc[1]).toEqual({ ...previousOscillator, ...spectrum });
});

test('Copy is confirmed by a toast', () => {
  renderPartialEditor();

  tapEditorControl('Copy to Osc 2');

  expect(screen.getByText('Copied to Osc 2')).toBeOnTheScreen();
});

test('after a switch of oscillator, edits go to that oscillator', () => {
  const { getLevels } = renderPartialEditor();

  tapEditorControl('Oscillator: Osc 2');
  tapEditorControl('Sawtooth');

  expect([getLevels(0)[1], getLevels(1)[1]]).toEqual([0, 0.5]);
});

test('an oscillator that is off says so until it is turned on', () => {
  renderPartialEditor({}, { initialUrl: '/partials?oscillatorIndex=1' });
  expect(screen.getByText('Osc 2 is off. Turn it on to hear it.')).toBeVisible();

  tapEditorControl('Osc 2 Power');

  expect(screen.queryByText(/is off/)).toBeNull();
});

test('an empty spectrum says how to draw one', () => {
  renderPartialEditor();

  tapEditorControl('Clear');

  expect(screen.getByText('Drag across the bars to draw a sound.')).toBeVisible();
});

test('the waveform follows the levels', () => {
  renderPartialEditor();
  const waveform = screen.getByLabelText('Osc 1 waveform');
  reportLayout(waveform, { width: 200, height: 100 });
  const getPath = () => waveform.find((node) => node.props.d !== undefined).props.d;
  const sinePath = getPath();

  tapEditorControl('Square');

  expect(getPath()).not.toBe(sinePath);
});

test.each([
  ['modern', 0.99],
  ['lofi', 14 / 15],
])('a step button moves a %s level by one step', (resolution, expectedLevel) => {
  const { getLevels } = renderPartialEditor({ resolution });

  tapEditorControl('Decrease level');

  expect(getLevels()[0]).toBe(expectedLevel);
});

test('step buttons are disabled at their limits', () => {
  renderPartialEditor();

  expect(screen.getByLabelText('Increase level')).toBeDisabled();
  expect(screen.getByLabelText('Previous partial')).toBeDisabled();
});

test('on a phone, any one of 64 partials can be set exactly', () => {
  const { getLevels } = renderPartialEditor({ partialCount: 64 }, PHONE);
  fireEvent(getBar(46), 'accessibilityTap');
  tapEditorControl('Next partial');

  tapEditorControl('Partial 47 level: 0%');
  submitNumberEntry('12,5');

  expect(getLevels().slice(45, 48)).toEqual([0, 0.125, 0]);
});

test('a lower partial count moves the selection to the last bar', () => {
  renderPartialEditor({ partialCount: 64 });
  fireEvent(getBar(40), 'accessibilityTap');

  tapEditorControl('Osc 1 Partial Count: 16');

  expect(screen.getByLabelText('Partial 16 level: 0%')).toBeVisible();
});

test('switching to lo-fi does not rewrite stored levels', () => {
  const { getLevels } = renderPartialEditor({ partials: HALF_LEVELS });

  tapEditorControl('Osc 1 Resolution: Lo-fi');

  expect(getBar(1)).toHaveAccessibilityValue({ text: '8 of 15' });
  expect(getLevels()).toEqual(HALF_LEVELS);
});

test('the selection survives a rotation', () => {
  renderPartialEditor({}, PHONE);
  tapEditorControl('Next partial');

  reportLayout(screen.getByTestId('partial-editor'), PHONE_LANDSCAPE.cardSize);

  expect(screen.getByLabelText('Partial 2 level: 0%')).toBeVisible();
});

test('on a phone in landscape, Tools applies a spectrum and closes', () => {
  const { getLevels } = renderPartialEditor({}, PHONE_LANDSCAPE);

  tapEditorControl('Tools');
  tapButton('Sawtooth');

  expect(getLevels()[1]).toBe(0.5);
  expect(screen.queryByLabelText('Sawtooth')).toBeNull();
});

test('in the smallest window, Tools also sets the partial count', () => {
  const { engine } = renderPartialEditor({}, SMALLEST_WINDOW);

  tapEditorControl('Tools');
  tapButton('Osc 1 Partial Count: 64');

  expect(readEnginePatch(engine).osc[0].partialCount).toBe(64);
});

test('Done returns to the panel', () => {
  renderPartialEditor();

  tapEditorControl('Done');

  expect(screen.queryByTestId('partial-editor')).toBeNull();
});
