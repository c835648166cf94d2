import { createPrivateEvent } from './support/carpools';
import { expect, test } from './support/fixtures';

const OVERLAP_BUTTON = /^Take a look: Leo has two things/;

test('“It’s fine” dismisses an overlap on the user’s other phone too', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  const otherPhone = await world.openPhone('Dana');
  await expect(otherPhone.getButton(OVERLAP_BUTTON)).toBeVisible();

  await phone.getButton(OVERLAP_BUTTON).click();
  await phone.getButton('It’s fine').click();

  await expect(phone.getButton(OVERLAP_BUTTON)).toBeHidden();
  await expect(otherPhone.getButton(OVERLAP_BUTTON)).toBeHidden();
});

test('Undo brings a dismissed overlap back', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await phone.getButton(OVERLAP_BUTTON).click();
  await phone.getButton('It’s fine').click();
  await expect(phone.getButton(OVERLAP_BUTTON)).toBeHidden();

  await phone.getButton('Undo').click();

  await expect(phone.getButton(OVERLAP_BUTTON)).toBeVisible();
});

test('an event opens its detail', async ({ world }) => {
  const phone = await world.openPhone('Dana');

  await phone.getButton(/Soccer practice.*Riverside U10/).click();

  await expect(phone.getText('Tomorrow 4:30 PM – 5:30 PM')).toBeVisible();
  await expect(phone.getText('Riverside Field')).toBeVisible();
});

test('Today moves on after midnight', async ({ world }) => {
  const phone = await world.openPhone('Dana');

  await world.advanceClock({ days: 1 });

  await expect(phone.getText('Wednesday, March 10')).toBeVisible();
  await expect(phone.getText('Chess club')).toBeVisible();
});

test('a restart with the server stopped shows the cached day', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await phone.synchronize();

  await world.server.kill();
  await phone.launch();

  await expect(phone.getText('Early release')).toBeVisible();
  await expect(phone.getButton(OVERLAP_BUTTON)).toBeVisible();
  await expect(phone.getText(/^Offline\. Synced 9:4\d AM$/)).toBeVisible();
});

test('the offline banner goes when the server is back', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await world.server.kill();
  await expect(phone.getText('Offline.')).toBeVisible();

  await world.server.start();

  await expect(phone.getText('Offline.')).toBeHidden({ timeout: 60_000 });
});

test('an event with a carpool says who drives', async ({ world }) => {
  const phone = await world.openPhone('Dana');

  await expect(phone.getButton(/Soccer practice.*No driver there yet · Priya home/)).toBeVisible();
});

test('a circle is still offered once a calendar exists', async ({ world }) => {
  const kim = await world.getAccount('Kim');
  await createPrivateEvent(kim, 'Haircut', '2027-03-09T21:00:00Z', '2027-03-09T22:00:00Z');

  const phone = await world.openPhone('Kim');

  await expect(phone.getButton(/Create a circle/)).toBeVisible();
  await expect(phone.getButton(/Add your first calendar/)).toBeHidden();
});

test('a guardian without the event sees their rider’s leg', async ({ world }) => {
  const phone = await world.openPhone('Priya');

  await expect(phone.getButton(/4:10 PM Ride to Soccer practice.*No driver yet/)).toBeVisible();
});

test('the user’s own drive is left out of who else drives', async ({ world }) => {
  const phone = await world.openPhone('Dana');

  await phone.getButton(/^I’ll drive: /).click();

  await expect(phone.getButton(/Leave 4:10 PM\W+Priya home\W+You drive/)).toBeVisible();
});
