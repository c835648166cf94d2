import { useMemo } from 'react';

import type { InboxItem } from '@/components/InboxCard';
import { isNudgeRecipient } from '@/features/nudges/isNudgeRecipient';
import { useIsEntitled } from '@/features/plans/useIsEntitled';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRows } from '@/lib/sync/hooks';

import { getNextStepDate, isEscalatedTo, needsDecision } from './refills/refill';
import { RefillInboxCard } from './refills/RefillInboxCard';

/** The refills that wait for this user to order them or pick them up. */
export function useRefillInboxItems(): InboxItem[] {
  const { userId } = useSession();
  const refills = useRows('medicationRefill');
  const members = useRows('circleMember');
  const canEdit = useIsEntitled();
  const now = useNow();

  return useMemo(
    () =>
      refills
        .filter(
          (refill) =>
            needsDecision(refill, now, canEdit) &&
            (isNudgeRecipient(refill, userId, members) || isEscalatedTo(refill, userId, now)),
        )
        .map((refill) => ({
          key: `refill:${refill.id}`,
          sortTime: getNextStepDate(refill).getTime(),
          layout: 'tile',
          card: <RefillInboxCard refill={refill} canEdit={canEdit} />,
        })),
    [refills, members, userId, canEdit, now],
  );
}
