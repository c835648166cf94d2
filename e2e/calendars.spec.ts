import { addLinkSource, buildFeed, test } from './support/calendars';
import { expect } from './support/fixtures';

test('a link is previewed, added and shared with a partner', async ({ world, feed }) => {
  const dana = await world.openPhone('Dana', '/calendars');
  const sam = await world.openPhone('Sam');

  await dana.getButton(/^From a link/).click();
  await dana.getField('Calendar link').fill(` ${feed.url.replace('http', 'webcal')} `);
  await dana.getButton('Check link').click();
  await expect(dana.getText('Tomorrow 8:00 AM')).toBeVisible();
  await expect(dana.getField('Name')).toHaveValue('Swim team');
  await dana.getControl('radio', 'Home').click();
  await dana.getButton('Add calendar').click();

  await expect(dana.getButton('Swim team Synced just now')).toBeVisible();
  await expect(sam.getButton(/Swim practice Swim team/)).toBeVisible();
  expect(await (await world.getAccount('Sam')).listRows('calendarConnection')).toEqual([]);
});

test('a link to a web page is refused with the link to copy instead', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/calendars/link');
  const link = 'https://calendar.google.com/calendar/u/0/r/month';
  await phone.setConnected(false);

  await phone.getField('Calendar link').fill(link);
  await phone.getButton('Check link').click();

  await expect(phone.getText(/^That’s Google Calendar’s web page.*Secret address/)).toBeVisible();
  await expect(phone.getField('Calendar link')).toHaveValue(link);
});

test('the Today switch hides a shared calendar for one viewer only', async ({ world }) => {
  const sam = await world.openPhone('Sam', '/calendars');

  await sam.getControl('switch', 'Show Oak Hill School on Today').click();
  await expect(sam.getControl('switch', 'Show Oak Hill School on Today')).not.toBeChecked();
  await sam.getButton('Back').click();

  await expect(sam.getText('Piano')).toBeVisible();
  await expect(sam.getText('Early release')).toBeHidden();
  await expect((await world.openPhone('Dana')).getText('Early release')).toBeVisible();
});

test('refreshing the seeded feeds changes no event', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const listEvents = async () =>
    (await dana.listRows('event')).sort((first, second) => first.id.localeCompare(second.id));
  const seededEvents = await listEvents();
  await world.advanceClock({ days: 1 });

  const phone = await world.openPhone('Dana', '/calendars');

  await expect(phone.getButton(/^Oak Hill School Synced just now/)).toBeVisible();
  await expect(phone.getButton(/^Riverside U10 Synced just now/)).toBeVisible();
  expect(await listEvents()).toEqual(seededEvents);
});

test('a feed is fetched again on foreground only after 15 minutes', async ({ world, feed }) => {
  await addLinkSource(await world.getAccount('Kim'), 'Swim', feed.url);
  const phone = await world.openPhone('Kim');
  await expect(phone.getText('Swim practice')).toBeVisible();
  feed.body = buildFeed({ 'Swim meet': '20270310T150000Z' });

  for (const minutes of [14, 1]) {
    await world.advanceClock({ minutes });
    await phone.page.evaluate(() => window.porchlightDev.simulateForeground());
    await phone.synchronize();
    if (minutes === 14) await expect(phone.getText('Swim practice')).toBeVisible();
  }

  await expect(phone.getText('Swim meet')).toBeVisible();
  expect(feed.requestCount).toBe(2);
});

test('a paused calendar keeps its events, and catches up when resumed', async ({ world, feed }) => {
  const kim = await world.getAccount('Kim');
  await addLinkSource(kim, 'Swim', feed.url);
  const listTitles = async () => (await kim.listRows('event')).map(({ title }) => title);
  const phone = await world.openPhone('Kim', '/calendars');
  await phone.getButton('Swim Synced just now').click();
  await phone.getControl('switch', 'Pause syncing').click();
  await phone.getButton('Back').click();
  feed.body = buildFeed({ 'Swim meet': '20270310T150000Z' });

  await phone.getButton('Sync calendars').click();
  await expect(phone.getButton('Sync calendars')).toHaveAttribute('aria-busy', 'false');
  expect(await listTitles()).toEqual(['Swim practice']);

  await phone.getButton('Swim Paused').click();
  await phone.getControl('switch', 'Pause syncing').click();
  await expect.poll(listTitles).toEqual(['Swim meet']);
});

test('removing a shared calendar asks first, then takes its events from everyone', async ({
  world,
}) => {
  const dana = await world.openPhone('Dana', '/calendars');
  const sam = await world.openPhone('Sam');
  await expect(sam.getText('Early release')).toBeVisible();

  await dana.getButton(/^Oak Hill School/).click();
  await dana.getButton('Remove this calendar').click();
  await expect(dana.getSheet('Remove Oak Hill School?')).toContainText('for everyone in Home');
  await dana.getButton('Remove calendar').click();

  await expect(dana.getText('Calendars')).toBeVisible();
  await expect(dana.getButton(/^Oak Hill School/)).toBeHidden();
  await expect(sam.getText('Early release')).toBeHidden();
});

test('a device calendar moves to a new phone and keeps its event ids', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const listEventIds = async () => (await dana.listRows('event')).map(({ id }) => id).sort();
  const seededIds = await listEventIds();
  const phone = await world.openPhone('Dana', '/calendars');

  await phone.getButton(/^Work Other phone/).click();
  await phone.getButton(/^Reconnect/).click();
  await phone.getButton('Continue').click();
  await phone.getButton('Reconnect').click();

  await expect(phone.getText('On this phone · synced just now')).toBeVisible();
  const findWorkDigest = async () =>
    (await dana.listRows('calendarConnection')).find(({ url }) => !url)?.occurrenceDigest;
  await expect.poll(findWorkDigest).toEqual(expect.any(String));
  expect(await listEventIds()).toEqual(seededIds);
});
