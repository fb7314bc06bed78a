import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioStatus, SynthEngine } from '@/src/services/SynthEngine';

import type { ToastStore } from '../toastStore';

export interface AudioState {
  status: AudioStatus;
  isInterrupted: boolean;
}

export type AudioStore = StoreApi<AudioState>;

export function createAudioStore(): AudioStore {
  return createStore<AudioState>(() => ({ status: { state: 'stopped' }, isInterrupted: false }));
}

/** Follows the audio session. Returns the disconnect function. */
export function connectAudioStore(
  store: AudioStore,
  engine: SynthEngine,
  toastStore: ToastStore,
): () => void {
  function handleStatusChange(status: AudioStatus) {
    const { status: previousStatus, isInterrupted } = store.getState();
    // The system does not always report the end of an interruption.
    store.setState({ status, isInterrupted: isInterrupted && status.state !== 'running' });
    // The banner does not change when a retry fails.
    if (status.state === 'failed' && previousStatus.state === 'failed') {
      toastStore.getState().showToast('error', 'Still no audio. Close other audio apps and retry.');
    }
  }

  const subscriptions = [
    engine.addListener('audioStatusChanged', handleStatusChange),
    engine.addListener('interrupted', ({ phase }) =>
      store.setState({ isInterrupted: phase === 'began' }),
    ),
  ];
  store.setState({ status: engine.getAudioStatus() });
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
