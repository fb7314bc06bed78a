import { createStore, type StoreApi } from 'zustand/vanilla';

import { getParameterName } from '@/src/patch/parameter';
import { PARAMETER_LIST } from '@/src/patch/parameterTable';
import type { AppSettings } from '@/src/storage/settingsRepository';

import type { ToastStore } from '../toastStore';
import { findReservedPurpose } from './reservedControllers';
import type { SettingsStore } from './settingsStore';

interface MidiLearnState {
  /** Non-null while the parameter at `address` waits for a controller. */
  request: { address: number; rejectionMessage?: string } | null;
  startLearning(address: number): void;
  cancelLearning(): void;
  /** Completes `request`, unless `controller` is reserved. Assignments are one-to-one. */
  learnController(controller: number): void;
  clearAssignment(address: number): void;
}

export type MidiLearnStore = StoreApi<MidiLearnState>;

export function findAssignedParameter({ controllerAssignments }: AppSettings, controller: number) {
  const assignment = controllerAssignments.find((candidate) => candidate.controller === controller);
  return assignment && PARAMETER_LIST[assignment.address];
}

export function createMidiLearnStore(
  settingsStore: SettingsStore,
  toastStore: ToastStore,
): MidiLearnStore {
  const { updateSettings } = settingsStore.getState();

  function listAssignmentsExcept(address: number) {
    const { controllerAssignments } = settingsStore.getState().settings;
    return controllerAssignments.filter((assignment) => assignment.address !== address);
  }

  function assignController(controller: number, address: number) {
    const previousParameter = findAssignedParameter(settingsStore.getState().settings, controller);
    if (previousParameter && previousParameter.address !== address) {
      const message = `CC ${controller} no longer controls ${getParameterName(previousParameter)}`;
      toastStore.getState().showToast('info', message);
    }
    const controllerAssignments = listAssignmentsExcept(address)
      .filter((assignment) => assignment.controller !== controller)
      .concat({ controller, address })
      .sort((first, second) => first.controller - second.controller);
    updateSettings({ controllerAssignments });
  }

  return createStore<MidiLearnState>((set, get) => ({
    request: null,
    startLearning: (address) => set({ request: { address } }),
    cancelLearning: () => set({ request: null }),

    learnController(controller) {
      const { request } = get();
      if (!request) return;
      const reservedPurpose = findReservedPurpose(controller);
      if (reservedPurpose) {
        const rejectionMessage = `CC ${controller} is reserved for ${reservedPurpose}.`;
        set({ request: { ...request, rejectionMessage } });
      } else {
        assignController(controller, request.address);
        set({ request: null });
      }
    },

    clearAssignment: (address) =>
      updateSettings({ controllerAssignments: listAssignmentsExcept(address) }),
  }));
}
