import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('sources', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const sources = await dana.listRows('calendarSource');
  const soccerId = sources.find(({ label }) => label === 'Riverside U10')?.id;
  const url = `${world.server.url}/dev/feeds/failures/html-page.ics`;
  await dana.mutate('calendarConnection', 'update', { url }, soccerId);
  const phone = await world.openPhone('Dana', '/calendars');
  await phone.page.evaluate(() => window.porchlightDev.adoptDeviceCalendars());
  await phone.getButton('Sync calendars').click();
  await expect(phone.getButton('Reconnect Riverside U10')).toBeVisible();
  await captureScreen(phone.page, 'calendars');

  await phone.getButton('Remove Riverside U10').click();
  await captureScreen(phone.page, 'calendar-remove');
  await phone.getButton('Keep it').click();

  await phone.getButton('Reconnect Riverside U10').click();
  await phone.getButton('Check link').click();
  await expect(phone.getText(/Look on that page/)).toBeVisible();
  await captureScreen(phone.page, 'calendar-reconnect-link-error');
  await phone.getField('Calendar link').fill(`${world.server.url}/dev/feeds/soccer.ics`);
  await phone.getButton('Check link').click();
  await expect(phone.getText('Soccer practice').first()).toBeVisible();
  await captureScreen(phone.page, 'calendar-reconnect-link');

  await phone.launch('/calendars');
  await phone.getButton(/^Oak Hill School/).click();
  await captureScreen(phone.page, 'calendar-source');
  await phone.getButton('Name and color').click();
  await captureScreen(phone.page, 'calendar-edit');

  await phone.launch('/calendars');
  await phone.getButton(/^Work/).click();
  await phone.getButton(/^Reconnect/).click();
  await captureScreen(phone.page, 'calendar-reconnect-device');

  const sam = await world.openPhone('Sam', `/calendars/${soccerId}`);
  await captureScreen(sam.page, 'calendar-source-member');
});

test('adding a calendar', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/calendars');
  await captureScreen(phone.page, 'calendars-empty');

  await phone.getButton(/^From a link/).click();
  await captureScreen(phone.page, 'calendar-link');
  await phone.getField('Calendar link').fill(`${world.server.url}/dev/feeds/school.ics`);
  await phone.getButton('Check link').click();
  await expect(phone.getText('Chess club')).toBeVisible();
  await captureScreen(phone.page, 'calendar-link-preview', 1100);

  await phone.launch('/calendars/device');
  await captureScreen(phone.page, 'calendar-device-permission');
  await phone.getButton('Continue').click();
  await phone.getControl('checkbox', /^Work/).click();
  await captureScreen(phone.page, 'calendar-device');

  await phone.page.evaluate(() => {
    window.porchlightDev.services.deviceCalendar.store.setState({ permission: 'denied' });
    window.porchlightDev.simulateForeground();
  });
  await captureScreen(phone.page, 'calendar-device-denied');
});

test('the event form', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/events/new?date=2027-03-13');
  await phone.getField('Title').fill('Swim lesson');
  await phone.getControl('radio', 'Every week').click();
  await captureScreen(phone.page, 'event-new', 1100);
  await phone.getField('Title').clear();
  await phone.pickDateOrTime('End time', '08:00');
  await phone.getButton('Add event').click();
  await captureScreen(phone.page, 'event-new-errors');

  const events = await (await world.getAccount('Dana')).listRows('event');
  await phone.launch(`/events/${events.find(({ title }) => title === 'Piano')?.id}/edit`);
  await captureScreen(phone.page, 'event-edit');
  await phone.getButton('Delete event').click();
  await captureScreen(phone.page, 'event-delete-series');
});
