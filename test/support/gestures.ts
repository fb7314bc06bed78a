import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

/** Returns the nearest gesture named `handlerName`, such as "PanGestureHandler", at or above `element`. */
export function findGesture(element, handlerName) {
  for (let node = element; node; node = node.parent) {
    const gestures = node.props.gesture?.toGestureArray() ?? [];
    const gesture = gestures.find((candidate) => candidate.handlerName === handlerName);
    if (gesture) return gesture;
  }
  throw new Error(`No ${handlerName} is attached at or above the element`);
}

/** Recognizes the element's tap gesture, whatever its tap count. */
export function tapElement(element) {
  act(() => fireGestureHandler(findGesture(element, 'TapGestureHandler')));
}

/** `view` is the result of `within`. */
export function tapButtonIn(view, name) {
  tapElement(view.getByRole('button', { name }));
}

export function tapButton(name) {
  tapButtonIn(screen, name);
}

/** Taps a button whose action awaits a service, such as the clipboard. */
export async function tapAsyncButton(name) {
  tapButton(name);
  await act(async () => {});
}

export function toggleSwitch(name) {
  tapElement(screen.getByRole('switch', { name }));
}

export function longPressElement(element) {
  act(() => fireGestureHandler(findGesture(element, 'LongPressGestureHandler')));
}

/** Puts a finger on the element's pan gesture. Points are relative to the element. */
export function beginPan(element, startPoint = { x: 0, y: 0 }) {
  const { handlerTag } = findGesture(element, 'PanGestureHandler');
  let currentState = State.UNDETERMINED;
  let currentPoint = startPoint;

  function emitEvent(eventName, stateFields) {
    const { x, y } = currentPoint;
    const translation = { translationX: x - startPoint.x, translationY: y - startPoint.y };
    const event = { handlerTag, x, y, absoluteX: x, absoluteY: y, ...translation, ...stateFields };
    act(() => {
      DeviceEventEmitter.emit(eventName, event);
      // Runs the callbacks that worklets scheduled for the JavaScript thread.
      jest.runAllTicks();
    });
  }

  function changeState(state) {
    emitEvent('onGestureHandlerStateChange', { oldState: currentState, state });
    currentState = state;
  }

  changeState(State.BEGAN);
  return {
    moveTo(point) {
      currentPoint = point;
      if (currentState !== State.ACTIVE) changeState(State.ACTIVE);
      emitEvent('onGestureHandlerEvent', { state: State.ACTIVE });
    },
    release: () => changeState(currentState === State.ACTIVE ? State.END : State.FAILED),
    cancel: () => changeState(State.CANCELLED),
  };
}

/** Drags through `points` and lifts. */
export function panElement(element, [startPoint, ...points]) {
  const pointer = beginPan(element, startPoint);
  points.forEach(pointer.moveTo);
  pointer.release();
}

export function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
