import type { NudgeAction } from '@/services/push/PushService';

import { getLeg, getLegCard } from './support/carpools';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** Just under 24 hours before the sample's open leg, when its candidates are nudged. */
const NUDGE_TIME = '2027-03-09T16:11:00-05:00';

async function respondToDriveNudge(phone: Phone, action: NudgeAction): Promise<void> {
  const findNudge = async () =>
    (await phone.listDeliveredNudges()).findLast(({ category }) => category === 'drive');
  await expect.poll(findNudge).toBeDefined();
  await phone.page.evaluate(
    ({ id, action }) => window.porchlightDev.services.push.respond(id, action),
    { id: (await findNudge())!.id, action },
  );
}

test('“I’ll drive” on a notification claims the leg', async ({ world }) => {
  const phone = await world.openPhone('Sam');
  await phone.grantNotifications();
  await world.setClock(NUDGE_TIME);

  await respondToDriveNudge(phone, 'drive');

  await expect(getLegCard(phone, 'There')).toContainText('You’re driving');
  const sam = await world.getAccount('Sam');
  expect(await getLeg(sam)).toMatchObject({ status: 'confirmed', driverId: sam.userId });
});

test('tapping a notification opens the leg without claiming it', async ({ world }) => {
  const phone = await world.openPhone('Sam');
  await phone.grantNotifications();
  await world.setClock(NUDGE_TIME);

  await respondToDriveNudge(phone, 'open');

  await expect(getLegCard(phone, 'There')).toContainText('Driver needed');
  await phone.synchronize();
  expect(await getLeg(await world.getAccount('Sam'))).toMatchObject({ driverId: null });
});
