import { ActionButton } from '@/src/components/ActionButton';
import { EmptyState } from '@/src/components/EmptyState';
import { UNFILTERED_QUERY } from '@/src/presets/presetQuery';
import { selectTabPresets } from '@/src/state/library/librarySelectors';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';

export function EmptyPresetList() {
  const library = useLibraryStore((state) => state);
  const { query, hasListingFailed, refreshLibrary, openImport, updateQuery } = library;
  const isTabEmpty = selectTabPresets(library).length === 0;

  if (isTabEmpty && hasListingFailed) {
    return (
      <EmptyState
        icon="exclamationmark.triangle"
        title="Couldn’t open your presets"
        message="Nothing has been changed or deleted."
      >
        <ActionButton label="Retry" emphasis="tinted" onTap={refreshLibrary} />
      </EmptyState>
    );
  }
  if (isTabEmpty) {
    return (
      <EmptyState
        icon="tray"
        title="No saved presets yet."
        message="Save a sound, or import a shared one."
      >
        <ActionButton label="Import a preset" emphasis="tinted" onTap={() => openImport()} />
      </EmptyState>
    );
  }

  const showAllButton = (
    <ActionButton label="Show all" emphasis="tinted" onTap={() => updateQuery(UNFILTERED_QUERY)} />
  );
  if (query.filter.kind === 'favorites' && query.searchText.trim() === '') {
    return (
      <EmptyState
        icon="star"
        title="No favorites yet"
        message="Tap a preset’s star to keep it here."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="magnifyingglass"
      title="No matching presets"
      message="Try another word, tab or category."
    >
      {showAllButton}
    </EmptyState>
  );
}
