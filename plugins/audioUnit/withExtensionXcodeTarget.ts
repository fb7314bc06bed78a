import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

import { getExtensionBundleIdentifier } from '../identifiers';
import {
  ENTITLEMENTS_PATH,
  INFO_PLIST_PATH,
  SOURCE_DIRECTORY,
  TARGET_NAME,
  type AudioUnitOptions,
} from './extensionTarget';

const { Target, XcodeUtils } = IOSConfig;

function hasExtensionTarget(project: XcodeProject): boolean {
  return Target.getNativeTargets(project).some(
    ([, target]) => XcodeUtils.unquote(target.name) === TARGET_NAME,
  );
}

/** Xcode can report a dependency cycle when an extension is embedded after a script phase. */
function moveEmbedPhaseBeforeScripts(project: XcodeProject): void {
  const [, appTarget] = Target.findFirstNativeTarget(project);
  const buildPhases: { comment: string }[] = appTarget.buildPhases;
  const embedPhases = buildPhases.splice(-1);
  const resourcesIndex = buildPhases.findIndex(({ comment }) => comment === 'Resources');
  buildPhases.splice(resourcesIndex + 1, 0, ...embedPhases);
}

function addExtensionTarget(project: XcodeProject): void {
  // `addTarget` records the app's dependency on the extension only if these sections exist.
  // CocoaPods finds an extension's host target through that dependency.
  const { objects } = project.hash.project;
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};

  const { uuid } = project.addTarget(TARGET_NAME, 'app_extension');
  moveEmbedPhaseBeforeScripts(project);
  project.addBuildPhase([], 'PBXSourcesBuildPhase', 'Sources', uuid);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', uuid);
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', uuid);
  project.addBuildPhase([], 'PBXShellScriptBuildPhase', 'Bundle plug-in JavaScript', uuid, {
    shellPath: '/bin/sh',
    shellScript: `/bin/bash "$SRCROOT/${SOURCE_DIRECTORY}/bundle-javascript.sh"`,
    alwaysOutOfDate: true,
  });
}

function applyBuildSettings(project: XcodeProject, config: ExpoConfig): void {
  const [, appTarget] = Target.findFirstNativeTarget(project);
  const [, { buildConfigurationList }] = Target.findNativeTargetByName(project, TARGET_NAME);
  const configurations = XcodeUtils.getBuildConfigurationsForListId(
    project,
    buildConfigurationList,
  );

  for (const [, { name, buildSettings }] of configurations) {
    const [, { buildSettings: appSettings }] = XcodeUtils.getBuildConfigurationForListIdAndName(
      project,
      { configurationListId: appTarget.buildConfigurationList, buildConfiguration: name },
    );
    Object.assign(buildSettings, {
      APPLICATION_EXTENSION_API_ONLY: 'YES',
      CODE_SIGN_ENTITLEMENTS: ENTITLEMENTS_PATH,
      INFOPLIST_FILE: INFO_PLIST_PATH,
      IPHONEOS_DEPLOYMENT_TARGET: appSettings.IPHONEOS_DEPLOYMENT_TARGET,
      OTHER_LDFLAGS: appSettings.OTHER_LDFLAGS,
      PRODUCT_BUNDLE_IDENTIFIER: `"${getExtensionBundleIdentifier(config)}"`,
      SWIFT_OPTIMIZATION_LEVEL: name === 'Debug' ? '"-Onone"' : '"-O"',
      SWIFT_VERSION: '5.0',
      TARGETED_DEVICE_FAMILY: appSettings.TARGETED_DEVICE_FAMILY,
    });
    if (config.ios?.appleTeamId) buildSettings.DEVELOPMENT_TEAM = config.ios.appleTeamId;
  }
}

export const withExtensionXcodeTarget: ConfigPlugin<AudioUnitOptions> = (config, { fontPaths }) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const { platformProjectRoot, projectName } = modConfig.modRequest;
    if (!hasExtensionTarget(project)) addExtensionTarget(project);
    applyBuildSettings(project, modConfig);

    // Files are referenced in place, and those that the group already holds are skipped.
    const [targetUuid] = Target.findNativeTargetByName(project, TARGET_NAME);
    const destination = { project, targetUuid, groupName: TARGET_NAME };
    XcodeUtils.ensureGroupRecursively(project, TARGET_NAME);

    const sourcePaths = readdirSync(path.join(platformProjectRoot, SOURCE_DIRECTORY))
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => `${SOURCE_DIRECTORY}/${fileName}`);
    for (const filepath of sourcePaths) {
      XcodeUtils.addBuildSourceFileToGroup({ ...destination, filepath });
    }

    const resourcePaths = [
      ...fontPaths.map((fontPath) => path.posix.join('..', fontPath)),
      `${projectName}/PrivacyInfo.xcprivacy`,
    ];
    for (const filepath of resourcePaths) {
      XcodeUtils.addResourceFileToGroup({ ...destination, filepath, isBuildFile: true });
    }
    return modConfig;
  });
