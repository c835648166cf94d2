import { randomUUID } from 'node:crypto';

import { QueryClient } from '@tanstack/react-query';

import { serializeRequest, type Api } from '@/lib/api/createApi';
import { NetworkError, type ErrorBody } from '@/lib/api/errors';
import type { SerializedRequest } from '@/lib/api/types';
import { AccountStorage } from '@/lib/session/AccountStorage';
import { createMemoryStorage } from '@/test-support/createMemoryStorage';
import { NOW, USER_ID } from '@/test-support/factories';

import type { Mutation } from '../entities';
import { SyncEngine } from '../SyncEngine';
import { buildItem, buildReply } from './factories';

/** Gives scripted replies. The simulation in benchmarks/ runs the engine against the real server. */
class ScriptedServer {
  isReachable = true;
  reply = buildReply({ rows: { checklistItem: [buildItem()] } });
  readonly requests: (SerializedRequest & { idempotencyKey?: string })[] = [];
  readonly mutations: Mutation[] = [];
  /** Runs before each reply. It throws to fail the request. */
  interceptRequest: (request: SerializedRequest) => unknown = () => undefined;
  findRefusal: (mutation: Mutation) => ErrorBody | null = () => null;

  readonly api: Api = {
    request: (method, path, input) => this.api.send(serializeRequest(method, path, input)) as never,
    send: async (request, options) => {
      if (!this.isReachable) throw new NetworkError('isReachable is false.');
      this.requests.push({ ...request, idempotencyKey: options?.idempotencyKey });
      await this.interceptRequest(request);
      if (request.url === '/sync') return this.reply;
      if (request.url !== '/mutations') return '';
      const { mutations } = request.body as { mutations: Mutation[] };
      this.mutations.push(...mutations);
      return { results: mutations.map((each) => ({ id: each.id, error: this.findRefusal(each) })) };
    },
  };

  failRequests(url: string, error: Error = new NetworkError(`${url} failed.`)): void {
    this.interceptRequest = (request) => {
      if (request.url === url) throw error;
    };
  }
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** A phone that has synced one checklist item, whose id is `item` and whose text is `Towels`. */
export async function createTestPhone() {
  const server = new ScriptedServer();
  const storage = createMemoryStorage();
  const clock = { time: NOW.getTime(), getNow: () => new Date(clock.time) };
  const openEngine = () =>
    SyncEngine.open({
      api: server.api,
      storage: new AccountStorage(storage, USER_ID),
      clock,
      queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
      generateId: randomUUID,
    });

  const phone = {
    server,
    storage,
    clock,
    sync: await openEngine(),
    async restart() {
      phone.sync = await openEngine();
    },
    getItemText: () => phone.sync.getTable('checklistItem').get('item')?.text,
    getStatus: () => phone.sync.status.getState(),
  };
  await phone.sync.synchronize();
  server.reply = buildReply();
  server.requests.length = 0;
  return phone;
}
