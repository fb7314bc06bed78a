import { useState } from 'react';

import type { PreviewEngine } from '@/dev/engine/PreviewEngine';
import { createPreviewServices } from '@/dev/services/createPreviewServices';
import { Checkbox } from '@/dev/simulator/Checkbox';
import { HoldChordCheckbox } from '@/dev/simulator/HoldChordCheckbox';
import { PluginRoot } from '@/src/PluginRoot';

import { AutomationControls } from './AutomationControls';
import { WINDOW_SIZES } from './windowSizes';

interface HostTrackProps {
  name: string;
  engine: PreviewEngine;
  isViewInitiallyOpen: boolean;
}

/** One plug-in instance: the host's controls for it, and its window. */
export function HostTrack({ name, engine, isViewInitiallyOpen }: HostTrackProps) {
  const [services] = useState(() => createPreviewServices(engine, 'plugin'));
  const [isViewOpen, setIsViewOpen] = useState(isViewInitiallyOpen);
  const [sizeIndex, setSizeIndex] = useState(0);

  return (
    <section className="host-track" aria-label={name}>
      <div className="tools-row">
        <h2>{name}</h2>
        <Checkbox
          label="View open"
          isInitiallyChecked={isViewInitiallyOpen}
          onChange={setIsViewOpen}
        />
        <select
          aria-label="Window size"
          onChange={({ target }) => setSizeIndex(target.selectedIndex)}
        >
          {WINDOW_SIZES.map(({ width, height }, index) => (
            <option key={index}>{`${width}×${height}`}</option>
          ))}
        </select>
        <HoldChordCheckbox onSend={engine.host.sendMidi} />
        <AutomationControls engine={engine} />
      </div>
      {isViewOpen && (
        <div className="host-window" style={WINDOW_SIZES[sizeIndex]}>
          <PluginRoot services={services} />
        </div>
      )}
    </section>
  );
}
