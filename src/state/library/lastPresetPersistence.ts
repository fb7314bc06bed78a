import { flattenPatch } from '@/src/patch/flatPatch';
import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { createLastPresetRepository } from '@/src/storage/lastPresetRepository';

import { selectHasUnsavedChanges } from '../patchStore';
import type { ActionContext, LibraryDependencies } from './libraryState';
import { applyInitPatch, applyPreset, getLivePatch, synchronizeLoadedPreset } from './loadedPreset';
import { findPreset } from './presetLookup';

/** A drag changes the patch on every frame, so the draft is written once edits pause. */
const DRAFT_DEBOUNCE_MS = 400;
/** A sequencer that drives a learned controller never pauses. */
const MAX_DRAFT_DELAY_MS = 10_000;

/** Loads the draft, or else the last preset, or else factory program 0. */
export function restoreLastPreset(context: ActionContext): void {
  const repository = createLastPresetRepository(context.services.storage.preferences);
  const lastPreset = repository.read();
  context.set({ wasDraftUnreadable: !lastPreset && repository.isUnreadable() });

  if (lastPreset?.draft) {
    const { presetId, presetName, draft } = lastPreset;
    const reference = { presetId, presetName, savedValues: null };
    context.patchStore.getState().loadPatch(flattenPatch(draft), reference);
    synchronizeLoadedPreset(context);
  } else if (lastPreset?.presetId === '') {
    applyInitPatch(context);
  } else {
    const preset =
      findPreset(context, lastPreset?.presetId ?? '') ??
      findPreset(context, FACTORY_PRESETS[0]?.id ?? '');
    if (preset) applyPreset(context, preset);
  }
}

/** Stores the loaded preset's id and the draft as they change. Returns the disconnect function. */
export function persistLastPreset(dependencies: LibraryDependencies): () => void {
  const { services, patchStore, toastStore } = dependencies;
  const repository = createLastPresetRepository(services.storage.preferences);
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimeout: ReturnType<typeof setTimeout> | undefined;
  let hasReportedFailure = false;

  function writeLastPreset(): void {
    clearTimeout(debounceTimeout);
    clearTimeout(maxDelayTimeout);
    maxDelayTimeout = undefined;
    const state = patchStore.getState();
    const draft = selectHasUnsavedChanges(state) ? getLivePatch(dependencies) : undefined;
    try {
      repository.write({ presetId: state.presetId, presetName: state.presetName, draft });
      hasReportedFailure = false;
    } catch {
      if (!draft || hasReportedFailure) return;
      hasReportedFailure = true;
      const message = 'Couldn’t keep your edits for the next launch. Free up storage.';
      toastStore.getState().showToast('error', message);
    }
  }

  const unsubscribe = patchStore.subscribe((state, previousState) => {
    if (state.savedValues !== previousState.savedValues) {
      writeLastPreset();
    } else if (state.patch !== previousState.patch) {
      clearTimeout(debounceTimeout);
      debounceTimeout = setTimeout(writeLastPreset, DRAFT_DEBOUNCE_MS);
      maxDelayTimeout ??= setTimeout(writeLastPreset, MAX_DRAFT_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    if (maxDelayTimeout !== undefined) writeLastPreset();
  };
}
