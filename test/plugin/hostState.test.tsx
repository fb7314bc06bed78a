import { screen } from '@testing-library/react-native';

import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { emitEngineEvent } from '@/test/support/engineEvents';
import { beginPan, performAccessibilityAction } from '@/test/support/gestures';
import { renderApp } from '@/test/support/renderApp';
import {
  createPluginServices,
  getMasterKnob,
  MASTER_ADDRESS,
  renderPlugin,
  RESTORED_PATCH,
} from '@/test/support/renderPlugin';

function automateMasterLevel(engine, value) {
  emitEngineEvent(engine, 'parametersChanged', { changes: [{ address: MASTER_ADDRESS, value }] });
}

describe('state restored before the view opens', () => {
  test('appears with its values, name and unsaved mark', () => {
    renderPlugin(createPluginServices({ patch: RESTORED_PATCH }));

    expect(getMasterKnob()).toHaveAccessibilityValue({ text: '30%' });
    expect(screen.getByLabelText('Preset: Verse Pad, unsaved changes')).toBeOnTheScreen();
  });

  test('is not replaced by the draft of the standalone app', () => {
    const { storage } = renderApp();
    performAccessibilityAction(getMasterKnob(), 'decrement');
    screen.unmount();

    const { engine } = renderPlugin(createPluginServices({ patch: RESTORED_PATCH, storage }));

    expect(engine.getPatch()).toEqual(RESTORED_PATCH);
  });

  test('is not replaced by the factory preset that it was edited from', () => {
    const [{ id, name }] = FACTORY_PRESETS;
    const patch = { ...RESTORED_PATCH, presetId: id, presetName: name };

    const { engine } = renderPlugin(createPluginServices({ patch }));

    expect(engine.getPatch()).toEqual(patch);
  });
});

test('state restored while the view is open appears without an echo', () => {
  const { engine } = renderPlugin();

  emitEngineEvent(engine, 'patchReplaced', RESTORED_PATCH);

  expect(getMasterKnob()).toHaveAccessibilityValue({ text: '30%' });
  expect(engine.setPatch).not.toHaveBeenCalled();
});

test('a knob follows automation without an echo', () => {
  const { engine } = renderPlugin();

  automateMasterLevel(engine, 0.25);

  expect(getMasterKnob()).toHaveAccessibilityValue({ text: '25%' });
  expect(engine.setParameter).not.toHaveBeenCalled();
});

test('automation adds no undo step', () => {
  const { engine } = renderPlugin();

  automateMasterLevel(engine, 0.25);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a drag sends touch, then its values, then release', () => {
  const { engine } = renderPlugin();
  const calls = [];
  engine.beginParameterGesture.mockImplementation(() => calls.push('touch'));
  engine.setParameter.mockImplementation(() => calls.push('value'));
  engine.endParameterGesture.mockImplementation(() => calls.push('release'));

  const pointer = beginPan(getMasterKnob());
  pointer.moveTo({ x: 0, y: 10 });
  pointer.moveTo({ x: 0, y: 50 });
  pointer.release();

  expect(calls.join(' ')).toMatch(/^touch( value)+ release$/);
});
