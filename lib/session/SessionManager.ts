import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { OUTBOX_KEY_PREFIX } from '@/lib/sync/Outbox';
import type { Services } from '@/services/Services';

import { openSession, type Credentials, type Session } from './openSession';

const CREDENTIALS_KEY = 'credentials';

/** Returns null for a damaged value, which no retry would repair: the user signs in again. */
function parseCredentials(json: string | null): Credentials | null {
  try {
    return z.object({ token: z.string(), userId: z.string() }).parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

export interface SessionState {
  /** `failed`: the stored session could not be read. That is not a sign-out, so retry. */
  phase: 'loading' | 'failed' | 'ready';
  session: Session | null;
  /** True after the server has refused the last session's token. */
  wasExpired: boolean;
}

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    phase: 'loading',
    session: null,
    wasExpired: false,
  }));

  private lastTransition: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: Services) {}

  /** Opens the stored session, unless that is done already. Never rejects. */
  restore(): Promise<void> {
    return this.runTransition(async () => {
      if (this.store.getState().phase === 'ready') return;
      const credentials = parseCredentials(
        await this.services.secureStore.getItem(CREDENTIALS_KEY),
      );
      const session = credentials && (await this.openSession(credentials));
      this.store.setState({ phase: 'ready', session });
    }).catch(() => this.store.setState({ phase: 'failed' }));
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.runTransition(async () => {
      await this.closeSession('replaced');
      await this.services.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      this.store.setState({ phase: 'ready', session: await this.openSession(credentials) });
    });
  }

  /** Erases the account from this phone, queued edits included, without waiting for the server. */
  signOut(): Promise<void> {
    return this.runTransition(async () => {
      const { session } = this.store.getState();
      session?.api.request('delete', '/auth/session', {}).catch(() => undefined);
      await this.closeSession('signedOut');
    });
  }

  private openSession(credentials: Credentials): Promise<Session> {
    const expireSession = async (): Promise<void> => {
      if (this.store.getState().session?.token !== credentials.token) return;
      await this.closeSession('expired');
    };
    return openSession(this.services, credentials, () => void this.runTransition(expireSession));
  }

  /** Only a sign-out erases queued edits. Otherwise they are sent at that account's next sign-in. */
  private async closeSession(reason: 'signedOut' | 'expired' | 'replaced'): Promise<void> {
    const { session } = this.store.getState();
    this.store.setState({ session: null, wasExpired: reason === 'expired' });
    if (!session) return;
    await Promise.all([
      this.services.secureStore.removeItem(CREDENTIALS_KEY),
      session.storage.closeAndErase(reason === 'signedOut' ? undefined : OUTBOX_KEY_PREFIX),
      this.services.push.clearAll(),
    ]);
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    const result = this.lastTransition.then(transition);
    this.lastTransition = result.catch(() => undefined);
    return result;
  }
}
