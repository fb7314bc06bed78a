import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/layout/LayoutContext';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { CenteredHeading } from './CenteredHeading';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: SymbolName;
  title: string;
  message?: string;
  /** The action that fills the list. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  const { isShort } = useLayout();
  return (
    <View style={[styles.container, { paddingVertical: isShort ? SPACING.tight : SPACING.wide }]}>
      {!isShort && <Icon name={icon} size={36} color={colors.secondaryText} />}
      <CenteredHeading title={title} message={message} style={styles.heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.margin,
    paddingHorizontal: SPACING.wide,
  },
  heading: { maxWidth: 320 },
});
