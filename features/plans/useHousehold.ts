import type { Row } from '@/lib/sync/entities';
import { useProfile, useRows } from '@/lib/sync/hooks';

import type { CurrentPlan } from './currentPlan';

export interface Household {
  circle: Row<'circle'>;
  /** The account holders, the owner first. */
  members: Row<'circleMember'>[];
}

/** The household whose seats `plan` concerns: the one that covers the user, else their own. */
export function useHousehold(plan: CurrentPlan): Household | null {
  const { id: userId, seatCircleId } = useProfile();
  const circles = useRows('circle');
  const members = useRows('circleMember');
  const circle = circles.find(({ id, isHousehold, ownerId }) =>
    plan.kind === 'seat' ? id === seatCircleId : isHousehold && ownerId === userId,
  );
  if (!circle) return null;
  return {
    circle,
    members: members
      .filter(({ scopeId, kind }) => scopeId === circle.id && kind === 'account')
      .sort(
        (first, second) =>
          Number(second.role === 'owner') - Number(first.role === 'owner') ||
          first.name.localeCompare(second.name),
      ),
  };
}
