import { listCategories } from '@/src/presets/presetQuery';

import { selectTabPresets } from './librarySelectors';
import type { ActionContext, BrowseActions, LibraryData } from './libraryState';
import { synchronizeLoadedPreset } from './loadedPreset';

export function createBrowseActions(context: ActionContext): BrowseActions {
  const { presetRepository, favoritesRepository, toastStore, get, set } = context;

  function readUserPresets(): Partial<LibraryData> {
    try {
      const { presets, unreadableIds } = presetRepository.listPresets();
      return {
        userPresets: presets,
        unreadablePresetIds: unreadableIds,
        recoverablePresetIds: unreadableIds.filter(presetRepository.hasReadableBackup),
        hasListingFailed: false,
      };
    } catch {
      return { hasListingFailed: true };
    }
  }

  function readFavorites(): Partial<LibraryData> {
    return {
      favoriteIds: favoritesRepository.readFavoriteIds(),
      areFavoritesUnreadable: favoritesRepository.isUnreadable(),
    };
  }

  /** The browser offers only the categories in use, so any other filter would be invisible. */
  function resetUnavailableFilter(): void {
    const { query, updateQuery } = get();
    if (query.filter.kind !== 'category') return;
    const categories = listCategories(selectTabPresets(get()));
    if (!categories.includes(query.filter.category)) updateQuery({ filter: { kind: 'all' } });
  }

  return {
    refreshLibrary() {
      set({ ...readUserPresets(), ...readFavorites() });
      resetUnavailableFilter();
      synchronizeLoadedPreset(context);
    },

    refreshLoadedPreset: () => synchronizeLoadedPreset(context),

    selectTab(tab) {
      set({ tab });
      resetUnavailableFilter();
    },

    updateQuery: (changes) => set({ query: { ...get().query, ...changes } }),

    toggleFavorite(presetId) {
      try {
        favoritesRepository.setFavorite(presetId, !get().favoriteIds.has(presetId));
      } catch {
        toastStore.getState().showToast('error', 'Couldn’t save your favorites. Try again.');
      }
      set(readFavorites());
    },

    openDialog: (dialog) => set({ dialog }),
    closeDialog: () => set({ dialog: null }),
    openImport: (importRequest = {}) => set({ importRequest }),
    closeImport: () => set({ importRequest: null }),
  };
}
