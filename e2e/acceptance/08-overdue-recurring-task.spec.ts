import { expect, test } from '../support/fixtures';

test('a weekly task last done 11 days ago is overdue for a while', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/organize');
  await phone.getButton('New task').click();
  await phone.getField('What needs doing').fill('Water the plants');
  await phone.getControl('radio', 'Weekly').click();
  await phone.pickDateOrTime('Last done', '2027-02-26');
  await phone.getButton('Add task').click();
  await expect(phone.getText('Water the plants: added.')).toBeVisible();
  await phone.synchronize();

  await phone.launch('/organize');

  await expect(phone.getControl('heading', 'Overdue for a while')).toBeVisible();
  await expect(phone.getButton(/^Water the plants/)).toContainText('Every week · last done Feb 26');
  expect(await (await world.getAccount('Kim')).listRows('task')).toHaveLength(1);
});
