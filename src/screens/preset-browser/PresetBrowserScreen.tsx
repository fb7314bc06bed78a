import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, SlideInLeft } from 'react-native-reanimated';

import { AppText } from '@/src/components/AppText';
import { Backdrop } from '@/src/components/Backdrop';
import { useLayout } from '@/src/layout/LayoutContext';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { useColors } from '@/src/theme/colors';
import { DURATIONS_MS, RADII, SHADOWS, SPACING } from '@/src/theme/metrics';

import { BrowserToolbar } from './BrowserToolbar';
import { FilterBar } from './FilterBar';
import { LibraryTabs } from './LibraryTabs';
import { PresetList } from './PresetList';
import { SaveButtons } from './SaveButtons';
import { SearchField } from './SearchField';
import { StorageNotice } from './StorageNotice';

const SIDEBAR_WIDTH = 340;
const MIN_TWO_COLUMN_WIDTH = 640;
const MIN_WRAPPED_FILTERS_HEIGHT = 440;
const SIDEBAR_ENTRANCE = SlideInLeft.duration(DURATIONS_MS.slide).easing(
  Easing.bezier(0.33, 1, 0.68, 1),
);

interface PresetBrowserProps {
  onClose: () => void;
}

/** A sidebar over the whole panel, or a card that replaces the compact one. */
export function PresetBrowserScreen({ onClose }: PresetBrowserProps) {
  const colors = useColors();
  const { variant, isShort, width } = useLayout();
  const refreshLibrary = useLibraryStore((state) => state.refreshLibrary);
  useLayoutEffect(refreshLibrary, [refreshLibrary]);

  const isSidebar = variant !== 'compact';
  const ShortBrowser = width >= MIN_TWO_COLUMN_WIDTH ? TwoColumnBrowser : MinimalBrowser;
  const Browser = isShort ? ShortBrowser : TallBrowser;

  return (
    <View collapsable={false} onAccessibilityEscape={onClose} style={styles.screen}>
      <Backdrop color={isSidebar ? colors.panelScrim : colors.background} onDismiss={onClose} />
      <Animated.View
        testID="preset-browser"
        entering={isSidebar ? SIDEBAR_ENTRANCE : undefined}
        style={[
          styles.card,
          isSidebar && styles.sidebar,
          { backgroundColor: colors.card, borderColor: colors.separator },
        ]}
      >
        <Browser onClose={onClose} />
      </Animated.View>
    </View>
  );
}

function TallBrowser({ onClose }: PresetBrowserProps) {
  return (
    <View style={[styles.column, styles.tallPadding]}>
      <BrowserToolbar onClose={onClose}>
        <AppText variant="largeTitle" accessibilityRole="header" style={styles.title}>
          Presets
        </AppText>
      </BrowserToolbar>
      <LibraryTabs />
      <SearchField />
      <FilterBar edgeInset={SPACING.margin} />
      <StorageNotice />
      <PresetList />
      <SaveButtons />
    </View>
  );
}

/** For a phone in landscape and for wide, low plug-in windows. */
function TwoColumnBrowser({ onClose }: PresetBrowserProps) {
  const { height } = useLayout();
  return (
    <View style={[styles.columns, styles.shortPadding]}>
      <View style={styles.controlColumn}>
        <BrowserToolbar onClose={onClose}>
          <LibraryTabs />
        </BrowserToolbar>
        <SearchField />
        <FilterBar isWrapped={height >= MIN_WRAPPED_FILTERS_HEIGHT} />
        <SaveButtons />
      </View>
      <View style={styles.column}>
        <StorageNotice />
        <PresetList />
      </View>
    </View>
  );
}

/** For the smallest plug-in windows, where Save and Save As are only in the header's menu. */
function MinimalBrowser({ onClose }: PresetBrowserProps) {
  return (
    <View style={[styles.column, styles.shortPadding]}>
      <BrowserToolbar onClose={onClose}>
        <LibraryTabs />
      </BrowserToolbar>
      <View style={styles.queryRow}>
        <View style={styles.column}>
          <SearchField />
        </View>
        <View style={styles.column}>
          <FilterBar />
        </View>
      </View>
      <StorageNotice />
      <PresetList />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SPACING.margin },
  card: { flex: 1, borderRadius: RADII.card },
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.dialog,
    boxShadow: SHADOWS.control,
  },
  title: { paddingLeft: SPACING.tight },
  column: { flex: 1, gap: SPACING.gap },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.margin },
  controlColumn: { width: 296, gap: SPACING.gap },
  queryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  tallPadding: { padding: SPACING.margin },
  shortPadding: { padding: SPACING.gap },
});
