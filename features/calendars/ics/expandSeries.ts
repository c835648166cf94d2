import {
  computeDuration,
  createOccurrence,
  createTemplate,
  type ExpansionContext,
  getApproximateLength,
  type Occurrence,
  type Template,
} from './createOccurrence';
import { expandRule } from './expandRule';
import {
  createInstanceMatcher,
  formatSeriesStart,
  getSeriesWallTime,
  getUntilWallTime,
} from './matchInstances';
import type { Override } from './parseEvent';
import type { Duration } from './parseValues';
import { convertToWallTime } from './timeZone';
import { HOUR_MS } from './wallTime';

/**
 * The instances from the wall time `first` to the next RANGE=THISANDFUTURE override, which follow
 * `template` and are moved by `shift` milliseconds.
 */
type Segment = { template: Template; first: number; shift: number };

/** Covers a DST change between the start of an instance and the window. */
const OFFSET_MARGIN_MS = 3 * HOUR_MS;

/**
 * Yields the instances of an event without RECURRENCE-ID, except those that `overrides` replace.
 * Yields undefined after each rule and for each omitted instance, so that the caller can pause.
 */
export function* expandSeries(
  series: Template,
  overrides: Override[],
  context: ExpansionContext,
): Generator<Occurrence | undefined> {
  const { rules, excludedDates } = series.event;
  const removedDates = [...excludedDates, ...overrides.map(({ recurrenceId }) => recurrenceId)];
  const isRemoved = createInstanceMatcher(removedDates, series, context);
  const listedInstances = collectListedInstances(series, context);
  const segments = createSegments(series, overrides, context);

  function createInstance(
    wallTime: number,
    template: Template,
    shift: number,
  ): Occurrence | undefined {
    if (isRemoved(wallTime)) return undefined;
    const originalStart = template === series ? undefined : formatSeriesStart(wallTime, series);
    return createOccurrence(template, wallTime + shift, originalStart, context);
  }

  for (const [index, { template, first, shift }] of segments.entries()) {
    if (template.event.isCancelled) continue;
    const last = (segments[index + 1]?.first ?? Infinity) - 1;

    for (const [wallTime, duration] of listedInstances) {
      if (wallTime < first || wallTime > last) continue;
      yield createInstance(wallTime, duration ? { ...template, duration } : template, shift);
    }

    for (const rule of rules) {
      const bounds = getStartBounds(template, context);
      const range = {
        first: Math.max(first, bounds.first - shift),
        last: Math.min(last, bounds.last - shift),
        until: getUntilWallTime(rule.until, series),
      };
      for (const wallTime of expandRule(rule, range, context.ruleCache)) {
        if (!listedInstances.has(wallTime)) yield createInstance(wallTime, template, shift);
      }
      yield undefined;
    }
  }
}

/** Returns the wall times of DTSTART and each RDATE, with the duration where one has its own. */
function collectListedInstances(
  series: Template,
  context: ExpansionContext,
): Map<number, Duration | undefined> {
  const { start, rules, addedPeriods } = series.event;
  const instances = new Map<number, Duration | undefined>();

  // A series that was deleted from its first instance on has an UNTIL before its DTSTART.
  const isDeleted =
    rules.length > 0 &&
    rules.every(({ until }) => getUntilWallTime(until, series) < start.wallTime);
  if (!isDeleted) instances.set(start.wallTime, undefined);

  for (const period of addedPeriods) {
    const hasOwnLength = !series.allDay && (period.end ?? period.duration) !== undefined;
    const duration = hasOwnLength ? computeDuration(period, series.zone, context) : undefined;
    instances.set(getSeriesWallTime(period.start, series, context), duration);
  }
  return instances;
}

/** Returns the wall times between which an instance must start to overlap the window. */
function getStartBounds(
  { zone, duration }: Template,
  context: ExpansionContext,
): { first: number; last: number } {
  const earliestStart = context.windowStart - getApproximateLength(duration);
  return {
    first: convertToWallTime(earliestStart, zone) - OFFSET_MARGIN_MS,
    last: convertToWallTime(context.windowEnd, zone) + OFFSET_MARGIN_MS,
  };
}

function createSegments(
  series: Template,
  overrides: Override[],
  context: ExpansionContext,
): Segment[] {
  const segments = overrides
    .filter(({ overridesFuture }) => overridesFuture)
    .map((override) => {
      const template = createTemplate(override, context);
      const first = getSeriesWallTime(override.recurrenceId, series, context);
      if (template.allDay || series.allDay) {
        return { template, first, shift: override.start.wallTime - first };
      }
      // Later instances keep the zone of the series, even when the override is written in UTC.
      const shift = getSeriesWallTime(override.start, series, context) - first;
      return { template: { ...template, zone: series.zone }, first, shift };
    })
    .sort((left, right) => left.first - right.first);
  return [{ template: series, first: -Infinity, shift: 0 }, ...segments];
}
