/** Checks on an event's unparsed content lines, which spare most of a feed from parsing. */
import { DAY_MS, formatDate } from './wallTime';

const UID_PATTERN = /\nUID(?:;[^:\n]*)?:(.*)/i;
const START_DATE_PATTERN = /\nDTSTART.*:(\d{8})/i;
const END_DATE_PATTERN = /\nDTEND.*:(\d{8})/i;
const RECURRENCE_LINE_PATTERN = /\n(?:RRULE|RDATE|RECURRENCE-ID|DURATION).*/gi;
const UNTIL_DATE_PATTERN = /^\nRRULE.*UNTIL=(\d{8})/i;
const OVERRIDDEN_DATE_PATTERN = /^\nRECURRENCE-ID(?!.*RANGE).*:(\d{8})/i;

/** An instance that starts this long before the window is assumed not to reach into it. */
const MAX_INSTANCE_LENGTH_MS = 366 * DAY_MS;

/**
 * - `candidate`: the event may have an occurrence in the window.
 * - `context`: it has none, but another event with its UID may depend on it.
 * - `irrelevant`: it has none, and affects none.
 */
export type Relevance = 'candidate' | 'context' | 'irrelevant';

/** Returns a value that is equal for the events of one UID, and empty without a UID. */
export function readGroupKey(content: string): string {
  return UID_PATTERN.exec(content)?.[1]?.replace(/\\/g, '').trim() ?? '';
}

/** Returns a classifier that answers `candidate` whenever it is in doubt. */
export function createEventClassifier(
  windowStart: number,
  windowEnd: number,
): (content: string) => Relevance {
  // The margins exceed every UTC offset, since written dates are compared without their zones.
  const firstDate = formatBasicDate(windowStart - 3 * DAY_MS);
  const lastDate = formatBasicDate(windowEnd + DAY_MS);
  const firstOverriddenDate = formatBasicDate(windowStart - MAX_INSTANCE_LENGTH_MS);

  return function classifyEvent(content) {
    const startDate = START_DATE_PATTERN.exec(content)?.[1];
    if (!startDate) return 'candidate';
    const isInside = startDate >= firstDate && startDate <= lastDate;
    if (isInside) return 'candidate';
    const endDate = END_DATE_PATTERN.exec(content)?.[1];
    if (startDate < firstDate && (!endDate || endDate >= firstDate)) return 'candidate';

    const lines = content.match(RECURRENCE_LINE_PATTERN);
    if (!lines) return 'irrelevant';
    if (lines.length > 1) return 'candidate';

    const overriddenDate = OVERRIDDEN_DATE_PATTERN.exec(lines[0])?.[1];
    if (overriddenDate) return overriddenDate < firstOverriddenDate ? 'irrelevant' : 'context';

    const untilDate = UNTIL_DATE_PATTERN.exec(lines[0])?.[1];
    const hasEnded = untilDate !== undefined && untilDate < firstDate && startDate === endDate;
    return hasEnded ? 'context' : 'candidate';
  };
}

function formatBasicDate(wallTime: number): string {
  return formatDate(wallTime).replace(/-/g, '');
}
