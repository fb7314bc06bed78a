import { createStore } from 'zustand/vanilla';

import { UNFILTERED_QUERY } from '@/src/presets/presetQuery';
import { getMessageType, PROGRAM_CHANGE_STATUS } from '@/src/services/midiMessage';
import { createFavoritesRepository } from '@/src/storage/favoritesRepository';
import { createPresetRepository } from '@/src/storage/presetRepository';

import { createBrowseActions } from './browseActions';
import { persistLastPreset, restoreLastPreset } from './lastPresetPersistence';
import type { LibraryData, LibraryDependencies, LibraryState, LibraryStore } from './libraryState';
import { createLoadActions } from './loadActions';
import { createShareActions } from './shareActions';
import { createWriteActions } from './writeActions';

const INITIAL_DATA: LibraryData = {
  tab: 'factory',
  query: { ...UNFILTERED_QUERY, sortOrder: 'name' },
  userPresets: [],
  favoriteIds: new Set(),
  unreadablePresetIds: [],
  recoverablePresetIds: [],
  hasListingFailed: false,
  areFavoritesUnreadable: false,
  wasDraftUnreadable: false,
  focusedPresetId: '',
  dialog: null,
  importRequest: null,
};

/** The standalone app starts with its last patch. A plug-in keeps the one that its host restored. */
export function createLibraryStore(dependencies: LibraryDependencies): LibraryStore {
  const { mode, storage, system } = dependencies.services;
  const sharedContext = {
    ...dependencies,
    presetRepository: createPresetRepository(storage, system.createUuid),
    favoritesRepository: createFavoritesRepository(storage.preferences),
  };
  const store = createStore<LibraryState>((set, get) => {
    const context = { ...sharedContext, set, get };
    return {
      ...INITIAL_DATA,
      ...createBrowseActions(context),
      ...createLoadActions(context),
      ...createWriteActions(context),
      ...createShareActions(context),
    };
  });

  if (mode === 'standalone') {
    restoreLastPreset({ ...sharedContext, set: store.setState, get: store.getState });
  } else {
    store.getState().refreshLoadedPreset();
  }
  store.setState(({ loadedPresetOrigin }) => ({
    tab: loadedPresetOrigin?.tab ?? 'factory',
    focusedPresetId: dependencies.patchStore.getState().presetId,
  }));
  return store;
}

/** Call after `connectPatchStore`, whose listeners must run first. Returns the disconnect function. */
export function connectLibraryStore(
  store: LibraryStore,
  dependencies: LibraryDependencies,
): () => void {
  const { mode, engine } = dependencies.services;
  const { loadProgram, refreshLoadedPreset } = store.getState();
  const stopPersisting = mode === 'standalone' ? persistLastPreset(dependencies) : undefined;
  const subscriptions = [
    engine.addListener('patchReplaced', refreshLoadedPreset),
    engine.addListener('midiMessageReceived', (message) => {
      if (getMessageType(message) === PROGRAM_CHANGE_STATUS) loadProgram(message.data1);
    }),
  ];

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    stopPersisting?.();
  };
}
