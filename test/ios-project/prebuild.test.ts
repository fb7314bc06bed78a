import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { createProjectCopy, listFilePaths, runPrebuild } from './projectCopy';
import { listSyntaxErrors, parseFile } from './syntaxTree';

const APP = 'Toliman';
const EXTENSION = 'TolimanAudioUnit';
const FONT_FILE_NAMES = ['Regular', 'Medium', 'SemiBold', 'Bold'].map(
  (name) => `Inter-${name}.ttf`,
);

let copyRoot;
let project;

beforeAll(() => {
  copyRoot = createProjectCopy();
  runPrebuild(copyRoot);
  project = IOSConfig.XcodeUtils.getPbxproj(copyRoot);
});

afterAll(() => rmSync(copyRoot, { recursive: true }));

const { unquote } = IOSConfig.XcodeUtils;
const getIosPath = (relativePath) => path.join(copyRoot, 'ios', relativePath);
const readIosFile = (relativePath) => readFileSync(getIosPath(relativePath), 'utf8');
const readInfo = (targetName) => plist.parse(readIosFile(`${targetName}/Info.plist`));
const readEntitlements = (targetName) =>
  plist.parse(readIosFile(`${targetName}/${targetName}.entitlements`));
const findTarget = (targetName) => IOSConfig.Target.findNativeTargetByName(project, targetName);

function getBuildSettings(targetName, buildConfiguration = 'Release') {
  const query = { targetName, buildConfiguration };
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, query).buildSettings;
}

function getBundleIdentifier(targetName) {
  return unquote(getBuildSettings(targetName).PRODUCT_BUNDLE_IDENTIFIER);
}

function findPhase(targetName, phaseType) {
  const [, { buildPhases }] = findTarget(targetName);
  const phasesById = project.hash.project.objects[phaseType];
  return buildPhases.map(({ value }) => phasesById[value]).find(Boolean);
}

function listPhasePaths(targetName, phaseType) {
  const { PBXBuildFile, PBXFileReference } = project.hash.project.objects;
  return findPhase(targetName, phaseType).files.map(({ value }) =>
    getIosPath(unquote(PBXFileReference[PBXBuildFile[value].fileRef].path)),
  );
}

describe.each([APP, EXTENSION])('%s', (targetName) => {
  test("joins the App Group named after the app's bundle identifier", () => {
    const expectedGroup = `group.${getBundleIdentifier(APP)}`;

    expect(readInfo(targetName).AppGroupIdentifier).toBe(expectedGroup);
    expect(readEntitlements(targetName)['com.apple.security.application-groups']).toEqual([
      expectedGroup,
    ]);
  });

  test('registers the fonts', () => {
    expect(readInfo(targetName).UIAppFonts).toEqual(FONT_FILE_NAMES);
  });

  test('copies the fonts and the privacy manifest', () => {
    const existingPaths = listPhasePaths(targetName, 'PBXResourcesBuildPhase').filter(existsSync);

    expect(existingPaths.map((filePath) => path.basename(filePath))).toEqual(
      expect.arrayContaining([...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy']),
    );
  });

  test.each(['Debug', 'Release'])('builds for iPhone and iPad in %s', (buildConfiguration) => {
    expect(getBuildSettings(targetName, buildConfiguration)).toMatchObject({
      CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`,
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      IPHONEOS_DEPLOYMENT_TARGET: '16.4',
      TARGETED_DEVICE_FAMILY: '"1,2"',
    });
  });
});

describe('app', () => {
  test('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = readInfo(APP).UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(readIosFile(`${APP}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
  });

  test('is resizable', () => {
    expect(readInfo(APP).UIRequiresFullScreen).toBe(false);
  });

  test('supports all four orientations', () => {
    expect(readInfo(APP).UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test('follows the system appearance', () => {
    expect(readInfo(APP).UIUserInterfaceStyle).toBe('Automatic');
  });

  test('plays in the background', () => {
    expect(readInfo(APP).UIBackgroundModes).toEqual(['audio']);
  });

  test('explains its use of Bluetooth', () => {
    expect(readInfo(APP).NSBluetoothAlwaysUsageDescription).toMatch(/MIDI/);
  });

  test('opens XML documents as copies', () => {
    expect(readInfo(APP)).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.xml'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test('is an inter-app audio instrument with its released codes', () => {
    expect(readEntitlements(APP)['inter-app-audio']).toBe(true);
    expect(readInfo(APP).AudioComponents).toMatchObject([
      { type: 'auri', subtype: 'tlmi', manufacturer: 'Tlmn', version: expect.any(Number) },
    ]);
  });

  test('depends on the extension', () => {
    const [, { dependencies }] = findTarget(APP);
    const [extensionId] = findTarget(EXTENSION);
    const { PBXTargetDependency } = project.hash.project.objects;

    expect(dependencies.map(({ value }) => PBXTargetDependency[value].target)).toEqual([
      extensionId,
    ]);
  });

  test('embeds the extension in PlugIns', () => {
    const plugInsDestination = 13;

    expect(findPhase(APP, 'PBXCopyFilesBuildPhase').dstSubfolderSpec).toBe(plugInsDestination);
    expect(listPhasePaths(APP, 'PBXCopyFilesBuildPhase')).toEqual([
      getIosPath(`${EXTENSION}.appex`),
    ]);
  });
});

describe('extension', () => {
  test('is an AUv3 instrument with a view and its released codes', () => {
    const component = { type: 'aumu', subtype: 'tlmn', manufacturer: 'Tlmn', sandboxSafe: true };

    expect(readInfo(EXTENSION).NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.AudioUnit-UI',
      NSExtensionAttributes: { AudioComponents: [{ ...component, tags: ['Synthesizer'] }] },
    });
  });

  test('compiles its principal class', () => {
    const [, className] = readInfo(EXTENSION).NSExtension.NSExtensionPrincipalClass.split('.');
    const sources = listPhasePaths(EXTENSION, 'PBXSourcesBuildPhase').map((filePath) =>
      readFileSync(filePath, 'utf8'),
    );

    expect(sources.join()).toContain(`class ${className}: AUViewController, AUAudioUnitFactory`);
  });

  test("extends the app's bundle identifier", () => {
    expect(getBundleIdentifier(EXTENSION)).toBe(`${getBundleIdentifier(APP)}.AudioUnit`);
  });

  test("has the app's version and build number", () => {
    const { CFBundleShortVersionString, CFBundleVersion } = readInfo(APP);

    expect(readInfo(EXTENSION)).toMatchObject({ CFBundleShortVersionString, CFBundleVersion });
  });

  test('finds the frameworks that the app embeds', () => {
    expect(getBuildSettings(EXTENSION).LD_RUNPATH_SEARCH_PATHS).toContain(
      '@executable_path/../../Frameworks',
    );
  });

  test('runs its own bundling script', () => {
    expect(findPhase(EXTENSION, 'PBXShellScriptBuildPhase').shellScript).toContain(
      '$SRCROOT/../targets/audio-unit/bundle-javascript.sh',
    );
  });
});

describe('Podfile', () => {
  test('is valid Ruby with the two targets at its top level', async () => {
    const podfile = await parseFile(getIosPath('Podfile'), 'ruby');
    const targetNames = podfile.children.flatMap(
      ({ text }) => /^target '(\w+)'/.exec(text)?.[1] ?? [],
    );

    expect(listSyntaxErrors(podfile)).toEqual([]);
    expect(targetNames).toEqual([EXTENSION, APP]);
  });

  test("lifts the extension API restriction after React Native's post-install step", () => {
    expect(readIosFile('Podfile')).toMatch(
      /react_native_post_install\(.*\n {4}\)\n.*\['APPLICATION_EXTENSION_API_ONLY'\] = 'No'/s,
    );
  });
});

test('a second prebuild changes no file', () => {
  const readAllFiles = () =>
    listFilePaths(getIosPath('.')).map((filePath) => [filePath, readFileSync(filePath, 'latin1')]);
  const expectedFiles = readAllFiles();

  runPrebuild(copyRoot);

  expect(readAllFiles()).toEqual(expectedFiles);
});
