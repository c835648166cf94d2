import { getPeriodIndex, listRuleDays } from './listRuleDays';
import { type Rule, SUB_DAILY_PERIOD_MS } from './parseRule';
import type { RuleCache } from './ruleCache';
import {
  computeModulo,
  createDay,
  DAY_MS,
  getDay,
  getYear,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  sortUnique,
} from './wallTime';

/** The instances of one day, as sorted milliseconds after midnight. */
type DayInstances = { day: number; times: number[] };

const TIME_PARTS = [
  { name: 'BYHOUR', unitMs: HOUR_MS, unitCount: 24 },
  { name: 'BYMINUTE', unitMs: MINUTE_MS, unitCount: 60 },
  { name: 'BYSECOND', unitMs: SECOND_MS, unitCount: 60 },
] as const;

/** COUNT is ignored when it is not reached within this many years of DTSTART. */
const MAX_COUNTED_YEARS = 100;

export type RuleRange = {
  /** Inclusive bounds, as wall times. */
  first: number;
  last: number;
  /** The wall time of the rule's UNTIL, or Infinity. */
  until: number;
};

/**
 * Yields the wall times of the instances of `rule` in `range`, in order. DTSTART is left out: it
 * is an instance whether or not it matches the rule.
 */
export function* expandRule(rule: Rule, range: RuleRange, cache: RuleCache): Generator<number> {
  const first = Math.max(range.first, rule.start + 1);
  if (first > Math.min(range.last, range.until, estimateCountEnd(rule))) return;
  const last = Math.min(range.last, range.until, findCountEnd(rule, range.last, cache));
  if (first > last) return;

  for (let year = getYear(getDay(first)); year <= getYear(getDay(last)); year++) {
    // The bounds depend on `range` and not on the series, so that other series hit the cache.
    const firstDay = Math.max(createDay(year, 1, 1), getDay(range.first));
    const lastDay = Math.min(createDay(year, 12, 31), getDay(range.last));
    for (const { day, times } of listInstances(rule, firstDay, lastDay, cache)) {
      if (day < getDay(first)) continue;
      for (const time of times) {
        const wallTime = day * DAY_MS + time;
        if (wallTime > last) return;
        if (wallTime >= first) yield wallTime;
      }
    }
  }
}

/** Returns a wall time by which COUNT is certainly reached, without iterating, or Infinity. */
function estimateCountEnd(rule: Rule): number {
  if (rule.count === undefined || !hasInstanceInEveryPeriod(rule)) return Infinity;
  return rule.start + rule.count * rule.interval * getMaxPeriodDays(rule.frequency) * DAY_MS;
}

/** Recognizes the common rules, and returns false for all others. */
function hasInstanceInEveryPeriod({ frequency, parts }: Rule): boolean {
  const { BYDAY, BYMONTHDAY, BYMONTH, BYYEARDAY, BYWEEKNO, BYSETPOS } = parts;
  if (BYMONTH || BYYEARDAY || BYWEEKNO || BYSETPOS) return false;
  if (frequency === 'DAILY') return !BYDAY && !BYMONTHDAY;
  if (frequency === 'WEEKLY') return !BYMONTHDAY;
  if (frequency !== 'MONTHLY') return false;
  // Every month has 28 days, and four of each weekday.
  if (BYDAY) return !BYMONTHDAY && BYDAY.some((code) => Math.abs(parseInt(code, 10) || 1) <= 4);
  return BYMONTHDAY?.some((monthDay) => monthDay !== 0 && Math.abs(monthDay) <= 28) ?? false;
}

function getMaxPeriodDays(frequency: string): number {
  return { YEARLY: 366, MONTHLY: 31, WEEKLY: 7 }[frequency] ?? 1;
}

/** Returns the wall time at which COUNT is reached, or Infinity if not by the year of `last`. */
function findCountEnd(rule: Rule, last: number, cache: RuleCache): number {
  if (rule.count === undefined) return Infinity;
  const startDay = getDay(rule.start);
  // DTSTART counts as the first instance.
  let remainingCount = rule.count - 1;
  if (remainingCount === 0) return rule.start;

  const startYear = getYear(startDay);
  const lastYear = Math.min(getYear(getDay(last)), startYear + MAX_COUNTED_YEARS);
  for (let year = startYear; year <= lastYear; year++) {
    const instances = listInstances(rule, createDay(year, 1, 1), createDay(year, 12, 31), cache);
    for (const { day, times } of instances) {
      if (day < startDay) continue;
      const countedTimes =
        day === startDay ? times.filter((time) => day * DAY_MS + time > rule.start) : times;
      const lastTime = countedTimes[remainingCount - 1];
      if (lastTime !== undefined) return day * DAY_MS + lastTime;
      remainingCount -= countedTimes.length;
    }
  }
  return Infinity;
}

/** Applies every part of `rule` except COUNT and UNTIL. */
function listInstances(
  rule: Rule,
  firstDay: number,
  lastDay: number,
  cache: RuleCache,
): DayInstances[] {
  const periodMs = SUB_DAILY_PERIOD_MS[rule.frequency];
  if (periodMs) {
    return listRuleDays(rule, firstDay, lastDay, cache).map((day) => ({
      day,
      times: listSubDailyTimes(rule, day, periodMs, cache),
    }));
  }

  const times = listPeriodTimes(rule, DAY_MS, cache);
  const positions = rule.parts.BYSETPOS;
  if (!positions)
    return listRuleDays(rule, firstDay, lastDay, cache).map((day) => ({ day, times }));

  // BYSETPOS counts within whole periods, which may begin or end outside the range.
  const marginDays = getMaxPeriodDays(rule.frequency);
  const days = listRuleDays(rule, firstDay - marginDays, lastDay + marginDays, cache);
  return groupDaysByPeriod(rule, days)
    .flatMap((periodDays) => selectPositions(periodDays, times, positions))
    .filter(({ day }) => day >= firstDay && day <= lastDay);
}

/** Returns the offsets of the instances from the start of a day, hour, minute or second. */
function listPeriodTimes({ parts, start }: Rule, periodMs: number, cache: RuleCache): number[] {
  const { BYHOUR, BYMINUTE, BYSECOND } = parts;
  const startOffset = computeModulo(start, periodMs);
  if (!BYHOUR && !BYMINUTE && !BYSECOND) return [startOffset];

  return cache([periodMs, startOffset, BYHOUR, BYMINUTE, BYSECOND].join('/'), () => {
    let times = [0];
    for (const { name, unitMs, unitCount } of TIME_PARTS) {
      if (unitMs >= periodMs) continue;
      const values = parts[name] ?? [Math.floor(startOffset / unitMs) % unitCount];
      const validValues = sortUnique(values.filter((value) => value < unitCount));
      times = times.flatMap((time) => validValues.map((value) => time + value * unitMs));
    }
    return times;
  });
}

function listSubDailyTimes(rule: Rule, day: number, periodMs: number, cache: RuleCache): number[] {
  const { BYHOUR, BYMINUTE, BYSECOND, BYSETPOS } = rule.parts;
  const stepMs = periodMs * rule.interval;
  const startOffset = computeModulo(rule.start, periodMs);
  const anchor = rule.start - startOffset - day * DAY_MS;
  const firstPeriod = anchor + Math.ceil(-anchor / stepMs) * stepMs;
  if (firstPeriod >= DAY_MS) return [];

  const key = [periodMs, stepMs, firstPeriod, startOffset, BYHOUR, BYMINUTE, BYSECOND, BYSETPOS];
  return cache(key.join('/'), () => {
    const periodTimes = listPeriodTimes(rule, periodMs, cache);
    const offsets = BYSETPOS
      ? selectPositions([day], periodTimes, BYSETPOS).flatMap(({ times }) => times)
      : periodTimes;
    const filters = TIME_PARTS.filter(({ name, unitMs }) => unitMs >= periodMs && rule.parts[name]);
    const times: number[] = [];
    for (let period = firstPeriod; period < DAY_MS; period += stepMs) {
      const isMatch = filters.every(({ name, unitMs, unitCount }) =>
        rule.parts[name]?.includes(Math.floor(period / unitMs) % unitCount),
      );
      if (isMatch) times.push(...offsets.map((offset) => period + offset));
    }
    return times;
  });
}

function groupDaysByPeriod(rule: Rule, days: number[]): number[][] {
  const daysByPeriod = new Map<number, number[]>();
  for (const day of days) {
    const periodIndex = getPeriodIndex(rule, day);
    const periodDays = daysByPeriod.get(periodIndex) ?? [];
    periodDays.push(day);
    daysByPeriod.set(periodIndex, periodDays);
  }
  return [...daysByPeriod.values()];
}

/** Applies BYSETPOS to the instances of one period: each of `times` on each of `days`. */
function selectPositions(days: number[], times: number[], positions: number[]): DayInstances[] {
  const instanceCount = days.length * times.length;
  const indexes = positions.map((position) =>
    position > 0 ? position - 1 : instanceCount + position,
  );
  return sortUnique(indexes).flatMap((index) => {
    const day = days[Math.floor(index / times.length)];
    const time = times[index % times.length];
    return day === undefined || time === undefined ? [] : [{ day, times: [time] }];
  });
}
