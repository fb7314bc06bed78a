import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import { selectLayout } from '@/src/layout/layout';
import { LayoutContext } from '@/src/layout/LayoutContext';
import { InstrumentProviders } from '@/src/screens/frame/InstrumentProviders';
import { KeyboardStrip } from '@/src/screens/keyboard/KeyboardStrip';

import { createFakeServices } from './fakeServices';
import { findGesture } from './gestures';
import { reportLayout, TABLET_SIZE } from './renderApp';
import { advanceTime } from './timers';

const KEYS_SIZE = { width: 1100, height: 150 };

export function advanceAnimations() {
  advanceTime(200);
}

/** Mounts the keyboard strip alone. `onRender` is called for each later React commit. */
export function renderKeyboard(size = TABLET_SIZE) {
  jest.useFakeTimers();
  const services = createFakeServices();
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <InstrumentProviders services={services}>
      <Profiler id="keyboard" onRender={onRender}>
        {children}
      </Profiler>
    </InstrumentProviders>
  );

  function showStrip(layoutSize = size) {
    screen.rerender(
      <LayoutContext value={selectLayout(layoutSize, 'standalone')}>
        <KeyboardStrip isExpanded={false} status={null} />
      </LayoutContext>,
    );
    reportLayout(screen.getByTestId('piano-keys'), KEYS_SIZE);
    advanceAnimations();
  }

  function hideStrip() {
    screen.rerender(<></>);
    advanceAnimations();
  }

  render(<></>, { wrapper });
  showStrip();
  onRender.mockClear();

  return { ...services, onRender, showStrip, hideStrip };
}

/** A point on the key named `label`; `yRatio` is a fraction of that key's length. */
export function getKeyPoint(label, yRatio = 0.8) {
  const { left, width, height } = Object.assign({}, ...screen.getByLabelText(label).props.style);
  return {
    x: (KEYS_SIZE.width * (parseFloat(left) + parseFloat(width) / 2)) / 100,
    y: (KEYS_SIZE.height * yRatio * parseFloat(height)) / 100,
  };
}

/** Delivers touch events to the keys in the form that gesture-handler gives them on iOS. */
export function createKeyTouches() {
  const touchesById = new Map();
  const stateManager = { activate: jest.fn(), end: jest.fn() };

  function dispatchTouches(callbackName, changedTouches) {
    const [anyKey] = screen.getAllByTestId(/^key-highlight/);
    const { handlers } = findGesture(anyKey, 'ManualGestureHandler');
    const event = { state: State.ACTIVE, changedTouches, numberOfTouches: touchesById.size };
    handlers[callbackName](event, stateManager);
  }

  function pressKey(label, yRatio) {
    // iOS reuses the lowest free id.
    let id = 0;
    while (touchesById.has(id)) id++;
    touchesById.set(id, { id, ...getKeyPoint(label, yRatio) });
    dispatchTouches('onTouchesDown', [touchesById.get(id)]);
    return {
      moveTo(point) {
        touchesById.set(id, { id, ...point });
        dispatchTouches('onTouchesMove', [touchesById.get(id)]);
      },
      release() {
        const touch = touchesById.get(id);
        touchesById.delete(id);
        dispatchTouches('onTouchesUp', [touch]);
      },
    };
  }

  function cancelAll() {
    dispatchTouches('onTouchesCancelled', [...touchesById.values()]);
    touchesById.clear();
  }

  return { pressKey, cancelAll, stateManager };
}

export function getHighlightedNotes() {
  advanceAnimations();
  return screen
    .getAllByTestId(/^key-highlight/)
    .filter((highlight) => getAnimatedStyle(highlight).opacity === 1)
    .map((highlight) => Number(highlight.props.testID.replace('key-highlight-', '')));
}

/** The note of each call to `engine.noteOn` or `engine.noteOff`. */
export function getCalledNotes(mockFunction) {
  return mockFunction.mock.calls.map(([note]) => note);
}
