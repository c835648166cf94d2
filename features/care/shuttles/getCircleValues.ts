import type { Member } from '@/features/people/circles';

import type { ShuttleValues } from './shuttleSchema';

/** The values that depend on the circle. `patientId` is kept only if that person is in it. */
export function getCircleValues(
  members: readonly Member[],
  circleId: string,
  patientId: string,
): Pick<ShuttleValues, 'scopeId' | 'patientId' | 'candidateIds'> {
  const circleMembers = members.filter(({ scopeId }) => scopeId === circleId);
  return {
    scopeId: circleId,
    patientId: circleMembers.some(({ personId }) => personId === patientId) ? patientId : '',
    candidateIds: circleMembers
      .filter(({ kind, personId }) => kind === 'account' && personId !== patientId)
      .map(({ personId }) => personId),
  };
}
