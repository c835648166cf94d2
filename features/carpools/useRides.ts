import { useMemo } from 'react';

import { useRows, useTable } from '@/lib/sync/hooks';

import { collectRides, getGroupId, type Carpool, type Ride } from './rides';

/** The legs of every carpool and shuttle, sorted by departure. */
export function useRides(): Ride[] {
  const carpools = useTable('carpool');
  const legs = useRows('leg');
  return useMemo(() => collectRides(carpools, legs), [carpools, legs]);
}

/** The legs of one carpool date, or the single leg of a shuttle. */
export function useCarpoolRides(carpoolId: string): Ride[] {
  const rides = useRides();
  return useMemo(() => rides.filter((ride) => ride.carpool.id === carpoolId), [rides, carpoolId]);
}

/** The legs of all dates in the series of `carpool`, or its own when it has no series. */
export function useGroupRides(carpool: Carpool): Ride[] {
  const rides = useRides();
  const groupId = getGroupId(carpool);
  return useMemo(
    () => rides.filter((ride) => getGroupId(ride.carpool) === groupId),
    [rides, groupId],
  );
}
