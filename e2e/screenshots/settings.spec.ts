import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('a failed provider sign-in', async ({ world }) => {
  const phone = await world.openPhone(null, '/oauth?code=foreign&state=foreign');
  await expect(phone.getText('Not signed in yet')).toBeVisible();
  await captureScreen(phone.page, 'oauth-error');
});

test('onboarding', async ({ world }) => {
  const phone = await world.openPhone('Robin');
  await captureScreen(phone.page, 'onboarding-name');
  await phone.getButton('Continue').click();
  await captureScreen(phone.page, 'onboarding-calendars');
  await phone.getButton('Skip for now').click();
  await captureScreen(phone.page, 'onboarding-notifications');
  await phone.page.evaluate(() => {
    window.porchlightDev.services.push.store.setState({ promptResult: 'denied' });
  });
  await phone.getButton('Turn on notifications').click();
  await captureScreen(phone.page, 'onboarding-notifications-denied');
  await phone.getButton('Continue').click();
  await captureScreen(phone.page, 'onboarding-health');
});

test('settings', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/settings');
  await captureScreen(phone.page, 'settings', 1400);
  await phone.getButton(/^Tone/).click();
  await captureScreen(phone.page, 'settings-tone');
  await phone.getButton('Done').click();
  await phone.getButton('Sign out everywhere').click();
  await captureScreen(phone.page, 'settings-sign-out-everywhere');
  await phone.getButton('Not now').click();
  await phone.setConnected(false);
  await phone.getControl('switch', 'Ride emails').click();
  await phone.getButton('Sign out').click();
  await captureScreen(phone.page, 'settings-sign-out');

  await phone.launch('/settings/profile');
  await captureScreen(phone.page, 'settings-profile');
  await phone.getField('Your name').fill(' ');
  await phone.getButton('Save').click();
  await captureScreen(phone.page, 'settings-profile-error');
  await phone.launch('/settings/privacy');
  await captureScreen(phone.page, 'settings-privacy', 1100);
  await phone.launch('/settings/time-zone');
  await captureScreen(phone.page, 'settings-time-zone');
  await phone.getField('Search time zones').fill('Atlantis');
  await captureScreen(phone.page, 'settings-time-zone-empty');
});

test('account deletion', async ({ world }) => {
  const phone = await world.openPhone('Hana', '/settings/delete-account');
  await phone.getButton('Delete my account').click();
  await captureScreen(phone.page, 'delete-account', 900);
  await phone.getButton(/: Hand it over or delete it$/).click();
  await captureScreen(phone.page, 'delete-account-owner');
  await phone.getControl('radio', 'Ben').click();
  await phone.getButton('Delete my account').click();
  await phone.getField('Type delete to confirm').fill('delete');
  await captureScreen(phone.page, 'delete-account-confirmation');
});
