import { useStore } from 'zustand';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { isMidiSourceEnabled } from '@/src/state/standalone/settingsStore';
import { useStandaloneStores } from '@/src/state/standalone/standaloneHooks';

import { BluetoothRow } from './BluetoothRow';
import { ChannelRow } from './ChannelRow';

export function MidiInputSection() {
  const { midiDeviceStore, settingsStore } = useStandaloneStores();
  const { devices } = useStore(midiDeviceStore);
  const { settings, setMidiSourceEnabled } = useStore(settingsStore);

  return (
    <ListSection title="MIDI Input">
      {devices.length === 0 && (
        <ListRow
          icon="pianokeys"
          title="No MIDI devices"
          subtitle="Plug in a keyboard, or pair one below."
        />
      )}
      {devices.map(({ id, name }) => (
        <SwitchRow
          key={id}
          icon="pianokeys"
          title={name}
          isOn={isMidiSourceEnabled(settings, id)}
          onChange={(isOn) => setMidiSourceEnabled(id, isOn)}
        />
      ))}
      <BluetoothRow />
      <ChannelRow />
    </ListSection>
  );
}
