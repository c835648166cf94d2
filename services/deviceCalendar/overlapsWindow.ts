import { parseISO } from 'date-fns';

import type { DeviceOccurrence, OccurrenceWindow } from './DeviceCalendarService';

/** All-day dates are compared as local midnight. An occurrence without duration counts by its start. */
export function overlapsWindow(occurrence: DeviceOccurrence, window: OccurrenceWindow): boolean {
  const start = parseISO(occurrence.start);
  return start < window.end && (start >= window.start || parseISO(occurrence.end) > window.start);
}
