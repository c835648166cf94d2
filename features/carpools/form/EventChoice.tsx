import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';

import {
  ActionCard,
  Button,
  EmptyState,
  IconBadge,
  ListRow,
  RowGroup,
  Text,
  TextField,
} from '@/components/ui';
import { useNow } from '@/lib/runtime';
import type { Row, Table } from '@/lib/sync/entities';
import { useRows, useSync, useTable } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { getEventTimes } from './departures';
import { listUpcomingEvents, searchEvents } from './occurrences';
import { formatEventStart } from '../wording';

const MAX_LISTED_EVENTS = 25;
const MIN_SEARCHABLE_EVENTS = 6;

export function EventRow({
  event,
  ...rowProps
}: { event: Row<'event'> } & Pick<
  Parameters<typeof ListRow>[0],
  'onPress' | 'trailingControl'
>): ReactElement {
  const source = useTable('calendarSource').get(event.sourceId);
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails(formatEventStart(getEventTimes(event), useNow()), event.location)}
      leading={<IconBadge icon="calendar-outline" sourceColor={source?.color} />}
      {...rowProps}
    />
  );
}

/** Lists upcoming events. An event that the user creates from here is selected on their return. */
export function EventChoice({ onSelect }: { onSelect(eventId: string): void }): ReactElement {
  const sync = useSync();
  const now = useNow();
  const events = useRows('event');
  const [query, setQuery] = useState('');
  const upcomingEvents = useMemo(() => listUpcomingEvents(events, now), [events, now]);
  const matches = searchEvents(upcomingEvents, query);
  const eventsBeforeForm = useRef<Table<'event'> | null>(null);

  useFocusEffect(
    useCallback(() => {
      const knownEvents = eventsBeforeForm.current;
      eventsBeforeForm.current = null;
      if (!knownEvents) return;
      const sources = sync.getTable('calendarSource');
      const newEvents = sync
        .getRows('event')
        .filter(
          ({ id, sourceId }) => !knownEvents.has(id) && sources.get(sourceId)?.type === 'manual',
        );
      const [newEvent] = listUpcomingEvents(newEvents, now);
      if (newEvent) onSelect(newEvent.id);
    }, [sync, now, onSelect]),
  );

  function openEventForm(): void {
    eventsBeforeForm.current = sync.getTable('event');
    router.push('/events/new');
  }

  return (
    <>
      <ActionCard
        icon="add"
        tint="orange"
        title="Make a new event"
        description="If it isn’t on a calendar yet"
        onPress={openEventForm}
      />
      {upcomingEvents.length >= MIN_SEARCHABLE_EVENTS && (
        <TextField
          label="Find an event"
          placeholder="Search by name"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {matches.length > 0 && (
        <RowGroup label="Coming up">
          {matches.slice(0, MAX_LISTED_EVENTS).map((event) => (
            <EventRow key={event.id} event={event} onPress={() => onSelect(event.id)} />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_LISTED_EVENTS && (
        <Text variant="secondary" className="text-center">
          Search by name to find later ones.
        </Text>
      )}
      {upcomingEvents.length > 0 && matches.length === 0 && (
        <Text color="foreground-muted" className="text-center">
          Nothing coming up has that name.
        </Text>
      )}
      {upcomingEvents.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="Nothing coming up yet"
          message="Add the team’s or the school’s calendar, and its events show up here."
        >
          <Button label="Add a calendar" onPress={() => router.push('/calendars')} />
        </EmptyState>
      )}
    </>
  );
}
