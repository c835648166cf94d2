import {
  addDays,
  addHours,
  addMonths,
  addWeeks,
  differenceInCalendarDays,
  isSameDay,
  max,
  parseISO,
  set,
  startOfDay,
  startOfHour,
  subDays,
} from 'date-fns';

import type { Schemas } from '@/lib/api/types';
import { formatIsoDate } from '@/utils/formatDate';

export type EventTimes = Pick<
  Schemas['EventRow'],
  'allDay' | 'startAt' | 'endAt' | 'startDate' | 'endDate'
>;

/** The times in the form. When `allDay`, only the local dates count and `end` is the last day. */
export interface TimeDraft {
  allDay: boolean;
  start: Date;
  end: Date;
}

const MAX_REPEAT_MONTHS = 12;
const DEFAULT_START_HOUR = 9;

/** One hour, from the next full hour if `day` is today and from 09:00 otherwise. */
export function createTimeDraft(day: Date, now: Date): TimeDraft {
  const start = isSameDay(day, now) ? addHours(startOfHour(now), 1) : setDefaultHour(day);
  return { allDay: false, start, end: addHours(start, 1) };
}

export function parseEventTimes(times: EventTimes): TimeDraft {
  if (times.startAt && times.endAt) {
    return { allDay: false, start: parseISO(times.startAt), end: parseISO(times.endAt) };
  }
  const lastDay = subDays(parseISO(times.endDate ?? ''), 1);
  return {
    allDay: true,
    start: setDefaultHour(parseISO(times.startDate ?? '')),
    end: addHours(setDefaultHour(lastDay), 1),
  };
}

/** Returns all five fields, so that one edit sets them together. */
export function serializeTimeDraft({ allDay, start, end }: TimeDraft): EventTimes {
  return {
    allDay,
    startAt: allDay ? null : start.toISOString(),
    endAt: allDay ? null : end.toISOString(),
    startDate: allDay ? formatIsoDate(start) : null,
    endDate: allDay ? formatIsoDate(addDays(end, 1)) : null,
  };
}

/** Moves the end with the start: by whole days first, so that it keeps its time across DST. */
export function moveStart(draft: TimeDraft, start: Date): TimeDraft {
  const shifted = shiftByDays(draft, differenceInCalendarDays(start, draft.start));
  const end = new Date(shifted.end.getTime() + start.getTime() - shifted.start.getTime());
  return { ...draft, start, end: draft.allDay ? shifted.end : end };
}

export function shiftByDays(draft: TimeDraft, dayCount: number): TimeDraft {
  const start = addDays(draft.start, dayCount);
  // A start inside the hour that DST skips moves forward, possibly past the end.
  return { ...draft, start, end: max([start, addDays(draft.end, dayCount)]) };
}

/** Returns `draft` and its weekly repeats through `lastDay`, at the same wall-clock times. */
export function listWeeklyRepeats(draft: TimeDraft, lastDay: Date): TimeDraft[] {
  const weekCount = Math.floor(differenceInCalendarDays(lastDay, draft.start) / 7);
  return Array.from({ length: Math.max(weekCount, 0) + 1 }, (_, weekIndex) =>
    shiftByDays(draft, 7 * weekIndex),
  );
}

export function describeInvalidTimes({ allDay, start, end }: TimeDraft): string | null {
  if (allDay) {
    return startOfDay(end) < startOfDay(start) ? 'The last day can’t be before the first.' : null;
  }
  return end < start ? 'The end can’t be before the start.' : null;
}

export function describeInvalidRepeat(draft: TimeDraft, lastDay: Date): string | null {
  if (differenceInCalendarDays(lastDay, addWeeks(draft.start, 1)) < 0) {
    return 'Choose a date at least a week after the start.';
  }
  return describeExcessiveRepeat(draft.start, lastDay);
}

/** An existing series can end on the date at `start`, or run for the limit from today. */
export function describeInvalidRepeatEnd(start: Date, lastDay: Date, now: Date): string | null {
  if (differenceInCalendarDays(lastDay, start) < 0) return 'Choose this date or a later one.';
  return describeExcessiveRepeat(max([start, now]), lastDay);
}

function describeExcessiveRepeat(start: Date, lastDay: Date): string | null {
  return differenceInCalendarDays(lastDay, addMonths(start, MAX_REPEAT_MONTHS)) > 0
    ? `An event can repeat for up to ${MAX_REPEAT_MONTHS} months.`
    : null;
}

function setDefaultHour(day: Date): Date {
  return set(day, { hours: DEFAULT_START_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
}
