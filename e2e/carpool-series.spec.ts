import { randomUUID } from 'node:crypto';

import { createPrivateEvent, deleteSampleSeries, listLegs, getLeg } from './support/carpools';
import { expect, test } from './support/fixtures';

const MAX_TAP_COUNT = 12;

test('a twelve-week series is set up and shared out in at most 12 taps', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const phone = await world.openPhone('Dana', `/events/${await deleteSampleSeries(dana)}`);
  let tapCount = 0;
  await phone.page.exposeFunction('countTap', () => tapCount++);
  await phone.page.evaluate('document.addEventListener("pointerdown", () => countTap(), true)');

  await phone.getButton(/Start a carpool/).click();
  await phone.getControl('radio', /Every time/).click();
  await phone.getButton('Next').click();
  await phone.getControl('radio', 'Soccer families').click();
  await phone.getControl('group', 'Who rides').getByRole('checkbox', { name: 'Jonah' }).click();
  await phone.getButton('Next').click();
  await expect(
    phone.getText(
      'Every Wednesday through May 26, Maya and Jonah leave at 4:10 PM and head home at 5:30 PM. That’s 24 rides. We’ll ask Sam and Priya.',
    ),
  ).toBeVisible();
  await phone.getButton('Create carpool').click();
  await phone.getButton(/Share out the season.*24 open rides/).click();
  await phone.getButton('Ask the drivers').click();

  await expect
    .poll(async () => (await listLegs(dana)).filter((leg) => leg.requestedDriverId))
    .toHaveLength(16);
  const driverIds = (await listLegs(dana)).flatMap((leg) => leg.driverId ?? []);
  expect(driverIds).toEqual(Array(8).fill(dana.userId));
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('each driver answers once for all of their dates', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const sam = await world.getAccount('Sam');
  const priya = await world.getAccount('Priya');
  const legs = (await listLegs(dana)).slice(6, 12);
  const seriesId = (await dana.listRows('carpoolSeries'))[0]!.id;
  const assignments = legs.map(({ id }, index) => ({
    legId: id,
    driverId: (index < 3 ? sam : priya).userId,
  }));
  await dana.api.request('post', '/carpool-series/{series_id}/share-out', {
    path: { series_id: seriesId },
    body: { assignments },
    idempotencyKey: randomUUID(),
  });
  await createPrivateEvent(
    sam,
    'Haircut',
    '2027-03-31T16:00:00-04:00',
    '2027-03-31T16:30:00-04:00',
  );

  const freeDriver = await world.openPhone('Priya');
  await freeDriver.getButton(/^Yes to all: /).click();
  await expect(freeDriver.getText('You’re driving 3 rides. Thank you.')).toBeVisible();

  const busyDriver = await world.openPhone('Sam');
  await busyDriver.getButton(/^See the dates: /).click();
  await expect(busyDriver.getText('There 4:10 PM · you have Haircut')).toBeVisible();
  await busyDriver.getButton('Yes to 2 rides').click();
  await expect(busyDriver.getText('You’re driving 2 rides. Thank you.')).toBeVisible();

  const answeredLegs = (await listLegs(dana)).slice(6, 12);
  expect(answeredLegs.map(({ driverId }) => driverId)).toEqual([
    null,
    ...assignments.slice(1).map(({ driverId }) => driverId),
  ]);
  expect(answeredLegs[0]!.responses[sam.userId]).toBe('declined');
});

test('a member who joined after the series began is asked with one tap', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const { id: legId, scopeId: circleId } = await getLeg(dana);
  const { code } = await dana.api.request('post', '/invites', { body: { circleId } });
  const kim = await world.getAccount('Kim');
  await kim.api.request('post', '/invites/redeem', { body: { code } });
  const organizer = await world.openPhone('Dana', `/legs/${legId}`);

  await organizer.getButton('Ask Kim to drive').click();

  await expect(organizer.getButton('Ask Kim to drive')).toBeHidden();
  const driver = await world.openPhone('Kim');
  await expect(driver.getButton(/^I’ll drive: Soccer practice/)).toBeVisible();
});
