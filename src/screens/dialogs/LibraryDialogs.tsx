import { Portal } from '@gorhom/portal';

import { ConfirmationDialog } from '@/src/components/ConfirmationDialog';
import { ImportSheet } from '@/src/screens/import/ImportSheet';
import type { LibraryDialog } from '@/src/state/library/libraryState';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { usePatchStore } from '@/src/state/patchHooks';

import { NameDialog } from './NameDialog';

/** Mounted once, because the header, the browser, MIDI and incoming files all open these. */
export function LibraryDialogs() {
  const dialog = useLibraryStore((state) => state.dialog);
  const importRequest = useLibraryStore((state) => state.importRequest);
  return (
    <>
      {importRequest && (
        <Portal>
          <ImportSheet request={importRequest} />
        </Portal>
      )}
      {dialog && <ActiveDialog dialog={dialog} />}
    </>
  );
}

function ActiveDialog({ dialog }: { dialog: LibraryDialog }) {
  const presetName = usePatchStore((state) => state.presetName);
  const { loadedPresetOrigin, closeDialog, savePresetAs, renamePreset, deletePreset } =
    useLibraryStore((state) => state);

  switch (dialog.kind) {
    case 'discard':
      return (
        <ConfirmationDialog
          title="Discard changes?"
          message={`“${presetName}” has changes that aren’t saved.`}
          confirmLabel="Discard"
          onConfirm={dialog.onDiscard}
          onDismiss={closeDialog}
        />
      );
    case 'delete':
      return (
        <ConfirmationDialog
          title={`Delete “${dialog.preset.name}”?`}
          message="This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => deletePreset(dialog.preset)}
          onDismiss={closeDialog}
        />
      );
    case 'saveAs':
      return (
        <NameDialog
          title="Save As"
          initialLabel={{ name: presetName, category: loadedPresetOrigin?.category }}
          onSubmit={savePresetAs}
          onClose={closeDialog}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title="Rename"
          initialLabel={dialog.preset}
          onSubmit={(label) => renamePreset(dialog.preset.id, label)}
          onClose={closeDialog}
        />
      );
  }
}
