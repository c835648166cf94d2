import { addDays, endOfDay } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import { getSeriesStart } from '@/features/nudges/getSeriesStart';

import type { Task } from './task';

const OVERDUE_INTERVAL_FACTOR = 1.5;
const DONE_VISIBLE_DAYS = 30;

export const TASK_SECTIONS = [
  'overdueForAWhile',
  'stillOpen',
  'today',
  'comingUp',
  'anytime',
  'done',
] as const;

export type TaskSection = (typeof TASK_SECTIONS)[number];

export function isSnoozed(task: Task, now: Date): boolean {
  return task.snoozedUntil !== null && new Date(task.snoozedUntil) > now;
}

export function isOverdue(task: Task, now: Date): boolean {
  const seriesStart = getSeriesStart(task);
  return task.doneAt === null && seriesStart !== null && seriesStart <= now;
}

export function isOverdueForAWhile(task: Task, now: Date): boolean {
  if (task.intervalDays === null || task.doneAt !== null || isSnoozed(task, now)) return false;
  // A skipped or never-done task is not late before its next due date.
  const isDueLater = task.dueAt !== null && new Date(task.dueAt) > now;
  if (isDueLater && (task.skippedAt !== null || task.lastDoneAt === null)) return false;

  const elapsedMs = now.getTime() - Date.parse(task.lastDoneAt ?? task.createdAt);
  return elapsedMs > task.intervalDays * OVERDUE_INTERVAL_FACTOR * millisecondsInDay;
}

/** Returns the tasks of each section: soonest first, and otherwise newest first. */
export function groupTasks(tasks: readonly Task[], now: Date): Record<TaskSection, Task[]> {
  const todayEndMs = endOfDay(now).getTime();
  const yesterdayEndMs = endOfDay(addDays(now, -1)).getTime();
  const doneCutoffMs = addDays(now, -DONE_VISIBLE_DAYS).getTime();

  function classifyTask(task: Task): { section: TaskSection | null; sortKey: number } {
    if (task.doneAt !== null) {
      const doneMs = Date.parse(task.doneAt);
      return { section: doneMs > doneCutoffMs ? 'done' : null, sortKey: -doneMs };
    }
    const dueMs = getSeriesStart(task)?.getTime();
    if (isOverdueForAWhile(task, now)) return { section: 'overdueForAWhile', sortKey: dueMs ?? 0 };
    if (dueMs === undefined) return { section: 'anytime', sortKey: -Date.parse(task.createdAt) };
    if (dueMs <= yesterdayEndMs) return { section: 'stillOpen', sortKey: dueMs };
    return { section: dueMs <= todayEndMs ? 'today' : 'comingUp', sortKey: dueMs };
  }

  const groups: Record<TaskSection, Task[]> = {
    overdueForAWhile: [],
    stillOpen: [],
    today: [],
    comingUp: [],
    anytime: [],
    done: [],
  };
  const entries = tasks.map((task) => ({ task, ...classifyTask(task) }));
  entries.sort((a, b) => a.sortKey - b.sortKey || (a.task.id < b.task.id ? -1 : 1));
  for (const { task, section } of entries) if (section) groups[section].push(task);
  return groups;
}
