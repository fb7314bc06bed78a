/** Routes a document from Files or AirDrop to the import sheet. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.startsWith('file:') ? `/import?fileUri=${encodeURIComponent(path)}` : path;
}
