import { useEffect, useState } from 'react';

import type { DeviceSimulation } from '@/dev/engine/PreviewEngine';

import { Checkbox } from './Checkbox';
import { SimulatedDevice } from './SimulatedDevice';

const TOGGLE_KEY = 'F2';

const DEVICES = [
  { id: '1001', name: 'Bluetooth Keyboard' },
  { id: '1002', name: 'USB Controller' },
];

/** Raises the events of a device's hardware and system. `TOGGLE_KEY` or `/?simulator` opens it. */
export function Simulator({ simulation }: { simulation: DeviceSimulation }) {
  const [isOpen, setIsOpen] = useState(() => new URLSearchParams(location.search).has('simulator'));

  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent) {
      if (key === TOGGLE_KEY) setIsOpen((wasOpen) => !wasOpen);
    }
    // A focused text field stops the event from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  return (
    <aside className="tools simulator" aria-label="Simulator" hidden={!isOpen}>
      <header className="tools-row">
        <h1>Simulator</h1>
        <button onClick={() => setIsOpen(false)}>Hide ({TOGGLE_KEY})</button>
      </header>
      {DEVICES.map((device) => (
        <SimulatedDevice key={device.id} device={device} simulation={simulation} />
      ))}
      <fieldset className="tools-row">
        <legend>System</legend>
        <Checkbox
          label="Bluetooth refused"
          onChange={(isRefused) => simulation.setBluetoothPermission(!isRefused)}
        />
        <Checkbox
          label="Phone call"
          onChange={(isActive) =>
            isActive ? simulation.beginInterruption() : simulation.endInterruption()
          }
        />
        <button onClick={() => simulation.failAudio('No audio output is available.')}>
          Fail audio
        </button>
      </fieldset>
      <a href="/?host">Open the plug-in in a stand-in host</a>
    </aside>
  );
}
