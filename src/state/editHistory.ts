import type { FlatPatch, ParameterChange } from '@/src/patch/flatPatch';

const MAX_UNDO_STEP_COUNT = 200;

export interface PatchEdit {
  changes: readonly ParameterChange[];
  /** Replaces every route id, for an edit that adds or deletes a route. */
  routeIds?: readonly string[];
}

/**
 * The edit that reverses one step. It holds only the addresses that the step changed, so undo
 * leaves host automation and concurrent gestures alone.
 */
export interface HistoryStep extends PatchEdit {
  gestureId?: symbol;
}

export function applyPatchEdit(patch: FlatPatch, { changes, routeIds }: PatchEdit): FlatPatch {
  const values = [...patch.values];
  for (const { address, value } of changes) values[address] = value;
  return { values, routeIds: routeIds ?? patch.routeIds };
}

/** Returns the edit that restores `patch` after `edit` has been applied to it. */
export function invertPatchEdit(patch: FlatPatch, edit: PatchEdit): PatchEdit {
  return {
    changes: edit.changes.map(({ address, value }) => ({
      address,
      value: patch.values[address] ?? value,
    })),
    routeIds: edit.routeIds && patch.routeIds,
  };
}

/** Pushes `step`, or merges it into the step of the same gesture, keeping the earliest values. */
export function recordStep(
  steps: readonly HistoryStep[],
  step: HistoryStep,
): readonly HistoryStep[] {
  const gestureStep = step.gestureId && steps.find(({ gestureId }) => gestureId === step.gestureId);
  if (!gestureStep) return [...steps, step].slice(-MAX_UNDO_STEP_COUNT);

  const recordedAddresses = new Set(gestureStep.changes.map(({ address }) => address));
  const newChanges = step.changes.filter(({ address }) => !recordedAddresses.has(address));
  const mergedStep = { ...gestureStep, changes: [...gestureStep.changes, ...newChanges] };
  return steps.map((existingStep) => (existingStep === gestureStep ? mergedStep : existingStep));
}
