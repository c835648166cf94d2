import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function authorize(phone: Phone, provider: 'Apple' | 'Google', email: string) {
  await phone.getButton(`Continue with ${provider}`).click();
  await phone.getField('Email').fill(email);
  await phone.getButton('Continue').click();
}

test('Apple signs in to the account with the same address', async ({ world }) => {
  const phone = await world.openPhone(null);

  await authorize(phone, 'Apple', 'dana@example.com');

  await expect(phone.getText('Hi, Dana')).toBeVisible();
});

for (const provider of ['Apple', 'Google'] as const) {
  test(`a new ${provider} user starts onboarding with their name filled in`, async ({ world }) => {
    const phone = await world.openPhone(null);

    await authorize(phone, provider, 'robin@gmail.com');

    await expect(phone.getField('Your name')).toHaveValue('Robin');
  });
}

test('an address that Google does not host needs the emailed code', async ({ world }) => {
  const phone = await world.openPhone(null);
  await authorize(phone, 'Google', 'dana@example.com');
  await expect(phone.getText('Check your email')).toBeVisible();

  const [email] = await world.readEmails('dana@example.com');
  await phone.getField('6-digit code').fill(email?.subject.slice(0, 6) ?? '');

  await expect(phone.getText('Hi, Dana')).toBeVisible();
});

test('a cancelled prompt returns to Welcome without an error', async ({ world }) => {
  const phone = await world.openPhone(null);
  await phone.getButton('Continue with Google').click();

  await phone.getButton('Cancel').click();

  await expect(phone.getButton('Continue with email')).toBeVisible();
  await expect(phone.getText('Not signed in yet')).toBeHidden();
});

test('a redirect that this phone did not start signs nobody in', async ({ world }) => {
  const phone = await world.openPhone(null, '/oauth?code=foreign&state=foreign');

  await expect(phone.getText(/didn’t start on this phone/)).toBeVisible();
  await phone.getButton('Start again').click();

  await expect(phone.getButton('Continue with email')).toBeVisible();
});

test('a sign-in that lost its connection can be finished', async ({ world }) => {
  const phone = await world.openPhone(null);
  await phone.page.route('**/auth/oauth', (route) => route.abort(), { times: 1 });
  await authorize(phone, 'Apple', 'dana@example.com');

  await phone.getButton('Try again').click();

  await expect(phone.getText('Hi, Dana')).toBeVisible();
});
