import type { SecureStore } from '@/services/secureStore/SecureStore';
import { generateId } from '@/utils/generateId';

const STORAGE_KEY = 'installationId';

const installationIds = new WeakMap<SecureStore, Promise<string>>();

/** Kept in the secure store, because a backup must not copy it to another phone. */
export function getInstallationId(secureStore: SecureStore): Promise<string> {
  let installationId = installationIds.get(secureStore);
  if (!installationId) {
    installationId = loadOrCreateId(secureStore);
    installationIds.set(secureStore, installationId);
    installationId.catch(() => installationIds.delete(secureStore));
  }
  return installationId;
}

async function loadOrCreateId(secureStore: SecureStore): Promise<string> {
  const storedId = await secureStore.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const installationId = generateId();
  await secureStore.setItem(STORAGE_KEY, installationId);
  return installationId;
}
