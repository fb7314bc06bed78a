import type { StoreApi } from 'zustand/vanilla';

import type { PresetContent, PresetLabel, PresetSummary } from '@/src/presets/preset';
import type { PresetQuery } from '@/src/presets/presetQuery';
import type { Services } from '@/src/services/Services';
import type { FavoritesRepository } from '@/src/storage/favoritesRepository';
import type { PresetRepository } from '@/src/storage/presetRepository';

import type { PatchStore } from '../patchStore';
import type { ToastStore } from '../toastStore';

export type LibraryTab = 'factory' | 'user';

export type LibraryDialog =
  | { kind: 'discard'; onDiscard: () => void }
  | { kind: 'saveAs' }
  | { kind: 'rename'; preset: PresetSummary }
  | { kind: 'delete'; preset: PresetSummary };

export interface ImportRequest {
  /** A document that the system passed to the app. */
  fileUri?: string;
}

export interface LibraryData {
  tab: LibraryTab;
  query: PresetQuery;
  /** Empty until the first `refreshLibrary`, so that launch time is independent of the library's size. */
  userPresets: readonly PresetSummary[];
  favoriteIds: ReadonlySet<string>;
  unreadablePresetIds: readonly string[];
  /** The unreadable presets that have a readable backup. */
  recoverablePresetIds: readonly string[];
  hasListingFailed: boolean;
  areFavoritesUnreadable: boolean;
  wasDraftUnreadable: boolean;
  /** Where the live patch is stored; undefined if it belongs to no preset. */
  loadedPresetOrigin?: { tab: LibraryTab; category?: string };
  /** The preset most recently loaded, created or renamed, which the list scrolls to. */
  focusedPresetId: string;
  dialog: LibraryDialog | null;
  /** Non-null while the import sheet is open. */
  importRequest: ImportRequest | null;
}

export interface BrowseActions {
  /** Reads the storage again; other processes write to it too. */
  refreshLibrary(): void;
  /** The part of `refreshLibrary` that concerns the loaded preset. It reads no other preset. */
  refreshLoadedPreset(): void;
  selectTab(tab: LibraryTab): void;
  updateQuery(changes: Partial<PresetQuery>): void;
  toggleFavorite(presetId: string): void;
  openDialog(dialog: LibraryDialog): void;
  closeDialog(): void;
  openImport(request?: ImportRequest): void;
  closeImport(): void;
}

/** Each asks before it discards unsaved changes, and does nothing under any other dialog. */
export interface LoadActions {
  loadPreset(presetId: string): void;
  /** Steps through the list that the browser shows. */
  loadAdjacentPreset(step: 1 | -1): void;
  loadProgram(program: number): void;
  loadInitPatch(): void;
}

/** A boolean result is false if the write failed, which the calling form then reports. */
export interface WriteActions {
  /** Opens the Save As dialog unless a user preset is loaded. */
  savePreset(): void;
  savePresetAs(label: PresetLabel): boolean;
  saveImportedPreset(content: PresetContent): boolean;
  renamePreset(presetId: string, label: PresetLabel): boolean;
  duplicatePreset(presetId: string): void;
  deletePreset(preset: PresetSummary): void;
  recoverPresets(): void;
}

export interface ShareActions {
  copyPresetXml(presetId: string): Promise<void>;
  /** Copies the sound as it plays, with its unsaved changes. */
  copyLivePatchXml(): Promise<void>;
  exportPresetFile(presetId: string): Promise<void>;
}

export type LibraryState = LibraryData & BrowseActions & LoadActions & WriteActions & ShareActions;

export type LibraryStore = StoreApi<LibraryState>;

export interface LibraryDependencies {
  services: Services;
  patchStore: PatchStore;
  toastStore: ToastStore;
}

export interface ActionContext extends LibraryDependencies {
  presetRepository: PresetRepository;
  favoritesRepository: FavoritesRepository;
  get: LibraryStore['getState'];
  set: LibraryStore['setState'];
}
