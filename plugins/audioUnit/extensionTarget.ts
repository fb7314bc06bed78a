/** The name of the Xcode target, its Swift module and its directory in `ios/`. */
export const TARGET_NAME = 'TolimanAudioUnit';

/** These paths are relative to `ios/`. */
export const SOURCE_DIRECTORY = '../targets/audio-unit';
export const INFO_PLIST_PATH = `${TARGET_NAME}/Info.plist`;
export const ENTITLEMENTS_PATH = `${TARGET_NAME}/${TARGET_NAME}.entitlements`;

export interface AudioUnitOptions {
  /** Relative to the project root. */
  fontPaths: readonly string[];
}
