import type { NudgeTarget } from '@/features/nudges/NudgeTarget';
import { DEFAULT_QUIET_HOURS } from '@/features/nudges/quietHours';
import { getDefaultSnoozeTime } from '@/features/nudges/snoozeChoices';

import { findOwnDueItem } from './dueItems';
import { setItemDone, snoozeItem } from './itemActions';

export const itemNudgeTarget: NudgeTarget<'checklistItem'> = {
  type: 'item',
  entity: 'checklistItem',
  planFields: ['dueAt', 'snoozedUntil', 'done', 'assigneeId'],

  getLocalNudge(item, { sync, userId }) {
    const dueItem = findOwnDueItem(item, {
      userId,
      checklists: sync.getTable('checklist'),
      members: sync.getRows('circleMember'),
    });
    return dueItem && { dueAt: dueItem.dueAt, title: item.text };
  },

  getHref: (item) => `/lists/${item.checklistId}`,

  async handleAction(action, item, { session: { sync, userId }, now }) {
    if (item.done) return;
    if (action === 'done') await setItemDone(sync, item, true);
    if (action === 'snooze') {
      const quietHours = sync.getTable('user').get(userId) ?? DEFAULT_QUIET_HOURS;
      await snoozeItem(sync, item, getDefaultSnoozeTime(now, quietHours), now);
    }
  },
};
