import { formatDecimal, formatNumber, formatSignedDecimal } from './formatValue';
import { MOD_DESTINATION_RANGES } from './formulas';
import type { ModDestination, ModRoute } from './patch';
import { CENTS_PER_SEMITONE } from './pitch';
import { getSourceRange } from './routes';

/** `depth` is not negative, and is in the unit of `MOD_DESTINATION_RANGES`. */
function formatDepth(destination: ModDestination, depth: number): string {
  switch (destination) {
    case 'osc1Pitch':
    case 'osc2Pitch':
      return depth < 1
        ? `${formatDecimal(depth * CENTS_PER_SEMITONE, 1)} ct`
        : `${formatDecimal(depth, 2)} st`;
    case 'delay1Time':
    case 'delay2Time':
      return formatNumber('milliseconds', depth);
    case 'lfo1Rate':
    case 'lfo2Rate':
      return formatNumber('hertz', depth);
    case 'osc1Level':
    case 'osc2Level':
    case 'noiseLevel':
    case 'delay1Mix':
    case 'delay2Mix':
    case 'master':
      return formatNumber('percent', depth);
  }
}

export function formatRouteAmount(amount: number): string {
  return `${formatSignedDecimal(amount * 100, 1)}%`;
}

/** The largest effect of a route in its destination's unit: "±18 ct", "up to −30 ms". */
export function formatRouteEffect({ source, destination, amount }: Omit<ModRoute, 'id'>): string {
  if (amount === 0) return 'no effect';
  const depthText = formatDepth(
    destination,
    Math.abs(amount) * MOD_DESTINATION_RANGES[destination],
  );
  const [minSourceValue] = getSourceRange(source);
  return minSourceValue < 0 ? `±${depthText}` : `up to ${amount > 0 ? '+' : '−'}${depthText}`;
}
