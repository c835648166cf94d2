import { useMemo } from 'react';

import { isDriveForEntry, type AgendaEntry } from '@/features/calendars/agenda/entries';
import { usePeople } from '@/features/people/usePeople';
import { useProfile } from '@/lib/sync/hooks';

import { convertToDrive } from './convertToDrive';
import { groupRides } from './rides';
import { useRides } from './useRides';
import { describeDrivers } from './wording';

/**
 * Returns a function that says who else drives for an entry, such as `Sam there · Priya home`. The
 * text is empty for an entry without rides, and when the user drives all of them.
 */
export function useDriverSummary(): (entry: AgendaEntry) => string {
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
    const { startTime } = entry.kind === 'event' ? entry : entry.drive.event;
    const entryRides = (ridesByEventStart.get(startTime) ?? []).filter((ride) =>
      entry.kind === 'event'
        ? isDriveForEntry(convertToDrive(ride, userId), entry)
        : ride.leg.id === entry.id,
    );
    return entryRides.length === 0 ? '' : describeDrivers(entryRides, people, userId);
  };
}
