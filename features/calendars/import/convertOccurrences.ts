import { addDays, parseISO } from 'date-fns';

import type { Occurrence } from '@/features/calendars/ics/expandCalendar';
import type { Schemas } from '@/lib/api/types';
import type { DeviceOccurrence } from '@/services/deviceCalendar/DeviceCalendarService';
import { formatIsoDate } from '@/utils/formatDate';

export type UploadedOccurrence = Schemas['UploadedOccurrence'];

const RIDE_FEED_UID_SUFFIX = '@rides.porchlight';
// The server's limits. Longer text would only add to the request body.
const MAX_TEXT_LENGTH = 200;
const MAX_KEY_LENGTH = 256;
const MIN_YEAR = '1901';
const MAX_YEAR = '2199';

/** Leaves out the "My rides" feed, whose drives the app already shows. */
export function convertFeedOccurrences(occurrences: Occurrence[]): UploadedOccurrence[] {
  return convertDeviceOccurrences(
    occurrences
      .filter(({ uid }) => !uid.endsWith(RIDE_FEED_UID_SUFFIX))
      .map(({ uid, isRecurring, originalStart, ...details }) => ({
        ...details,
        seriesKey: uid,
        originalStart: isRecurring ? originalStart : null,
      })),
  );
}

/** Repairs the values that the server refuses, so that one bad event never loses the rest. */
export function convertDeviceOccurrences(occurrences: DeviceOccurrence[]): UploadedOccurrence[] {
  return occurrences.map((occurrence) => ({
    seriesKey: shortenKey(occurrence.seriesKey),
    originalStart: occurrence.originalStart,
    title: occurrence.title.trim().slice(0, MAX_TEXT_LENGTH),
    location: occurrence.location?.trim().slice(0, MAX_TEXT_LENGTH) ?? null,
    allDay: occurrence.allDay,
    ...convertTimes(occurrence),
  }));
}

/** Keeps both ends, because generators put the varying part of a UID at either one. */
function shortenKey(key: string): string {
  if (key.length <= MAX_KEY_LENGTH) return key;
  return key.slice(0, MAX_KEY_LENGTH / 2) + key.slice(-MAX_KEY_LENGTH / 2);
}

function convertTimes(occurrence: DeviceOccurrence): Partial<UploadedOccurrence> {
  const start = clampYear(occurrence.start);
  const end = clampYear(occurrence.end);
  if (!occurrence.allDay) return { startAt: start, endAt: end < start ? start : end };
  const endDate = end > start ? end : formatIsoDate(addDays(parseISO(start), 1));
  return { startDate: start, endDate };
}

/** Feeds mark an event without an end with a year such as 9999. */
function clampYear(isoValue: string): string {
  const timeSuffix = isoValue.includes('T') ? 'T00:00:00Z' : '';
  if (isoValue.startsWith('+') || isoValue > MAX_YEAR) return `${MAX_YEAR}-01-01${timeSuffix}`;
  return isoValue < MIN_YEAR ? `${MIN_YEAR}-01-01${timeSuffix}` : isoValue;
}
