import { ButtonRow } from '@/src/components/ButtonRow';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { TempoStepper } from '@/src/screens/tempo/TempoStepper';
import { useTapTempo } from '@/src/screens/tempo/useTapTempo';
import { useOpenValueDialog } from '@/src/state/storeHooks';

export function TempoSection() {
  const handleTempoTap = useTapTempo();
  const openDialog = useOpenValueDialog();

  return (
    <ListSection title="LFO and Delay Sync">
      <ListRow title="Tempo">
        <TempoStepper onRequestEntry={() => openDialog({ kind: 'tempoEntry' })} />
      </ListRow>
      <ButtonRow title="Tap tempo" icon="metronome" onTap={handleTempoTap} />
    </ListSection>
  );
}
