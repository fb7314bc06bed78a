import { useStore } from 'zustand';

import type { KeyboardState } from './keyboardStore';
import { useStores } from './StoresContext';

export function useKeyboardStore<Selection>(
  selector: (state: KeyboardState) => Selection,
): Selection {
  return useStore(useStores().keyboardStore, selector);
}

export function useTempoBpm(): number {
  return useStore(useStores().tempoStore, (state) => state.tempoBpm);
}

export function useOpenValueDialog() {
  return useStores().valueDialogStore.getState().openDialog;
}
