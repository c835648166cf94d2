import ICAL from 'ical.js';

import type { Property } from './parseProperties';
import { createDay, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './wallTime';

export type DateValue = {
  wallTime: number;
  isDate: boolean;
  /** 'UTC' for a value that ends in Z. Undefined for a date or a floating time. */
  tzid: string | undefined;
};

/** `days` follow the wall clock across a DST change, whereas `milliseconds` are exact. */
export type Duration = { days: number; milliseconds: number };

const DATE_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d))?(?:\.\d+)?)?(Z*|[+-]\d\d:?\d\d)$/i;
const MAX_DURATION_SECONDS = (1000 * 366 * DAY_MS) / SECOND_MS;

/** Parses a DATE or DATE-TIME. Returns undefined when it is malformed or does not exist. */
export function parseDateValue(text: string, property?: Property): DateValue | undefined {
  const match = DATE_PATTERN.exec(text.trim());
  if (!match) return undefined;

  const [, year, month, monthDay, hour, minute = 0, second = 0, suffix] = match;
  const day = createDay(Number(year), Number(month), Number(monthDay));
  const time =
    Number(hour ?? 0) * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * SECOND_MS;
  const isValidDate = new Date(day * DAY_MS).getUTCMonth() + 1 === Number(month);
  if (!isValidDate || time > DAY_MS || Number(minute) > 59 || Number(second) > 60) return undefined;

  const wallTime = day * DAY_MS + time;
  if (hour === undefined || (property?.type === 'date' && time === 0)) {
    return { wallTime, isDate: true, tzid: undefined };
  }
  if (suffix) {
    return { wallTime: wallTime - (parseUtcOffset(suffix) ?? 0), isDate: false, tzid: 'UTC' };
  }
  return { wallTime, isDate: false, tzid: property?.parameters.tzid?.trim() || undefined };
}

/** Returns every valid value of `properties`, each of which may hold a comma-separated list. */
export function parseDateValues(properties: Property[] = []): DateValue[] {
  const values: DateValue[] = [];
  for (const property of properties) {
    for (const text of property.value.split(',')) {
      const value = parseDateValue(text, property);
      if (value) values.push(value);
    }
  }
  return values;
}

/** Returns undefined when `text` is malformed, negative or longer than 1,000 years. */
export function parseDuration(text: string): Duration | undefined {
  if (text === '') return undefined;
  try {
    const duration = ICAL.Duration.fromString(text.toUpperCase());
    const seconds = duration.toSeconds();
    if (!(seconds >= 0 && seconds <= MAX_DURATION_SECONDS)) return undefined;
    const days = duration.weeks * 7 + duration.days;
    return { days, milliseconds: seconds * SECOND_MS - days * DAY_MS };
  } catch {
    return undefined;
  }
}

/** Parses an offset such as -0500, +05:30 or -5 into milliseconds east of UTC. */
export function parseUtcOffset(text: string): number | undefined {
  const match = /^([+-]?)([01]?\d)(?::?([0-5]\d)(?::?([0-5]\d))?)?$/.exec(text);
  if (!match) return undefined;
  const [, sign, hours, minutes = 0, seconds = 0] = match;
  const offset =
    Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
  return sign === '-' ? -offset : offset;
}
