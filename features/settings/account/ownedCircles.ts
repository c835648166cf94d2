import type { Row } from '@/lib/sync/entities';

export interface OwnedCircle {
  id: string;
  name: string;
  /** The other account holders, any of whom can become the owner. */
  candidates: Row<'circleMember'>[];
}

/** By circle id: the new owner's user id, or null to delete the circle. */
export type NewOwnerIds = Record<string, string | null>;

export function listOwnedCircles(
  userId: string,
  circles: readonly Row<'circle'>[],
  members: readonly Row<'circleMember'>[],
): OwnedCircle[] {
  return circles
    .filter((circle) => circle.ownerId === userId)
    .map(({ id, name }) => ({
      id,
      name,
      candidates: members
        .filter((member) => member.scopeId === id && member.kind === 'account')
        .filter((member) => member.personId !== userId)
        .sort((first, second) => first.name.localeCompare(second.name)),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns null while no choice is made, or once the chosen person has left the circle. */
export function describeChoice(circle: OwnedCircle, newOwnerIds: NewOwnerIds): string | null {
  const newOwnerId = newOwnerIds[circle.id];
  if (newOwnerId === null) return 'Delete it for everyone';
  const newOwner = circle.candidates.find((member) => member.personId === newOwnerId);
  return newOwner ? `Hand it to ${newOwner.name}` : null;
}
