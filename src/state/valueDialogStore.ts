import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChoiceParameter, NumberParameter } from '@/src/patch/parameter';

type ValueDialog =
  | { kind: 'parameter'; parameter: NumberParameter | ChoiceParameter }
  | { kind: 'tempo' }
  | { kind: 'tempoEntry' };

/** The open dialog that sets a value. It outlives its control, which a rotation can remount. */
interface ValueDialogState {
  dialog: ValueDialog | null;
  openDialog(dialog: ValueDialog): void;
  closeDialog(): void;
}

export function createValueDialogStore(): StoreApi<ValueDialogState> {
  return createStore<ValueDialogState>((set) => ({
    dialog: null,
    openDialog: (dialog) => set({ dialog }),
    closeDialog: () => set({ dialog: null }),
  }));
}
