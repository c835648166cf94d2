import type { Row } from '@/lib/sync/entities';

/** An account holder is their own guardian. */
export function isGuardian(
  userId: string,
  personId: string,
  circleId: string,
  members: readonly Row<'circleMember'>[],
): boolean {
  return (
    personId === userId ||
    members.some(
      (member) =>
        member.scopeId === circleId && member.personId === personId && member.guardianId === userId,
    )
  );
}
