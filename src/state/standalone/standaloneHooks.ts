import { useStore } from 'zustand';

import type { AppSettings } from '@/src/storage/settingsRepository';

import { useStores } from '../StoresContext';
import { isMidiSourceEnabled } from './settingsStore';
import type { StandaloneStores } from './standaloneStores';

export function useStandaloneStores(): StandaloneStores {
  const { standaloneStores } = useStores();
  if (!standaloneStores) throw new Error('useStandaloneStores requires services.mode "standalone"');
  return standaloneStores;
}

/** Like `useState`, for one stored setting. */
export function useSetting<Key extends keyof AppSettings>(key: Key) {
  const { settingsStore } = useStandaloneStores();
  const value = useStore(settingsStore, ({ settings }) => settings[key]);

  function setValue(newValue: AppSettings[Key]) {
    settingsStore.getState().updateSettings({ [key]: newValue });
  }

  return [value, setValue] as const;
}

/** True while at least one enabled MIDI source is connected. */
export function useHasMidiInput(): boolean {
  const { midiDeviceStore, settingsStore } = useStandaloneStores();
  const { devices } = useStore(midiDeviceStore);
  return useStore(settingsStore, ({ settings }) =>
    devices.some(({ id }) => isMidiSourceEnabled(settings, id)),
  );
}
