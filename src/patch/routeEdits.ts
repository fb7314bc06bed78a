import type { FlatPatch } from './flatPatch';
import { PARAMETERS } from './parameterTable';
import { getRouteSlot } from './routes';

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
