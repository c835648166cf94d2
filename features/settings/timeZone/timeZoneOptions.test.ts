import { formatZoneOffset, isKnownTimeZone, searchTimeZones } from './timeZoneOptions';

const listNames = (query: string, pinnedNames: string[] = []) =>
  searchTimeZones(query, pinnedNames).map((option) => option.name);

it.each([
  ['  new YORK ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['japan', 'Asia/Tokyo'],
  ['pacific', 'America/Los_Angeles'],
  ['eastern us', 'America/New_York'],
  ['Europe/Oslo', 'Europe/Oslo'],
  ['utc', 'UTC'],
])('finds %p first', (query, expectedName) => {
  expect(listNames(query)[0]).toBe(expectedName);
});

it('lists pinned zones first, once each', () => {
  const names = listNames('', ['Europe/Paris', 'Europe/Paris']);

  expect([names.indexOf('Europe/Paris'), names.lastIndexOf('Europe/Paris')]).toEqual([0, 0]);
});

it('finds nothing for text in another script', () => {
  expect(listNames('東京')).toEqual([]);
});

it('offers only zones whose rules it has', () => {
  expect(listNames('').filter((name) => !isKnownTimeZone(name))).toEqual([]);
});

it.each([
  ['America/New_York', '2027-03-09', 'GMT−5'],
  ['America/New_York', '2027-03-15', 'GMT−4'],
  ['Asia/Kolkata', '2027-03-09', 'GMT+5:30'],
  ['Europe/London', '2027-03-09', 'GMT'],
])('formats the offset of %s on %s', (name, date, expected) => {
  expect(formatZoneOffset(name, new Date(date))).toBe(expected);
});
