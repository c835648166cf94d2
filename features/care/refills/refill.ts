import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

import type { Row } from '@/lib/sync/entities';

export type Refill = Row<'medicationRefill'>;
export type Supply = Pick<Refill, 'lastFilledAt' | 'supplyDays' | 'leadDays'>;

/** `soon` is the week before the refill date. */
type RefillStatus = 'stocked' | 'soon' | 'due' | 'ordered';

const SOON_DAY_COUNT = 7;
const ESCALATION_DAY_COUNT = 2;
const READ_ONLY_INBOX_DAY_COUNT = 3;

export function getRefillDate({ lastFilledAt, supplyDays, leadDays }: Supply): Date {
  return addDays(parseISO(lastFilledAt), supplyDays - leadDays);
}

export function getSupplyEndDate({ lastFilledAt, supplyDays }: Supply): Date {
  return addDays(parseISO(lastFilledAt), supplyDays);
}

export function getDaysLeft(supply: Supply, now: Date): number {
  const dayCount = differenceInCalendarDays(getSupplyEndDate(supply), now);
  return Math.min(supply.supplyDays, Math.max(0, dayCount));
}

export function getRefillStatus(refill: Refill, now: Date): RefillStatus {
  if (refill.orderedAt !== null) return 'ordered';
  const dayCount = differenceInCalendarDays(getRefillDate(refill), now);
  if (dayCount <= 0) return 'due';
  return dayCount < SOON_DAY_COUNT ? 'soon' : 'stocked';
}

/** The start of the day of the next step: ordering, or the pickup on the day after the order. */
export function getNextStepDate(refill: Refill): Date {
  return refill.orderedAt === null ? getRefillDate(refill) : addDays(parseISO(refill.orderedAt), 1);
}

export function isSnoozed({ snoozedUntil }: Refill, now: Date): boolean {
  return snoozedUntil !== null && Date.parse(snoozedUntil) > now.getTime();
}

/** A read-only refill cannot be resolved, so it stops asking shortly after its supply ends. */
export function needsDecision(refill: Refill, now: Date, canEdit: boolean): boolean {
  if (getNextStepDate(refill) > now || isSnoozed(refill, now)) return false;
  if (canEdit) return true;
  return differenceInCalendarDays(now, getSupplyEndDate(refill)) <= READ_ONLY_INBOX_DAY_COUNT;
}

/** The owner is asked too when the supply is nearly gone: the assignee may have no plan to act with. */
export function isEscalatedTo(refill: Refill, userId: string, now: Date): boolean {
  return refill.ownerId === userId && getDaysLeft(refill, now) <= ESCALATION_DAY_COUNT;
}

/** Sorts by the refill date, soonest first. */
export function sortRefills(refills: readonly Refill[]): Refill[] {
  return refills
    .map((refill) => ({ refill, time: getRefillDate(refill).getTime() }))
    .sort(
      (first, second) =>
        first.time - second.time || first.refill.name.localeCompare(second.refill.name),
    )
    .map(({ refill }) => refill);
}
