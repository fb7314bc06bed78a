import { MenuSheet, type MenuItem } from '@/src/components/MenuSheet';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { usePatchStore } from '@/src/state/patchHooks';

import { useHistoryActions } from './useHistoryActions';

interface HeaderMenuProps {
  /** Adds Undo, Redo and Save, for a header that has no room for their buttons. */
  hasEditItems: boolean;
  onDismiss: () => void;
}

export function HeaderMenu({ hasEditItems, onDismiss }: HeaderMenuProps) {
  const presetName = usePatchStore((state) => state.presetName);
  const { savePreset, openDialog, loadInitPatch, openImport, copyLivePatchXml } = useLibraryStore(
    (state) => state,
  );

  const editItems: MenuItem[] = [
    ...useHistoryActions(),
    { label: 'Save', icon: 'tray.and.arrow.down', onSelect: savePreset },
  ];
  const presetItems: MenuItem[] = [
    {
      label: 'Save As…',
      icon: 'square.and.pencil',
      onSelect: () => openDialog({ kind: 'saveAs' }),
    },
    { label: 'New preset', icon: 'doc.badge.plus', onSelect: loadInitPatch },
    { label: 'Import…', icon: 'square.and.arrow.down', onSelect: () => openImport() },
    { label: 'Copy XML', icon: 'doc.on.doc', onSelect: copyLivePatchXml },
  ];

  return (
    <MenuSheet
      title={presetName}
      items={hasEditItems ? [...editItems, ...presetItems] : presetItems}
      onDismiss={onDismiss}
    />
  );
}
