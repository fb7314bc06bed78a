import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SynthEngine } from '@/src/services/SynthEngine';

/** The tempo in use: the setting in the standalone app, and the host's in the plug-in. */
export type TempoStore = StoreApi<{ tempoBpm: number }>;

export function createTempoStore(engine: SynthEngine): TempoStore {
  return createStore(() => ({ tempoBpm: engine.getTempo() }));
}

/** Follows the host's tempo. Returns the disconnect function. */
export function connectTempoStore(store: TempoStore, engine: SynthEngine): () => void {
  const subscription = engine.addListener('tempoChanged', (event) => store.setState(event));
  return () => subscription.remove();
}
