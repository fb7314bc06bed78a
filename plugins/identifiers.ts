import type { ExpoConfig } from 'expo/config';
import { IOSConfig } from 'expo/config-plugins';

/** Host projects find the instrument by its four-character codes, so they never change. */
const MANUFACTURER_CODE = 'Tlmn';
const CODES_BY_COMPONENT_KIND = {
  audioUnit: { type: 'aumu', subtype: 'tlmn' },
  interAppAudio: { type: 'auri', subtype: 'tlmi' },
};

function getBundleIdentifier(config: ExpoConfig): string {
  const bundleIdentifier = config.ios?.bundleIdentifier;
  if (!bundleIdentifier) throw new Error('ios.bundleIdentifier is missing from the app config');
  return bundleIdentifier;
}

export function getAppGroupIdentifier(config: ExpoConfig): string {
  return `group.${getBundleIdentifier(config)}`;
}

export function getExtensionBundleIdentifier(config: ExpoConfig): string {
  return `${getBundleIdentifier(config)}.AudioUnit`;
}

/** Returns one element of an `AudioComponents` array in an Info.plist. */
export function createAudioComponent(
  config: ExpoConfig,
  kind: keyof typeof CODES_BY_COMPONENT_KIND,
) {
  const versionNumbers = IOSConfig.Version.getVersion(config).split('.').map(Number);
  const [major = 0, minor = 0, patch = 0] = versionNumbers;
  return {
    ...CODES_BY_COMPONENT_KIND[kind],
    manufacturer: MANUFACTURER_CODE,
    // Hosts parse this as "Manufacturer: Product".
    name: `${config.name}: ${config.name}`,
    version: (major << 16) | (minor << 8) | patch,
  };
}
