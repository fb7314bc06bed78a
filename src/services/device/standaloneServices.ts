import { getDocumentAsync } from 'expo-document-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { STANDALONE_INSTANCE_ID } from '@/modules/synth-engine/src/nativeModules';

import type { Services } from '../Services';
import { createDeviceServices } from './deviceServices';

export function createStandaloneServices(): Services {
  return createDeviceServices({
    mode: 'standalone',
    instanceId: STANDALONE_INSTANCE_ID,
    fileDialogs: {
      async pickFileUri() {
        const { assets } = await getDocumentAsync({
          // iOS counts XML as text, so this also admits a preset that was saved as .txt.
          type: 'text/*',
          // The picker returns a copy already; a second one would lose the file's name.
          copyToCacheDirectory: false,
        });
        return assets?.[0]?.uri ?? null;
      },
      shareFileUri: (uri) => shareAsync(uri),
    },
    application: {
      openSettings: () => void Linking.openSettings(),
      setKeepAwake: (isEnabled) =>
        void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    },
  });
}
