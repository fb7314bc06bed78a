import { useState } from 'react';

import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';
import { ListRow } from '@/src/components/ListRow';
import { TapArea } from '@/src/components/TapArea';
import { useServices } from '@/src/services/ServicesContext';
import { useStores } from '@/src/state/StoresContext';

const TITLE = 'Bluetooth MIDI…';

/** Opens the system's pairing dialog, or explains a refused permission. */
export function BluetoothRow() {
  const { engine, system } = useServices();
  const { toastStore } = useStores();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const closeNotice = () => setIsNoticeOpen(false);

  async function presentPairing() {
    try {
      setIsNoticeOpen((await engine.presentBluetoothPairing()) === 'permissionDenied');
    } catch {
      toastStore.getState().showToast('error', 'Couldn’t open Bluetooth MIDI. Try again.');
    }
  }

  function openSystemSettings() {
    closeNotice();
    system.openSettings();
  }

  return (
    <>
      <TapArea accessibilityLabel={TITLE} onTap={presentPairing}>
        <ListRow icon="antenna.radiowaves.left.and.right" title={TITLE} tintName="accent" />
      </TapArea>
      {isNoticeOpen && (
        <Dialog
          title="Bluetooth isn’t allowed"
          message="To pair a wireless MIDI keyboard, turn on Bluetooth for Toliman in the Settings app."
          onDismiss={closeNotice}
        >
          <DialogActions
            actions={[
              { label: 'Not Now', onTap: closeNotice },
              { label: 'Open Settings', emphasis: 'prominent', onTap: openSystemSettings },
            ]}
          />
        </Dialog>
      )}
    </>
  );
}
