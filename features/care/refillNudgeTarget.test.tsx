import { buildPaidProfile } from '@/features/plans/testSupport/factories';
import { createOfflineSession } from '@/test-support/createOfflineSession';
import { buildProfile } from '@/test-support/factories';

import { refillNudgeTarget } from './refillNudgeTarget';
import type { Refill } from './refills/refill';
import { buildRefill, RUTH } from './testSupport/factories';

const FIRE_TIME = new Date('2027-03-13T09:00');

/** Returns the refill as it is after Done was pressed on a notification from `FIRE_TIME`. */
async function pressDone(refill: Refill, profile = buildPaidProfile()) {
  const { session } = await createOfflineSession({ user: [profile], medicationRefill: [refill] });
  const nudge = {
    id: 'nudge',
    fireAt: FIRE_TIME.toISOString(),
    title: '',
    body: '',
    category: 'done_or_snooze',
    data: {},
  } as const;
  await refillNudgeTarget.handleAction('done', refill, { session, now: FIRE_TIME, nudge });
  return session.sync.getTable('medicationRefill').get(refill.id);
}

it('plans a local nudge at 09:00 on the refill date that names only the person', async () => {
  const { session } = await createOfflineSession({ circleMember: [RUTH] });

  expect(refillNudgeTarget.getLocalNudge(buildRefill(), session)).toEqual({
    dueAt: new Date('2027-03-12T09:00'),
    title: 'Ruth’s refill',
  });
});

it('marks a due refill as ordered', async () => {
  expect(await pressDone(buildRefill())).toMatchObject({ orderedAt: '2027-03-13' });
});

it('marks an ordered refill as picked up', async () => {
  const refill = await pressDone(buildRefill({ orderedAt: '2027-03-12' }));

  expect(refill).toMatchObject({ lastFilledAt: '2027-03-13', orderedAt: null });
});

it('does not take a reminder to order for a pickup once someone has ordered', async () => {
  const refill = buildRefill({ orderedAt: '2027-03-13' });

  expect(await pressDone(refill)).toEqual(refill);
});

it('changes nothing without a plan', async () => {
  expect(await pressDone(buildRefill(), buildProfile())).toEqual(buildRefill());
});
