import { formatNumber } from '@/src/patch/formatValue';
import { getLofiStep, MAX_LOFI_STEP } from '@/src/patch/formulas';
import type { Resolution } from '@/src/patch/patch';
import { SEMITONES_PER_OCTAVE } from '@/src/patch/pitch';
import { formatCount } from '@/src/utils/formatCount';

/** Indexed by semitones. */
const INTERVAL_NAMES = [
  '',
  'a semitone',
  'a whole tone',
  'a minor 3rd',
  'a major 3rd',
  'a 4th',
  'a tritone',
  'a 5th',
  'a minor 6th',
  'a major 6th',
  'a minor 7th',
  'a major 7th',
];

/** A partial further than this from an equal-tempered interval is described as approximate. */
const MAX_EXACT_DEVIATION_SEMITONES = 0.2;

/** Names the musical interval between the note and the partial at zero-based `index`. */
export function describePartialInterval(index: number): string {
  if (index === 0) return 'The note itself';
  const exactSemitones = SEMITONES_PER_OCTAVE * Math.log2(index + 1);
  const semitones = Math.round(exactSemitones);
  const octaveCount = Math.floor(semitones / SEMITONES_PER_OCTAVE);
  const octavesText = formatCount(octaveCount, 'octave');
  const intervalText = [octavesText, INTERVAL_NAMES[semitones % SEMITONES_PER_OCTAVE]]
    .filter(Boolean)
    .join(' and ');
  const isExact = Math.abs(exactSemitones - semitones) <= MAX_EXACT_DEVIATION_SEMITONES;
  return isExact ? `${intervalText} up` : `About ${intervalText} up`;
}

export function formatPartialLevel(level: number, resolution: Resolution): string {
  return resolution === 'lofi'
    ? `${getLofiStep(level)} of ${MAX_LOFI_STEP}`
    : formatNumber('percent', level);
}
