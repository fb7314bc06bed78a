import { MenuSheet, type MenuItem } from '@/src/components/MenuSheet';
import type { PresetSummary } from '@/src/presets/preset';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';

interface PresetMenuProps {
  preset: PresetSummary;
  onDismiss: () => void;
}

export function PresetMenu({ preset, onDismiss }: PresetMenuProps) {
  const { openDialog, duplicatePreset, copyPresetXml, exportPresetFile } = useLibraryStore(
    (state) => state,
  );
  const { id, name, isFactory } = preset;

  const factoryItems: MenuItem[] = [
    { label: 'Duplicate', icon: 'plus.square.on.square', onSelect: () => duplicatePreset(id) },
    { label: 'Copy XML', icon: 'doc.on.doc', onSelect: () => copyPresetXml(id) },
  ];
  const userItems: MenuItem[] = [
    { label: 'Rename', icon: 'pencil', onSelect: () => openDialog({ kind: 'rename', preset }) },
    ...factoryItems,
    { label: 'Export file', icon: 'square.and.arrow.up', onSelect: () => exportPresetFile(id) },
    {
      label: 'Delete',
      icon: 'trash',
      isDestructive: true,
      onSelect: () => openDialog({ kind: 'delete', preset }),
    },
  ];

  return (
    <MenuSheet title={name} items={isFactory ? factoryItems : userItems} onDismiss={onDismiss} />
  );
}
