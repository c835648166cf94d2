import {
  addGuests,
  chooseMenuAction,
  createPrivateEvent,
  deleteSampleSeries,
  getLegButton,
  getLegPath,
} from '../support/carpools';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureScreen } from './captureScreen';

async function captureSheet(phone: Phone, name: string): Promise<void> {
  await captureScreen(phone.page, name);
  await phone.page.mouse.click(195, 8);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

test('the list and its sheets', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/organize?pane=carpools');
  await captureScreen(phone.page, 'carpools');
  await phone.getButton(/Share the week/).click();
  await captureSheet(phone, 'carpools-week');
  await phone.getButton(/My rides/).click();
  await captureSheet(phone, 'carpools-feed');

  const emptyPhone = await world.openPhone('Kim', '/organize?pane=carpools');
  await captureScreen(emptyPhone.page, 'carpools-empty');
  await emptyPhone.getButton('New carpool').click();
  await captureScreen(emptyPhone.page, 'carpool-new-no-events');
});

test('a date and its sheets', async ({ world }) => {
  const phone = await world.openPhone('Dana', await getLegPath(await world.getAccount('Dana')));
  await captureScreen(phone.page, 'carpool', 1000);
  await getLegButton(phone, 'There', 'Riders').click();
  await captureSheet(phone, 'carpool-riders');
  await phone.getButton('More').click();
  await captureSheet(phone, 'carpool-menu');
  await chooseMenuAction(phone, 'End the series');
  await captureSheet(phone, 'carpool-end');
  await chooseMenuAction(phone, 'Edit every date');
  await captureScreen(phone.page, 'carpool-edit', 1200);
  await phone.getButton('Back').click();
  await chooseMenuAction(phone, 'Skip this date');
  await phone.getButton('Skip it').click();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(phone.page, 'carpool-skipped');
});

test('guests, a conflict and a pending claim', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  await addGuests(dana, 'Rosa Maria Fernandez-Whitaker');
  await createPrivateEvent(
    dana,
    'Haircut',
    '2027-03-10T16:00:00-05:00',
    '2027-03-10T16:30:00-05:00',
  );
  const phone = await world.openPhone('Dana', await getLegPath(dana));
  await phone.getButton(/^Rosa.*link$/).click();
  await captureSheet(phone, 'carpool-guest-link');

  await phone.setConnected(false);
  await getLegButton(phone, 'There', 'I’ll drive').click();
  await captureScreen(phone.page, 'carpool-busy');
  await phone.getButton('Drive anyway').click();
  await phone.getButton('Show other answers').click();
  await captureScreen(phone.page, 'carpool-pending', 1400);
});

test('creating and sharing out a series', async ({ world }) => {
  await deleteSampleSeries(await world.getAccount('Dana'));
  const phone = await world.openPhone('Dana', '/carpools/new');
  await captureScreen(phone.page, 'carpool-new-event');
  await phone.getButton(/Soccer practice/).click();
  await phone.getControl('radio', /Every time/).click();
  await captureScreen(phone.page, 'carpool-new-repeat');
  await phone.getButton('Next').click();
  await phone.getControl('radio', 'Soccer families').click();
  await captureScreen(phone.page, 'carpool-new-people');
  await phone.getButton('Add a guest driver').click();
  await captureSheet(phone, 'carpool-new-guest');
  await phone.getButton('Next').click();
  await captureScreen(phone.page, 'carpool-new-times');
  await phone.getButton('Create carpool').click();
  await phone.getButton(/Share out the season.*24/).click();
  await captureScreen(phone.page, 'carpool-share-out');
  await phone.getButton(/Wed, March 10.*There/).click();
  await captureSheet(phone, 'carpool-share-out-driver');
  await phone.getButton('Ask the drivers').click();

  const driver = await world.openPhone('Sam');
  await expect(driver.getButton('See the dates')).toBeVisible();
  await captureScreen(driver.page, 'carpool-request-card');
  await driver.getButton('See the dates').click();
  await captureScreen(driver.page, 'carpool-request');
});
