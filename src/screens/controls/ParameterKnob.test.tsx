import { screen } from '@testing-library/react-native';

import { PARAMETERS } from '@/src/patch/parameterTable';
import { emitEngineEvent } from '@/test/support/engineEvents';
import {
  beginPan,
  longPressElement,
  panElement,
  performAccessibilityAction,
  tapButton,
  tapElement,
} from '@/test/support/gestures';
import { renderAppWithPatch, resizeApp } from '@/test/support/renderApp';
import { submitNumberEntry, typeText } from '@/test/support/textEntry';

const MASTER_ADDRESS = PARAMETERS.masterLevel.address;
const ORIGIN = { x: 0, y: 0 };

const getKnob = (name = 'Master Level') => screen.getByLabelText(name);
const expectKnobText = (text, name) => expect(getKnob(name)).toHaveAccessibilityValue({ text });

function enterValue(name, text) {
  longPressElement(getKnob(name));
  submitNumberEntry(text);
}

let engine;
beforeEach(() => {
  ({ engine } = renderAppWithPatch());
});

describe('dragging', () => {
  test('a drag of two points changes the value', () => {
    beginPan(getKnob()).moveTo({ x: 0, y: -2 });

    expect(engine.setParameter).toHaveBeenLastCalledWith(MASTER_ADDRESS, 0.81);
  });

  test('a finger beside the knob adjusts ten times more finely', () => {
    panElement(getKnob(), [ORIGIN, { x: 80, y: 0 }, { x: 80, y: -6 }]);

    expectKnobText('80.3%');
  });

  test('a knob turns back at once after a drag past its end', () => {
    panElement(getKnob(), [ORIGIN, { x: 0, y: -300 }, { x: 0, y: -280 }]);

    expectKnobText('90%');
  });

  test('a tap that slips slightly changes nothing', () => {
    panElement(getKnob(), [ORIGIN, { x: 0, y: -3 }]);

    expectKnobText('80%');
  });

  test('two knobs turn at once', () => {
    const firstPointer = beginPan(getKnob('Master Level'));
    const secondPointer = beginPan(getKnob('Noise Level'));
    firstPointer.moveTo({ x: 0, y: 20 });
    secondPointer.moveTo({ x: 0, y: -40 });

    expectKnobText('70%', 'Master Level');
    expectKnobText('20%', 'Noise Level');
  });

  test('Undo reverses a whole drag', () => {
    panElement(getKnob(), [ORIGIN, { x: 0, y: 20 }, { x: 0, y: 60 }]);
    tapButton('Undo');

    expectKnobText('80%');
  });

  test('Redo repeats a whole drag', () => {
    panElement(getKnob(), [ORIGIN, { x: 0, y: 20 }, { x: 0, y: 60 }]);
    tapButton('Undo');
    tapButton('Redo');

    expectKnobText('50%');
  });
});

test('a double tap resets the knob', () => {
  panElement(getKnob(), [ORIGIN, { x: 0, y: 60 }]);
  tapElement(getKnob());

  expectKnobText('80%');
});

describe('numeric entry', () => {
  test('the dialog shows the range', () => {
    longPressElement(getKnob('Osc 1 Coarse'));

    expect(screen.getByText('Range: −24 st to +24 st')).toBeOnTheScreen();
  });

  test('a decimal comma is read as a decimal point', () => {
    enterValue('LFO 1 Rate', '0,5');

    expect(engine.setParameter).toHaveBeenLastCalledWith(PARAMETERS.lfo[0].rateHz.address, 0.5);
  });

  test('a number above the range is clamped', () => {
    enterValue('Master Level', '400');

    expectKnobText('100%');
  });

  test('unreadable text is explained and changes nothing', () => {
    enterValue('Master Level', 'loud');

    expect(screen.getByText('“loud” is not a number.')).toBeOnTheScreen();
    expect(engine.setParameter).not.toHaveBeenCalled();
  });

  test('submitting the unchanged text keeps the exact value', () => {
    emitEngineEvent(engine, 'parametersChanged', {
      changes: [{ address: MASTER_ADDRESS, value: 0.123456 }],
    });
    longPressElement(getKnob());
    tapButton('Set');

    expect(engine.setParameter).not.toHaveBeenCalled();
  });

  test.each([
    ['a rotation', () => resizeApp({ width: 834, height: 1150 })],
    ['a tap outside the dialog', () => tapElement(screen.getByTestId('backdrop'))],
  ])('typed text survives %s', (_name, performAction) => {
    longPressElement(getKnob());
    typeText('Value', '42');
    performAction();

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('42');
  });

  test('a synchronized rate is chosen from the list of divisions', () => {
    tapElement(screen.getByLabelText('LFO 1 Sync'));
    longPressElement(getKnob('LFO 1 Division'));
    tapButton('1/8 dot');

    expectKnobText('1/8 dot', 'LFO 1 Division');
  });
});

describe('VoiceOver', () => {
  test('a swipe up increments the value', () => {
    performAccessibilityAction(getKnob('Osc 1 Coarse'), 'increment');

    expectKnobText('+1 st', 'Osc 1 Coarse');
  });

  test('an action opens numeric entry', () => {
    performAccessibilityAction(getKnob(), 'Enter value');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('80');
  });
});
