import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';

export function LibraryTabs() {
  const tab = useLibraryStore((state) => state.tab);
  const selectTab = useLibraryStore((state) => state.selectTab);
  return (
    <SegmentedControl
      labels={['Factory', 'User']}
      height={36}
      selectedIndex={tab === 'factory' ? 0 : 1}
      onSelect={(index) => selectTab(index === 0 ? 'factory' : 'user')}
    />
  );
}
