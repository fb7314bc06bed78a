import { PARAMETERS } from '@/src/patch/parameterTable';
import { connectLibraryStore, createLibraryStore } from '@/src/state/library/libraryStore';
import { connectPatchStore, createPatchStore } from '@/src/state/patchStore';
import { createToastStore } from '@/src/state/toastStore';
import { createFakeServices } from '@/test/support/fakeServices';

/** Starts the library store without screens. Pass an earlier `storage` to simulate a relaunch. */
export function launchLibrary(serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  const patchStore = createPatchStore(services.engine);
  const toastStore = createToastStore();
  const libraryStore = createLibraryStore({ services, patchStore, toastStore });
  connectPatchStore(patchStore, services.engine);
  connectLibraryStore(libraryStore, { services, patchStore, toastStore });

  return {
    ...services,
    getLibrary: libraryStore.getState,
    getPatchState: patchStore.getState,
    getToast: () => toastStore.getState().toast,
    /** Also lets the draft be written, which needs fake timers. */
    setMasterLevel(level) {
      patchStore.getState().setParameter(PARAMETERS.masterLevel.address, level);
      jest.runOnlyPendingTimers();
    },
    getMasterLevel: () => services.engine.getPatch().values[PARAMETERS.masterLevel.address],
  };
}
