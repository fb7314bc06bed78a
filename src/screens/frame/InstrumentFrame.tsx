import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/layout/LayoutContext';
import { LibraryDialogs } from '@/src/screens/dialogs/LibraryDialogs';
import { ValueDialogs } from '@/src/screens/dialogs/ValueDialogs';
import { Header } from '@/src/screens/header/Header';
import { KeyboardStrip } from '@/src/screens/keyboard/KeyboardStrip';
import type { InstrumentNavigation } from '@/src/screens/navigation';
import { AudioStatusBanner } from '@/src/screens/status/AudioStatusBanner';
import { PerformanceStatus } from '@/src/screens/status/PerformanceStatus';
import { useServices } from '@/src/services/ServicesContext';
import { SPACING } from '@/src/theme/metrics';

import { LayoutRoot } from './LayoutRoot';

/** Below this height the keyboard and the panel do not both fit, so one replaces the other. */
const MIN_HEIGHT_FOR_PANEL_AND_KEYBOARD = 350;

interface InstrumentFrameProps {
  navigation: InstrumentNavigation;
  /** The panel and its overlays. */
  children: ReactNode;
}

/** The header and the keyboard, mounted once around the navigator. */
export function InstrumentFrame(props: InstrumentFrameProps) {
  return (
    <LayoutRoot>
      <FrameContent {...props} />
      <ValueDialogs />
      <LibraryDialogs />
    </LayoutRoot>
  );
}

function FrameContent({ navigation, children }: InstrumentFrameProps) {
  const layout = useLayout();
  const isPlugin = useServices().mode === 'plugin';
  const [keyboardPreference, setKeyboardPreference] = useState<boolean | null>(null);

  const canShowPanelAndKeyboard = layout.height >= MIN_HEIGHT_FOR_PANEL_AND_KEYBOARD;
  const isCollapsible = isPlugin || !canShowPanelAndKeyboard;
  const isKeyboardRequested =
    !isCollapsible || (keyboardPreference ?? layout.variant !== 'compact');
  const isKeyboardVisible =
    isKeyboardRequested && (canShowPanelAndKeyboard || navigation.overlayName === null);
  const isPanelVisible = canShowPanelAndKeyboard || !isKeyboardVisible;

  function toggleKeyboard() {
    setKeyboardPreference(!isKeyboardVisible);
    if (!canShowPanelAndKeyboard) navigation.closeOverlay();
  }

  return (
    <View style={[styles.frame, { gap: layout.isShort ? SPACING.tight : SPACING.gap }]}>
      <Header
        navigation={navigation}
        keyboardToggle={isCollapsible ? { isKeyboardVisible, toggleKeyboard } : undefined}
      />
      {!isPlugin && <AudioStatusBanner />}
      <View
        aria-hidden={!isPanelVisible}
        collapsable={false}
        style={isPanelVisible ? styles.content : styles.hidden}
      >
        {children}
      </View>
      {isKeyboardVisible && (
        <KeyboardStrip isExpanded={!isPanelVisible} status={<PerformanceStatus />} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingVertical: SPACING.tight },
  content: { flex: 1 },
  // With `display: 'none'`, iOS recycles the views together with their gesture recognizers.
  hidden: { position: 'absolute', width: '100%', height: 0, overflow: 'hidden' },
});
