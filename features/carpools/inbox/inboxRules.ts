import type { Row } from '@/lib/sync/entities';

import { isGuardian } from '../isGuardian';
import { getGroupId, groupRides, isAwaitingAnswer, isDriverNeeded, type Ride } from '../rides';

const INBOX_WINDOW_MS = 72 * 60 * 60_000;

interface RideDecisions {
  /** Driverless legs, soonest first. */
  openRides: Ride[];
  /** For each series, the two or more legs that the user was asked to drive. */
  requests: [Ride, ...Ride[]][];
}

export function isOpenSoon(ride: Ride, now: Date): boolean {
  return isDriverNeeded(ride, now) && ride.departTime - now.getTime() <= INBOX_WINDOW_MS;
}

function isUserConcerned(
  { carpool, leg }: Ride,
  userId: string,
  members: readonly Row<'circleMember'>[],
): boolean {
  return (
    carpool.organizerId === userId ||
    (leg.candidateIds.includes(userId) && leg.responses[userId] !== 'declined') ||
    leg.riderIds.some((riderId) => isGuardian(userId, riderId, leg.scopeId, members))
  );
}

/** A request for a single leg is listed as an open ride, however far ahead it is. */
export function listRideDecisions(
  rides: readonly Ride[],
  userId: string,
  members: readonly Row<'circleMember'>[],
  now: Date,
): RideDecisions {
  const requestGroups = groupRides(
    rides.filter((ride) => isAwaitingAnswer(ride, userId, now)),
    (ride) => getGroupId(ride.carpool),
  );
  const singleRequests = new Set(requestGroups.filter((group) => group.length === 1).flat());
  return {
    openRides: rides.filter(
      (ride) =>
        singleRequests.has(ride) ||
        (isOpenSoon(ride, now) && isUserConcerned(ride, userId, members)),
    ),
    requests: requestGroups.filter((group) => group.length > 1),
  };
}
