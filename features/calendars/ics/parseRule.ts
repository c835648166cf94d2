import ICAL from 'ical.js';

import { type DateValue, parseDateValue } from './parseValues';
import { DAY_MS, getDay, getWeekday, HOUR_MS, MINUTE_MS, SECOND_MS } from './wallTime';

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

export const SUB_DAILY_PERIOD_MS: Partial<Record<string, number>> = {
  HOURLY: HOUR_MS,
  MINUTELY: MINUTE_MS,
  SECONDLY: SECOND_MS,
};

export type RuleParts = Partial<
  Record<
    | 'BYSECOND'
    | 'BYMINUTE'
    | 'BYHOUR'
    | 'BYMONTHDAY'
    | 'BYYEARDAY'
    | 'BYWEEKNO'
    | 'BYMONTH'
    | 'BYSETPOS',
    number[]
  >
> & { BYDAY?: string[] };

export type Rule = {
  frequency: string;
  interval: number;
  /** 0 for Sunday through 6 for Saturday. */
  weekStart: number;
  /** The BYxxx parts, including those that DTSTART implies. */
  parts: RuleParts;
  /** The wall time of DTSTART. */
  start: number;
  count: number | undefined;
  until: DateValue | undefined;
};

/** Parses an RRULE value. Returns undefined when it is malformed. */
export function parseRule(text: string, start: DateValue): Rule | undefined {
  const normalizedText = text
    .toUpperCase()
    .replace(/\s|\\/g, '')
    .replace(/,+(?=[,;]|$)/g, '');
  const entries = normalizedText.split(';').filter((entry) => /=./.test(entry));
  const untilEntry = entries.find((entry) => entry.startsWith('UNTIL='));
  const until = untilEntry ? parseDateValue(untilEntry.slice('UNTIL='.length)) : undefined;
  const recur = parseRecur(entries.filter((entry) => entry !== untilEntry).join(';'));
  if (!recur?.freq || (untilEntry && !until)) return undefined;

  const rule: Rule = {
    frequency: recur.freq,
    interval: Math.min(recur.interval, Number.MAX_SAFE_INTEGER),
    weekStart: recur.wkst - ICAL.Time.SUNDAY,
    parts: recur.parts as RuleParts,
    start: start.wallTime,
    count: recur.count && recur.count > 0 ? recur.count : undefined,
    until,
  };
  if (start.isDate) Object.assign(rule.parts, { BYHOUR: [0], BYMINUTE: [0], BYSECOND: [0] });
  addImpliedDayParts(rule);
  return rule;
}

function parseRecur(text: string): ICAL.Recur | undefined {
  try {
    return ICAL.Recur.fromString(text);
  } catch {
    return undefined;
  }
}

/** Makes the days of `rule` independent of DTSTART, so that iteration can begin at any period. */
function addImpliedDayParts({ frequency, parts, start }: Rule): void {
  const startWeekdays = WEEKDAY_CODES.filter((_, index) => index === getWeekday(getDay(start)));
  if (frequency === 'WEEKLY') parts.BYDAY ??= startWeekdays;
  if (frequency !== 'MONTHLY' && frequency !== 'YEARLY') return;
  if (parts.BYDAY || parts.BYMONTHDAY || parts.BYYEARDAY) return;

  if (parts.BYWEEKNO) {
    parts.BYDAY = startWeekdays;
    return;
  }
  const startDate = new Date(getDay(start) * DAY_MS);
  parts.BYMONTHDAY = [startDate.getUTCDate()];
  if (frequency === 'YEARLY') parts.BYMONTH ??= [startDate.getUTCMonth() + 1];
}
