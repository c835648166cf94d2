import windowsZoneData from 'cldr-core/supplemental/windowsZones.json';
import moment from 'moment-timezone';

import { createPropertyParser, getText } from './parseProperties';
import { parseUtcOffset } from './parseValues';
import { parseZoneDefinition } from './parseZoneDefinition';
import type { Component } from './readComponents';
import type { RuleCache } from './ruleCache';
import { createFixedZone, type TimeZone } from './timeZone';
import { MINUTE_MS } from './wallTime';

const CLDR_DEFAULT_TERRITORY = '001';

const ianaNames = new Set(moment.tz.names());
const parseZoneProperties = createPropertyParser(['TZID', 'X-WR-TIMEZONE']);

/** Falls back to the offsets of `Date` for a zone that is newer than the bundled rules. */
export function resolveViewerZone(name: string): TimeZone {
  return (
    findIanaZone(name) ??
    findOffsetZone(name) ?? {
      getOffset: (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS,
    }
  );
}

/** `components` are the feed's VCALENDAR and VTIMEZONE components. */
export function createZoneResolver(
  components: Component[],
  viewerZone: TimeZone,
  cache: RuleCache,
): (tzid: string) => TimeZone {
  const definitionsByTzid = new Map<string, Component>();
  const zonesByTzid = new Map<string, TimeZone>();
  let calendarZone: TimeZone | undefined;

  for (const component of components) {
    const properties = parseZoneProperties(component.content);
    definitionsByTzid.set(normalizeTzid(getText(properties, 'tzid')), component);
    calendarZone ??= findIanaZone(getText(properties, 'x-wr-timezone'));
  }

  function findZone(tzid: string): TimeZone | undefined {
    const definition = definitionsByTzid.get(normalizeTzid(tzid));
    const isIanaName = ianaNames.has(tzid);
    return (
      (definition && !isIanaName ? parseZoneDefinition(definition, cache) : undefined) ??
      findIanaZone(tzid) ??
      findWindowsZone(tzid) ??
      findPrefixedZone(tzid) ??
      findCityZone(tzid) ??
      findOffsetZone(tzid)
    );
  }

  return function resolveZone(tzid) {
    let zone = zonesByTzid.get(tzid);
    if (!zone) {
      zone = findZone(tzid) ?? calendarZone ?? viewerZone;
      zonesByTzid.set(tzid, zone);
    }
    return zone;
  };
}

/** A VTIMEZONE and its references may differ in quoting, escaping and letter case. */
function normalizeTzid(tzid: string): string {
  return tzid.replace(/["\\]/g, '').toLowerCase();
}

function findIanaZone(name: string): TimeZone | undefined {
  // moment looks names up in a plain object, where "constructor" would match.
  const zone = name.toLowerCase() in Object.prototype ? null : moment.tz.zone(name);
  if (!zone) return undefined;

  // Successive lookups are close in time, so the search starts from the previous result.
  const { untils, offsets } = zone;
  let index = 0;
  function getOffset(instant: number): number {
    while (instant >= (untils[index] ?? Infinity)) index++;
    while (index > 0 && instant < (untils[index - 1] ?? -Infinity)) index--;
    return Math.round(-(offsets[index] ?? 0) * MINUTE_MS);
  }
  return { getOffset };
}

/** Matches "Eastern Standard Time", and labels such as "(UTC-05:00) Eastern Time (US & Canada)". */
function findWindowsZone(tzid: string): TimeZone | undefined {
  const name = normalizeTzid(tzid);
  const region = name.replace(/\([^()]*\)|\b(?:standard|daylight|summer|time)\b/g, '').trim();
  const defaultMappings = windowsZoneData.supplemental.windowsZones.mapTimezones
    .map(({ mapZone }) => mapZone)
    .filter((mapping) => mapping._territory === CLDR_DEFAULT_TERRITORY);
  const mapping =
    defaultMappings.find(({ _other }) => _other.toLowerCase() === name) ??
    defaultMappings.find(({ _other }) => _other.toLowerCase() === `${region} standard time`);
  return mapping && findIanaZone(mapping._type);
}

/** Matches an IANA name after a vendor prefix: "/mozilla.org/20050126_1/America/New_York". */
function findPrefixedZone(tzid: string): TimeZone | undefined {
  const segments = tzid.split('/');
  return [3, 2, 1]
    .map((segmentCount) => findIanaZone(segments.slice(-segmentCount).join('/')))
    .find((zone) => zone !== undefined);
}

/** Matches a label that lists cities: "(UTC+01:00) Amsterdam, Berlin, Bern". */
function findCityZone(tzid: string): TimeZone | undefined {
  const cities = normalizeTzid(tzid)
    .split(/[,)]/)
    .map((city) => city.trim().replace(/ /g, '_'));
  const name = [...ianaNames].find((zoneName) =>
    cities.includes(zoneName.toLowerCase().replace(/.*\//, '')),
  );
  return name === undefined ? undefined : findIanaZone(name);
}

/** Matches "GMT-0500" and "UTC+05:30". */
function findOffsetZone(tzid: string): TimeZone | undefined {
  const offset = parseUtcOffset(/(?:^|GMT|UTC) ?([+-][\d:]+)/i.exec(tzid)?.[1] ?? '');
  return offset === undefined ? undefined : createFixedZone(offset);
}
