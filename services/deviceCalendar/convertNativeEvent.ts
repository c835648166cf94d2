import { addDays, lightFormat } from 'date-fns';
import type { ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';

import type { DeviceOccurrence } from './DeviceCalendarService';

type NativeDate = string | Date;

function formatInstant(value: NativeDate): string {
  return new Date(value).toISOString();
}

/** Android stores all-day boundaries at UTC midnight, and iOS in the phone's time zone. */
function formatAllDayDate(value: NativeDate): string {
  return Platform.OS === 'android'
    ? formatInstant(value).slice(0, 'YYYY-MM-DD'.length)
    : lightFormat(new Date(value), 'yyyy-MM-dd');
}

/** iOS ends an all-day event within its last day. Android's end is already exclusive. */
function getExclusiveEnd(allDayEnd: NativeDate): NativeDate {
  return Platform.OS === 'android' ? allDayEnd : addDays(new Date(allDayEnd), 1);
}

/**
 * A modified occurrence can lack `recurrenceRule`: iOS marks it `isDetached`, and Android gives it
 * its own `id` and the series' id as `originalId`. Only iOS has `originalStartDate`.
 */
export function convertNativeEvent(event: ExpoCalendarEvent): DeviceOccurrence {
  const { allDay, startDate, endDate, originalId } = event;
  const formatValue = allDay ? formatAllDayDate : formatInstant;
  const isRecurring = Boolean(originalId || event.isDetached || event.recurrenceRule);
  return {
    seriesKey: originalId ?? event.id,
    originalStart: isRecurring ? formatValue(event.originalStartDate ?? startDate) : null,
    // The native modules return null for a missing title, although the declared type is string.
    title: event.title?.trim() ?? '',
    location: event.location?.trim() || null,
    start: formatValue(startDate),
    end: formatValue(allDay ? getExclusiveEnd(endDate) : endDate),
    allDay,
  };
}
