import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioStatus, SynthEngine } from '@/src/services/SynthEngine';

export interface AudioState {
  status: AudioStatus;
  isInterrupted: boolean;
  isRetryPending: boolean;
  /** Consecutive failures of `retryAudio`. The engine's own attempts are not counted. */
  failedRetryCount: number;
  retryAudio(): void;
}

type AudioStore = StoreApi<AudioState>;

export function createAudioStore(engine: SynthEngine): AudioStore {
  return createStore<AudioState>((set) => ({
    status: { state: 'stopped' },
    isInterrupted: false,
    isRetryPending: false,
    failedRetryCount: 0,

    retryAudio() {
      set({ isRetryPending: true });
      engine.startAudio();
    },
  }));
}

/** Follows the audio session. Returns the disconnect function. */
export function connectAudioStore(store: AudioStore, engine: SynthEngine): () => void {
  const subscriptions = [
    engine.addListener('audioStatusChanged', (status) =>
      store.setState(({ isInterrupted, isRetryPending, failedRetryCount }) => ({
        status,
        // The system does not always report the end of an interruption.
        isInterrupted: isInterrupted && status.state !== 'running',
        isRetryPending: false,
        failedRetryCount: status.state === 'failed' ? failedRetryCount + Number(isRetryPending) : 0,
      })),
    ),
    engine.addListener('interrupted', ({ phase }) =>
      store.setState({ isInterrupted: phase === 'began' }),
    ),
  ];
  store.setState({ status: engine.getAudioStatus() });
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
