import { getText, type Properties } from './parseProperties';
import { parseRule, type Rule } from './parseRule';
import {
  type DateValue,
  type Duration,
  parseDateValue,
  parseDateValues,
  parseDuration,
} from './parseValues';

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

export type Override = FeedEvent & { recurrenceId: DateValue };

export const EVENT_PROPERTY_NAMES = [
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
];

/** Returns undefined for an event that has no valid start. */
export function parseEvent(properties: Properties): FeedEvent | undefined {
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

export function isOverride(event: FeedEvent): event is Override {
  return event.recurrenceId !== undefined;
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
