// Lets this file import the config plugins, which are TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withAudioUnit } from './plugins/audioUnit/withAudioUnit';
import { withAppGroup } from './plugins/withAppGroup';
import { withInterAppAudio } from './plugins/withInterAppAudio';

const FONT_PATHS = ['Regular', 'Medium', 'SemiBold', 'Bold'].map(
  (weight) => `./assets/fonts/Inter-${weight}.ttf`,
);

const config: ExpoConfig = {
  name: 'Toliman',
  slug: 'toliman',
  version: '1.0.0',
  scheme: 'toliman',
  platforms: ['ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    // The App Group and the extension's identifier derive from this one.
    bundleIdentifier: 'app.toliman.synth',
    buildNumber: '1',
    supportsTablet: true,
    icon: {
      light: './assets/images/icon-light.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSBluetoothAlwaysUsageDescription:
        'Toliman uses Bluetooth to connect to wireless MIDI keyboards and controllers.',
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Toliman Preset',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.xml'],
        },
      ],
      // The system passes a copy, which is readable without security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    // `pod install` adds the reasons that React Native and the other pods declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  plugins: [
    'expo-router',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', { fonts: FONT_PATHS }],
    [
      'expo-splash-screen',
      {
        imageWidth: 200,
        image: './assets/images/splash-light.png',
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
  ],
};

export default withAudioUnit(withInterAppAudio(withAppGroup(config)), { fontPaths: FONT_PATHS });
