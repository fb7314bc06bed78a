import { SEMITONES_PER_OCTAVE } from '@/src/patch/pitch';
import { clampNumber } from '@/src/utils/numbers';

/** As a fraction of a white key's length. */
export const BLACK_KEY_LENGTH = 0.6;
export const MIN_LOWEST_OCTAVE = 0;

const MAX_NOTE = 127;
const MIN_VELOCITY = 24;
const MAX_VELOCITY = 127;
/** The fraction of a key's length from which a touch plays `MAX_VELOCITY`. */
const MAX_VELOCITY_POSITION = 0.9;
/** As a fraction of a white key's width. */
const BLACK_KEY_WIDTH = 0.62;
const NOTE_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
/** By pitch class: the distance of a black key from the gap under it, in white key widths. */
const BLACK_KEY_SHIFTS: Partial<Record<number, number>> = {
  1: -0.06,
  3: 0.06,
  6: -0.08,
  8: 0,
  10: 0.08,
};

/** `left` and `width` are fractions of the keyboard's width. */
export interface KeyShape {
  /** Semitones above the lowest key, which is a C. */
  semitoneOffset: number;
  isBlack: boolean;
  left: number;
  width: number;
}

/** Returns the keys in ascending order of pitch. The last one is white. */
export function createKeyShapes(whiteKeyCount: number): KeyShape[] {
  const keys: KeyShape[] = [];
  let whiteKeyIndex = 0;
  while (whiteKeyIndex < whiteKeyCount) {
    const semitoneOffset = keys.length;
    const shift = BLACK_KEY_SHIFTS[semitoneOffset % SEMITONES_PER_OCTAVE];
    const isBlack = shift !== undefined;
    const left = isBlack ? whiteKeyIndex + shift - BLACK_KEY_WIDTH / 2 : whiteKeyIndex;
    const width = isBlack ? BLACK_KEY_WIDTH : 1;
    keys.push({
      semitoneOffset,
      isBlack,
      left: left / whiteKeyCount,
      width: width / whiteKeyCount,
    });
    if (!isBlack) whiteKeyIndex++;
  }
  return keys;
}

/** `xRatio` and `yRatio` are fractions of the keyboard's size. */
export function findKey(
  keys: readonly KeyShape[],
  xRatio: number,
  yRatio: number,
): KeyShape | undefined {
  'worklet';
  if (yRatio < 0 || yRatio > 1) return undefined;
  const columnKeys = keys.filter(({ left, width }) => xRatio >= left && xRatio <= left + width);
  const blackKey = columnKeys.find((key) => key.isBlack && yRatio <= BLACK_KEY_LENGTH);
  return blackKey ?? columnKeys.find((key) => !key.isBlack);
}

/** Velocity rises toward the front edge of a key. */
export function getTouchVelocity(key: KeyShape, yRatio: number): number {
  'worklet';
  const position = yRatio / (key.isBlack ? BLACK_KEY_LENGTH : 1);
  const strength = clampNumber(position / MAX_VELOCITY_POSITION, 0, 1);
  return Math.round(MIN_VELOCITY + strength * (MAX_VELOCITY - MIN_VELOCITY));
}

/** The MIDI note of the C in `octave`: 60 in octave 4. */
export function getOctaveStartNote(octave: number): number {
  return (octave + 1) * SEMITONES_PER_OCTAVE;
}

function getOctave(note: number): number {
  return Math.floor(note / SEMITONES_PER_OCTAVE) - 1;
}

/** The highest octave from which `keyCount` keys stay within the MIDI range. */
export function getMaxLowestOctave(keyCount: number): number {
  return getOctave(MAX_NOTE - (keyCount - 1));
}

export function formatNote(note: number): string {
  return `${NOTE_NAMES[note % SEMITONES_PER_OCTAVE]}${getOctave(note)}`;
}
