import { useCallback } from 'react';

import { useBusyTitles } from '@/features/calendars/agenda/useBusyTitles';
import { useProfile } from '@/lib/sync/hooks';

import { convertToDrive } from './convertToDrive';
import type { Ride } from './rides';
import { useDrives } from './useDrives';

/** Returns a function that lists the user's own events and drives that overlap a ride. */
export function useBusyLookup(): (ride: Ride) => string[] {
  const { id: userId } = useProfile();
  const listBusyTitles = useBusyTitles(useDrives());
  return useCallback(
    (ride) => listBusyTitles(convertToDrive(ride, userId)),
    [listBusyTitles, userId],
  );
}
