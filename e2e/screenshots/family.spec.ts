import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureScreen } from './captureScreen';

async function closeSheet(phone: Phone) {
  await phone.getButton('Close').click({ position: { x: 10, y: 10 } });
  await expect(phone.getButton('Close')).toBeHidden();
}

test('the Family tab and invites', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await captureScreen(phone.page, 'family');

  await phone.getButton(/^\d+ more$/).click();
  await captureScreen(phone.page, 'family-waiting');
  await phone.getButton('Show less').click();

  await phone.getButton('Invite to Home').click();
  await captureScreen(phone.page, 'invite-form');
  await phone.getField('Their email (optional)').fill('lee@example.com');
  await phone.getButton('Create invite').click();
  await expect(phone.getButton('Share link')).toBeVisible();
  await captureScreen(phone.page, 'invite-code');
});

test('a circle and its options', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await phone.getButton(/^Soccer families, /).click();
  await phone.getButton(/^Invite With/).click();
  await phone.getButton('Create invite').click();
  await expect(phone.getButton('Share link')).toBeVisible();
  await closeSheet(phone);
  await captureScreen(phone.page, 'circle');

  await phone.getButton(/^Add by name/).click();
  await captureScreen(phone.page, 'circle-add-person');
  await closeSheet(phone);

  await phone.getButton('Circle options').click();
  await captureScreen(phone.page, 'circle-menu');
  await phone.getButton(/^Transfer ownership/).click();
  await phone.getControl('radio', 'Priya').click();
  await captureScreen(phone.page, 'circle-transfer');
  await closeSheet(phone);

  await phone.getButton('Circle options').click();
  await phone.getButton('Delete circle').click();
  await captureScreen(phone.page, 'circle-delete');
});

test('a person', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await phone.getButton(/^Maya, /).click();
  await captureScreen(phone.page, 'person');

  await phone.getButton('Edit Maya').click();
  await captureScreen(phone.page, 'person-edit');
  await closeSheet(phone);

  await phone.getButton('Options for Maya in Home').click();
  await phone.getButton('Remove from circle').click();
  await captureScreen(phone.page, 'person-remove');
});

test('without circles', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/family');
  await captureScreen(phone.page, 'family-empty');

  await phone.getButton('Enter a code').click();
  await phone.getField('Invite code').fill('ACDE-3467');
  await phone.getButton('Join circle').click();
  await expect(phone.getText(/^That code doesn’t match/)).toBeVisible();
  await captureScreen(phone.page, 'enter-code-error');
  await closeSheet(phone);

  await phone.getButton('New circle').click();
  await captureScreen(phone.page, 'circle-new');
});

test('a full household', async ({ world }) => {
  const phone = await world.openPhone('Hana', '/family');
  await captureScreen(phone.page, 'family-full-household');

  await phone.getButton('Invite to Full house').click();
  await phone.getButton('Create invite').click();
  await expect(phone.getText(/limit of 6/)).toBeVisible();
  await captureScreen(phone.page, 'invite-seat-limit');
});

test('an invite link', async ({ world }) => {
  const [invite] = await (await world.getAccount('Priya')).listRows('invite');
  const phone = await world.openPhone('Kim');
  await phone.page.goto(`${world.server.url}/join#${invite?.code}`);
  await captureScreen(phone.page, 'join-page');

  await phone.page.getByRole('link', { name: 'Open Porchlight' }).click();
  await expect(phone.getButton('Join circle')).toBeVisible();
  await captureScreen(phone.page, 'join-link');
});

test('the person picker', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/tasks/new');
  await phone.getButton(/^Who’s on it/).click();
  await captureScreen(phone.page, 'person-picker');
});
