import { addDays, lightFormat } from 'date-fns';
import * as ExpoCalendar from 'expo-calendar';
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { createNativeDeviceCalendarService } from './createNativeDeviceCalendarService';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const Calendar = jest.mocked(ExpoCalendar);
const service = createNativeDeviceCalendarService();
const isIos = Platform.OS === 'ios';
const WINDOW = { start: new Date(2027, 0, 1), end: new Date(2028, 0, 1) };
const START = '2027-03-09T16:00:00.000Z';
const END = '2027-03-09T17:00:00.000Z';

function mockCalendar(overrides: object) {
  Calendar.getCalendars.mockResolvedValue([
    { id: 'work', title: 'Work', source: { name: 'Exchange' }, ...overrides },
  ] as never);
}

function listConvertedEvents(...eventOverrides: object[]) {
  const events = eventOverrides.map((overrides) => ({
    id: '7',
    title: 'Design review',
    location: 'Room 4B',
    notes: 'Private notes',
    startDate: START,
    endDate: END,
    allDay: false,
    status: 'confirmed',
    recurrenceRule: null,
    ...(isIos ? { originalStartDate: START, isDetached: false } : { originalId: null }),
    ...overrides,
  }));
  mockCalendar({ listEvents: async () => events });
  return service.listOccurrences('work', WINDOW);
}

function createAllDayDates(firstDay: Date, dayAfterLast: Date) {
  if (isIos) {
    const lastSecond = new Date(dayAfterLast.getTime() - 1000);
    return { startDate: firstDay.toISOString(), endDate: lastSecond.toISOString() };
  }
  return {
    startDate: `${lightFormat(firstDay, 'yyyy-MM-dd')}T00:00:00.000Z`,
    endDate: `${lightFormat(dayAfterLast, 'yyyy-MM-dd')}T00:00:00.000Z`,
  };
}

beforeEach(() => {
  Calendar.getCalendarPermissions.mockResolvedValue({ status: 'granted' } as never);
  mockCalendar({});
});

it('returns the result of the permission prompt', async () => {
  Calendar.requestCalendarPermissions.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  } as never);
  expect(await service.requestPermission()).toBe('denied');
});

describe('listCalendars', () => {
  it('lists event calendars with their account', async () => {
    expect(await service.listCalendars()).toEqual([
      { id: 'work', title: 'Work', accountName: 'Exchange' },
    ]);
    expect(Calendar.getCalendars).toHaveBeenCalledWith('event');
  });

  it('accepts a calendar without a title or a source', async () => {
    mockCalendar({ title: null, name: 'local', source: null });
    expect(await service.listCalendars()).toEqual([
      { id: 'work', title: 'local', accountName: '' },
    ]);
  });
});

describe('listOccurrences', () => {
  it('returns the title, times and location, and nothing else', async () => {
    expect(await listConvertedEvents({})).toEqual([
      {
        seriesKey: '7',
        originalStart: null,
        title: 'Design review',
        location: 'Room 4B',
        start: START,
        end: END,
        allDay: false,
      },
    ]);
  });

  it('normalizes a missing title and a blank location', async () => {
    expect(await listConvertedEvents({ title: null, location: ' ' })).toMatchObject([
      { title: '', location: null },
    ]);
  });

  it('gives an occurrence of a series its original start', async () => {
    expect(await listConvertedEvents({ recurrenceRule: { frequency: 'weekly' } })).toMatchObject([
      { seriesKey: '7', originalStart: START },
    ]);
  });

  it('keeps a moved occurrence in its series', async () => {
    const movedStart = '2027-03-09T15:00:00.000Z';
    const marker = isIos ? { isDetached: true } : { id: '31', originalId: '7' };
    expect(await listConvertedEvents({ ...marker, startDate: movedStart })).toMatchObject([
      { seriesKey: '7', start: movedStart, originalStart: isIos ? START : movedStart },
    ]);
  });

  it('omits cancelled events in both spellings', async () => {
    expect(await listConvertedEvents({ status: 'cancelled' }, { status: 'canceled' })).toEqual([]);
  });

  it('omits an event that ends when the window starts', async () => {
    const dates = { startDate: new Date(2026, 11, 31, 23), endDate: WINDOW.start };
    expect(await listConvertedEvents(dates)).toEqual([]);
  });

  it('converts all-day events to dates with an exclusive end on every day of the year', async () => {
    const dstTransitionDayIndexes = [71, 72, 309, 310];
    await fc.assert(
      fc.asyncProperty(fc.nat(364), fc.integer({ min: 1, max: 20 }), async (dayIndex, dayCount) => {
        const start = addDays(WINDOW.start, dayIndex);
        const end = addDays(start, dayCount);
        expect(
          await listConvertedEvents({ allDay: true, ...createAllDayDates(start, end) }),
        ).toMatchObject([
          { start: lightFormat(start, 'yyyy-MM-dd'), end: lightFormat(end, 'yyyy-MM-dd') },
        ]);
      }),
      { seed: 1, examples: dstTransitionDayIndexes.map((index): [number, number] => [index, 1]) },
    );
  });

  it('rejects after the permission is revoked', async () => {
    Calendar.getCalendarPermissions.mockResolvedValue({ status: 'denied' } as never);
    await expect(service.listOccurrences('work', WINDOW)).rejects.toMatchObject({
      code: 'permission_revoked',
    });
  });

  it.each([
    ['deleted', { id: 'other' }],
    ['hidden', { isVisible: false }],
    ['unsynced', { isSynced: false }],
  ])('rejects for a %s calendar instead of returning no events', async (_, overrides) => {
    mockCalendar(overrides);
    await expect(service.listOccurrences('work', WINDOW)).rejects.toMatchObject({
      code: 'calendar_missing',
    });
  });
});
