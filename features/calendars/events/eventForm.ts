import { z } from 'zod';

import type { Audience } from '@/features/calendars/audience';
import type { Row } from '@/lib/sync/entities';

import {
  createTimeDraft,
  describeInvalidRepeat,
  describeInvalidTimes,
  parseEventTimes,
  type TimeDraft,
} from './timeDraft';

const MAX_TITLE_LENGTH = 120;
const MAX_LOCATION_LENGTH = 200;

export const eventSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'Give this event a title.')
      .max(MAX_TITLE_LENGTH, `A title can be up to ${MAX_TITLE_LENGTH} characters.`),
    location: z
      .string()
      .trim()
      .max(MAX_LOCATION_LENGTH, `A place can be up to ${MAX_LOCATION_LENGTH} characters.`),
    times: z.custom<TimeDraft>(),
    /** The last day of a weekly repeat, or null for a single event. */
    repeatUntil: z.date().nullable(),
    audience: z.custom<Audience>(),
  })
  .superRefine(({ times, repeatUntil }, context) => {
    const messages = {
      times: describeInvalidTimes(times),
      repeatUntil: repeatUntil && describeInvalidRepeat(times, repeatUntil),
    };
    for (const [name, message] of Object.entries(messages)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export type EventFormValues = z.infer<typeof eventSchema>;

/** A private event on `day`, for the user. */
export function createEventFormValues(day: Date, now: Date, userId: string): EventFormValues {
  return {
    title: '',
    location: '',
    times: createTimeDraft(day, now),
    repeatUntil: null,
    audience: { scopeId: userId, personIds: [userId] },
  };
}

export function getEventFormValues(
  event: Row<'event'>,
  source: Row<'calendarSource'>,
): EventFormValues {
  return {
    title: event.title,
    location: event.location ?? '',
    times: parseEventTimes(event),
    repeatUntil: null,
    audience: { scopeId: source.scopeId, personIds: event.personIds ?? source.personIds },
  };
}
