import type { FileService, ReadableFile } from '@/src/services/Services';

function createReadableFile(name: string, blob: Blob): ReadableFile {
  return {
    name,
    byteCount: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createReadableFile(file.name, file) : null);
      });
      input.click();
    }),

  async openFile(uri) {
    throw new Error(`uri ${uri} cannot be opened: a browser has no access to device files`);
  },

  async shareTextFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/xml' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
