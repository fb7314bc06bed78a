import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { GlassButton } from '@/src/components/GlassButton';
import { useLayout } from '@/src/layout/LayoutContext';
import { listRoutes } from '@/src/patch/routes';
import type { InstrumentNavigation } from '@/src/screens/navigation';
import { PerformanceStatus } from '@/src/screens/status/PerformanceStatus';
import { useServices } from '@/src/services/ServicesContext';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { usePatchStore } from '@/src/state/patchHooks';
import { SPACING } from '@/src/theme/metrics';
import { formatCount } from '@/src/utils/formatCount';

import { HeaderMenu } from './HeaderMenu';
import { HistoryButtons } from './HistoryButtons';
import { PresetSelector } from './PresetSelector';
import { RouteCountBadge } from './RouteCountBadge';

const MIN_WIDTH_FOR_STATUS = 480;
const MIN_WIDTH_FOR_EDIT_BUTTONS = 640;

interface HeaderProps {
  navigation: InstrumentNavigation;
  /** Given where the keyboard is collapsible. */
  keyboardToggle?: { isKeyboardVisible: boolean; toggleKeyboard: () => void };
}

export function Header({ navigation, keyboardToggle }: HeaderProps) {
  const { variant, width } = useLayout();
  const { mode } = useServices();
  const savePreset = useLibraryStore((state) => state.savePreset);
  const routeCount = usePatchStore(({ patch }) => listRoutes(patch.values).length);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isWide = variant === 'landscape';
  const hasEditButtons = width >= MIN_WIDTH_FOR_EDIT_BUTTONS;
  // The keyboard strip shows the tempo while it is visible.
  const hasHostTempo = mode === 'plugin' && !keyboardToggle?.isKeyboardVisible;
  const hasRoomForStatus = width >= MIN_WIDTH_FOR_STATUS;

  function getOverlayButtonProps(name: 'presets' | 'modulation' | 'settings') {
    const isSelected = navigation.overlayName === name;
    return {
      isSelected,
      onTap: () => (isSelected ? navigation.closeOverlay() : navigation.openOverlay({ name })),
    };
  }
  const browserButtonProps = getOverlayButtonProps('presets');

  return (
    <View testID="header" style={styles.header}>
      <View style={[styles.group, isWide && styles.wideGroup]}>
        {isWide ? (
          <>
            <GlassButton label="Presets" icon="sidebar.left" {...browserButtonProps} />
            <AppText variant="title" accessibilityRole="header" style={styles.title}>
              Toliman
            </AppText>
          </>
        ) : (
          <GlassButton label="More" icon="ellipsis" onTap={() => setIsMenuOpen(true)} />
        )}
        {hasEditButtons && <HistoryButtons />}
        {hasHostTempo && hasRoomForStatus && <PerformanceStatus />}
      </View>

      <View style={isWide ? styles.wideSelector : styles.selector}>
        <PresetSelector
          hasTempoSubtitle={hasHostTempo && !hasRoomForStatus}
          isBrowserOpen={browserButtonProps.isSelected}
          onToggleBrowser={browserButtonProps.onTap}
        />
      </View>

      <View style={[styles.group, styles.trailingGroup, isWide && styles.wideGroup]}>
        {hasEditButtons && <GlassButton label="Save" onTap={savePreset} />}
        {variant !== 'compact' && (
          <GlassButton
            label="Mod"
            aria-valuetext={formatCount(routeCount, 'route')}
            {...getOverlayButtonProps('modulation')}
          >
            {routeCount > 0 && <RouteCountBadge routeCount={routeCount} />}
          </GlassButton>
        )}
        {isWide && <GlassButton label="More" icon="ellipsis" onTap={() => setIsMenuOpen(true)} />}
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

      {isMenuOpen && (
        <HeaderMenu hasEditItems={!hasEditButtons} onDismiss={() => setIsMenuOpen(false)} />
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
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  // Equal widths on both sides center the selector.
  wideGroup: { flex: 1 },
  trailingGroup: { justifyContent: 'flex-end' },
  title: { paddingLeft: SPACING.tight, paddingRight: SPACING.margin },
  selector: { flex: 1 },
  wideSelector: { width: 340 },
});
