import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('welcome and email sign-in', async ({ world }) => {
  const phone = await world.openPhone(null);
  await captureScreen(phone.page, 'welcome');

  await phone.getButton('Continue with email').click();
  await phone.getField('Email').fill('dana@example');
  await phone.getButton('Send my code').click();
  await captureScreen(phone.page, 'sign-in-email-error');

  await phone.getField('Email').fill('dana@example.com');
  await phone.getButton('Send my code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  await captureScreen(phone.page, 'sign-in-code');
});

test('the add sheet', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await phone.getButton('Add something').click();
  await captureScreen(phone.page, 'add-sheet');
});
