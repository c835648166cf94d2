import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/lib/session/SessionContext';

import { EMPTY_TABLE, listRows, type EntityName, type Row, type Table } from './entities';
import type { SyncEngine, SyncStatus } from './SyncEngine';
import { TABLE_QUERY_KEY } from './TableViews';

export function useSync(): SyncEngine {
  return useSession().sync;
}

/** Re-renders only when the selected value changes, compared deeply. */
export function useTableSelector<E extends EntityName, Selected>(
  entity: E,
  select: (table: Table<E>) => Selected,
): Selected {
  const { data } = useQuery<Table<E>, Error, Selected>({
    queryKey: [TABLE_QUERY_KEY, entity],
    queryFn: skipToken,
    initialData: EMPTY_TABLE,
    select,
  });
  // `initialData` means that the selector has always run.
  return data as Selected;
}

function selectWholeTable<T>(table: T): T {
  return table;
}

/** The rows of `entity` by id, with this phone's queued edits applied. */
export function useTable<E extends EntityName>(entity: E): Table<E> {
  return useTableSelector(entity, selectWholeTable);
}

/** The rows of `entity`, in no particular order. */
export function useRows<E extends EntityName>(entity: E): readonly Row<E>[] {
  return listRows(useTable(entity));
}

export function useRow<E extends EntityName>(
  entity: E,
  rowId: string | null | undefined,
): Row<E> | undefined {
  return useTableSelector(entity, (table) => (rowId ? table.get(rowId) : undefined));
}

/** Re-renders only when the selected value changes, compared shallowly. */
export function useSyncStatus<Selected>(select: (status: SyncStatus) => Selected): Selected {
  return useStore(useSync().status, useShallow(select));
}

/** The signed-in user's row. Signed-in screens are mounted only once it has synced. */
export function useProfile(): Row<'user'> {
  const { userId } = useSession();
  const profile = useRow('user', userId);
  if (!profile) throw new Error(`The replica has no user row with id ${userId}.`);
  return profile;
}
