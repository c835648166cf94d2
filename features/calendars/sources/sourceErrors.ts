import { FeedError } from '@/features/calendars/ics/FeedError';
import { MAX_SOURCE_OCCURRENCE_COUNT } from '@/features/calendars/import/expandFeedForImport';
import type { Schemas } from '@/lib/api/types';
import { DeviceCalendarError } from '@/services/deviceCalendar/DeviceCalendarService';
import { FeedDownloadError, MAX_FEED_MEGABYTES } from '@/services/feed/FeedDownloader';

export type SourceErrorCause = Schemas['SourceErrorCause'];

export const SOURCE_ERROR_MESSAGES: Record<SourceErrorCause, string> = {
  invalid_link: 'That doesn’t look like a calendar link. Most start with https or webcal.',
  timeout: 'The calendar’s site took too long to answer.',
  unreachable: 'The calendar’s site can’t be reached.',
  access_denied: 'The calendar’s site won’t let us in with this link. It may be private or reset.',
  not_found: 'There’s no calendar at this link. It may have moved or been turned off.',
  client_error: 'The calendar’s site turned down the request.',
  server_error: 'The calendar’s site is having trouble right now.',
  too_large: `This calendar is bigger than the limit of ${MAX_FEED_MEGABYTES} MB.`,
  body_too_large: 'This calendar’s events add up to more than the limit of 4 MB.',
  empty_body: 'This link sent back an empty file.',
  html_page: 'This link opens a web page instead of a calendar.',
  not_a_calendar: 'This link opens a file that isn’t a calendar.',
  truncated: 'Only part of this calendar arrived.',
  too_many_occurrences: `This calendar has more than the limit of ${MAX_SOURCE_OCCURRENCE_COUNT.toLocaleString('en-US')} events in a year.`,
  user_occurrence_limit:
    'Together, your calendars have more than the limit of 10,000 events. Removing one makes room.',
  permission_revoked: 'Porchlight isn’t allowed to read the phone’s calendars.',
  calendar_missing: 'This calendar was removed or hidden on the phone.',
  unknown: 'This calendar couldn’t be read.',
};

/** Classifies an error thrown while downloading, parsing or reading a calendar. */
export function getSourceErrorCause(error: unknown): SourceErrorCause {
  const isClassified =
    error instanceof FeedDownloadError ||
    error instanceof FeedError ||
    error instanceof DeviceCalendarError;
  return isClassified ? error.code : 'unknown';
}
