import { exportPreset } from '@/src/presets/exportPreset';
import { getExportFileName } from '@/src/presets/naming';
import type { PresetContent } from '@/src/presets/preset';

import type { ActionContext, ShareActions } from './libraryState';
import { getLivePatch } from './loadedPreset';
import { findPresetOrReport } from './presetLookup';

export function createShareActions(context: ActionContext): ShareActions {
  const { clipboard, files } = context.services;
  const { showToast } = context.toastStore.getState();

  async function copyXml(preset: PresetContent): Promise<void> {
    try {
      await clipboard.writeText(exportPreset(preset));
      showToast('success', `Copied “${preset.name}” as XML`);
    } catch {
      showToast('error', 'Couldn’t copy to the clipboard. Try again.');
    }
  }

  return {
    async copyPresetXml(presetId) {
      const preset = findPresetOrReport(context, presetId);
      if (preset) await copyXml(preset);
    },

    copyLivePatchXml: () =>
      copyXml({
        name: context.patchStore.getState().presetName,
        category: context.get().loadedPresetOrigin?.category,
        patch: getLivePatch(context),
      }),

    async exportPresetFile(presetId) {
      const preset = findPresetOrReport(context, presetId);
      if (!preset) return;
      try {
        await files.shareTextFile(getExportFileName(preset.name), exportPreset(preset));
      } catch {
        showToast('error', 'Couldn’t export the file. Try again, or use Copy XML.');
      }
    },
  };
}
