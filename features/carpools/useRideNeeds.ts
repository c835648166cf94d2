import { useMemo } from 'react';

import type { Need } from '@/features/people/needs';
import { useNow } from '@/lib/runtime';

import { isOpenSoon } from './inbox/inboxRules';
import { getCarpoolHref } from './rides';
import { useRides } from './useRides';
import { formatDeparture } from './wording';

/** One need per rider of each driverless leg within 72 hours. */
export function useRideNeeds(): Need[] {
  const rides = useRides();
  const now = useNow();
  return useMemo(
    () =>
      rides
        .filter((ride) => isOpenSoon(ride, now))
        .flatMap((ride) =>
          ride.leg.riderIds.map((personId): Need => ({
            key: `leg/${ride.leg.id}/${personId}`,
            kind: 'ride',
            personId,
            scopeId: ride.leg.scopeId,
            title: ride.carpool.title,
            detail: `Driver needed · ${formatDeparture(ride, now)}`,
            dueTime: ride.departTime,
            href: getCarpoolHref(ride.carpool),
          })),
        ),
    [rides, now],
  );
}
