import type { AccountStorage } from '@/lib/session/AccountStorage';

/** The setting is stored on this phone only, so that the server cannot learn of it. */
const HEALTH_ENABLED_KEY = 'health/isEnabled';

export async function readIsHealthEnabled(storage: AccountStorage): Promise<boolean> {
  return (await storage.getItem(HEALTH_ENABLED_KEY)) === 'true';
}

export function writeIsHealthEnabled(storage: AccountStorage, isEnabled: boolean): Promise<void> {
  return storage.setItem(HEALTH_ENABLED_KEY, String(isEnabled));
}
