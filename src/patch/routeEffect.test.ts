import { formatRouteEffect } from './routeEffect';

test.each([
  ['lfo1', 'osc1Pitch', 0.015, '±18 ct'],
  ['lfo1', 'osc1Pitch', 0.001, '±1.2 ct'],
  ['env2', 'osc2Pitch', -1, 'up to −12 st'],
  ['lfo2', 'delay2Mix', -0.15, '±15%'],
  ['modWheel', 'noiseLevel', 0.6, 'up to +60%'],
  ['keyTrack', 'delay1Time', 0.25, '±25 ms'],
  ['aftertouch', 'lfo1Rate', 0.5, 'up to +10 Hz'],
  ['velocity', 'master', 0, 'no effect'],
])('%s to %s at %d reads "%s"', (source, destination, amount, expectedText) => {
  expect(formatRouteEffect({ source, destination, amount })).toBe(expectedText);
});
