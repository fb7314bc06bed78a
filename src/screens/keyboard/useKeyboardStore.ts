import { useStore } from 'zustand';

import type { KeyboardState } from '@/src/state/keyboardStore';
import { useStores } from '@/src/state/StoresContext';

export function useKeyboardStore<Selection>(
  selector: (state: KeyboardState) => Selection,
): Selection {
  return useStore(useStores().keyboardStore, selector);
}
