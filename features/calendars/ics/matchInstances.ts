import { type ExpansionContext, getInstant, getZone, type Template } from './createOccurrence';
import type { DateValue } from './parseValues';
import { convertToInstant, convertToWallTime } from './timeZone';
import { computeModulo, DAY_MS, formatDate, formatInstant, getDay } from './wallTime';

/** Returns the wall time in `series` that an EXDATE, RDATE or RECURRENCE-ID refers to. */
export function getSeriesWallTime(
  value: DateValue,
  series: Template,
  context: ExpansionContext,
): number {
  if (series.allDay) return getAllDayDate(value, context) * DAY_MS;
  if (value.isDate) return value.wallTime + computeModulo(series.event.start.wallTime, DAY_MS);
  if (getZone(value, series.zone, context) === series.zone) return value.wallTime;
  return convertToWallTime(getInstant(value, series.zone, context), series.zone);
}

function getAllDayDate(value: DateValue, { viewerZone }: ExpansionContext): number {
  if (value.tzid !== 'UTC') return getDay(value.wallTime);
  // The value is midnight in the author's zone, which is unknown unless it is the viewer's.
  const viewerWallTime = convertToWallTime(value.wallTime, viewerZone);
  if (viewerWallTime % DAY_MS === 0) return getDay(viewerWallTime);
  return Math.ceil(value.wallTime / DAY_MS - 0.5);
}

/** Returns the last wall time in `series` that UNTIL allows. */
export function getUntilWallTime(until: DateValue | undefined, series: Template): number {
  if (!until) return Infinity;
  if (until.isDate) return until.wallTime + DAY_MS - 1;
  return until.tzid === 'UTC' ? convertToWallTime(until.wallTime, series.zone) : until.wallTime;
}

export function formatSeriesStart(wallTime: number, { allDay, zone }: Template): string {
  return allDay ? formatDate(wallTime) : formatInstant(convertToInstant(wallTime, zone));
}

/** Returns a check for the instances of `series` that `values` refer to. A date covers its day. */
export function createInstanceMatcher(
  values: DateValue[],
  series: Template,
  context: ExpansionContext,
): (wallTime: number) => boolean {
  const days = new Set<number>();
  const instants = new Set<number>();
  for (const value of values) {
    if (series.allDay || value.isDate) days.add(getAllDayDate(value, context));
    else instants.add(getInstant(value, series.zone, context));
  }

  return function matchesInstance(wallTime) {
    if (days.has(getDay(wallTime))) return true;
    return instants.size > 0 && instants.has(convertToInstant(wallTime, series.zone));
  };
}
