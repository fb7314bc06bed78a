import { getOption, type Parameter } from './parameter';
import { isParameter, PARAMETER_LIST, PARAMETERS } from './parameterTable';
import { PATCH_VERSION, type ModRoute, type Patch } from './patch';

/** Numeric parameter values, indexed by address. */
export type ParameterValues = readonly number[];

export interface ParameterChange {
  address: number;
  value: number;
}

/** The form of a patch that the panel edits and the engine plays. Routes occupy fixed slots. */
export interface FlatPatch {
  values: ParameterValues;
  /** The id of the route in each slot; an empty string where none is assigned. */
  routeIds: readonly string[];
}

export const INIT_FLAT_PATCH: FlatPatch = {
  values: PARAMETER_LIST.map((parameter) => parameter.defaultValue),
  routeIds: PARAMETERS.routes.map(() => ''),
};

export function getParameterValue(values: ParameterValues, parameter: Parameter): number {
  return values[parameter.address] ?? parameter.defaultValue;
}

export function areValuesEqual(first: ParameterValues, second: ParameterValues): boolean {
  return (
    first.length === second.length && first.every((value, address) => value === second[address])
  );
}

const { routes: ROUTE_SLOTS, ...FIXED_PARAMETERS } = PARAMETERS;

/** Writes `field` into `values`. `node` is the branch of `PARAMETERS` with the shape of `field`. */
function encodeField(node: object, field: unknown, values: number[]): void {
  if (isParameter(node)) {
    values[node.address] =
      node.kind === 'choice' ? node.options.findIndex((option) => option === field) : Number(field);
    return;
  }
  for (const [key, childNode] of Object.entries(node)) {
    encodeField(childNode, (field as Record<string, unknown>)[key], values);
  }
}

/** The inverse of `encodeField`. */
function decodeField(node: object, values: ParameterValues): unknown {
  if (Array.isArray(node)) {
    return node.map((childNode) => decodeField(childNode, values));
  }
  if (!isParameter(node)) {
    return Object.fromEntries(
      Object.entries(node).map(([key, childNode]) => [key, decodeField(childNode, values)]),
    );
  }
  const value = getParameterValue(values, node);
  switch (node.kind) {
    case 'number':
      return value;
    case 'toggle':
      return value === 1;
    case 'choice':
      return getOption(node, value);
  }
}

export function flattenPatch(patch: Patch): FlatPatch {
  const values = [...INIT_FLAT_PATCH.values];
  encodeField(FIXED_PARAMETERS, patch, values);
  const enabledRoutes = patch.routes.map((route) => ({ ...route, enabled: true }));
  encodeField(ROUTE_SLOTS.slice(0, enabledRoutes.length), enabledRoutes, values);
  return { values, routeIds: ROUTE_SLOTS.map((_, slotIndex) => patch.routes[slotIndex]?.id ?? '') };
}

/** `createUuid` supplies the id of a route that has none, such as one that a host enabled. */
export function unflattenPatch({ values, routeIds }: FlatPatch, createUuid: () => string): Patch {
  const routes = ROUTE_SLOTS.flatMap(({ enabled, ...routeParameters }, slotIndex): ModRoute[] => {
    if (getParameterValue(values, enabled) === 0) return [];
    const routeFields = decodeField(routeParameters, values) as Omit<ModRoute, 'id'>;
    return [{ id: routeIds[slotIndex] || createUuid(), ...routeFields }];
  });
  return { ...decodeFixedFields(values), routes };
}

function decodeFixedFields(values: ParameterValues): Omit<Patch, 'routes'> {
  const fields = decodeField(FIXED_PARAMETERS, values) as Omit<Patch, 'version' | 'routes'>;
  return { version: PATCH_VERSION, ...fields };
}

export const INIT_PATCH: Patch = { ...decodeFixedFields(INIT_FLAT_PATCH.values), routes: [] };
