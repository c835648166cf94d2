import type { ReactElement } from 'react';

import { Badge, ProgressBar } from '@/components/ui';
import { formatDay } from '@/utils/formatDate';

import { getDaysLeft, getRefillDate, getRefillStatus, type Refill } from './refill';

interface SupplyProps {
  refill: Refill;
  now: Date;
}

export function RefillBadge({ refill, now }: SupplyProps): ReactElement {
  switch (getRefillStatus(refill, now)) {
    case 'ordered':
      return <Badge tint="blue" icon="checkmark" label="Ordered" />;
    case 'due':
      return <Badge tint="orange" label="Due" />;
    case 'soon':
      return <Badge tint="orange" label={formatDay(getRefillDate(refill), now)} />;
    case 'stocked':
      return <Badge tint="green" label={formatDay(getRefillDate(refill), now, 'short')} />;
  }
}

export function SupplyBar({ refill, now }: SupplyProps): ReactElement {
  return (
    <ProgressBar
      label={`Supply of ${refill.name}`}
      fraction={getDaysLeft(refill, now) / refill.supplyDays}
    />
  );
}
