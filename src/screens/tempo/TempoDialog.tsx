import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/src/components/ActionButton';
import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';

import { TempoEntry } from './TempoEntry';
import { TempoStepper } from './TempoStepper';
import { useTapTempo } from './useTapTempo';

/** The tempo controls of Settings, for use from the panel. */
export function TempoDialog({ onDismiss }: { onDismiss: () => void }) {
  const handleTempoTap = useTapTempo();
  const [isEntryOpen, setIsEntryOpen] = useState(false);

  return (
    <Dialog
      title="Tempo"
      message="LFOs and delays with Sync on follow it."
      hasTextEntry={isEntryOpen}
      onDismiss={onDismiss}
    >
      {isEntryOpen ? (
        <TempoEntry onClose={() => setIsEntryOpen(false)} />
      ) : (
        <>
          <TempoStepper isLarge onRequestEntry={() => setIsEntryOpen(true)} />
          <ActionButton
            label="Tap tempo"
            icon="metronome"
            emphasis="tinted"
            onTap={handleTempoTap}
            style={styles.tapButton}
          />
          <DialogActions actions={[{ label: 'Done', emphasis: 'prominent', onTap: onDismiss }]} />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  tapButton: { minHeight: 72 },
});
