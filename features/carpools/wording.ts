import { findPeople, getPersonLabel, type People } from '@/features/people/people';
import { formatDate, formatDay, formatDayAndTime } from '@/utils/formatDate';
import { formatList, getFirstName, joinDetails } from '@/utils/text';

import { describeRepeat } from './describeRepeat';
import type { Carpool, Leg, Ride } from './rides';

export const DIRECTION_LABELS: Record<Leg['direction'], string> = { to: 'There', from: 'Home' };

export function getPersonName(people: People, personId: string): string {
  const person = people.get(personId);
  return person ? getFirstName(getPersonLabel(person)) : 'Someone';
}

/** `Maya and Jonah`. The user is named too, so the text can be shared. */
export function formatNames(people: People, personIds: readonly string[]): string {
  return formatList(findPeople(people, personIds).map((person) => getFirstName(person.name)));
}

/** `Wed, March 17` */
export function formatRideDate(date: Date | number | string): string {
  return formatDate(new Date(date), { weekday: 'short', month: 'long', day: 'numeric' });
}

/** `Tomorrow 4:10 PM`, or `Tomorrow 5:45 PM · ride home` */
export function formatDeparture({ leg, departTime }: Ride, now: Date): string {
  return joinDetails(
    formatDayAndTime(new Date(departTime), now),
    leg.direction === 'from' && 'ride home',
  );
}

/** The accessible name of a button that repeats for each leg: `Release: Soccer, Today 4:10 PM` */
export function formatActionName(label: string, ride: Ride, now: Date): string {
  return `${label}: ${ride.carpool.title}, ${formatDeparture(ride, now)}`;
}

/** Adapts a formatted day for the middle of a sentence. Weekdays and months keep their case. */
export function lowercaseRelativeDay(text: string): string {
  return text.replace(/^(Yesterday|Today|Tomorrow)/, (day) => day.toLowerCase());
}

/** Says who, other than the user, a driverless leg is waiting on. */
export function describeAnswers(
  { carpool, leg }: Ride,
  people: People,
  userId: string,
): string | null {
  if (leg.status === 'declined') return 'Nobody can so far';
  if (leg.requestedDriverId === userId) return 'Can you take this one?';
  const waitingIds = leg.requestedDriverId
    ? [leg.requestedDriverId]
    : carpool.candidateIds.filter((id) => id !== userId && leg.responses[id] === 'unanswered');
  if (waitingIds.length === 0) return null;
  if (waitingIds.length > 2) return `${waitingIds.length} people haven’t answered yet`;
  const verb = waitingIds.length === 1 ? 'hasn’t' : 'haven’t';
  return `${formatNames(people, waitingIds)} ${verb} answered yet`;
}

/** `Sam there · Priya home`, for the legs of one date, except those of `omittedDriverId`. */
export function describeDrivers(
  dateRides: readonly Ride[],
  people: People,
  omittedDriverId?: string,
): string {
  const activeLegs = dateRides.map(({ leg }) => leg).filter((leg) => leg.status !== 'cancelled');
  if (activeLegs.length === 0) return describeCancellation(dateRides[0]?.carpool);
  if (activeLegs.every((leg) => !leg.driverId && !leg.requestedDriverId)) return 'No driver yet';
  return joinDetails(
    ...activeLegs.map(({ direction, driverId, requestedDriverId }) => {
      if (driverId === omittedDriverId) return null;
      const label = DIRECTION_LABELS[direction].toLowerCase();
      if (driverId) return `${getPersonName(people, driverId)} ${label}`;
      if (requestedDriverId) return `${getPersonName(people, requestedDriverId)} asked (${label})`;
      return `No driver ${label} yet`;
    }),
  );
}

function describeCancellation(carpool: Carpool | undefined): string {
  if (carpool?.isEventCancelled) return 'Off the calendar';
  if (carpool?.isCancelled) return carpool.seriesId ? 'Skipped' : 'Cancelled';
  return 'Nobody is riding';
}

/** `Tomorrow 4:30 PM`, or the day alone for an all-day event. */
export function formatEventStart(
  { startAt, allDay }: Pick<Carpool, 'startAt' | 'allDay'>,
  now: Date,
): string {
  return (allDay ? formatDay : formatDayAndTime)(new Date(startAt), now);
}

/** `Soccer families · every Wednesday`, for the legs of one series or single carpool. */
export function formatGroupLabel(circleName: string | undefined, rides: readonly Ride[]): string {
  const carpools = [...new Set(rides.map(({ carpool }) => carpool))];
  const startTimes = carpools.map(({ startAt }) => Date.parse(startAt));
  const isSeries = carpools.some(({ seriesId }) => seriesId !== null);
  return joinDetails(circleName, isSeries && (describeRepeat(startTimes) ?? 'repeats'));
}
