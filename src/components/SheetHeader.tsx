import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { GlassButton } from './GlassButton';

const GRABBER_HEIGHT = 5;

export interface SheetHeaderProps {
  title: string;
  /** The main action. It stays visible while the content scrolls or the keyboard is open. */
  action?: ReactNode;
  onDismiss: () => void;
}

export function SheetHeader({ title, action, onDismiss }: SheetHeaderProps) {
  const colors = useColors();
  return (
    <View style={styles.header}>
      <View style={[styles.grabber, { backgroundColor: colors.track }]} />
      <View style={styles.row}>
        <AppText
          variant="headline"
          accessibilityRole="header"
          isScalable
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
        <GlassButton label="Cancel" icon="xmark" onTap={onDismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: SPACING.gap, paddingHorizontal: SPACING.inset },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: GRABBER_HEIGHT,
    borderRadius: GRABBER_HEIGHT / 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1, paddingLeft: SPACING.tight },
});
