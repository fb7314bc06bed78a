import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlassButton } from '@/src/components/GlassButton';
import { MenuSheet, type MenuItem } from '@/src/components/MenuSheet';
import type { PresetSortOrder } from '@/src/presets/presetQuery';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { SPACING } from '@/src/theme/metrics';

interface BrowserToolbarProps {
  onClose: () => void;
  /** Fills the row before the buttons. */
  children: ReactNode;
}

export function BrowserToolbar({ onClose, children }: BrowserToolbarProps) {
  const isFactoryTab = useLibraryStore((state) => state.tab === 'factory');
  const currentSortOrder = useLibraryStore((state) => state.query.sortOrder);
  const updateQuery = useLibraryStore((state) => state.updateQuery);
  const openImport = useLibraryStore((state) => state.openImport);
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);

  function createSortItem(label: string, sortOrder: PresetSortOrder): MenuItem {
    return {
      label,
      isSelected: sortOrder === currentSortOrder,
      onSelect: () => updateQuery({ sortOrder }),
    };
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.leading}>{children}</View>
      <GlassButton label="Import" icon="square.and.arrow.down" onTap={() => openImport()} />
      <GlassButton label="Sort" icon="arrow.up.arrow.down" onTap={() => setIsSortMenuOpen(true)} />
      <GlassButton label="Close" icon="xmark" onTap={onClose} />
      {isSortMenuOpen && (
        <MenuSheet
          title="Sort By"
          items={[
            createSortItem('Name', 'name'),
            createSortItem(isFactoryTab ? 'Date (bank order)' : 'Date (newest first)', 'date'),
          ]}
          onDismiss={() => setIsSortMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  leading: { flex: 1 },
});
