import { expect, test } from '../support/fixtures';

test('a seventh invite to a household is blocked with the limit', async ({ world }) => {
  const phone = await world.openPhone('Hana', '/family');
  await expect(phone.getText('Your household · 6 of 6 seats')).toBeVisible();

  await phone.getButton('Invite to Full house').click();
  await phone.getField('Their email (optional)').fill('kim@example.com');
  await phone.getButton('Create invite').click();

  await expect(phone.getText(/^A household has a limit of 6 people/)).toBeVisible();
  expect(await (await world.getAccount('Hana')).listRows('invite')).toEqual([]);
});
