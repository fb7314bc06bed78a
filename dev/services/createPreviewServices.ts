import packageManifest from '@/package.json';
import type { Services } from '@/src/services/Services';
import type { SynthEngine } from '@/src/services/SynthEngine';

import { browserFiles } from './browserFiles';
import { createBrowserStorage } from './browserStorage';
import { PreviewSymbolView } from './PreviewSymbolView';

export function createPreviewServices(engine: SynthEngine, mode: Services['mode']): Services {
  return {
    mode,
    engine,
    // In a browser, worklets run on the JavaScript thread.
    workletInput: engine,
    storage: {
      presets: createBrowserStorage('presets'),
      presetBackups: createBrowserStorage('presetBackups'),
      preferences: createBrowserStorage('preferences'),
    },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    files: browserFiles,
    system: {
      appVersion: packageManifest.version,
      createUuid: () => crypto.randomUUID(),
      playHaptic: () => {},
      openSettings: () => window.alert('On a device, this opens the Settings app.'),
      setKeepAwake: () => {},
    },
    SymbolView: PreviewSymbolView,
  };
}
