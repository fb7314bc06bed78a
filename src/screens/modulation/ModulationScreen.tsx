import { StyleSheet } from 'react-native';

import { OverlayCard } from '@/src/components/OverlayCard';
import { useLayout } from '@/src/layout/LayoutContext';
import { SPACING } from '@/src/theme/metrics';

import { ModulationMatrix } from './ModulationMatrix';

export function ModulationScreen({ onClose }: { onClose: () => void }) {
  const isCompact = useLayout().variant === 'compact';
  return (
    <OverlayCard onClose={onClose} style={isCompact ? styles.compactCard : styles.regularCard}>
      <ModulationMatrix onDone={onClose} />
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  // `minHeight` holds four routes, so the add button stays in place while the first ones are added.
  regularCard: { maxWidth: 820, minHeight: 346, padding: SPACING.inset, paddingBottom: 6 },
  compactCard: {
    flex: 1,
    boxShadow: 'none',
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
  },
});
