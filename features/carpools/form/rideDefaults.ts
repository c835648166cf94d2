import type { Row } from '@/lib/sync/entities';

import type { RideValues } from './rideValues';

/** In a larger circle the organizer picks the candidates, so nobody is emailed by default. */
const MAX_DEFAULT_CANDIDATE_COUNT = 8;

/** The event's tracked people ride, and the circle's account holders are the candidates. */
export function getDefaultPeople(
  circleId: string,
  eventPersonIds: readonly string[],
  members: readonly Row<'circleMember'>[],
  userId: string,
): Pick<RideValues, 'scopeId' | 'riderIds' | 'candidateIds'> {
  const listIds = (kind: Row<'circleMember'>['kind']): string[] =>
    members
      .filter((member) => member.scopeId === circleId && member.kind === kind)
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
      .map((member) => member.personId);
  const otherIds = listIds('account').filter((id) => id !== userId);
  return {
    scopeId: circleId,
    riderIds: listIds('tracked').filter((id) => eventPersonIds.includes(id)),
    candidateIds: otherIds.length < MAX_DEFAULT_CANDIDATE_COUNT ? [userId, ...otherIds] : [userId],
  };
}
