import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/src/components/IconButton';
import { Notice } from '@/src/components/Notice';
import { Pill } from '@/src/components/Pill';
import type { LibraryData } from '@/src/state/library/libraryState';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';
import { formatCount } from '@/src/utils/formatCount';

function listUnreadableItems(library: LibraryData): string[] {
  const presetCount = library.tab === 'user' ? library.unreadablePresetIds.length : 0;
  return [
    presetCount > 0 && formatCount(presetCount, 'preset'),
    library.areFavoritesUnreadable && 'your favorites',
    library.wasDraftUnreadable && 'your last sound',
  ].filter((item) => item !== false);
}

/** Reports unreadable records. Hiding it lasts until the browser closes. */
export function StorageNotice() {
  const { secondaryText } = useColors();
  const unreadableItems = useLibraryStore((state) => listUnreadableItems(state).join(' or '));
  const canRecover = useLibraryStore(
    (state) => state.tab === 'user' && state.recoverablePresetIds.length > 0,
  );
  const recoverPresets = useLibraryStore((state) => state.recoverPresets);
  const [isHidden, setIsHidden] = useState(false);

  if (unreadableItems === '' || isHidden) return null;
  return (
    <Notice
      tintName="warning"
      title={`Can’t read ${unreadableItems}`}
      messages={[canRecover ? 'There’s a backup.' : 'The data is kept as it is.']}
    >
      {canRecover && <Pill label="Recover" onTap={recoverPresets} />}
      <IconButton
        accessibilityLabel="Hide notice"
        icon="xmark"
        color={secondaryText}
        onTap={() => setIsHidden(true)}
        style={styles.hideButton}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  hideButton: { margin: -SPACING.gap },
});
