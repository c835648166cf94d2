import { NOW } from '@/test-support/factories';

import { configureDateFormats, formatDayAndTime, formatPastTime } from './formatDate';

const US_PREFERENCES = { locale: 'en-US', timeZone: 'America/New_York', uses24HourClock: false };

beforeEach(() => configureDateFormats(US_PREFERENCES));

test.each([
  ['2027-03-08T23:59', 'Yesterday 11:59 PM'],
  ['2027-03-10T00:00', 'Tomorrow 12:00 AM'],
  ['2027-03-15T15:30', 'Mon 3:30 PM'],
  ['2027-03-16T15:30', 'Mar 16, 3:30 PM'],
  ['2028-01-02T15:30', 'Jan 2, 2028, 3:30 PM'],
])('%s reads as %s', (localTime, expected) => {
  expect(formatDayAndTime(new Date(localTime), NOW)).toBe(expected);
});

test('dates and times follow the phone’s locale and clock', () => {
  configureDateFormats({ ...US_PREFERENCES, locale: 'en-GB', uses24HourClock: true });

  expect(formatDayAndTime(new Date('2027-03-16T15:30'), NOW)).toBe('16 Mar, 15:30');
});

test.each([
  ['2027-03-09T09:41', 'just now'],
  ['2027-03-09T09:37', '4 min ago'],
  ['2027-03-09T07:05', '7:05 AM'],
  ['2027-03-08T18:20', 'yesterday 6:20 PM'],
])('the past time %s reads as %s', (localTime, expected) => {
  expect(formatPastTime(new Date(localTime), NOW)).toBe(expected);
});
