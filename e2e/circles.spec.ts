import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function chooseCircleOption(phone: Phone, circleName: string, option: string) {
  await phone.getButton(new RegExp(`^${circleName}`)).click();
  await phone.getButton('Circle options').click();
  await phone.getButton(new RegExp(`^${option}`)).click();
}

test('a circle and a person added offline reach the server later', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/family');
  await phone.setConnected(false);
  await phone.getButton('New circle').click();
  await phone.getField('Circle name').fill('The Kims');
  await phone.getButton('Create circle').click();
  await phone.getButton(/^Add by name/).click();
  await phone.getField('Their name').fill('Jun');
  await phone.getButton('Add person').click();
  await expect(phone.getButton(/^Jun/)).toBeVisible();

  await phone.setConnected(true);
  await phone.synchronize();

  const members = await (await world.getAccount('Kim')).listRows('circleMember');
  expect(members.map(({ name }) => name).sort()).toEqual(['Jun', 'Kim']);
});

test('a picker adds a person for a user who has no circle', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/tasks/new');
  await phone.getButton(/^Who’s on it/).click();
  await phone.getButton('Add someone').click();
  await phone.getField('Their name').fill('Jun');
  await phone.getButton('Add person').click();

  await expect(phone.getButton(/^Who’s on it.*: Jun$/)).toBeVisible();
  await phone.synchronize();
  const circles = await (await world.getAccount('Kim')).listRows('circle');
  expect(circles).toMatchObject([{ name: 'Home', isHousehold: true }]);
});

test('renaming a tracked person reaches each of their circles', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await phone.getButton(/^Maya, /).click();
  await phone.getButton('Edit Maya').click();
  await phone.getField('Name').fill('Maya R');
  await phone.getButton('Save').click();
  await expect(phone.getControl('heading', 'Maya R')).toBeVisible();
  await phone.synchronize();

  const members = await (await world.getAccount('Sam')).listRows('circleMember');
  expect(members.filter(({ name }) => name === 'Maya R')).toHaveLength(2);
});

test('a removed member’s open screen loses the circle', async ({ world }) => {
  const member = await world.openPhone('Sam', '/family');
  await expect(member.getText('2 circles')).toBeVisible();
  const owner = await world.openPhone('Dana', '/family');

  await owner.getButton(/^Sam, /).click();
  await owner.getButton('Options for Sam in Home').click();
  await owner.getButton('Remove from circle').click();
  await owner.getButton('Remove').click();

  await expect(member.getText('1 circle')).toBeVisible();
  await expect(member.getButton(/^Leo, /)).toBeHidden();
});

test('the owner can leave after transferring ownership', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await chooseCircleOption(phone, 'Soccer families', 'Transfer ownership');
  await phone.getControl('radio', 'Priya').click();
  await phone.getButton('Make Priya the owner').click();
  await expect(phone.getText('Priya now owns Soccer families.')).toBeVisible();

  await phone.getButton('Circle options').click();
  await phone.getButton('Leave circle').click();
  await phone.getSheet('Leave Soccer families?').getByText('Leave circle').click();

  await expect(phone.getText('2 circles')).toBeVisible();
});

test('deleting a circle asks first, then removes it for everyone', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/family');
  await chooseCircleOption(phone, 'Soccer families', 'Delete circle');
  await expect(phone.getText(/^You, Sam and Priya will lose its carpools/)).toBeVisible();

  await phone.getSheet('Delete Soccer families?').getByText('Delete circle').click();

  await expect(phone.getText('2 circles')).toBeVisible();
  const circles = await (await world.getAccount('Priya')).listRows('circle');
  expect(circles.map(({ name }) => name)).toEqual(['Swim team parents']);
});

test('the sharing field creates and selects a first circle', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/tasks/new');

  await phone.getButton('New circle').click();
  await phone.getField('Circle name').fill('The Kims');
  await phone.getButton('Create circle').click();

  await expect(phone.getControl('radio', 'The Kims')).toBeChecked();
});

test('a person added from a private record goes to the chosen circle', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/refills/new');
  await phone.getButton(/^Who it’s for/).click();
  await phone.getButton('Add someone').click();
  await phone.getControl('radio', 'Grandma Ruth').click();
  await phone.getField('Their name').fill('Walt');

  await phone.getButton('Add person').click();

  const dana = await world.openPhone('Dana', '/family');
  await dana.getButton(/^Grandma Ruth, /).click();
  await expect(dana.getButton('Walt Nudges go to Alex')).toBeVisible();
});
