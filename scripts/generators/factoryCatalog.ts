import type { FactoryPreset } from '@/src/presets/preset';
import { createThumbnail } from '@/src/presets/thumbnail';

import { readFactoryPresetFiles } from '../readFactoryPresetFiles';

export function generateFactoryCatalog(): string {
  const rows = readFactoryPresetFiles().map(({ id, program, name, category, patch, xml }) => {
    const entry: FactoryPreset = {
      id,
      program,
      name,
      category,
      isFactory: true,
      thumbnail: createThumbnail(patch),
      xml: xml.trim().replace(/\s*\n\s*/g, ' '),
    };
    return `  ${JSON.stringify(entry)},\n`;
  });

  return `// Generated from assets/presets by \`npm run generate\`. Do not edit.
import type { FactoryPreset } from './preset';

/** In program order. */
export const FACTORY_PRESETS: readonly FactoryPreset[] = [
${rows.join('')}];
`;
}
