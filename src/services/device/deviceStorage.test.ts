import { createMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from './deviceStorage';

const mockFiles = new Map();

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    listFileNames: () => [...mockFiles.keys()],
    readFile: (fileName) => mockFiles.get(fileName) ?? null,
    writeFile: (fileName, text) => mockFiles.set(fileName, text),
    removeFile: (fileName) => mockFiles.delete(fileName),
  }),
}));

beforeEach(() => {
  mockFiles.clear();
  createMMKV.mockReset();
});

describe('MMKV storage', () => {
  test.each(['presets', 'preferences'])(
    '%s has its own multi-process instance that recovers from damage',
    (id) => {
      createMMKV.mockReturnValue({ getAllKeys: () => [] });

      createDeviceStorage()[id].getAllKeys();

      expect(createMMKV.mock.calls).toEqual([
        [{ id, mode: 'multi-process', recoveryStrategy: 'recover-on-error' }],
      ]);
    },
  );

  test('a failure to open fails one operation, and the next one retries', () => {
    createMMKV
      .mockImplementationOnce(() => {
        throw new Error('Container not accessible');
      })
      .mockReturnValue({ getString: () => 'stored' });
    const { presets } = createDeviceStorage();

    expect(() => presets.getString('key')).toThrow('Container not accessible');
    expect(presets.getString('key')).toBe('stored');
  });

  test('remove throws when the key survives', () => {
    createMMKV.mockReturnValue({ remove: () => false, contains: () => true });

    expect(() => createDeviceStorage().presets.remove('key')).toThrow('Failed to remove key "key"');
  });

  test('remove accepts a missing key', () => {
    createMMKV.mockReturnValue({ remove: () => false, contains: () => false });

    expect(() => createDeviceStorage().presets.remove('key')).not.toThrow();
  });
});

describe('preset backups', () => {
  test('a value is readable after a relaunch', () => {
    createDeviceStorage().presetBackups.set('preset:1', '{"name":"Flöte"}');

    expect(createDeviceStorage().presetBackups.getString('preset:1')).toBe('{"name":"Flöte"}');
  });

  test('a removed key reads as undefined', () => {
    const { presetBackups } = createDeviceStorage();
    presetBackups.set('preset:1', '{}');

    presetBackups.remove('preset:1');

    expect(presetBackups.getString('preset:1')).toBeUndefined();
  });

  test('a file name escapes the path separators in its key', () => {
    createDeviceStorage().presetBackups.set('../preset:1', '{}');

    expect([...mockFiles.keys()]).toEqual(['..%2Fpreset%3A1.json']);
  });

  test('the key list omits the temporary file of an interrupted write', () => {
    mockFiles.set('preset%3A1.json', '{}').set('.dat.nosync01', '{');

    expect(createDeviceStorage().presetBackups.getAllKeys()).toEqual(['preset:1']);
  });
});
