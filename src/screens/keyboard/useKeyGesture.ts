import { useCallback, useEffect, useMemo } from 'react';
import { Gesture, State, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Size } from '@/src/layout/layout';
import { useServices } from '@/src/services/ServicesContext';

import { findKey, getTouchVelocity, type KeyShape } from './keyGeometry';

/** A finger on a key. It keeps its `note` when the octave shifts under it. */
interface KeyTouch {
  touchId: number;
  semitoneOffset: number;
  note: number;
}

/** The gesture of the whole key surface. It plays notes on the UI thread. */
export function useKeyGesture(keys: readonly KeyShape[], lowestNote: number, size: Size) {
  const { workletInput } = useServices();
  const keyTouches = useSharedValue<readonly KeyTouch[]>([]);

  /** Stores `nextTouches`, and releases each note that no finger holds any longer. */
  const replaceTouches = useCallback(
    (nextTouches: readonly KeyTouch[]) => {
      'worklet';
      const releasedNotes = new Set(keyTouches.get().map(({ note }) => note));
      nextTouches.forEach(({ note }) => releasedNotes.delete(note));
      releasedNotes.forEach((note) => workletInput.noteOff(note));
      keyTouches.set(nextTouches);
    },
    [keyTouches, workletInput],
  );

  // A view that unmounts under a finger receives no further touch event.
  useEffect(() => () => scheduleOnUI(replaceTouches, []), [replaceTouches]);

  const gesture = useMemo(() => {
    function getOtherTouches(touchId: number) {
      'worklet';
      return keyTouches.get().filter((touch) => touch.touchId !== touchId);
    }

    /** A finger that leaves the surface keeps its note until it lifts. */
    function pressKey({ id: touchId, x, y }: TouchData) {
      'worklet';
      const yRatio = y / size.height;
      const key = findKey(keys, x / size.width, yRatio);
      const previousTouch = keyTouches.get().find((touch) => touch.touchId === touchId);
      if (!key || key.semitoneOffset === previousTouch?.semitoneOffset) return;

      const { semitoneOffset } = key;
      const note = lowestNote + semitoneOffset;
      // The note-on precedes the note-off, so that a slide is legato in the mono modes.
      workletInput.noteOn(note, getTouchVelocity(key, yRatio));
      replaceTouches([...getOtherTouches(touchId), { touchId, semitoneOffset, note }]);
    }

    return Gesture.Manual()
      .onTouchesDown(({ changedTouches, numberOfTouches }, stateManager) => {
        'worklet';
        changedTouches.forEach(pressKey);
        if (numberOfTouches === changedTouches.length) stateManager.activate();
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet';
        changedTouches.forEach(pressKey);
      })
      .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
        'worklet';
        changedTouches.forEach(({ id }) => replaceTouches(getOtherTouches(id)));
        if (numberOfTouches === 0) stateManager.end();
      })
      .onTouchesCancelled(({ state }, stateManager) => {
        'worklet';
        // Cancelling one touch cancels all of them, but on iOS it does not end a manual gesture.
        replaceTouches([]);
        if (state === State.BEGAN || state === State.ACTIVE) stateManager.end();
      });
  }, [keys, keyTouches, lowestNote, replaceTouches, size, workletInput]);

  return { gesture, keyTouches };
}
