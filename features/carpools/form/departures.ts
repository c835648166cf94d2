import { addDays, addMinutes } from 'date-fns';

import { getEventRange } from '@/features/calendars/agenda/entries';
import type { Row } from '@/lib/sync/entities';

import type { Carpool, Leg } from '../rides';

export type EventTimes = Pick<Carpool, 'startAt' | 'endAt' | 'allDay'>;
type Direction = Leg['direction'];

const TIMED_OFFSET_MINUTES = { to: -20, from: 0 };
/** 09:00 on the first day, and 17:00 on the last. */
const ALL_DAY_OFFSET_MINUTES = { to: 9 * 60, from: -7 * 60 };

export function getEventTimes(event: Row<'event'>): EventTimes {
  const { startTime, endTime } = getEventRange(event);
  return {
    startAt: new Date(startTime).toISOString(),
    endAt: new Date(endTime).toISOString(),
    allDay: event.allDay,
  };
}

/** A leg there is timed from the event's start, and a leg home from its end. */
export function getAnchor(times: EventTimes, direction: Direction): Date {
  return new Date(direction === 'to' ? times.startAt : times.endAt);
}

/** The offset of an all-day event is in wall-clock minutes, as on the server. */
export function getDeparture(
  times: EventTimes,
  direction: Direction,
  offsetMinutes = (times.allDay ? ALL_DAY_OFFSET_MINUTES : TIMED_OFFSET_MINUTES)[direction],
): Date {
  const anchor = getAnchor(times, direction);
  if (!times.allDay) return addMinutes(anchor, offsetMinutes);
  anchor.setMinutes(anchor.getMinutes() + offsetMinutes);
  return anchor;
}

/** The inverse of `getDeparture`. */
export function getOffsetMinutes(times: EventTimes, direction: Direction, departAt: Date): number {
  const anchor = getAnchor(times, direction);
  const zoneShift = times.allDay ? anchor.getTimezoneOffset() - departAt.getTimezoneOffset() : 0;
  return Math.round((departAt.getTime() - anchor.getTime()) / 60_000) + zoneShift;
}

/** Keeps the time of day of `time`, on the day that is nearest to `anchor`. */
export function moveNearAnchor(time: Date, anchor: Date): Date {
  return addDays(time, Math.round((anchor.getTime() - time.getTime()) / 86_400_000));
}
