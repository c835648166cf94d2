import { useMemo } from 'react';

import { isDriveForEntry, type AgendaEntry } from '@/features/calendars/agenda/entries';
import { usePeople } from '@/features/people/usePeople';
import { useProfile } from '@/lib/sync/hooks';

import { convertToDrive } from './convertToDrive';
import { groupRides } from './rides';
import { useRides } from './useRides';
import { describeDrivers } from './wording';

/**
 * Returns a function that says who drives to an event, such as `Sam there · Priya home`. It returns
 * null for an event without rides, and when the user drives all of them.
 */
export function useDriverSummary(): (entry: AgendaEntry) => string | null {
  const { id: userId } = useProfile();
  const rides = useRides();
  const people = usePeople();
  const ridesByEventStart = useMemo(
    () =>
      new Map(
        groupRides(rides, ({ carpool }) => carpool.startAt).map((group) => [
          Date.parse(group[0].carpool.startAt),
          group,
        ]),
      ),
    [rides],
  );

  return (entry) => {
    if (entry.kind !== 'event') return null;
    const entryRides = (ridesByEventStart.get(entry.startTime) ?? []).filter((ride) =>
      isDriveForEntry(convertToDrive(ride, userId), entry),
    );
    if (entryRides.every(({ leg }) => leg.driverId === userId)) return null;
    return describeDrivers(entryRides, people);
  };
}
