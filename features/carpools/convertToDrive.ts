import type { Drive } from '@/features/calendars/agenda/drives';

import { getCarpoolHref, type Ride } from './rides';

const DEFAULT_DURATION_MS = 20 * 60_000;

/** A leg there lasts until a timed event starts. Any other leg lasts `DEFAULT_DURATION_MS`. */
export function convertToDrive({ carpool, leg, departTime }: Ride, driverId: string): Drive {
  const eventStartTime = Date.parse(carpool.startAt);
  const endsAtEvent = leg.direction === 'to' && !carpool.allDay && eventStartTime > departTime;
  return {
    legId: leg.id,
    carpoolId: carpool.id,
    driverId,
    startTime: departTime,
    endTime: endsAtEvent ? eventStartTime : departTime + DEFAULT_DURATION_MS,
    event: { id: carpool.eventId, title: carpool.title, startTime: eventStartTime },
    pickupText: leg.pickupText,
    href: getCarpoolHref(carpool),
  };
}
