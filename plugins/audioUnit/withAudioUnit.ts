import type { ConfigPlugin } from 'expo/config-plugins';

import type { AudioUnitOptions } from './extensionTarget';
import { withExtensionPlists } from './withExtensionPlists';
import { withExtensionPods } from './withExtensionPods';
import { withExtensionXcodeTarget } from './withExtensionXcodeTarget';

/** Generates the AUv3 instrument extension around the sources in `targets/audio-unit`. */
export const withAudioUnit: ConfigPlugin<AudioUnitOptions> = (config, options) => {
  config = withExtensionPlists(config, options);
  config = withExtensionXcodeTarget(config, options);
  return withExtensionPods(config);
};
