import type { ExpansionContext, Occurrence } from './createOccurrence';
import { expandEvents } from './expandEvents';
import { FeedError, MAX_OCCURRENCE_COUNT } from './FeedError';
import { createEventFilter, type FeedEvent, parseEvent } from './parseEvent';
import { type Component, readComponents } from './readComponents';
import { createZoneResolver, resolveViewerZone } from './resolveZone';
import { createRuleCache } from './ruleCache';
import { DAY_MS } from './wallTime';

export type { Occurrence };

export type ExpandOptions = {
  windowStart: Date;
  /** Exclusive. */
  windowEnd: Date;
  /** The phone's IANA zone, in which dates and floating times are read. */
  timeZone: string;
  /** Receives the completed fraction after each time slice, and 1 at the end. */
  onProgress?: (fraction: number) => void;
};

/** A computation that yields its completed fraction wherever it can be paused. */
type Steps<Result> = Generator<number, Result>;

type Feed = { eventGroups: FeedEvent[][]; zoneComponents: Component[] };

const TIME_SLICE_MS = 16;
const PARSING_FRACTION = 0.6;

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

function* parseFeed(text: string, windowStart: number, windowEnd: number): Steps<Feed> {
  // The margins exceed every UTC offset.
  const isCandidateEvent = createEventFilter(windowStart - 2 * DAY_MS, windowEnd + DAY_MS);
  const eventsByUid = new Map<string | FeedEvent, FeedEvent[]>();
  const zoneComponents: Component[] = [];

  for (const component of readComponents(text)) {
    const { name, content, progress } = component;
    if (name === 'VCALENDAR' || name === 'VTIMEZONE') zoneComponents.push(component);

    const event = name === 'VEVENT' && isCandidateEvent(content) && parseEvent(content);
    if (event) {
      // Events without a UID are unrelated to each other.
      const key = event.uid || event;
      const events = eventsByUid.get(key) ?? [];
      events.push(event);
      eventsByUid.set(key, events);
    }
    yield progress * PARSING_FRACTION;
  }
  return { eventGroups: [...eventsByUid.values()], zoneComponents };
}

function* expandFeed(text: string, options: ExpandOptions): Steps<Occurrence[]> {
  const windowStart = options.windowStart.getTime();
  const windowEnd = options.windowEnd.getTime();
  const { eventGroups, zoneComponents } = yield* parseFeed(text, windowStart, windowEnd);

  const ruleCache = createRuleCache();
  const viewerZone = resolveViewerZone(options.timeZone);
  const resolveZone = createZoneResolver(zoneComponents, viewerZone, ruleCache);
  const context: ExpansionContext = { windowStart, windowEnd, viewerZone, resolveZone, ruleCache };

  const occurrencesByKey = new Map<string, Occurrence>();
  for (const [index, events] of eventGroups.entries()) {
    const progress = PARSING_FRACTION + ((1 - PARSING_FRACTION) * index) / eventGroups.length;
    for (const occurrence of expandEvents(events, context)) {
      if (occurrence) occurrencesByKey.set(createSortKey(occurrence), occurrence);
      if (occurrencesByKey.size > MAX_OCCURRENCE_COUNT) throw new FeedError('too_many_occurrences');
      yield progress;
    }
  }
  return [...occurrencesByKey.keys()].sort().flatMap((key) => occurrencesByKey.get(key) ?? []);
}

/** Occurrences with equal keys are duplicates. NUL sorts before every other character. */
function createSortKey({ start, uid, end, title, originalStart, location }: Occurrence): string {
  return [start, uid, end, title, originalStart, location].join('\0');
}
