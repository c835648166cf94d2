import fc from 'fast-check';

import { getDeparture, getOffsetMinutes, moveNearAnchor } from './departures';

const TIMED = { startAt: '2027-03-10T21:30:00Z', endAt: '2027-03-10T22:30:00Z', allDay: false };
/** March 14, when New York's clocks go forward. */
const ALL_DAY = { startAt: '2027-03-14T05:00:00Z', endAt: '2027-03-15T04:00:00Z', allDay: true };

test.each([
  [TIMED, 'to', '2027-03-10T16:10:00-05:00'],
  [TIMED, 'from', '2027-03-10T17:30:00-05:00'],
  [ALL_DAY, 'to', '2027-03-14T09:00:00-04:00'],
  [ALL_DAY, 'from', '2027-03-14T17:00:00-04:00'],
] as const)('the default departure of %j, %s, is %s', (times, direction, expected) => {
  expect(getDeparture(times, direction)).toEqual(new Date(expected));
});

test('a departure survives conversion to an offset and back', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(TIMED, ALL_DAY),
      fc.constantFrom('to', 'from'),
      fc.integer({ min: -2880, max: 2880 }),
      (times, direction, minuteCount) => {
        const departAt = new Date(Date.parse(times.startAt) + minuteCount * 60_000);
        expect(
          getDeparture(times, direction, getOffsetMinutes(times, direction, departAt)),
        ).toEqual(departAt);
      },
    ),
    { seed: 1 },
  );
});

test('a time just after midnight belongs to the day after a late event', () => {
  const anchor = new Date('2027-03-10T23:45:00-05:00');
  expect(moveNearAnchor(new Date('2027-03-10T00:15:00-05:00'), anchor)).toEqual(
    new Date('2027-03-11T00:15:00-05:00'),
  );
});
