import { isSameDay, isSameMonth, parseISO } from 'date-fns';

import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import { formatMomentInSentence, formatOverdueSince } from '@/features/tasks/formatTask';
import { formatDate, formatDay, formatMonthDay, formatTime } from '@/utils/formatDate';

import type { Checklist, ChecklistItem, Progress } from './checklist';

/** `April 10`, `March 19 – 21` or `Mar 30 – Apr 2`. Null without a start date. */
export function formatDateRange(
  { startDate, endDate }: Pick<Checklist, 'startDate' | 'endDate'>,
  now: Date,
): string | null {
  if (!startDate) return null;
  const start = parseISO(startDate);
  const startLabel = formatMonthDay(start, now);
  if (!endDate || endDate === startDate) return startLabel;

  const end = parseISO(endDate);
  const formatDayNumber = (date: Date): string => formatDate(date, { day: 'numeric' });
  // The short form reads correctly only in locales that put the day last.
  return isSameMonth(start, end) && startLabel.endsWith(` ${formatDayNumber(start)}`)
    ? `${startLabel} – ${formatDayNumber(end)}`
    : `${formatMonthDay(start, now, 'short')} – ${formatMonthDay(end, now, 'short')}`;
}

export function formatAudience(circleName: string | undefined): string {
  return circleName === undefined ? 'Just you' : `Shared with ${circleName}`;
}

export function formatProgress({ doneCount, itemCount }: Progress): string {
  return `${doneCount} of ${itemCount}`;
}

/** Says when an open item is due, without counting elapsed time. */
export function formatItemDue(item: ChecklistItem, now: Date): string | null {
  const seriesStart = getSeriesStart(item);
  if (item.done || !seriesStart) return null;
  if (seriesStart <= now) return formatOverdueSince(seriesStart, now);
  if (seriesStart.getTime() === Date.parse(item.snoozedUntil ?? '')) {
    return `Snoozed until ${formatMomentInSentence(seriesStart, now)}`;
  }
  const day = formatDay(seriesStart, now);
  return isSameDay(seriesStart, now) ? `${day} ${formatTime(seriesStart)}` : day;
}
