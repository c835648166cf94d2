import { max, setHours } from 'date-fns';

import { isNudgeRecipient } from '@/features/nudges/isNudgeRecipient';
import type { NudgeTarget } from '@/features/nudges/NudgeTarget';
import { getDefaultSnoozeTime } from '@/features/nudges/snoozeChoices';
import { isEntitled } from '@/features/plans/entitlement';
import type { Session } from '@/lib/session/openSession';
import { showToast } from '@/lib/toast';

import { getNextStepDate, type Refill } from './refills/refill';
import { markOrdered, markPickedUp, snoozeRefill } from './refills/refillActions';

const NUDGE_HOUR = 9;

/** A notification can appear on a lock screen, so it names the person and not the medication. */
function formatTitle({ personId }: Refill, { sync, userId }: Session): string {
  if (personId === userId) return 'Your refill';
  const member = sync.getRows('circleMember').find((each) => each.personId === personId);
  return member ? `${member.name}’s refill` : 'A refill';
}

export const refillNudgeTarget: NudgeTarget<'medicationRefill'> = {
  type: 'refill',
  entity: 'medicationRefill',
  planFields: ['lastFilledAt', 'supplyDays', 'leadDays', 'orderedAt', 'snoozedUntil', 'assigneeId'],

  getLocalNudge(refill, session) {
    const members = session.sync.getRows('circleMember');
    if (!isNudgeRecipient(refill, session.userId, members)) return null;
    const stepTime = setHours(getNextStepDate(refill), NUDGE_HOUR);
    return {
      dueAt: max([stepTime, refill.snoozedUntil ?? stepTime]),
      title: formatTitle(refill, session),
      body: refill.orderedAt === null ? undefined : 'It may be ready to pick up.',
    };
  },

  getHref: (refill) => `/refills/${refill.id}`,

  async handleAction(action, refill, { session: { sync, userId }, now, nudge }) {
    const profile = sync.getTable('user').get(userId);
    if (!profile || !isEntitled(profile, now)) {
      return showToast({ message: 'Not saved: updating a refill needs a plan.' });
    }
    // The step that this notification was about has been completed since.
    if (getNextStepDate(refill) > new Date(nudge.fireAt)) return;

    if (action === 'snooze')
      await snoozeRefill(sync, refill, getDefaultSnoozeTime(now, profile), now);
    else if (refill.orderedAt === null) await markOrdered(sync, refill, now);
    else await markPickedUp(sync, refill, now);
  },
};
