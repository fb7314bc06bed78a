import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { TapArea } from '@/src/components/TapArea';
import { useStores } from '@/src/state/StoresContext';

import { TempoStepper } from './TempoStepper';
import { useTapTempo } from './useTapTempo';

export function TempoSection() {
  const handleTempoTap = useTapTempo();
  const { openDialog } = useStores().valueDialogStore.getState();

  return (
    <ListSection title="LFO and Delay Sync">
      <ListRow title="Tempo">
        <TempoStepper onRequestEntry={() => openDialog({ kind: 'tempoEntry' })} />
      </ListRow>
      <TapArea accessibilityLabel="Tap Tempo" onTap={handleTempoTap}>
        <ListRow icon="metronome" title="Tap Tempo" tintName="accent" />
      </TapArea>
    </ListSection>
  );
}
