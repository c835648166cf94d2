import { addDays, max, parseISO } from 'date-fns';

import type { Schemas } from '@/lib/api/types';
import type { Row } from '@/lib/sync/entities';
import { formatIsoDate } from '@/utils/formatDate';

import { MAX_TEXT_LENGTH, type Checklist } from '../checklist';
import { normalizeText, truncateText } from '../itemText';

const MAX_LOCATION_LENGTH = 500;

/** What a checklist prepares for: an event, a holiday, or a typed title. */
export interface Occasion extends Pick<
  Checklist,
  'title' | 'eventId' | 'holidayKey' | 'startDate' | 'endDate'
> {
  location: string;
  /** Null unless it has a time of day. */
  startAt: string | null;
}

export const BLANK_OCCASION: Occasion = {
  title: '',
  eventId: null,
  holidayKey: null,
  startDate: null,
  endDate: null,
  location: '',
  startAt: null,
};

function getEventStart(event: Row<'event'>): Date {
  return parseISO(event.startAt ?? event.startDate ?? '');
}

export function convertEvent(event: Row<'event'>): Occasion {
  const start = getEventStart(event);
  // Both kinds of end are exclusive, and a checklist's end date is inclusive.
  const lastDay = event.endAt
    ? new Date(Date.parse(event.endAt) - 1)
    : addDays(parseISO(event.endDate ?? ''), -1);
  return {
    title: truncateText(event.title, MAX_TEXT_LENGTH),
    eventId: event.id,
    holidayKey: null,
    startDate: formatIsoDate(start),
    endDate: formatIsoDate(max([start, lastDay])),
    location: truncateText(event.location ?? '', MAX_LOCATION_LENGTH),
    startAt: event.startAt,
  };
}

export function convertHoliday({ key, name, date }: Schemas['Holiday']): Occasion {
  const title = truncateText(name, MAX_TEXT_LENGTH);
  return { ...BLANK_OCCASION, title, holidayKey: key, startDate: date, endDate: date };
}

/** The events from today on, soonest first, with only the next occurrence of each series. */
export function listUpcomingOccasions(events: readonly Row<'event'>[], today: string): Occasion[] {
  const todayStart = parseISO(today);
  const upcomingEvents = events
    .map((event) => ({ event, start: getEventStart(event) }))
    .filter(({ start }) => start >= todayStart)
    .sort((first, second) => first.start.getTime() - second.start.getTime());

  const occasions = new Map<string, Occasion>();
  for (const { event, start } of upcomingEvents) {
    // A one-off event's key also merges its duplicates in other calendars.
    const key = `${event.title}/${event.originalStart ? event.seriesKey : start.getTime()}`;
    if (!occasions.has(key)) occasions.set(key, convertEvent(event));
  }
  return [...occasions.values()];
}

function foldForSearch(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

export function searchOccasions(occasions: readonly Occasion[], query: string): Occasion[] {
  const foldedQuery = foldForSearch(query);
  if (foldedQuery === '') return [...occasions];
  return occasions.filter((occasion) => foldForSearch(occasion.title).includes(foldedQuery));
}

/** Everything that leaves the phone for a draft. */
export function buildDraftRequest(occasion: Occasion, note: string): Schemas['DraftRequest'] {
  const { title, startDate, endDate, location } = occasion;
  return { title: normalizeText(title), startDate, endDate, location, note: normalizeText(note) };
}

export function getChecklistFields({
  title,
  eventId,
  holidayKey,
  startDate,
  endDate,
}: Occasion): Omit<Occasion, 'location' | 'startAt'> {
  return { title: normalizeText(title), eventId, holidayKey, startDate, endDate };
}
