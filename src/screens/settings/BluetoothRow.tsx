import { useState } from 'react';

import { ButtonRow } from '@/src/components/ButtonRow';
import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';
import { useServices } from '@/src/services/ServicesContext';
import { useStores } from '@/src/state/StoresContext';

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
      <ButtonRow
        title="Bluetooth MIDI…"
        icon="antenna.radiowaves.left.and.right"
        onTap={presentPairing}
      />
      {isNoticeOpen && (
        <Dialog
          title="Bluetooth isn’t allowed"
          message="To pair a wireless MIDI keyboard, turn on Bluetooth for Toliman in the Settings app."
          onDismiss={closeNotice}
        >
          <DialogActions
            actions={[
              { label: 'Not now', onTap: closeNotice },
              { label: 'Open Settings', emphasis: 'prominent', onTap: openSystemSettings },
            ]}
          />
        </Dialog>
      )}
    </>
  );
}
