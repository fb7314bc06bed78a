import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

import { panelStyles } from '../panelStyles';

/** How a section places its controls: in a box as on the tablet, a tall column or a low row. */
export type Arrangement = 'box' | 'column' | 'row';

/** Fills its parent. */
export function SectionCard({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View testID="section-card" style={[styles.card, { backgroundColor: colors.card }]}>
      {children}
    </View>
  );
}

interface SectionHeaderProps {
  /** Controls before the title. */
  leading?: ReactNode;
  title?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ leading, title, children }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={panelStyles.line}>
        {leading}
        {title !== undefined && (
          <AppText variant="sectionTitle" accessibilityRole="header">
            {title}
          </AppText>
        )}
      </View>
      <View style={panelStyles.line}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 7,
    paddingHorizontal: SPACING.margin,
    paddingVertical: 9,
    borderRadius: RADII.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexBasis: 30,
    flexShrink: 1,
    minHeight: 20,
  },
});
