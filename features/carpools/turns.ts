import { isDriverNeeded, type Ride } from './rides';

type TurnCounts = Map<string, number>;

function addTurn(turnCounts: TurnCounts, personId: string): void {
  turnCounts.set(personId, (turnCounts.get(personId) ?? 0) + 1);
}

/** The driver, the person whose claim is still queued, or the one who was asked. */
function getAssigneeId({ leg }: Ride): string | null {
  const claimantId = Object.keys(leg.responses).find((id) => leg.responses[id] === 'accepted');
  return leg.driverId ?? claimantId ?? leg.requestedDriverId;
}

export function isUnassigned(ride: Ride, now: Date): boolean {
  return isDriverNeeded(ride, now) && getAssigneeId(ride) === null;
}

/** A turn is a leg that a person drove or has claimed, or an upcoming one requested of them. */
function countTurns(seriesRides: readonly Ride[], now: Date): TurnCounts {
  const turnCounts: TurnCounts = new Map();
  for (const ride of seriesRides) {
    const personId = isDriverNeeded(ride, now) ? getAssigneeId(ride) : ride.leg.driverId;
    if (personId) addTurn(turnCounts, personId);
  }
  return turnCounts;
}

export function listAvailableIds({ carpool, leg }: Ride): string[] {
  return carpool.candidateIds.filter((id) => leg.responses[id] !== 'declined');
}

/** Ties go to the earlier entry of `personIds`. */
function findLeastDriven(personIds: readonly string[], turnCounts: TurnCounts): string | null {
  const counts = personIds.map((id) => turnCounts.get(id) ?? 0);
  return personIds[counts.indexOf(Math.min(...counts))] ?? null;
}

export function suggestDriver(ride: Ride, seriesRides: readonly Ride[], now: Date): string | null {
  return (
    ride.leg.requestedDriverId ??
    findLeastDriven(listAvailableIds(ride), countTurns(seriesRides, now))
  );
}

export interface Assignment {
  ride: Ride;
  driverId: string;
}

/**
 * Assigns each upcoming leg that has no driver and no open request. `isBusy` excludes a candidate
 * from one leg. Among equal counts, the person who has gone longest without that direction is next.
 */
export function planRotation(
  seriesRides: readonly Ride[],
  now: Date,
  isBusy: (personId: string, ride: Ride) => boolean = () => false,
): Assignment[] {
  const turnCounts = countTurns(seriesRides, now);
  const lastTurnTimes = { to: new Map<string, number>(), from: new Map<string, number>() };
  const assignments: Assignment[] = [];
  for (const ride of seriesRides) {
    const lastTimes = lastTurnTimes[ride.leg.direction];
    let driverId = getAssigneeId(ride);
    if (isUnassigned(ride, now)) {
      const personIds = listAvailableIds(ride)
        .filter((id) => !isBusy(id, ride))
        .sort((first, second) => (lastTimes.get(first) ?? 0) - (lastTimes.get(second) ?? 0));
      driverId = findLeastDriven(personIds, turnCounts);
      if (driverId === null) continue;
      addTurn(turnCounts, driverId);
      assignments.push({ ride, driverId });
    }
    if (driverId) lastTimes.set(driverId, ride.departTime);
  }
  return assignments;
}
