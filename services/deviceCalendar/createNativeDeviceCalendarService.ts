import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';

import { convertPermissionResponse } from '@/services/convertPermissionResponse';
import type { PermissionStatus } from '@/services/permissions';

import { convertNativeEvent } from './convertNativeEvent';
import { DeviceCalendarError, type DeviceCalendarService } from './DeviceCalendarService';
import { overlapsWindow } from './overlapsWindow';

/** iOS and Android spell the status differently. */
const CANCELLED_STATUSES: string[] = ['cancelled', 'canceled'];

async function getPermissionStatus(): Promise<PermissionStatus> {
  return convertPermissionResponse(await getCalendarPermissions());
}

/**
 * Android returns no events for a hidden or unsynced calendar. Such a calendar counts as missing,
 * because an empty import would remove its events and cancel their rides.
 */
async function listReadableCalendars(): Promise<ExpoCalendar[]> {
  const permission = await getPermissionStatus();
  if (permission !== 'granted') {
    throw new DeviceCalendarError('permission_revoked', `Calendar permission is ${permission}.`);
  }
  // Without the entity type, iOS also requires the Reminders permission.
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter(({ isVisible, isSynced }) => isVisible !== false && isSynced !== false);
}

export function createNativeDeviceCalendarService(): DeviceCalendarService {
  return {
    getPermissionStatus,
    requestPermission: async () => convertPermissionResponse(await requestCalendarPermissions()),

    async listCalendars() {
      const calendars = await listReadableCalendars();
      // Android can return null for `title` and `source`.
      return calendars.map((calendar) => ({
        id: calendar.id,
        title: calendar.title ?? calendar.name ?? '',
        accountName: calendar.source?.name ?? '',
      }));
    },

    async listOccurrences(calendarId, window) {
      const calendar = (await listReadableCalendars()).find(({ id }) => id === calendarId);
      if (!calendar) {
        throw new DeviceCalendarError('calendar_missing', `No calendar has id "${calendarId}".`);
      }
      // On iOS, the module-level `listEvents` passes EventKit no calendar filter for an unknown id.
      const events = await calendar.listEvents(window.start, window.end);
      return events
        .filter(({ status }) => !CANCELLED_STATUSES.includes(status))
        .map(convertNativeEvent)
        .filter((occurrence) => overlapsWindow(occurrence, window));
    },
  };
}
