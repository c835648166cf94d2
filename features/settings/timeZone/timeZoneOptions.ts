import moment from 'moment-timezone';
import metadata from 'moment-timezone/data/meta/latest.json';

type TimeZoneOption = {
  /** The IANA name. */
  name: string;
  city: string;
  /** The country, or '' for a zone that is in none. */
  country: string;
};

type ZoneMetadata = { countries: string[]; comments: string };

const ZONES: Record<string, ZoneMetadata | undefined> = metadata.zones;
const COUNTRIES: Record<string, { name: string } | undefined> = metadata.countries;

export function isKnownTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

function describeTimeZone(name: string): TimeZoneOption {
  return {
    name,
    city: name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' '),
    country: COUNTRIES[ZONES[name]?.countries[0] ?? '']?.name ?? '',
  };
}

/** Formats the offset at `now`, as in "GMT−5" or "GMT+5:30". */
export function formatZoneOffset(name: string, now: Date): string {
  const offsetMinutes = -(moment.tz.zone(name)?.utcOffset(now.getTime()) ?? 0);
  if (offsetMinutes === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** `New York · GMT−5` */
export function formatTimeZone(name: string, now: Date): string {
  return `${describeTimeZone(name).city} · ${formatZoneOffset(name, now)}`;
}

/**
 * Lists the zones in whose IANA name, region or country every word of `query` starts a word:
 * `pinnedNames`, then matches by city alphabetically, then the others by population.
 */
export function searchTimeZones(query: string, pinnedNames: string[]): TimeZoneOption[] {
  const queryWords = splitWords(query);
  const matchesQuery = (text: string) => {
    const words = splitWords(text);
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  };
  const matches = [...new Set([...pinnedNames, ...Object.keys(ZONES), 'UTC'])]
    .filter((name) => matchesQuery(buildSearchText(name)))
    .map(describeTimeZone);

  const pinned = matches.filter(({ name }) => pinnedNames.includes(name));
  const byCity = matches
    .filter(({ city }) => matchesQuery(city))
    .sort((first, second) => (first.city < second.city ? -1 : 1));
  const byPopulation = matches
    .filter(({ city }) => !matchesQuery(city))
    .sort((first, second) => getPopulation(second) - getPopulation(first));
  return [...new Set([...pinned, ...byCity, ...byPopulation])];
}

function getPopulation({ name }: TimeZoneOption): number {
  return moment.tz.zone(name)?.population ?? 0;
}

function buildSearchText(name: string): string {
  const zone = ZONES[name];
  const countries = zone?.countries.map((code) => `${code} ${COUNTRIES[code]?.name}`) ?? [];
  return [name, zone?.comments ?? '', ...countries].join(' ');
}

function splitWords(text: string): string[] {
  const unaccented = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccented
    .toLowerCase()
    .split(/[\s/_(),.-]+/)
    .filter(Boolean);
}
