import { useStore } from 'zustand';

import { useStores } from '../StoresContext';
import type { LibraryState } from './libraryState';

export function useLibraryStore<Selection>(
  selector: (state: LibraryState) => Selection,
): Selection {
  return useStore(useStores().libraryStore, selector);
}
