import { endOfDay, isSameDay } from 'date-fns';

import { getNextDueAt, getRepeat, type Repeat } from './recurrence';
import type { Task, TaskChanges } from './task';

function isDoneForToday({ lastDoneAt, dueAt }: Task, now: Date): boolean {
  return !!lastDoneAt && !!dueAt && isSameDay(lastDoneAt, now) && new Date(dueAt) > endOfDay(now);
}

/** Returns null if `task` is already done, so that a repeated completion advances it once. */
export function buildCompletion(task: Task, now: Date): TaskChanges | null {
  const repeat = getRepeat(task);
  if (!repeat) return task.doneAt ? null : { doneAt: now.toISOString() };
  if (isDoneForToday(task, now)) return null;
  return {
    dueAt: getNextDueAt(task, repeat, now, 'done').toISOString(),
    lastDoneAt: now.toISOString(),
    skippedAt: null,
    snoozedUntil: null,
  };
}

export function buildSkip(task: Task, repeat: Repeat, now: Date): TaskChanges & { dueAt: string } {
  return {
    dueAt: getNextDueAt(task, repeat, now, 'skip').toISOString(),
    skippedAt: now.toISOString(),
    snoozedUntil: null,
  };
}

/** Returns the changes that undo `changes`. `task` is the row before they were applied. */
export function invertChanges(task: Task, changes: TaskChanges): TaskChanges {
  const fields = Object.keys(changes) as (keyof TaskChanges)[];
  return Object.fromEntries(fields.map((field) => [field, task[field]]));
}
