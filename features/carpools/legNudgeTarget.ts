import { subMinutes } from 'date-fns';

import type { NudgeTarget } from '@/features/nudges/NudgeTarget';
import { showToast } from '@/lib/toast';
import { formatTime } from '@/utils/formatDate';

import { claimLeg } from './legs/answerLeg';
import { isClaimPending } from './rides';

const REMINDER_LEAD_MINUTES = 30;

export const legNudgeTarget: NudgeTarget<'leg'> = {
  type: 'leg',
  entity: 'leg',
  planFields: ['departAt', 'status'],

  getLocalNudge(leg, { sync, userId }) {
    const carpool = sync.getTable('carpool').get(leg.carpoolId);
    if (!carpool || leg.driverId !== userId || leg.status === 'cancelled') return null;
    return {
      dueAt: subMinutes(leg.departAt, REMINDER_LEAD_MINUTES),
      // A shuttle's title is medical information, so it stays off the lock screen.
      title: carpool.kind === 'shuttle' ? 'Your drive' : carpool.title,
      body: `Your drive leaves at ${formatTime(new Date(leg.departAt))}.`,
      category: 'none',
    };
  },

  getHref: (leg) => `/legs/${leg.id}`,

  async handleAction(action, leg, { session, nudge }) {
    const { sync, userId } = session;
    if (action !== 'drive' || leg.driverId === userId || isClaimPending(leg, userId)) return;
    const hasMoved = sync
      .getRows('nudge')
      .some(
        ({ targetId, kind, fireAt }) =>
          targetId === leg.id &&
          (kind === 'moved' || kind === 'reopened') &&
          Date.parse(fireAt) > Date.parse(nudge.fireAt),
      );
    if (hasMoved) showToast({ message: 'The time changed. Say yes again if the new time works.' });
    else await claimLeg(session, leg);
  },
};
