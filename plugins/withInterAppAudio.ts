import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import { createAudioComponent } from './identifiers';

/** Declares the app as an inter-app audio instrument. `TLMInterAppAudio` publishes this entry. */
export const withInterAppAudio: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['inter-app-audio'] = true;
    return modConfig;
  });
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.AudioComponents = [createAudioComponent(modConfig, 'interAppAudio')];
    return modConfig;
  });
};
