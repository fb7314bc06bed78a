import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { TapArea } from '@/src/components/TapArea';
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
      <TapArea accessibilityLabel="Tap Tempo" onTap={handleTempoTap}>
        <ListRow icon="metronome" title="Tap Tempo" tintName="accent" />
      </TapArea>
    </ListSection>
  );
}
