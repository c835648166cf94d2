import type { ApiAccount } from './support/ApiAccount';
import { expect, test } from './support/fixtures';

async function createHomeInvite(account: ApiAccount, email: string | null = null) {
  const circle = (await account.listRows('circle')).find(({ name }) => name === 'Home');
  return account.api.request('post', '/invites', { body: { circleId: circle?.id ?? '', email } });
}

test('an addressed invite is joined with one tap', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');

  await phone.getButton('Join Swim team parents').click();

  await expect(phone.getText('4 circles')).toBeVisible();
  await expect(phone.getText('Priya invited you')).toBeHidden();
});

test('an opened link survives a restart, sign-in and onboarding', async ({ world }) => {
  const { code } = await createHomeInvite(await world.getAccount('Dana'));
  const phone = await world.openPhone(null);
  await phone.page.goto(`${world.server.url}/join#${code}`);
  await phone.page.getByRole('link', { name: 'Open Porchlight' }).click();
  await expect(phone.getButton('Continue with email')).toBeVisible();

  await phone.launch();
  await expect(phone.getText('Sign in first. Your invite will be waiting.')).toBeVisible();
  await phone.getButton('Continue with email').click();
  await phone.getField('Email').fill('lee@example.com');
  await phone.getButton('Send my code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  const [email] = await world.readEmails('lee@example.com');
  await phone.getField('6-digit code').fill(email?.subject.slice(0, 6) ?? '');
  await phone.getField('Your name').fill('Lee');
  await phone.getButton('Continue').click();
  await phone.getButton('Skip for now').click();
  await phone.getButton('Not now').click();
  await phone.getButton('Finish').click();
  await phone.getButton('Join circle').click();

  await expect(phone.getText('Your household · 3 of 6 seats')).toBeVisible();
});

test('a link to a circle that the user is in says so, once', async ({ world }) => {
  const { code } = await createHomeInvite(await world.getAccount('Dana'));
  const phone = await world.openPhone('Sam', `/join#${code}`);
  await expect(phone.getText('You’re already in Home.')).toBeVisible();

  await phone.getButton('OK').click();
  await phone.launch('/family');

  await expect(phone.getSheet('Your invite')).toBeHidden();
});

test('the share sheet receives the link', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await phone.getButton('Invite to Home').click();
  await phone.getButton('Create invite').click();

  await phone.getButton('Share link').click();

  const [invite] = await (await world.getAccount('Dana')).listRows('invite');
  const sharedTexts = await phone.page.evaluate(
    () => window.porchlightDev.services.share.store.getState().sharedTexts,
  );
  expect(sharedTexts).toEqual([expect.stringContaining(`/join#${invite?.code}`)]);
});

test('a cancelled code is explained beside the field', async ({ world }) => {
  const { code } = await createHomeInvite(await world.getAccount('Dana'), 'lee@example.com');
  const inviter = await world.openPhone('Dana', '/family');
  await inviter.getButton(/^Home/).click();
  await inviter.getButton(/^lee@example.com/).click();
  await inviter.getButton('Cancel invite').click();
  await expect(inviter.getText('That code no longer works.')).toBeVisible();

  const phone = await world.openPhone('Kim', '/family');
  await phone.getButton('Enter a code').click();
  await phone.getField('Invite code').fill(code);
  await phone.getButton('Join circle').click();

  await expect(phone.getText('That invite was cancelled. Ask for a new one.')).toBeVisible();
  await expect(phone.getField('Invite code')).toHaveValue(code);
});

test('Not now moves an invite from Today to the Family tab', async ({ world }) => {
  const phone = await world.openPhone('Dana');

  await phone.getButton('Not now, Swim team parents').click();
  await expect(phone.getButton('Join Swim team parents')).toBeHidden();
  await phone.launch('/family');

  await expect(phone.getText('Priya invited you')).toBeVisible();
});
