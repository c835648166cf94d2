import * as fc from 'fast-check';

import { resolveViewerZone } from './resolveZone';
import { buildComponent, buildEvent, listStarts } from './testFeeds';
import { convertToInstant, convertToWallTime } from './timeZone';

const CENTRAL_OBSERVANCES = [
  buildComponent(
    'STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0500',
    'TZOFFSETTO:-0600',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
  ),
  buildComponent(
    'DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0600',
    'TZOFFSETTO:-0500',
    'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
  ),
];

function buildZone(tzid: string, observances = CENTRAL_OBSERVANCES) {
  return buildComponent('VTIMEZONE', `TZID:${tzid}`, ...observances);
}

function buildNoonEvent(tzid: string) {
  return buildEvent(`DTSTART;TZID=${tzid}:20270701T120000`);
}

describe('a TZID without a VTIMEZONE', () => {
  it.each([
    ['America/Denver', '18:00'],
    ['"America/Denver"', '18:00'],
    ['america/denver', '18:00'],
    ['US/Mountain', '18:00'],
    ['Asia/Calcutta', '06:30'],
    ['/mozilla.org/20050126_1/America/Denver', '18:00'],
    ['/freeassociation.sourceforge.net/America/Argentina/Salta', '15:00'],
    ['Mountain Standard Time', '18:00'],
    ['US Mountain Standard Time', '19:00'],
    ['Pacific Daylight Time', '19:00'],
    ['(UTC-06:00) Central Time (US & Canada)', '17:00'],
    ['"(GMT+01:00) Amsterdam, Berlin, Bern"', '10:00'],
    ['GMT+05:30', '06:30'],
  ])('%s puts noon in July at %s UTC', async (tzid, time) => {
    expect(await listStarts([buildNoonEvent(tzid)])).toEqual([`2027-07-01T${time}:00Z`]);
  });

  it('falls back to the zone of the calendar when unknown', async () => {
    expect(await listStarts(['X-WR-TIMEZONE:Europe/Paris', buildNoonEvent('Home')])).toEqual([
      '2027-07-01T10:00:00Z',
    ]);
  });

  it.each(['Home', 'constructor', '__proto__'])(
    '%s falls back to the viewer zone',
    async (tzid) => {
      expect(await listStarts([buildNoonEvent(tzid)])).toEqual(['2027-07-01T16:00:00Z']);
    },
  );
});

describe('a VTIMEZONE', () => {
  it('defines a custom zone, even after the event', async () => {
    expect(await listStarts([buildNoonEvent('"Home, sweet"'), buildZone('Home\\, sweet')])).toEqual(
      ['2027-07-01T17:00:00Z'],
    );
  });

  it('takes precedence over a Windows name', async () => {
    const tzid = 'Tokyo Standard Time';
    expect(await listStarts([buildZone(tzid), buildNoonEvent(tzid)])).toEqual([
      '2027-07-01T17:00:00Z',
    ]);
  });

  it('does not redefine an IANA name', async () => {
    expect(await listStarts([buildZone('Asia/Tokyo'), buildNoonEvent('Asia/Tokyo')])).toEqual([
      '2027-07-01T03:00:00Z',
    ]);
  });

  it('is ignored when empty', async () => {
    const tzid = 'Tokyo Standard Time';
    expect(await listStarts([buildZone(tzid, []), buildNoonEvent(tzid)])).toEqual([
      '2027-07-01T03:00:00Z',
    ]);
  });

  it('keeps the last offset after its rules end', async () => {
    const observances = [
      CENTRAL_OBSERVANCES[0]!.replace('BYMONTH=11', 'BYMONTH=11;UNTIL=20191103T070000Z'),
      CENTRAL_OBSERVANCES[1]!.replace('BYMONTH=3', 'BYMONTH=3;UNTIL=20200308T080000Z'),
    ];
    const event = buildEvent('DTSTART;TZID=Home:20270115T120000');
    expect(await listStarts([buildZone('Home', observances), event])).toEqual([
      '2027-01-15T17:00:00Z',
    ]);
  });
});

describe.each(['America/Chicago', 'Home'])('at a DST change in %s', (tzid) => {
  const listZonedStarts = (time: string, ...lines: string[]) =>
    listStarts([buildZone('Home'), buildEvent(`DTSTART;TZID=${tzid}:${time}`, ...lines)]);

  it('a series keeps its wall time', async () => {
    expect(await listZonedStarts('20270313T090000', 'RRULE:FREQ=DAILY;COUNT=2')).toEqual([
      '2027-03-13T15:00:00Z',
      '2027-03-14T14:00:00Z',
    ]);
  });

  it('a skipped time uses the earlier offset', async () => {
    expect(await listZonedStarts('20270314T023000')).toEqual(['2027-03-14T08:30:00Z']);
  });

  it('a repeated time is its first instant', async () => {
    expect(await listZonedStarts('20271107T013000')).toEqual(['2027-11-07T06:30:00Z']);
  });
});

describe('the viewer zone', () => {
  const event = buildEvent('DTSTART:20270701T120000');

  it.each([
    ['Australia/Sydney', '02:00'],
    ['GMT+05:30', '06:30'],
  ])('%s puts a floating noon at %s UTC', async (timeZone, time) => {
    expect(await listStarts([event], { timeZone })).toEqual([`2027-07-01T${time}:00Z`]);
  });

  it('uses the offsets of Date when its name is unknown', async () => {
    const [start] = await listStarts([event], { timeZone: 'America/Newly_Added' });
    expect(new Date(start!)).toEqual(new Date(2027, 6, 1, 12));
  });
});

it('resolves zones without Intl', async () => {
  const formatSpy = jest.spyOn(Intl, 'DateTimeFormat');
  await listStarts([buildNoonEvent('Pacific Standard Time'), buildNoonEvent('Asia/Kolkata')]);
  expect(formatSpy).not.toHaveBeenCalled();
  formatSpy.mockRestore();
});

it('converts the wall time of any instant to an instant with that wall time', () => {
  const zoneNames = ['America/Santiago', 'Europe/Dublin', 'Australia/Lord_Howe', 'Pacific/Chatham'];
  const property = fc.property(
    fc.constantFrom(...zoneNames),
    fc.integer({ min: 0, max: 400 }),
    (name, dayIndex) => {
      const zone = resolveViewerZone(name);
      for (let hour = 0; hour < 24 * 7; hour++) {
        const wallTime = convertToWallTime(Date.UTC(2027, 0, dayIndex, hour), zone);
        if (convertToWallTime(convertToInstant(wallTime, zone), zone) !== wallTime) return false;
      }
      return true;
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
