import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import type { PresetSummary } from '@/src/presets/preset';
import { findAdjacentPreset, queryPresets, UNFILTERED_QUERY } from '@/src/presets/presetQuery';

import { selectHasUnsavedChanges } from '../patchStore';
import { selectTabPresets } from './librarySelectors';
import type { ActionContext, LoadActions } from './libraryState';
import { applyInitPatch, applyPreset } from './loadedPreset';
import { findPresetOrReport } from './presetLookup';

export function createLoadActions(context: ActionContext): LoadActions {
  const { patchStore, get } = context;

  function requestLoad(load: () => void): void {
    const { dialog } = get();
    // A program change or an incoming file must not replace a typed name, or the sound being saved.
    if (dialog && dialog.kind !== 'discard') return;
    if (selectHasUnsavedChanges(patchStore.getState())) {
      get().openDialog({ kind: 'discard', onDiscard: load });
    } else {
      load();
    }
  }

  function loadPreset(presetId: string): void {
    requestLoad(() => {
      const preset = findPresetOrReport(context, presetId);
      if (preset) applyPreset(context, preset);
    });
  }

  /** The browser's list or, while that is empty, the factory bank. */
  function listSteppablePresets(): PresetSummary[] {
    if (get().tab === 'user') get().refreshLibrary();
    const { query, favoriteIds } = get();
    const listedPresets = queryPresets(selectTabPresets(get()), query, favoriteIds);
    if (listedPresets.length > 0) return listedPresets;
    return queryPresets(FACTORY_PRESETS, { ...query, ...UNFILTERED_QUERY }, favoriteIds);
  }

  return {
    loadPreset,

    loadAdjacentPreset(step) {
      const presets = listSteppablePresets();
      const preset = findAdjacentPreset(presets, patchStore.getState().presetId, step);
      if (preset) loadPreset(preset.id);
    },

    loadProgram(program) {
      const preset = FACTORY_PRESETS.find((factoryPreset) => factoryPreset.program === program);
      if (preset) loadPreset(preset.id);
    },

    loadInitPatch: () => requestLoad(() => applyInitPatch(context)),
  };
}
