import { File, Paths } from 'expo-file-system';

import type { FileService, ReadableFile } from '../Services';

/** The system dialogs, which the app and the extension present in different ways. */
export interface FileDialogs {
  /** Resolves to null when the user cancels. */
  pickFileUri(): Promise<string | null>;
  shareFileUri(uri: string): Promise<void>;
}

async function openFile(uri: string): Promise<ReadableFile> {
  const file = new File(uri);
  if (!file.exists) throw new Error(`${uri} does not exist or is not readable`);
  return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export function createDeviceFiles(dialogs: FileDialogs): FileService {
  return {
    openFile,
    async pickFile() {
      const uri = await dialogs.pickFileUri();
      return uri === null ? null : openFile(uri);
    },
    async shareTextFile(fileName, text) {
      // A receiving app can read the file after the sheet closes, so iOS is left to purge it.
      const file = new File(Paths.cache, fileName);
      file.write(text);
      await dialogs.shareFileUri(file.uri);
    },
  };
}
