import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const ADDRESS = 'dana@example.com';

async function requestEmail(phone: Phone, address = ADDRESS) {
  await phone.getButton('Continue with email').click();
  await phone.getField('Email').fill(address);
  await phone.getButton('Send my code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
}

async function openEmailLink(phone: Phone, emailText = '') {
  await phone.page.goto(/http\S+/.exec(emailText)?.[0] ?? '');
  await phone.page.getByRole('link', { name: 'Open Porchlight' }).click();
}

test('typing the emailed code signs in', async ({ world }) => {
  const phone = await world.openPhone(null);
  await requestEmail(phone, ' Dana@Example.com ');
  const [email] = await world.readEmails(ADDRESS);

  await phone.getField('6-digit code').fill(email?.subject.slice(0, 6) ?? '');

  await expect(phone.getText('Hi, Dana')).toBeVisible();
});

test('a wrong code is explained beside the field', async ({ world }) => {
  const phone = await world.openPhone(null);
  await requestEmail(phone);

  await phone.getField('6-digit code').fill('abcdef');

  await expect(phone.getText(/^That code doesn’t match/)).toBeVisible();
});

test('the link signs in the phone that asked for it', async ({ world }) => {
  const phone = await world.openPhone(null);
  await requestEmail(phone);

  await openEmailLink(phone, (await world.readEmails(ADDRESS))[0]?.text);

  await expect(phone.getText('Hi, Dana')).toBeVisible();
});

test('on another phone the link asks for the address first', async ({ world }) => {
  await world.server.http.post('/auth/email', { email: ADDRESS });
  const phone = await world.openPhone(null);

  await openEmailLink(phone, (await world.readEmails(ADDRESS))[0]?.text);
  await expect(phone.getText('Enter the address that this link was sent to.')).toBeVisible();
  await phone.getField('Email').fill(ADDRESS);
  await phone.getButton('Sign in').click();

  await expect(phone.getText('Hi, Dana')).toBeVisible();
});

test('a restart keeps the user signed in', async ({ world }) => {
  const phone = await world.openPhone('Dana');

  await phone.launch();

  await expect(phone.getText('Hi, Dana')).toBeVisible();
});
