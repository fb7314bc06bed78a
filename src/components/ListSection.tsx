import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

import { AppText } from './AppText';

interface ListSectionProps {
  title?: string;
  footer?: string;
  /** `ListRow` elements. */
  children: ReactNode;
}

/** One section of an inset grouped list. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  const colors = useColors();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          variant="footnote"
          accessibilityRole="header"
          isSecondary
          isScalable
          style={[styles.caption, styles.title]}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer !== undefined && (
        <AppText variant="footnote" isSecondary isScalable style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  caption: { marginHorizontal: SPACING.inset },
  title: { textTransform: 'uppercase' },
  card: { borderRadius: RADII.control, overflow: 'hidden' },
  // Each row draws a separator along its top edge; the card clips the first one.
  rows: { marginTop: -StyleSheet.hairlineWidth },
});
