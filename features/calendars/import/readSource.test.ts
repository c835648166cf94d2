import { createFakeDeviceCalendarService } from '@/dev/fakes/createFakeDeviceCalendarService';
import { createMemoryStateStorage } from '@/dev/fakes/createMemoryStateStorage';
import type { Row } from '@/lib/sync/entities';
import { createMemoryStorage } from '@/test-support/createMemoryStorage';
import { NOW, USER_ID } from '@/test-support/factories';

import { getImportWindow } from './importWindow';
import { readSource, type ImportServices } from './readSource';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => crypto.randomUUID(),
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

const NEW_CONNECTION: Row<'calendarConnection'> = {
  id: 'source',
  scopeId: USER_ID,
  url: 'https://example.org/a.ics',
  installationId: null,
  deviceCalendarId: null,
  deviceCalendarTitle: null,
  deviceAccountName: null,
  feedDigest: null,
  occurrenceDigest: null,
};
const FEED = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'UID:1',
  'DTSTAMP:20270309T100000Z',
  'DTSTART:20270310T163000',
  'SUMMARY:Practice',
  'DESCRIPTION:Bring water',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

async function readConnection(
  connection: Row<'calendarConnection'>,
  { text = FEED, now = NOW, timeZone = 'America/New_York' } = {},
) {
  const clock = { getNow: () => now, subscribe: () => () => undefined };
  const deviceCalendar = createFakeDeviceCalendarService(clock, createMemoryStateStorage());
  await deviceCalendar.requestPermission();
  const services = {
    deviceCalendar,
    secureStore: createMemoryStorage(),
    feedDownloader: { download: async () => text },
    localization: { getPreferences: () => ({ timeZone }) },
  } as unknown as ImportServices;
  const onProgress = jest.fn();
  const contents = await readSource(services, connection, getImportWindow(now), onProgress);
  return { ...contents, wasParsed: onProgress.mock.calls.length > 0 };
}

async function createImportedConnection() {
  const { feedDigest, changes } = await readConnection(NEW_CONNECTION);
  return { ...NEW_CONNECTION, feedDigest, occurrenceDigest: changes!.occurrenceDigest };
}

it('does not parse a feed in which only DTSTAMP changed', async () => {
  const text = FEED.replace('T100000Z', 'T110000Z');

  const contents = await readConnection(await createImportedConnection(), { text });

  expect(contents).toMatchObject({ wasParsed: false, changes: null });
});

it('parses an unchanged feed on the next day, without uploading it', async () => {
  const now = new Date('2027-03-10T08:00');

  const contents = await readConnection(await createImportedConnection(), { now });

  expect(contents).toMatchObject({ wasParsed: true, changes: null });
});

it('does not upload a feed in which only the notes changed', async () => {
  const text = FEED.replace('water', 'snacks');

  expect((await readConnection(await createImportedConnection(), { text })).changes).toBeNull();
});

it('uploads floating times again after the time zone changes', async () => {
  const connection = await createImportedConnection();

  const { changes } = await readConnection(connection, { timeZone: 'Europe/London' });

  expect(changes?.occurrences).toMatchObject([{ startAt: '2027-03-10T16:30:00Z' }]);
});

describe('a device calendar whose id was reassigned', () => {
  const connection = { ...NEW_CONNECTION, url: null, deviceCalendarId: 'previous-id' };

  it('is found by its account and title', async () => {
    const names = { deviceCalendarTitle: 'Work', deviceAccountName: 'Exchange' };

    const { changes } = await readConnection({ ...connection, ...names });

    expect(changes?.occurrences[0]?.title).toBe('Design review');
  });

  it('is an error, not an empty calendar, when nothing matches', async () => {
    await expect(readConnection(connection)).rejects.toMatchObject({ code: 'calendar_missing' });
  });
});
