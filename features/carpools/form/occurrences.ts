import { getEventRange } from '@/features/calendars/agenda/entries';
import type { Row } from '@/lib/sync/entities';

type Event = Row<'event'>;

function getRecurrenceKey(event: Event): string | null {
  return event.originalStart !== null && event.seriesKey !== '' ? event.seriesKey : null;
}

/** The start times that "every time" covers today, ascending. It mirrors the server's rule. */
export function listOccurrenceTimes(event: Event, events: readonly Event[]): number[] {
  const recurrenceKey = getRecurrenceKey(event);
  const title = event.title.toLowerCase();
  const { startTime } = getEventRange(event);
  return events
    .filter(
      (other) =>
        other.sourceId === event.sourceId &&
        other.allDay === event.allDay &&
        (other.title.toLowerCase() === title ||
          (recurrenceKey !== null && getRecurrenceKey(other) === recurrenceKey)),
    )
    .map((other) => getEventRange(other).startTime)
    .filter((time) => time >= startTime)
    .sort((first, second) => first - second);
}

/** The events that have not ended, soonest first. */
export function listUpcomingEvents(events: readonly Event[], now: Date): Event[] {
  return events
    .map((event) => ({ event, ...getEventRange(event) }))
    .filter(({ endTime }) => endTime > now.getTime())
    .sort((first, second) => first.startTime - second.startTime)
    .map(({ event }) => event);
}

/** Without a query, a repeating event is listed once. A query lists every date that matches. */
export function searchEvents(upcomingEvents: readonly Event[], query: string): Event[] {
  const text = query.trim().toLowerCase();
  if (text !== '') return upcomingEvents.filter(({ title }) => title.toLowerCase().includes(text));

  const firstEvents = new Map<string, Event>();
  for (const event of upcomingEvents) {
    const key = `${event.sourceId}/${event.title.toLowerCase()}`;
    if (!firstEvents.has(key)) firstEvents.set(key, event);
  }
  return [...firstEvents.values()];
}
