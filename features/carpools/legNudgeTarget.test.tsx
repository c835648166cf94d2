import { addMinutes } from 'date-fns';

import type { Row } from '@/lib/sync/entities';
import type { LocalNudge } from '@/services/push/PushService';
import { createOfflineSession } from '@/test-support/createOfflineSession';
import { NOW, USER_ID } from '@/test-support/factories';

import { legNudgeTarget } from './legNudgeTarget';
import { buildClaimedFields, buildRide } from './testSupport/buildRide';

const NUDGE = { fireAt: NOW.toISOString() } as LocalNudge;

async function pressDrive(pressCount: number, nudges: Partial<Row<'nudge'>>[] = []) {
  const { carpool, leg } = buildRide(30);
  const { session } = await createOfflineSession({
    carpool: [carpool],
    leg: [leg],
    nudge: nudges as Row<'nudge'>[],
  });
  for (let index = 0; index < pressCount; index++) {
    const row = session.sync.getTable('leg').get(leg.id)!;
    await legNudgeTarget.handleAction('drive', row, { session, now: NOW, nudge: NUDGE });
  }
  return session.sync.status.getState().pendingEntries;
}

test('a redelivered press claims once', async () => {
  expect(await pressDrive(2)).toHaveLength(1);
});

test('a press does not claim a leg that moved after the notification', async () => {
  const fireAt = addMinutes(NOW, 5).toISOString();
  expect(
    await pressDrive(1, [{ id: 'notice', targetId: 'leg-30', kind: 'moved', fireAt }]),
  ).toEqual([]);
});

test('the local reminder of a shuttle omits its title', async () => {
  const { carpool, leg } = buildRide(30, buildClaimedFields(USER_ID), {
    kind: 'shuttle',
    title: 'Oncology',
  });
  const { session } = await createOfflineSession({ carpool: [carpool], leg: [leg] });
  expect(legNudgeTarget.getLocalNudge(leg, session)).toMatchObject({ title: 'Your drive' });
});
