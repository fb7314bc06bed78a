import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { shallow } from 'zustand/vanilla/shallow';

import { Pill } from '@/src/components/Pill';
import { listCategories, type PresetFilter } from '@/src/presets/presetQuery';
import { selectTabPresets } from '@/src/state/library/librarySelectors';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

export function FilterBar() {
  const tabPresets = useLibraryStore(selectTabPresets);
  const currentFilter = useLibraryStore((state) => state.query.filter);
  const updateQuery = useLibraryStore((state) => state.updateQuery);
  const categories = useMemo(() => listCategories(tabPresets), [tabPresets]);

  function getFilterProps(filter: PresetFilter) {
    return { isSelected: shallow(filter, currentFilter), onTap: () => updateQuery({ filter }) };
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <Pill label="All" {...getFilterProps({ kind: 'all' })} />
      <Pill
        label="Favorites"
        icon={currentFilter.kind === 'favorites' ? 'star.fill' : 'star'}
        isIconOnly
        {...getFilterProps({ kind: 'favorites' })}
      />
      {categories.map((category) => (
        <Pill key={category} label={category} {...getFilterProps({ kind: 'category', category })} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.tight },
  content: { height: MIN_TOUCH_SIZE, alignItems: 'center', gap: 6 },
});
