import { createDayRepeat, MAX_INTERVAL_DAYS, MONTHLY_REPEAT, type Repeat } from '../recurrence';
import { getMatchSpan, type Span } from './span';

export interface RepeatMatch {
  /** Null for a repeat that a task cannot have, such as "every weekday". */
  repeat: Repeat | null;
  span: Span;
  /** `prefix` is the "every" of "every Thursday". `adverb`, like "weekly", can be an adjective too. */
  form: 'phrase' | 'prefix' | 'adverb';
}

const COUNT_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const UNIT_DAYS: Record<string, number> = { day: 1, week: 7, fortnight: 14, month: 30, year: 365 };
const ADVERB_UNITS: Record<string, string> = {
  daily: 'day',
  everyday: 'day',
  weekly: 'week',
  biweekly: 'fortnight',
  fortnightly: 'fortnight',
  monthly: 'month',
  yearly: 'year',
};

const WEEKDAY = String.raw`(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?s?\b`;
const COUNT = String.raw`\d+|other|${COUNT_WORDS.join('|')}`;

const UNSUPPORTED_PATTERN = new RegExp(
  String.raw`\b(?:every|each)\s+(?:week(?:day|end)|(?:(?:${COUNT})\s*)?(?:hour|minute)|(?:first|second|third|fourth|last|\dst|\dnd|\drd|\dth)\s+${WEEKDAY}|${WEEKDAY}\s*(?:,|/|&|-|and|to)?\s*${WEEKDAY})`,
  'i',
);
const PHRASE_PATTERN = new RegExp(
  String.raw`\b(?:(?:of\s+)?(?:every|each)|once\s+a)\s+(?:(${COUNT})\s*)?(day|week|fortnight|month|year)s?\b`,
  'i',
);
const PREFIX_PATTERN = new RegExp(
  String.raw`\b(?:every|each)\s+(other\s+)?(?=(${WEEKDAY})|(?:morning|afternoon|evening|night)\b)`,
  'i',
);
const ADVERB_PATTERN = new RegExp(String.raw`\b(${Object.keys(ADVERB_UNITS).join('|')})\b`, 'i');

const PLURAL_WEEKDAY_PATTERN = /\b(?:on|every)\s+((?:mon|tues|wednes|thurs|fri|satur|sun)day)s\b/gi;

/** Rewrites "on Thursdays", which chrono does not read, as "every Thursday". */
export function normalizePluralWeekdays(text: string): string {
  return text.replace(PLURAL_WEEKDAY_PATTERN, 'every $1');
}

function parseCount(word = 'one'): number {
  if (word === 'other') return 2;
  return COUNT_WORDS.indexOf(word) + 1 || Number(word);
}

function buildRepeat(count: number, unit = ''): Repeat | null {
  if (unit === 'month' && count === 1) return MONTHLY_REPEAT;
  const intervalDays = count * (UNIT_DAYS[unit] ?? 0);
  return intervalDays >= 1 && intervalDays <= MAX_INTERVAL_DAYS
    ? createDayRepeat(intervalDays)
    : null;
}

export function findRepeat(text: string): RepeatMatch | null {
  const unsupported = UNSUPPORTED_PATTERN.exec(text);
  if (unsupported) return { repeat: null, span: getMatchSpan(unsupported), form: 'phrase' };

  const phrase = PHRASE_PATTERN.exec(text);
  if (phrase) {
    const repeat = buildRepeat(parseCount(phrase[1]?.toLowerCase()), phrase[2]?.toLowerCase());
    return { repeat, span: getMatchSpan(phrase), form: 'phrase' };
  }
  const prefix = PREFIX_PATTERN.exec(text);
  if (prefix) {
    const repeat = buildRepeat(prefix[1] ? 2 : 1, prefix[2] ? 'week' : 'day');
    return { repeat, span: getMatchSpan(prefix), form: 'prefix' };
  }
  const adverb = ADVERB_PATTERN.exec(text);
  if (!adverb) return null;
  const repeat = buildRepeat(1, ADVERB_UNITS[adverb[0].toLowerCase()]);
  return { repeat, span: getMatchSpan(adverb), form: 'adverb' };
}
