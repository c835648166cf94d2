import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Table } from '@/lib/sync/entities';
import { useSync, useTableSelector } from '@/lib/sync/hooks';

import { listSortedItems } from '../checklist';

/** A ticked row stays in position this long, so that a quick second tap hits the intended row. */
export const REORDER_DELAY_MS = 900;

function listDoneIds(table: Table<'checklistItem'>, checklistId: string): string[] {
  return listSortedItems(table, checklistId).flatMap((item) => (item.done ? item.id : []));
}

/** The ids of the ticked items, as of the last pause of `REORDER_DELAY_MS` between changes. */
function useDelayedDoneIds(checklistId: string): string[] {
  const sync = useSync();
  const [doneIds, setDoneIds] = useState(() =>
    listDoneIds(sync.getTable('checklistItem'), checklistId),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let scheduledTable: Table<'checklistItem'> | undefined;
    function scheduleReorder(): void {
      const table = sync.getTable('checklistItem');
      if (table === scheduledTable) return;
      scheduledTable = table;
      clearTimeout(timer);
      timer = setTimeout(
        () => setDoneIds((previous) => replaceEqualDeep(previous, listDoneIds(table, checklistId))),
        REORDER_DELAY_MS,
      );
    }
    scheduleReorder();
    const unsubscribe = sync.status.subscribe(scheduleReorder);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [sync, checklistId]);

  return doneIds;
}

/** The item ids of both sections. A tick does not re-render the caller until its row moves. */
export function useItemOrder(checklistId: string): { openIds: string[]; doneIds: string[] } {
  const itemIds = useTableSelector(
    'checklistItem',
    useCallback(
      (table: Table<'checklistItem'>) => listSortedItems(table, checklistId).map((item) => item.id),
      [checklistId],
    ),
  );
  const delayedDoneIds = useDelayedDoneIds(checklistId);
  return useMemo(() => {
    const doneIdSet = new Set(delayedDoneIds);
    return {
      openIds: itemIds.filter((id) => !doneIdSet.has(id)),
      doneIds: itemIds.filter((id) => doneIdSet.has(id)),
    };
  }, [itemIds, delayedDoneIds]);
}
