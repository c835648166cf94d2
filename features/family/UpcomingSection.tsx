import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconBadge, ListRow, RowGroup, Section } from '@/components/ui';
import { formatEntryTime } from '@/features/calendars/agenda/formatEntryTime';
import { getEntryHref } from '@/features/calendars/agenda/getEntryHref';
import { useUpcomingAgenda } from '@/features/calendars/agenda/useAgenda';
import { useDrives } from '@/features/carpools/useDrives';
import { useNow } from '@/lib/runtime';

const MAX_ENTRY_COUNT = 4;

/** The next events and drives of `personId`. */
export function UpcomingSection({ personId }: { personId: string }): ReactElement | null {
  const now = useNow();
  const entries = useUpcomingAgenda(useDrives())
    .entries.filter((entry) => entry.personIds.includes(personId) && entry.endTime > now.getTime())
    .sort((first, second) => first.startTime - second.startTime)
    .slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0) return null;

  return (
    <Section title="Coming up">
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.title}
            subtitle={formatEntryTime(entry, now)}
            leading={
              entry.kind === 'event' ? (
                <IconBadge icon="calendar-outline" sourceColor={entry.source.color} />
              ) : (
                <IconBadge icon="car-outline" />
              )
            }
            hasChevron
            onPress={() => router.push(getEntryHref(entry))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
