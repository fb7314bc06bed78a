import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  CONTROL_CHANGE_STATUS,
  getMessageType,
  MOD_WHEEL_CONTROLLER,
  PITCH_BEND_CENTER,
  PITCH_BEND_STATUS,
  RESET_ALL_CONTROLLER,
} from '@/src/services/midiMessage';
import type { MidiMessage, SynthEngine } from '@/src/services/SynthEngine';

/** What the keyboard strip shows. It outlives the strip, which can be collapsed. */
export interface KeyboardState {
  /** The octave of the lowest key; middle C is in octave 4. */
  lowestOctave: number;
  /** Applies to compact layouts; the others always show the wheels. */
  areWheelsRequested: boolean;
  isHoldOn: boolean;
  /** 0 to 16383. */
  pitchBend: number;
  /** 0 to 127. */
  modWheel: number;
  activeNotes: readonly number[];
  setLowestOctave(lowestOctave: number): void;
  toggleWheels(): void;
  toggleHold(): void;
  /** Updates the wheel positions from a message that the engine has already received. */
  trackMidiMessage(message: MidiMessage): void;
}

type KeyboardStore = StoreApi<KeyboardState>;

export function createKeyboardStore(engine: SynthEngine): KeyboardStore {
  return createStore<KeyboardState>((set, get) => ({
    lowestOctave: 3,
    areWheelsRequested: false,
    isHoldOn: false,
    pitchBend: PITCH_BEND_CENTER,
    modWheel: 0,
    activeNotes: [],

    setLowestOctave: (lowestOctave) => set({ lowestOctave }),

    toggleWheels: () => set({ areWheelsRequested: !get().areWheelsRequested }),

    toggleHold() {
      const isHoldOn = !get().isHoldOn;
      engine.setHold(isHoldOn);
      set({ isHoldOn });
    },

    trackMidiMessage(message) {
      const { data1, data2 } = message;
      const messageType = getMessageType(message);
      if (messageType === PITCH_BEND_STATUS) set({ pitchBend: (data2 << 7) | data1 });
      if (messageType !== CONTROL_CHANGE_STATUS) return;
      if (data1 === MOD_WHEEL_CONTROLLER) set({ modWheel: data2 });
      if (data1 === RESET_ALL_CONTROLLER) {
        set({ modWheel: 0, pitchBend: PITCH_BEND_CENTER });
      }
    },
  }));
}

/** Follows incoming notes and controllers. Returns the disconnect function. */
export function connectKeyboardStore(store: KeyboardStore, engine: SynthEngine): () => void {
  // An earlier view of the same plug-in instance can have left Hold on.
  engine.setHold(store.getState().isHoldOn);
  const subscriptions = [
    engine.addListener('activeNotesChanged', ({ notes }) => store.setState({ activeNotes: notes })),
    engine.addListener('midiMessageReceived', store.getState().trackMidiMessage),
    engine.addListener('midiDisconnected', () => store.setState({ pitchBend: PITCH_BEND_CENTER })),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
