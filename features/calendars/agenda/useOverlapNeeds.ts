import type { Need } from '@/features/people/needs';
import { useNow } from '@/lib/runtime';
import { formatDayAndTime } from '@/utils/formatDate';

import type { Drive } from './drives';
import { getEntryHref } from './getEntryHref';
import { useUpcomingAgenda } from './useAgenda';

export function useOverlapNeeds(drives: readonly Drive[]): Need[] {
  const now = useNow();
  return useUpcomingAgenda(drives).overlaps.flatMap(({ key, entries, personIds, startTime }) => {
    const [earlier, later] = entries;
    const eventEntry = entries.find((entry) => entry.kind === 'event');
    return personIds.map((personId) => ({
      key: `${key}/${personId}`,
      kind: 'overlap' as const,
      personId,
      scopeId: eventEntry?.event.scopeId ?? '',
      title: `${earlier.title} and ${later.title}`,
      detail: formatDayAndTime(new Date(startTime), now),
      dueTime: startTime,
      href: getEntryHref(eventEntry ?? earlier),
    }));
  });
}
