import type { Row } from '@/lib/sync/entities';

interface Assignable {
  scopeId: string;
  ownerId: string;
  assigneeId: string | null;
}

/** The recipient is the assignee, a tracked assignee's guardian, or else the owner. */
export function isNudgeRecipient(
  { scopeId, ownerId, assigneeId }: Assignable,
  userId: string,
  members: readonly Row<'circleMember'>[],
): boolean {
  const assignee = assigneeId
    ? members.find((member) => member.scopeId === scopeId && member.personId === assigneeId)
    : undefined;
  return (assignee?.userId ?? assignee?.guardianId ?? ownerId) === userId;
}
