import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onDismiss: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onDismiss,
}: ConfirmationDialogProps) {
  function confirmAction() {
    onDismiss();
    onConfirm();
  }

  return (
    <Dialog title={title} message={message} onDismiss={onDismiss}>
      <DialogActions
        actions={[
          { label: 'Cancel', onTap: onDismiss },
          { label: confirmLabel, emphasis: 'destructive', onTap: confirmAction },
        ]}
      />
    </Dialog>
  );
}
