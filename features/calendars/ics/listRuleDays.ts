/**
 * ical.js iterates the days of a rule, one BYxxx value at a time. Given whole rules, its iterator
 * never returns from an unsatisfiable one (FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30), turns 29 February
 * into 1 March, and misreads BYWEEKNO and INTERVAL with BYMONTH. The parts that only remove days
 * are therefore applied here, as filters.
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
  getWeekday,
  getYear,
  sortUnique,
} from './wallTime';

const ALL_MONTHS = createRange(1, 12);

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
  if (frequency === 'MONTHLY') return getYear(day) * 12 + new Date(day * DAY_MS).getUTCMonth();
  return day;
}

function listCandidateDays(
  rule: Rule,
  firstDay: number,
  lastDay: number,
  cache: RuleCache,
): number[] {
  const startDay = getDay(rule.start);

  if (rule.frequency === 'MONTHLY' || rule.frequency === 'YEARLY') {
    const startPeriod = getPeriodIndex(rule, startDay);
    return createRange(getYear(firstDay), getYear(lastDay))
      .flatMap((year) => listYearDays(rule, year, cache))
      .filter((day) => day >= firstDay && day <= lastDay)
      .filter((day) => (getPeriodIndex(rule, day) - startPeriod) % rule.interval === 0);
  }

  // Fast-forwards to the first repetition of `anchorDay` that is not before `firstDay`.
  function listRepetitions(frequency: string, interval: number, anchorDay: number): number[] {
    const stepDays = frequency === 'WEEKLY' ? interval * 7 : interval;
    const alignedDay = anchorDay + Math.ceil((firstDay - anchorDay) / stepDays) * stepDays;
    // ical.js steps through an interval day by day, so one that exceeds the range is shortened.
    const boundedInterval = Math.min(interval, lastDay - firstDay + 1);
    return iterateDays(`FREQ=${frequency};INTERVAL=${boundedInterval}`, alignedDay, lastDay, cache);
  }

  const weekdays = rule.parts.BYDAY?.map((code) => WEEKDAY_CODES.indexOf(code.slice(-2)));
  if (rule.frequency === 'WEEKLY' && weekdays) {
    const weekStartDay = getWeekStartDay(startDay, rule.weekStart);
    const anchorDays = weekdays.map(
      (weekday) => weekStartDay + ((weekday - rule.weekStart + 7) % 7),
    );
    return mergeDays(anchorDays.map((day) => listRepetitions('WEEKLY', rule.interval, day)));
  }

  const dayInterval = SUB_DAILY_PERIOD_MS[rule.frequency] ? 1 : rule.interval;
  const days = listRepetitions('DAILY', dayInterval, startDay);
  return weekdays ? days.filter((day) => weekdays.includes(getWeekday(day))) : days;
}

function listYearDays({ frequency, parts }: Rule, year: number, cache: RuleCache): number[] {
  // In a monthly rule, or with BYMONTH, 2TU is the second Tuesday of a month and not of the year.
  const months = parts.BYMONTH ?? (frequency === 'MONTHLY' ? ALL_MONTHS : undefined);
  const patterns =
    parts.BYDAY?.map((code) => (months ? `BYMONTH=${months};BYDAY=${code}` : `BYDAY=${code}`)) ??
    parts.BYYEARDAY?.map((yearDay) => `BYYEARDAY=${yearDay}`) ??
    parts.BYMONTHDAY?.map((monthDay) => `BYMONTH=${months ?? ALL_MONTHS};BYMONTHDAY=${monthDay}`) ??
    [];
  const firstDay = createDay(year, 1, 1);
  const lastDay = createDay(year, 12, 31);
  return mergeDays(
    patterns.map((pattern) => iterateDays(`FREQ=YEARLY;${pattern}`, firstDay, lastDay, cache)),
  );
}

function mergeDays(dayLists: number[][]): number[] {
  return dayLists.length > 1 ? sortUnique(dayLists.flat()) : (dayLists[0] ?? []);
}

function iterateDays(ruleText: string, firstDay: number, lastDay: number, cache: RuleCache) {
  if (firstDay > lastDay) return [];

  return cache(`${ruleText}/${firstDay}/${lastDay}`, () => {
    const recur = ICAL.Recur.fromString(ruleText);
    recur.until = createIcalDate(lastDay);
    const iterator = recur.iterator(createIcalDate(firstDay));
    const days: number[] = [];
    for (let date = iterator.next(); date; date = iterator.next()) {
      days.push(createDay(date.year, date.month, date.day));
    }
    return sortUnique(days);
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
