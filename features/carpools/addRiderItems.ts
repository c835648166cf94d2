import { getDayRange, type DayItem } from '@/features/calendars/agenda/agenda';
import { compareEntries, isDriveForEntry } from '@/features/calendars/agenda/entries';

import { convertToDrive } from './convertToDrive';
import type { Ride } from './rides';

/**
 * Adds a line for each of `rides` on `day` that `items` lack. A guardian from another family has
 * the carpool but often not its event.
 */
export function addRiderItems(items: DayItem[], rides: readonly Ride[], day: Date): DayItem[] {
  const range = getDayRange(day);
  const riderItems = rides
    .filter(({ departTime }) => departTime >= range.startTime && departTime < range.endTime)
    .flatMap((ride): DayItem | [] => {
      const { carpool, leg } = ride;
      const drive = convertToDrive(ride, leg.driverId ?? '');
      const isShown = items.some(({ entry }) =>
        entry.kind === 'event' ? isDriveForEntry(drive, entry) : entry.id === leg.id,
      );
      if (isShown) return [];
      const entry = {
        kind: 'drive' as const,
        id: leg.id,
        title: `Ride ${leg.direction === 'to' ? 'to' : 'home from'} ${carpool.title}`,
        allDay: false,
        startTime: drive.startTime,
        endTime: drive.endTime,
        personIds: leg.riderIds,
        drive,
      };
      return { entry, ownDrives: [], hasOverlap: false };
    });
  return [...items, ...riderItems].sort((first, second) =>
    compareEntries(first.entry, second.entry),
  );
}
