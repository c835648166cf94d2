import { useMemo } from 'react';

import { useProfile, useRows } from '@/lib/sync/hooks';

import { isGuardian } from './isGuardian';
import type { Ride } from './rides';
import { useRides } from './useRides';

/** The carpool legs, cancelled ones aside, on which the user is a rider or a rider's guardian. */
export function useGuardianRides(): Ride[] {
  const { id: userId } = useProfile();
  const rides = useRides();
  const members = useRows('circleMember');
  return useMemo(
    () =>
      rides.filter(
        ({ carpool, leg }) =>
          carpool.kind === 'carpool' &&
          leg.status !== 'cancelled' &&
          leg.riderIds.some((riderId) => isGuardian(userId, riderId, leg.scopeId, members)),
      ),
    [rides, members, userId],
  );
}
