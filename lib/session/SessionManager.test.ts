import { createApi } from '@/lib/api/createApi';
import { buildRename } from '@/lib/sync/testSupport/factories';
import type { Services } from '@/services/Services';
import { createMemoryStorage, type MemoryStorage } from '@/test-support/createMemoryStorage';
import { NOW } from '@/test-support/factories';

import type { Session } from './openSession';
import { SessionManager } from './SessionManager';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/lib/api/createApi', () => {
  const actual = jest.requireActual('@/lib/api/createApi');
  return { ...actual, createApi: jest.fn(actual.createApi) };
});

const DANA = { token: 'dana-1', userId: 'dana' };
const SAM = { token: 'sam-1', userId: 'sam' };

let storage: MemoryStorage;
let secureStore: MemoryStorage;
let sessions: SessionManager;
const clearAll = jest.fn();

/** Starts the app on a phone without a connection. */
async function launchApp(): Promise<void> {
  sessions = new SessionManager({
    apiUrl: 'http://127.0.0.1',
    storage,
    secureStore,
    clock: { getNow: () => NOW },
    network: { isConnected: () => false },
    push: { clearAll },
  } as unknown as Services);
  await sessions.restore();
}

function getSession(): Session {
  return sessions.store.getState().session!;
}

function countQueuedEdits(): number {
  return getSession().sync.status.getState().pendingEntries.length;
}

/** Acts as if the server had answered 401 to a request with `token`. */
async function refuseToken(token: string): Promise<void> {
  const [options] = jest.mocked(createApi).mock.calls.findLast(([each]) => each.token === token)!;
  options.onUnauthenticated!();
  // Transitions run in order, so this waits for the expiry.
  await sessions.restore();
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  secureStore = createMemoryStorage();
  await launchApp();
  await sessions.signIn(DANA);
  await getSession().storage.setItem('setting', 'on');
  await getSession().sync.enqueue(buildRename('Hats'));
});

describe('launch', () => {
  it('restores the session and its queued edits without a connection', async () => {
    await launchApp();

    expect([getSession().token, countQueuedEdits()]).toEqual([DANA.token, 1]);
  });

  it('opens the session when storage rejects every write', async () => {
    storage.limits.remainingWriteCount = 0;

    await launchApp();

    expect(countQueuedEdits()).toBe(1);
  });

  it('opens the session and reports the queued edit when no value is readable', async () => {
    // React Query logs that it discards its own cache.
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    storage.limits.readableValueBytes = 0;

    await launchApp();

    expect(getSession().sync.status.getState().refusedEntries).toHaveLength(1);
  });

  it('starts signed out when the stored credentials are damaged', async () => {
    secureStore.values.set('credentials', '{"token":');

    await launchApp();

    expect(sessions.store.getState()).toMatchObject({ phase: 'ready', session: null });
  });

  it('fails without signing out when the secure store is locked', async () => {
    secureStore.limits.readableValueBytes = 0;

    await launchApp();

    expect(sessions.store.getState().phase).toBe('failed');
  });

  it('restores the queued edits on a retry after the keys could not be listed', async () => {
    const getAllKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
    await launchApp();
    getAllKeys.mockRestore();

    await sessions.restore();

    expect(countQueuedEdits()).toBe(1);
  });
});

describe('sign-out', () => {
  it('erases the token, the stored data and the notifications without a connection', async () => {
    await sessions.signOut();

    expect([secureStore.values.size, storage.values.size]).toEqual([0, 0]);
    expect(clearAll).toHaveBeenCalledTimes(1);
  });

  it('ignores a write that comes after it', async () => {
    const { storage: accountStorage } = getSession();
    await sessions.signOut();

    await accountStorage.setItem('setting', 'late');

    expect(storage.values.size).toBe(0);
  });
});

describe('a refused token', () => {
  it('ends the session as expired', async () => {
    await refuseToken(DANA.token);

    expect(sessions.store.getState()).toMatchObject({ session: null, wasExpired: true });
  });

  it('erases everything but the queued edits', async () => {
    await refuseToken(DANA.token);

    expect([...storage.values.keys()]).toEqual([expect.stringContaining('account/dana/outbox/')]);
  });

  it('keeps an edit that was being saved when the session ended', async () => {
    const { sync } = getSession();
    await refuseToken(DANA.token);

    await sync.enqueue(buildRename('Late'));
    await sessions.signIn({ ...DANA, token: 'dana-2' });

    expect(countQueuedEdits()).toBe(2);
  });

  it('does not hand the queued edits to another account', async () => {
    await refuseToken(DANA.token);

    await sessions.signIn(SAM);

    expect(countQueuedEdits()).toBe(0);
  });

  it('does not end a later session', async () => {
    await sessions.signIn(SAM);

    await refuseToken(DANA.token);

    expect(getSession().userId).toBe(SAM.userId);
  });
});

it('keeps the queued edits when the signed-in account signs in again', async () => {
  await sessions.signIn({ ...DANA, token: 'dana-2' });

  expect(countQueuedEdits()).toBe(1);
});
