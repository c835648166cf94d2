import { expandCalendar, type Occurrence } from '@/features/calendars/ics/expandCalendar';
import type { OccurrenceWindow } from '@/services/deviceCalendar/DeviceCalendarService';

export const MAX_SOURCE_OCCURRENCE_COUNT = 5000;

/** Rejects as soon as the feed has more occurrences in `window` than a source can hold. */
export function expandFeedForImport(
  text: string,
  window: OccurrenceWindow,
  timeZone: string,
  onProgress?: (fraction: number) => void,
): Promise<Occurrence[]> {
  return expandCalendar(text, {
    windowStart: window.start,
    windowEnd: window.end,
    timeZone,
    maxOccurrenceCount: MAX_SOURCE_OCCURRENCE_COUNT,
    onProgress,
  });
}
