/**
 * Time is held in plain numbers:
 * - an instant is milliseconds since the Unix epoch;
 * - a wall time is a local date and time, encoded as the instant that it would be in UTC;
 * - a day is a local date, as the number of days since 1970-01-01.
 */
import { memoize } from './memoize';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDay(wallTime: number): number {
  return Math.floor(wallTime / DAY_MS);
}

/** `month` starts at 1. A `month` or `monthDay` outside its range carries over. */
export function createDay(year: number, month: number, monthDay: number): number {
  // Date.UTC would map the years 0 to 99 to the twentieth century.
  return new Date(0).setUTCFullYear(year, month - 1, monthDay) / DAY_MS;
}

export function getYear(day: number): number {
  return new Date(day * DAY_MS).getUTCFullYear();
}

/** Returns the number of months since the start of the year 0. */
export function getMonthIndex(day: number): number {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: number): number {
  return computeModulo(day + 4, 7);
}

/** Unlike `%`, never returns a negative number. */
export function computeModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function createRange(first: number, last: number): number[] {
  const values: number[] = [];
  for (let value = first; value <= last; value++) values.push(value);
  return values;
}

export function sortUnique(values: number[]): number[] {
  return values.length < 2 ? values : [...new Set(values)].sort((left, right) => left - right);
}

// Feeds write "forever" as 9999-12-31, which a zone's offset would push past four digits.
const FIRST_FORMATTED_DAY = createDay(2, 1, 1);
const LAST_FORMATTED_DAY = createDay(9999, 1, 1);

// `toISOString` is slow without a JIT, and occurrences share most of their days and times.
const formatDay = memoize((day: number) => {
  const clampedDay = Math.min(Math.max(day, FIRST_FORMATTED_DAY), LAST_FORMATTED_DAY);
  return new Date(clampedDay * DAY_MS).toISOString().slice(0, 10);
});
const formatTime = memoize((time: number) => `${new Date(time).toISOString().slice(10, 19)}Z`);

export function formatDate(wallTime: number): string {
  return formatDay(getDay(wallTime));
}

export function formatInstant(instant: number): string {
  const day = getDay(instant);
  return formatDay(day) + formatTime(instant - day * DAY_MS);
}
