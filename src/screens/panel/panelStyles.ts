import { StyleSheet } from 'react-native';

import { SPACING } from '@/src/theme/metrics';

export const panelStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: SPACING.gap },
  /** Fills the remaining space and stretches its children to its height. */
  row: { flex: 1, flexDirection: 'row', gap: SPACING.gap },
  /** As tall as its content, which it centers vertically. */
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  /** Knobs share the width equally. */
  knobs: { flexDirection: 'row', alignItems: 'center' },
});
