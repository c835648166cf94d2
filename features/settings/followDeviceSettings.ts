import type { Session } from '@/lib/session/openSession';
import { buildUpdate } from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';
import type { LocalePreferences } from '@/services/localization/Localization';

import { isKnownTimeZone } from './timeZone/timeZoneOptions';

const STORAGE_KEY = 'observedDeviceSettings';
const FIELDS = ['timeZone', 'locale', 'uses24HourClock'] as const;

type DeviceSettings = Pick<Row<'user'>, (typeof FIELDS)[number]>;

/**
 * Writes to the profile each setting that has changed on this phone since the last call. A
 * profile value that merely differs is left alone: the user or another phone has set it.
 */
export async function followDeviceSettings(
  { storage, sync, userId }: Session,
  { timeZone, locale, uses24HourClock }: LocalePreferences,
): Promise<void> {
  const current: DeviceSettings = { timeZone, locale, uses24HourClock };
  const observed: Partial<DeviceSettings> = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}',
  );
  const changedFields = FIELDS.filter((field) => current[field] !== observed[field]);
  if (changedFields.length === 0) return;

  const profile = sync.getTable('user').get(userId);
  const changes = changedFields
    .filter((field) => current[field] !== profile?.[field])
    // Android can report a bare offset such as "GMT+05:30", which the server would refuse.
    .filter((field) => field !== 'timeZone' || isKnownTimeZone(timeZone))
    .map((field) => [field, current[field]]);
  if (changes.length > 0) {
    await sync.enqueue(buildUpdate('user', userId, Object.fromEntries(changes)));
  }
  await storage.setItem(STORAGE_KEY, JSON.stringify(current));
}
