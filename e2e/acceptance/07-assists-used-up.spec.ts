import { expect, test } from '../support/fixtures';

test('with no assists left, drafting is disabled and a manual list works', async ({ world }) => {
  const phone = await world.openPhone('Noor', '/lists/new');
  await phone.getButton(/^Beach trip/).click();

  await expect(phone.getButton('No assists left this month')).toBeDisabled();

  await phone.getButton('Write it myself').click();
  await phone.getField('Add an item').fill('Sunscreen');
  await phone.getField('Add an item').press('Enter');
  await expect(phone.getControl('checkbox', 'Sunscreen')).toBeVisible();

  await phone.synchronize();
  const noor = await world.getAccount('Noor');
  expect(await noor.listRows('checklistItem')).toMatchObject([{ text: 'Sunscreen' }]);
});
