import {
  addDays,
  addHours,
  addMonths,
  differenceInCalendarDays,
  differenceInCalendarMonths,
  max,
  set,
} from 'date-fns';

import { DEFAULT_DUE_HOUR, type Task } from './task';

export const MAX_INTERVAL_DAYS = 365;

export interface Repeat {
  intervalDays: number;
  repeatsMonthly: boolean;
}

export const MONTHLY_REPEAT: Repeat = { intervalDays: 30, repeatsMonthly: true };

export function createDayRepeat(intervalDays: number): Repeat {
  return { intervalDays, repeatsMonthly: false };
}

export function getRepeat({
  intervalDays,
  repeatsMonthly,
}: Pick<Task, keyof Repeat>): Repeat | null {
  return intervalDays === null ? null : { intervalDays, repeatsMonthly };
}

export function formatRepeat({ intervalDays, repeatsMonthly }: Repeat): string {
  if (repeatsMonthly) return 'Every month';
  if (intervalDays === 1) return 'Every day';
  if (intervalDays === 7) return 'Every week';
  if (intervalDays % 7 === 0) return `Every ${intervalDays / 7} weeks`;
  return `Every ${intervalDays} days`;
}

/** Keeps the wall-clock time of `start`, and clamps a day of the month to the month's end. */
function addIntervals(start: Date, repeat: Repeat, count: number): Date {
  return repeat.repeatsMonthly
    ? addMonths(start, count)
    : addDays(start, repeat.intervalDays * count);
}

/** Returns the day one interval after `start`, at the time of day of `anchor`. */
export function deriveDueAt(start: Date, repeat: Repeat, anchor: Date | null = null): Date {
  return set(addIntervals(start, repeat, 1), {
    hours: anchor?.getHours() ?? DEFAULT_DUE_HOUR,
    minutes: anchor?.getMinutes() ?? 0,
    seconds: 0,
    milliseconds: 0,
  });
}

/** Returns the first of `anchor` plus a whole number of intervals that is after `lowerBound`. */
function findScheduledDueAt(anchor: Date, repeat: Repeat, lowerBound: Date): Date {
  let count = repeat.repeatsMonthly
    ? differenceInCalendarMonths(lowerBound, anchor)
    : Math.floor(differenceInCalendarDays(lowerBound, anchor) / repeat.intervalDays);
  while (addIntervals(anchor, repeat, count) <= lowerBound) count += 1;
  return addIntervals(anchor, repeat, count);
}

/** Returns the due date that follows the open occurrence. It is always after `now`. */
export function getNextDueAt(task: Task, repeat: Repeat, now: Date, reason: 'done' | 'skip'): Date {
  const dueAt = task.dueAt ? new Date(task.dueAt) : null;
  const anchor = task.repeatAnchorAt ? new Date(task.repeatAnchorAt) : dueAt;

  if (task.repeatBasis === 'schedule' && anchor && dueAt) {
    // A phone in a zone with other DST dates computes the open occurrence an hour off `dueAt`.
    return findScheduledDueAt(anchor, repeat, max([now, addHours(dueAt, 12)]));
  }
  return deriveDueAt(reason === 'skip' && dueAt ? max([now, dueAt]) : now, repeat, anchor);
}
