import { eachDayOfInterval } from 'date-fns';

import { formatIsoDate } from '@/utils/formatDate';

import { listDayItems, type Agenda } from './agenda';
import type { TimeRange } from './entries';

export interface DayMarks {
  /** One per source, in agenda order. */
  colors: string[];
  entryCount: number;
  hasOverlap: boolean;
}

/** Keeps the entries and overlaps that concern `personId`. */
export function filterAgendaByPerson({ entries, overlaps }: Agenda, personId: string): Agenda {
  return {
    entries: entries.filter(({ personIds }) => personIds.includes(personId)),
    overlaps: overlaps.filter(({ personIds }) => personIds.includes(personId)),
  };
}

/** Summarizes each day of `range`, by `YYYY-MM-DD`. A drive without its event takes `driveColor`. */
export function markDays(
  agenda: Agenda,
  range: TimeRange,
  userId: string,
  driveColor: string,
): Map<string, DayMarks> {
  const days = eachDayOfInterval({ start: range.startTime, end: range.endTime - 1 });
  return new Map(
    days.map((day) => {
      const items = listDayItems(agenda, day, userId);
      const colors = items.map(({ entry }) =>
        entry.kind === 'event' ? entry.source.color : driveColor,
      );
      const marks = {
        colors: [...new Set(colors)],
        entryCount: items.length,
        hasOverlap: items.some((item) => item.hasOverlap),
      };
      return [formatIsoDate(day), marks];
    }),
  );
}
