import type { Schemas } from '@/lib/api/types';

type RowLists = Required<Schemas['SyncRows']>;

export type EntityName = keyof RowLists;
export type Row<E extends EntityName> = RowLists[E][number];
export type Table<E extends EntityName> = ReadonlyMap<string, Row<E>>;

/** The sync machinery reads these two columns, and treats the rest as opaque. */
export interface AnyRow {
  id: string;
  scopeId: string;
}
export type AnyTable = ReadonlyMap<string, AnyRow>;
export type Tables = Readonly<Record<string, AnyTable>>;

export type Mutation = Schemas['MutationsRequest']['mutations'][number];
export type Action = 'create' | 'update' | 'delete';

/** The entities for which the server has a handler of `A`. */
export type EntityWith<A extends Action> = Extract<Mutation, { action: A }>['entity'];
export type MutationValues<E extends EntityName, A extends Action> = Extract<
  Mutation,
  { entity: E; action: A }
>['values'];

export const EMPTY_TABLE: ReadonlyMap<string, never> = new Map<string, never>();

const rowArrays = new WeakMap<object, unknown[]>();

/** Returns the same array for as long as `table` is the same, so it is safe as a memo dependency. */
export function listRows<R>(table: ReadonlyMap<string, R>): readonly R[] {
  if (!rowArrays.has(table)) rowArrays.set(table, [...table.values()]);
  return rowArrays.get(table) as R[];
}
