import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useProfile } from '@/lib/sync/hooks';

import { isClaimPending, type Ride } from '../rides';

function getBadge(ride: Ride, userId: string, now: Date): ComponentProps<typeof Badge> {
  const { leg } = ride;
  if (leg.status === 'cancelled') return { label: 'Cancelled' };
  if (leg.driverId === null && ride.departTime <= now.getTime()) return { label: 'Past' };
  if (leg.status === 'done') return { label: 'Done', icon: 'checkmark' };
  if (leg.status === 'confirmed')
    return { label: 'Confirmed', tint: 'green', icon: 'checkmark-done' };
  if (leg.status === 'claimed') return { label: 'Claimed', tint: 'green', icon: 'checkmark' };
  if (isClaimPending(leg, userId))
    return { label: 'Pending', tint: 'yellow', icon: 'time-outline' };
  return { label: 'Driver needed', tint: 'orange' };
}

export function LegStatusBadge({ ride }: { ride: Ride }): ReactElement {
  return <Badge {...getBadge(ride, useProfile().id, useNow())} />;
}
