import { convertToDecibels, measureLargestStep, measurePeak } from './level';
import type { Signal } from './signal';

export function expectBetween(actual: number, min: number, max: number): void {
  expect(actual).toBeGreaterThanOrEqual(min);
  expect(actual).toBeLessThanOrEqual(max);
}

export function expectNear(actual: number, expected: number, tolerance: number): void {
  expectBetween(actual, expected - tolerance, expected + tolerance);
}

export function expectWithinDecibels(actual: number, expected: number, toleranceDb: number): void {
  expectNear(convertToDecibels(actual / expected), 0, toleranceDb);
}

/** Every sample is exactly zero. */
export function expectSilence(signal: Signal): void {
  expect(measurePeak(signal)).toBe(0);
}

/** A click is a sample step above twice the largest step of `steadySignals`, on a sine patch. */
export function expectNoClick(signal: Signal, steadySignals: Signal[]): void {
  const largestSteadyStep = Math.max(...steadySignals.map(measureLargestStep));
  expect(largestSteadyStep).toBeGreaterThan(0);
  expect(measureLargestStep(signal)).toBeLessThanOrEqual(2 * largestSteadyStep);
}
