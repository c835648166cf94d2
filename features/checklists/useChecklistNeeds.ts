import { useMemo } from 'react';

import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import type { Need } from '@/features/people/needs';
import { useNow } from '@/lib/runtime';
import { useRows, useTable } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { formatItemDue } from './formatChecklist';

/** Each open item that is assigned. An unassigned one counts for the list's owner once overdue. */
export function useChecklistNeeds(): Need[] {
  const items = useRows('checklistItem');
  const checklists = useTable('checklist');
  const now = useNow();
  return useMemo(
    () =>
      items.flatMap((item): Need | [] => {
        const checklist = checklists.get(item.checklistId);
        if (!checklist || item.done) return [];
        const dueAt = getSeriesStart(item);
        if (item.assigneeId === null && (dueAt === null || dueAt > now)) return [];
        return {
          key: `item/${item.id}`,
          kind: 'todo',
          personId: item.assigneeId ?? checklist.ownerId,
          scopeId: checklist.scopeId,
          title: item.text,
          detail: joinDetails(checklist.title, formatItemDue(item, now)),
          dueTime: dueAt?.getTime() ?? null,
          href: `/lists/${checklist.id}`,
        };
      }),
    [items, checklists, now],
  );
}
