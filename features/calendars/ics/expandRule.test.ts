import * as fc from 'fast-check';

import { buildEvent, DEFAULT_OPTIONS, expandComponents, listStarts } from './testFeeds';

/** Returns the month and day of each instance in 2027, separated by spaces. */
async function listDates(start: string, rule: string) {
  const starts = await listStarts([buildEvent(`DTSTART:${start}`, `RRULE:${rule}`)]);
  return starts.map((date) => date.slice(5)).join(' ');
}

describe('the days of a rule', () => {
  it.each([
    ['20270301', 'FREQ=DAILY;INTERVAL=10;COUNT=3', '03-01 03-11 03-21'],
    ['20270305', 'FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR;COUNT=3', '03-05 03-08 03-09'],
    ['20270302', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=MO;COUNT=4', '03-02 03-07 03-16 03-21'],
    ['20270302', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU;COUNT=4', '03-02 03-14 03-16 03-28'],
    ['20270131', 'FREQ=MONTHLY;COUNT=3', '01-31 03-31 05-31'],
    ['20270131', 'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=4', '01-31 02-28 03-31 04-30'],
    ['20270112', 'FREQ=MONTHLY;BYDAY=2TU,-2FR;COUNT=4', '01-12 01-22 02-09 02-19'],
    ['20270129', 'FREQ=MONTHLY;BYDAY=5FR', '01-29 04-30 07-30 10-29 12-31'],
    ['20261113', 'FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '08-13'],
    ['20270110', 'FREQ=MONTHLY;INTERVAL=2;BYMONTH=5,4,1', '01-10 05-10'],
    ['20270129', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3', '01-29 02-26 03-31'],
    ['20270130', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=3', '01-30 02-28 03-30'],
    ['20201126', 'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '11-25'],
    ['20200518', 'FREQ=YEARLY;BYDAY=20MO', '05-17'],
    ['20200409', 'FREQ=YEARLY;BYYEARDAY=100,-1', '04-10 12-31'],
    ['20200103', 'FREQ=YEARLY;BYWEEKNO=1,53;BYDAY=FR', '01-01 01-08'],
    ['20200229', 'FREQ=YEARLY', ''],
    ['16040615', 'FREQ=YEARLY', '06-15'],
  ])('from %s by %s are "%s"', async (start, rule, expectedDates) => {
    expect(await listDates(start, rule)).toBe(expectedDates);
  });
});

describe('the end of a rule', () => {
  it.each([
    ['counts instances from before the window', '20261216', 'FREQ=WEEKLY;COUNT=5', '01-06 01-13'],
    ['counts across years', '20170115', 'FREQ=MONTHLY;COUNT=122', '01-15 02-15'],
    ['does not count missing dates', '20260131', 'FREQ=MONTHLY;COUNT=9', '01-31 03-31'],
    [
      'counts a DTSTART outside the pattern',
      '20270301',
      'FREQ=WEEKLY;BYDAY=WE;COUNT=2',
      '03-01 03-03',
    ],
    ['includes the date of UNTIL', '20270301', 'FREQ=DAILY;UNTIL=20270302', '03-01 03-02'],
    [
      'compares a UTC UNTIL with local midnight',
      '20270301',
      'FREQ=DAILY;UNTIL=20270303T045959Z',
      '03-01 03-02',
    ],
    ['omits a DTSTART after UNTIL', '20270301', 'FREQ=DAILY;UNTIL=20270228', ''],
    [
      'is the earlier of COUNT and UNTIL',
      '20270301',
      'FREQ=DAILY;COUNT=9;UNTIL=20270302',
      '03-01 03-02',
    ],
    ['ignores a negative COUNT', '20270301', 'FREQ=DAILY;COUNT=-1;UNTIL=20270302', '03-01 03-02'],
  ])('%s', async (_, start, rule, expectedDates) => {
    expect(await listDates(start, rule)).toBe(expectedDates);
  });

  it('includes the whole last day of a timed series when UNTIL is a date', async () => {
    expect(await listDates('20270301T220000', 'FREQ=DAILY;UNTIL=20270302')).toBe(
      '03-02T03:00:00Z 03-03T03:00:00Z',
    );
  });
});

describe('the times of a rule', () => {
  it.each([
    [
      'FREQ=DAILY;BYHOUR=15,9;BYMINUTE=0,30;COUNT=3',
      '03-01T09:00:00Z 03-01T09:30:00Z 03-01T15:00:00Z',
    ],
    ['FREQ=HOURLY;INTERVAL=10;COUNT=3', '03-01T09:00:00Z 03-01T19:00:00Z 03-02T05:00:00Z'],
    [
      'FREQ=MINUTELY;INTERVAL=40;BYHOUR=9;COUNT=3',
      '03-01T09:00:00Z 03-01T09:40:00Z 03-02T09:00:00Z',
    ],
    ['FREQ=SECONDLY;COUNT=2', '03-01T09:00:00Z 03-01T09:00:01Z'],
  ])('by %s are "%s"', async (rule, expectedTimes) => {
    expect(await listDates('20270301T090000Z', rule)).toBe(expectedTimes);
  });

  it('are ignored in an all-day series', async () => {
    expect(await listDates('20270301', 'FREQ=DAILY;BYHOUR=9,15;COUNT=2')).toBe('03-01 03-02');
  });
});

it.each([
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5',
  'FREQ=SECONDLY;INTERVAL=2;BYSECOND=1',
  'FREQ=MONTHLY;INTERVAL=48;BYMONTH=2;BYDAY=5MO',
  'FREQ=WEEKLY;BYSETPOS=2',
  'FREQ=DAILY;INTERVAL=999999999999',
  'FREQ=FORTNIGHTLY',
  'FREQ=DAILY;UNTIL=SOON',
])('only DTSTART remains of %s', async (rule) => {
  expect(await listDates('20270301T090000Z', rule)).toBe('03-01T09:00:00Z');
});

it('tolerates spaces, lower case and stray separators in a rule', async () => {
  expect(await listDates('20270301', 'freq=weekly; byday=mo, we,;;UNTIL=;count=2;')).toBe(
    '03-01 03-03',
  );
});

it('skipping to the window gives the same instances as expanding from DTSTART', async () => {
  const patterns = [
    'DAILY',
    'DAILY;BYDAY=SA',
    'WEEKLY;BYDAY=SU,WE',
    'MONTHLY',
    'MONTHLY;BYDAY=-1FR',
    'MONTHLY;BYDAY=MO,TU;BYSETPOS=2',
    'YEARLY;BYMONTH=1,7',
    'HOURLY;BYHOUR=9',
  ];
  const property = fc.asyncProperty(
    fc.constantFrom(...patterns),
    fc.integer({ min: 1, max: 5 }),
    fc.integer({ min: 1, max: 80 }),
    fc.date({ min: new Date('2023-01-01'), max: new Date('2027-01-01'), noInvalidDate: true }),
    async (pattern, interval, count, date) => {
      const event = buildEvent(
        `DTSTART:${date.toISOString().slice(0, 10).replace(/-/g, '')}T090000`,
        `RRULE:FREQ=${pattern};INTERVAL=${interval};COUNT=${count}`,
      );
      const allOccurrences = await expandComponents([event], {
        windowStart: new Date('2022-01-01'),
      });
      expect(await expandComponents([event])).toEqual(
        allOccurrences.filter(({ start }) => new Date(start) >= DEFAULT_OPTIONS.windowStart),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
