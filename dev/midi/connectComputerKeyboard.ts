import type { NoteInput, Subscription } from '@/src/services/SynthEngine';

/** Physical key positions, a semitone apart from C: the A row is white, the row above it black. */
const PIANO_KEY_CODES = [...[...'AWSEDFTGYHUJKOLP'].map((letter) => `Key${letter}`), 'Semicolon'];
const SEMITONE_SHIFTS_BY_CODE: Record<string, number> = { KeyZ: -12, KeyX: 12 };
const MIDDLE_C = 60;
const MIDI_NOTE_COUNT = 128;
const VELOCITY = 100;

function isTypingOrShortcut({ target, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  const isTextField = target instanceof Element && target.matches('input, textarea, select');
  return isTextField || ctrlKey || metaKey || altKey;
}

/** Plays `engine` from the computer keyboard, with A as middle C. Z and X shift the octave. */
export function connectComputerKeyboard(engine: NoteInput): Subscription {
  const notesByCode = new Map<string, number>();
  let lowestNote = MIDDLE_C;

  function pressKey(code: string): void {
    const shiftedNote = lowestNote + (SEMITONE_SHIFTS_BY_CODE[code] ?? 0);
    if (shiftedNote >= 0 && shiftedNote + PIANO_KEY_CODES.length <= MIDI_NOTE_COUNT) {
      lowestNote = shiftedNote;
    }
    if (!PIANO_KEY_CODES.includes(code) || notesByCode.has(code)) return;
    const note = lowestNote + PIANO_KEY_CODES.indexOf(code);
    notesByCode.set(code, note);
    engine.noteOn(note, VELOCITY);
  }

  function releaseKey(code: string): void {
    const note = notesByCode.get(code);
    if (note === undefined) return;
    notesByCode.delete(code);
    engine.noteOff(note);
  }

  function releaseAllKeys(): void {
    for (const code of notesByCode.keys()) releaseKey(code);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    // macOS sends no keyup for a key that is released while Command is down.
    if (event.metaKey) releaseAllKeys();
    if (!event.repeat && !isTypingOrShortcut(event)) pressKey(event.code);
  }

  const controller = new AbortController();
  const listenerOptions = { capture: true, signal: controller.signal };
  window.addEventListener('keydown', handleKeyDown, listenerOptions);
  window.addEventListener('keyup', ({ code }) => releaseKey(code), listenerOptions);
  window.addEventListener('blur', releaseAllKeys, { signal: controller.signal });

  return {
    remove() {
      controller.abort();
      releaseAllKeys();
    },
  };
}
