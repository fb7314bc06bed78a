import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { GlassButton } from '@/src/components/GlassButton';
import { useLayout } from '@/src/layout/LayoutContext';
import type { InstrumentNavigation } from '@/src/screens/navigation';
import { useServices } from '@/src/services/ServicesContext';
import { SPACING } from '@/src/theme/metrics';

import { HistoryButtons } from './HistoryButtons';

interface HeaderProps {
  navigation: InstrumentNavigation;
  /** Given where the keyboard is collapsible. */
  keyboardToggle?: { isKeyboardVisible: boolean; toggleKeyboard: () => void };
}

export function Header({ navigation, keyboardToggle }: HeaderProps) {
  const isWholePanel = useLayout().variant !== 'compact';
  const { mode } = useServices();

  function getOverlayButtonProps(name: 'presets' | 'modulation' | 'settings') {
    const isSelected = navigation.overlayName === name;
    return {
      isSelected,
      onTap: () => (isSelected ? navigation.closeOverlay() : navigation.openOverlay({ name })),
    };
  }

  return (
    <View style={styles.header}>
      <GlassButton label="Presets" icon="sidebar.left" {...getOverlayButtonProps('presets')} />
      {isWholePanel && (
        <AppText variant="title" accessibilityRole="header">
          Toliman
        </AppText>
      )}
      <HistoryButtons />
      <View style={styles.center} />
      {isWholePanel && <GlassButton label="Mod" {...getOverlayButtonProps('modulation')} />}
      {keyboardToggle && (
        <GlassButton
          label="Keyboard"
          icon="pianokeys"
          isSelected={keyboardToggle.isKeyboardVisible}
          onTap={keyboardToggle.toggleKeyboard}
        />
      )}
      {mode === 'standalone' && (
        <GlassButton label="Settings" icon="gearshape" {...getOverlayButtonProps('settings')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
  },
  center: { flex: 1 },
});
