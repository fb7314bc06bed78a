import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import { getAppGroupIdentifier } from './identifiers';

export function createAppGroupEntitlements(config: ExpoConfig) {
  return { 'com.apple.security.application-groups': [getAppGroupIdentifier(config)] };
}

/** MMKV and the preset backups locate the group's container through `AppGroupIdentifier`. */
export function createAppGroupInfo(config: ExpoConfig) {
  return { AppGroupIdentifier: getAppGroupIdentifier(config) };
}

/** Adds the app to the App Group that it shares with the Audio Unit extension. */
export const withAppGroup: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, createAppGroupEntitlements(modConfig));
    return modConfig;
  });
  return withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, createAppGroupInfo(modConfig));
    return modConfig;
  });
};
