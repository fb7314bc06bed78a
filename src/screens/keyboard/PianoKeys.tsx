import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/src/layout/layout';
import { useServices } from '@/src/services/ServicesContext';
import { useStores } from '@/src/state/StoresContext';

import type { KeyShape } from './keyGeometry';
import { PianoKey } from './PianoKey';
import { useKeyGesture } from './useKeyGesture';

const TIMED_NOTE_VELOCITY = 100;
const TIMED_NOTE_DURATION_MS = 700;

interface PianoKeysProps {
  keys: readonly KeyShape[];
  lowestNote: number;
  size: Size;
}

/** The engine's active notes as a shared value, which changes without a render. */
function useActiveNotes() {
  const { keyboardStore } = useStores();
  const activeNotes = useSharedValue(keyboardStore.getState().activeNotes);
  useEffect(() => {
    activeNotes.set(keyboardStore.getState().activeNotes);
    return keyboardStore.subscribe((state, previousState) => {
      if (state.activeNotes !== previousState.activeNotes) activeNotes.set(state.activeNotes);
    });
  }, [keyboardStore, activeNotes]);
  return activeNotes;
}

/** VoiceOver reports an activation and no release, so its notes have a fixed duration. */
function useTimedNotePlayer() {
  const { engine } = useServices();
  const timeoutsByNoteRef = useRef(new Map<number, ReturnType<typeof setTimeout>>());
  return (note: number) => {
    clearTimeout(timeoutsByNoteRef.current.get(note));
    engine.noteOn(note, TIMED_NOTE_VELOCITY);
    const timeout = setTimeout(() => engine.noteOff(note), TIMED_NOTE_DURATION_MS);
    timeoutsByNoteRef.current.set(note, timeout);
  };
}

export function PianoKeys({ keys, lowestNote, size }: PianoKeysProps) {
  const { gesture, keyTouches } = useKeyGesture(keys, lowestNote, size);
  const activeNotes = useActiveNotes();
  const playTimedNote = useTimedNotePlayer();
  const highlightedNotes = useDerivedValue(() => [
    ...activeNotes.get(),
    ...keyTouches.get().map(({ note }) => note),
  ]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        {keys.map((shape) => {
          const note = lowestNote + shape.semitoneOffset;
          return (
            <PianoKey
              key={shape.semitoneOffset}
              shape={shape}
              note={note}
              highlightedNotes={highlightedNotes}
              onAccessibilityTap={() => playTimedNote(note)}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}
