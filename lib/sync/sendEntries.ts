import type { Api } from '@/lib/api/createApi';
import { ApiError, type ErrorBody } from '@/lib/api/errors';

import type { Mutation } from './entities';
import type { OutboxEntry } from './Outbox';

const MAX_MUTATIONS_PER_REQUEST = 200;

type MutationEntry = Extract<OutboxEntry, { kind: 'mutation' }>;

export interface Outcome {
  id: string;
  error: ErrorBody | null;
}

function toMutation({ id, entity, action, rowId, values, editedAt }: MutationEntry): Mutation {
  const mutation = {
    id,
    entity,
    action,
    rowId,
    values,
    editedAt: new Date(editedAt).toISOString(),
  };
  // The builders in edits.ts checked this entity, action and values together.
  return mutation as Mutation;
}

function takeLeadingMutations(entries: OutboxEntry[]): MutationEntry[] {
  const batch: MutationEntry[] = [];
  for (const entry of entries.slice(0, MAX_MUTATIONS_PER_REQUEST)) {
    if (entry.kind !== 'mutation') break;
    batch.push(entry);
  }
  return batch;
}

/**
 * Sends the first command, or the leading run of mutations, of `entries` in one request.
 * Rejects on a failure that a later attempt can overcome.
 */
export async function sendLeadingEntries(api: Api, entries: OutboxEntry[]): Promise<Outcome[]> {
  const [firstEntry] = entries;
  if (!firstEntry) return [];
  const batch = takeLeadingMutations(entries);

  try {
    if (firstEntry.kind === 'command') {
      await api.send(firstEntry.request, { idempotencyKey: firstEntry.id });
      return [{ id: firstEntry.id, error: null }];
    }
    const body = { mutations: batch.map(toMutation) };
    return (await api.request('post', '/mutations', { body })).results;
  } catch (error) {
    if (!(error instanceof ApiError && error.isRefusal)) throw error;
    // The whole request was refused. Halving it isolates the entry that caused that.
    if (batch.length > 1) return sendLeadingEntries(api, batch.slice(0, batch.length / 2));
    return [{ id: firstEntry.id, error: error.body }];
  }
}
