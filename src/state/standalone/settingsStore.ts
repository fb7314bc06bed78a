import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/src/services/Services';
import type { SynthEngine } from '@/src/services/SynthEngine';
import {
  createSettingsRepository,
  DEFAULT_SETTINGS,
  type AppSettings,
} from '@/src/storage/settingsRepository';

import type { TempoStore } from '../tempoStore';
import type { ToastStore } from '../toastStore';

interface SettingsState {
  settings: AppSettings;
  /** The stored settings could not be read at launch, so `settings` started from the defaults. */
  wasRecordUnreadable: boolean;
  /** If the write fails, `changes` still apply and the next successful write includes them. */
  updateSettings(changes: Partial<AppSettings>): void;
  setMidiSourceEnabled(deviceId: string, isEnabled: boolean): void;
}

export type SettingsStore = StoreApi<SettingsState>;

const WRITE_FAILURE_MESSAGE = 'Couldn’t keep your settings for the next launch. Free up storage.';

export function isMidiSourceEnabled(settings: AppSettings, deviceId: string): boolean {
  return !settings.disabledMidiSources.includes(deviceId);
}

export function createSettingsStore(
  storage: KeyValueStorage,
  toastStore: ToastStore,
): SettingsStore {
  const repository = createSettingsRepository(storage);
  const storedSettings = repository.read();

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,
    wasRecordUnreadable: !storedSettings && repository.isUnreadable(),

    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      try {
        repository.write(get().settings);
      } catch {
        toastStore.getState().showToast('error', WRITE_FAILURE_MESSAGE);
      }
    },

    setMidiSourceEnabled(deviceId, isEnabled) {
      const otherIds = get().settings.disabledMidiSources.filter((id) => id !== deviceId);
      get().updateSettings({ disabledMidiSources: isEnabled ? otherIds : [...otherIds, deviceId] });
    },
  }));
}

/** Sends every setting to the engine, then each one that changes. Returns the disconnect function. */
export function connectSettingsStore(
  store: SettingsStore,
  engine: SynthEngine,
  tempoStore: TempoStore,
): () => void {
  function applySettings({ settings }: SettingsState, previousState?: SettingsState) {
    const hasChanged = (key: keyof AppSettings) => settings[key] !== previousState?.settings[key];

    if (hasChanged('midiChannel')) engine.setMidiChannel(settings.midiChannel);
    if (hasChanged('bufferFrames')) engine.setBuffer(settings.bufferFrames);
    if (hasChanged('iaaEnabled')) engine.setIaa(settings.iaaEnabled);
    if (hasChanged('disabledMidiSources')) {
      engine.setDisabledMidiSources(settings.disabledMidiSources);
    }
    if (hasChanged('tempoBpm')) {
      engine.setTempo(settings.tempoBpm);
      tempoStore.setState({ tempoBpm: settings.tempoBpm });
    }
  }

  applySettings(store.getState());
  return store.subscribe(applySettings);
}
