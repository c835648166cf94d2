import { useState } from 'react';

import { getInstallationId } from '@/features/calendars/import/getInstallationId';
import { useServices } from '@/lib/runtime';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import type { DeviceCalendar } from '@/services/deviceCalendar/DeviceCalendarService';

export interface DeviceCalendars {
  calendars: DeviceCalendar[];
  installationId: string;
}

type DeviceCalendarsState =
  | { status: 'loading' | 'undetermined' | 'denied' | 'failed' }
  | ({ status: 'granted' } & DeviceCalendars);

/** Reads again on foreground, because the user may have changed the permission in Settings. */
export function useDeviceCalendars(): {
  state: DeviceCalendarsState;
  requestPermission(): Promise<void>;
} {
  const { deviceCalendar, secureStore } = useServices();
  const [state, setState] = useState<DeviceCalendarsState>({ status: 'loading' });

  async function loadCalendars(): Promise<void> {
    try {
      const status = await deviceCalendar.getPermissionStatus();
      if (status !== 'granted') return setState({ status });
      const calendars = await deviceCalendar.listCalendars();
      setState({ status, calendars, installationId: await getInstallationId(secureStore) });
    } catch {
      setState({ status: 'failed' });
    }
  }

  async function requestPermission(): Promise<void> {
    await deviceCalendar.requestPermission();
    await loadCalendars();
  }

  useForegroundEffect(() => void loadCalendars());
  return { state, requestPermission };
}
