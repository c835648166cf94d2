import type { Row } from '@/lib/sync/entities';

/** Who can see a source or an event, and whom it concerns. */
export interface Audience {
  scopeId: string;
  personIds: string[];
}

export function haveSamePeople(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

/** Drops the people who are not in the circle `scopeId`. If none is left, the user stands in. */
export function moveAudience(
  personIds: string[],
  scopeId: string,
  userId: string,
  members: readonly Row<'circleMember'>[],
): Audience {
  if (scopeId === userId) return { scopeId, personIds };
  const memberIds = personIds.filter((id) =>
    members.some((member) => member.scopeId === scopeId && member.personId === id),
  );
  return { scopeId, personIds: memberIds.length > 0 ? memberIds : [userId] };
}
