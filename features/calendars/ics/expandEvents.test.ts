import { buildEvent, expandComponents, listStarts } from './testFeeds';

const SERIES_LINES = [
  'SUMMARY:Swim',
  'DTSTART;TZID=America/Chicago:20270301T190000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY;COUNT=3',
];
const SERIES = buildEvent(...SERIES_LINES);
const [FIRST, SECOND, THIRD] = [
  '2027-03-02T01:00:00Z',
  '2027-03-09T01:00:00Z',
  '2027-03-16T00:00:00Z',
];
const SECOND_ID = 'RECURRENCE-ID;TZID=America/Chicago:20270308T190000';
const MOVED_START = 'DTSTART:20270310T120000Z';

describe('EXDATE', () => {
  it.each([
    ['in the zone of the series', 'EXDATE;TZID=America/Chicago:20270308T190000'],
    ['in UTC', 'EXDATE:20270309T010000Z'],
    ['without a zone', 'EXDATE:20270308T190000'],
    ['as a local date', 'EXDATE;VALUE=DATE:20270308'],
    ['in a list with a malformed value', 'EXDATE:soon,20270309T010000Z,'],
  ])('removes an instance when written %s', async (_, line) => {
    expect(await listStarts([buildEvent(...SERIES_LINES, line)])).toEqual([FIRST, THIRD]);
  });

  it('removes the first instance', async () => {
    expect(await listStarts([buildEvent(...SERIES_LINES, 'EXDATE:20270301')])).toEqual([
      SECOND,
      THIRD,
    ]);
  });

  it('removes the override of its instance', async () => {
    const events = [
      buildEvent(...SERIES_LINES, 'EXDATE:20270308'),
      buildEvent(SECOND_ID, MOVED_START),
    ];
    expect(await listStarts(events)).toEqual([FIRST, THIRD]);
  });

  it.each([
    ['in the zone of its author', 'EXDATE;TZID=Asia/Tokyo:20270302T000000'],
    ['in UTC by an author east of it', 'EXDATE:20270301T230000Z'],
    ['in UTC by the viewer', 'EXDATE:20270302T050000Z'],
  ])('removes an all-day instance when written as midnight %s', async (_, line) => {
    const event = buildEvent('DTSTART:20270301', 'RRULE:FREQ=DAILY;COUNT=3', line);
    expect(await listStarts([event])).toEqual(['2027-03-01', '2027-03-03']);
  });
});

describe('RDATE', () => {
  it('adds an instance to an event from before the window', async () => {
    const event = buildEvent(
      'DTSTART:20200301T150000Z',
      'DTEND:20200301T160000Z',
      'RDATE:20270601T090000Z',
    );
    expect(await expandComponents([event])).toMatchObject([
      { start: '2027-06-01T09:00:00Z', end: '2027-06-01T10:00:00Z', isRecurring: true },
    ]);
  });

  it('uses the time of the series for a date', async () => {
    expect(await listStarts([buildEvent(...SERIES_LINES, 'RDATE:20270601')])).toContain(
      '2027-06-02T00:00:00Z',
    );
  });

  it.each(['20270309T040000Z', 'PT3H'])('replaces an instance with a period to %s', async (end) => {
    const event = buildEvent(...SERIES_LINES, `RDATE;VALUE=PERIOD:20270309T010000Z/${end}`);
    expect(await expandComponents([event])).toMatchObject([
      { start: FIRST },
      { start: SECOND, end: '2027-03-09T04:00:00Z' },
      { start: THIRD },
    ]);
  });
});

describe('an override', () => {
  it('replaces its instance and keeps the original start', async () => {
    expect(
      await expandComponents([buildEvent(SECOND_ID, MOVED_START, 'SUMMARY:Gala'), SERIES]),
    ).toMatchObject([
      { originalStart: FIRST },
      { title: 'Gala', start: '2027-03-10T12:00:00Z', originalStart: SECOND, isRecurring: true },
      { originalStart: THIRD },
    ]);
  });

  it('moves an instance out of the window', async () => {
    const override = buildEvent(SECOND_ID, 'DTSTART:20290101T120000Z');
    expect(await listStarts([SERIES, override])).toEqual([FIRST, THIRD]);
  });

  it('moves an instance of an ended series into the window', async () => {
    const series = buildEvent(
      'DTSTART:20200301T150000Z',
      'DTEND:20200301T160000Z',
      'RRULE:FREQ=DAILY;UNTIL=20200305',
    );
    const override = buildEvent('RECURRENCE-ID:20200302T150000Z', MOVED_START);
    expect(await listStarts([series, override])).toEqual(['2027-03-10T12:00:00Z']);
  });

  it('cancels an instance without giving DTSTART', async () => {
    expect(await listStarts([SERIES, buildEvent(SECOND_ID, 'STATUS:CANCELLED')])).toEqual([
      FIRST,
      THIRD,
    ]);
  });

  it('makes a timed instance all-day', async () => {
    expect(await listStarts([SERIES, buildEvent(SECOND_ID, 'DTSTART:20270308')])).toEqual([
      FIRST,
      '2027-03-08',
      THIRD,
    ]);
  });

  it('loses to one with a higher SEQUENCE', async () => {
    const newer = buildEvent('RECURRENCE-ID:20270309T010000Z', MOVED_START, 'SEQUENCE:10');
    const older = buildEvent(SECOND_ID, 'DTSTART:20270311T120000Z', 'SEQUENCE:9');
    expect(await listStarts([SERIES, newer, older])).toEqual([
      FIRST,
      '2027-03-10T12:00:00Z',
      THIRD,
    ]);
  });

  it('is shown without its series', async () => {
    expect(await expandComponents([buildEvent(SECOND_ID, MOVED_START)])).toMatchObject([
      { originalStart: SECOND },
    ]);
  });

  it('leaves the series of another UID unchanged', async () => {
    expect(await listStarts([SERIES, buildEvent('UID:judo', SECOND_ID, MOVED_START)])).toContain(
      SECOND,
    );
  });

  it('does not repeat by a rule of its own', async () => {
    expect(
      await listStarts([SERIES, buildEvent(SECOND_ID, MOVED_START, 'RRULE:FREQ=DAILY')]),
    ).toHaveLength(3);
  });

  it('is omitted when it is an older copy of the removed end of a series', async () => {
    const series = buildEvent('DTSTART:20270301', 'RRULE:FREQ=WEEKLY;UNTIL=20270307', 'SEQUENCE:2');
    const copy = buildEvent(
      'RECURRENCE-ID:20270315',
      'DTSTART:20270315',
      'RRULE:FREQ=WEEKLY',
      'SEQUENCE:1',
    );
    expect(await listStarts([series, copy])).toEqual(['2027-03-01']);
  });
});

describe('RANGE=THISANDFUTURE', () => {
  const rangeId = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270309T010000Z';

  it('changes later instances and keeps their wall time across a DST change', async () => {
    const override = buildEvent(
      rangeId,
      'DTSTART:20270309T020000Z',
      'DURATION:PT30M',
      'SUMMARY:Dive',
    );
    expect((await expandComponents([SERIES, override]))[2]).toMatchObject({
      title: 'Dive',
      start: '2027-03-16T01:00:00Z',
      end: '2027-03-16T01:30:00Z',
      originalStart: THIRD,
    });
  });

  it('moves later instances into the window', async () => {
    const override = buildEvent(rangeId, 'DTSTART;TZID=America/Chicago:20270601T190000');
    expect(await listStarts([SERIES, override], { windowStart: new Date('2027-06-07') })).toEqual([
      '2027-06-09T00:00:00Z',
    ]);
  });

  it('cancels later instances', async () => {
    expect(await listStarts([SERIES, buildEvent(rangeId, 'STATUS:CANCELLED')])).toEqual([FIRST]);
  });
});
