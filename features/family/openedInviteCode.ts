import { useEffect, useState } from 'react';

import { useServices } from '@/lib/runtime';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const STORAGE_KEY = 'openedInviteCode';

/**
 * The code of the last opened invite link. It is stored, since signing in can restart the app.
 * It is read on mount: `JoinLinkScreen` replaces the layout, so every link remounts the caller.
 */
export function useOpenedInviteCode(): string | null {
  const { storage } = useServices();
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(setCode, () => setCode(null));
  }, [storage]);
  return code;
}

export function writeOpenedInviteCode(storage: KeyValueStorage, code: string): Promise<void> {
  return storage.setItem(STORAGE_KEY, code);
}

export async function clearOpenedInviteCode(storage: KeyValueStorage): Promise<void> {
  // A code that stays stored is only offered once more.
  await storage.removeItem(STORAGE_KEY).catch(() => undefined);
}
