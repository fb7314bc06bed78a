import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useFontMultiplier } from '@/src/components/useFontMultiplier';
import type { PresetSummary } from '@/src/presets/preset';
import { queryPresets } from '@/src/presets/presetQuery';
import { selectTabPresets } from '@/src/state/library/librarySelectors';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { DURATIONS_MS } from '@/src/theme/metrics';

import { EmptyPresetList } from './EmptyPresetList';
import { PresetMenu } from './PresetMenu';
import { PresetRow } from './PresetRow';

const BASE_ROW_HEIGHT = 56;
const ROW_TRANSITION = LinearTransition.duration(DURATIONS_MS.slide);

/** Rows share one height, so that the list can scroll to any of them without measuring. */
function useRowHeight(): number {
  return Math.round(BASE_ROW_HEIGHT * useFontMultiplier());
}

export function PresetList() {
  const tab = useLibraryStore((state) => state.tab);
  const tabPresets = useLibraryStore(selectTabPresets);
  const query = useLibraryStore((state) => state.query);
  const favoriteIds = useLibraryStore((state) => state.favoriteIds);
  const focusedPresetId = useLibraryStore((state) => state.focusedPresetId);
  const presets = useMemo(
    () => queryPresets(tabPresets, query, favoriteIds),
    [tabPresets, query, favoriteIds],
  );

  const rowHeight = useRowHeight();
  const listRef = useRef<FlatList<PresetSummary>>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [menuPreset, setMenuPreset] = useState<PresetSummary | null>(null);

  useEffect(() => {
    scrollOffsetRef.current = 0;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [tab, query]);

  const revealPreset = useEffectEvent((presetId: string) => {
    const index = presets.findIndex((preset) => preset.id === presetId);
    const rowTop = index * rowHeight - scrollOffsetRef.current;
    const isVisible = rowTop >= 0 && rowTop + rowHeight <= viewportHeight;
    if (index >= 0 && !isVisible) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });
  useEffect(() => {
    if (viewportHeight > 0) revealPreset(focusedPresetId);
  }, [focusedPresetId, tab, viewportHeight]);

  return (
    <>
      <Animated.FlatList
        ref={listRef}
        data={presets}
        renderItem={({ item }) => (
          <PresetRow preset={item} height={rowHeight} onOpenMenu={setMenuPreset} />
        )}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        itemLayoutAnimation={ROW_TRANSITION}
        windowSize={5}
        ListEmptyComponent={EmptyPresetList}
        // Gesture Handler's scroll view cancels a row's tap when scrolling starts.
        renderScrollComponent={(props) => <ScrollView {...props} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="always"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {menuPreset && <PresetMenu preset={menuPreset} onDismiss={() => setMenuPreset(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
});
