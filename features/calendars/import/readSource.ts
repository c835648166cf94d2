import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { Row } from '@/lib/sync/entities';
import {
  DeviceCalendarError,
  type OccurrenceWindow,
} from '@/services/deviceCalendar/DeviceCalendarService';
import type { Services } from '@/services/Services';

import {
  convertDeviceOccurrences,
  convertFeedOccurrences,
  type UploadedOccurrence,
} from './convertOccurrences';
import { findDeviceCalendar } from './deviceConnections';
import { expandFeedForImport } from './expandFeedForImport';
import { getInstallationId } from './getInstallationId';

type Connection = Row<'calendarConnection'>;

export type ImportServices = Pick<
  Services,
  'clock' | 'deviceCalendar' | 'feedDownloader' | 'localization' | 'network' | 'secureStore'
>;

interface SourceContents {
  feedDigest: string | null;
  /** Null when the occurrences equal those of the last upload. */
  changes: { occurrences: UploadedOccurrence[]; occurrenceDigest: string } | null;
}

/** Google, among others, sets DTSTAMP to the time of the download. */
const DTSTAMP_LINES = /^DTSTAMP[:;].*$/gm;

export async function readSource(
  services: ImportServices,
  connection: Connection,
  window: OccurrenceWindow,
  onProgress: (fraction: number) => void,
): Promise<SourceContents> {
  if (connection.url === null) {
    const occurrences = await readDeviceCalendar(services, connection, window);
    return { feedDigest: null, changes: await findChanges(connection, occurrences) };
  }

  const text = await services.feedDownloader.download(connection.url);
  const { timeZone } = services.localization.getPreferences();
  const feedDigest = await computeDigest(
    [window.start.toISOString(), timeZone, text.replace(DTSTAMP_LINES, '')].join('\n'),
  );
  if (feedDigest === connection.feedDigest) return { feedDigest, changes: null };
  const occurrences = convertFeedOccurrences(
    await expandFeedForImport(text, window, timeZone, onProgress),
  );
  return { feedDigest, changes: await findChanges(connection, occurrences) };
}

async function readDeviceCalendar(
  { deviceCalendar, secureStore }: ImportServices,
  connection: Connection,
  window: OccurrenceWindow,
): Promise<UploadedOccurrence[]> {
  const calendars = await deviceCalendar.listCalendars();
  const calendar = findDeviceCalendar(connection, calendars, await getInstallationId(secureStore));
  if (!calendar) {
    throw new DeviceCalendarError('calendar_missing', `No calendar matches ${connection.id}.`);
  }
  return convertDeviceOccurrences(await deviceCalendar.listOccurrences(calendar.id, window));
}

async function findChanges(
  connection: Connection,
  occurrences: UploadedOccurrence[],
): Promise<SourceContents['changes']> {
  const occurrenceDigest = await computeDigest(JSON.stringify(occurrences));
  if (occurrenceDigest === connection.occurrenceDigest) return null;
  return { occurrences, occurrenceDigest };
}

function computeDigest(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
