import { canManageMember, type Circle, type Member } from '@/features/people/circles';
import { useCircles } from '@/features/people/useCircles';
import { useProfile, useRows } from '@/lib/sync/hooks';

export interface Membership {
  circle: Circle;
  member: Member;
  /** Whether the user may edit or remove `member`. */
  canManage: boolean;
}

/** The user's circles that `personId` is in, in display order. */
export function useMemberships(personId: string): Membership[] {
  const { id: userId } = useProfile();
  const members = useRows('circleMember').filter((member) => member.personId === personId);
  return useCircles().flatMap((circle) => {
    const member = members.find(({ scopeId }) => scopeId === circle.id);
    return member ? { circle, member, canManage: canManageMember(member, circle, userId) } : [];
  });
}
