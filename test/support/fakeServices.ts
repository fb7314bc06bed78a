import { randomUUID } from 'node:crypto';

import { createFakeEngine } from './fakeEngine';

export function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    getString: (key) => valuesByKey.get(key),
    set(key, value) {
      valuesByKey.set(key, value);
    },
    remove(key) {
      valuesByKey.delete(key);
    },
    getAllKeys: () => [...valuesByKey.keys()],
  };
}

function createFakeClipboard() {
  let clipboardText = '';
  return {
    readText: jest.fn(async () => clipboardText),
    writeText: jest.fn(async (text) => {
      clipboardText = text;
    }),
  };
}

/** To simulate a relaunch, pass the `storage` of the previous services in `overrides`. */
export function createFakeServices(overrides = {}) {
  const engine = overrides.engine ?? createFakeEngine();
  return {
    mode: 'standalone',
    engine,
    workletInput: engine,
    storage: {
      presets: createMemoryStorage(),
      presetBackups: createMemoryStorage(),
      preferences: createMemoryStorage(),
    },
    clipboard: createFakeClipboard(),
    files: {
      pickFile: jest.fn(async () => null),
      openFile: jest.fn(),
      shareTextFile: jest.fn(async () => {}),
    },
    system: {
      appVersion: '1.2.3',
      createUuid: randomUUID,
      playHaptic: jest.fn(),
      openSettings: jest.fn(),
      setKeepAwake: jest.fn(),
    },
    SymbolView: () => null,
    ...overrides,
  };
}

/** Returns the spy, whose `mockRestore` repairs the storage. */
export function failStorageMethod(keyValueStorage, methodName) {
  return jest.spyOn(keyValueStorage, methodName).mockImplementation(() => {
    throw new Error(`simulated ${methodName} failure`);
  });
}
