import type { UserPreset } from '@/src/presets/preset';
import { UNFILTERED_QUERY } from '@/src/presets/presetQuery';
import { formatCount } from '@/src/utils/formatCount';

import type { ActionContext, WriteActions } from './libraryState';
import { getLivePatch } from './loadedPreset';
import { findPresetOrReport } from './presetLookup';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save the preset. Free up storage and try again.';
const CONFLICT_MESSAGE = 'This preset was changed or deleted elsewhere. Save yours as a new one.';

export function createWriteActions(context: ActionContext): WriteActions {
  const { services, patchStore, toastStore, presetRepository, get, set } = context;
  const { playHaptic } = services.system;
  const { showToast } = toastStore.getState();

  /** Returns false if `write` throws. Otherwise shows the message that it returns. */
  function attemptWrite(write: () => string): boolean {
    try {
      showToast('success', write());
      playHaptic('success');
      return true;
    } catch {
      playHaptic('error');
      return false;
    } finally {
      get().refreshLibrary();
    }
  }

  function isUserPresetLoaded(): boolean {
    return get().loadedPresetOrigin?.tab === 'user';
  }

  function markLivePatchSaved({ id, name }: UserPreset): void {
    const { patch, updatePresetReference } = patchStore.getState();
    updatePresetReference({ presetId: id, presetName: name, savedValues: patch.values });
  }

  function revealUserPreset({ id }: UserPreset): void {
    set({ tab: 'user', query: { ...get().query, ...UNFILTERED_QUERY }, focusedPresetId: id });
  }

  return {
    savePreset() {
      const wasUserPresetLoaded = isUserPresetLoaded();
      get().refreshLoadedPreset();
      if (!isUserPresetLoaded()) {
        if (wasUserPresetLoaded) showToast('info', CONFLICT_MESSAGE);
        get().openDialog({ kind: 'saveAs' });
        return;
      }
      const isSaved = attemptWrite(() => {
        const { presetId } = patchStore.getState();
        const preset = presetRepository.updatePreset(presetId, { patch: getLivePatch(context) });
        markLivePatchSaved(preset);
        return `Saved “${preset.name}”`;
      });
      if (!isSaved) showToast('error', SAVE_FAILURE_MESSAGE);
    },

    savePresetAs: (label) =>
      attemptWrite(() => {
        const preset = presetRepository.createPreset({ ...label, patch: getLivePatch(context) });
        markLivePatchSaved(preset);
        revealUserPreset(preset);
        return `Saved “${preset.name}”`;
      }),

    saveImportedPreset: (content) =>
      attemptWrite(() => {
        const preset = presetRepository.createPreset(content);
        revealUserPreset(preset);
        get().loadPreset(preset.id);
        return `Imported “${preset.name}”`;
      }),

    renamePreset: (presetId, label) =>
      attemptWrite(() => {
        const preset = presetRepository.updatePreset(presetId, label);
        set({ focusedPresetId: presetId });
        return `Renamed to “${preset.name}”`;
      }),

    duplicatePreset(presetId) {
      const original = findPresetOrReport(context, presetId);
      if (!original) return;
      const isSaved = attemptWrite(() => {
        const preset = presetRepository.createPreset(original);
        revealUserPreset(preset);
        return `Duplicated as “${preset.name}”`;
      });
      if (!isSaved) showToast('error', SAVE_FAILURE_MESSAGE);
    },

    deletePreset({ id, name }) {
      const isDeleted = attemptWrite(() => {
        presetRepository.deletePreset(id);
        return `Deleted “${name}”`;
      });
      if (!isDeleted) showToast('error', `Couldn’t delete “${name}”. Try again.`);
    },

    recoverPresets() {
      const isSaved = attemptWrite(() => {
        const presets = get().recoverablePresetIds.map(presetRepository.recoverPreset);
        presets.forEach(revealUserPreset);
        return `Recovered ${formatCount(presets.length, 'preset')}`;
      });
      if (!isSaved) showToast('error', SAVE_FAILURE_MESSAGE);
    },
  };
}
