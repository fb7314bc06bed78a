import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { shallow } from 'zustand/vanilla/shallow';

import { Pill, PILL_ROW_GAP } from '@/src/components/Pill';
import { listCategories, type PresetFilter } from '@/src/presets/presetQuery';
import { selectTabPresets } from '@/src/state/library/librarySelectors';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { SPACING } from '@/src/theme/metrics';

interface FilterBarProps {
  /** The parent's padding, which the pills scroll through. */
  edgeInset?: number;
  /** Fills the available height with rows of pills, in place of one row. */
  isWrapped?: boolean;
}

export function FilterBar({ edgeInset = 0, isWrapped = false }: FilterBarProps) {
  const tabPresets = useLibraryStore(selectTabPresets);
  const currentFilter = useLibraryStore((state) => state.query.filter);
  const updateQuery = useLibraryStore((state) => state.updateQuery);
  const categories = useMemo(() => listCategories(tabPresets), [tabPresets]);

  function getFilterProps(filter: PresetFilter) {
    return { isSelected: shallow(filter, currentFilter), onTap: () => updateQuery({ filter }) };
  }

  return (
    <ScrollView
      horizontal={!isWrapped}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[isWrapped ? styles.wrappedBar : styles.bar, { marginHorizontal: -edgeInset }]}
      contentContainerStyle={[
        styles.content,
        isWrapped && styles.wrappedContent,
        { paddingHorizontal: edgeInset },
      ]}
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
  wrappedBar: { flex: 1 },
  content: { flexDirection: 'row', columnGap: 6, paddingVertical: PILL_ROW_GAP / 2 },
  wrappedContent: { flexWrap: 'wrap', rowGap: PILL_ROW_GAP },
});
