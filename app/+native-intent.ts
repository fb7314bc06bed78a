import { encodeFileUriParameter } from '@/src/screens/import/fileUriParameter';

/** Routes a document from Files or AirDrop to the import sheet. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.startsWith('file:') ? `/import?file=${encodeFileUriParameter(path)}` : path;
}
