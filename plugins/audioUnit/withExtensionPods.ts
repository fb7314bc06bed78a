import { CodeGenerator, withPodfile, type ConfigPlugin } from 'expo/config-plugins';

import { TARGET_NAME } from './extensionTarget';

/** Expo modules that need an application's window or that only expo-router and Metro use. */
export const APP_ONLY_PACKAGES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@expo/ui',
  'expo-document-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-router',
  'expo-sharing',
  'expo-splash-screen',
];

// React Native libraries are not filtered: both targets link one generated component registry,
// which names the classes of every library.
const EXTENSION_TARGET = `target '${TARGET_NAME}' do
  use_expo_modules!(exclude: %w[${APP_ONLY_PACKAGES.join(' ')}])

  extension_config = use_native_modules!([
    'node', '--no-warnings', '--eval', "require('expo/bin/autolinking')",
    'expo-modules-autolinking', 'react-native-config', '--json', '--platform', 'ios'
  ])

  use_react_native!(
    :path => extension_config[:reactNativePath],
    :app_path => "#{Pod::Config.instance.installation_root}/..",
  )
end`;

// CocoaPods restricts every pod of an extension to extension-safe APIs, but Expo's and React
// Native's sources refer to `UIApplication.shared`.
const EXTENSION_API_SETTING = `    installer.pods_project.targets.each do |pod_target|
      pod_target.build_configurations.each do |build_configuration|
        build_configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'No'
      end
    end`;

export const withExtensionPods: ConfigPlugin = (config) =>
  withPodfile(config, (modConfig) => {
    const podfile = modConfig.modResults;
    podfile.contents = CodeGenerator.mergeContents({
      src: podfile.contents,
      newSrc: EXTENSION_API_SETTING,
      tag: 'audio-unit-extension-api',
      comment: '#',
      // After the closing parenthesis of `react_native_post_install`, whose last argument this is.
      anchor: /:ccache_enabled =>/,
      offset: 2,
    }).contents;
    podfile.contents = CodeGenerator.mergeContents({
      src: podfile.contents,
      newSrc: EXTENSION_TARGET,
      tag: 'audio-unit-target',
      comment: '#',
      anchor: /^prepare_react_native_project!/,
      offset: 1,
    }).contents;
    return modConfig;
  });
