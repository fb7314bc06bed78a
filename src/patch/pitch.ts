export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_SEMITONE = 100;
