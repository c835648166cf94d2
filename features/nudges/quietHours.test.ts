import { addMinutes } from 'date-fns';
import { assert, constantFrom, integer, property } from 'fast-check';

import { DEFAULT_QUIET_HOURS, getClockTime, isInQuietHours, postponeInstant } from './quietHours';

const clockTime = integer({ min: 0, max: 95 }).map((index) =>
  getClockTime(new Date(2027, 0, 1, 0, index * 15)),
);

describe('postponeInstant', () => {
  it.each([
    ['2027-03-09T20:59', '2027-03-09T20:59'],
    ['2027-03-09T21:00', '2027-03-10T07:00'],
    ['2027-03-10T06:59', '2027-03-10T07:00'],
    ['2027-03-10T07:00', '2027-03-10T07:00'],
    ['2027-03-13T22:00', '2027-03-14T07:00'],
  ])('moves %s to %s', (wallTime, expected) => {
    expect(postponeInstant(new Date(wallTime), DEFAULT_QUIET_HOURS)).toEqual(new Date(expected));
  });

  it('never returns an earlier instant or one in quiet hours, around both DST changes', () => {
    const changeEve = constantFrom(new Date('2027-03-13T20:00'), new Date('2027-11-06T20:00'));
    assert(
      property(
        changeEve,
        integer({ min: 0, max: 720 }),
        clockTime,
        clockTime,
        (eve, minutes, quietStart, quietEnd) => {
          const instant = addMinutes(eve, minutes);

          const postponed = postponeInstant(instant, { quietStart, quietEnd });

          expect(postponed >= instant).toBe(true);
          expect(isInQuietHours(postponed, { quietStart, quietEnd })).toBe(false);
        },
      ),
      { seed: 4, numRuns: 3000 },
    );
  });
});
