import { useMemo } from 'react';

import { useNow } from '@/lib/runtime';
import { useRows, useTable } from '@/lib/sync/hooks';

import {
  buildAgenda,
  getDayRange,
  OVERLAP_INBOX_DAY_COUNT,
  type Agenda,
  type AgendaInput,
} from './agenda';
import type { Drive } from './drives';
import type { TimeRange } from './entries';

/** `shown` leaves out the sources that the user has switched off for Today. */
export function useAgendaInput(
  drives: readonly Drive[],
  sourceFilter: 'all' | 'shown',
): AgendaInput {
  const events = useRows('event');
  const allSources = useTable('calendarSource');
  const hiddenSources = useRows('hiddenSource');
  const dismissals = useRows('overlapDismissal');

  return useMemo(() => {
    const sources = new Map(allSources);
    if (sourceFilter === 'shown') hiddenSources.forEach(({ sourceId }) => sources.delete(sourceId));
    return { events, sources, drives, dismissedKeys: new Set(dismissals.map(({ key }) => key)) };
  }, [events, allSources, hiddenSources, dismissals, drives, sourceFilter]);
}

export function useAgenda(input: AgendaInput, { startTime, endTime }: TimeRange): Agenda {
  return useMemo(() => buildAgenda(input, { startTime, endTime }), [input, startTime, endTime]);
}

/** The agenda behind Today: the coming two weeks, with only the overlaps that are not over. */
export function useUpcomingAgenda(drives: readonly Drive[]): Agenda {
  const now = useNow();
  const range = getDayRange(now, OVERLAP_INBOX_DAY_COUNT + 1);
  const { entries, overlaps } = useAgenda(useAgendaInput(drives, 'shown'), range);
  return useMemo(
    () => ({ entries, overlaps: overlaps.filter(({ endTime }) => endTime > now.getTime()) }),
    [entries, overlaps, now],
  );
}
