import type { StateStorage } from 'zustand/middleware';

/** The `storage` argument of the fakes where localStorage does not exist. */
export function createMemoryStateStorage(): StateStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}
