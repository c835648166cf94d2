import { useMemo } from 'react';

import type { Need } from '@/features/people/needs';
import { useNow } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';

import { getRefillDate, getRefillStatus } from './refills/refill';
import { formatDaysLeft } from './refills/refillLabels';

/** The refills that are close, due or ordered. A shuttle's need is that of its leg. */
export function useCareNeeds(): Need[] {
  const refills = useRows('medicationRefill');
  const now = useNow();
  return useMemo(
    () =>
      refills
        .filter((refill) => getRefillStatus(refill, now) !== 'stocked')
        .map((refill) => ({
          key: `refill:${refill.id}`,
          kind: 'refill',
          personId: refill.personId,
          scopeId: refill.scopeId,
          title: refill.name,
          detail: formatDaysLeft(refill, now),
          dueTime: getRefillDate(refill).getTime(),
          href: `/refills/${refill.id}`,
        })),
    [refills, now],
  );
}
