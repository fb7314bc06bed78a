import { useState } from 'react';

import { Dialog } from '@/src/components/Dialog';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { TapArea } from '@/src/components/TapArea';

import { TempoEntry } from './TempoEntry';
import { TempoStepper } from './TempoStepper';
import { useTapTempo } from './useTapTempo';

export function TempoSection() {
  const handleTempoTap = useTapTempo();
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const closeEntry = () => setIsEntryOpen(false);

  return (
    <ListSection title="LFO and Delay Sync">
      <ListRow title="Tempo">
        <TempoStepper onRequestEntry={() => setIsEntryOpen(true)} />
      </ListRow>
      <TapArea accessibilityLabel="Tap Tempo" onTap={handleTempoTap}>
        <ListRow icon="metronome" title="Tap Tempo" tintName="accent" />
      </TapArea>
      {isEntryOpen && (
        <Dialog title="Tempo" onDismiss={closeEntry}>
          <TempoEntry onClose={closeEntry} />
        </Dialog>
      )}
    </ListSection>
  );
}
