import { SAMPLE_PRESET, SAMPLE_XML } from '@/test/presets/support/samplePreset';

import { exportPreset } from './exportPreset';

test('export writes the version 1 format, with decimal points', () => {
  expect(exportPreset(SAMPLE_PRESET)).toBe(SAMPLE_XML);
});

test('a preset without a category has no category element', () => {
  expect(exportPreset({ ...SAMPLE_PRESET, category: undefined })).not.toContain('category');
});
