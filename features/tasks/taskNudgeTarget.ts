import { endOfDay } from 'date-fns';

import type { FitnessTarget } from '@/features/nudges/delivery/applyFitnessRule';
import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import { isNudgeRecipient } from '@/features/nudges/isNudgeRecipient';
import type { NudgeTarget } from '@/features/nudges/NudgeTarget';
import { DEFAULT_QUIET_HOURS } from '@/features/nudges/quietHours';
import { getDefaultSnoozeTime } from '@/features/nudges/snoozeChoices';
import type { Session } from '@/lib/session/openSession';

import { completeTask, snoozeTask } from './taskActions';

export const taskNudgeTarget: NudgeTarget<'task'> = {
  type: 'task',
  entity: 'task',
  planFields: ['dueAt', 'snoozedUntil', 'doneAt', 'assigneeId'],

  getLocalNudge(task, { sync, userId }) {
    const dueAt = task.doneAt ? null : getSeriesStart(task);
    return dueAt && isNudgeRecipient(task, userId, sync.getRows('circleMember'))
      ? { dueAt, title: task.title }
      : null;
  },

  getHref: (task) => `/tasks/${task.id}`,

  async handleAction(action, task, { session: { sync, userId }, now }) {
    const hasAdvanced = task.intervalDays !== null && new Date(task.dueAt ?? 0) > endOfDay(now);
    if (task.doneAt || hasAdvanced) return;
    if (action === 'done') await completeTask(sync, task, now);
    if (action === 'snooze') {
      const quietHours = sync.getTable('user').get(userId) ?? DEFAULT_QUIET_HOURS;
      await snoozeTask(sync, task, getDefaultSnoozeTime(now, quietHours), now);
    }
  },
};

export function listFitnessTargets({ sync }: Session): FitnessTarget[] {
  return sync
    .getRows('task')
    .filter((task) => task.fitness && !task.doneAt)
    .map((task) => ({ id: task.id, notBefore: new Date(task.snoozedUntil ?? task.createdAt) }));
}
