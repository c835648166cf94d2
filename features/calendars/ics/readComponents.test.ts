import * as fc from 'fast-check';

import { expandCalendar } from './expandCalendar';
import { FeedError } from './FeedError';
import { buildEvent, buildFeed, DEFAULT_OPTIONS, listStarts } from './testFeeds';

const PARTY = buildEvent('UID:1', 'SUMMARY:Fête de Zoë 🎈', 'DTSTART;VALUE=DATE:20270301');
const SERIES = buildEvent(
  'UID:2',
  'SUMMARY:Swim',
  'DTSTART;TZID=America/Chicago:20270302T170000',
  'DTEND;TZID=America/Chicago:20270302T180000',
  'RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=TU;COUNT=3',
  'EXDATE:20270309T230000Z',
);
const OVERRIDE = buildEvent(
  'UID:2',
  'SUMMARY:Gala',
  'RECURRENCE-ID:20270316T220000Z',
  'DTSTART:20270317T220000Z',
  'DURATION:PT1H',
);
const FEED = buildFeed(PARTY, SERIES, OVERRIDE);

const EXPECTED_OCCURRENCES = [
  { title: 'Fête de Zoë 🎈', start: '2027-03-01', end: '2027-03-02' },
  { title: 'Swim', start: '2027-03-02T23:00:00Z', end: '2027-03-03T00:00:00Z' },
  { title: 'Gala', start: '2027-03-17T22:00:00Z', end: '2027-03-17T23:00:00Z' },
];

function expandText(text: string) {
  return expandCalendar(text, DEFAULT_OPTIONS);
}

it.each([
  ['CRLF line endings', FEED],
  ['LF line endings', FEED.replace(/\r\n/g, '\n')],
  ['CR line endings', FEED.replace(/\r\n/g, '\r')],
  ['doubled carriage returns', FEED.replace(/\r/g, '\r\r')],
  ['no final line ending', FEED.trimEnd()],
  ['a byte order mark', `\uFEFF${FEED}`],
  ['blank lines', `\n${FEED.replace(/\r\n/g, '\r\n\r\n')}`],
  ['a blank line inside a folded line', FEED.replace('Swim', 'Sw\r\n\r\n im')],
  ['a megabyte of blank lines', FEED.replace('UID:2', `${'\n'.repeat(1_000_000)}UID:2`)],
  ['trailing spaces', FEED.replace(/\r\n/g, '  \r\n')],
  ['indented lines', FEED.replace(/\r\n/g, '\r\n    ')],
  ['lower case', FEED.replace(/^(?!SUMMARY).*|^SUMMARY/gm, (text) => text.toLowerCase())],
  ['ISO 8601 separators', FEED.replace('20270317T220000Z', '2027-03-17T17:00:00-05:00')],
  ['a server warning before it', `<b>Warning</b>: deprecated call<br />\n${FEED}`],
  ['a comment after it', `${FEED.trimEnd()}<!-- cached -->`],
  ['two calendars', buildFeed(PARTY) + buildFeed(SERIES, OVERRIDE)],
  ['no END:VEVENT lines', FEED.replace(/END:VEVENT\r\n/g, '')],
  ['an unclosed alarm', FEED.replace('END:VEVENT', 'BEGIN:VALARM\r\nEND:VEVENT')],
  ['an unfolded note', FEED.replace('UID:2', 'DESCRIPTION:Bring\ntowels\nEnd: noon\nUID:2')],
  ['a malformed parameter', FEED.replace('UID:2', 'LOCATION;ALTREP="pool:Pool\r\nUID:2')],
  [
    'an event with an impossible date',
    buildFeed(buildEvent('DTSTART:20270230'), PARTY, SERIES, OVERRIDE),
  ],
])('reads a feed with %s', async (_, text) => {
  expect(await expandText(text)).toMatchObject(EXPECTED_OCCURRENCES);
});

it('reads every event of a feed that spans several chunks', async () => {
  const events = Array.from({ length: 500 }, (_, index) =>
    buildEvent(
      `UID:${index}`,
      `DESCRIPTION:${'x'.repeat(500)}`,
      'BEGIN:VALARM',
      'END:VALARM',
      'DTSTART:20270301',
    ),
  );
  expect(await listStarts(events)).toHaveLength(500);
});

describe('mutations', () => {
  const parameters = { seed: 1, numRuns: 500 };
  const fragments = [
    '',
    ':',
    ';',
    ',',
    '=',
    '"',
    '\\',
    '-',
    '0',
    '9',
    '999999',
    'Z',
    '\n',
    '\0',
    '\nRRULE:FREQ=YEARLY;BYDAY=53MO;BYSETPOS=0',
    '\nBEGIN:VALARM',
    '\nRDATE:99991231/P9W',
  ];
  const edits = fc.array(
    fc.record({ index: fc.nat(), length: fc.nat(3), fragment: fc.constantFrom(...fragments) }),
    { minLength: 1, maxLength: 6 },
  );

  function applyEdits(
    text: string,
    editList: { index: number; length: number; fragment: string }[],
  ) {
    return editList.reduce((result, { index, length, fragment }) => {
      const start = index % result.length;
      return result.slice(0, start) + fragment + result.slice(start + length);
    }, text);
  }

  it('folding inside any line changes nothing', async () => {
    const property = fc.asyncProperty(
      fc.nat(FEED.length - 1),
      fc.constantFrom('\r\n ', '\n\t'),
      async (index, fold) => {
        fc.pre(
          index >= 'BEGIN:VCALENDAR'.length && !FEED.slice(index - 1, index + 1).includes('\n'),
        );
        expect(await expandText(FEED.slice(0, index) + fold + FEED.slice(index))).toMatchObject(
          EXPECTED_OCCURRENCES,
        );
      },
    );
    await fc.assert(property, parameters);
  });

  it('truncating a feed anywhere is rejected', async () => {
    const property = fc.asyncProperty(fc.nat(FEED.trimEnd().length - 1), async (length) => {
      await expect(expandText(FEED.slice(0, length))).rejects.toBeInstanceOf(FeedError);
    });
    await fc.assert(property, parameters);
  });

  it('corrupting a series keeps the event after it', async () => {
    const property = fc.asyncProperty(edits, async (editList) => {
      const occurrences = await expandText(
        buildFeed(applyEdits(`${SERIES}\r\n${OVERRIDE}`, editList), PARTY),
      );
      expect(occurrences).toContainEqual(expect.objectContaining(EXPECTED_OCCURRENCES[0]));
    });
    await fc.assert(property, parameters);
  });

  it('corrupting a series leaves every occurrence well formed', async () => {
    const timePattern = /^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\dZ)?$/;
    const property = fc.asyncProperty(edits, async (editList) => {
      const occurrences = await expandText(
        buildFeed(applyEdits(`${SERIES}\r\n${OVERRIDE}`, editList)),
      );
      return occurrences.every(
        ({ start, end, originalStart }) =>
          start <= end && [start, end, originalStart].every((time) => timePattern.test(time)),
      );
    });
    await fc.assert(property, parameters);
  });
});
