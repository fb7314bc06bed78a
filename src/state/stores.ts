import type { Services } from '@/src/services/Services';

import { connectKeyboardStore, createKeyboardStore } from './keyboardStore';
import { connectLibraryStore, createLibraryStore } from './library/libraryStore';
import { connectPatchStore, createPatchStore } from './patchStore';
import { connectStandaloneStores, createStandaloneStores } from './standalone/standaloneStores';
import { connectTempoStore, createTempoStore } from './tempoStore';
import { createToastStore } from './toastStore';
import { createValueDialogStore } from './valueDialogStore';

/** The state of one instrument. A host runs several in one JavaScript runtime. */
export function createStores(services: Services) {
  const patchStore = createPatchStore(services.engine);
  const tempoStore = createTempoStore(services.engine);
  const keyboardStore = createKeyboardStore(services.engine);
  const toastStore = createToastStore();
  const valueDialogStore = createValueDialogStore();
  const libraryStore = createLibraryStore({ services, patchStore, toastStore });
  const standaloneStores =
    services.mode === 'standalone' ? createStandaloneStores(services, toastStore) : null;
  return {
    patchStore,
    tempoStore,
    keyboardStore,
    toastStore,
    valueDialogStore,
    libraryStore,
    standaloneStores,
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Starts every subscription of the stores. Returns the function that stops them. */
export function connectStores(
  { standaloneStores, ...stores }: Stores,
  services: Services,
): () => void {
  const disconnectFunctions = [
    connectPatchStore(stores.patchStore, services.engine),
    connectTempoStore(stores.tempoStore, services.engine),
    connectKeyboardStore(stores.keyboardStore, services.engine),
    connectLibraryStore(stores.libraryStore, { services, ...stores }),
  ];
  if (standaloneStores) {
    disconnectFunctions.push(connectStandaloneStores({ ...stores, ...standaloneStores }, services));
  }
  return () => disconnectFunctions.forEach((disconnect) => disconnect());
}
