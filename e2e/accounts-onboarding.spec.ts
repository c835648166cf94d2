import { expect, test } from './support/fixtures';

test('a time zone found by search, and the suggested name, reach the server', async ({ world }) => {
  const phone = await world.openPhone('Robin');
  await phone.getButton(/^Time zone: New York/).click();
  await phone.getField('Search time zones').fill('são');
  await phone.getControl('radio', /^Sao Paulo/).click();

  await phone.getButton('Continue').click();
  await expect(phone.getButton('Skip for now')).toBeVisible();
  await phone.launch();
  await phone.synchronize();

  const [profile] = await (await world.getAccount('Robin')).listRows('user');
  expect(profile).toMatchObject({ displayName: 'Robin', timeZone: 'America/Sao_Paulo' });
});

test('denied notifications offer the way to system settings', async ({ world }) => {
  const phone = await world.openPhone('Robin');
  await phone.page.evaluate(() => {
    window.porchlightDev.services.push.store.setState({ promptResult: 'denied' });
  });
  await phone.getButton('Continue').click();
  await phone.getButton('Skip for now').click();

  await phone.getButton('Turn on notifications').click();
  await phone.getButton('Open settings').click();

  const readOpenCount = () =>
    phone.page.evaluate(
      () => window.porchlightDev.services.systemSettings.store.getState().openCount,
    );
  await expect.poll(readOpenCount).toBe(1);
  await expect(phone.getButton('Continue')).toBeVisible();
});

test('a calendar, notifications and health turned on in onboarding stay on', async ({ world }) => {
  const phone = await world.openPhone('Robin');
  await phone.getButton('Continue').click();
  await phone.getButton(/^From this phone/).click();
  await phone.getButton('Continue').click();
  await phone.getControl('checkbox', /^Work/).click();
  await phone.getButton('Add 1 calendar').click();
  await expect(phone.getText('Added: Work')).toBeVisible();
  await phone.getButton('Continue').click();
  await phone.getButton('Turn on notifications').click();
  await phone.getControl('switch', 'Use my step count').click();
  await phone.getButton('Finish').click();
  await expect(phone.getText('Hi, Robin')).toBeVisible();

  await phone.launch('/settings');

  await expect(phone.getText('1 calendar')).toBeVisible();
  await expect(phone.getText('On for this phone')).toBeVisible();
  await expect(phone.getControl('switch', 'Use my step count')).toBeChecked();
});
