import type { Services } from '@/src/services/Services';

import { connectLibraryStore, createLibraryStore } from './library/libraryStore';
import { connectPatchStore, createPatchStore } from './patchStore';
import { connectTempoStore, createTempoStore } from './tempoStore';
import { createToastStore } from './toastStore';

/** The state of one instrument. A host runs several in one JavaScript runtime. */
export function createStores(services: Services) {
  const patchStore = createPatchStore(services.engine);
  const tempoStore = createTempoStore(services.engine);
  const toastStore = createToastStore();
  const libraryStore = createLibraryStore({ services, patchStore, toastStore });
  return { patchStore, tempoStore, toastStore, libraryStore };
}

export type Stores = ReturnType<typeof createStores>;

/** Starts every subscription of the stores. Returns the function that stops them. */
export function connectStores(stores: Stores, services: Services): () => void {
  const disconnectFunctions = [
    connectPatchStore(stores.patchStore, services.engine),
    connectTempoStore(stores.tempoStore, services.engine),
    connectLibraryStore(stores.libraryStore, { services, ...stores }),
  ];
  return () => disconnectFunctions.forEach((disconnect) => disconnect());
}
