import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { SecureStore } from './SecureStore';

/** The default accessibility rejects reads while the phone is locked, as in a background task. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives an uninstall and `storage` does not. A key without a marker in `storage`
 * therefore holds a value from a previous installation, which is deleted before the key is used.
 */
export function createNativeSecureStore(storage: KeyValueStorage): SecureStore {
  let lastOperation: Promise<unknown> = Promise.resolve();

  async function deleteStaleValue(key: string): Promise<void> {
    const markerKey = `secureStore.${key}`;
    if (await storage.getItem(markerKey)) return;
    await deleteItemAsync(key, KEYCHAIN_OPTIONS);
    await storage.setItem(markerKey, 'installed');
  }

  /** Operations run in order, so that `deleteStaleValue` never deletes a concurrent write. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    getItem: (key) =>
      enqueueOperation(async () => {
        await deleteStaleValue(key);
        return getItemAsync(key, KEYCHAIN_OPTIONS);
      }),
    setItem: (key, value) =>
      enqueueOperation(async () => {
        await deleteStaleValue(key);
        await setItemAsync(key, value, KEYCHAIN_OPTIONS);
      }),
    removeItem: (key) => enqueueOperation(() => deleteItemAsync(key, KEYCHAIN_OPTIONS)),
  };
}
