import { useMemo } from 'react';

import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import type { Need } from '@/features/people/needs';
import { useNow } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';

import { formatDueStatus } from './formatTask';
import { isOverdue } from './taskStatus';

/** Each open task that is assigned. An unassigned one counts for its owner once it is overdue. */
export function useTaskNeeds(): Need[] {
  const tasks = useRows('task');
  const now = useNow();
  return useMemo(
    () =>
      tasks
        .filter((task) => !task.doneAt && (task.assigneeId !== null || isOverdue(task, now)))
        .map((task) => ({
          key: `task/${task.id}`,
          kind: 'todo',
          personId: task.assigneeId ?? task.ownerId,
          scopeId: task.scopeId,
          title: task.title,
          detail: formatDueStatus(task, now) ?? 'Anytime',
          dueTime: getSeriesStart(task)?.getTime() ?? null,
          href: `/tasks/${task.id}`,
        })),
    [tasks, now],
  );
}
