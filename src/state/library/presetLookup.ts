import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { importPreset } from '@/src/presets/importPreset';
import type { PresetContent } from '@/src/presets/preset';

import type { ActionContext, LibraryTab } from './libraryState';

export interface LibraryPreset extends PresetContent {
  id: string;
  tab: LibraryTab;
}

/** Reads a factory or user preset, and no other. Returns undefined if it is missing or unreadable. */
export function findPreset(
  { services, presetRepository }: ActionContext,
  id: string,
): LibraryPreset | undefined {
  if (id === '') return undefined;
  const factoryPreset = FACTORY_PRESETS.find((preset) => preset.id === id);
  if (factoryPreset) {
    const { preset } = importPreset(factoryPreset.xml, services.system.createUuid);
    return { ...preset, id, tab: 'factory' };
  }
  const userPreset = presetRepository.readPreset(id);
  return userPreset && { ...userPreset, tab: 'user' };
}

/** Like `findPreset`, for a preset that the user chose from a list that may be out of date. */
export function findPresetOrReport(context: ActionContext, id: string): LibraryPreset | undefined {
  const preset = findPreset(context, id);
  if (!preset) {
    context.toastStore.getState().showToast('error', 'That preset was deleted or can’t be read.');
    context.get().refreshLibrary();
  }
  return preset;
}
