import { parseISO } from 'date-fns';

import type { Row, Table } from '@/lib/sync/entities';

import type { Drive } from './drives';

/** The half-open interval [startTime, endTime), in milliseconds. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

interface EntryBase extends TimeRange {
  id: string;
  title: string;
  allDay: boolean;
  personIds: string[];
}

/** One event, or several that have the same title and times. */
export interface EventEntry extends EntryBase {
  kind: 'event';
  event: Row<'event'>;
  source: Row<'calendarSource'>;
  eventIds: string[];
}

export interface DriveEntry extends EntryBase {
  kind: 'drive';
  drive: Drive;
}

export type AgendaEntry = EventEntry | DriveEntry;

/** An all-day event runs between midnights in the phone's zone. */
export function getEventRange(event: Row<'event'>): TimeRange {
  if (!event.allDay) {
    return { startTime: Date.parse(event.startAt ?? ''), endTime: Date.parse(event.endAt ?? '') };
  }
  return {
    startTime: parseISO(event.startDate ?? '').getTime(),
    endTime: parseISO(event.endDate ?? '').getTime(),
  };
}

/** A zero-length entry counts when its start is inside `range`. */
export function isWithinRange(entry: TimeRange, range: TimeRange): boolean {
  return (
    entry.startTime < range.endTime &&
    (entry.endTime > range.startTime || entry.startTime === range.startTime)
  );
}

function normalizeTitle(title: string): string {
  return title.trim().toLowerCase();
}

export function isDriveForEntry({ event }: Drive, entry: EventEntry): boolean {
  if (event.id !== null && entry.eventIds.includes(event.id)) return true;
  return (
    event.startTime === entry.startTime &&
    normalizeTitle(event.title) === normalizeTitle(entry.title)
  );
}

/** The events in `range` whose source is in `sources`, with duplicates merged. */
export function listEventEntries(
  events: readonly Row<'event'>[],
  sources: Table<'calendarSource'>,
  range: TimeRange,
): EventEntry[] {
  const isCandidate = createDateFilter(range);
  const entries = new Map<string, EventEntry>();

  for (const event of events) {
    if (!isCandidate(event)) continue;
    const source = sources.get(event.sourceId);
    const { startTime, endTime } = getEventRange(event);
    if (!source || !isWithinRange({ startTime, endTime }, range)) continue;

    const { id, title, allDay } = event;
    const personIds = event.personIds ?? source.personIds;
    const entry: EventEntry = {
      kind: 'event',
      id,
      title,
      allDay,
      startTime,
      endTime,
      personIds,
      event,
      source,
      eventIds: [id],
    };
    const key = `${startTime}/${endTime}/${allDay}/${normalizeTitle(title)}`;
    const duplicate = entries.get(key);
    entries.set(key, duplicate ? mergeEntries(duplicate, entry) : entry);
  }
  return [...entries.values()];
}

/** Rejects most events by comparing date strings, which is far cheaper than parsing them. */
function createDateFilter(range: TimeRange): (event: Row<'event'>) => boolean {
  // The margin covers the difference between a local date and a UTC one.
  const marginMs = 2 * 24 * 60 * 60 * 1000;
  const earliest = new Date(range.startTime - marginMs).toISOString();
  const latest = new Date(range.endTime + marginMs).toISOString();
  return (event) =>
    (event.startAt ?? event.startDate ?? '') < latest &&
    (event.endAt ?? event.endDate ?? '') > earliest;
}

/** The lowest id represents the duplicates, so the result does not depend on row order. */
function mergeEntries(first: EventEntry, second: EventEntry): EventEntry {
  return {
    ...(first.id < second.id ? first : second),
    personIds: [...new Set([...first.personIds, ...second.personIds])],
    eventIds: [...first.eventIds, ...second.eventIds],
  };
}

export function listDriveEntries(drives: readonly Drive[], range: TimeRange): DriveEntry[] {
  return drives
    .filter((drive) => isWithinRange(drive, range))
    .map((drive) => ({
      kind: 'drive',
      id: drive.legId,
      title: `Drive for ${drive.event.title}`,
      allDay: false,
      startTime: drive.startTime,
      endTime: drive.endTime,
      personIds: [drive.driverId],
      drive,
    }));
}

/** All-day entries first, then by start. */
export function compareEntries(first: AgendaEntry, second: AgendaEntry): number {
  return (
    Number(second.allDay) - Number(first.allDay) ||
    first.startTime - second.startTime ||
    first.endTime - second.endTime ||
    (first.id < second.id ? -1 : 1)
  );
}
