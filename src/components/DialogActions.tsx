import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/theme/metrics';

import { ActionButton, type ActionButtonProps } from './ActionButton';

/** The buttons at the bottom of a dialog. They stack when their labels do not fit one row. */
export function DialogActions({ actions }: { actions: readonly ActionButtonProps[] }) {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <ActionButton key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1, minWidth: '48%' },
});
