import { differenceInMinutes, isSameDay, subMilliseconds } from 'date-fns';

import { formatDay, formatDayAndTime, formatTime } from '@/utils/formatDate';

import type { TimeRange } from './entries';

const COUNTDOWN_MINUTE_COUNT = 120;

/** `Tomorrow 4:30 PM – 5:30 PM`, `Friday, all day` or `March 19 – March 21` */
export function formatEntryTime(entry: TimeRange & { allDay: boolean }, now: Date): string {
  const start = new Date(entry.startTime);
  const end = new Date(entry.endTime);
  if (entry.allDay) {
    const lastDay = subMilliseconds(end, 1);
    return isSameDay(start, lastDay)
      ? `${formatDay(start, now)}, all day`
      : `${formatDay(start, now)} – ${formatDay(lastDay, now)}`;
  }
  const startText = formatDayAndTime(start, now);
  if (entry.startTime === entry.endTime) return startText;
  return `${startText} – ${isSameDay(start, end) ? formatTime(end) : formatDayAndTime(end, now)}`;
}

/** `now` while it runs, `in 1 h 19 min` within two hours of its start, and otherwise null. */
export function formatCountdown({ startTime, endTime }: TimeRange, now: Date): string | null {
  if (startTime <= now.getTime()) return endTime > now.getTime() ? 'now' : null;
  const minuteCount = differenceInMinutes(startTime, now, { roundingMethod: 'ceil' });
  if (minuteCount > COUNTDOWN_MINUTE_COUNT) return null;
  const hours = minuteCount >= 60 && `${Math.floor(minuteCount / 60)} h`;
  const minutes = minuteCount % 60 > 0 && `${minuteCount % 60} min`;
  return ['in', hours, minutes].filter(Boolean).join(' ');
}
