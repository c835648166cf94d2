import { addLinkSource, buildFeed, test } from './support/calendars';
import { expect } from './support/fixtures';

const EXPECTED_CAUSES = {
  'access-denied': /won’t let us in/,
  'not-found': /There’s no calendar at this link/,
  'client-error': /turned down the request/,
  'server-error': /is having trouble/,
  'empty-body': /an empty file/,
  'html-page': /opens a web page instead/,
  'not-a-calendar': /a file that isn’t a calendar/,
  truncated: /Only part of this calendar arrived/,
  'too-many-occurrences': /limit of 5,000 events/,
  'too-large': /limit of 10 MB/,
  timeout: /took too long to answer/,
};

test('each kind of failed fetch names its cause, and holds up no other source', async ({
  world,
  feed,
}) => {
  test.slow();
  const kim = await world.getAccount('Kim');
  for (const kind of Object.keys(EXPECTED_CAUSES)) {
    await addLinkSource(kim, kind, `${world.server.url}/dev/feeds/failures/${kind}.ics`);
  }
  // The dev server speaks no TLS, so this handshake fails.
  await addLinkSource(kim, 'unreachable', world.server.url.replace('http', 'https'));
  await addLinkSource(kim, 'Swim', feed.url);

  const phone = await world.openPhone('Kim', '/calendars');

  await expect(phone.getButton('Swim Synced just now')).toBeVisible();
  await expect(phone.getButton('timeout Syncing')).toBeVisible();
  const expectedCauses = { unreachable: /can’t be reached/, ...EXPECTED_CAUSES };
  for (const [kind, expectedCause] of Object.entries(expectedCauses)) {
    const card = phone.page.getByRole('group', { name: kind, exact: true });
    await expect(card).toContainText(expectedCause, { timeout: 45_000 });
  }
});

test('a failed calendar keeps its events, shows on Today, and is reconnected', async ({
  world,
  feed,
}) => {
  await addLinkSource(await world.getAccount('Kim'), 'Swim', feed.url);
  const phone = await world.openPhone('Kim');
  await expect(phone.getText('Swim practice')).toBeVisible();

  feed.status = 404;
  await phone.getButton('Refresh calendars').click();
  await expect(phone.getText('Swim isn’t syncing.')).toBeVisible();
  await expect(phone.getText('Swim practice')).toBeVisible();

  await phone.getButton('See why').click();
  await phone.getButton('Reconnect Swim').click();
  await phone.getField('Calendar link').fill(`${world.server.url}/dev/feeds/soccer.ics`);
  await phone.getButton('Check link').click();
  await phone.getButton('Reconnect').click();
  await phone.getButton('Back').click();

  await expect(phone.getText('Soccer practice')).toBeVisible();
  await expect(phone.getText('Swim isn’t syncing.')).toBeHidden();
});

test('being offline is not a source error', async ({ world, feed }) => {
  await addLinkSource(await world.getAccount('Kim'), 'Swim', feed.url);
  const phone = await world.openPhone('Kim', '/calendars');
  await expect(phone.getButton('Swim Synced just now')).toBeVisible();
  await phone.setConnected(false);
  feed.status = 503;

  await phone.getButton('Sync calendars').click();
  await expect(phone.getText(/^Offline/).first()).toBeVisible();
  await phone.setConnected(true);
  await phone.synchronize();

  await expect(phone.getButton('Swim Synced just now')).toBeVisible();
});

test('a revoked permission names its cause, and leads to system settings', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/calendars');
  await phone.getButton(/^From this phone/).click();
  await phone.getButton('Continue').click();
  await phone.getControl('checkbox', /^Work/).click();
  await phone.getButton('Add 1 calendar').click();
  await expect(phone.getText('On this phone · synced just now')).toBeVisible();

  await phone.page.evaluate(() =>
    window.porchlightDev.services.deviceCalendar.store.setState({ permission: 'denied' }),
  );
  await phone.getButton('Sync calendars').click();

  await expect(phone.getText(/isn’t allowed to read the phone’s calendars/)).toBeVisible();
  await phone.getButton('Reconnect Work').click();
  await expect(phone.getButton('Open settings')).toBeVisible();
});

test('events that exceed the upload limit name it', async ({ world, feed }) => {
  const titles = Array.from({ length: 4000 }, (_, index) => `${index} ${'練'.repeat(190)}`);
  feed.body = buildFeed(Object.fromEntries(titles.map((title) => [title, '20270310T130000Z'])));
  await addLinkSource(await world.getAccount('Kim'), 'Swim team', feed.url);

  const phone = await world.openPhone('Kim', '/calendars');

  await expect(phone.getText(/more than the limit of 4 MB/)).toBeVisible();
});
