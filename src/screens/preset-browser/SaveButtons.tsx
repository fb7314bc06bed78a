import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/src/components/ActionButton';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { SPACING } from '@/src/theme/metrics';

export function SaveButtons() {
  const savePreset = useLibraryStore((state) => state.savePreset);
  const openDialog = useLibraryStore((state) => state.openDialog);
  return (
    <View style={styles.row}>
      <ActionButton label="Save" emphasis="tinted" onTap={savePreset} style={styles.button} />
      <ActionButton
        label="Save As…"
        onTap={() => openDialog({ kind: 'saveAs' })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap, marginTop: 'auto' },
  button: { flex: 1 },
});
