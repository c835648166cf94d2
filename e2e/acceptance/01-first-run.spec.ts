import { expect, test } from '../support/fixtures';

const ADDRESS = 'robin@example.com';

test('signing in and skipping every permission ends on the empty-state cards', async ({
  world,
}) => {
  const phone = await world.openPhone(null);
  await phone.getButton('Continue with email').click();
  await phone.getField('Email').fill(ADDRESS);
  await phone.getButton('Send my code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  const [email] = await world.readEmails(ADDRESS);
  await phone.getField('6-digit code').fill(email?.subject.slice(0, 6) ?? '');

  await phone.getField('Your name').fill('Robin');
  await expect(phone.getButton('Time zone: New York · GMT−5')).toBeVisible();
  await phone.getButton('Continue').click();
  await phone.getButton('Skip for now').click();
  await phone.getButton('Not now').click();
  await phone.getButton('Finish').click();

  await expect(phone.getText('Hi, Robin')).toBeVisible();
  await expect(phone.getText('Nothing needs you right now.')).toBeVisible();
  await expect(phone.getText('Add your first calendar')).toBeVisible();
  await expect(phone.getText('Create a circle')).toBeVisible();
  await expect(phone.page.getByRole('alert').filter({ visible: true })).toHaveCount(0);
  const permissions = await phone.page.evaluate(() => {
    const { deviceCalendar, health, push } = window.porchlightDev.services;
    return [deviceCalendar, health, push].map(({ store }) => store.getState().permission);
  });
  expect(permissions).toEqual(['undetermined', 'undetermined', 'undetermined']);
});
