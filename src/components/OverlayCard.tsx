import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { RADII, SPACING } from '@/src/theme/metrics';

import { Backdrop } from './Backdrop';
import { GlassSurface } from './GlassSurface';

interface OverlayCardProps {
  onClose: () => void;
  /** Sizes the card. By default it is as wide as the panel and as tall as its content. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A glass card centered over the panel. The header and the keyboard stay usable. */
export function OverlayCard({ onClose, style, children }: OverlayCardProps) {
  const colors = useColors();
  return (
    <View style={styles.container} collapsable={false} onAccessibilityEscape={onClose}>
      <Backdrop color={colors.panelScrim} onDismiss={onClose} />
      <GlassSurface testID="overlay-card" isElevated style={[styles.card, style]}>
        {children}
      </GlassSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.margin,
  },
  card: { width: '100%', maxHeight: '100%', borderRadius: RADII.dialog },
});
