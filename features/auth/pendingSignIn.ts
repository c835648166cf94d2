import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const STORAGE_KEY = 'pendingSignInEmail';

/** The address that this phone last asked a link for. It is stored, since the link can cold-start the app. */
export function readPendingEmail(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(STORAGE_KEY).catch(() => null);
}

export async function writePendingEmail(
  storage: KeyValueStorage,
  email: string | null,
): Promise<void> {
  const write =
    email === null ? storage.removeItem(STORAGE_KEY) : storage.setItem(STORAGE_KEY, email);
  // Without it the link still works, after the user has typed their address again.
  await write.catch(() => undefined);
}
