import { expect, test } from '../support/fixtures';

test('a Solo user drafts an editable checklist for a trip, and has 19 assists left', async ({
  world,
}) => {
  const phone = await world.openPhone('Dana', '/organize?pane=lists');
  await phone.getButton(/New from event/).click();
  await expect(phone.getText('20 assists left this month')).toBeVisible();

  await phone.getButton(/^Lake weekend March 19 – 21/).click();
  await phone.getButton('Draft my list').click();

  await expect(phone.getText('March 19 – 21 · 19 assists left this month')).toBeVisible();
  await phone.getButton('Edit Plan the meals and who brings what').click();
  await phone.getField('Item').fill('Plan two dinners');
  await phone.getButton('Save').click();
  await expect(phone.getButton('Edit Plan two dinners')).toBeVisible();
});
