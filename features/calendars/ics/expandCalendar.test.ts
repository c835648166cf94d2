import { expandCalendar } from './expandCalendar';
import {
  buildComponent,
  buildEvent,
  buildFeed,
  DEFAULT_OPTIONS,
  expandComponents,
  listStarts,
} from './testFeeds';

const START = 'DTSTART:20270301T150000Z';

describe('a single event', () => {
  it('has its unescaped text and UTC times', async () => {
    const event = buildEvent(
      START,
      'DTEND:20270301T160000Z',
      'SUMMARY;LANGUAGE=en: Swim\\, then lunch ',
      'LOCATION:Pool\\; lane 2\\nMapleton',
    );
    expect(await expandComponents([event])).toEqual([
      {
        uid: 'swim',
        title: 'Swim, then lunch',
        start: '2027-03-01T15:00:00Z',
        end: '2027-03-01T16:00:00Z',
        allDay: false,
        location: 'Pool; lane 2\nMapleton',
        originalStart: '2027-03-01T15:00:00Z',
        isRecurring: false,
      },
    ]);
  });

  it('has empty text when UID, SUMMARY and LOCATION are missing', async () => {
    expect(await expandComponents([buildComponent('VEVENT', START)])).toMatchObject([
      { uid: '', title: '', location: null },
    ]);
  });

  it('is omitted when cancelled', async () => {
    expect(await listStarts([buildEvent(START, 'STATUS:CANCELLED')])).toEqual([]);
  });

  it('takes no property from its alarm', async () => {
    const alarm = buildComponent('VALARM', 'SUMMARY:Reminder', 'DURATION:PT5M');
    expect(await expandComponents([buildEvent(START, alarm, 'SUMMARY:Swim')])).toMatchObject([
      { title: 'Swim', end: '2027-03-01T15:00:00Z' },
    ]);
  });

  it('is not read from a to-do', async () => {
    expect(await listStarts([buildComponent('VTODO', START)])).toEqual([]);
  });

  it.each([
    ['has zero length without an end', [START], '2027-03-01T15:00:00Z'],
    [
      'has zero length when DTEND precedes DTSTART',
      [START, 'DTEND:20270301T140000Z'],
      '2027-03-01T15:00:00Z',
    ],
    ['ends after its DURATION', [START, 'DURATION:PT1H30M'], '2027-03-01T16:30:00Z'],
    [
      'ends in the zone of its DTEND',
      [START, 'DTEND;TZID=Europe/Paris:20270301T230000'],
      '2027-03-01T22:00:00Z',
    ],
    [
      'counts days on the wall clock',
      ['DTSTART:20270313T120000', 'DURATION:P1D'],
      '2027-03-14T16:00:00Z',
    ],
    ['counts hours exactly', ['DTSTART:20270313T120000', 'DURATION:PT24H'], '2027-03-14T17:00:00Z'],
    ['lasts one day when all-day without an end', ['DTSTART:20270301'], '2027-03-02'],
    [
      'lasts one day when its dates are equal',
      ['DTSTART:20270301', 'DTEND:20270301'],
      '2027-03-02',
    ],
    [
      'ends within the year 9999',
      ['DTSTART:20270301T090000', 'DTEND:99991231T235959'],
      '9999-01-01T04:59:59Z',
    ],
    ['lasts its all-day DURATION', ['DTSTART;VALUE=DATE:20270301', 'DURATION:P1W'], '2027-03-08'],
  ])('%s', async (_, lines, end) => {
    expect(await expandComponents([buildEvent(...lines)])).toMatchObject([{ end }]);
  });
});

describe('the window', () => {
  it.each([
    [
      'excludes an event that ends at its start',
      ['DTSTART:20270101T040000Z', 'DTEND:20270101T050000Z'],
      0,
    ],
    ['includes a zero-length event at its start', ['DTSTART:20270101T050000Z'], 1],
    ['excludes an event that starts at its end', ['DTSTART:20280101T050000Z'], 0],
    ['includes an event that spans it', ['DTSTART:20200101', 'DTEND:20300101'], 1],
    ['includes an earlier event with a long DURATION', ['DTSTART:20261101', 'DURATION:P90D'], 1],
    ['excludes the date before it in the viewer zone', ['DTSTART:20261231'], 0],
    [
      'includes an event written on a later date',
      ['DTSTART;TZID=Pacific/Kiritimati:20280101T180000'],
      1,
    ],
    [
      'includes a long instance of a series that has ended',
      ['DTSTART:20250101', 'DTEND:20250401', 'RRULE:FREQ=MONTHLY;INTERVAL=22;UNTIL=20261101'],
      1,
    ],
  ])('%s', async (_, lines, expectedCount) => {
    expect(await listStarts([buildEvent(...lines)])).toHaveLength(expectedCount);
  });
});

describe('events that share a UID', () => {
  it('are all kept when their starts differ', async () => {
    expect(
      await listStarts([buildEvent(START), buildEvent('DTSTART:20270302T150000Z')]),
    ).toHaveLength(2);
  });

  it('are all kept when only their titles differ', async () => {
    expect(
      await listStarts([buildEvent(START, 'SUMMARY:A'), buildEvent(START, 'SUMMARY:B')]),
    ).toHaveLength(2);
  });

  it('appear once when identical', async () => {
    expect(await listStarts([buildEvent(START), buildEvent(START)])).toHaveLength(1);
  });

  it('are revised by a higher SEQUENCE with the same start', async () => {
    const events = [
      buildEvent(START, 'SEQUENCE:2', 'SUMMARY:New'),
      buildEvent(START, 'SUMMARY:Old'),
    ];
    expect(await expandComponents(events)).toMatchObject([{ title: 'New' }]);
  });
});

it('sorts by start and then by UID', async () => {
  const events = [
    buildEvent('UID:b', START),
    buildEvent('UID:a', START),
    buildEvent('UID:c', 'DTSTART:20270301'),
  ];
  expect((await expandComponents(events)).map(({ uid }) => uid)).toEqual(['c', 'a', 'b']);
});

describe('rejection', () => {
  const feed = buildFeed(buildEvent(START));

  it.each([
    ['no text', '', 'empty_body'],
    ['only whitespace', '\uFEFF \r\n', 'empty_body'],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', 'html_page'],
    ['a web page that quotes a feed', `<html><pre>\n${feed}</pre></html>`, 'html_page'],
    ['an HTML fragment', '<h1>Not found</h1>', 'html_page'],
    ['JSON', '{"error":"expired"}', 'not_a_calendar'],
    ['a contact card', 'BEGIN:VCARD\r\nEND:VCARD', 'not_a_calendar'],
    ['a feed without its last line', feed.replace('END:VCALENDAR', ''), 'truncated'],
    ['a truncated second calendar', feed + feed.slice(0, 50), 'truncated'],
  ])('names the cause for %s', async (_, text, code) => {
    await expect(expandCalendar(text, DEFAULT_OPTIONS)).rejects.toMatchObject({
      name: 'FeedError',
      code,
    });
  });

  it('does not apply to a calendar without events', async () => {
    expect(await listStarts([])).toEqual([]);
  });

  it('does not apply to exactly maxOccurrenceCount occurrences', async () => {
    const event = buildEvent(START, 'RRULE:FREQ=HOURLY;COUNT=5000');
    expect(await listStarts([event], { maxOccurrenceCount: 5000 })).toHaveLength(5000);
  });

  it('applies to one occurrence more than maxOccurrenceCount', async () => {
    const event = buildEvent(START, 'RRULE:FREQ=HOURLY;COUNT=5001');
    await expect(listStarts([event], { maxOccurrenceCount: 5000 })).rejects.toMatchObject({
      code: 'too_many_occurrences',
    });
  });

  it('applies to a feed that is full of secondly rules', async () => {
    const events = Array.from({ length: 30 }, (_, index) =>
      buildEvent(`UID:${index}`, START, 'RRULE:FREQ=SECONDLY'),
    );
    await expect(listStarts(events)).rejects.toMatchObject({ code: 'too_many_occurrences' });
  });
});

describe('a rule that fires every second', () => {
  it('keeps its first instance and the rest of the feed', async () => {
    const events = [
      buildEvent('UID:runaway', START, 'RRULE:FREQ=SECONDLY'),
      buildEvent('UID:piano', 'DTSTART:20270302T150000Z'),
    ];
    expect(await listStarts(events)).toEqual(['2027-03-01T15:00:00Z', '2027-03-02T15:00:00Z']);
  });

  it('stays bounded when its instances are excluded', async () => {
    const dates = '20270301,20270302,20270303,20270304,20270305,20270306,20270307';
    const event = buildEvent(START, 'RRULE:FREQ=SECONDLY;UNTIL=20270307', `EXDATE:${dates}`);
    expect(await listStarts([event])).toEqual([]);
  });
});

describe('when every step exceeds the time slice', () => {
  const events = [buildEvent('UID:a', START), buildEvent('UID:b', START)];

  beforeEach(() => {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  });
  afterEach(() => jest.restoreAllMocks());

  it('lets a timer run before it resolves', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await expandComponents(events);
    expect(onTimeout).toHaveBeenCalled();
  });

  it('reports progress that rises to 1', async () => {
    const fractions = new Set();
    await expandComponents(events, { onProgress: (fraction) => fractions.add(fraction) });
    expect([...fractions]).toEqual([0.4, 0.7, 1]);
  });
});
