import { flattenPatch, INIT_FLAT_PATCH } from '@/src/patch/flatPatch';

import { readFactoryPresetFiles } from '../readFactoryPresetFiles';
import { formatJsonRows } from './audioUnitJson';

/** Returns the JSON that TLMFactoryBank.mm reads. It omits what equals the Init patch. */
export function generateAudioUnitPresets(): string {
  const rows = readFactoryPresetFiles().map(({ program, id, name, patch }) => {
    const nonDefaultEntries = [...flattenPatch(patch).values.entries()].filter(
      ([address, value]) => value !== INIT_FLAT_PATCH.values[address],
    );
    return {
      program,
      id,
      name,
      routeIds: patch.routes.map((route) => route.id),
      nonDefaultValues: Object.fromEntries(nonDefaultEntries),
    };
  });
  return formatJsonRows(rows);
}
