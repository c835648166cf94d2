import { formatMonthDay } from '@/utils/formatDate';
import { formatCount } from '@/utils/text';

import { getDaysLeft, getRefillDate, getSupplyEndDate, type Supply } from './refill';

export function formatDaysLeft(supply: Supply, now: Date): string {
  const dayCount = getDaysLeft(supply, now);
  return dayCount === 0 ? 'May have run out' : `${formatCount(dayCount, 'day')} left`;
}

/** The sentence that previews a form's result. */
export function describeSupply(supply: Supply, now: Date): string {
  const endDate = getSupplyEndDate(supply);
  const refillDate = getRefillDate(supply);
  const end = `${endDate > now ? 'Lasts' : 'Lasted'} until ${formatMonthDay(endDate, now)}.`;
  return refillDate <= now
    ? `${end} It’s time to order it.`
    : `${end} The reminder comes on ${formatMonthDay(refillDate, now)}.`;
}
