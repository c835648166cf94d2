import { expect, test } from './support/fixtures';
import { openLakeWeekend } from './support/openLakeWeekend';
import { pressNudgeButton } from './support/pressNudgeButton';

test('a drafted list is saved with its edits, due dates, sharing and assignees', async ({
  world,
}) => {
  const phone = await world.openPhone('Dana', '/lists/new');
  await phone.getField('Search events').fill('birthday');
  await phone.getButton(/^Maya's birthday party/).click();
  await phone.getField('Anything we should know?').fill('ten seven-year-olds, at home');
  await phone.getButton('Draft my list').click();
  await phone.getButton('Remove Charge the camera').click();
  await phone.getField('Add an item').fill('Borrow the piñata');
  await phone.getButton('Next: share and assign').click();
  await phone.getControl('radio', 'Home').click();
  await phone.getButton('Assign Fill 10 party bags: Anyone').click();
  await phone.getControl('radio', /^Sam/).click();
  await phone.getButton('Save list').click();

  await expect(phone.getText('April 3 · Shared with Home')).toBeVisible();
  await phone.synchronize();
  const sam = await world.getAccount('Sam');
  const items = new Map((await sam.listRows('checklistItem')).map((item) => [item.text, item]));
  expect(items.get('Fill 10 party bags')).toMatchObject({
    assigneeId: sam.userId,
    dueAt: '2027-04-02T13:00:00Z',
  });
  expect(items.get('Borrow the piñata')).toMatchObject({ dueAt: null });
  expect(items.has('Charge the camera')).toBe(false);
});

test('a holiday draft whose reply is lost uses one assist', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/lists/new');
  await phone.page.route(
    '**/assists/checklist',
    (route) => route.fetch().then(() => route.abort()),
    {
      times: 1,
    },
  );
  await phone.getControl('radio', 'Holiday').click();
  await phone.getButton(/^Halloween/).click();
  await phone.getButton('Draft my list').click();
  await expect(phone.getText(/^Drafting needs a connection/)).toBeVisible();

  await phone.getButton('Draft my list').click();

  await expect(phone.getText('October 31 · 19 assists left this month')).toBeVisible();
});

test('a pasted list is ticked off, undone and reused', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/organize?pane=lists');
  await phone.getButton(/Blank list/).click();
  await phone.getField('List name').fill('Groceries');
  await phone.getButton('Create list').click();
  await phone.getField('Add an item').fill('- Milk\n- Eggs\n');

  await phone.getControl('checkbox', 'Milk').click();
  await phone.getButton('Undo').click();
  await expect(phone.getText('0 of 2')).toBeVisible();

  await phone.getControl('checkbox', 'Milk').click();
  await phone.getControl('checkbox', 'Eggs').click();
  await expect(phone.getText('Nothing left to remember here.')).toBeVisible();

  await phone.getButton('List options').click();
  await phone.getButton(/^Use again/).click();
  await phone.getField('List name').fill('Next week');
  await phone.getButton('Make a copy').click();
  await expect(phone.getControl('heading', 'Next week')).toBeVisible();
  await expect(phone.getText('0 of 2')).toBeVisible();
});

test('a renamed list reaches the other member, and an unshared one leaves', async ({ world }) => {
  const dana = await openLakeWeekend(world, 'Dana');
  const sam = await openLakeWeekend(world, 'Sam');

  await sam.getButton('List options').click();
  await sam.getButton('Rename').click();
  await sam.getField('List name').fill('Cabin');
  await sam.getButton('Save').click();
  await expect(dana.getControl('heading', 'Cabin')).toBeVisible();

  await dana.getButton('List options').click();
  await dana.getButton(/^Sharing/).click();
  await dana.getControl('radio', 'Just me').click();
  await dana.getButton('Save').click();
  await expect(sam.getText('This list isn’t here')).toBeVisible();
});

test('deleting a list can be undone', async ({ world }) => {
  const phone = await openLakeWeekend(world, 'Dana');
  await phone.getButton('List options').click();
  await phone.getButton(/^Delete list/).click();
  await expect(phone.getButton(/^Gift ideas, /)).toBeVisible();
  await expect(phone.getButton(/^Lake weekend, /)).toBeHidden();

  await phone.getButton('Undo').click();

  await expect(phone.getButton(/^Lake weekend, .*7 of 12/)).toBeVisible();
});

test('a due item nudges its assignee, and waits in their inbox until it is done', async ({
  world,
}) => {
  const dana = await openLakeWeekend(world, 'Dana');
  const sam = await world.openPhone('Sam');
  await sam.grantNotifications();
  await dana.getButton('Edit Download maps').click();
  await dana.pickDateOrTime('Due date', '2027-03-09');
  await dana.pickDateOrTime('Due time', '10:00');
  await dana.getButton('Save').click();
  await expect(dana.getText('Today 10:00 AM')).toBeVisible();
  const expectedNudge = expect.objectContaining({ title: 'Download maps' });
  await expect.poll(() => sam.listScheduledNudges()).toContainEqual(expectedNudge);

  await world.setClock('2027-03-09T10:01:00-05:00');

  await expect.poll(() => sam.listDeliveredNudges()).toContainEqual(expectedNudge);
  await sam.getButton('Done: Download maps').click();
  await expect(dana.getText('8 of 12')).toBeVisible();
});

test('a list started from an event shows on that event', async ({ world }) => {
  const events = await (await world.getAccount('Hana')).listRows('event');
  const eventPath = `/events/${events.find((event) => event.title === 'Ski trip')?.id}`;
  const phone = await world.openPhone('Hana', eventPath);
  await phone.getButton(/Make a checklist/).click();
  await phone.getButton('Write it myself').click();
  await expect(phone.getField('Add an item')).toBeFocused();
  await phone.synchronize();

  await phone.launch(eventPath);

  await expect(phone.getButton(/^Ski trip, .*Just you/)).toBeVisible();
});

for (const [action, expectedText] of [
  ['done', '8 of 12'],
  ['snooze', /^Snoozed until/],
] as const) {
  test(`${action} on an item’s notification reaches the other member`, async ({ world }) => {
    const dana = await openLakeWeekend(world, 'Dana');
    await dana.getButton('Edit Download maps').click();
    await dana.pickDateOrTime('Due date', '2027-03-09');
    await dana.pickDateOrTime('Due time', '10:00');
    await dana.getButton('Save').click();
    await dana.synchronize();
    const sam = await world.openPhone('Sam');
    await sam.grantNotifications();
    const expectedNudge = expect.objectContaining({ title: 'Download maps' });
    await expect.poll(() => sam.listScheduledNudges()).toContainEqual(expectedNudge);
    await world.setClock('2027-03-09T10:01:00-05:00');

    await pressNudgeButton(sam, 'Download maps', action);

    await expect(dana.getText(expectedText)).toBeVisible();
  });
}

test('an assignment changes the counts on Family and on the list’s card', async ({ world }) => {
  const dana = await openLakeWeekend(world, 'Dana');
  const sam = await world.openPhone('Sam', '/family');
  await expect(sam.getButton('Leo, 1 overlap')).toBeVisible();
  await expect(sam.getButton('Maya, Needs a ride').first()).toBeVisible();
  await expect(sam.getButton('You, 4 to do').first()).toBeVisible();

  await dana.getButton('Assign Life jackets for two kids: Anyone').click();
  await dana.getControl('radio', /^Sam/).click();

  await expect(sam.getButton('You, 5 to do').first()).toBeVisible();
  await sam.launch('/organize?pane=lists');
  await expect(sam.getButton(/^Lake weekend, .*3 for you/)).toBeVisible();
});

test('a typed occasion survives a look at the holidays', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/lists/new');
  await phone.getField('What’s it for?').fill('Hospital stay');

  await phone.getControl('radio', 'Holiday').click();
  await phone.getControl('radio', 'Other').click();

  await expect(phone.getField('What’s it for?')).toHaveValue('Hospital stay');
});
