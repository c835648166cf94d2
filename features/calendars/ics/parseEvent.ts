import { createPropertyParser, getText, type Properties } from './parseProperties';
import { parseRule, type Rule } from './parseRule';
import {
  type DateValue,
  type Duration,
  parseDateValue,
  parseDateValues,
  parseDuration,
} from './parseValues';
import { formatDate } from './wallTime';

/** A start with its end or its duration: an event's own times, or one RDATE. */
export type Period = { start: DateValue; end?: DateValue; duration?: Duration };

export type FeedEvent = Period & {
  uid: string;
  title: string;
  location: string | null;
  sequence: number;
  isCancelled: boolean;
  recurrenceId: DateValue | undefined;
  /** True for RANGE=THISANDFUTURE. */
  overridesFuture: boolean;
  rules: Rule[];
  addedPeriods: Period[];
  excludedDates: DateValue[];
};

const parseEventProperties = createPropertyParser([
  'UID',
  'SUMMARY',
  'LOCATION',
  'SEQUENCE',
  'STATUS',
  'DTSTART',
  'DTEND',
  'DURATION',
  'RECURRENCE-ID',
  'RRULE',
  'RDATE',
  'EXDATE',
]);

const UNFILTERED_PROPERTY_PATTERN = /\n(?:RRULE|RDATE|RECURRENCE-ID|DURATION)/i;
const START_DATE_PATTERN = /\nDTSTART[^\n]*:(\d{8})/i;
const END_DATE_PATTERN = /\nDTEND[^\n]*:(\d{8})/i;

/**
 * Returns a check that spares most of a feed from parsing. It is false only for a single event
 * whose written dates lie outside the dates of the wall times `first` and `last`.
 */
export function createEventFilter(first: number, last: number): (content: string) => boolean {
  const firstDate = formatDate(first).replace(/-/g, '');
  const lastDate = formatDate(last).replace(/-/g, '');

  return function isCandidateEvent(content) {
    const startDate = START_DATE_PATTERN.exec(content)?.[1];
    if (!startDate || UNFILTERED_PROPERTY_PATTERN.test(content)) return true;
    if (startDate >= firstDate) return startDate <= lastDate;
    const endDate = END_DATE_PATTERN.exec(content)?.[1];
    return !endDate || endDate >= firstDate;
  };
}

/** Returns undefined for an event that has no valid start. */
export function parseEvent(content: string): FeedEvent | undefined {
  const properties = parseEventProperties(content);
  const [recurrenceId] = parseDateValues(properties['recurrence-id']);
  const start = parseDateValues(properties.dtstart)[0] ?? recurrenceId;
  if (!start) return undefined;

  return {
    uid: getText(properties, 'uid'),
    title: getText(properties, 'summary'),
    location: getText(properties, 'location') || null,
    sequence: Number(getText(properties, 'sequence')) || 0,
    isCancelled: /^CANCELL?ED$/i.test(getText(properties, 'status')),
    start,
    end: parseDateValues(properties.dtend)[0],
    duration: parseDuration(getText(properties, 'duration')),
    recurrenceId,
    overridesFuture:
      properties['recurrence-id']?.[0]?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
    rules: properties.rrule?.flatMap(({ value }) => parseRule(value, start) ?? []) ?? [],
    addedPeriods: parseAddedPeriods(properties),
    excludedDates: parseDateValues(properties.exdate),
  };
}

function parseAddedPeriods({ rdate = [] }: Properties): Period[] {
  return rdate.flatMap((property) =>
    property.value.split(',').flatMap((text) => {
      const [startText = '', endText = ''] = text.split('/');
      const start = parseDateValue(startText, property);
      const end = parseDateValue(endText, property);
      return start ? [{ start, end, duration: end ? undefined : parseDuration(endText) }] : [];
    }),
  );
}
