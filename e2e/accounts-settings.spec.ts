import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function confirmDeletion(phone: Phone) {
  await phone.getButton('Delete my account').click();
  await expect(phone.getButton('Delete for good')).toBeDisabled();
  await phone.getField('Type delete to confirm').fill(' Delete ');
  await phone.getButton('Delete for good').click();
}

test('settings changed offline reach the server', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/settings');
  await phone.setConnected(false);

  await phone.getButton(/^Profile/).click();
  await phone.getField('Your name').fill('  Dana  Lee ');
  await phone.getButton('Save').click();
  await phone.getControl('switch', 'Ride emails').click();
  await phone.getButton(/^Tone/).click();
  await phone.getControl('radio', /^Firm/).click();
  await expect(phone.getControl('radio', /^Firm/)).toBeChecked();
  await phone.setConnected(true);
  await phone.synchronize();

  const [profile] = await (await world.getAccount('Dana')).listRows('user');
  expect(profile).toMatchObject({
    displayName: 'Dana Lee',
    rideEmailsEnabled: false,
    tone: 'firm',
  });
});

test('two phones in different zones do not overwrite each other', async ({ world }) => {
  const homePhone = await world.openPhone('Kim', '/settings');
  await world.openPhone('Kim', '/settings', { timezoneId: 'Europe/Paris' });
  await expect(homePhone.getText('Paris · GMT+1')).toBeVisible();

  await homePhone.launch('/settings');
  await homePhone.synchronize();

  const [profile] = await (await world.getAccount('Kim')).listRows('user');
  expect(profile?.timeZone).toBe('Europe/Paris');
});

test('the export shares one JSON file with the user’s records', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/settings');
  const readSharedFiles = () =>
    phone.page.evaluate(() => window.porchlightDev.services.share.store.getState().sharedFiles);

  await phone.getButton(/^Export my data/).click();

  await expect.poll(async () => (await readSharedFiles()).length).toBe(1);
  const [file] = await readSharedFiles();
  expect(file?.name).toBe('porchlight-2027-03-09.json');
  const tasks = await (await world.getAccount('Dana')).listRows('task');
  expect(JSON.parse(file?.contents ?? '').records.task).toEqual(expect.arrayContaining(tasks));
});

test('deletion applies the choice made for each owned circle', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/settings/delete-account');
  const [dana, sam] = [await world.getAccount('Dana'), await world.getAccount('Sam')];
  const ownedCircles = (await dana.listRows('circle')).filter((row) => row.ownerId === dana.userId);
  await phone.getButton('Delete my account').click();
  await expect(phone.getText('Choose what happens to this circle.').first()).toBeVisible();

  for (const { name } of ownedCircles) {
    await phone.getButton(`${name}: Hand it over or delete it`).click();
    await phone.getControl('radio', name === 'Home' ? 'Sam' : /^Nobody/).click();
    await expect(phone.getSheet(/^Who takes over/)).toBeHidden();
  }
  await confirmDeletion(phone);

  await expect(phone.getText('Your account is deleted.')).toBeVisible();
  await expect(phone.getButton('Continue with email')).toBeVisible();
  expect(await sam.listRows('circle')).toMatchObject([{ name: 'Home', ownerId: sam.userId }]);
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(dana.userId);
});

test('deletion says that it needs a connection', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/settings/delete-account');
  await phone.setConnected(false);

  await confirmDeletion(phone);

  await expect(phone.getText(/^This needs a connection/)).toBeVisible();
});
