import { useProfile, useRow, useRows } from '@/lib/sync/hooks';

import { isGuardian } from './isGuardian';
import type { Carpool } from './rides';

interface CarpoolPermissions {
  canOrganize: boolean;
  /** Whether the user may take this person off a leg, or manage their guest link. */
  canManagePerson(personId: string): boolean;
}

/** Decides which controls are shown. The server enforces the same rules. */
export function useCarpoolPermissions(carpool: Carpool): CarpoolPermissions {
  const { id: userId } = useProfile();
  const circle = useRow('circle', carpool.scopeId);
  const members = useRows('circleMember');
  const canOrganize = userId === carpool.organizerId || userId === circle?.ownerId;
  return {
    canOrganize,
    canManagePerson: (personId) =>
      canOrganize || isGuardian(userId, personId, carpool.scopeId, members),
  };
}
