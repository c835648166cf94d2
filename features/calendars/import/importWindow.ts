import { addMonths, startOfDay, subDays } from 'date-fns';

import type { Schemas } from '@/lib/api/types';
import type { OccurrenceWindow } from '@/services/deviceCalendar/DeviceCalendarService';
import { formatIsoDate } from '@/utils/formatDate';

const LOOKBACK_DAYS = 14;
const LOOKAHEAD_MONTHS = 12;

/** Both bounds are local midnights, so the window is the same all day. */
export function getImportWindow(now: Date): OccurrenceWindow {
  const today = startOfDay(now);
  return { start: subDays(today, LOOKBACK_DAYS), end: addMonths(today, LOOKAHEAD_MONTHS) };
}

export function serializeWindow(window: OccurrenceWindow): Schemas['ImportWindow'] {
  return {
    startAt: window.start.toISOString(),
    endAt: window.end.toISOString(),
    startDate: formatIsoDate(window.start),
    endDate: formatIsoDate(window.end),
  };
}
