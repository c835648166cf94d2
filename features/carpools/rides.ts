import type { Href } from 'expo-router';

import type { Row, Table } from '@/lib/sync/entities';

export type Carpool = Row<'carpool'>;
export type Leg = Row<'leg'>;

/** One leg, with the carpool date or shuttle that it belongs to. */
export interface Ride {
  carpool: Carpool;
  leg: Leg;
  /** `leg.departAt` in milliseconds. */
  departTime: number;
}

export function listLegDirections(direction: Carpool['direction']): Leg['direction'][] {
  return direction === 'both' ? ['to', 'from'] : [direction];
}

/** Sorted by departure. Omits a leg whose direction was removed from its carpool. */
export function collectRides(carpools: Table<'carpool'>, legs: readonly Leg[]): Ride[] {
  return legs
    .flatMap((leg) => {
      const carpool = carpools.get(leg.carpoolId);
      if (!carpool || !listLegDirections(carpool.direction).includes(leg.direction)) return [];
      return { carpool, leg, departTime: Date.parse(leg.departAt) };
    })
    .sort(
      (first, second) =>
        first.departTime - second.departTime || first.leg.id.localeCompare(second.leg.id),
    );
}

/** Partitions `rides` by `getKey`, preserving their order. */
export function groupRides(
  rides: readonly Ride[],
  getKey: (ride: Ride) => string,
): [Ride, ...Ride[]][] {
  const groups = new Map<string, [Ride, ...Ride[]]>();
  for (const ride of rides) {
    const group = groups.get(getKey(ride));
    if (group) group.push(ride);
    else groups.set(getKey(ride), [ride]);
  }
  return [...groups.values()];
}

/** The id that all dates of a series share. Guest links refer to it. */
export function getGroupId(carpool: Carpool): string {
  return carpool.seriesId ?? carpool.id;
}

export function getCarpoolHref(carpool: Carpool): Href {
  return carpool.kind === 'shuttle' ? `/shuttles/${carpool.id}` : `/carpools/${carpool.id}`;
}

export function isUpcoming(ride: Ride, now: Date): boolean {
  return ride.leg.status !== 'cancelled' && ride.departTime > now.getTime();
}

export function isDriverNeeded(ride: Ride, now: Date): boolean {
  return isUpcoming(ride, now) && ride.leg.driverId === null;
}

/** The server marks only the driver `accepted`, so on a driverless leg it is a queued claim. */
export function isClaimPending(leg: Leg, userId: string): boolean {
  return leg.driverId === null && leg.responses[userId] === 'accepted';
}

export function isAwaitingAnswer(ride: Ride, userId: string, now: Date): boolean {
  const { leg } = ride;
  return (
    leg.requestedDriverId === userId && isDriverNeeded(ride, now) && !isClaimPending(leg, userId)
  );
}
