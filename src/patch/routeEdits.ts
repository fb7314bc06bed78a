import { clampNumber } from '@/src/utils/numbers';

import type { FlatPatch, ParameterValues } from './flatPatch';
import { PARAMETERS, type RouteSlotParameters } from './parameterTable';
import { MAX_ROUTE_COUNT } from './patch';
import { listRoutes } from './routes';

/** Amounts are edited in steps of 0.1%. */
const AMOUNT_STEPS_PER_UNIT = 1000;

export function getRouteSlot(slotIndex: number): RouteSlotParameters {
  const slot = PARAMETERS.routes[slotIndex];
  if (!slot) throw new RangeError(`slotIndex ${slotIndex} is not in [0, ${MAX_ROUTE_COUNT})`);
  return slot;
}

export function listUsedSlotIndices(values: ParameterValues): number[] {
  return listRoutes(values).map(({ slotIndex }) => slotIndex);
}

/** Prefers the slot after the last route, so that a new route appears at the end of the list. */
export function findFreeSlotIndex(usedSlotIndices: readonly number[]): number | undefined {
  const freeIndices = [...PARAMETERS.routes.keys()].filter(
    (index) => !usedSlotIndices.includes(index),
  );
  return freeIndices.find((index) => index > Math.max(...usedSlotIndices)) ?? freeIndices[0];
}

/** Resets one slot to its defaults. An empty `routeId` leaves it disabled. */
function createSlotEdit({ routeIds }: FlatPatch, slotIndex: number, routeId: string) {
  const { enabled, amount, source, destination } = getRouteSlot(slotIndex);
  // The engine applies changes one at a time, so the amount is zeroed before the route is redirected.
  const resetChanges = [amount, source, destination].map(({ address, defaultValue }) => ({
    address,
    value: defaultValue,
  }));
  return {
    changes: [...resetChanges, { address: enabled.address, value: Number(routeId !== '') }],
    routeIds: routeIds.map((id, index) => (index === slotIndex ? routeId : id)),
  };
}

export function createAddRouteEdit(patch: FlatPatch, slotIndex: number, routeId: string) {
  return createSlotEdit(patch, slotIndex, routeId);
}

export function createDeleteRouteEdit(patch: FlatPatch, slotIndex: number) {
  return createSlotEdit(patch, slotIndex, '');
}

function snapAmount(amount: number): number {
  return Math.round(clampNumber(amount, -1, 1) * AMOUNT_STEPS_PER_UNIT) / AMOUNT_STEPS_PER_UNIT;
}

export function stepAmount(amount: number, direction: 1 | -1): number {
  return snapAmount(amount + direction / AMOUNT_STEPS_PER_UNIT);
}

/** `position` is in [-1, 1]. The square law gives the middle third of a slider to amounts under 11%. */
export function convertPositionToAmount(position: number): number {
  return snapAmount(position * Math.abs(position));
}

export function convertAmountToPosition(amount: number): number {
  return Math.sign(amount) * Math.sqrt(Math.abs(amount));
}
