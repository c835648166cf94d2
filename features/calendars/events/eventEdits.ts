import { compareAsc, differenceInCalendarDays } from 'date-fns';

import { haveSamePeople } from '@/features/calendars/audience';
import { suggestColor } from '@/features/calendars/sources/sourceAppearance';
import { buildSourceCreate } from '@/features/calendars/sources/sourceEdits';
import {
  addPreviews,
  buildCreate,
  buildDelete,
  buildUpdate,
  previewPatch,
  type Edit,
} from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';
import type { SyncEngine } from '@/lib/sync/SyncEngine';
import { generateId } from '@/utils/generateId';

import type { EventFormValues } from './eventForm';
import {
  listWeeklyRepeats,
  parseEventTimes,
  serializeTimeDraft,
  shiftByDays,
  type EventTimes,
  type TimeDraft,
} from './timeDraft';

const PRIVATE_SOURCE_LABEL = 'My events';

export interface EditContext {
  sync: Pick<SyncEngine, 'getRows'>;
  userId: string;
  now: Date;
}

/** Returns the edits that create the event and its weekly repeats, and the first event's id. */
export function buildEventCreates(
  context: EditContext,
  { title, location, times, repeatUntil, audience }: EventFormValues,
): { edits: Edit[]; eventId: string } {
  const { scopeId, personIds } = audience;
  const { sourceId, sourceEdits } = findOrCreateManualSource(context, scopeId);
  const eventId = generateId();
  const eventEdits = listWeeklyRepeats(times, repeatUntil ?? times.start).map((draft, index) => {
    const values = {
      ...serializeOccurrence(draft),
      ...(!repeatUntil && { originalStart: null }),
      sourceId,
      seriesKey: eventId,
      title,
      location: location || null,
      personIds,
    };
    return buildCreate('event', index === 0 ? eventId : generateId(), values, { scopeId });
  });
  return { edits: [...sourceEdits, ...eventEdits], eventId };
}

/**
 * Applies what differs between `initial` and `values` to each of `events`. New times keep each
 * event's distance in days from the edited one.
 */
export function buildEventUpdates(
  context: EditContext,
  events: readonly Row<'event'>[],
  initial: EventFormValues,
  values: EventFormValues,
): Edit[] {
  const { title, location, times } = values;
  const { scopeId, personIds } = values.audience;
  const move =
    scopeId === initial.audience.scopeId ? null : findOrCreateManualSource(context, scopeId);
  const changes = {
    ...(title !== initial.title && { title }),
    ...(location !== initial.location && { location: location || null }),
    // After a move, the destination's default people must not take over.
    ...((move || !haveSamePeople(personIds, initial.audience.personIds)) && { personIds }),
    ...(move && { sourceId: move.sourceId }),
  };
  const hasNewTimes =
    JSON.stringify(serializeTimeDraft(times)) !== JSON.stringify(serializeTimeDraft(initial.times));
  if (!hasNewTimes && Object.keys(changes).length === 0) return [];

  const eventEdits = events.map((event) => {
    const dayCount = differenceInCalendarDays(parseEventTimes(event).start, initial.times.start);
    const newTimes = hasNewTimes && serializeTimeDraft(shiftByDays(times, dayCount));
    const edit = buildUpdate('event', event.id, { ...changes, ...newTimes });
    return move ? addPreviews(edit, [previewPatch('event', event.id, { scopeId })]) : edit;
  });
  return [...(move?.sourceEdits ?? []), ...eventEdits];
}

/**
 * Makes a weekly series end on `lastDay`. `events` are its remaining dates: those after `lastDay`
 * are deleted, or else the last one is repeated through that day.
 */
export function buildRepeatEndEdits(events: readonly Row<'event'>[], lastDay: Date): Edit[] {
  const removals = events
    .filter((event) => differenceInCalendarDays(parseEventTimes(event).start, lastDay) > 0)
    .map(({ id }) => buildDelete('event', id));
  const lastEvent = events.at(-1);
  if (removals.length > 0 || !lastEvent) return removals;

  const { sourceId, seriesKey, title, location, personIds, scopeId } = lastEvent;
  const details = { sourceId, seriesKey, title, location, personIds };
  return listWeeklyRepeats(parseEventTimes(lastEvent), lastDay)
    .slice(1)
    .map((draft) =>
      buildCreate(
        'event',
        generateId(),
        { ...details, ...serializeOccurrence(draft) },
        { scopeId },
      ),
    );
}

function serializeOccurrence(draft: TimeDraft): EventTimes & Pick<Row<'event'>, 'originalStart'> {
  const times = serializeTimeDraft(draft);
  return { ...times, originalStart: times.startAt ?? times.startDate };
}

/** Returns `event` and the later occurrences of its series, in order. */
export function listRemainingSeries(
  event: Row<'event'>,
  events: readonly Row<'event'>[],
): Row<'event'>[] {
  if (event.originalStart === null || event.seriesKey === '') return [event];
  const { start } = parseEventTimes(event);
  const laterEvents = events.filter(
    (other) =>
      other.sourceId === event.sourceId &&
      other.seriesKey === event.seriesKey &&
      parseEventTimes(other).start > start,
  );
  laterEvents.sort((first, second) =>
    compareAsc(parseEventTimes(first).start, parseEventTimes(second).start),
  );
  return [event, ...laterEvents];
}

/** Prefers the user's own source, from which they can later move the event. */
function findOrCreateManualSource(
  { sync, userId, now }: EditContext,
  scopeId: string,
): { sourceId: string; sourceEdits: Edit[] } {
  const sources = sync.getRows('calendarSource');
  const candidates = sources.filter((each) => each.type === 'manual' && each.scopeId === scopeId);
  const source = candidates.find(({ ownerId }) => ownerId === userId) ?? candidates[0];
  if (source) return { sourceId: source.id, sourceEdits: [] };

  const sourceId = generateId();
  const values = {
    type: 'manual' as const,
    icon: 'home' as const,
    label: sync.getRows('circle').find(({ id }) => id === scopeId)?.name ?? PRIVATE_SOURCE_LABEL,
    color: suggestColor(sources.map(({ color }) => color)),
    scopeId,
    personIds: [userId],
  };
  return { sourceId, sourceEdits: [buildSourceCreate(sourceId, values, userId, now)] };
}
