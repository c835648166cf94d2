/**
 * ical.js expands BYDAY and BYYEARDAY within one week or one year, and the series of a feed share
 * the result. This module steps between those periods and applies the other parts. Given a whole
 * rule, the iterator of ical.js never returns from FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30, turns
 * 29 February into 1 March, and misreads BYWEEKNO, negative BYMONTHDAY and INTERVAL with BYMONTH.
 */
import ICAL from 'ical.js';

import { type Rule, SUB_DAILY_PERIOD_MS, WEEKDAY_CODES } from './parseRule';
import type { RuleCache } from './ruleCache';
import {
  computeModulo,
  createDay,
  createRange,
  DAY_MS,
  getDay,
  getMonthIndex,
  getWeekday,
  getYear,
  sortUnique,
} from './wallTime';

const ALL_MONTHS = createRange(1, 12);
/** Any day serves whose week lies within one year. */
const SAMPLE_DAY = createDay(2001, 7, 1);

/** Returns the sorted days from `firstDay` to `lastDay` that match `rule`, before BYSETPOS. */
export function listRuleDays(
  rule: Rule,
  firstDay: number,
  lastDay: number,
  cache: RuleCache,
): number[] {
  const { BYMONTH, BYMONTHDAY, BYYEARDAY, BYWEEKNO } = rule.parts;
  const days = listCandidateDays(rule, firstDay, lastDay, cache);
  if (!BYMONTH && !BYMONTHDAY && !BYYEARDAY && !BYWEEKNO) return days;
  return days.filter((day) => matchesDateParts(rule, day));
}

/** Returns the index of the day, week, month or year that contains `day`, by the rule's FREQ. */
export function getPeriodIndex({ frequency, weekStart }: Rule, day: number): number {
  if (frequency === 'WEEKLY') return Math.floor(getWeekStartDay(day, weekStart) / 7);
  if (frequency === 'YEARLY') return getYear(day);
  if (frequency === 'MONTHLY') return getMonthIndex(day);
  return day;
}

function listCandidateDays(
  rule: Rule,
  firstDay: number,
  lastDay: number,
  cache: RuleCache,
): number[] {
  const { frequency, interval, parts } = rule;
  const startDay = getDay(rule.start);

  if (frequency === 'MONTHLY' || frequency === 'YEARLY') {
    const startPeriod = getPeriodIndex(rule, startDay);
    return createRange(getYear(firstDay), getYear(lastDay))
      .flatMap((year) => listYearDays(rule, year, listMonths(rule, year, firstDay, lastDay), cache))
      .filter((day) => day >= firstDay && day <= lastDay)
      .filter(
        (day) => interval === 1 || (getPeriodIndex(rule, day) - startPeriod) % interval === 0,
      );
  }

  const weekdayCodes = parts.BYDAY?.map((code) => code.slice(-2));
  if (frequency === 'WEEKLY') {
    const weekStartDay = getWeekStartDay(startDay, rule.weekStart);
    const offsets = listWeekOffsets(weekdayCodes ?? [], rule.weekStart, cache);
    return repeatPeriod(weekStartDay, interval * 7, offsets, firstDay, lastDay);
  }

  const stepDays = SUB_DAILY_PERIOD_MS[frequency] ? 1 : interval;
  const days = repeatPeriod(startDay, stepDays, [0], firstDay, lastDay);
  if (!weekdayCodes) return days;
  return days.filter((day) => weekdayCodes.includes(WEEKDAY_CODES[getWeekday(day)] ?? ''));
}

/** Repeats the days at `offsets` from `anchorDay`, skipping directly to the period of `firstDay`. */
function repeatPeriod(
  anchorDay: number,
  stepDays: number,
  offsets: number[],
  firstDay: number,
  lastDay: number,
): number[] {
  const days: number[] = [];
  let periodDay = anchorDay + Math.floor((firstDay - anchorDay) / stepDays) * stepDays;
  for (; periodDay <= lastDay; periodDay += stepDays) {
    for (const offset of offsets) {
      const day = periodDay + offset;
      if (day >= firstDay && day <= lastDay) days.push(day);
    }
  }
  return days;
}

/** Returns the days of a weekly rule as offsets from the start of its week. */
function listWeekOffsets(weekdayCodes: string[], weekStart: number, cache: RuleCache): number[] {
  const ruleText = `FREQ=WEEKLY;WKST=${WEEKDAY_CODES[weekStart]};BYDAY=${weekdayCodes}`;
  const firstDay = getWeekStartDay(SAMPLE_DAY, weekStart);
  return iterateDays(ruleText, firstDay, firstDay + 6, cache).map((day) => day - firstDay);
}

/** Returns the months of `year` that BYMONTH allows and that overlap `firstDay` to `lastDay`. */
function listMonths({ parts }: Rule, year: number, firstDay: number, lastDay: number): number[] {
  return sortUnique(parts.BYMONTH ?? ALL_MONTHS).filter(
    (month) => createDay(year, month, 1) <= lastDay && createDay(year, month + 1, 1) > firstDay,
  );
}

/** Returns the days that the rule's expanding part selects in `year`, at least for `months`. */
function listYearDays(
  { frequency, parts }: Rule,
  year: number,
  months: number[],
  cache: RuleCache,
): number[] {
  if (months.length === 0) return [];
  const iterateYear = (partText: string) =>
    iterateDays(`FREQ=YEARLY;${partText}`, createDay(year, 1, 1), createDay(year, 12, 31), cache);

  function listWeekdays(code: string): number[] {
    const ordinal = parseInt(code, 10);
    if (!ordinal) return iterateYear(`BYDAY=${code}`);

    // With FREQ=MONTHLY or BYMONTH, 2TU is the second Tuesday of a month and not of the year.
    const isPerMonth = frequency === 'MONTHLY' || parts.BYMONTH !== undefined;
    const getScope = isPerMonth ? getMonthIndex : getYear;
    // ical.js reads only one digit of an ordinal, so 20MO is found from 1MO, and -2FR from -1FR.
    const sign = Math.sign(ordinal);
    const shiftDays = (ordinal - sign) * 7;
    return iterateYear(`${isPerMonth ? `BYMONTH=${months};` : ''}BYDAY=${sign}${code.slice(-2)}`)
      .filter((day) => getScope(day + shiftDays) === getScope(day))
      .map((day) => day + shiftDays);
  }

  function listMonthDays(monthDay: number): number[] {
    return months
      .filter((month) => Math.abs(monthDay) <= ICAL.Time.daysInMonth(month, year))
      .map((month) =>
        monthDay < 0 ? createDay(year, month + 1, 1) + monthDay : createDay(year, month, monthDay),
      );
  }

  return sortUnique(
    parts.BYDAY?.flatMap(listWeekdays) ??
      (parts.BYYEARDAY && iterateYear(`BYYEARDAY=${parts.BYYEARDAY}`)) ??
      parts.BYMONTHDAY?.flatMap(listMonthDays) ??
      [],
  );
}

function iterateDays(
  ruleText: string,
  firstDay: number,
  lastDay: number,
  cache: RuleCache,
): number[] {
  return cache(`${ruleText}/${firstDay}`, () => {
    const recur = ICAL.Recur.fromString(ruleText);
    recur.until = createIcalDate(lastDay);
    const iterator = recur.iterator(createIcalDate(firstDay));
    const days: number[] = [];
    for (let date = iterator.next(); date; date = iterator.next()) {
      days.push(createDay(date.year, date.month, date.day));
    }
    return days;
  });
}

function createIcalDate(day: number): ICAL.Time {
  const date = new Date(day * DAY_MS);
  return ICAL.Time.fromData({
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    isDate: true,
  });
}

function matchesDateParts({ parts, weekStart }: Rule, day: number): boolean {
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + 1;
  return (
    (!parts.BYMONTH || parts.BYMONTH.includes(month)) &&
    (!parts.BYMONTHDAY ||
      matchesOrdinal(
        parts.BYMONTHDAY,
        date.getUTCDate() - 1,
        ICAL.Time.daysInMonth(month, year),
      )) &&
    (!parts.BYYEARDAY ||
      matchesOrdinal(
        parts.BYYEARDAY,
        day - createDay(year, 1, 1),
        ICAL.Time.isLeapYear(year) ? 366 : 365,
      )) &&
    (!parts.BYWEEKNO || matchesWeekNumber(parts.BYWEEKNO, day, weekStart))
  );
}

function matchesWeekNumber(weekNumbers: number[], day: number, weekStart: number): boolean {
  // A week belongs to the year that contains its fourth day, so week 1 contains 4 January.
  const weekStartDay = getWeekStartDay(day, weekStart);
  const year = getYear(weekStartDay + 3);
  const firstWeekDay = getWeekStartDay(createDay(year, 1, 4), weekStart);
  const weekCount = (getWeekStartDay(createDay(year + 1, 1, 4), weekStart) - firstWeekDay) / 7;
  return matchesOrdinal(weekNumbers, (weekStartDay - firstWeekDay) / 7, weekCount);
}

/** In `ordinals`, 1 is the first of `length` items and -1 the last. `index` starts at 0. */
function matchesOrdinal(ordinals: number[], index: number, length: number): boolean {
  return ordinals.includes(index + 1) || ordinals.includes(index - length);
}

function getWeekStartDay(day: number, weekStart: number): number {
  return day - computeModulo(getWeekday(day) - weekStart, 7);
}
