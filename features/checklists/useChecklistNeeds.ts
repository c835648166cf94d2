import { useMemo } from 'react';

import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import type { Need } from '@/features/people/needs';
import { useNow } from '@/lib/runtime';
import { useRows, useTable } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { formatItemDue } from './formatChecklist';

/** The open items that have an assignee. A dated item without one counts for the list's owner. */
export function useChecklistNeeds(): Need[] {
  const items = useRows('checklistItem');
  const checklists = useTable('checklist');
  const now = useNow();
  return useMemo(
    () =>
      items.flatMap((item): Need | [] => {
        const checklist = checklists.get(item.checklistId);
        if (!checklist || item.done || !(item.assigneeId ?? item.dueAt)) return [];
        return {
          key: `item/${item.id}`,
          kind: 'todo',
          personId: item.assigneeId ?? checklist.ownerId,
          scopeId: checklist.scopeId,
          title: item.text,
          detail: joinDetails(checklist.title, formatItemDue(item, now)),
          dueTime: getSeriesStart(item)?.getTime() ?? null,
          href: `/lists/${checklist.id}`,
        };
      }),
    [items, checklists, now],
  );
}
