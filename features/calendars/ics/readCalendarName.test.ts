import { readCalendarName } from './readCalendarName';
import { buildEvent, buildFeed } from './testFeeds';

it.each([
  ['X-WR-CALNAME', ['X-WR-CALNAME;VALUE=TEXT:Otters\\, U9'], 'Otters, U9'],
  ['NAME', ['NAME:École'], 'École'],
  ['a folded line', ['X-WR-CALNAME:Maple', ' ton'], 'Mapleton'],
  ['NAME when X-WR-CALNAME is blank', ['X-WR-CALNAME: ', 'NAME:Otters'], 'Otters'],
])('reads the name from %s', (_, lines, expectedName) => {
  expect(readCalendarName(buildFeed(...lines))).toBe(expectedName);
});

it('returns null when only an event has a name', () => {
  expect(readCalendarName(buildFeed(buildEvent('NAME:Pool')))).toBeNull();
});
