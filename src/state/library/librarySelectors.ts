import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import type { PresetSummary } from '@/src/presets/preset';

import type { LibraryData } from './libraryState';

export function selectTabPresets({ tab, userPresets }: LibraryData): readonly PresetSummary[] {
  return tab === 'factory' ? FACTORY_PRESETS : userPresets;
}
