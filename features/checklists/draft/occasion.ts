import { parseISO } from 'date-fns';

import { getEventRange } from '@/features/calendars/agenda/entries';
import type { Schemas } from '@/lib/api/types';
import type { Row } from '@/lib/sync/entities';
import { formatIsoDate } from '@/utils/formatDate';

import { MAX_TEXT_LENGTH, type Checklist } from '../checklist';
import { normalizeText, truncateText } from '../itemText';

const MAX_LOCATION_LENGTH = 500;
const MAJOR_OCCASION_TITLE =
  /\b(birthday|b-?day|party|sleepover|wedding|trip|vacation|camping|flight|tournament)\b/i;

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

export function convertEvent(event: Row<'event'>): Occasion {
  const { startTime, endTime } = getEventRange(event);
  return {
    title: truncateText(event.title, MAX_TEXT_LENGTH),
    eventId: event.id,
    holidayKey: null,
    startDate: formatIsoDate(new Date(startTime)),
    // An event's end is exclusive, and a checklist's end date is inclusive.
    endDate: formatIsoDate(new Date(Math.max(startTime, endTime - 1))),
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
  const todayStart = parseISO(today).getTime();
  const upcomingEvents = events
    .map((event) => ({ event, start: getEventRange(event).startTime }))
    .filter(({ start }) => start >= todayStart)
    .sort((first, second) => first.start - second.start);

  const occasions = new Map<string, Occasion>();
  for (const { event, start } of upcomingEvents) {
    // A one-off event's key also merges its duplicates in other calendars.
    const key = `${event.title}/${event.originalStart ? event.seriesKey : start}`;
    if (!occasions.has(key)) occasions.set(key, convertEvent(event));
  }
  return [...occasions.values()];
}

/** True for an occasion of several days, or one whose title names a trip or a celebration. */
export function isMajorOccasion({ title, startDate, endDate }: Occasion): boolean {
  return startDate !== endDate || MAJOR_OCCASION_TITLE.test(title);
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
