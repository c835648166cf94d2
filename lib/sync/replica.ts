import { replaceEqualDeep } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';

import type { Preview } from './edits';
import { EMPTY_TABLE, type AnyRow, type AnyTable, type Tables } from './entities';

/** The server's rows as of `cursor`. A table that did not change keeps its identity. */
export interface Replica {
  tables: Tables;
  cursor: string;
  scopeIds: string[];
  /** The server's time at the last sync, in milliseconds. Null before the first one. */
  syncedAt: number | null;
  /** The server's clock minus the phone's, in milliseconds. */
  clockOffset: number;
}

export const EMPTY_REPLICA: Replica = {
  tables: {},
  cursor: '',
  scopeIds: [],
  syncedAt: null,
  clockOffset: 0,
};

export function applySyncReply(
  replica: Replica,
  reply: Schemas['SyncReply'],
  receivedAt: number,
): Replica {
  const changedTables: Record<string, Map<string, AnyRow>> = {};
  const editTable = (entity: string): Map<string, AnyRow> =>
    (changedTables[entity] ??= new Map(replica.tables[entity]));

  const staleScopeIds = new Set(
    replica.scopeIds.filter(
      (id) => !reply.scopeIds.includes(id) || reply.snapshotScopeIds.includes(id),
    ),
  );
  if (staleScopeIds.size > 0) {
    for (const [entity, table] of Object.entries(replica.tables)) {
      for (const row of table.values()) {
        if (staleScopeIds.has(row.scopeId)) editTable(entity).delete(row.id);
      }
    }
  }
  for (const { entity, id } of reply.removals) editTable(entity).delete(id);
  for (const [entity, rows] of Object.entries<AnyRow[]>(reply.rows)) {
    for (const row of rows) editTable(entity).set(row.id, row);
  }

  const syncedAt = Date.parse(reply.serverTime);
  return {
    tables: { ...replica.tables, ...changedTables },
    cursor: reply.cursor,
    scopeIds: reply.scopeIds,
    syncedAt,
    clockOffset: syncedAt - receivedAt,
  };
}

/** A previewed row that equals its counterpart in `previousView` keeps that row's identity. */
export function applyPreviews(
  table: AnyTable = EMPTY_TABLE,
  previews: Preview[],
  previousView: AnyTable = EMPTY_TABLE,
): AnyTable {
  if (previews.length === 0) return table;

  const view = new Map(table);
  for (const preview of previews) {
    const row = view.get(preview.rowId);
    if (preview.type === 'remove') view.delete(preview.rowId);
    if (preview.type === 'insert' && !row) view.set(preview.rowId, preview.values);
    if (preview.type === 'patch' && row) view.set(preview.rowId, { ...row, ...preview.values });
  }
  for (const { rowId } of previews) {
    const row = view.get(rowId);
    if (row) view.set(rowId, replaceEqualDeep(previousView.get(rowId), row));
  }
  return view;
}
