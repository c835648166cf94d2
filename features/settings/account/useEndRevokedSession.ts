import { useRuntime } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';

/** Returns a function that erases the account from this phone, once the server has revoked it. */
export function useEndRevokedSession(): () => Promise<void> {
  const { sessions } = useRuntime();
  const { storage } = useSession();
  return async () => {
    await sessions.signOut();
    // A 401 can have closed the session first, and that keeps the queued edits.
    await storage.closeAndErase();
  };
}
