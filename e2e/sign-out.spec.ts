import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** Queues one edit. The phone must be on Settings. */
async function turnOffRideEmailsOffline(phone: Phone) {
  await phone.setConnected(false);
  await phone.getControl('switch', 'Ride emails').click();
  await expect(phone.getControl('switch', 'Ride emails')).not.toBeChecked();
}

async function signOut(phone: Phone, label: string, confirmLabel = label) {
  await phone.getButton(label).click();
  await phone.getSheet(`${label}?`).getByRole('button', { name: confirmLabel }).click();
  await expect(phone.getButton('Continue with email')).toBeVisible();
}

async function signIn(phone: Phone, name: string) {
  const email = `${name.toLowerCase()}@example.com`;
  await phone.page.evaluate((address) => window.porchlightDev.signIn(address), email);
  await expect(phone.getText(`Hi, ${name}`)).toBeVisible();
  await phone.synchronize();
}

test('signing out offline says how many edits are queued', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/settings');
  await turnOffRideEmailsOffline(phone);

  await phone.getButton('Sign out').click();

  await expect(phone.getText('1 change hasn’t synced yet.')).toBeVisible();
});

test('the next account finds no cache, queued edit or notification', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const phone = await world.openPhone('Dana', '/settings');
  await phone.grantNotifications();
  await expect.poll(async () => (await phone.listScheduledNudges()).length).toBeGreaterThan(0);
  await turnOffRideEmailsOffline(phone);

  await signOut(phone, 'Sign out', 'Sign out anyway');
  await phone.setConnected(true);
  await signIn(phone, 'Kim');

  const storedText = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`${dana.userId}|dana@|Soccer`));
  expect([await phone.listScheduledNudges(), await phone.listDeliveredNudges()]).toEqual([[], []]);
  expect(await dana.listRows('user')).toMatchObject([{ rideEmailsEnabled: true }]);
});

test('signing back in resumes calendar sync', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const phone = await world.openPhone('Dana', '/settings');
  await signOut(phone, 'Sign out');
  await world.advanceClock({ hours: 2 });
  const signInTime = Date.parse((await world.server.http.get('/dev/clock')).data.now);

  await signIn(phone, 'Dana');

  async function countRefreshedFeeds() {
    const sources = await dana.listRows('calendarSource');
    return sources.filter(({ lastSyncAt }) => Date.parse(lastSyncAt ?? '') > signInTime).length;
  }
  await expect.poll(countRefreshedFeeds).toBeGreaterThan(0);
});

test('signing out everywhere returns the other phone to Welcome', async ({ world }) => {
  const otherPhone = await world.openPhone('Kim');
  const phone = await world.openPhone('Kim', '/settings');

  await signOut(phone, 'Sign out everywhere');

  await expect(otherPhone.getText(/^Please sign in again/)).toBeVisible();
});

test('edits queued under an expired token wait for that account only', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/settings');
  await turnOffRideEmailsOffline(phone);
  await world.advanceClock({ days: 91 });
  await phone.setConnected(true);
  await expect(phone.getText(/^Please sign in again/)).toBeVisible();
  const [kim, noor] = [await world.getAccount('Kim'), await world.getAccount('Noor')];

  await signIn(phone, 'Noor');
  expect(await noor.listRows('user')).toMatchObject([{ rideEmailsEnabled: true }]);
  expect(await kim.listRows('user')).toMatchObject([{ rideEmailsEnabled: true }]);
  await signIn(phone, 'Kim');

  expect(await kim.listRows('user')).toMatchObject([{ rideEmailsEnabled: false }]);
});
