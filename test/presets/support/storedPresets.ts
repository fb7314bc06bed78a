import { randomUUID } from 'node:crypto';

import { createPresetRepository } from '@/src/storage/presetRepository';

import { SAMPLE_PRESET } from './samplePreset';

/** A repository with nothing cached, as after a relaunch or in another process. */
export function openRepository(storage) {
  return createPresetRepository(storage, randomUUID);
}

export function storePresets(storage, names) {
  const repository = openRepository(storage);
  return names.map((name) => repository.createPreset({ ...SAMPLE_PRESET, name }));
}

/** In name order. */
export function readStoredPresets(storage) {
  const repository = openRepository(storage);
  return repository
    .listPresets()
    .presets.map(({ id }) => repository.readPreset(id))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function listNames(repository) {
  return repository
    .listPresets()
    .presets.map(({ name }) => name)
    .sort();
}

/** Returns the damaged JSON. */
export function truncateRecord(storage, { id }) {
  const truncatedJson = storage.presets.getString(`preset.${id}`).slice(0, 300);
  storage.presets.set(`preset.${id}`, truncatedJson);
  return truncatedJson;
}
