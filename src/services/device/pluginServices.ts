import { pluginDialogsModule } from '@/modules/synth-engine/src/nativeModules';

import type { Services } from '../Services';
import { createDeviceServices } from './deviceServices';

export function createPluginServices(instanceId: string): Services {
  return createDeviceServices({
    mode: 'plugin',
    instanceId,
    fileDialogs: {
      pickFileUri: () => pluginDialogsModule.pickFileUri(instanceId),
      shareFileUri: (uri) => pluginDialogsModule.shareFileUri(instanceId, uri),
    },
    // An extension cannot open another app, and its host controls the idle timer.
    application: { openSettings: () => {}, setKeepAwake: () => {} },
  });
}
