import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioStatus, SynthEngine } from '@/src/services/SynthEngine';

export interface AudioState {
  status: AudioStatus;
  isInterrupted: boolean;
  /** The number of consecutive failed starts. */
  failureCount: number;
}

export type AudioStore = StoreApi<AudioState>;

export function createAudioStore(): AudioStore {
  return createStore<AudioState>(() => ({
    status: { state: 'stopped' },
    isInterrupted: false,
    failureCount: 0,
  }));
}

/** Follows the audio session. Returns the disconnect function. */
export function connectAudioStore(store: AudioStore, engine: SynthEngine): () => void {
  const subscriptions = [
    engine.addListener('audioStatusChanged', (status) =>
      store.setState(({ isInterrupted, failureCount }) => ({
        status,
        // The system does not always report the end of an interruption.
        isInterrupted: isInterrupted && status.state !== 'running',
        failureCount: status.state === 'failed' ? failureCount + 1 : 0,
      })),
    ),
    engine.addListener('interrupted', ({ phase }) =>
      store.setState({ isInterrupted: phase === 'began' }),
    ),
  ];
  store.setState({ status: engine.getAudioStatus() });
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
