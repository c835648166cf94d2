import { useMemo } from 'react';

import type { Drive } from '@/features/calendars/agenda/drives';

import { convertToDrive } from './convertToDrive';
import { useRides } from './useRides';

/** Every claimed or confirmed leg, whoever drives it. */
export function useDrives(): Drive[] {
  const rides = useRides();
  return useMemo(
    () =>
      rides.flatMap((ride) => {
        const { driverId, status } = ride.leg;
        const isActive = status === 'claimed' || status === 'confirmed';
        return driverId && isActive ? convertToDrive(ride, driverId) : [];
      }),
    [rides],
  );
}
