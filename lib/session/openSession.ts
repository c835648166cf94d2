import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { createApi, type Api } from '@/lib/api/createApi';
import type { Schemas } from '@/lib/api/types';
import { SyncEngine } from '@/lib/sync/SyncEngine';
import { TABLE_QUERY_KEY } from '@/lib/sync/TableViews';
import type { Services } from '@/services/Services';
import { generateId } from '@/utils/generateId';

import { AccountStorage } from './AccountStorage';

export type Credentials = Schemas['SessionReply'];

/** Everything that belongs to the signed-in account. None of it outlives the sign-out. */
export interface Session extends Credentials {
  api: Api;
  sync: SyncEngine;
  storage: AccountStorage;
  queryClient: QueryClient;
}

/** Opens the account's stored data. It does not use the network. */
export async function openSession(
  services: Services,
  credentials: Credentials,
  onUnauthenticated: () => void,
): Promise<Session> {
  const { apiUrl, network, clock } = services;
  const api = createApi({ apiUrl, network, token: credentials.token, onUnauthenticated });
  const storage = new AccountStorage(services.storage, credentials.userId);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } },
  });

  // The tables are too large for the persister's single key, so the engine stores those itself.
  const [, queriesRestored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] !== TABLE_QUERY_KEY && state.data !== undefined,
    },
  });
  const [sync] = await Promise.all([
    SyncEngine.open({ api, storage, clock, queryClient, generateId }),
    queriesRestored.catch(() => undefined),
  ]);
  return { ...credentials, api, sync, storage, queryClient };
}
