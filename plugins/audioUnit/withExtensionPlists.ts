import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { IOSConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { createAudioComponent } from '../identifiers';
import { createAppGroupEntitlements, createAppGroupInfo } from '../withAppGroup';
import { ENTITLEMENTS_PATH, INFO_PLIST_PATH, type AudioUnitOptions } from './extensionTarget';

const PRINCIPAL_CLASS = '$(PRODUCT_MODULE_NAME).AudioUnitViewController';

function createInfoPlist(config: ExpoConfig, { fontPaths }: AudioUnitOptions) {
  const audioComponent = {
    ...createAudioComponent(config, 'audioUnit'),
    description: `${config.name} additive synthesizer`,
    factoryFunction: PRINCIPAL_CLASS,
    sandboxSafe: true,
    tags: ['Synthesizer'],
  };
  return {
    ...createAppGroupInfo(config),
    CADisableMinimumFrameDurationOnPhone: true,
    CFBundleDevelopmentRegion: '$(DEVELOPMENT_LANGUAGE)',
    CFBundleDisplayName: config.name,
    CFBundleExecutable: '$(EXECUTABLE_NAME)',
    CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
    CFBundleInfoDictionaryVersion: '6.0',
    CFBundleName: '$(PRODUCT_NAME)',
    CFBundlePackageType: '$(PRODUCT_BUNDLE_PACKAGE_TYPE)',
    // App Store validation requires both versions to equal the app's.
    CFBundleShortVersionString: IOSConfig.Version.getVersion(config),
    CFBundleVersion: IOSConfig.Version.getBuildNumber(config),
    UIAppFonts: fontPaths.map((fontPath) => path.basename(fontPath)),
    NSExtension: {
      NSExtensionPointIdentifier: 'com.apple.AudioUnit-UI',
      NSExtensionPrincipalClass: PRINCIPAL_CLASS,
      NSExtensionAttributes: { AudioComponents: [audioComponent] },
    },
  };
}

function writePlist(filePath: string, content: object): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, plist.build(content));
}

export const withExtensionPlists: ConfigPlugin<AudioUnitOptions> = (config, options) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const iosDirectory = modConfig.modRequest.platformProjectRoot;
      writePlist(path.join(iosDirectory, INFO_PLIST_PATH), createInfoPlist(modConfig, options));
      writePlist(path.join(iosDirectory, ENTITLEMENTS_PATH), createAppGroupEntitlements(modConfig));
      return modConfig;
    },
  ]);
