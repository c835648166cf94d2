import { serializeRequest } from '@/lib/api/createApi';
import type { Method, PathFor, RequestInput, SerializedRequest } from '@/lib/api/types';

import type { Action, AnyRow, EntityName, EntityWith, MutationValues, Row } from './entities';

/** How an edit looks on this phone until the server's rows replace it. */
export type Preview = { entity: string; rowId: string } & (
  { type: 'insert'; values: AnyRow } | { type: 'patch'; values: object } | { type: 'remove' }
);

/** A change for the outbox: a mutation, or a command with an endpoint of its own. */
export type Edit = { previews: Preview[] } & (
  | { kind: 'mutation'; entity: string; action: Action; rowId: string; values: object }
  | { kind: 'command'; request: SerializedRequest }
);

/** `serverFields` predicts the columns that the server fills in. */
export function buildCreate<
  E extends EntityWith<'create'>,
  Values extends MutationValues<E, 'create'>,
>(entity: E, rowId: string, values: Values, serverFields: Omit<Row<E>, 'id' | keyof Values>): Edit {
  const row = { id: rowId, ...values, ...serverFields } as object as Row<E>;
  const previews = [previewInsert(entity, row)];
  return { kind: 'mutation', entity, action: 'create', rowId, values, previews };
}

/** Pass only the fields that the user changed: each one overwrites other members' earlier edits. */
export function buildUpdate<E extends EntityWith<'update'>>(
  entity: E,
  rowId: string,
  values: MutationValues<E, 'update'>,
): Edit {
  const previews: Preview[] = [{ type: 'patch', entity, rowId, values }];
  return { kind: 'mutation', entity, action: 'update', rowId, values, previews };
}

export function buildDelete(entity: EntityWith<'delete'>, rowId: string): Edit {
  const previews = [previewRemove(entity, rowId)];
  return { kind: 'mutation', entity, action: 'delete', rowId, values: {}, previews };
}

/** The endpoint must honor the `Idempotency-Key` header. */
export function buildCommand<M extends Method, P extends PathFor<M>>(
  method: M,
  path: P,
  input: RequestInput<M, P>,
): Edit {
  return { kind: 'command', request: serializeRequest(method, path, input), previews: [] };
}

/** Adds the effects that the server will derive from `edit`, such as removed children. */
export function addPreviews(edit: Edit, previews: Preview[]): Edit {
  return { ...edit, previews: [...edit.previews, ...previews] };
}

export function previewInsert<E extends EntityName>(entity: E, row: Row<E>): Preview {
  return { type: 'insert', entity, rowId: row.id, values: row };
}

export function previewPatch<E extends EntityName>(
  entity: E,
  rowId: string,
  values: Partial<Row<E>>,
): Preview {
  return { type: 'patch', entity, rowId, values };
}

export function previewRemove(entity: EntityName, rowId: string): Preview {
  return { type: 'remove', entity, rowId };
}
