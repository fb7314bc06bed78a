import { useStore } from 'zustand';

import { Dialog } from '@/src/components/Dialog';
import { TempoDialog } from '@/src/screens/tempo/TempoDialog';
import { TempoEntry } from '@/src/screens/tempo/TempoEntry';
import { useStores } from '@/src/state/StoresContext';

import { ParameterEntryDialog } from './ParameterEntryDialog';

export function ValueDialogs() {
  const { dialog, closeDialog } = useStore(useStores().valueDialogStore);
  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'parameter':
      return (
        <ParameterEntryDialog
          key={dialog.parameter.address}
          parameter={dialog.parameter}
          onClose={closeDialog}
        />
      );
    case 'tempo':
      return <TempoDialog onDismiss={closeDialog} />;
    case 'tempoEntry':
      return (
        <Dialog title="Tempo" hasTextEntry onDismiss={closeDialog}>
          <TempoEntry onClose={closeDialog} />
        </Dialog>
      );
  }
}
