import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { closeSheet } from './closeSheet';

test('the Family tab and invites', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await captureScreen(phone.page, 'family');

  await phone.getButton(/^\d+ more$/).click();
  await captureScreen(phone.page, 'family-waiting');
  await phone.getButton('Show less').click();

  await phone.getButton(/^Priya invited you/).click();
  await captureScreen(phone.page, 'invite-received');
  await closeSheet(phone);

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

  await phone.getButton(/Open until/).click();
  await captureScreen(phone.page, 'circle-open-invite');
  await closeSheet(phone);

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
  await captureScreen(phone.page, 'person-menu');
  await phone.getButton(/^Change guardian/).click();
  await captureScreen(phone.page, 'person-guardian');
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

  await captureScreen((await world.openPhone('Kim', '/join#ACDE3467')).page, 'join-link-error');
  const signedOutPhone = await world.openPhone(null, `/join#${invite?.code}`);
  await captureScreen(signedOutPhone.page, 'join-link-signed-out');
});

test('the person picker', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/tasks/new');
  await phone.getButton(/^Who’s on it/).click();
  await captureScreen(phone.page, 'person-picker');
});

test('a patient, and leaving their circle', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await phone.getButton(/^Grandma Ruth, /).click();
  await phone.getButton('Circle options').click();
  await phone.getButton('Leave circle').click();
  await captureScreen(phone.page, 'circle-leave');
  await closeSheet(phone);
  await phone.getButton(/^Ruth/).click();
  await captureScreen(phone.page, 'person-patient');
});

test('a large circle with long names, offline', async ({ world }) => {
  const name = 'Great-grandmother Wilhelmina’s caregivers'.slice(0, 40);
  const phone = await world.openPhone('Kim', '/circles/new');
  await phone.getField('Circle name').fill(name);
  await phone.getButton('Create circle').click();
  await phone.getButton('Circle options').waitFor();
  await phone.synchronize();
  const kim = await world.getAccount('Kim');
  const [circle] = await kim.listRows('circle');
  for (let index = 1; index < 60; index += 1) {
    await kim.mutate('circleMember', 'create', {
      scopeId: circle!.id,
      personId: randomUUID(),
      name: `Maximiliana Featherstonehaugh ${index}`,
      color: 'purple',
    });
  }
  await phone.synchronize();
  await phone.setConnected(false);
  await captureScreen(phone.page, 'circle-long-offline');

  await phone.getButton('Circle options').click();
  await phone.getButton('Rename').click();
  await captureScreen(phone.page, 'circle-rename');
  await closeSheet(phone);
  await phone.getButton(/^Invite With/).click();
  await phone.getButton('Create invite').click();
  await captureScreen(phone.page, 'invite-offline');
  await closeSheet(phone);
  await phone.getButton(/^Maximiliana Featherstonehaugh 1 /).click();
  await captureScreen(phone.page, 'person-long-empty');
  await phone.launch('/family');
  await captureScreen(phone.page, 'family-long-offline');
});
