import { subHours } from 'date-fns';

import { getLeg, getLegCard } from '../support/carpools';
import { expect, test } from '../support/fixtures';

test('a claimed leg is confirmed 24 hours ahead, and both parties are notified', async ({
  world,
}) => {
  const leg = await getLeg(await world.getAccount('Dana'), 1);
  await world.setClock(subHours(leg.departAt, 30));
  const guardian = await world.openPhone('Dana', `/legs/${leg.id}`);
  const driver = await world.openPhone('Priya', `/legs/${leg.id}`);
  await guardian.grantNotifications();
  await driver.grantNotifications();
  await expect(getLegCard(guardian, 'Home')).toContainText('Claimed');
  await expect(getLegCard(guardian, 'Home')).toContainText('Confirms by itself today at 5:45 PM');

  await world.advanceClock({ hours: 6 });

  for (const [phone, driverText] of [
    [guardian, 'Priya is driving'],
    [driver, 'you’re driving'],
  ] as const) {
    await expect(getLegCard(phone, 'Home')).toContainText('Confirmed');
    await expect
      .poll(async () => (await phone.listDeliveredNudges()).map(({ body }) => body))
      .toContainEqual(
        expect.stringMatching(new RegExp(`^Confirmed.*${driverText} Maya and Jonah`)),
      );
  }
});
