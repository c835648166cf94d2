import { differenceInCalendarDays, differenceInMinutes, format } from 'date-fns';

interface DateFormatPreferences {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

let preferences: DateFormatPreferences = { locale: 'en-US', timeZone: '', uses24HourClock: false };

/** Constructing a formatter takes milliseconds on Hermes. Each one captures the current zone. */
const formatters = new Map<string, Intl.DateTimeFormat>();

export function configureDateFormats({
  locale,
  timeZone,
  uses24HourClock,
}: DateFormatPreferences): void {
  const newPreferences = { locale, timeZone, uses24HourClock };
  if (JSON.stringify(newPreferences) !== JSON.stringify(preferences)) formatters.clear();
  preferences = newPreferences;
}

/** Formats `date` in the phone's zone and locale. */
export function formatDate(date: Date, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(preferences.locale, options);
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** `{ time: '4:30', period: 'PM' }`, or `{ time: '16:30', period: '' }` on a 24-hour clock. */
export function formatTimeParts(date: Date): { time: string; period: string } {
  return preferences.uses24HourClock
    ? { time: format(date, 'HH:mm'), period: '' }
    : { time: format(date, 'h:mm'), period: format(date, 'a') };
}

/** `4:30 PM` */
export function formatTime(date: Date): string {
  const { time, period } = formatTimeParts(date);
  return period ? `${time} ${period}` : time;
}

/** `Tuesday, March 9` */
export function formatLongDate(date: Date): string {
  return formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
}

/** `March 9`, or `Mar 9` when `month` is short, with the year when it is not that of `now`. */
export function formatMonthDay(date: Date, now: Date, month: 'long' | 'short' = 'long'): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return formatDate(date, { month, day: 'numeric', year });
}

/** `Yesterday`, `Today`, `Tomorrow`, a weekday within the coming week, or else the date. */
export function formatDay(date: Date, now: Date, length: 'long' | 'short' = 'long'): string {
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount > 1 && dayCount < 7) return formatDate(date, { weekday: length });
  return formatMonthDay(date, now, length);
}

/** `Tomorrow 4:10 PM`, `Thu 3:30 PM` or `Mar 17, 4:10 PM` */
export function formatDayAndTime(date: Date, now: Date): string {
  const day = formatDay(date, now, 'short');
  return `${day}${/\d/.test(day) ? ',' : ''} ${formatTime(date)}`;
}

/** `just now`, `4 min ago`, `8:52 AM` for earlier today, or else the day and time. */
export function formatPastTime(date: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (differenceInCalendarDays(now, date) === 0) return formatTime(date);
  return formatDayAndTime(date, now).replace('Yesterday', 'yesterday');
}

/** The local calendar date as `YYYY-MM-DD`. date-fns' `parseISO` is the inverse. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
