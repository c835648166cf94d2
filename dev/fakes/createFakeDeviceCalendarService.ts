import type { StateStorage } from 'zustand/middleware';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock/Clock';
import {
  DeviceCalendarError,
  type DeviceCalendarService,
} from '@/services/deviceCalendar/DeviceCalendarService';
import { overlapsWindow } from '@/services/deviceCalendar/overlapsWindow';

import { createPersistedStore } from './createPersistedStore';
import {
  INITIAL_PERMISSION_STATE,
  requestFakePermission,
  type FakePermissionState,
} from './fakePermission';
import { createSampleDeviceCalendars, type FakeDeviceCalendar } from './sampleDeviceCalendars';

export interface FakeDeviceCalendarState extends FakePermissionState {
  /** While `null`, the next read stores the samples, dated from the clock's current day. */
  calendars: FakeDeviceCalendar[] | null;
}

export interface FakeDeviceCalendarService extends DeviceCalendarService {
  store: StoreApi<FakeDeviceCalendarState>;
}

export function createFakeDeviceCalendarService(
  clock: Clock,
  storage: StateStorage,
): FakeDeviceCalendarService {
  const store = createPersistedStore<FakeDeviceCalendarState>('deviceCalendar', storage, {
    ...INITIAL_PERMISSION_STATE,
    calendars: null,
  });

  function readCalendars(): FakeDeviceCalendar[] {
    const { permission, calendars } = store.getState();
    if (permission !== 'granted') {
      throw new DeviceCalendarError('permission_revoked', `Calendar permission is ${permission}.`);
    }
    if (calendars) return calendars;
    const samples = createSampleDeviceCalendars(clock.getNow());
    store.setState({ calendars: samples });
    return samples;
  }

  return {
    store,
    getPermissionStatus: async () => store.getState().permission,
    requestPermission: async () => requestFakePermission(store),
    listCalendars: async () =>
      readCalendars().map(({ id, title, accountName }) => ({ id, title, accountName })),
    async listOccurrences(calendarId, window) {
      const calendar = readCalendars().find(({ id }) => id === calendarId);
      if (!calendar) {
        throw new DeviceCalendarError('calendar_missing', `No calendar has id "${calendarId}".`);
      }
      return calendar.occurrences.filter((occurrence) => overlapsWindow(occurrence, window));
    },
  };
}
