import { useMemo } from 'react';

import type { InboxItem } from '@/components/InboxCard';
import { useNow } from '@/lib/runtime';
import { useProfile, useRows } from '@/lib/sync/hooks';

import { listRideDecisions } from './inbox/inboxRules';
import { OpenRideCard } from './inbox/OpenRideCard';
import { SeasonRequestCard } from './inbox/SeasonRequestCard';
import { getGroupId } from './rides';
import { useRides } from './useRides';

/** Driverless legs of carpools and shuttles, and requests to drive a share of a season. */
export function useRideInboxItems(): InboxItem[] {
  const { id: userId } = useProfile();
  const rides = useRides();
  const members = useRows('circleMember');
  const now = useNow();

  return useMemo(() => {
    const { openRides, requests } = listRideDecisions(rides, userId, members, now);
    return [
      ...openRides.map((ride): InboxItem => ({
        key: `leg/${ride.leg.id}`,
        sortTime: ride.departTime,
        layout: 'wide',
        card: <OpenRideCard ride={ride} />,
      })),
      ...requests.map((request): InboxItem => ({
        key: `request/${getGroupId(request[0].carpool)}`,
        sortTime: request[0].departTime,
        layout: 'wide',
        card: <SeasonRequestCard rides={request} />,
      })),
    ].sort((first, second) => first.sortTime - second.sortTime);
  }, [rides, userId, members, now]);
}
