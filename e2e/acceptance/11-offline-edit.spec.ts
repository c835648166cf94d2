import { expect, test } from '../support/fixtures';
import { openLakeWeekend } from '../support/openLakeWeekend';

const ITEM = 'Life jackets for two kids';

test('an offline tick reaches the other member after reconnecting', async ({ world }) => {
  const dana = await openLakeWeekend(world, 'Dana');
  const sam = await openLakeWeekend(world, 'Sam');

  await dana.setConnected(false);
  await dana.getControl('checkbox', ITEM).click();
  await expect(dana.getText('8 of 12')).toBeVisible();
  await sam.synchronize();
  await expect(sam.getControl('checkbox', ITEM)).not.toBeChecked();

  await dana.setConnected(true);

  await expect(sam.getControl('checkbox', ITEM)).toBeChecked();
});

test('an offline tick survives a restart and a lost reply', async ({ world }) => {
  const dana = await openLakeWeekend(world, 'Dana');
  const sam = await world.getAccount('Sam');
  await dana.setConnected(false);
  await dana.getControl('checkbox', ITEM).click();
  await expect(dana.getText(/1 change saved here/)).toBeVisible();

  await dana.launch(dana.page.url());
  await expect(dana.getText(/1 change saved here/)).toBeVisible();
  await expect(dana.getControl('checkbox', ITEM)).toBeChecked();

  const requestBodies: (string | null)[] = [];
  await dana.page.route('**/mutations', async (route) => {
    const requestCount = requestBodies.push(route.request().postData());
    const response = await route.fetch();
    await (requestCount === 1 ? route.abort() : route.fulfill({ response }));
  });
  await dana.setConnected(true);

  await expect.poll(() => requestBodies.length).toBe(2);
  expect(requestBodies[1]).toBe(requestBodies[0]);
  await expect(dana.getText(/saved here/)).toBeHidden();
  await expect(dana.getControl('checkbox', ITEM)).toBeChecked();
  expect(await sam.listRows('checklistItem')).toContainEqual(
    expect.objectContaining({ text: ITEM, done: true }),
  );
});

test('two members who edit different fields of one item both keep their edit', async ({
  world,
}) => {
  const dana = await openLakeWeekend(world, 'Dana');
  const sam = await openLakeWeekend(world, 'Sam');

  await dana.setConnected(false);
  await dana.getButton(`Edit ${ITEM}`).click();
  await dana.getField('Item').fill('Three life jackets');
  await dana.getButton('Save').click();
  await sam.getButton(`Assign ${ITEM}: Anyone`).click();
  await sam.getControl('radio', /^Leo/).click();
  await sam.synchronize();
  await dana.setConnected(true);

  await expect(dana.getButton('Assign Three life jackets: Leo')).toBeVisible();
  await expect(sam.getButton('Assign Three life jackets: Leo')).toBeVisible();
});
