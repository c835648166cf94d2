import { create, type AxiosInstance } from 'axios';

import {
  buildDeviceConnection,
  findDeviceCalendar,
} from '@/features/calendars/import/deviceConnections';
import { getInstallationId } from '@/features/calendars/import/getInstallationId';
import { buildReconnect } from '@/features/calendars/sources/sourceEdits';
import type { Runtime } from '@/lib/runtime';
import type { Credentials } from '@/lib/session/openSession';

import type { FakeServices } from './fakes/createFakeServices';

declare global {
  interface Window {
    /** For the browser console and the end-to-end tests. */
    porchlightDev: DevControls;
  }
}

/** What the dev panel does: drive the stand-ins and the dev server together. */
export class DevControls {
  readonly server: AxiosInstance;

  constructor(
    readonly services: FakeServices,
    readonly runtime: Runtime,
  ) {
    this.server = create({ baseURL: `${services.apiUrl}/dev` });
  }

  async signIn(email: string): Promise<void> {
    const { data } = await this.server.post<Credentials>('/sessions', { email });
    await this.runtime.sessions.signIn(data);
  }

  /** Makes this browser the phone that reads the account's seeded device calendars. */
  async adoptDeviceCalendars(): Promise<void> {
    const { session } = this.runtime.sessions.store.getState();
    if (!session || !(await session.sync.synchronize())) return;
    const { deviceCalendar, secureStore } = this.services;
    const installationId = await getInstallationId(secureStore);
    for (const connection of session.sync.getRows('calendarConnection')) {
      if (connection.url !== null) continue;
      deviceCalendar.store.setState({ permission: 'granted' });
      const calendars = await deviceCalendar.listCalendars();
      const calendar = findDeviceCalendar(connection, calendars, installationId);
      if (!calendar) continue;
      const fields = buildDeviceConnection(calendar, installationId);
      await session.sync.enqueue(buildReconnect(connection.id, fields));
    }
  }

  async synchronize(): Promise<void> {
    await this.runtime.sessions.store.getState().session?.sync.synchronize();
  }

  /** Sets both clocks, which delivers due notifications and runs the scheduler, then syncs. */
  async setClock(instant: Date): Promise<void> {
    this.services.clock.setNow(instant);
    await this.server.put('/clock', { now: instant });
    await this.synchronize();
  }

  /** Makes the app re-read permissions and receipts, as after a visit to system settings. */
  simulateForeground(): void {
    document.dispatchEvent(new Event('visibilitychange'));
  }

  async adoptServerClock(): Promise<void> {
    const { data } = await this.server.get<{ now: string }>('/clock');
    this.services.clock.setNow(new Date(data.now));
  }

  /** Replaces the database with the seed, dated from the real time, and wipes this browser. */
  async resetEverything(): Promise<void> {
    const { timeZone } = this.services.localization.getPreferences();
    await this.server.post('/reset', { now: new Date(), timeZone });
    localStorage.clear();
    location.assign('/');
  }
}
