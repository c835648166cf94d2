import { parseISO } from 'date-fns';

import type { Occurrence } from '@/features/calendars/ics/expandCalendar';
import { readCalendarName } from '@/features/calendars/ics/readCalendarName';
import { expandFeedForImport } from '@/features/calendars/import/expandFeedForImport';
import { getImportWindow } from '@/features/calendars/import/importWindow';
import type { ImportServices } from '@/features/calendars/import/readSource';
import {
  getSourceErrorCause,
  SOURCE_ERROR_MESSAGES,
} from '@/features/calendars/sources/sourceErrors';
import { NetworkError, UserFacingError } from '@/lib/api/errors';

import { findWebPageProvider } from './linkProviders';

const HTML_PAGE_ADVICE = 'Look on that page for a link called Subscribe, iCal or ICS.';

export interface FeedPreview {
  url: string;
  name: string | null;
  /** The occurrences that have not ended, soonest first. */
  upcomingOccurrences: Occurrence[];
}

/** Downloads and parses a pasted link. Rejects with an error that `getUserMessage` can word. */
export async function previewFeed(
  { clock, feedDownloader, localization, network }: ImportServices,
  link: string,
  onProgress: (fraction: number) => void,
): Promise<FeedPreview> {
  try {
    const url = feedDownloader.normalizeUrl(link);
    const provider = findWebPageProvider(url);
    if (provider) {
      throw new UserFacingError(`The URL is a ${provider.name} page.`, provider.webPageMessage);
    }
    if (!network.isConnected()) throw new NetworkError('The phone has no connection.');

    const text = await feedDownloader.download(url);
    const now = clock.getNow();
    const { timeZone } = localization.getPreferences();
    const occurrences = await expandFeedForImport(text, getImportWindow(now), timeZone, onProgress);
    const upcomingOccurrences = occurrences.filter(({ end }) => parseISO(end) > now);
    return { url, name: readCalendarName(text), upcomingOccurrences };
  } catch (error) {
    if (error instanceof UserFacingError || error instanceof NetworkError) throw error;
    const cause = getSourceErrorCause(error);
    const message = SOURCE_ERROR_MESSAGES[cause];
    throw new UserFacingError(
      `The feed preview failed with ${cause}.`,
      cause === 'html_page' ? `${message} ${HTML_PAGE_ADVICE}` : message,
      { cause: error },
    );
  }
}
