import {
  areValuesEqual,
  flattenPatch,
  INIT_FLAT_PATCH,
  unflattenPatch,
  type ParameterValues,
} from '@/src/patch/flatPatch';
import type { Patch } from '@/src/patch/patch';
import { INIT_PRESET_NAME } from '@/src/presets/preset';

import type { ActionContext, LibraryDependencies } from './libraryState';
import { findPreset, type LibraryPreset } from './presetLookup';

export function getLivePatch({ patchStore, services }: LibraryDependencies): Patch {
  return unflattenPatch(patchStore.getState().patch, services.system.createUuid);
}

export function applyPreset({ patchStore, set }: ActionContext, preset: LibraryPreset): void {
  const { id, name, tab, category } = preset;
  const patch = flattenPatch(preset.patch);
  const reference = { presetId: id, presetName: name, savedValues: patch.values };
  patchStore.getState().loadPatch(patch, reference);
  set({ loadedPresetOrigin: { tab, category }, focusedPresetId: id });
}

export function applyInitPatch({ patchStore, set }: ActionContext): void {
  const savedValues = INIT_FLAT_PATCH.values;
  const reference = { presetId: '', presetName: INIT_PRESET_NAME, savedValues };
  patchStore.getState().loadPatch(INIT_FLAT_PATCH, reference);
  set({ loadedPresetOrigin: undefined });
}

/** Moves routes to the first slots, as storing a patch does. */
function compactRouteSlots(values: ParameterValues): ParameterValues {
  return flattenPatch(unflattenPatch({ values, routeIds: [] }, () => '')).values;
}

/** Makes the live patch an unsaved one that belongs to no preset, so that Save becomes Save As. */
function detachLivePatch({ patchStore, set }: ActionContext): void {
  const { presetId, updatePresetReference } = patchStore.getState();
  if (presetId !== '') updatePresetReference({ presetId: '', savedValues: null });
  set({ loadedPresetOrigin: undefined });
}

/**
 * Updates the loaded preset's name and unsaved state from storage, where any process may have
 * renamed, overwritten or deleted it. The sound does not change.
 */
export function synchronizeLoadedPreset(context: ActionContext): void {
  const { presetId, savedValues, updatePresetReference } = context.patchStore.getState();
  const preset = findPreset(context, presetId);
  if (!preset) {
    detachLivePatch(context);
    return;
  }

  const storedValues = flattenPatch(preset.patch).values;
  const isUnchanged = savedValues && areValuesEqual(compactRouteSlots(savedValues), storedValues);
  const wasOverwritten = preset.tab === 'user' && savedValues !== null && !isUnchanged;
  if (wasOverwritten) {
    detachLivePatch(context);
    return;
  }

  context.set({ loadedPresetOrigin: { tab: preset.tab, category: preset.category } });
  updatePresetReference({
    presetName: preset.name,
    savedValues: isUnchanged ? savedValues : storedValues,
  });
}
