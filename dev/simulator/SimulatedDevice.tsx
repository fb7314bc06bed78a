import { useState } from 'react';

import type { DeviceSimulation } from '@/dev/engine/PreviewEngine';
import {
  CONTROL_CHANGE_STATUS,
  MAX_DATA_VALUE,
  PROGRAM_CHANGE_STATUS,
  SUSTAIN_CONTROLLER,
} from '@/src/services/midiMessage';
import type { MidiDevice, MidiMessage } from '@/src/services/SynthEngine';

import { Checkbox } from './Checkbox';
import { HoldChordCheckbox } from './HoldChordCheckbox';

const DATA_VALUES = Array.from({ length: MAX_DATA_VALUE + 1 }, (_, value) => value);

interface SimulatedDeviceProps {
  device: MidiDevice;
  simulation: DeviceSimulation;
}

export function SimulatedDevice({ device, simulation }: SimulatedDeviceProps) {
  const [isConnected, setIsConnected] = useState(false);

  function changeConnection(shouldConnect: boolean) {
    setIsConnected(shouldConnect);
    if (shouldConnect) {
      simulation.connectMidiDevice(device);
    } else {
      simulation.disconnectMidiDevice(device.id);
    }
  }

  return (
    <fieldset className="tools-row">
      <legend>{device.name}</legend>
      <Checkbox label="Connected" onChange={changeConnection} />
      {isConnected && (
        <DeviceControls onSend={(message) => simulation.sendMidiFromDevice(device.id, message)} />
      )}
    </fieldset>
  );
}

/** Sends on channel 1. */
function DeviceControls({ onSend }: { onSend: (message: MidiMessage) => void }) {
  const [controller, setController] = useState(74);
  const dataOptions = DATA_VALUES.map((value) => <option key={value}>{value}</option>);

  function sendControlChange(data1: number, data2: number) {
    onSend({ status: CONTROL_CHANGE_STATUS, data1, data2 });
  }

  return (
    <>
      <HoldChordCheckbox onSend={onSend} />
      <Checkbox
        label="Pedal"
        onChange={(isDown) => sendControlChange(SUSTAIN_CONTROLLER, isDown ? MAX_DATA_VALUE : 0)}
      />
      <label>
        CC
        <select value={controller} onChange={({ target }) => setController(Number(target.value))}>
          {dataOptions}
        </select>
      </label>
      <input
        type="range"
        aria-label="Controller value"
        max={MAX_DATA_VALUE}
        onChange={({ target }) => sendControlChange(controller, target.valueAsNumber)}
      />
      <label>
        Program change
        <select
          onChange={({ target }) =>
            onSend({ status: PROGRAM_CHANGE_STATUS, data1: Number(target.value), data2: 0 })
          }
        >
          {dataOptions}
        </select>
      </label>
    </>
  );
}
