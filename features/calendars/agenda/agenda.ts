import { addDays, startOfDay } from 'date-fns';

import type { Row, Table } from '@/lib/sync/entities';

import type { Drive } from './drives';
import {
  compareEntries,
  isDriveForEntry,
  isWithinRange,
  listDriveEntries,
  listEventEntries,
  type AgendaEntry,
  type TimeRange,
} from './entries';
import { listNearbyEvents } from './listNearbyEvents';
import { findOverlaps, type Overlap } from './overlaps';

export const OVERLAP_INBOX_DAY_COUNT = 14;

export interface AgendaInput {
  events: readonly Row<'event'>[];
  sources: Table<'calendarSource'>;
  drives: readonly Drive[];
  dismissedKeys: ReadonlySet<string>;
}

export interface Agenda {
  entries: AgendaEntry[];
  overlaps: Overlap[];
}

/** One line of a day's agenda. */
export interface DayItem {
  entry: AgendaEntry;
  /** The user's own drives for this event, earliest first. */
  ownDrives: Drive[];
  hasOverlap: boolean;
}

/** The `dayCount` local days that start with the day of `date`. */
export function getDayRange(date: Date, dayCount = 1): TimeRange {
  const start = startOfDay(date);
  return { startTime: start.getTime(), endTime: addDays(start, dayCount).getTime() };
}

export function buildAgenda(input: AgendaInput, range: TimeRange): Agenda {
  const entries = [
    ...listEventEntries(input.events, input.sources, range),
    ...listDriveEntries(input.drives, range),
  ].sort(compareEntries);
  return { entries, overlaps: findOverlaps(entries, input.dismissedKeys) };
}

/** The user's drive is shown on its event's line, or on its own when they do not have the event. */
export function listDayItems({ entries, overlaps }: Agenda, day: Date, userId: string): DayItem[] {
  const range = getDayRange(day);
  const dayEntries = entries.filter((entry) => isWithinRange(entry, range));
  const overlappingIds = new Set(
    overlaps
      .filter((overlap) => isWithinRange(overlap, range))
      .flatMap((overlap) => overlap.entries.map(({ id }) => id)),
  );
  const ownDrives = dayEntries.flatMap((entry) =>
    entry.kind === 'drive' && entry.drive.driverId === userId ? [entry.drive] : [],
  );

  function createItem(entry: AgendaEntry, drives: Drive[]): DayItem {
    const ids = [entry.id, ...drives.map(({ legId }) => legId)];
    return { entry, ownDrives: drives, hasOverlap: ids.some((id) => overlappingIds.has(id)) };
  }

  return dayEntries.flatMap((entry) => {
    if (entry.kind === 'event') {
      return createItem(
        entry,
        ownDrives.filter((drive) => isDriveForEntry(drive, entry)),
      );
    }
    const hasEvent = dayEntries.some(
      (other) => other.kind === 'event' && isDriveForEntry(entry.drive, other),
    );
    return ownDrives.includes(entry.drive) && !hasEvent ? createItem(entry, [entry.drive]) : [];
  });
}

/** The titles of what `drive`'s driver is already doing at that time. */
export function listBusyTitles(input: AgendaInput, drive: Drive): string[] {
  const drives = [...input.drives.filter(({ legId }) => legId !== drive.legId), drive];
  const events = listNearbyEvents(input.events, drive);
  const { overlaps } = buildAgenda({ ...input, events, drives, dismissedKeys: new Set() }, drive);
  return overlaps
    .filter(({ entries }) => entries.some(({ id }) => id === drive.legId))
    .flatMap(({ entries }) => entries.filter(({ id }) => id !== drive.legId))
    .map(({ title }) => title);
}
