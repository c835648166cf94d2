import { randomUUID } from 'node:crypto';

import { createApi, type Api } from '@/lib/api/createApi';
import type { Credentials } from '@/lib/session/openSession';
import type {
  Action,
  EntityName,
  EntityWith,
  Mutation,
  MutationValues,
  Row,
} from '@/lib/sync/entities';
import type { DevServer } from '@/test-support/DevServer';

/** An account that acts through the API, to set a test up or to check its result. */
export class ApiAccount {
  readonly api: Api;
  readonly userId: string;

  private constructor(
    private readonly server: DevServer,
    readonly credentials: Credentials,
  ) {
    const network = { isConnected: () => true, subscribe: () => () => undefined };
    this.api = createApi({ apiUrl: server.url, network, token: credentials.token });
    this.userId = credentials.userId;
  }

  /** `name` is a sample account, or any other name for a new account that is not onboarded. */
  static async signIn(server: DevServer, name: string): Promise<ApiAccount> {
    const email = `${name.toLowerCase()}@example.com`;
    return new ApiAccount(server, (await server.http.post('/dev/sessions', { email })).data);
  }

  async listRows<E extends EntityName>(entity: E): Promise<Row<E>[]> {
    const { rows } = await this.api.request('get', '/sync', {});
    return (rows[entity] ?? []) as Row<E>[];
  }

  /** Returns the row's id, and throws if the server refuses the mutation. */
  async mutate<A extends Action, E extends EntityWith<A>>(
    entity: E,
    action: A,
    values: MutationValues<E, A>,
    rowId: string = randomUUID(),
  ): Promise<string> {
    const editedAt = (await this.server.http.get('/dev/clock')).data.now;
    const mutation = { id: randomUUID(), entity, action, rowId, values, editedAt } as Mutation;
    const { results } = await this.api.request('post', '/mutations', {
      body: { mutations: [mutation] },
    });
    const error = results[0]?.error;
    if (error) throw new Error(`${entity} ${action} was refused: ${error.detail}`);
    return rowId;
  }
}
