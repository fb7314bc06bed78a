import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  kind: 'info' | 'success' | 'error';
  message: string;
}

interface ToastState {
  /** A new toast replaces the current one. */
  toast: Toast | null;
  showToast(kind: Toast['kind'], message: string): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (kind, message) => set({ toast: { kind, message } }),
    dismissToast: () => set({ toast: null }),
  }));
}
