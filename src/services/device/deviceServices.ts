import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';

import { synthEngineModule } from '@/modules/synth-engine/src/nativeModules';
import { createWorkletInput } from '@/modules/synth-engine/src/workletInput';

import type { HapticKind, Services, SystemService } from '../Services';
import { createDeviceFiles, type FileDialogs } from './deviceFiles';
import { createDeviceStorage } from './deviceStorage';
import { DeviceSymbolView } from './DeviceSymbolView';

const HAPTIC_FUNCTIONS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** What differs between the app and the extension. */
interface DeviceOptions {
  mode: Services['mode'];
  instanceId: string;
  fileDialogs: FileDialogs;
  application: Pick<SystemService, 'openSettings' | 'setKeepAwake'>;
}

/** This module and its imports use only APIs that work in an app extension. */
export function createDeviceServices(options: DeviceOptions): Services {
  const engine = new synthEngineModule.Engine(options.instanceId);
  return {
    mode: options.mode,
    engine,
    workletInput: createWorkletInput(engine),
    storage: createDeviceStorage(),
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      async writeText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    files: createDeviceFiles(options.fileDialogs),
    system: {
      ...options.application,
      appVersion: Constants.expoConfig?.version ?? '',
      createUuid: randomUUID,
      playHaptic: (kind) => void HAPTIC_FUNCTIONS[kind](),
    },
    SymbolView: DeviceSymbolView,
  };
}
