import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';

import { pluginDialogsModule } from '@/modules/synth-engine/src/nativeModules';

import { createPluginServices } from './pluginServices';
import { createStandaloneServices } from './standaloneServices';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const modulesByName = {
    PresetBackups: {},
    SynthEngine: { Engine: jest.fn((instanceId) => ({ instanceId })) },
    PluginDialogs: { pickFileUri: jest.fn(), shareFileUri: jest.fn() },
  };
  return {
    ...expo,
    installOnUIRuntime: () => {},
    requireNativeModule: (name) => modulesByName[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-worklets', () => ({
  getUIRuntimeHolder: () => ({}),
  runOnUISync: () => true,
}));

const PRESET_XML = '<preset><name>Flöte</name></preset>';

function writePresetFile() {
  const file = new File(Paths.document, 'Warm Pad.xml');
  file.write(PRESET_XML);
  return file.uri;
}

beforeEach(() => jest.clearAllMocks());

describe('standalone services', () => {
  test('connect to the standalone instrument', () => {
    expect(createStandaloneServices()).toMatchObject({
      mode: 'standalone',
      engine: { instanceId: 'standalone' },
    });
  });

  test('a picked file has its name, byte count and bytes', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: writePresetFile() }] });

    const file = await createStandaloneServices().files.pickFile();

    expect(file).toMatchObject({ name: 'Warm Pad.xml', byteCount: Buffer.byteLength(PRESET_XML) });
    expect(Buffer.from(await file.readBytes()).toString()).toBe(PRESET_XML);
  });

  test('a cancelled picker resolves to null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(createStandaloneServices().files.pickFile()).resolves.toBeNull();
  });

  test('opening a missing document rejects', async () => {
    const { uri } = new File(Paths.document, 'missing.xml');

    await expect(createStandaloneServices().files.openFile(uri)).rejects.toThrow('does not exist');
  });

  test('sharing a name twice shares the newer text', async () => {
    const { files } = createStandaloneServices();

    await files.shareTextFile('Pad #1 100%.xml', 'older text');
    await files.shareTextFile('Pad #1 100%.xml', PRESET_XML);

    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect([sharedFile.name, sharedFile.textSync()]).toEqual(['Pad #1 100%.xml', PRESET_XML]);
  });

  test.each([
    [true, activateKeepAwakeAsync],
    [false, deactivateKeepAwake],
  ])('setKeepAwake(%s) reaches the idle timer', (isEnabled, expectedFunction) => {
    createStandaloneServices().system.setKeepAwake(isEnabled);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});

describe('plug-in services', () => {
  test('connect to the instrument of their own instance', () => {
    expect(['first', 'second'].map(createPluginServices)).toMatchObject([
      { mode: 'plugin', engine: { instanceId: 'first' } },
      { mode: 'plugin', engine: { instanceId: 'second' } },
    ]);
  });

  test('present the picker from their own instance', async () => {
    pluginDialogsModule.pickFileUri.mockResolvedValue(writePresetFile());

    const file = await createPluginServices('second').files.pickFile();

    expect(pluginDialogsModule.pickFileUri).toHaveBeenCalledWith('second');
    expect(file.name).toBe('Warm Pad.xml');
  });

  test('present the share sheet from their own instance', async () => {
    await createPluginServices('second').files.shareTextFile('Pad.xml', PRESET_XML);

    const { uri } = new File(Paths.cache, 'Pad.xml');
    expect(pluginDialogsModule.shareFileUri).toHaveBeenCalledWith('second', uri);
  });
});
