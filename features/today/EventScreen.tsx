import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  getTintForeground,
  IconBadge,
  IconButton,
  ListRow,
  MissingScreen,
  RowGroup,
  Screen,
  ScreenTitle,
  Text,
} from '@/components/ui';
import { getEventRange } from '@/features/calendars/agenda/entries';
import { formatEntryTime } from '@/features/calendars/agenda/formatEntryTime';
import { EntryRow, useDismissOverlap } from '@/features/calendars/agenda/OverlapDetails';
import { formatOverlapTitle } from '@/features/calendars/agenda/overlapWording';
import { useAgenda, useAgendaInput } from '@/features/calendars/agenda/useAgenda';
import { EventPeopleField } from '@/features/calendars/EventPeopleField';
import { RepeatEndRow } from '@/features/calendars/events/RepeatEndRow';
import { SourceBadge } from '@/features/calendars/sources/SourceBadge';
import { EventCarpoolSection } from '@/features/carpools/EventCarpoolSection';
import { useDrives } from '@/features/carpools/useDrives';
import { EventChecklistsSection } from '@/features/checklists/EventChecklistsSection';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import type { Row } from '@/lib/sync/entities';
import { useRow } from '@/lib/sync/hooks';
import { formatLongDate } from '@/utils/formatDate';

const MAX_SHOWN_OVERLAPS = 5;

export function EventScreen(): ReactElement {
  const event = useRow('event', useLocalSearchParams<{ id: string }>().id);
  const source = useRow('calendarSource', event?.sourceId);
  const circle = useRow('circle', event?.scopeId);
  const now = useNow();
  if (!event || !source) return <MissingScreen noun="event" />;

  const range = getEventRange(event);
  const isEditable = source.type === 'manual';
  const isRecurring = event.originalStart !== null;
  const audience = circle ? `Shared with ${circle.name}` : 'Only you see it';

  return (
    <Screen
      topBar={
        isEditable && (
          <IconButton
            icon="create-outline"
            label="Edit event"
            onPress={() => router.push(`/events/${event.id}/edit`)}
          />
        )
      }
    >
      <ScreenTitle label={formatLongDate(new Date(range.startTime))} title={event.title} />
      <RowGroup>
        <ListRow
          title={formatEntryTime({ ...range, allDay: event.allDay }, now)}
          subtitle={isRecurring && !isEditable ? 'Repeats' : undefined}
          leading={<IconBadge icon="time-outline" />}
        />
        {isRecurring && isEditable && <RepeatEndRow event={event} />}
        {event.location ? (
          <ListRow
            title={event.location}
            leading={<IconBadge icon="location-outline" tint="blue" />}
          />
        ) : null}
        <ListRow
          title={source.label}
          subtitle={audience}
          leading={<SourceBadge source={source} />}
          hasChevron
          onPress={() => router.push(`/calendars/${source.id}`)}
        />
      </RowGroup>
      <EventOverlaps event={event} />
      <EventPeopleField event={event} />
      <EventCarpoolSection event={event} />
      <EventChecklistsSection event={event} />
    </Screen>
  );
}

function EventOverlaps({ event }: { event: Row<'event'> }): ReactElement[] {
  const people = usePeople();
  const dismissOverlap = useDismissOverlap();
  const { entries, overlaps } = useAgenda(useAgendaInput(useDrives(), 'all'), getEventRange(event));
  const ownEntry = entries.find(
    (entry) => entry.kind === 'event' && entry.eventIds.includes(event.id),
  );

  return overlaps
    .filter((overlap) => ownEntry && overlap.entries.includes(ownEntry))
    .slice(0, MAX_SHOWN_OVERLAPS)
    .map((overlap) => {
      const [earlier, later] = overlap.entries;
      return (
        <Card key={overlap.key} tint="pink">
          <View>
            <Text variant="label" color={getTintForeground('pink')}>
              Overlap
            </Text>
            <Text variant="cardTitle">{formatOverlapTitle(overlap, people)}</Text>
            <EntryRow entry={earlier === ownEntry ? later : earlier} />
          </View>
          <Button variant="surface" label="It’s fine" onPress={() => dismissOverlap(overlap)} />
        </Card>
      );
    });
}
