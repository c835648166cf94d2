import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('Today, its overlap and an event', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await captureScreen(phone.page, 'today', 1200);

  await phone.getButton(/^Take a look: Leo/).click();
  await captureScreen(phone.page, 'today-overlap-sheet');

  await phone.getButton(/^Dentist/).click();
  await captureScreen(phone.page, 'event');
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
