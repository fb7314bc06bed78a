import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/src/patch/formulas';
import { clampNumber } from '@/src/utils/numbers';

const MS_PER_MINUTE = 60_000;
const MAX_TAP_INTERVAL_MS = MS_PER_MINUTE / MIN_TEMPO_BPM;
/** One bar of 4/4. */
const AVERAGED_INTERVAL_COUNT = 4;
/** An interval that differs from the mean by more than this fraction starts a new tempo. */
const MAX_INTERVAL_DEVIATION = 0.4;

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns a function that records a tap and returns the tempo in whole BPM, from the second tap. */
export function createTapTempoRecorder(): (timeMs: number) => number | undefined {
  let previousTimeMs = -Infinity;
  let intervalsMs: number[] = [];

  function isSameTempo(intervalMs: number): boolean {
    if (intervalsMs.length === 0) return false;
    return Math.abs(intervalMs / getMean(intervalsMs) - 1) <= MAX_INTERVAL_DEVIATION;
  }

  return function recordTap(timeMs) {
    const intervalMs = timeMs - previousTimeMs;
    previousTimeMs = timeMs;
    if (intervalMs > MAX_TAP_INTERVAL_MS) {
      intervalsMs = [];
      return undefined;
    }
    const earlierIntervalsMs = isSameTempo(intervalMs) ? intervalsMs : [];
    intervalsMs = [...earlierIntervalsMs, intervalMs].slice(-AVERAGED_INTERVAL_COUNT);
    const tempoBpm = Math.round(MS_PER_MINUTE / getMean(intervalsMs));
    return clampNumber(tempoBpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  };
}
