import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const STORAGE_KEY = 'openedInviteCode';

/** The code of the last opened invite link. It is stored, since signing in can restart the app. */
export function readOpenedInviteCode(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(STORAGE_KEY).catch(() => null);
}

export function writeOpenedInviteCode(storage: KeyValueStorage, code: string): Promise<void> {
  return storage.setItem(STORAGE_KEY, code);
}

export async function clearOpenedInviteCode(storage: KeyValueStorage): Promise<void> {
  // A code that stays stored is only offered once more.
  await storage.removeItem(STORAGE_KEY).catch(() => undefined);
}
