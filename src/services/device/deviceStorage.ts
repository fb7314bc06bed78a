import { createMMKV, type MMKV } from 'react-native-mmkv';

import { presetBackupsModule } from '@/modules/synth-engine/src/nativeModules';

import type { KeyValueStorage, StorageService } from '../Services';

const BACKUP_FILE_EXTENSION = '.json';

function createMmkvStorage(id: string): KeyValueStorage {
  let instance: MMKV | undefined;

  /** Opens on first use, so that a failure surfaces as a failed operation, which callers handle. */
  function openInstance(): MMKV {
    // Without a `path`, MMKV uses the App Group that Info.plist names.
    instance ??= createMMKV({ id, mode: 'multi-process', recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  return {
    getString: (key) => openInstance().getString(key),
    set: (key, value) => openInstance().set(key, value),
    remove(key) {
      // MMKV returns false both for a failed write and for a missing key.
      if (!openInstance().remove(key) && openInstance().contains(key)) {
        throw new Error(`Failed to remove key "${key}" from MMKV instance "${id}"`);
      }
    },
    getAllKeys: () => openInstance().getAllKeys(),
  };
}

function getBackupFileName(key: string): string {
  return encodeURIComponent(key) + BACKUP_FILE_EXTENSION;
}

function createBackupStorage(): KeyValueStorage {
  return {
    getString: (key) => presetBackupsModule.readFile(getBackupFileName(key)) ?? undefined,
    set: (key, value) => presetBackupsModule.writeFile(getBackupFileName(key), value),
    remove: (key) => presetBackupsModule.removeFile(getBackupFileName(key)),
    getAllKeys: () =>
      presetBackupsModule
        .listFileNames()
        // An interrupted atomic write can leave a temporary file.
        .filter((fileName) => fileName.endsWith(BACKUP_FILE_EXTENSION))
        .map((fileName) => decodeURIComponent(fileName.slice(0, -BACKUP_FILE_EXTENSION.length))),
  };
}

export function createDeviceStorage(): StorageService {
  return {
    presets: createMmkvStorage('presets'),
    presetBackups: createBackupStorage(),
    preferences: createMmkvStorage('preferences'),
  };
}
