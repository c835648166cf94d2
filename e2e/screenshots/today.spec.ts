import { addLinkSource } from '../support/calendars';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { captureSheet } from './captureSheet';
import { addLongEvents } from './longContent';

test('Today, its overlap and an event', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await captureScreen(phone.page, 'today', 1200);

  await phone.getButton(/^Take a look: Leo/).click();
  await captureScreen(phone.page, 'today-overlap-sheet');

  await phone.getButton(/^Dentist/).click();
  await captureScreen(phone.page, 'event');

  await phone.launch();
  await phone.getButton(/Soccer practice.*Riverside U10/).click();
  await captureScreen(phone.page, 'event-with-carpool');

  await phone.launch();
  await phone.getButton(/Piano/).click();
  await phone.getButton(/^Who’s going/).click();
  await captureSheet(phone.page, 'event-people');
  await phone.getButton(/Every week/).click();
  await phone.pickDateOrTime('Until', '2027-06-15');
  await captureScreen(phone.page, 'event-repeat-end');
});

test('Today for a guardian from another family', async ({ world }) => {
  const phone = await world.openPhone('Priya');
  await captureScreen(phone.page, 'today-guardian');
});

test('Today on the first run', async ({ world }) => {
  const phone = await world.openPhone('Kim');
  await captureScreen(phone.page, 'today-first-run');
});

test('Today all clear and offline', async ({ world }) => {
  const phone = await world.openPhone('Noor');
  await phone.setConnected(false);
  await expect(phone.getText('Offline.')).toBeVisible();
  await captureScreen(phone.page, 'today-offline');
});

test('the month', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/calendar?date=2027-03-11');
  await captureScreen(phone.page, 'month');
});

test('the empty month', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/calendar');
  await captureScreen(phone.page, 'month-empty');
});

test('a missing record', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/events/missing');
  await captureScreen(phone.page, 'missing-record');
});

test('a full day with long names and a failing calendar', async ({ world }) => {
  const kim = await world.getAccount('Kim');
  await addLongEvents(kim);
  await addLinkSource(kim, 'Swim team', `${world.server.url}/dev/feeds/failures/not-found.ics`);
  const phone = await world.openPhone('Kim');
  await expect(phone.getButton('See why')).toBeVisible();
  await captureScreen(phone.page, 'today-full', 1200);

  await phone.launch('/calendar');
  await captureScreen(phone.page, 'month-full');
  await phone.getButton(/, part 2 /).click();
  await captureScreen(phone.page, 'event-long', 1200);
  await phone.getButton(/Saint Bartholomew.*Only you/).click();
  await captureScreen(phone.page, 'calendar-source-long');
  await phone.launch('/calendars');
  await phone.setConnected(false);
  await captureScreen(phone.page, 'calendars-offline');
});
