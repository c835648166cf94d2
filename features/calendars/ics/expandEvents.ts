import {
  createOccurrence,
  createTemplate,
  type ExpansionContext,
  getInstant,
  type Occurrence,
  type Template,
} from './createOccurrence';
import { expandSeries } from './expandSeries';
import {
  createInstanceMatcher,
  formatSeriesStart,
  getSeriesWallTime,
  getUntilWallTime,
} from './matchInstances';
import { type FeedEvent, isOverride, type Override } from './parseEvent';

/**
 * Expands the events that share one UID. An occurrence may be yielded more than once, and
 * undefined is yielded wherever the caller can pause.
 */
export function* expandEvents(
  events: FeedEvent[],
  context: ExpansionContext,
): Generator<Occurrence | undefined> {
  const masters = selectMasters(events, context).map((event) => createTemplate(event, context));
  const series = masters.find(({ isRecurring }) => isRecurring) ?? masters[0];
  const overridesByStart = selectOverrides(events, series, context);
  const overrides = [...overridesByStart.values()];

  for (const master of masters) {
    yield* expandSeries(master, overrides, context);
    yield undefined;
  }
  if (overrides.length === 0) return;

  const isDeleted = series && createDeletionCheck(series, context);
  for (const [originalStart, override] of overridesByStart) {
    if (isDeleted?.(override)) continue;
    const template = createTemplate(override, context);
    yield createOccurrence(template, override.start.wallTime, originalStart, context);
  }
}

/** Returns the events without RECURRENCE-ID, except those revised by one with the same start. */
function selectMasters(events: FeedEvent[], context: ExpansionContext): FeedEvent[] {
  const masters = events.filter((event) => !isOverride(event));
  if (masters.length < 2) return masters;

  const getStart = (event: FeedEvent) => getInstant(event.start, context.viewerZone, context);
  const latestSequences = new Map<number, number>();
  for (const master of masters) {
    const start = getStart(master);
    latestSequences.set(start, Math.max(master.sequence, latestSequences.get(start) ?? -Infinity));
  }
  return masters.filter((master) => master.sequence === latestSequences.get(getStart(master)));
}

/** Returns one override per original start: the highest SEQUENCE, then the last in the feed. */
function selectOverrides(
  events: FeedEvent[],
  series: Template | undefined,
  context: ExpansionContext,
): Map<string, Override> {
  const overridesByStart = new Map<string, Override>();
  for (const override of events.filter(isOverride)) {
    const { recurrenceId, sequence } = override;
    // Without a master, RECURRENCE-ID alone gives the zone and the value type of the series.
    const original = series ?? createTemplate({ ...override, start: recurrenceId }, context);
    const start = formatSeriesStart(getSeriesWallTime(recurrenceId, original, context), original);
    const previous = overridesByStart.get(start);
    if (!previous || sequence >= previous.sequence) overridesByStart.set(start, override);
  }
  return overridesByStart;
}

/** Returns a check for an override whose instance was later deleted from `series`. */
function createDeletionCheck(
  series: Template,
  context: ExpansionContext,
): (override: Override) => boolean {
  const { excludedDates, rules, sequence } = series.event;
  const isExcluded = createInstanceMatcher(excludedDates, series, context);

  return function isDeleted(override) {
    const wallTime = getSeriesWallTime(override.recurrenceId, series, context);
    const isAfterEnd =
      rules.length > 0 && rules.every(({ until }) => getUntilWallTime(until, series) < wallTime);
    // Editing "this and following" can leave an older copy of the removed part in the feed.
    const isOlderCopy = override.rules.length > 0 && override.sequence < sequence;
    return isExcluded(wallTime) || (isAfterEnd && isOlderCopy);
  };
}
