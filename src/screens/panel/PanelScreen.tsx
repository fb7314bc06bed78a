import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/layout/LayoutContext';
import type { Overlay } from '@/src/screens/navigation';
import { SPACING } from '@/src/theme/metrics';

import { CompactPanel } from './CompactPanel';
import { LandscapePanel, PortraitPanel } from './WholePanel';

const PANELS_BY_VARIANT = {
  landscape: LandscapePanel,
  portrait: PortraitPanel,
  compact: CompactPanel,
};

export function PanelScreen({ onOpenOverlay }: { onOpenOverlay: (overlay: Overlay) => void }) {
  const { variant, isShort } = useLayout();
  const Panel = PANELS_BY_VARIANT[variant];
  return (
    <View style={[styles.screen, { gap: isShort ? SPACING.tight : SPACING.gap }]}>
      <Panel
        onEditPartials={(oscillatorIndex) => onOpenOverlay({ name: 'partials', oscillatorIndex })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, paddingHorizontal: SPACING.margin } });
