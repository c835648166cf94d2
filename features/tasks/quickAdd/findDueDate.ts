import { en, type ParsedResult, type Parser } from 'chrono-node';
import { addDays, addHours, getDaysInMonth, isSameDay, set, startOfHour } from 'date-fns';

import { DEFAULT_DUE_HOUR } from '../task';
import type { Span } from './span';

interface DueDateMatch {
  dueAt: Date;
  spans: Span[];
}

export interface DueDateOptions {
  now: Date;
  /** Whether 3/4 is the third of April. */
  isDayFirst: boolean;
}

/** Without AM or PM, an earlier hour than this is in the afternoon. */
const FIRST_MORNING_HOUR = 7;

const PREPOSITION_PATTERN =
  /\b(?:(?:due|starting)\s+)?(?:on|at|by|for|before|from|in the|due|starting)\s+$/i;
/** These are dates only at the end of the text or after a preposition: not in "Pack sun hat". */
const AMBIGUOUS_PATTERN = /^(?:sun|sat|wed|mon|morning|afternoon|evening|night|weekend)$/i;
const DAY_PART_PATTERN = /morning|afternoon|evening|night|noon/i;
/** Durations, fractions, number ranges and vague words that chrono reads as dates. */
const NON_DATE_PATTERN =
  /^(?:for\b|now$|weekday$|(?:an?|the)\s+[a-z]+$|\d+\s*[-–]\s*\d+$|\d+\s*(?![ap]m$)[a-z]+$)/i;
const QUANTITY_PATTERN = /^\d\/\d$/;

/** chrono reads a day of the month only beside a month's name. */
const DAY_OF_MONTH_PARSER: Parser = {
  pattern: () => /\bthe\s+([12]?\d|3[01])(?:st|nd|rd|th)\b(?=\s*(?:$|[,@\d]|at\b|of\s))/i,
  extract({ refDate }, match) {
    const day = Number(match[1]);
    let month = new Date(
      refDate.getFullYear(),
      refDate.getMonth() + (day < refDate.getDate() ? 1 : 0),
    );
    while (getDaysInMonth(month) < day) month = new Date(month.getFullYear(), month.getMonth() + 1);
    return { day, month: month.getMonth() + 1, year: month.getFullYear() };
  },
};

const [MONTH_FIRST_PARSER, DAY_FIRST_PARSER] = [en.casual.clone(), en.GB.clone()];
for (const parser of [MONTH_FIRST_PARSER, DAY_FIRST_PARSER])
  parser.parsers.push(DAY_OF_MONTH_PARSER);

function hasDay({ start, text }: ParsedResult): boolean {
  return start.isCertain('day') || start.isCertain('weekday') || /week|next month/i.test(text);
}

function hasTime({ start, text }: ParsedResult): boolean {
  return start.isCertain('hour') || DAY_PART_PATTERN.test(text);
}

function getSpan(text: string, result: ParsedResult): Span {
  const preposition = PREPOSITION_PATTERN.exec(text.slice(0, result.index));
  return { start: preposition?.index ?? result.index, end: result.index + result.text.length };
}

function isPlausible(text: string, result: ParsedResult): boolean {
  const span = getSpan(text, result);
  const followingText = text.slice(span.end);
  if (NON_DATE_PATTERN.test(result.text) || /^['’]s\b/i.test(followingText)) return false;
  if (!AMBIGUOUS_PATTERN.test(result.text) && !QUANTITY_PATTERN.test(result.text)) return true;
  const hasPreposition = span.start < result.index;
  const hasArticle = /\b(?:the|a)\s+$/i.test(text.slice(0, result.index));
  return hasPreposition || (!hasArticle && !/^\s*[a-z]/i.test(followingText));
}

/** Returns the hours that `result` can mean, the likelier first. */
function listHours({ start, text }: ParsedResult): number[] {
  const hour = start.get('hour') ?? DEFAULT_DUE_HOUR;
  const isExplicit =
    start.isCertain('meridiem') || DAY_PART_PATTERN.test(text) || /\b0\d/.test(text);
  if (!start.isCertain('hour') && /morning/i.test(text)) return [DEFAULT_DUE_HOUR];
  if (!start.isCertain('hour') && /night|evening/i.test(text)) return [19, 20, 22];
  if (isExplicit || start.isCertain('second') || hour === 0 || hour >= 12) return [hour];
  return hour < FIRST_MORNING_HOUR ? [hour + 12] : [hour, hour + 12];
}

/** Returns the days that `result` can mean, the likelier first. */
function listDays(result: ParsedResult | undefined, now: Date): Date[] {
  if (!result) return [now, addDays(now, 1)];
  const day = result.start.date();
  return result.start.isCertain('day') ? [day] : [day, addDays(day, 7)];
}

function resolveDueAt(
  dayResult: ParsedResult | undefined,
  timeResult: ParsedResult | undefined,
  now: Date,
): Date | undefined {
  const days = listDays(dayResult, now);
  const hours = timeResult ? listHours(timeResult) : [DEFAULT_DUE_HOUR];
  const minutes = timeResult?.start.isCertain('hour') ? (timeResult.start.get('minute') ?? 0) : 0;
  const dueAt = days
    .flatMap((day) =>
      hours.map((hour) => set(day, { hours: hour, minutes, seconds: 0, milliseconds: 0 })),
    )
    .find((candidate) => candidate > now);
  const isUntimedToday = !timeResult && days.some((day) => isSameDay(day, now));
  return dueAt ?? (isUntimedToday ? startOfHour(addHours(now, 2)) : undefined);
}

/** Finds the last day and the last time in `text`. Returns null unless they are in the future. */
export function findDueDate(
  text: string,
  { now, isDayFirst }: DueDateOptions,
): DueDateMatch | null {
  const results = (isDayFirst ? DAY_FIRST_PARSER : MONTH_FIRST_PARSER)
    .parse(text, now, { forwardDate: true })
    .filter((result) => isPlausible(text, result))
    .reverse();
  const dayResult = results.find(hasDay);
  const timeResult =
    dayResult && hasTime(dayResult)
      ? dayResult
      : results.find((result) => hasTime(result) && !hasDay(result));
  if (!dayResult && !timeResult) return null;

  const dueAt = resolveDueAt(dayResult, timeResult, now);
  const usedResults = results.filter((result) => result === dayResult || result === timeResult);
  return dueAt ? { dueAt, spans: usedResults.map((result) => getSpan(text, result)) } : null;
}
