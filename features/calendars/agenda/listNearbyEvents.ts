import type { Row } from '@/lib/sync/entities';

import type { TimeRange } from './entries';

type Events = readonly Row<'event'>[];

const DAY_MS = 24 * 60 * 60_000;
const MULTI_DAY_KEY = 'multi-day';

const indexes = new WeakMap<Events, Map<string, Row<'event'>[]>>();

/** Groups timed events by UTC date, once per array. Instants are in UTC, so a prefix is the date. */
function getIndex(events: Events): Map<string, Row<'event'>[]> {
  const cachedIndex = indexes.get(events);
  if (cachedIndex) return cachedIndex;

  const index = new Map<string, Row<'event'>[]>();
  for (const event of events) {
    if (event.startAt === null || event.endAt === null) continue;
    const date = event.startAt.slice(0, 10);
    const key = event.endAt.startsWith(date) ? date : MULTI_DAY_KEY;
    const group = index.get(key);
    if (group) group.push(event);
    else index.set(key, [event]);
  }
  indexes.set(events, index);
  return index;
}

/** A superset of the timed events in `range`, for callers that check many short ranges. */
export function listNearbyEvents(events: Events, { startTime, endTime }: TimeRange): Events {
  const index = getIndex(events);
  const keys = [MULTI_DAY_KEY];
  for (let time = startTime - (startTime % DAY_MS); time <= endTime; time += DAY_MS) {
    keys.push(new Date(time).toISOString().slice(0, 10));
  }
  return keys.flatMap((key) => index.get(key) ?? []);
}
