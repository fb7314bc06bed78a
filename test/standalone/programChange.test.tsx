import { screen } from '@testing-library/react-native';

import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { emitEngineEvent } from '@/test/support/engineEvents';
import { performAccessibilityAction, tapButton } from '@/test/support/gestures';
import { renderApp } from '@/test/support/renderApp';

const PROGRAM = 7;
const { name: presetName } = FACTORY_PRESETS.find(({ program }) => program === PROGRAM);

function receiveProgramChange(engine) {
  emitEngineEvent(engine, 'midiMessageReceived', { status: 0xc0, data1: PROGRAM, data2: 0 });
}

test('a program change loads the factory preset with that number', () => {
  const { engine } = renderApp();

  receiveProgramChange(engine);

  expect(screen.getByLabelText(`Preset: ${presetName}`)).toBeOnTheScreen();
});

test('with unsaved edits, a program change waits for "Discard changes?"', () => {
  const { engine } = renderApp();
  performAccessibilityAction(screen.getByRole('adjustable', { name: 'Master Level' }), 'decrement');

  receiveProgramChange(engine);

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(engine.getPatch().hasUnsavedChanges).toBe(true);
  tapButton('Discard');
  expect(engine.getPatch().presetName).toBe(presetName);
});
