import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { createMemoryStateStorage } from '@/dev/fakes/createMemoryStateStorage';
import type { Schemas } from '@/lib/api/types';
import { createRuntime, type Runtime } from '@/lib/runtime';
import { AccountStorage } from '@/lib/session/AccountStorage';
import type { Session } from '@/lib/session/openSession';
import { applySyncReply, EMPTY_REPLICA } from '@/lib/sync/replica';
import { ReplicaStorage } from '@/lib/sync/ReplicaStorage';

import { createMemoryStorage } from './createMemoryStorage';
import { buildProfile, NOW, USER_ID } from './factories';

export interface OfflineSession {
  services: FakeServices;
  runtime: Runtime;
  session: Session;
}

/** Signs in on a phone that has `rows` cached and no connection, with the clock stopped at `NOW`. */
export async function createOfflineSession(
  rows: Schemas['SyncRows'] = {},
): Promise<OfflineSession> {
  let now = NOW;
  const listeners = new Set<() => void>();
  const services = createFakeServices({
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    stateStorage: createMemoryStateStorage(),
    getUserId: () => USER_ID,
    clock: {
      getNow: () => now,
      setNow(instant) {
        now = instant;
        listeners.forEach((listener) => listener());
      },
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    localization: {
      getPreferences: () => ({
        locale: 'en-US',
        region: 'US',
        timeZone: 'America/New_York',
        uses24HourClock: false,
        firstWeekday: 0,
      }),
    },
  });
  services.network.store.setState({ isConnected: false });

  const reply = {
    cursor: '',
    serverTime: NOW.toISOString(),
    scopeIds: [USER_ID],
    snapshotScopeIds: [],
    removals: [],
    rows: { user: [buildProfile()], ...rows },
  };
  await new ReplicaStorage(new AccountStorage(services.storage, USER_ID)).save(
    applySyncReply(EMPTY_REPLICA, reply, NOW.getTime()),
  );

  const runtime = createRuntime(services);
  await runtime.sessions.signIn({ token: 'token', userId: USER_ID });
  const { session } = runtime.sessions.store.getState();
  if (!session) throw new Error('signIn did not open a session.');
  return { services, runtime, session };
}
