import {
  computeDuration,
  createOccurrence,
  createTemplate,
  type ExpansionContext,
  getApproximateLength,
  getInstant,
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
import type { FeedEvent } from './parseEvent';
import type { DateValue } from './parseValues';
import { convertToWallTime } from './timeZone';
import { HOUR_MS } from './wallTime';

type Override = FeedEvent & { recurrenceId: DateValue };

/** The part of a series from one RANGE=THISANDFUTURE override to the next, moved by `shift`. */
type Segment = { template: Template; first: number; shift: number };

/** Covers a DST change between the start of an instance and the window. */
const OFFSET_MARGIN_MS = 3 * HOUR_MS;

/**
 * Expands the events that share one UID. Yields undefined for each instance that is left out, so
 * that the caller can yield to the UI in between. An occurrence may be yielded more than once.
 */
export function* expandEvents(
  events: FeedEvent[],
  context: ExpansionContext,
): Generator<Occurrence | undefined> {
  const masters = selectMasters(events, context);
  const series = masters.find(({ isRecurring }) => isRecurring) ?? masters[0];
  const overrides = selectOverrides(events, series, context);

  for (const master of masters) yield* expandMaster(master, overrides, context);

  const isExcluded = series && createInstanceMatcher(series.event.excludedDates, series, context);
  for (const override of overrides) {
    const template = createTemplate(override, true, context);
    const original = series ?? createOrphanSeries(override, context);
    const originalWallTime = getSeriesWallTime(override.recurrenceId, original, context);
    if (isExcluded?.(originalWallTime)) continue;
    const originalStart = formatSeriesStart(originalWallTime, original);
    yield createOccurrence(template, override.start.wallTime, originalStart, context);
  }
}

function isOverride(event: FeedEvent): event is Override {
  return event.recurrenceId !== undefined;
}

/** Returns the events without RECURRENCE-ID, except those revised by one with the same start. */
function selectMasters(events: FeedEvent[], context: ExpansionContext): Template[] {
  const masters = events.filter((event) => !isOverride(event));
  const latestSequences = new Map<number, number>();
  const getStart = (event: FeedEvent) => getInstant(event.start, context.viewerZone, context);
  for (const master of masters.length > 1 ? masters : []) {
    const start = getStart(master);
    latestSequences.set(start, Math.max(master.sequence, latestSequences.get(start) ?? 0));
  }

  return masters
    .filter(
      (event) => masters.length === 1 || event.sequence === latestSequences.get(getStart(event)),
    )
    .map((event) =>
      createTemplate(event, event.rules.length + event.addedPeriods.length > 0, context),
    );
}

/** Returns one override per instance: the highest SEQUENCE, and then the last in the feed. */
function selectOverrides(
  events: FeedEvent[],
  series: Template | undefined,
  context: ExpansionContext,
): Override[] {
  const overridesByStart = new Map<string, Override>();
  for (const override of events.filter(isOverride)) {
    const original = series ?? createOrphanSeries(override, context);
    const wallTime = getSeriesWallTime(override.recurrenceId, original, context);
    const start = formatSeriesStart(wallTime, original);
    const previous = overridesByStart.get(start);
    if (!previous || override.sequence >= previous.sequence) overridesByStart.set(start, override);
  }
  return [...overridesByStart.values()];
}

/** Describes the series of an override that the feed contains without its master. */
function createOrphanSeries(override: Override, context: ExpansionContext): Template {
  return createTemplate({ ...override, start: override.recurrenceId }, true, context);
}

function* expandMaster(
  series: Template,
  overrides: Override[],
  context: ExpansionContext,
): Generator<Occurrence | undefined> {
  const { start, rules, addedPeriods, excludedDates } = series.event;
  const removedDates = [...excludedDates, ...overrides.map(({ recurrenceId }) => recurrenceId)];
  const isRemoved = createInstanceMatcher(removedDates, series, context);
  const segments = createSegments(series, overrides, context);

  function createInstance(wallTime: number, { template, shift }: Segment): Occurrence | undefined {
    if (isRemoved(wallTime)) return undefined;
    const originalStart = template === series ? undefined : formatSeriesStart(wallTime, series);
    return createOccurrence(template, wallTime + shift, originalStart, context);
  }

  // An UNTIL before DTSTART is how Google deletes a series from its first instance on.
  const hasStart =
    rules.length === 0 ||
    rules.some(({ until }) => getUntilWallTime(until, series) >= start.wallTime);

  for (const [index, segment] of segments.entries()) {
    const { template, first, shift } = segment;
    const last = (segments[index + 1]?.first ?? Infinity) - 1;
    if (template.event.isCancelled) continue;

    for (const period of addedPeriods) {
      const wallTime = getSeriesWallTime(period.start, series, context);
      if (wallTime < first || wallTime > last) continue;
      const hasOwnLength = !template.allDay && (period.end ?? period.duration) !== undefined;
      const duration = hasOwnLength
        ? computeDuration(period, series.zone, context)
        : template.duration;
      yield createInstance(wallTime, { ...segment, template: { ...template, duration } });
    }
    if (hasStart && start.wallTime >= first && start.wallTime <= last) {
      yield createInstance(start.wallTime, segment);
    }

    for (const rule of rules) {
      const bounds = getStartBounds(template, context);
      const range = {
        first: Math.max(first, bounds.first - shift),
        last: Math.min(last, bounds.last - shift),
        until: getUntilWallTime(rule.until, series),
      };
      for (const wallTime of expandRule(rule, range, context.ruleCache)) {
        yield createInstance(wallTime, segment);
      }
      yield undefined;
    }
  }
}

/** Returns the wall times between which an instance must start to overlap the window. */
function getStartBounds({ zone, duration }: Template, context: ExpansionContext) {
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
      const template = createTemplate(override, true, context);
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
