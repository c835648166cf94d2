/**
 * Time is held in plain numbers:
 * - an instant is milliseconds since the Unix epoch;
 * - a wall time is a local date and time, encoded as the instant that it would be in UTC;
 * - a day is a local date, as the number of days since 1970-01-01.
 */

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

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: number): number {
  return computeModulo(day + 4, 7);
}

/** Unlike `%`, never returns a negative number. */
export function computeModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function sortUnique(values: number[]): number[] {
  return values.length < 2 ? values : [...new Set(values)].sort((left, right) => left - right);
}

export function formatDate(wallTime: number): string {
  return new Date(wallTime).toISOString().slice(0, 10);
}

export function formatInstant(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}
