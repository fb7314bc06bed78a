import { getParameterValue, type ParameterValues } from './flatPatch';
import { MOD_DESTINATION_RANGES } from './formulas';
import { getOption } from './parameter';
import { PARAMETERS, type RouteSlotParameters } from './parameterTable';
import { MAX_ROUTE_COUNT, type ModDestination, type ModRoute, type ModSource } from './patch';

interface SlottedRoute extends Omit<ModRoute, 'id'> {
  slotIndex: number;
}

type NumberRange = readonly [min: number, max: number];

const BIPOLAR_SOURCES: readonly ModSource[] = ['lfo1', 'lfo2', 'keyTrack'];

/** A cache, because every modulated knob lists the routes after each edit. */
const routesByValues = new WeakMap<ParameterValues, readonly SlottedRoute[]>();

/** The routes in the enabled slots, in slot order. */
export function listRoutes(values: ParameterValues): readonly SlottedRoute[] {
  const routes = routesByValues.get(values) ?? decodeRoutes(values);
  routesByValues.set(values, routes);
  return routes;
}

function decodeRoutes(values: ParameterValues): SlottedRoute[] {
  const routes: SlottedRoute[] = [];
  PARAMETERS.routes.forEach((slot, slotIndex) => {
    if (getParameterValue(values, slot.enabled) === 0) return;
    routes.push({
      slotIndex,
      source: getOption(slot.source, getParameterValue(values, slot.source)),
      destination: getOption(slot.destination, getParameterValue(values, slot.destination)),
      amount: getParameterValue(values, slot.amount),
    });
  });
  return routes;
}

export function getRouteSlot(slotIndex: number): RouteSlotParameters {
  const slot = PARAMETERS.routes[slotIndex];
  if (!slot) throw new RangeError(`slotIndex ${slotIndex} is not in [0, ${MAX_ROUTE_COUNT})`);
  return slot;
}

export function listUsedSlotIndices(values: ParameterValues): number[] {
  return listRoutes(values).map(({ slotIndex }) => slotIndex);
}

export function getSourceRange(source: ModSource): NumberRange {
  return BIPOLAR_SOURCES.includes(source) ? [-1, 1] : [0, 1];
}

/** The lowest and highest offset that all routes can add to `destination`, in its own unit. */
export function getModulationOffsets(
  values: ParameterValues,
  destination: ModDestination,
): NumberRange {
  let minOffset = 0;
  let maxOffset = 0;
  for (const route of listRoutes(values)) {
    if (route.destination !== destination) continue;
    const depth = route.amount * MOD_DESTINATION_RANGES[destination];
    const offsets = getSourceRange(route.source).map((sourceValue) => sourceValue * depth);
    minOffset += Math.min(...offsets);
    maxOffset += Math.max(...offsets);
  }
  return [minOffset, maxOffset];
}
