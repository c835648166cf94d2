import { isSameDay } from 'date-fns';

import { FITNESS_CLOCK_TIME } from '@/features/nudges/delivery/applyFitnessRule';
import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import { setClockTime } from '@/features/nudges/quietHours';
import { formatDay, formatMonthDay, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import { formatRepeat, getRepeat } from './recurrence';
import type { Task } from './task';
import { isSnoozed } from './taskStatus';

/** `yesterday`, `today`, `tomorrow`, `Thursday` or `Mar 17` */
export function formatDayInSentence(date: Date | string, now: Date): string {
  const day = formatDay(new Date(date), now);
  if (/\d/.test(day)) return formatMonthDay(new Date(date), now, 'short');
  return day.replace(/^(Yesterday|Today|Tomorrow)$/, (word) => word.toLowerCase());
}

/** `4:30 PM` for today, or else `tomorrow at 9:00 AM` */
export function formatMomentInSentence(date: Date, now: Date): string {
  const time = formatTime(date);
  return isSameDay(date, now) ? time : `${formatDayInSentence(date, now)} at ${time}`;
}

/** `Since 2:00 PM` or `Since yesterday` */
export function formatOverdueSince(dueAt: Date, now: Date): string {
  return `Since ${isSameDay(dueAt, now) ? formatTime(dueAt) : formatDayInSentence(dueAt, now)}`;
}

/** Says when an open task is due, without counting elapsed time. Null if it has no date. */
export function formatDueStatus(task: Task, now: Date): string | null {
  const seriesStart = getSeriesStart(task);
  if (!seriesStart) return null;
  if (isSnoozed(task, now) && seriesStart.getTime() === Date.parse(task.snoozedUntil ?? '')) {
    return `Snoozed until ${formatMomentInSentence(seriesStart, now)}`;
  }
  if (isSameDay(seriesStart, now)) return formatTime(seriesStart);
  return seriesStart < now ? formatOverdueSince(seriesStart, now) : formatDay(seriesStart, now);
}

/** `usesSteps` is true if this phone decides the task's nudge by its step count. */
export function formatTaskSubtitle(task: Task, now: Date, usesSteps: boolean): string {
  if (task.doneAt) return `Done ${formatDayInSentence(task.doneAt, now)}`;
  if (usesSteps && task.dueAt && isSameDay(task.dueAt, now) && !task.snoozedUntil) {
    return `${formatTime(setClockTime(now, FITNESS_CLOCK_TIME))}, only on a low-step day`;
  }
  const repeat = getRepeat(task);
  return joinDetails(formatDueStatus(task, now), repeat && formatRepeat(repeat).toLowerCase());
}

/** `Every week · last done Feb 26` */
export function formatRepeatHistory(task: Task, now: Date): string {
  const repeat = getRepeat(task);
  return joinDetails(
    repeat && formatRepeat(repeat),
    task.lastDoneAt
      ? `last done ${formatDayInSentence(task.lastDoneAt, now)}`
      : `added ${formatDayInSentence(task.createdAt, now)}`,
  );
}
