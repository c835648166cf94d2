import {
  chooseMenuAction,
  getLeg,
  getLegCard,
  getLegPath,
  listLegs,
  readShareState,
} from './support/carpools';
import { expect, test } from './support/fixtures';

test('a carpool is created offline with its event, circle and rider made on the way', async ({
  world,
}) => {
  const phone = await world.openPhone('Kim', '/organize?pane=carpools');
  await phone.setConnected(false);

  await phone.getButton('New carpool').click();
  await phone.getButton(/Make a new event/).click();
  await phone.getField('Title').fill('Swim meet');
  await phone.pickDateOrTime('Start date', '2027-03-13');
  await phone.getButton('Add event').click();
  await phone.getButton('Next').click();
  await phone.getButton('New circle').click();
  await phone.getSheet('New circle').getByRole('textbox').fill('Swim parents');
  await phone.getButton('Create circle').click();
  await phone.getButton('Next').click();
  await expect(phone.getText('Choose at least one rider.')).toBeVisible();
  await phone.getButton('Add a rider').click();
  await phone.getField('Their name').fill('Ada');
  await phone.getButton('Add person').click();
  await phone.getButton('Next').click();
  await phone.getControl('radio', 'There').click();
  await phone.getField('Pickup spot').fill('  Side door ');
  await expect(phone.getText('On Sat, March 13, Ada leaves at 9:40 AM.')).toBeVisible();
  await phone.getButton('Create carpool').click();
  await expect(getLegCard(phone, 'There')).toContainText('Leave 9:40 AM');

  await phone.setConnected(true);
  const kim = await world.getAccount('Kim');
  await expect
    .poll(() => listLegs(kim))
    .toMatchObject([{ direction: 'to', pickupText: 'Side door', status: 'open' }]);
});

test('a changed date keeps its values when the series is edited', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const phone = await world.openPhone('Dana', await getLegPath(dana));

  await chooseMenuAction(phone, 'Change this date');
  await phone.pickDateOrTime('Leave', '15:55');
  await phone.getButton('Save').click();
  await chooseMenuAction(phone, 'Edit every date');
  await phone.pickDateOrTime('Leave', '16:00');
  await phone.getButton('Save').click();

  await expect(getLegCard(phone, 'There')).toContainText('Leave 3:55 PM');
  await phone.getButton(/Wed, March 17/).click();
  await expect(getLegCard(phone, 'There')).toContainText('Leave 4:00 PM');
});

test('one date is skipped and brought back', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const countCancelled = async () =>
    (await listLegs(dana)).filter(({ status }) => status === 'cancelled').length;
  const phone = await world.openPhone('Dana', await getLegPath(dana));

  await chooseMenuAction(phone, 'Skip this date');
  await phone.getButton('Skip it').click();
  await expect(getLegCard(phone, 'Home')).toContainText('Cancelled');
  await expect.poll(countCancelled).toBe(2);

  await phone.getButton('Bring it back').click();
  await expect(getLegCard(phone, 'Home')).toContainText('Driver needed');
  await expect.poll(countCancelled).toBe(0);
});

test('a series ends after the chosen date', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const phone = await world.openPhone('Dana', await getLegPath(dana, 2));

  await chooseMenuAction(phone, 'End the series');
  await phone.getSheet('End the series?').getByRole('button', { name: 'End the series' }).click();

  await expect(phone.getText('Next weeks')).toBeHidden();
  await expect.poll(() => listLegs(dana)).toHaveLength(4);
});

test('deleting a series returns to the list and can be undone', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/organize?pane=carpools');
  await phone.getButton(/Soccer practice/).click();
  await phone.getButton(/Wed, March 17/).click();

  await chooseMenuAction(phone, 'Delete the series');
  await phone.getButton('Delete every date').click();
  await expect(phone.getText('Share the driving')).toBeVisible();

  await phone.getButton('Undo').click();
  await expect(phone.getButton(/Soccer practice/)).toHaveCount(1);
});

test('a week is shared as text', async ({ world }) => {
  const phone = await world.openPhone('Priya', '/organize?pane=carpools');

  await phone.getButton(/Share the week/).click();
  await phone.getButton('Share').click();

  expect((await readShareState(phone)).sharedTexts).toEqual([
    [
      'Rides, March 9 – March 15',
      '',
      'Wed, March 10 · Soccer practice',
      'There 4:10 PM: driver needed for Maya and Jonah (Oak Hill School, front gate)',
      'Home 5:45 PM: Priya drives Maya and Jonah (North parking lot)',
    ].join('\n'),
  ]);
});

test('the "My rides" feed lists the user’s drives until it is revoked', async ({
  world,
  request,
}) => {
  const leg = await getLeg(await world.getAccount('Priya'), 1);
  const phone = await world.openPhone('Priya', '/organize?pane=carpools');

  await phone.getButton(/My rides/).click();
  await phone.getButton('Copy my link').click();
  await expect(phone.getText(/^Link copied/)).toBeVisible();
  const url = (await readShareState(phone)).clipboardText!;
  expect(await (await request.get(url)).text()).toContain(`UID:${leg.id}@rides.porchlight`);

  await phone.getButton('Turn off link').click();
  await phone.getButton('Turn it off').click();
  await expect(phone.getText('The link is turned off.')).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});
