import { type FeedEvent, isOverride, type Period } from './parseEvent';
import type { DateValue, Duration } from './parseValues';
import type { RuleCache } from './ruleCache';
import { convertToInstant, type TimeZone } from './timeZone';
import { DAY_MS, formatDate, formatInstant } from './wallTime';

export type Occurrence = {
  /** Empty when the event has none. Some feeds give distinct events the same UID. */
  uid: string;
  title: string;
  /** A UTC instant (2027-03-14T14:00:00Z), or a date (2027-03-14) when `allDay`. */
  start: string;
  /** Exclusive, in the format of `start`. */
  end: string;
  allDay: boolean;
  location: string | null;
  /** The start before an override moved the occurrence: a date when its series is all-day. */
  originalStart: string;
  isRecurring: boolean;
};

export type ExpansionContext = {
  windowStart: number;
  windowEnd: number;
  viewerZone: TimeZone;
  resolveZone: (tzid: string) => TimeZone;
  ruleCache: RuleCache;
};

/** What the instances of an event have in common. */
export type Template = {
  event: FeedEvent;
  allDay: boolean;
  zone: TimeZone;
  duration: Duration;
  isRecurring: boolean;
};

export function createTemplate(event: FeedEvent, context: ExpansionContext): Template {
  const isRecurring = isOverride(event) || event.rules.length > 0 || event.addedPeriods.length > 0;
  const zone = getZone(event.start, context.viewerZone, context);
  const duration = computeDuration(event, zone, context);
  return { event, allDay: event.start.isDate, zone, duration, isRecurring };
}

/** `defaultZone` applies to a date or a floating time. */
export function getZone(
  value: DateValue,
  defaultZone: TimeZone,
  context: ExpansionContext,
): TimeZone {
  return value.tzid === undefined ? defaultZone : context.resolveZone(value.tzid);
}

export function getInstant(
  value: DateValue,
  defaultZone: TimeZone,
  context: ExpansionContext,
): number {
  return convertToInstant(value.wallTime, getZone(value, defaultZone, context));
}

export function computeDuration(
  { start, end, duration = { days: 0, milliseconds: 0 } }: Period,
  zone: TimeZone,
  context: ExpansionContext,
): Duration {
  if (start.isDate) {
    const length = end ? end.wallTime - start.wallTime : getApproximateLength(duration);
    return { days: Math.max(1, Math.ceil(length / DAY_MS)), milliseconds: 0 };
  }
  if (!end) return duration;
  const length = getInstant(end, zone, context) - getInstant(start, zone, context);
  return { days: 0, milliseconds: Math.max(0, length) };
}

/** The length in milliseconds when no DST change intervenes. */
export function getApproximateLength({ days, milliseconds }: Duration): number {
  return days * DAY_MS + milliseconds;
}

/**
 * Returns the occurrence that starts at `wallTime` in the template's zone, or undefined when it
 * is cancelled or outside the window. `originalStart` defaults to its start.
 */
export function createOccurrence(
  { event, allDay, zone, duration, isRecurring }: Template,
  wallTime: number,
  originalStart: string | undefined,
  { windowStart, windowEnd }: ExpansionContext,
): Occurrence | undefined {
  const endWallTime = wallTime + duration.days * DAY_MS;
  const startInstant = convertToInstant(wallTime, zone);
  const endInstant =
    (duration.days ? convertToInstant(endWallTime, zone) : startInstant) + duration.milliseconds;
  const isInWindow =
    startInstant < windowEnd && (endInstant > windowStart || startInstant >= windowStart);
  if (event.isCancelled || !isInWindow) return undefined;

  const start = allDay ? formatDate(wallTime) : formatInstant(startInstant);
  return {
    uid: event.uid,
    title: event.title,
    start,
    end: allDay ? formatDate(endWallTime) : formatInstant(endInstant),
    allDay,
    location: event.location,
    originalStart: originalStart ?? start,
    isRecurring,
  };
}
