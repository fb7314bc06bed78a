import { exportPreset } from '@/src/presets/exportPreset';
import { getExportFileName } from '@/src/presets/naming';

import type { ActionContext, ShareActions } from './libraryState';
import { findPresetOrReport } from './presetLookup';

export function createShareActions(context: ActionContext): ShareActions {
  const { clipboard, files } = context.services;
  const { showToast } = context.toastStore.getState();

  return {
    async copyPresetXml(presetId) {
      const preset = findPresetOrReport(context, presetId);
      if (!preset) return;
      try {
        await clipboard.writeText(exportPreset(preset));
        showToast('success', `Copied “${preset.name}” as XML`);
      } catch {
        showToast('error', 'Couldn’t copy to the clipboard. Try again.');
      }
    },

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
