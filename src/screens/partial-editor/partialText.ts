import { formatNumber } from '@/src/patch/formatValue';
import { getLofiStep, MAX_LOFI_STEP } from '@/src/patch/formulas';
import type { Resolution } from '@/src/patch/patch';

const OCTAVE_NAMES = [
  '',
  'one octave',
  'two octaves',
  'three octaves',
  'four octaves',
  'five octaves',
  'six octaves',
];

/** Indexed by semitones. */
const INTERVAL_NAMES = [
  '',
  'a semitone',
  'a whole tone',
  'a minor third',
  'a major third',
  'a fourth',
  'a tritone',
  'a fifth',
  'a minor sixth',
  'a major sixth',
  'a minor seventh',
  'a major seventh',
];

/** A partial further than this from an equal-tempered interval is described as approximate. */
const MAX_EXACT_DEVIATION_SEMITONES = 0.2;

/** Names the musical interval between the note and the partial at zero-based `index`. */
export function describePartialInterval(index: number): string {
  if (index === 0) return 'The note itself';
  const exactSemitones = 12 * Math.log2(index + 1);
  const semitones = Math.round(exactSemitones);
  const interval = [OCTAVE_NAMES[Math.floor(semitones / 12)], INTERVAL_NAMES[semitones % 12]]
    .filter(Boolean)
    .join(' and ');
  const isExact = Math.abs(exactSemitones - semitones) <= MAX_EXACT_DEVIATION_SEMITONES;
  const subject = isExact
    ? interval.charAt(0).toUpperCase() + interval.slice(1)
    : `About ${interval}`;
  return `${subject} above the note`;
}

export function formatPartialLevel(level: number, resolution: Resolution): string {
  return resolution === 'lofi'
    ? `${getLofiStep(level)} of ${MAX_LOFI_STEP}`
    : formatNumber('percent', level);
}
