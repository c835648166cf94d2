import { useSession } from '@/lib/session/SessionContext';
import { useRows, useTable } from '@/lib/sync/hooks';

/**
 * Returns the function that picks the scope of a so far private task for `assigneeId`. Another
 * account holder has to be able to see it, so it gets a circle of theirs, a household first.
 */
export function useAssigneeScope(): (assigneeId: string | null) => string {
  const { userId } = useSession();
  const members = useRows('circleMember');
  const circles = useTable('circle');

  return (assigneeId) => {
    if (assigneeId === null || assigneeId === userId) return userId;
    const scopeIds = members
      .filter((member) => member.userId === assigneeId)
      .map((member) => member.scopeId);
    return scopeIds.find((id) => circles.get(id)?.isHousehold) ?? scopeIds.sort()[0] ?? userId;
  };
}
