import {
  addGuests,
  createPrivateEvent,
  getLeg,
  getLegButton,
  getLegCard,
  getLegPath,
} from './support/carpools';
import { expect, test } from './support/fixtures';

test('of two offline claims one wins, and the other is told who is driving', async ({ world }) => {
  const path = await getLegPath(await world.getAccount('Dana'));
  const winner = await world.openPhone('Sam', path);
  const loser = await world.openPhone('Dana', path);
  for (const phone of [loser, winner]) {
    await phone.setConnected(false);
    await getLegButton(phone, 'There', 'I’ll drive').click();
    await expect(getLegCard(phone, 'There')).toContainText('Pending');
    await expect(getLegCard(phone, 'There')).not.toContainText(/Claimed|driving/);
  }

  await winner.setConnected(true);
  await expect(getLegCard(winner, 'There')).toContainText('You’re driving');
  await loser.setConnected(true);

  await expect(loser.getText('Sam is already driving this one.')).toBeVisible();
  await loser.getButton('OK').click();
  await expect(getLegCard(loser, 'There')).toContainText('Sam is driving');
});

test('with five candidates and one decline, the leg is open and four are unanswered', async ({
  world,
}) => {
  const dana = await world.getAccount('Dana');
  await addGuests(dana, 'Rosa', 'Walt');
  const phone = await world.openPhone('Dana', await getLegPath(dana));

  const card = getLegCard(phone, 'There');
  await expect(card).toContainText('Driver needed');
  await expect(card).toContainText(/Priya\s*Can’t this time/);
  await expect(card.getByText(/hasn’t answered yet/i)).toHaveCount(3);
  await expect(card.getByText(/(Up to you|Your turn) · calendar is free/)).toBeVisible();
});

test('a busy driver is warned, can drive anyway, and can release the leg', async ({ world }) => {
  const sam = await world.getAccount('Sam');
  await createPrivateEvent(
    sam,
    'Haircut',
    '2027-03-10T16:00:00-05:00',
    '2027-03-10T16:30:00-05:00',
  );
  const phone = await world.openPhone('Sam', await getLegPath(sam));

  await getLegButton(phone, 'There', 'I’ll drive').click();
  await expect(phone.getSheet('You have something then')).toContainText('Haircut');
  await phone.getButton('Drive anyway').click();
  await expect(getLegCard(phone, 'There')).toContainText('You’re driving');

  await phone.getButton(/^Release: /).click();
  await phone.getButton('Release the ride').click();
  await expect(getLegCard(phone, 'There')).toContainText('Driver needed');
  await expect.poll(async () => (await getLeg(sam)).status).toBe('open');
});

test('a decline can be undone', async ({ world }) => {
  const sam = await world.getAccount('Sam');
  const getResponse = async () => (await getLeg(sam)).responses[sam.userId];
  const phone = await world.openPhone('Sam');

  await phone.getButton(/^Can’t this time: /).click();
  await expect(phone.getButton(/^I’ll drive: /)).toBeHidden();
  await expect.poll(getResponse).toBe('declined');
  await phone.getButton('Undo').click();

  await expect(phone.getButton(/^I’ll drive: /)).toBeVisible();
  await expect.poll(getResponse).toBe('unanswered');
});

test('a nudged candidate claims from the notification', async ({ world }) => {
  const organizer = await world.openPhone('Dana', await getLegPath(await world.getAccount('Dana')));
  const candidate = await world.openPhone('Sam');
  await candidate.grantNotifications();

  await organizer.getButton(/^Nudge Sam: /).click();
  await expect(organizer.getButton(/^Nudge Sam: /)).toBeHidden();
  const findNudge = async () =>
    (await candidate.listDeliveredNudges()).find(({ category }) => category === 'drive');
  await expect.poll(findNudge).toBeDefined();
  await candidate.page.evaluate(
    (id) => window.porchlightDev.services.push.respond(id, 'drive'),
    (await findNudge())!.id,
  );

  await expect(getLegCard(candidate, 'There')).toContainText('You’re driving');
  await expect(getLegCard(organizer, 'There')).toContainText('Sam is driving');
});

test('a guardian takes their own rider off one leg', async ({ world }) => {
  const priya = await world.getAccount('Priya');
  const phone = await world.openPhone('Priya', await getLegPath(priya));

  await getLegButton(phone, 'There', 'Riders').click();
  await phone.getControl('switch', 'Jonah is riding').click();
  await expect(phone.getControl('switch', 'Maya is riding')).toBeHidden();
  await phone.getButton('Done').click();

  await expect(getLegCard(phone, 'There')).toContainText('Without Jonah');
  await expect.poll(async () => (await getLeg(priya, 0)).riderIds).toHaveLength(1);
  expect((await getLeg(priya, 1)).riderIds).toHaveLength(2);
});
