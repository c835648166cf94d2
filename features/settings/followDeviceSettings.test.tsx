import { buildUpdate } from '@/lib/sync/edits';
import type { LocalePreferences } from '@/services/localization/Localization';
import { createOfflineSession } from '@/test-support/createOfflineSession';
import { USER_ID } from '@/test-support/factories';

import { followDeviceSettings } from './followDeviceSettings';

async function createPhone() {
  const { session, services } = await createOfflineSession();
  return {
    sync: session.sync,
    getProfile: () => session.sync.getTable('user').get(USER_ID),
    observeDevice: (changes: Partial<LocalePreferences> = {}) =>
      followDeviceSettings(session, { ...services.localization.getPreferences(), ...changes }),
  };
}

test('a phone that matches the profile queues nothing', async () => {
  const phone = await createPhone();

  await phone.observeDevice();

  expect(phone.sync.status.getState().pendingEntries).toEqual([]);
});

test('the first sign-in on a phone adopts its settings', async () => {
  const phone = await createPhone();
  const settings = { timeZone: 'Europe/Oslo', locale: 'nb-NO', uses24HourClock: true };

  await phone.observeDevice(settings);

  expect(phone.getProfile()).toMatchObject(settings);
});

test('a phone that changes zone updates the profile', async () => {
  const phone = await createPhone();
  await phone.observeDevice();

  await phone.observeDevice({ timeZone: 'Asia/Calcutta' });

  expect(phone.getProfile()?.timeZone).toBe('Asia/Calcutta');
});

test('a zone that was set elsewhere survives a change of another setting', async () => {
  const phone = await createPhone();
  await phone.observeDevice();
  await phone.sync.enqueue(buildUpdate('user', USER_ID, { timeZone: 'Europe/Oslo' }));

  await phone.observeDevice({ uses24HourClock: true });

  expect(phone.getProfile()).toMatchObject({ timeZone: 'Europe/Oslo', uses24HourClock: true });
});

test('a zone without an IANA name is skipped', async () => {
  const phone = await createPhone();

  await phone.observeDevice({ timeZone: 'GMT+05:30', locale: 'hi-IN' });

  expect(phone.getProfile()).toMatchObject({ timeZone: 'America/New_York', locale: 'hi-IN' });
});
