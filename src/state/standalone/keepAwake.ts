import type { Services } from '@/src/services/Services';

/** Long enough for a rest between two songs. */
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Keeps the screen awake from a note's start until `IDLE_TIMEOUT_MS` after the last release, since
 * MIDI input does not reset the system's idle timer. Returns the disconnect function.
 */
export function connectKeepAwake({ engine, system }: Services): () => void {
  let isKeptAwake = false;
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;

  function setKeepAwake(isEnabled: boolean) {
    if (isEnabled !== isKeptAwake) system.setKeepAwake(isEnabled);
    isKeptAwake = isEnabled;
  }

  const subscription = engine.addListener('activeNotesChanged', ({ notes }) => {
    clearTimeout(idleTimeout);
    if (notes.length > 0) {
      setKeepAwake(true);
    } else {
      idleTimeout = setTimeout(() => setKeepAwake(false), IDLE_TIMEOUT_MS);
    }
  });

  return () => {
    subscription.remove();
    clearTimeout(idleTimeout);
    setKeepAwake(false);
  };
}
