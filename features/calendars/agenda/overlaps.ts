import { compareEntries, isDriveForEntry, type AgendaEntry, type TimeRange } from './entries';

/** Two entries that the same people are in at once. Its range is the time that they share. */
export interface Overlap extends TimeRange {
  /** Changes when either entry's times do, which is what ends a dismissal. */
  key: string;
  entries: [AgendaEntry, AgendaEntry];
  personIds: string[];
}

function belongTogether(first: AgendaEntry, second: AgendaEntry): boolean {
  if (first.kind === 'event')
    return second.kind === 'drive' && isDriveForEntry(second.drive, first);
  if (second.kind === 'event') return isDriveForEntry(first.drive, second);
  return first.drive.carpoolId === second.drive.carpoolId;
}

function formatEntryKey({ id, startTime, endTime }: AgendaEntry): string {
  return `${id}/${startTime}/${endTime}`;
}

/** Sweeps the timed entries in start order. Entries that merely touch do not overlap. */
export function findOverlaps(
  entries: readonly AgendaEntry[],
  dismissedKeys: ReadonlySet<string> = new Set(),
): Overlap[] {
  const overlaps: Overlap[] = [];
  let runningEntries: AgendaEntry[] = [];

  for (const entry of entries.filter(({ allDay }) => !allDay).sort(compareEntries)) {
    runningEntries = runningEntries.filter(({ endTime }) => endTime > entry.startTime);
    for (const earlier of runningEntries) {
      const personIds = earlier.personIds.filter((id) => entry.personIds.includes(id));
      if (personIds.length === 0 || belongTogether(earlier, entry)) continue;
      const key = `${formatEntryKey(earlier)}+${formatEntryKey(entry)}`;
      if (dismissedKeys.has(key)) continue;
      overlaps.push({
        key,
        entries: [earlier, entry],
        personIds,
        startTime: entry.startTime,
        endTime: Math.min(earlier.endTime, entry.endTime),
      });
    }
    runningEntries.push(entry);
  }
  return overlaps;
}
