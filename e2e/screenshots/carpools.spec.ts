import {
  addGuests,
  chooseMenuAction,
  createPrivateEvent,
  deleteSampleSeries,
  getLeg,
  getLegButton,
  getLegPath,
} from '../support/carpools';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { captureSheet } from './captureSheet';

test('the list and its sheets', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/organize?pane=carpools');
  await captureScreen(phone.page, 'carpools');
  await phone.getButton(/Share the week/).click();
  await captureSheet(phone.page, 'carpools-week');
  await phone.getButton(/My rides/).click();
  await captureSheet(phone.page, 'carpools-feed');

  const emptyPhone = await world.openPhone('Kim', '/organize?pane=carpools');
  await captureScreen(emptyPhone.page, 'carpools-empty');
  await emptyPhone.getButton('New carpool').click();
  await captureScreen(emptyPhone.page, 'carpool-new-no-events');
});

test('a date and its sheets', async ({ world }) => {
  const phone = await world.openPhone('Dana', await getLegPath(await world.getAccount('Dana')));
  await captureScreen(phone.page, 'carpool', 1000);
  await getLegButton(phone, 'There', 'Riders').click();
  await captureSheet(phone.page, 'carpool-riders');
  await phone.getButton('More').click();
  await captureSheet(phone.page, 'carpool-menu');
  await chooseMenuAction(phone, 'End the series');
  await captureSheet(phone.page, 'carpool-end');
  await chooseMenuAction(phone, 'Delete the series');
  await captureSheet(phone.page, 'carpool-delete');
  await chooseMenuAction(phone, 'Change this date');
  await captureScreen(phone.page, 'carpool-edit-date', 1200);
  await phone.getButton('Add a guest driver').click();
  await captureSheet(phone.page, 'carpool-add-guest');
  await phone.getButton('Back').click();
  await chooseMenuAction(phone, 'Edit every date');
  await captureScreen(phone.page, 'carpool-edit', 1200);
  await phone.getButton('Back').click();
  await chooseMenuAction(phone, 'Skip this date');
  await captureScreen(phone.page, 'carpool-skip');
  await phone.getButton('Skip it').click();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(phone.page, 'carpool-skipped');
  await phone.getButton(/Invite a driver/).click();
  await captureSheet(phone.page, 'carpool-invite');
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
  await captureSheet(phone.page, 'carpool-guest-link');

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
  await captureSheet(phone.page, 'carpool-new-guest');
  await phone.getButton('Next').click();
  await captureScreen(phone.page, 'carpool-new-times');
  await phone.getButton('Create carpool').click();
  await phone.getButton(/Share out the season.*24/).click();
  await captureScreen(phone.page, 'carpool-share-out');
  await phone.getButton(/Wed, March 10.*There/).click();
  await captureSheet(phone.page, 'carpool-share-out-driver');
  await phone.getButton('Ask the drivers').click();

  const driver = await world.openPhone('Sam');
  await expect(driver.getButton(/^See the dates: /)).toBeVisible();
  await captureScreen(driver.page, 'carpool-request-card');
  await driver.getButton(/^See the dates: /).click();
  await captureScreen(driver.page, 'carpool-request');
  const requestPath = new URL(driver.page.url()).pathname;
  await driver.getButton(/^Yes to \d+ rides/).click();
  await expect(driver.getText(/^You’re driving \d+ rides/)).toBeVisible();
  await driver.launch(requestPath);
  await captureScreen(driver.page, 'carpool-request-answered');
});

test('a driver’s own leg, and a member who has not been asked', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const body = { circleId: (await getLeg(dana)).scopeId };
  const { code } = await dana.api.request('post', '/invites', { body });
  await (await world.getAccount('Kim')).api.request('post', '/invites/redeem', { body: { code } });
  const phone = await world.openPhone('Dana', await getLegPath(dana));
  await getLegButton(phone, 'There', 'I’ll drive').click();
  await expect(phone.getText('You’re driving')).toBeVisible();
  await captureScreen(phone.page, 'carpool-driving', 1200);
  await getLegButton(phone, 'There', 'Release').click();
  await captureSheet(phone.page, 'carpool-release');

  await phone.launch('/');
  await captureScreen(phone.page, 'today-driving', 1200);
});

test('past carpools, offline', async ({ world }) => {
  await world.advanceClock({ months: 4 });
  const phone = await world.openPhone('Priya', '/organize?pane=carpools');
  await phone.setConnected(false);
  await phone.getButton('Show past carpools').click();
  await captureScreen(phone.page, 'carpools-past', 1000);
});
