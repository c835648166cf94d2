import type { Schemas } from '@/lib/api/types';
import type { Row } from '@/lib/sync/entities';
import type { DeviceCalendar } from '@/services/deviceCalendar/DeviceCalendarService';

type Connection = Row<'calendarConnection'>;

export function buildDeviceConnection(
  calendar: DeviceCalendar,
  installationId: string,
): Schemas['ConnectionFields'] {
  return {
    installationId,
    deviceCalendarId: calendar.id,
    deviceCalendarTitle: normalizeName(calendar.title),
    deviceAccountName: normalizeName(calendar.accountName),
  };
}

/** Falls back to the account and title: ids differ between phones, and iOS can reassign them. */
export function findDeviceCalendar(
  connection: Connection,
  calendars: readonly DeviceCalendar[],
  installationId: string,
): DeviceCalendar | undefined {
  const isBoundHere = connection.installationId === installationId;
  return (
    calendars.find(({ id }) => isBoundHere && id === connection.deviceCalendarId) ??
    calendars.find(
      ({ title, accountName }) =>
        normalizeName(title) === connection.deviceCalendarTitle &&
        normalizeName(accountName) === connection.deviceAccountName,
    )
  );
}

/** Returns a form of `name` that the server stores unchanged. */
function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').slice(0, 200).trim();
}
