import type { Services } from '@/src/services/Services';

import type { PatchStore } from '../patchStore';
import type { TempoStore } from '../tempoStore';
import type { ToastStore } from '../toastStore';
import { connectAnalytics } from './analytics';
import { connectAudioStore, createAudioStore } from './audioStore';
import { connectControllerInput } from './controllerInput';
import { connectKeepAwake } from './keepAwake';
import { connectMidiDeviceStore, createMidiDeviceStore } from './midiDeviceStore';
import { createMidiLearnStore } from './midiLearnStore';
import { connectSettingsStore, createSettingsStore } from './settingsStore';

interface InstrumentStores {
  patchStore: PatchStore;
  tempoStore: TempoStore;
  toastStore: ToastStore;
}

/** The state that a plug-in lacks, because its host owns audio, MIDI and tempo. */
export function createStandaloneStores(services: Services, toastStore: ToastStore) {
  const settingsStore = createSettingsStore(services.storage.preferences, toastStore);
  return {
    settingsStore,
    audioStore: createAudioStore(services.engine),
    midiDeviceStore: createMidiDeviceStore(),
    midiLearnStore: createMidiLearnStore(settingsStore, toastStore),
  };
}

export type StandaloneStores = ReturnType<typeof createStandaloneStores>;

/** Configures the engine, then starts audio. Returns the disconnect function. */
export function connectStandaloneStores(
  stores: StandaloneStores & InstrumentStores,
  services: Services,
): () => void {
  const { engine } = services;
  const disconnectFunctions = [
    connectSettingsStore(stores.settingsStore, engine, stores.tempoStore),
    connectAudioStore(stores.audioStore, engine),
    connectMidiDeviceStore(stores.midiDeviceStore, engine, stores),
    connectControllerInput(engine, stores),
    connectKeepAwake(services),
    connectAnalytics(services, stores),
  ];
  engine.startAudio();
  return () => disconnectFunctions.forEach((disconnect) => disconnect());
}
