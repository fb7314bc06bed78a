import type { KeyValueStorage } from '@/src/services/Services';

/** Stores each key in `localStorage` as `<namespace>/<key>`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
