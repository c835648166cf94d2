import type { ExpansionContext, Occurrence } from './createOccurrence';
import { expandEvents } from './expandEvents';
import { FeedError } from './FeedError';
import { createEventClassifier, readGroupKey } from './filterEvents';
import { EVENT_PROPERTY_NAMES, type FeedEvent, parseEvent } from './parseEvent';
import { createPropertyParser } from './parseProperties';
import { type Component, readComponents } from './readComponents';
import { createZoneResolver, resolveViewerZone } from './resolveZone';
import { createRuleCache } from './ruleCache';

export type { Occurrence };

export type ExpandOptions = {
  windowStart: Date;
  /** Exclusive. */
  windowEnd: Date;
  /** The phone's IANA zone, in which dates and floating times are read. */
  timeZone: string;
  /** Defaults to 100,000, which bounds the memory used. */
  maxOccurrenceCount?: number;
  /** Receives the completed fraction after each time slice, and 1 at the end. */
  onProgress?: (fraction: number) => void;
};

/** A computation that yields its completed fraction wherever it can be paused. */
type Steps<Result> = Generator<number, Result>;

type Feed = {
  /** The unparsed events of each UID that may have an occurrence in the window. */
  eventGroups: string[][];
  zoneComponents: Component[];
};

const TIME_SLICE_MS = 30;
const READING_FRACTION = 0.4;
const DEFAULT_MAX_OCCURRENCE_COUNT = 100_000;
/** Bounds the work on instances that are never counted, such as excluded ones. */
const MAX_STEP_COUNT = 500_000;
/** Twice a year of hourly instances. A series beyond this is treated as having a malformed rule. */
const MAX_SERIES_STEP_COUNT = 20_000;

/**
 * Returns the occurrences in an iCalendar feed that overlap the window, sorted by start, UID, end
 * and title. Yields to the event loop between time slices.
 *
 * @throws FeedError when `text` is not a complete calendar or has too many occurrences.
 */
export async function expandCalendar(text: string, options: ExpandOptions): Promise<Occurrence[]> {
  const steps = expandFeed(text, options);
  let sliceEnd = Date.now() + TIME_SLICE_MS;
  let step = steps.next();
  while (!step.done) {
    if (Date.now() >= sliceEnd) {
      options.onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEnd = Date.now() + TIME_SLICE_MS;
    }
    step = steps.next();
  }
  options.onProgress?.(1);
  return step.value;
}

function* readFeed(text: string, windowStart: number, windowEnd: number): Steps<Feed> {
  const classifyEvent = createEventClassifier(windowStart, windowEnd);
  const groupsByKey = new Map<string, string[]>();
  const candidateGroups = new Set<string[]>();
  const zoneComponents: Component[] = [];

  for (const { components, progress } of readComponents(text)) {
    for (const component of components) {
      const { name, content } = component;
      if (name === 'VCALENDAR' || name === 'VTIMEZONE') zoneComponents.push(component);
      const relevance = name === 'VEVENT' ? classifyEvent(content) : 'irrelevant';
      if (relevance === 'irrelevant') continue;

      const key = readGroupKey(content);
      const group = groupsByKey.get(key) ?? [];
      group.push(content);
      // Events without a UID are unrelated to each other.
      if (key !== '') groupsByKey.set(key, group);
      if (relevance === 'candidate') candidateGroups.add(group);
    }
    yield progress * READING_FRACTION;
  }
  return { eventGroups: [...candidateGroups], zoneComponents };
}

function* expandFeed(text: string, options: ExpandOptions): Steps<Occurrence[]> {
  const windowStart = options.windowStart.getTime();
  const windowEnd = options.windowEnd.getTime();
  const { eventGroups, zoneComponents } = yield* readFeed(text, windowStart, windowEnd);

  const ruleCache = createRuleCache();
  const viewerZone = resolveViewerZone(options.timeZone);
  const resolveZone = createZoneResolver(zoneComponents, viewerZone, ruleCache);
  const context: ExpansionContext = { windowStart, windowEnd, viewerZone, resolveZone, ruleCache };
  const { maxOccurrenceCount = DEFAULT_MAX_OCCURRENCE_COUNT } = options;
  return yield* expandGroups(eventGroups, context, maxOccurrenceCount);
}

/** Returns the occurrences of one UID's `events`, and how many instances were examined. */
function* expandGroup(
  events: FeedEvent[],
  context: ExpansionContext,
  progress: number,
): Steps<{ occurrences: Occurrence[]; stepCount: number }> {
  const hasRules = events.some(({ rules }) => rules.length > 0);
  const occurrences: Occurrence[] = [];
  let stepCount = 0;

  for (const occurrence of expandEvents(events, context)) {
    if (occurrence) occurrences.push(occurrence);
    else yield progress;
    if (++stepCount > MAX_SERIES_STEP_COUNT && hasRules) {
      const eventsWithoutRules = events.map((event) => ({ ...event, rules: [] }));
      return { ...(yield* expandGroup(eventsWithoutRules, context, progress)), stepCount };
    }
  }
  return { occurrences, stepCount };
}

function* expandGroups(
  eventGroups: string[][],
  context: ExpansionContext,
  maxOccurrenceCount: number,
): Steps<Occurrence[]> {
  const parseProperties = createPropertyParser(EVENT_PROPERTY_NAMES);
  const occurrencesByKey = new Map<string, Occurrence>();
  let totalStepCount = 0;

  for (const [index, contents] of eventGroups.entries()) {
    const progress = READING_FRACTION + ((1 - READING_FRACTION) * index) / eventGroups.length;
    const events: FeedEvent[] = [];
    for (const content of contents) {
      const event = parseEvent(parseProperties(content));
      if (event) events.push(event);
      yield progress;
    }

    const { occurrences, stepCount } = yield* expandGroup(events, context, progress);
    for (const occurrence of occurrences)
      occurrencesByKey.set(createSortKey(occurrence), occurrence);
    totalStepCount += stepCount;
    if (occurrencesByKey.size > maxOccurrenceCount || totalStepCount > MAX_STEP_COUNT) {
      throw new FeedError('too_many_occurrences');
    }
  }
  const sortedKeys = [...occurrencesByKey.keys()].sort();
  return sortedKeys.map((key) => occurrencesByKey.get(key)).filter((value) => value !== undefined);
}

/** Occurrences with equal keys are duplicates. NUL sorts before every other character. */
function createSortKey({ start, uid, end, title, originalStart, location }: Occurrence): string {
  return [start, uid, end, title, originalStart, location].join('\0');
}
