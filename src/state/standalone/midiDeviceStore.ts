import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MidiDevice, SynthEngine } from '@/src/services/SynthEngine';

import type { ToastStore } from '../toastStore';
import { isMidiSourceEnabled, type SettingsStore } from './settingsStore';

/** The MIDI sources that are connected now, enabled or not. */
type MidiDeviceStore = StoreApi<{ devices: readonly MidiDevice[] }>;

export function createMidiDeviceStore(): MidiDeviceStore {
  return createStore<{ devices: readonly MidiDevice[] }>(() => ({ devices: [] }));
}

/** Follows hot-plugging. Returns the disconnect function. */
export function connectMidiDeviceStore(
  store: MidiDeviceStore,
  engine: SynthEngine,
  { settingsStore, toastStore }: { settingsStore: SettingsStore; toastStore: ToastStore },
): () => void {
  function handleDisconnect({ id, name }: MidiDevice) {
    // A disabled source holds no notes, so its loss must not release those of other sources.
    if (isMidiSourceEnabled(settingsStore.getState().settings, id)) engine.allNotesOff();
    toastStore.getState().showToast('info', `“${name}” disconnected`);
  }

  const subscriptions = [
    engine.addListener('midiDevices', ({ devices }) => store.setState({ devices })),
    engine.addListener('midiDisconnected', handleDisconnect),
  ];
  store.setState({ devices: engine.getMidiDevices() });
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
