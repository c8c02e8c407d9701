import type { KeyValueStorage } from '@gleisfunk/mobile-app/src/ports';

/** Stores values in `localStorage`, apart from those of any other `namespace`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
