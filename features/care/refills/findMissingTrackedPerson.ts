import type { Member } from '@/features/people/circles';

/** Returns a member row of `personId` if they are a tracked person who is not in `circleId`. */
export function findMissingTrackedPerson(
  members: readonly Member[],
  circleId: string,
  personId: string,
): Member | undefined {
  const memberships = members.filter((member) => member.personId === personId);
  if (memberships.some(({ scopeId }) => scopeId === circleId)) return undefined;
  return memberships.find(({ kind }) => kind === 'tracked');
}
