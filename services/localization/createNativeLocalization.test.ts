import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { emitAppState } from '@/test-support/deviceEvents';

import { createNativeLocalization } from './createNativeLocalization';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: jest.fn(),
}));

function setCalendar(fields: Partial<ReturnType<typeof getCalendars>[0]>) {
  const calendar = { calendar: null, timeZone: null, uses24hourClock: null, firstWeekday: null };
  jest.mocked(getCalendars).mockReturnValue([{ ...calendar, ...fields }]);
}

test('the settings of the phone become preferences, with Monday as weekday 1', () => {
  setCalendar({ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 });

  expect(createNativeLocalization().getPreferences()).toEqual({
    locale: 'en-GB',
    region: 'GB',
    timeZone: 'Europe/London',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('settings that the phone does not report have defaults', () => {
  setCalendar({});

  expect(createNativeLocalization().getPreferences()).toMatchObject({
    timeZone: 'UTC',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test.each([
  ['Europe/Paris', 'active', 1],
  ['Europe/Paris', 'background', 0],
  ['Europe/London', 'active', 0],
] as const)(
  'after a launch in London, %s and %s cause %d reloads',
  (timeZone, state, reloadCount) => {
    setCalendar({ timeZone: 'Europe/London' });
    reloadOnTimeZoneChange(createNativeLocalization());

    setCalendar({ timeZone });
    emitAppState(state);

    expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
  },
);
