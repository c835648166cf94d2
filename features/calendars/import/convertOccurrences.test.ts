import type { Occurrence } from '@/features/calendars/ics/expandCalendar';

import { convertFeedOccurrences } from './convertOccurrences';

function convertOne(overrides: Partial<Occurrence>) {
  const occurrence: Occurrence = {
    uid: 'practice@example.org',
    title: 'Practice',
    start: '2027-03-10T21:30:00Z',
    end: '2027-03-10T22:30:00Z',
    allDay: false,
    location: null,
    originalStart: '2027-03-10T21:30:00Z',
    isRecurring: false,
    ...overrides,
  };
  return convertFeedOccurrences([occurrence])[0];
}

it('uploads only the identity, title, location and times', () => {
  expect(convertOne({ location: 'Field 2' })).toEqual({
    seriesKey: 'practice@example.org',
    originalStart: null,
    title: 'Practice',
    location: 'Field 2',
    allDay: false,
    startAt: '2027-03-10T21:30:00Z',
    endAt: '2027-03-10T22:30:00Z',
  });
});

it('keeps the original start of a recurring occurrence', () => {
  expect(convertOne({ isRecurring: true })?.originalStart).toBe('2027-03-10T21:30:00Z');
});

it('drops the occurrences of the "My rides" feed', () => {
  expect(convertOne({ uid: 'leg-1@rides.porchlight' })).toBeUndefined();
});

it('gives an all-day occurrence without a duration one day', () => {
  expect(convertOne({ allDay: true, start: '2027-03-31', end: '2027-03-31' })).toMatchObject({
    startDate: '2027-03-31',
    endDate: '2027-04-01',
  });
});

it('clamps years that the server refuses', () => {
  expect(convertOne({ start: '1601-01-01T08:00:00Z', end: '9999-12-31T00:00:00Z' })).toMatchObject({
    startAt: '1901-01-01T00:00:00Z',
    endAt: '2199-01-01T00:00:00Z',
  });
});

it('keeps long UIDs distinct when they differ at the end', () => {
  const prefix = 'x'.repeat(500);

  const [first, second] = ['1', '2'].map((suffix) => convertOne({ uid: prefix + suffix }));

  expect(first?.seriesKey).toHaveLength(256);
  expect(first?.seriesKey).not.toBe(second?.seriesKey);
});
